import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  tiles: {alignItems: 'stretch'},
  // A flexBasis in percent would keep its first size when the phone is turned.
  tile: {flexGrow: 1, width: '40%', gap: 8},
  compactTile: {flexDirection: 'row', alignItems: 'center', padding: 8},
  wholeRow: {width: '100%'},
  words: {flexShrink: 1},
  working: {justifyContent: 'center'},
});
