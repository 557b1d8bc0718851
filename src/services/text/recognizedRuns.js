import {quantile, radiansOf} from './geometry';
import {cleanText} from './symbols';

const DRAWN_BOX = /^(?:\[[[JIl1_]?\]?|L[J\]])$/;
const FOLLOWS_I = /^[a-z]/;

// Recognizers spell a tick box in brackets, and a table's border like the word I.
const mend = (text, next) => {
  if (text === '|') {
    return FOLLOWS_I.test(next?.text ?? '') ? 'I' : '';
  }
  return DRAWN_BOX.test(text) ? '☐' : cleanText(text);
};

const runsOfLine = ({text, frame, words, angle = 0, confidence}) => {
  const cos = Math.cos(radiansOf(angle));
  const sin = Math.sin(radiansOf(angle));
  const sideways = Math.abs(sin) > Math.abs(cos);
  const lean = Math.min(Math.abs(sin), Math.abs(cos));

  const parts = (words?.length ? words : [{text, frame}]).map(
    (word, at, all) => {
      const {left, top, width, height} = word.frame;
      const x = left + width / 2;
      const y = top + height / 2;
      const length = sideways ? height : width;
      const across = sideways ? width : height;
      return {
        text: mend(word.text, all[at + 1]),
        along: x * cos + y * sin,
        down: y * cos - x * sin,
        length,
        // The frame around a slanted word is taller than the word.
        size: Math.max(across - length * lean, across / 4, 1),
      };
    },
  );

  // Frames hug the ink, so "no" and "Apply" differ. A line's words share one band.
  const typical = (key, share) =>
    quantile(
      parts.map(part => part[key]),
      share,
    );
  const size = typical('size', 0.7);
  const down = typical('down', 0.5);
  return parts.map(part => ({
    text: part.text,
    x: part.along * cos - down * sin,
    y: part.along * sin + down * cos,
    length: part.length,
    size,
    angle,
    confidence,
    isWord: true,
  }));
};

/** A run for each word that the recognizer found. */
export const runsOfRecognized = lines => {
  // Counting down keeps these apart from the runs of a text layer.
  let order = -1;
  return lines.flatMap(line => {
    order--;
    return runsOfLine(line)
      .map(run => Object.assign(run, {order: order--}))
      .filter(run => run.text);
  });
};
