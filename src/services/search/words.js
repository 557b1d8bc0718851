import {SPELLINGS} from 'database/spellings';

const MAX_WORDS = 32;
const BEYOND_ASCII = /[\u0080-\uFFFF]/g;
const ACCENTS = /[\u0300-\u036F]/g;
const SPACING = /[\s\p{Cc}]+/u;
const TOKEN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}\p{Cf}]*/gu;

/** Text as the triggers hand it to the index. */
const respell = text =>
  text.replace(BEYOND_ASCII, letter => SPELLINGS.get(letter) ?? letter);

/** Text without its case and accents, as the index compares it. */
export const fold = text =>
  text.search(BEYOND_ASCII) < 0
    ? text.toLowerCase()
    : respell(text.normalize('NFKD'))
        .replace(ACCENTS, '')
        .toLowerCase()
        .replace(/ς/g, 'σ');

/** The runs of letters and digits in a text: each one folded, with its place. */
export const tokensOf = text =>
  // Unicode counts this one apostrophe as a letter.
  Array.from(text.replace(/ʼ/g, "'").matchAll(TOKEN), match => ({
    folded: fold(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  }));

/**
 * The words of a query. Page text is stored as NFKC and titles as they were
 * typed, so a word such as "nº" has two `spellings`.
 */
export const wordsOf = query =>
  respell(query)
    .split(SPACING)
    .map(word => ({
      spellings: [...new Set([respell(word.normalize('NFKC')), word])],
      tokens: tokensOf(word).map(({folded}) => folded),
    }))
    .filter(({tokens}) => tokens.length)
    .slice(0, MAX_WORDS);
