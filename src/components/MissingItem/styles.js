import {StyleSheet} from 'react-native';
import {colors, sizes} from 'theme';

export default StyleSheet.create({
  quote: {paddingBottom: 0, backgroundColor: colors.canvas},
  origin: {minHeight: sizes.touch, alignContent: 'center'},
});
