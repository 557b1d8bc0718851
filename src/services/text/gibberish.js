const SAMPLE = 400;
const FEWEST_CHARACTERS = 12;
const FEWEST_KINDS = 8;
const FEWEST_LETTERS = 60;

const FILLER = /[ _.…-]+/g;
// eslint-disable-next-line no-control-regex
const UNMAPPED = /[\u0000-\u001f\u007f-\u009f\ue000-\uf8ff\ufffd]+/g;
const RARE_SIGNS = /[!"#%&'*+;<=>?@[\\\]^`{|}~]+/g;
const ACCENTS_AND_SIGNS = /[\u00a1-\u02ff]+/g;
const WORDS = /[a-zà-ɏḀ-ỿ]{3,}/gi;
const CONSONANTS = /[b-df-hj-np-tv-xz]+/gi;

const countOf = (text, pattern) =>
  text.length - text.replace(pattern, '').length;

/**
 * Whether one font's text comes from a missing or wrong character map. The signs
 * hold for any language: unmapped codes, mostly punctuation, nothing but accented
 * letters, or Latin words with hardly a vowel.
 */
export const isGibberish = text => {
  const sample = text.slice(0, SAMPLE);
  const ink = sample.replace(FILLER, '');
  if (ink.length < FEWEST_CHARACTERS) {
    return false;
  }
  const letters = (sample.match(WORDS) ?? []).join('');
  const odd =
    countOf(ink, UNMAPPED) > 0.25 * ink.length ||
    countOf(ink, RARE_SIGNS) > 0.25 * ink.length ||
    countOf(ink, ACCENTS_AND_SIGNS) > 0.6 * ink.length ||
    (letters.length >= FEWEST_LETTERS &&
      countOf(letters, CONSONANTS) > 0.78 * letters.length);
  // A font of tick boxes or stars repeats a few glyphs. Writing has many.
  return odd && new Set(ink).size >= FEWEST_KINDS;
};
