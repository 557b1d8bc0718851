import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  item: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  note: {marginTop: 8},
  points: {paddingVertical: 8},
  point: {alignItems: 'flex-start'},
});
