import {StyleSheet} from 'react-native';
import {colors, radii} from 'theme';

export default StyleSheet.create({
  body: {gap: 12, padding: 16, paddingTop: 4},
  pages: {flexGrow: 1, flexBasis: 104},
  status: {maxWidth: '100%', justifyContent: 'center'},
  statusChip: {paddingVertical: 7},
  stacked: {flexDirection: 'column'},
  figures: {alignItems: 'flex-start', rowGap: 6},
  besideRing: {flex: 1},
  figure: {flexGrow: 1, width: '45%'},
  disclosure: {position: 'absolute', top: -4, right: -4},
  arithmetic: {paddingTop: 12, borderTopWidth: 1, borderColor: colors.line},
  amount: {flexShrink: 0},
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.ink,
  },
  tabs: {alignItems: 'stretch', borderBottomWidth: 1, borderColor: colors.line},
  tab: {
    flexShrink: 1,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  chosenTab: {borderColor: colors.accent},
});
