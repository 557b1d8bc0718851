// Lines are broken here, not by the platform, so that they break at the same
// words on every screen and in the exported PDF. Lengths are in ems.
import RUNS from './letterWidths.json';

export const LINE_HEIGHT = 1.15;
export const BASELINE = 0.92;

const STAND_IN = '□';
const ROUNDING = 1e-6;

let widths;

// The table holds Arimo's advance widths in thousandths, in runs by their first
// code point. It leaves out Hebrew, which the PDF writer would put out of order.
const widthOfLetter = letter => {
  widths ??= new Map(
    Object.entries(RUNS).flatMap(([first, run]) =>
      run.map((width, at) => [Number(first) + at, width / 1000]),
    ),
  );
  return widths.get(letter.codePointAt(0));
};

const lettersOf = text => [...text.normalize('NFC').replace(/[\t\r]/g, ' ')];

const isPrintable = letter =>
  letter === '\n' || widthOfLetter(letter) !== undefined;

export const canPrint = text => lettersOf(text).every(isPrintable);

/** The text with an empty square for each letter that a PDF cannot be given. */
export const printable = text =>
  lettersOf(text)
    .map(letter => (isPrintable(letter) ? letter : STAND_IN))
    .join('');

export const widthOf = line =>
  lettersOf(line).reduce(
    (sum, letter) => sum + (widthOfLetter(letter) ?? 1),
    0,
  );

const wrapParagraph = (paragraph, room) => {
  const lines = [''];
  let used = 0;
  const pieces = (paragraph.match(/\S+\s*|\s+/g) ?? []).flatMap(word =>
    widthOf(word.trimEnd()) > room ? lettersOf(word) : [word],
  );
  for (const piece of pieces) {
    const needed = widthOf(piece.trimEnd());
    if (used && needed && used + needed > room) {
      lines.push('');
      used = 0;
    }
    lines[lines.length - 1] += piece;
    used += widthOf(piece);
  }
  return lines.map(line => line.trimEnd());
};

export const wrap = (text, room) =>
  text.split('\n').flatMap(part => wrapParagraph(part, room + ROUNDING));
