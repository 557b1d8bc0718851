import {memo} from 'react';
import {View} from 'react-native';
import {toUnits} from 'utils/marks/frames';
import styles from './styles';

export const placeOf = (box, size) => {
  const {x, y, w, h} = toUnits(box, size);
  return [styles.placed, {left: x, top: y, width: w, height: h}];
};

/** A tinted box on the paper. */
const Area = ({box, size, style, ...props}) => (
  <View style={[placeOf(box, size), style]} {...props} />
);

export default memo(Area);
