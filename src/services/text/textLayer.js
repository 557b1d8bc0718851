import {groupBy} from 'utils/lists';
import {lengthOf} from './geometry';
import {isGibberish} from './gibberish';
import {cleanText, isSymbolFont, symbolFor} from './symbols';

// Bold and shadows are faked by drawing text again, this many text sizes away.
const OVERPRINT = 0.15;
const OVERPRINT_CELL = 4;

// PDF.js puts a space after each widely spaced letter, and no more between words.
const SPACED_LETTERS = /(?:^| )(?:[A-Za-zÀ-ÿ] ){3}[A-Za-zÀ-ÿ](?: |$)/;
const LONGEST_WORD = 14;

const isLetterSpaced = text =>
  SPACED_LETTERS.test(text) && text.split(' ').length > 0.44 * text.length;

const withoutOverprints = runs => {
  const cells = new Map();
  return runs.filter(run => {
    const reach = Math.min(
      OVERPRINT * run.size,
      run.length / 2,
      OVERPRINT_CELL / 2,
    );
    const column = Math.round(run.x / OVERPRINT_CELL);
    const row = Math.round(run.y / OVERPRINT_CELL);
    for (let x = column - 1; x <= column; x++) {
      for (let y = row - 1; y <= row; y++) {
        const other = cells.get(x * 8192 + y);
        if (
          other?.text === run.text &&
          Math.abs(other.x - run.x) <= reach &&
          Math.abs(other.y - run.y) <= reach
        ) {
          return false;
        }
      }
    }
    const x = Math.floor(run.x / OVERPRINT_CELL);
    cells.set(x * 8192 + Math.floor(run.y / OVERPRINT_CELL), run);
    return true;
  });
};

/**
 * Sorts a PDF's runs into those that are real text, which it cleans, and
 * `garbled`, the number of characters that only OCR can make sense of.
 */
export const siftTextLayer = runs => {
  let garbled = 0;
  groupBy(runs, run => run.font).forEach(own => {
    let clean = cleanText;
    if (isSymbolFont(own)) {
      clean = symbolFor;
    } else if (isGibberish(own.map(run => run.text).join(' '))) {
      garbled += lengthOf(own);
      clean = () => '';
    }
    own.forEach(run => {
      run.text = clean(run.text);
      if (isLetterSpaced(run.text)) {
        run.text = run.text.replace(/ /g, '');
        run.runsTogether = run.text.length > LONGEST_WORD;
        garbled += run.runsTogether ? run.text.length : 0;
      }
    });
  });
  return {runs: withoutOverprints(runs.filter(run => run.text)), garbled};
};
