import {memo} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {shallowEqual} from 'react-redux';
import Strokes from 'common/Strokes/Strokes';
import {lookOf} from 'utils/marks/looks';
import styles from './styles';

const Ink = memo(({mark, size}) => <Strokes {...lookOf(mark, size)} />);

/** Freehand marks share one Svg: on Android each Svg is a bitmap of its full size. */
const InkLayer = ({marks, size}) =>
  marks.length > 0 && (
    <View aria-hidden testID="ink" style={styles.cover}>
      <Svg {...size}>
        {marks.map(mark => (
          <Ink key={mark.id} mark={mark} size={size} />
        ))}
      </Svg>
    </View>
  );

export default memo(
  InkLayer,
  (before, after) =>
    before.size === after.size && shallowEqual(before.marks, after.marks),
);
