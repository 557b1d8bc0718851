import {usePanGesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const NO_PATH = 'M0 0';
const SHORTEST_STEP = 1.5;

/**
 * Draws with one finger on the UI thread, so that nothing renders until
 * `onStroke(points)`. A second finger drops the stroke: that is a pinch.
 */
const usePen = ({enabled = true, onStroke, testID}) => {
  const drawing = useSharedValue(false);
  const points = useSharedValue([]);
  const path = useSharedValue(NO_PATH);

  // The wet stroke stays until the finished one is on screen, or it would blink.
  const finish = stroke => {
    onStroke(stroke);
    requestAnimationFrame(() => drawing.get() || path.set(NO_PATH));
  };

  const dropIf = unwanted => {
    'worklet';
    if (unwanted) {
      drawing.set(false);
      path.set(NO_PATH);
    }
  };

  const gesture = usePanGesture({
    enabled,
    testID,
    minDistance: 0,
    onBegin: ({x, y}) => {
      'worklet';
      drawing.set(true);
      points.set([[x, y]]);
      path.set(`M${x} ${y}h0.01`);
    },
    onTouchesDown: ({numberOfTouches}) => {
      'worklet';
      dropIf(numberOfTouches > 1);
    },
    onUpdate: ({x, y, numberOfPointers}) => {
      'worklet';
      dropIf(numberOfPointers > 1);
      const drawn = points.get();
      const last = drawn[drawn.length - 1];
      if (
        drawing.get() &&
        Math.hypot(x - last[0], y - last[1]) >= SHORTEST_STEP
      ) {
        points.set(drawn.concat([[x, y]]));
        path.set(`${path.get()}L${x} ${y}`);
      }
    },
    // The system has taken the touch, as Android does for a swipe back from the edge.
    onDeactivate: ({canceled}) => {
      'worklet';
      dropIf(canceled);
    },
    onFinalize: () => {
      'worklet';
      if (drawing.get()) {
        drawing.set(false);
        scheduleOnRN(finish, points.get());
      }
    },
  });

  return {gesture, drawing, path};
};

export default usePen;
