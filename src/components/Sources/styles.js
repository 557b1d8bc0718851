import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  tiles: {alignItems: 'stretch'},
  tile: {flexGrow: 1, flexBasis: '40%', gap: 8},
  compactTile: {flexDirection: 'row', alignItems: 'center', padding: 8},
  wholeRow: {flexBasis: '100%'},
  words: {flexShrink: 1},
  working: {justifyContent: 'center'},
});
