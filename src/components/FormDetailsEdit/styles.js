import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  suggestion: {alignSelf: 'flex-start', justifyContent: 'center'},
  suggestionChip: {paddingVertical: 7},
});
