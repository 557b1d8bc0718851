// OCR often loses the slash in "Parent/Guardian", and reads "I" as a bar.
const MISREAD_I =
  /\|(?= (?:am|have|must|will|agree|hereby|give|under|certif|authori))/gi;
const WORD =
  /parent(?=.?guardian)|(?:[a-z]\.){2,4}|[a-z\d\u00c0-\u024f]+(?:['’ʼ`][a-z]{1,2}\b|\(e?s\))?|[$£€₹#&]/gi;
const WEB_ADDRESS = /^\(?(?:https?:|www\.)/i;
const SYMBOLS = {
  '£': '$',
  '€': '$',
  '₹': '$',
  '#': 'number',
  '&': 'and',
};

// "Submit" gives an order; "includes" only describes.
const KEEPS_ITS_S =
  /(?:[sui]s|^(?:includes|provides|shows|sends|submits|signs|does|dues))$/;

// Letters that OCR takes for one another, each set folded to one spelling.
const LOOK_ALIKES = /rn|vv|[l1t0c5]/g;
const FOLDED = {
  rn: 'm',
  vv: 'w',
  l: 'i',
  1: 'i',
  t: 'i',
  0: 'o',
  c: 'e',
  5: 's',
};
const SHORT_SLIPS = [
  ['ld', 'id'],
  ['1d', 'id'],
  ['ids', 'id'],
  ['lf', 'if'],
  ['l8', '18'],
  ['ph0to', 'photo'],
];
const SHORTEST_MENDED = 6;

/** One spelling for a word: lower case, singular, with no possessive. */
export const stemOf = word => {
  if (word.length === 1) {
    return SYMBOLS[word] ?? word.toLowerCase();
  }
  const plain = word.toLowerCase().replace(/['’ʼ`]s$|\(e?s\)$|['’`.]/g, '');
  if (plain.length < 4 || !plain.endsWith('s') || KEEPS_ITS_S.test(plain)) {
    return plain;
  }
  return plain.endsWith('ies') ? `${plain.slice(0, -3)}y` : plain.slice(0, -1);
};

const shapeOf = stem => stem.replace(LOOK_ALIKES, letters => FOLDED[letters]);

// No other English word is one letter away from these, so a near miss is a slip.
const KEY_WORDS = [
  'signature',
  'guardian',
  'receipt',
  'invoice',
  'certificate',
  'photograph',
  'document',
  'identification',
  'physician',
];

const isOneLetterOff = (a, b) => {
  if (Math.abs(a.length - b.length) > 1) {
    return false;
  }
  let same = 0;
  while (same < a.length && a[same] === b[same]) {
    same++;
  }
  const tail = Math.max(a.length, b.length) - same - 1;
  return tail === 0 || a.slice(-tail) === b.slice(-tail);
};

const MOST_REMEMBERED = 20000;

/**
 * Makes a function that splits text into `{stem, start, end}`. A misread word
 * ("recelpt", or "certicate" with its ligature lost) gets the stem that it
 * resembles in the vocabulary.
 */
export const createWordReader = vocabulary => {
  const shortSlips = new Map(SHORT_SLIPS);
  const byShape = new Map();
  vocabulary.forEach(stem => {
    if (stem.length >= SHORTEST_MENDED) {
      byShape.set(shapeOf(stem), stem);
    }
    if (stem.length > 8 && stem.includes('fi')) {
      byShape.set(shapeOf(stem.replace('fi', '')), stem);
    }
  });
  const mend = stem => {
    if (vocabulary.has(stem)) {
      return stem;
    }
    if (stem.length < SHORTEST_MENDED) {
      return shortSlips.get(stem) ?? stem;
    }
    return (
      byShape.get(shapeOf(stem)) ??
      KEY_WORDS.find(word => isOneLetterOff(word, stem)) ??
      stem
    );
  };

  const wordsIn = chunk => {
    if (WEB_ADDRESS.test(chunk)) {
      return [];
    }
    let end = 0;
    return (chunk.match(WORD) ?? []).map(word => {
      const start = chunk.indexOf(word, end);
      end = start + word.length;
      return {stem: mend(stemOf(word)), start, end};
    });
  };

  // Hermes runs patterns slowly, so what lies between two spaces is read only once.
  const remembered = new Map();
  return text => {
    if (remembered.size > MOST_REMEMBERED) {
      remembered.clear();
    }
    const mended = text.includes('|') ? text.replace(MISREAD_I, 'I') : text;
    const chunks = mended.split(' ');
    const words = [];
    for (let i = 0, at = 0; i < chunks.length; at += chunks[i++].length + 1) {
      let found = remembered.get(chunks[i]);
      if (found === undefined) {
        found = wordsIn(chunks[i]);
        remembered.set(chunks[i], found);
      }
      for (let j = 0; j < found.length; j++) {
        const {stem, start, end} = found[j];
        words.push({stem, start: at + start, end: at + end});
      }
    }
    return words;
  };
};
