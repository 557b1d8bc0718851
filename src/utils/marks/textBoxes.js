import {clamp} from '../boxes';
import {reshape} from './frames';
import {LINE_HEIGHT, widthOf, wrap} from './lettering';
import {POINT, TICK} from './looks';

export const USUAL_SIZE = 11 * POINT;

const SMALLEST_FIT = 6.5 * POINT;
const EMPTY_WIDTH = 4;

export const heightOf = (text, w, size) =>
  wrap(text, w / size).length * LINE_HEIGHT * size;

/** The width that just holds the text, up to the page's edge. */
const snugWidth = (text, size, box, paper) =>
  clamp(
    size * (text ? widthOf(text) + 0.1 : EMPTY_WIDTH),
    size * LINE_HEIGHT,
    Math.max(paper.width - box.x, size * EMPTY_WIDTH),
  );

/** Sets text on a blank: smaller rather than spilling over, as far as stays legible. */
const fitted = (text, box, {size: largest, h: room}) => {
  let size = largest;
  const spills = () =>
    heightOf(text, box.w, size) > Math.max(room, LINE_HEIGHT * largest);
  while (size > SMALLEST_FIT && spills()) {
    size = Math.max(SMALLEST_FIT, size * 0.95);
  }
  return {size, h: heightOf(text, box.w, size)};
};

/** How far below the top of its blank text of this height starts. */
const dropIn = ({size, h: room}, h) =>
  room > 3 * LINE_HEIGHT * size
    ? size / 6
    : (room - Math.min(h, Math.max(room, LINE_HEIGHT * size))) / 2;

/**
 * A box with a `blank` keeps to it, one that was snug grows with its text, and
 * one whose width the user chose only grows downward.
 */
export const withText = (mark, text, page) =>
  reshape(mark, page, (box, paper) => {
    const {blank, size} = mark;
    if (blank) {
      const fit = fitted(text, box, blank);
      const y = box.y - dropIn(blank, box.h) + dropIn(blank, fit.h);
      return {text, y, ...fit};
    }
    const slack = Math.abs(box.w - snugWidth(mark.text, size, box, paper));
    const grows =
      slack < size / 100 || (!mark.text && box.w < size * EMPTY_WIDTH);
    const w = grows ? snugWidth(text, size, box, paper) : box.w;
    return {text, w, h: heightOf(text, w, size)};
  });

/** Turns a mark whose box is a blank into an empty line of text on that blank. */
export const setOnBlank = (mark, page) =>
  reshape(mark, page, box => {
    // In a picture a blank is as tall as the print beside it, which may be large.
    const largest = USUAL_SIZE * (page.kind === 'image' ? 1.4 : 1);
    const size = clamp(0.9 * box.h, 8 * POINT, largest);
    const blank = {size, h: box.h};
    const h = LINE_HEIGHT * size;
    const inset = Math.min(size / 4, box.w / 20);
    return {
      x: box.x + inset,
      y: box.y + dropIn(blank, h),
      w: Math.max(box.w - inset, size),
      h,
      size,
      blank,
    };
  });

/** Starts an empty line at the mark's point, so that a tick would be centred there. */
export const setAtPoint = (mark, page) =>
  reshape(mark, page, (point, paper) => {
    const h = LINE_HEIGHT * mark.size;
    const box = {x: point.x - h / 2, y: point.y - h / 2, h};
    return {
      ...box,
      w: clamp(paper.width - box.x, h, mark.size * EMPTY_WIDTH),
    };
  });

/** A tick at the start of a text box. */
export const toTick = (mark, page) =>
  reshape(mark, page, () => {
    const side = LINE_HEIGHT * mark.size;
    return {text: TICK, w: side, h: side, blank: null};
  });

/** Turns a mark whose box is a tick box into a tick in its middle. */
export const setInTickBox = (mark, page) =>
  reshape(mark, page, ({x, y, w, h}) => {
    const side = clamp(Math.min(w, h), 8 * POINT, 18 * POINT);
    return {
      text: TICK,
      x: x + (w - side) / 2,
      y: y + (h - side) / 2,
      w: side,
      h: side,
      size: side / LINE_HEIGHT,
    };
  });
