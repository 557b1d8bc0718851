import {eachWord, stemOf} from './words';

const GAPS = {'..': 3, '...': 8};

const compile = phrase =>
  phrase.split(' ').map(part => ({
    gap: GAPS[part] ?? 0,
    isOptional: part.endsWith('?'),
    stems: new Set(part.replace('?', '').split('|').map(stemOf)),
  }));

const matchFrom = (slots, slotIndex, words, at) => {
  const slot = slots[slotIndex];
  if (!slot) {
    return at;
  }
  let end = -1;
  if (slot.gap) {
    for (let skip = 0; skip <= slot.gap && end < 0; skip++) {
      end = matchFrom(slots, slotIndex + 1, words, at + skip);
    }
  } else if (at < words.length && slot.stems.has(words[at].stem)) {
    end = matchFrom(slots, slotIndex + 1, words, at + 1);
  }
  return end < 0 && slot.isOptional
    ? matchFrom(slots, slotIndex + 1, words, at)
    : end;
};

/** Turns tables of `{phrases, ...meaning}` into a function that finds them in a text. */
export const createFinder = tables => {
  const byFirstWord = new Map();
  tables.forEach(({phrases, ...rule}) =>
    phrases
      .map(compile)
      .forEach(slots =>
        slots[0].stems.forEach(stem =>
          byFirstWord.set(stem, [
            ...(byFirstWord.get(stem) ?? []),
            {slots, rule},
          ]),
        ),
      ),
  );
  return text => {
    const words = [];
    eachWord(text, (word, start) =>
      words.push({stem: stemOf(word), start, end: start + word.length}),
    );
    const hits = [];
    words.forEach(({stem}, from) =>
      byFirstWord.get(stem)?.forEach(({slots, rule}) => {
        const to = matchFrom(slots, 1, words, from + 1);
        if (to > 0) {
          hits.push({...rule, from, to});
        }
      }),
    );
    return {words, hits};
  };
};
