// A piece is level text: {text, left, right, top, bottom, size, order}. `order`
// counts up by one along text that was written or recognized in one go.
import {resolveBlanks} from './blanks';
import {areLevel, boundsOf, middleOf, quantile} from './geometry';

// Gaps, in text sizes.
const SPACE = 0.12;
const WORD_GAP = 0.6;
const FLOW_GAP = 1.4;
const MARKER_GAP = 4;
const BLANK_GAP = 25;

const BULLET = '[•·▪■●○◦‣►▶➢➤➡→»◆♦❖✦*☐☑☒□❑❏❒◻✓✔–—-]';
const NUMBER = '\\(?(?:\\d{1,2}[a-z]?|[a-zA-Z]|[ivx]{2,4})[.)]';
const ONLY_MARKER = new RegExp(`^(?:${BULLET}|${NUMBER})$`);
const LEADING_MARKER = new RegExp(`^(?:${BULLET}|${NUMBER} )`);
const ONLY_DIGITS = /^\d{1,2}$/;
const ONLY_BLANK = /^[$£€(]? ?[_.…]{3}[_.…/\-() ]*$/;
const RIGHT_TO_LEFT = /[\u0590-\u08ff]/g;

export const startsListItem = text => LEADING_MARKER.test(text);

const gapBetween = (before, after) =>
  (after.left - before.right) / Math.min(before.size, after.size);

/**
 * Sweeps from left to right, adding each piece to the level chain that `joins`
 * it. Only the chains that last passed through its lanes are asked.
 */
const chain = (pieces, laneHeight, joins) => {
  const lanes = new Map();
  const chains = [];
  pieces
    .sort((one, other) => one.left - other.left || one.order - other.order)
    .forEach(piece => {
      const middle = middleOf(piece);
      const lane = Math.round(middle / laneHeight);
      let best = null;
      let nearest = Infinity;
      for (let at = 2 * lane - 4; at < 2 * lane + 6; at++) {
        const open = lanes.get(at);
        const last = open?.[open.length - 1];
        const offset = last ? Math.abs(middleOf(last) - middle) : Infinity;
        if (offset < nearest && areLevel(last, piece) && joins(last, piece)) {
          best = open;
          nearest = offset;
        }
      }
      if (!best) {
        best = [];
        chains.push(best);
      }
      best.push(piece);
      // A lane has a second place for a chain that runs on beneath this piece.
      const passed = lanes.get(2 * lane);
      if (passed !== best) {
        const runsOn = passed && passed[passed.length - 1].right > piece.left;
        lanes.set(2 * lane + 1, runsOn ? passed : undefined);
        lanes.set(2 * lane, best);
      }
    });
  return chains;
};

const continues = (before, after) => {
  const gap = gapBetween(before, after);
  const inFlow =
    Math.abs(after.order - before.order) <= 1 &&
    (gap < WORD_GAP || !ONLY_MARKER.test(after.text));
  const ratio = before.size / after.size;
  // A recognizer's frame for a word can reach well into the next one.
  const overlap = after.isWord ? Infinity : 1;
  return inFlow
    ? gap > -overlap && gap < FLOW_GAP && ratio < 3 && ratio > 1 / 3
    : gap > -0.5 && gap < WORD_GAP && ratio < 2 && ratio > 1 / 2;
};

const belongsTo = (before, after) => {
  const gap = gapBetween(before, after);
  if (gap < -0.5 || gap > BLANK_GAP) {
    return false;
  }
  if (ONLY_MARKER.test(before.text) || ONLY_DIGITS.test(before.text)) {
    return gap < MARKER_GAP;
  }
  return ONLY_BLANK.test(after.text)
    ? !before.text.endsWith('_') && !ONLY_BLANK.test(before.text)
    : before.text.endsWith(':') && after.text.startsWith('___');
};

const write = pieces => {
  const stops = [];
  let text = '';
  pieces.forEach((piece, at) => {
    const before = pieces[at - 1];
    const apart =
      at > 0 &&
      (piece.isWord ||
        Math.max(gapBetween(before, piece), gapBetween(piece, before)) > SPACE);
    text += apart ? ' ' : '';
    stops.push([text.length, piece.left]);
    text += piece.text;
  });
  return {text, stops};
};

const lineOf = pieces => {
  const {text, stops} = write(pieces);
  const reversed = text.match(RIGHT_TO_LEFT)?.length > text.length / 2;
  const longest = pieces.reduce((best, piece) =>
    piece.text.length > best.text.length ? piece : best,
  );
  return Object.assign(boundsOf(pieces), {
    text: reversed ? write([...pieces].reverse()).text : text,
    stops: reversed ? [] : stops,
    size: longest.size,
    order: pieces[0].order,
    pieces,
  });
};

/**
 * Joins pieces into lines, which end at the gaps between columns and cells. A
 * marker stays with its text, and a label with its blank.
 */
export const buildLines = pieces => {
  const sizes = pieces.map(piece => piece.size);
  const laneHeight = quantile(sizes, 0.5) / 2;
  const phrases = chain(
    resolveBlanks(pieces, laneHeight),
    laneHeight,
    continues,
  ).map(lineOf);
  return chain(phrases, laneHeight, belongsTo).map(parts =>
    parts.length > 1 ? lineOf(parts.flatMap(part => part.pieces)) : parts[0],
  );
};
