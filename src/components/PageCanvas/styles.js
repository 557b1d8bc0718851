import {StyleSheet} from 'react-native';
import {colors, fonts} from 'theme';

export default StyleSheet.create({
  paper: {flex: 1, backgroundColor: colors.card},
  cover: {position: 'absolute', inset: 0},
  placed: {position: 'absolute'},
  line: {
    position: 'absolute',
    left: 0,
    fontFamily: fonts.onForms,
    textAlign: 'left',
    includeFontPadding: false,
  },
  failed: {backgroundColor: colors.canvas},
  pageNumber: {alignItems: 'center', justifyContent: 'center'},
});
