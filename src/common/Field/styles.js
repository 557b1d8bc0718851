import {StyleSheet} from 'react-native';
import {colors, fonts, radii, sizes} from 'theme';

export default StyleSheet.create({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  text: {fontFamily: fonts.regular, fontSize: 14, color: colors.ink},
  multiline: {minHeight: 96, textAlignVertical: 'top'},
  faulty: {borderColor: colors.attention},
  picker: {flexDirection: 'row', alignItems: 'center', gap: 12},
  wide: {flex: 1},
});
