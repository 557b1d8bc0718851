import {createWordReader, stemOf} from './words';

/*
 * A phrase is words parted by spaces. Case, plurals and punctuation are ignored.
 *
 *   id|passport   either word         your?   a word that may be left out
 *   . .. ...      a gap of up to 1, 3 or 8 words
 *   ^             the sentence starts here (first) or ends here (last)
 *
 * The first word can be neither left out nor a gap.
 */
const GAPS = new Map([
  ['.', 1],
  ['..', 3],
  ['...', 8],
]);
const EDGE = '^';

const slotOf = part => ({
  gap: GAPS.get(part) ?? 0,
  isEdge: part === EDGE,
  isOptional: part.endsWith('?'),
  stems: new Set(part.replace('?', '').split('|').map(stemOf)),
});

/** Where the rest of a phrase ends when matched from a word, or -1. */
const matchFrom = (slots, index, words, at) => {
  if (index === slots.length) {
    return at;
  }
  const slot = slots[index];
  let end = -1;
  if (slot.gap) {
    for (let skip = 0; skip <= slot.gap && end < 0; skip++) {
      end = matchFrom(slots, index + 1, words, at + skip);
    }
  } else if (at >= words.length) {
    end = slot.isEdge ? words.length : -1;
  } else if (slot.stems.has(words[at].stem)) {
    end = matchFrom(slots, index + 1, words, at + 1);
  }
  return end < 0 && slot.isOptional
    ? matchFrom(slots, index + 1, words, at)
    : end;
};

const compile = tables => {
  const slotsByPart = new Map();
  const vocabulary = new Set();
  const sharedSlot = part => {
    if (!slotsByPart.has(part)) {
      slotsByPart.set(part, slotOf(part));
      slotsByPart.get(part).stems.forEach(stem => vocabulary.add(stem));
    }
    return slotsByPart.get(part);
  };
  const byFirstWord = new Map();
  tables.forEach(({role, kind, phrases}) =>
    phrases.forEach(phrase => {
      const opens = phrase.startsWith(EDGE);
      const slots = phrase
        .split(' ')
        .slice(opens ? 1 : 0)
        .map(sharedSlot);
      if (slots[0].isOptional || slots[0].gap) {
        throw new Error(`A phrase must start with a word: ${phrase}`);
      }
      const entry = {role, kind, slots, opens};
      slots[0].stems.forEach(stem => {
        if (!byFirstWord.has(stem)) {
          byFirstWord.set(stem, {entries: [], byNextWord: new Map()});
        }
        byFirstWord.get(stem).entries.push(entry);
      });
    }),
  );
  return {byFirstWord, vocabulary, readWords: createWordReader(vocabulary)};
};

const mayGoOnWith = (slots, index, stem) => {
  const slot = slots[index];
  return (
    !slot ||
    slot.gap > 0 ||
    slot.stems.has(stem) ||
    (slot.isOptional && mayGoOnWith(slots, index + 1, stem))
  );
};

/** Of the phrases that start with one word, those that the next word allows. */
const narrow = ({entries, byNextWord}, stem) => {
  if (!byNextWord.has(stem)) {
    byNextWord.set(
      stem,
      entries.filter(({slots}) => mayGoOnWith(slots, 1, stem)),
    );
  }
  return byNextWord.get(stem);
};

/**
 * Turns tables of `{role, kind, phrases}` into a phrase book. `find` returns a
 * text's words and its hits, `{role, kind, from, to}`, counted in words. Phrases
 * are looked up by their first two words, so the time is linear in the text, and
 * are compiled on first use, so start-up pays nothing.
 */
export const createPhraseBook = tables => {
  let compiled;
  const open = () => (compiled ??= compile(tables));

  const find = text => {
    const {byFirstWord, vocabulary, readWords} = open();
    const words = readWords(text);
    const hits = [];
    for (let from = 0; from < words.length; from++) {
      const starting = byFirstWord.get(words[from].stem);
      if (!starting) {
        continue;
      }
      const next = from + 1 < words.length ? words[from + 1].stem : EDGE;
      const entries = narrow(starting, vocabulary.has(next) ? next : '');
      for (let i = 0; i < entries.length; i++) {
        const entry = entries[i];
        const to =
          entry.opens && from > 0
            ? -1
            : matchFrom(entry.slots, 1, words, from + 1);
        if (to > 0) {
          hits.push({role: entry.role, kind: entry.kind, from, to});
        }
      }
    }
    return {words, hits};
  };

  return {find, knows: word => open().vocabulary.has(stemOf(word))};
};
