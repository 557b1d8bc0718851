import {StyleSheet} from 'react-native';
import {colors} from 'theme';

export default StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row', backgroundColor: colors.canvas},
  rail: {
    alignItems: 'center',
    gap: 24,
    paddingHorizontal: 12,
    paddingTop: 24,
    backgroundColor: colors.ink,
  },
  railTabs: {width: 72, gap: 12},
  whole: {flex: 1},
  list: {width: '44%', maxWidth: 390},
  detail: {
    flex: 1,
    borderLeftWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
});
