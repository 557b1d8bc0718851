import {StyleSheet} from 'react-native';
import {colors, radii, sizes} from 'theme';

export default StyleSheet.create({
  card: {
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: {padding: 13, borderWidth: 2, borderColor: colors.accent},
  list: {paddingVertical: 2},
  divider: {height: 1, backgroundColor: colors.line},
  row: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  sectionHead: {minHeight: sizes.touch, rowGap: 0, alignContent: 'center'},
});
