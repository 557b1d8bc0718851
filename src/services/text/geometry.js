import {clamp, round, turnBox} from 'utils/boxes';

export const radiansOf = degrees => (degrees * Math.PI) / 180;

/** The turn of 0, 90, 180 or 270 that is nearest to an angle. */
export const nearestTurn = angle =>
  (((Math.round(angle / 90) % 4) + 4) % 4) * 90;

export const quantile = (values, share) =>
  Float64Array.from(values).sort()[Math.floor(values.length * share)];

export const sumOf = (items, measure) =>
  items.reduce((sum, item) => sum + measure(item), 0);

export const lengthOf = runs => sumOf(runs, run => run.text.length);

/** The box between two corners, in 0-1 of a page and cut off at its edges. */
export const boxWithin = ({width, height}, x0, y0, x1, y1) => {
  const x = round(clamp(Math.min(x0, x1) / width, 0, 1));
  const y = round(clamp(Math.min(y0, y1) / height, 0, 1));
  return {
    x,
    y,
    w: round(clamp(Math.max(x0, x1) / width, x, 1) - x),
    h: round(clamp(Math.max(y0, y1) / height, y, 1) - y),
  };
};

export const turnStoredBox = (box, turn) => {
  const {x, y, w, h} = turnBox(box, turn);
  return {x: round(x), y: round(y), w, h};
};

export const middleOf = piece => (piece.top + piece.bottom) / 2;

/** Whether two pieces of text stand on one line. */
export const areLevel = (one, other) =>
  Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top) >
  0.55 * Math.min(one.size, other.size);

/** The edges around things that have `left`, `right`, `top` and `bottom`. */
export const boundsOf = items => {
  let {left, right, top, bottom} = items[0];
  for (let at = 1; at < items.length; at++) {
    left = Math.min(left, items[at].left);
    right = Math.max(right, items[at].right);
    top = Math.min(top, items[at].top);
    bottom = Math.max(bottom, items[at].bottom);
  }
  return {left, right, top, bottom};
};
