import {StyleSheet} from 'react-native';
import {sizes} from 'theme';

export default StyleSheet.create({
  query: {marginHorizontal: 16, marginBottom: 8, justifyContent: 'center'},
  input: {paddingHorizontal: sizes.touch},
  lens: {position: 'absolute', left: 13, pointerEvents: 'none'},
  clear: {position: 'absolute', right: 2},
  filters: {paddingTop: 4},
  summary: {minHeight: sizes.touch, rowGap: 0, alignContent: 'center'},
  results: {flexGrow: 1, paddingHorizontal: 16, paddingBottom: 4},
  card: {gap: 2, marginBottom: 12},
  spaced: {marginTop: 6},
});
