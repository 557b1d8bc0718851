import {quantile, radiansOf} from './geometry';
import {cleanText} from './symbols';

const runsOfLine = ({text, frame, words, angle = 0, confidence}) => {
  const cos = Math.cos(radiansOf(angle));
  const sin = Math.sin(radiansOf(angle));
  const sideways = Math.abs(sin) > Math.abs(cos);
  const lean = Math.min(Math.abs(sin), Math.abs(cos));

  const parts = (words?.length ? words : [{text, frame}]).map(word => {
    const {left, top, width, height} = word.frame;
    const x = left + width / 2;
    const y = top + height / 2;
    const length = sideways ? height : width;
    const across = sideways ? width : height;
    return {
      text: cleanText(word.text),
      along: x * cos + y * sin,
      down: y * cos - x * sin,
      length,
      // The frame around a slanted word is taller than the word.
      size: Math.max(across - length * lean, across / 4, 1),
    };
  });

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
      .filter(run => run.text)
      .map(run => Object.assign(run, {order: order--}));
  });
};
