// A box is {x, y, w, h} in 0-1 of the visible page, from its top left corner.
// A turn is 0, 90, 180 or 270 degrees clockwise.

export const clamp = (value, low, high) => {
  'worklet';
  return Math.min(Math.max(value, low), high);
};

// Boxes are stored, and four places are finer than a pixel.
export const round = value => Math.round(value * 1e4) / 1e4 + 0;

export const addTurns = (first, second) => (first + second + 360) % 360;

export const reverseTurn = turn => addTurns(0, -turn);

export const turnSize = ({width, height}, turn) =>
  turn % 180 ? {width: height, height: width} : {width, height};

/** Where a box lies once its page has been turned. */
export const turnBox = ({x, y, w, h}, turn) =>
  turn
    ? turnBox({x: 1 - y - h, y: x, w: h, h: w}, addTurns(turn, -90))
    : {x, y, w, h};
