// Wingdings and Webdings have no Unicode map. Their glyphs arrive as the letter
// on the same key, or as that letter's code in the private block at U+F000.
const KEYS = {'☐': 'copqr¨£\u0086', '☑': 'þýx', '✓': 'ü', '•': '§·Øßlnuv'};
const SYMBOLS = new Map(
  Object.entries(KEYS).flatMap(([symbol, keys]) =>
    Array.from(keys, key => [key, symbol]),
  ),
);

// Office's typefaces are often embedded with their ligatures mapped to these.
const LIGATURES = {
  Ɵ: 'ti',
  Ʃ: 'tt',
  ƫ: 'tti',
  ƞ: 'tf',
  Ƥ: 'fi',
  ƥ: 'ffi',
  ƪ: 'fl',
};
const MISMAPPED = new RegExp(`[${Object.keys(LIGATURES).join('')}]`, 'g');

const NOT_PLAIN = /[^ -~]/;
const PRIVATE = /[\ue000-\uf8ff]/g;
// eslint-disable-next-line no-control-regex
const UNPRINTABLE = /[\s\u0000-\u001f\u007f-\u009f\uf020\ufffd]+/g;
const INVISIBLE = /[\u00ad\u200b\ufeff]/g;

export const symbolFor = key => SYMBOLS.get(key) ?? '•';

/** Whether the runs of one font are all lone keys of bullets and boxes. */
export const isSymbolFont = runs => runs.every(run => SYMBOLS.has(run.text));

/** NFKC text with plain spaces, and real characters for bullets and boxes. */
export const cleanText = text =>
  (NOT_PLAIN.test(text)
    ? text
        .normalize('NFKC')
        .replace(/\u00ad$/, '-')
        .replace(INVISIBLE, '')
        .replace(MISMAPPED, glyph => LIGATURES[glyph])
        .replace(UNPRINTABLE, ' ')
        .replace(PRIVATE, glyph =>
          symbolFor(String.fromCharCode(glyph.charCodeAt(0) - 0xf000)),
        )
    : text
  ).trim();
