// Finding, moving and resizing marks. Points and moves are in 0-1 of the page.
import {clamp, reverseTurn} from '../boxes';
import {
  centreOf,
  frameOf,
  holds,
  keepOnPage,
  longEdgeOf,
  reshape,
  toUnits,
  turnPoint,
} from './frames';
import {LINE_HEIGHT, widthOf, wrap} from './lettering';
import {isFreehand, isWriting, POINT} from './looks';
import {passesNear, scaleStrokes} from './strokes';
import {heightOf} from './textBoxes';

const TEXT_SIZES = [5 * POINT, 48 * POINT];
const SMALLEST_SIDE = 6 * POINT;

// Where each grip sits on an upright mark, in 0-1 of its box.
const GRIPS = {
  start: {x: 0, y: 0.5},
  end: {x: 1, y: 0.5},
  corner: {x: 1, y: 1},
};

/** The handles of a mark, each {name, x, y} in 0-1 of its box as it is shown. */
export const gripsOf = mark =>
  (isWriting(mark) ? ['start', 'end'] : ['corner']).map(name => ({
    name,
    ...turnPoint(GRIPS[name], mark.turn),
  }));

const scaledDrawing = (mark, {w, h}, paper, wanted) => {
  const factor = clamp(
    wanted,
    Math.min(1, SMALLEST_SIDE / Math.max(w, h)),
    Math.min(paper.width / w, paper.height / h),
  );
  return {w: w * factor, h: h * factor, size: mark.size * factor};
};

const setText = ({text}, w, size) => ({
  w,
  h: heightOf(text, w, size),
  size,
  blank: null,
});

/** Larger or smaller. Text stays on its line, and a drawing keeps its middle. */
export const scaled = (mark, factor, page) =>
  reshape(mark, page, (box, paper) => {
    if (!isWriting(mark)) {
      const drawing = scaledDrawing(mark, box, paper, factor);
      const {x, y} = centreOf(box);
      return {...drawing, x: x - drawing.w / 2, y: y - drawing.h / 2};
    }
    const size = clamp(mark.size * factor, ...TEXT_SIZES);
    const hasRoom =
      box.w > (widthOf(mark.text) + 1) * Math.max(size, mark.size);
    const w = hasRoom ? box.w : (box.w * size) / mark.size;
    return {
      ...setText(
        mark,
        clamp(w, size, Math.max(size, paper.width - box.x)),
        size,
      ),
      y: box.y - 0.8 * (size - mark.size),
    };
  });

/** The mark after a drag by `dx` and `dy`, on one of its grips or on its 'body'. */
export const dragged = (mark, {grip, dx, dy}, page) => {
  if (grip === 'body') {
    return keepOnPage({...mark, x: mark.x + dx, y: mark.y + dy});
  }
  const [from, to] = [
    {x: 0, y: 0},
    {x: dx, y: dy},
  ].map(point => turnPoint(point, reverseTurn(mark.turn)));
  return reshape(mark, page, (box, paper) => {
    const {x, w, h} = box;
    const along = (to.x - from.x) * paper.width;
    const down = (to.y - from.y) * paper.height;
    if (grip === 'corner') {
      const factor = 1 + (along * w + down * h) / (w * w + h * h);
      return scaledDrawing(mark, box, paper, factor);
    }
    const narrowest = mark.size * LINE_HEIGHT;
    const width =
      grip === 'end'
        ? clamp(w + along, narrowest, paper.width - x)
        : clamp(w - along, narrowest, x + w);
    return {
      ...setText(mark, width, mark.size),
      x: grip === 'end' ? x : x + w - width,
    };
  });
};

/** The stretch around the end of a mark's text, where typing goes on. */
export const caretOf = (mark, page) =>
  reshape(mark, page, box => {
    const {text, size} = mark;
    const typed = widthOf(wrap(text, box.w / size).pop());
    const h = LINE_HEIGHT * size;
    return {
      x: box.x + (typed - 1) * size,
      y: box.y + box.h - h,
      w: 5 * size,
      h,
    };
  });

const touchesInk = (mark, point, page, reach) => {
  const frame = frameOf(mark, page);
  const {x, y} = turnPoint(
    {x: (point.x - mark.x) / mark.w, y: (point.y - mark.y) / mark.h},
    reverseTurn(mark.turn),
  );
  return passesNear(
    scaleStrokes(mark.strokes, frame),
    {x: x * frame.width, y: y * frame.height},
    reach + (mark.size * longEdgeOf(page)) / 2,
  );
};

/**
 * The last of the boxes (or marks) under a point, else the one that it misses
 * least. `reach` is in the units of `page`. Ink is hit only along its line.
 */
export const findAt = (boxes, point, page, reach) => {
  const at = toUnits(point, page);
  const isHit = slack => box =>
    holds(toUnits(box, page), at, slack) &&
    (!isFreehand(box) || touchesInk(box, point, page, slack));
  const near = boxes.filter(isHit(reach)).reverse();
  return near.find(isHit(0)) ?? near.find(isHit(reach / 2)) ?? near[0];
};
