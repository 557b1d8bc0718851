import {areLevel, middleOf} from './geometry';

const AROUND_BLANKS = /( ?)(_{3,})( ?)/;
const NARROW = /[ !'(),./:;Ifijlrt]/g;
const WIDE = /[A-HK-Zmw]/g;

const isBlank = piece => piece.text.startsWith('___');

// Near enough for any Latin typeface, in text sizes.
const likelyWidthOf = text =>
  0.53 * text.length -
  0.25 * (text.match(NARROW)?.length ?? 0) +
  0.17 * (text.match(WIDE)?.length ?? 0);

const splitAtBlanks = piece => {
  const scale = (piece.right - piece.left) / likelyWidthOf(piece.text);
  let right = piece.left;
  return piece.text
    .split(AROUND_BLANKS)
    .map(text => {
      const left = right;
      right += scale * likelyWidthOf(text);
      const isWord = piece.isWord && left === piece.left;
      return text.trim() && {...piece, text, left, right, isWord};
    })
    .filter(Boolean);
};

// An answer is added to the page after its blank, and is no label.
const isAnswerTo = (blank, piece) =>
  piece.order > blank.order + (piece.font === blank.font ? 1 : 0) &&
  !piece.text.endsWith(':') &&
  areLevel(piece, blank) &&
  (piece.left + piece.right) / 2 < blank.right - piece.size;

// An answer may begin a little before its blank.
const startOf = piece => piece.left - (isBlank(piece) ? piece.size / 2 : 0);

/**
 * Makes each run of underscores a piece, so that its place is known. Where an
 * answer was typed over one and the PDF flattened, the answer takes its place.
 */
export const resolveBlanks = (whole, laneHeight) => {
  if (!whole.some(piece => piece.text.includes('___'))) {
    return whole;
  }
  const pieces = whole.flatMap(piece =>
    piece.text.includes('___') ? splitAtBlanks(piece) : piece,
  );
  const latestIn = new Map();
  return pieces
    .map(piece => ({piece, start: startOf(piece)}))
    .sort((one, other) => one.start - other.start)
    .map(({piece}) => piece)
    .filter(piece => {
      const lane = Math.round(middleOf(piece) / laneHeight);
      if (isBlank(piece)) {
        [lane - 1, lane, lane + 1].forEach(at => latestIn.set(at, piece));
        return true;
      }
      const blank = latestIn.get(lane);
      if (!blank || !isAnswerTo(blank, piece)) {
        return true;
      }
      blank.text = isBlank(blank) ? piece.text : `${blank.text} ${piece.text}`;
      blank.isWord = true;
      return false;
    });
};
