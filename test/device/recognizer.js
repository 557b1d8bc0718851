import {imageMeta} from 'image-meta';

/** Recognized lines for a text, set from the top left of a picture. */
export const linesOf = (text, {width, height}, confidence = 0.95) => {
  const rows = text.split('\n');
  const pitch = (0.9 * height) / Math.max(rows.length, 25);
  const longest = Math.max(...rows.map(row => row.length), 80);
  const letter = Math.min((0.8 * width) / longest, pitch / 4);
  return rows.flatMap((row, at) => {
    const frameOf = (offset, {length}) => ({
      left: 0.1 * width + offset * letter,
      top: 0.05 * height + at * pitch,
      width: length * letter,
      height: 0.6 * pitch,
    });
    const words = [...row.matchAll(/\S+/g)].map(match => ({
      text: match[0],
      frame: frameOf(match.index, match[0]),
    }));
    return words.length
      ? [{text: row, confidence, frame: frameOf(0, row), angle: 0, words}]
      : [];
  });
};

/** Reads what a test tells it to, and nothing until then. */
export const createRecognizer = files => {
  let readings = [''];

  return {
    recognize: async path => {
      const {width, height} = imageMeta(await files.read(path));
      const picture = {path, width, height};
      const next = readings.length > 1 ? readings.shift() : readings[0];
      const reading = typeof next === 'function' ? await next(picture) : next;
      if (reading instanceof Error) {
        throw reading;
      }
      return typeof reading === 'string'
        ? {lines: linesOf(reading, picture)}
        : reading;
    },

    /**
     * For tests: one reading for each call, the last repeating. A reading is a
     * text, an Error, or a function from the picture to either or to {lines}.
     * A page with hardly any text takes four calls, one for each turn.
     */
    willRead: (...next) => {
      readings = next;
    },
  };
};
