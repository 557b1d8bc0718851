import {StyleSheet} from 'react-native';
import {colors, radii} from 'theme';

export default StyleSheet.create({
  paper: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.page,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  picture: {width: '100%', height: '100%'},
  strip: {gap: 8},
  flagged: {borderColor: colors.attention},
  flag: {
    position: 'absolute',
    right: 3,
    bottom: 3,
    padding: 3,
    borderRadius: radii.field,
    backgroundColor: colors.attentionTint,
  },
  preview: {
    height: 280,
    padding: 12,
    borderRadius: radii.card,
    backgroundColor: colors.line,
  },
  tools: {alignItems: 'flex-start'},
  tool: {flex: 1},
});
