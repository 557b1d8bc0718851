import {StyleSheet} from 'react-native';
import {colors, radii} from 'theme';

export default StyleSheet.create({
  pad: {
    height: 260,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  shortPad: {height: 180},
  line: {
    position: 'absolute',
    left: 24,
    right: 24,
    top: '72%',
    paddingTop: 8,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
  ink: {flex: 1, pointerEvents: 'none'},
});
