import {StyleSheet} from 'react-native';
import {colors, radii} from 'theme';

export default StyleSheet.create({
  fill: {flex: 1},
  level: {position: 'absolute', inset: 0, overflow: 'hidden'},
  untouchable: {pointerEvents: 'none'},
  modal: {margin: 0},
  backdrop: {flex: 1, backgroundColor: colors.ink},
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  atBottom: {justifyContent: 'flex-end'},
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 600,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  floating: {maxWidth: 520, borderRadius: radii.sheet},
  head: {paddingLeft: 16, paddingRight: 4, paddingTop: 12, paddingBottom: 8},
  scroller: {flexGrow: 0},
  body: {gap: 12, paddingHorizontal: 16, paddingBottom: 16},
  footer: {gap: 8, paddingHorizontal: 16, paddingBottom: 16, paddingTop: 4},
  dialog: {
    width: '88%',
    maxWidth: 420,
    maxHeight: '85%',
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  dialogBody: {gap: 8, padding: 20},
  answers: {marginTop: 12},
});
