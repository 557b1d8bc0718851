import {areLevel, groupBy, middleOf} from './geometry';

const AROUND_BLANKS = /( *)(_{3,})( *)/;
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

const isWrittenOn = (blank, piece) =>
  (piece.font !== blank.font || piece.order > blank.order + 1) &&
  areLevel(piece, blank) &&
  piece.left > blank.left - piece.size / 2 &&
  (piece.left + piece.right) / 2 < blank.right - piece.size;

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
  const laneOf = piece => Math.round(middleOf(piece) / laneHeight);
  const lanes = new Map(
    groupBy(
      pieces.filter(piece => !isBlank(piece)),
      laneOf,
    ).map(own => [laneOf(own[0]), own]),
  );
  const used = new Set();
  pieces.filter(isBlank).forEach(blank => {
    const lane = laneOf(blank);
    const answers = [lane - 1, lane, lane + 1]
      .flatMap(at => lanes.get(at) ?? [])
      // An answer is added to the page after the blank, and ends no label.
      .filter(piece => piece.order > blank.order && !piece.text.endsWith(':'))
      .filter(piece => !used.has(piece) && isWrittenOn(blank, piece))
      .sort((one, other) => one.left - other.left);
    if (answers.length) {
      answers.forEach(answer => used.add(answer));
      blank.text = answers.map(answer => answer.text).join(' ');
      blank.isWord = true;
    }
  });
  return pieces.filter(piece => !used.has(piece));
};
