import {StyleSheet} from 'react-native';
import {MARKER} from 'utils/marks/looks';

export default StyleSheet.create({
  found: {backgroundColor: MARKER.color, opacity: MARKER.opacity},
});
