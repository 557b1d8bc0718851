import {StyleSheet} from 'react-native';
import {colors} from 'theme';

export default StyleSheet.create({
  reader: {flex: 1, backgroundColor: colors.line},
});
