import {useTapGesture} from 'react-native-gesture-handler';
import {openingView} from './camera';
import useZoom from './useZoom';
import ZoomButtons from './ZoomButtons';
import ZoomStage from './ZoomStage';

const CLOSE_UP = 2.5;

/**
 * Content to look at, laid out at `size`: pinch, drag, double tap and zoom
 * buttons. `subject` and `focus` are those of `useZoom`.
 */
const Zoomable = ({size, subject, focus, overlay, controls, children}) => {
  const zoom = useZoom(size, {subject, focus});
  const {stage, current, zoomBy} = zoom;

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({x, y}) => {
      'worklet';
      const backOut = openingView(stage).scale / current().scale;
      zoomBy(backOut < 0.9 ? backOut : CLOSE_UP, {x, y});
    },
  });

  return (
    <ZoomStage
      zoom={zoom}
      gestures={[doubleTap]}
      overlay={overlay}
      controls={
        <>
          {controls}
          <ZoomButtons zoom={zoom} />
        </>
      }>
      {children}
    </ZoomStage>
  );
};

export default Zoomable;
