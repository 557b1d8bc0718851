import {StyleSheet} from 'react-native';
import {colors, radii, sizes} from 'theme';

export default StyleSheet.create({
  button: {
    minHeight: sizes.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.card,
  },
  primary: {backgroundColor: colors.accent},
  danger: {backgroundColor: colors.danger},
  outline: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  link: {minHeight: sizes.touch, paddingHorizontal: 0},
  grow: {flexGrow: 1},
  centred: {alignItems: 'center', justifyContent: 'center'},
  tool: {
    gap: 2,
    paddingHorizontal: 4,
    paddingVertical: 8,
    borderRadius: radii.card,
  },
});
