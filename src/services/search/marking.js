import {tokensOf} from './words';

const standsAt = (tokens, at, wanted) =>
  wanted.every((token, step) =>
    step === wanted.length - 1
      ? tokens[at + step]?.folded.startsWith(token)
      : tokens[at + step]?.folded === token,
  );

/** Each place where a word of the query stands in a text, in order. */
export const findWords = (text, words) => {
  const tokens = words.length ? tokensOf(text) : [];
  return tokens.flatMap(({start}, at) =>
    words
      .filter(word => standsAt(tokens, at, word.tokens))
      .map(word => ({
        word,
        start,
        end: tokens[at + word.tokens.length - 1].end,
      })),
  );
};

/** A text cut into {text, marked} parts at those places. */
export const markParts = (text, places) => {
  const parts = [];
  let done = 0;
  const take = (end, marked) => {
    if (end > done) {
      parts.push({text: text.slice(done, end), marked});
      done = end;
    }
  };
  for (const {start, end} of places) {
    take(start, false);
    take(end, true);
  }
  take(text.length, false);
  return parts;
};
