import {useImperativeHandle, useState} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {dragged, gripsOf} from 'utils/marks/handling';
import {placeOf} from '../PageCanvas/Area';
import Mark from '../PageCanvas/Mark';
import styles from './styles';
import {GRIP_OFFSET} from './useMarkGestures';

// The frame and its handles lie on the paper, and undo its zoom to keep their size.
const Handle = ({grip: {name, x, y}, scale}) => {
  const unzoomed = useAnimatedStyle(() => ({
    transform: [
      {scale: 1 / (scale.get() || 1)},
      {translateX: (2 * x - 1) * GRIP_OFFSET},
      {translateY: (2 * y - 1) * GRIP_OFFSET},
    ],
  }));
  const place = {left: `${100 * x}%`, top: `${100 * y}%`};
  return (
    <Animated.View
      testID={`handle-${name}`}
      style={[styles.handle, place, unzoomed]}
    />
  );
};

/** The selected mark. A drag is shown through `ref.preview`, so that only this renders. */
const Selected = ({ref, mark: resting, paper: {page, size}, scale}) => {
  const [drag, preview] = useState(null);
  useImperativeHandle(ref, () => ({preview}), []);
  const mark = drag ? dragged(resting, drag, page) : resting;
  const thin = useAnimatedStyle(() => {
    const borderWidth = 1.5 / (scale.get() || 1);
    return {borderWidth, margin: -2 * borderWidth};
  });

  return (
    <>
      <Mark mark={mark} size={size} />
      <View testID="selection" style={placeOf(mark, size)}>
        <Animated.View style={[styles.frame, thin]} />
        {gripsOf(mark).map(grip => (
          <Handle key={grip.name} grip={grip} scale={scale} />
        ))}
      </View>
    </>
  );
};

export default Selected;
