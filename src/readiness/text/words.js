const WORD =
  /(?:[a-z]\.){2,4}|[a-z\d\u00c0-\u024f]+(?:['’`][a-z]{1,2}\b|\(e?s\))?|[$£€₹#&]/gi;
const SYMBOLS = {
  $: 'dollar',
  '£': 'dollar',
  '€': 'dollar',
  '₹': 'dollar',
  '#': 'number',
  '&': 'and',
};

/** One spelling for a word: lower case, singular, with no possessive. */
export const stemOf = word => {
  if (word.length === 1) {
    return SYMBOLS[word] ?? word.toLowerCase();
  }
  const plain = word.toLowerCase().replace(/['’`]s$|\(e?s\)$|['’`.]/g, '');
  if (plain.length < 4 || !plain.endsWith('s')) {
    return plain;
  }
  if (plain.endsWith('ies')) {
    return `${plain.slice(0, -3)}y`;
  }
  return 'sui'.includes(plain[plain.length - 2]) ? plain : plain.slice(0, -1);
};

/** Calls back with each word of a text and where it starts. */
export const eachWord = (text, visit) => {
  let offset = 0;
  (text.match(WORD) ?? []).forEach(word => {
    const start = text.indexOf(word, offset);
    offset = start + word.length;
    visit(word, start);
  });
};
