import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  checklist: {marginTop: -8},
});
