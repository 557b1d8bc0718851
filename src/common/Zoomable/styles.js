import {StyleSheet} from 'react-native';
import {colors, radii} from 'theme';

export default StyleSheet.create({
  stage: {flex: 1, overflow: 'hidden', backgroundColor: colors.line},
  viewport: {flex: 1, overflow: 'hidden'},
  content: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
  controls: {
    position: 'absolute',
    left: 8,
    right: 8,
    bottom: 10,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 12,
    pointerEvents: 'box-none',
  },
  floating: {
    paddingHorizontal: 4,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
});
