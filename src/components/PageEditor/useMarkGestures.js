import {usePanGesture, useTapGesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {holds, toUnits} from 'utils/marks/frames';
import {gripsOf} from 'utils/marks/handling';

/** A handle stands this far outside its mark, so that it covers no letter. */
export const GRIP_OFFSET = 10;

const THUMB = 22;

const partAt = ({box, grips}, view, point) => {
  'worklet';
  const shown = {
    x: view.x + box.x * view.scale,
    y: view.y + box.y * view.scale,
    w: box.w * view.scale,
    h: box.h * view.scale,
  };
  const grip = grips.find(
    ({x, y}) =>
      Math.hypot(
        shown.x - GRIP_OFFSET + x * (shown.w + 2 * GRIP_OFFSET) - point.x,
        shown.y - GRIP_OFFSET + y * (shown.h + 2 * GRIP_OFFSET) - point.y,
      ) <= THUMB,
  );
  if (grip && !holds(shown, point)) {
    return grip.name;
  }
  return holds(shown, point, THUMB * 0.7) ? 'body' : null;
};

/**
 * Taps on the page, and drags of the selected mark or its handles. A drag is
 * {grip, dx, dy} in 0-1 of the page, and null once it is called off.
 */
const useMarkGestures = ({enabled, zoom, size, selected, ...handlers}) => {
  const {onTap, onDrag, onDrop} = handlers;
  const {current} = zoom;
  const grip = useSharedValue(null);
  const start = useSharedValue({x: 0, y: 0});
  const isTap = useSharedValue(true);
  const target = selected && {
    box: toUnits(selected, size),
    grips: gripsOf(selected),
  };

  const dragTo = ({x, y}) => {
    'worklet';
    const {scale} = current();
    return {
      grip: grip.get(),
      dx: (x - start.get().x) / (scale * size.width),
      dy: (y - start.get().y) / (scale * size.height),
    };
  };

  const drag = usePanGesture({
    enabled,
    minDistance: 3,
    onBegin: ({x, y}) => {
      'worklet';
      start.set({x, y});
      grip.set(target ? partAt(target, current(), {x, y}) : null);
    },
    onTouchesDown: ({numberOfTouches}) => {
      'worklet';
      isTap.set(numberOfTouches === 1);
      if (numberOfTouches > 1 && grip.get()) {
        grip.set(null);
        scheduleOnRN(onDrag, null);
      }
    },
    onUpdate: event => {
      'worklet';
      if (grip.get()) {
        isTap.set(false);
        scheduleOnRN(onDrag, dragTo(event));
      }
    },
    onDeactivate: event => {
      'worklet';
      if (event.canceled) {
        scheduleOnRN(onDrag, null);
      } else if (grip.get()) {
        scheduleOnRN(onDrop, dragTo(event));
      }
    },
    onFinalize: () => {
      'worklet';
      grip.set(null);
    },
  });

  const tap = useTapGesture({
    enabled,
    testID: 'page-tap',
    maxDistance: 10,
    onActivate: ({x, y}) => {
      'worklet';
      if (isTap.get()) {
        scheduleOnRN(onTap, {x, y}, current());
      }
    },
  });

  return {gestures: [drag, tap], grip};
};

export default useMarkGestures;
