// Points are in 0-1 of the page as it is shown.
import {v4 as uuid} from 'uuid';
import {clamp, reverseTurn} from '../boxes';
import {reshape, toShares, withLongEdge} from './frames';
import {inkOn, MARKER, POINT} from './looks';
import {boxStrokes, scaleStrokes} from './strokes';
import {
  setAtPoint,
  setInTickBox,
  setOnBlank,
  USUAL_SIZE,
  withText,
} from './textBoxes';

const SIGNATURE = {width: 150 * POINT, low: 24 * POINT, high: 36 * POINT};

const newMark = (page, place, content) => ({
  id: uuid(),
  pageId: page.id,
  w: 0,
  h: 0,
  turn: 0,
  color: inkOn(page),
  ...place,
  ...content,
});

/** What goes on a blank reads the way the print around it does. */
const alongPrint = (page, box) => ({...box, turn: reverseTurn(page.textTurn)});

const NO_TEXT = {type: 'text', text: ''};

export const textAt = (page, point, size = USUAL_SIZE) =>
  setAtPoint(newMark(page, point, {...NO_TEXT, size}), page);

export const textOn = (page, blank) =>
  setOnBlank(newMark(page, alongPrint(page, blank), NO_TEXT), page);

export const tickIn = (page, box) =>
  setInTickBox(newMark(page, alongPrint(page, box), NO_TEXT), page);

/** The values in a PDF's own fields as marks, for where nothing else draws them. */
export const valueMarks = (page, widgets) =>
  widgets
    .filter(({type, value}) => value && type !== 'signature')
    .map(({type, value, box}) => ({
      ...(type === 'check'
        ? tickIn(page, box)
        : withText(textOn(page, box), value, page)),
      color: page.dark ? '#FFFFFF' : '#000000',
    }));

/** What the 'ink' or 'highlight' tool draws with. */
export const penFor = (page, type) =>
  type === 'highlight'
    ? {type, size: 13 * POINT, color: MARKER.color}
    : {type, size: 1.4 * POINT, color: inkOn(page)};

export const freehand = (page, type, points) => {
  const pen = penFor(page, type);
  const paper = withLongEdge(page, 1);
  const {box, strokes} = boxStrokes(
    scaleStrokes([points], paper),
    pen.size / 2,
  );
  return newMark(page, toShares(box, paper), {...pen, strokes});
};

/** A copy of a saved signature, standing on a `blank` or centred on a `point`. */
export const signatureAt = (page, {blank, point}, signature) => {
  const {id: signatureId, strokes, aspectRatio} = signature;
  const place = blank ? alongPrint(page, blank) : point;
  const mark = newMark(page, place, {type: 'signature', signatureId, strokes});
  return reshape(mark, page, box => {
    const {width, low, high} = SIGNATURE;
    const widest = blank ? clamp(box.w, width / 3, width) : width;
    const tallest = blank ? clamp(box.h, low, high) : high;
    const h = Math.min(tallest, widest / aspectRatio);
    const w = h * aspectRatio;
    const corner = blank
      ? {
          x: box.x + clamp(box.w - w, 0, 6 * POINT),
          y: box.y + box.h - 0.9 * h,
        }
      : {x: box.x - w / 2, y: box.y - h / 2};
    return {...corner, w, h, size: 1.1 * POINT};
  });
};
