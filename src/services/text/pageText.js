import {cleanText} from './symbols';

const BANDS = 100;
const BROKEN_WORD =
  /([a-zà-ÿ])[-\u2010]\n(?=[a-zà-ÿ])|([A-Z]{2})[-\u2010]\n(?=[A-Z]{2})/g;
const GOES_ON = /^[a-zà-ÿ]/;

export const hasTypedValue = ({type, value}) =>
  value !== '' && (type === 'text' || type === 'choice');

const bandOf = box => Math.floor(box.y * BANDS);

// A label stands to the left of its field or just above it.
const distance = (label, field) =>
  Math.max(field.x - label.x - label.w, 4 * (label.x - field.x), 0) +
  8 * Math.abs(label.y - field.y);

/** For each line, the values of the fields that it labels. The rest come last. */
const valuesByLine = (lines, filled) => {
  const bands = Array.from({length: BANDS + 1}, () => []);
  lines.forEach((line, at) => bands[bandOf(line.box)].push(at));
  const values = Array.from({length: lines.length + 1}, () => []);
  filled.forEach(({box, value}) => {
    const [nearest = lines.length] = bands
      .slice(Math.max(bandOf(box) - 3, 0), bandOf(box) + 3)
      .flat()
      .sort(
        (a, b) => distance(lines[a].box, box) - distance(lines[b].box, box),
      );
    values[nearest].push(cleanText(value));
  });
  return values;
};

const withValues = (lines, filled) => {
  const values = valuesByLine(lines, filled);
  const rows = [];
  let written = 0;
  lines.forEach((line, at) => {
    rows.push(line.text);
    // A value waits for the end of a wrapped sentence.
    if (!GOES_ON.test(lines[at + 1]?.text ?? '')) {
      rows.push(...values.slice(written, at + 1).flat());
      written = at + 1;
    }
  });
  return rows.concat(values[lines.length]);
};

/** The text that is shown and searched: whole words, and each value by its label. */
export const pageText = (lines, widgets) => {
  const filled = widgets.filter(hasTypedValue);
  const rows = filled.length
    ? withValues(lines, filled)
    : lines.map(line => line.text);
  return rows.join('\n').replace(BROKEN_WORD, '$1$2');
};
