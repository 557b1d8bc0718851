import {frameOf, longEdgeOf} from './frames';
import {LINE_HEIGHT, wrap} from './lettering';
import {scaleStrokes} from './strokes';

export const TICK = '✓';

/** A printer's point on A4, as a share of the page's long edge. */
export const POINT = 1 / 842;

const TICK_STROKES = [
  [
    [0.16, 0.54],
    [0.4, 0.8],
    [0.4, 0.8],
    [0.86, 0.2],
  ],
];

export const isTick = ({text}) => text === TICK;
export const isWriting = mark => mark.type === 'text' && !isTick(mark);
export const isFreehand = ({type}) => type === 'ink' || type === 'highlight';

export const inkOn = ({dark}) => (dark ? '#CFE3FF' : '#14308C');

export const MARKER = {color: '#FFD21F', opacity: 0.35};

export const opacityOf = ({type}) =>
  type === 'highlight' ? MARKER.opacity : 1;

// A retaken page has other proportions, and so have its boxes. Text then gets a
// little smaller rather than break onto a line that the user never saw.
const linesIn = ({width, height}, text, fullSize) => {
  const room = Math.max(1, Math.round(height / (fullSize * LINE_HEIGHT)));
  let size = fullSize;
  let lines = wrap(text, width / size);
  while (lines.length > room && size > fullSize / 2) {
    size *= 0.98;
    lines = wrap(text, width / size);
  }
  return {lines, size};
};

/**
 * What to draw for a mark, in the page's units: its frame, and in it either
 * `lines` of text or `strokes`. `size` is the font size or the stroke's width.
 */
export const lookOf = (mark, page) => {
  const frame = frameOf(mark, page);
  const size = mark.size * longEdgeOf(page);
  const look = {...frame, size, color: mark.color, opacity: opacityOf(mark)};
  if (isWriting(mark)) {
    return {...look, ...linesIn(frame, mark.text, size)};
  }
  return isTick(mark)
    ? {...look, size: size / 8, strokes: scaleStrokes(TICK_STROKES, frame)}
    : {...look, strokes: scaleStrokes(mark.strokes, frame)};
};
