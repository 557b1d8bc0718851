// What SQLite's tokenizer does not fold by itself, as [written, plain] pairs.
// The search triggers are built from these, so a change needs a migration.

const withCapitals = list =>
  list.split(' ').flatMap(([letter, ...rest]) => [
    [letter, rest.join('')],
    [letter.toUpperCase(), rest.join('')],
  ]);

const INVISIBLE = '\u00AD\u200B\u200C\u200D\u200E\u200F\u2060\uFEFF';

const LETTERS = [
  ...[...INVISIBLE].map(mark => [mark, '']),
  ...withCapitals('łl øo đd ðd ħh þth æae œoe ёе йи'),
  ...withCapitals('άα έε ήη ίι ϊι όο ύυ ϋυ ώω'),
  ...Object.entries({ß: 'ss', ẞ: 'ss', ı: 'i', ΐ: 'ι', ΰ: 'υ', ʼ: "'"}),
];

const PLAIN = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const fullWidth = plain => String.fromCharCode(plain.charCodeAt(0) + 0xfee0);

// Reading takes these out of page text, but they can be typed or pasted.
const TYPED = [
  ...[...PLAIN].map(plain => [fullWidth(plain), plain]),
  ...Object.entries({ﬀ: 'ff', ﬁ: 'fi', ﬂ: 'fl', ﬃ: 'ffi', ﬄ: 'ffl'}),
];

export const SPELLINGS = new Map([...LETTERS, ...TYPED]);

const literal = text => `'${text.replace(/'/g, "''")}'`;

const replacing = pairs => expression =>
  pairs.reduce(
    (inner, pair) => `replace(${inner}, ${pair.map(literal).join(', ')})`,
    expression,
  );

/** Wraps an SQL expression for typed text in its replacements. */
export const plainTyping = replacing([...TYPED, ...LETTERS]);

const letters = LETTERS.map(([letter]) => letter).sort();
const SOME_LETTER = `'*[${letters[0]}-${letters[letters.length - 1]}]*'`;

/** The same for page text. Most pages have none of the letters, and take one pass. */
export const plainReading = text =>
  `iif(${text} GLOB ${SOME_LETTER}, ${replacing(LETTERS)(text)}, ${text})`;
