import {USUAL_SIZE} from 'utils/marks/textBoxes';
import {paperEdge} from './usePaper';

const READABLE_TEXT = 14;

/** A focus for `useZoom` that keeps boxes in sight; the last one matters most. */
export const inSight = (...boxes) => ({
  boxes: boxes.map(({x, y, w, h}) => ({x, y, w, h})),
});

/** The same, and close enough to read ordinary print. */
export const closeUp = (...boxes) => ({
  ...inSight(...boxes),
  scale: READABLE_TEXT / (USUAL_SIZE * paperEdge()),
});
