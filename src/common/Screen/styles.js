import {StyleSheet} from 'react-native';
import {colors, sizes} from 'theme';

export default StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.canvas},
  topBar: {paddingLeft: 16, paddingRight: 8, paddingTop: 16, paddingBottom: 8},
  withBack: {paddingLeft: 4},
  column: {width: '100%', maxWidth: sizes.column, alignSelf: 'center'},
  content: {flexGrow: 1, gap: 16, padding: 16, paddingTop: 8},
  bottomBar: {
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  bottomActions: {paddingHorizontal: 16, paddingVertical: 12},
});
