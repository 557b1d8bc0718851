import {usePanGesture, usePinchGesture} from 'react-native-gesture-handler';
import {useSharedValue, withDecay} from 'react-native-reanimated';
import {rangesAt, withinLimits, zoomedAt} from './camera';

/** Pan and pinch. While any of the shared values in `heldBy` is set, a drag is someone else's. */
const useZoomGestures = ({stage, x, y, current, jumpTo}, heldBy) => {
  const panning = useSharedValue(false);

  const pan = usePanGesture({
    enabled: Boolean(stage),
    averageTouches: true,
    enableTrackpadTwoFingerGesture: true,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      panning.set(!heldBy.some(held => held.get()));
      if (panning.get()) {
        const view = current();
        view.x += changeX;
        view.y += changeY;
        jumpTo(withinLimits(stage, view));
      }
    },
    onDeactivate: ({velocityX, velocityY}) => {
      'worklet';
      if (panning.get()) {
        const ranges = rangesAt(stage, current().scale);
        x.set(withDecay({velocity: velocityX, clamp: ranges.x}));
        y.set(withDecay({velocity: velocityY, clamp: ranges.y}));
      }
      panning.set(false);
    },
  });

  const pinch = usePinchGesture({
    enabled: Boolean(stage),
    onUpdate: ({scaleChange, focalX, focalY}) => {
      'worklet';
      jumpTo(zoomedAt(stage, current(), scaleChange, {x: focalX, y: focalY}));
    },
  });

  return [pan, pinch];
};

export default useZoomGestures;
