import {useLayoutEffect, useMemo, useRef, useState} from 'react';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnUI} from 'react-native-worklets';
import {openingView, showing, withinLimits, zoomedAt} from './camera';

const GLIDE = {duration: 220};

/**
 * The view onto content of the given size, for a ZoomStage. It starts afresh
 * with each `subject`, and keeps `focus` (see `showing`) in sight when that or
 * the viewport changes, as it does for the keyboard.
 */
const useZoom = ({width, height}, {subject, focus} = {}) => {
  const [viewport, setViewport] = useState(null);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const scale = useSharedValue(0);
  // Where a glide is heading, so that a second one carries on from there.
  const aim = useSharedValue(null);
  const opened = useRef(null);

  const zoom = useMemo(() => {
    const stage = viewport && {content: {width, height}, viewport};
    const current = () => {
      'worklet';
      return {x: x.get(), y: y.get(), scale: scale.get()};
    };
    const jumpTo = view => {
      'worklet';
      aim.set(null);
      x.set(view.x);
      y.set(view.y);
      scale.set(view.scale);
    };
    const glideTo = view => {
      'worklet';
      aim.set(view);
      x.set(withTiming(view.x, GLIDE));
      y.set(withTiming(view.y, GLIDE));
      scale.set(withTiming(view.scale, GLIDE));
    };
    const zoomBy = (factor, point) => {
      'worklet';
      const around = point ?? {x: viewport.width / 2, y: viewport.height / 2};
      glideTo(zoomedAt(stage, aim.get() ?? current(), factor, around));
    };
    const settle = (fresh, wanted) => {
      'worklet';
      const from = fresh ? openingView(stage) : aim.get() ?? current();
      const move = fresh ? jumpTo : glideTo;
      move(wanted ? showing(stage, from, wanted) : withinLimits(stage, from));
    };
    return {x, y, scale, stage, current, jumpTo, zoomBy, settle, setViewport};
  }, [aim, height, scale, viewport, width, x, y]);

  useLayoutEffect(() => {
    if (zoom.stage) {
      const opening = [subject, width, height, viewport.width].join();
      scheduleOnUI(zoom.settle, opened.current !== opening, focus);
      opened.current = opening;
    }
  }, [focus, height, subject, viewport, width, zoom]);

  return zoom;
};

export default useZoom;
