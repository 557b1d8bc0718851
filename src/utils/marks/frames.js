// A mark's box is in 0-1 of the page as it is shown, and its content is turned
// by `turn` inside that box. A `page` here is any {width, height}: lengths come
// back in its units, so the screen and the exported PDF share this geometry.
import {addTurns, clamp, reverseTurn, turnBox, turnSize} from '../boxes';

export const longEdgeOf = ({width, height}) => Math.max(width, height);

/** The same shape with another long edge. */
export const withLongEdge = (page, edge) => ({
  width: (page.width * edge) / longEdgeOf(page),
  height: (page.height * edge) / longEdgeOf(page),
});

export const toUnits = ({x, y, w, h}, {width, height}) => ({
  x: x * width,
  y: y * height,
  w: w * width,
  h: h * height,
});

export const toShares = (box, {width, height}) =>
  toUnits(box, {width: 1 / width, height: 1 / height});

export const centreOf = ({x, y, w, h}) => ({x: x + w / 2, y: y + h / 2});

export const holds = (box, {x, y}, slack = 0) => {
  'worklet';
  return (
    x >= box.x - slack &&
    x <= box.x + box.w + slack &&
    y >= box.y - slack &&
    y <= box.y + box.h + slack
  );
};

export const turnPoint = (point, turn) => {
  const {x, y} = turnBox({...point, w: 0, h: 0}, turn);
  return {x, y};
};

/** The mark once its page has been turned. */
export const turnMark = (mark, turn) => ({
  ...mark,
  ...turnBox(mark, turn),
  turn: addTurns(mark.turn, turn),
});

export const keepOnPage = mark => ({
  ...mark,
  x: clamp(mark.x, 0, Math.max(0, 1 - mark.w)),
  y: clamp(mark.y, 0, Math.max(0, 1 - mark.h)),
});

/**
 * Applies `change(box, paper)` with the page held so that the mark is upright.
 * There, as for a mark's `size`, the page's long edge is 1.
 */
export const reshape = (mark, page, change) => {
  const paper = withLongEdge(turnSize(page, mark.turn), 1);
  const box = toUnits(turnBox(mark, reverseTurn(mark.turn)), paper);
  const changed = {...mark, ...box, ...change(box, paper), turn: 0};
  return turnMark(
    keepOnPage({...changed, ...toShares(changed, paper)}),
    mark.turn,
  );
};

/** The size of a mark's upright content, and the matrix that puts it on the page. */
export const frameOf = (mark, page) => {
  const {x, y, w, h} = toUnits(mark, page);
  return {
    ...turnSize({width: w, height: h}, mark.turn),
    matrix: {
      0: [1, 0, 0, 1, x, y],
      90: [0, 1, -1, 0, x + w, y],
      180: [-1, 0, 0, -1, x + w, y + h],
      270: [0, -1, 1, 0, x, y + h],
    }[mark.turn],
  };
};
