import {StyleSheet} from 'react-native';
import {colors, fonts, radii, sizes} from 'theme';

const HANDLE = 14;
// Over white paper this gives the attention tint, and the print shows through.
const FIELD_TINT = '#F2A124';

const centredBar = {width: '100%', alignSelf: 'center', minHeight: 74};

export default StyleSheet.create({
  screen: {backgroundColor: colors.card},
  topBar: {paddingLeft: 4, paddingRight: 12, paddingVertical: 8},
  done: {minHeight: sizes.touch, marginLeft: 8},
  strip: {
    minHeight: sizes.touch,
    paddingLeft: 16,
    paddingRight: 4,
    backgroundColor: colors.attentionTint,
  },
  stripDone: {backgroundColor: colors.accentTint},
  stripLabel: {flex: 1, justifyContent: 'center'},
  stripText: {fontFamily: fonts.medium},
  textButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
  },
  field: {backgroundColor: FIELD_TINT, opacity: 0.18},
  thisField: {backgroundColor: FIELD_TINT, opacity: 0.36},
  tickBox: {backgroundColor: colors.accent, opacity: 0.18},
  frame: {position: 'absolute', inset: 0, borderColor: colors.accent},
  handle: {
    position: 'absolute',
    width: HANDLE,
    height: HANDLE,
    margin: -HANDLE / 2,
    borderRadius: HANDLE / 2,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
  hint: {
    position: 'absolute',
    top: 12,
    alignSelf: 'center',
    maxWidth: '92%',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.card,
    backgroundColor: colors.inkTint,
    pointerEvents: 'none',
  },
  bottomBar: {backgroundColor: colors.ink},
  tools: {...centredBar, maxWidth: 480, padding: 8},
  tool: {flex: 1},
  typing: {
    ...centredBar,
    maxWidth: sizes.column,
    justifyContent: 'center',
    padding: 12,
  },
  input: {flex: 1, minWidth: 0, fontSize: 15},
  finish: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.card,
    backgroundColor: colors.accent,
  },
});
