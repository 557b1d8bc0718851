import {CATEGORY_WORDS} from './rules/naming';
import {createPhraseBook} from './text/phrases';

const OPENING_LENGTH = 4000;
const POINTS = {inTitle: 8, mostFromText: 7, claimed: 4, needed: 5};

// Most forms call themselves one of these, so any closer category comes first.
const BROAD = ['Claim', 'Application'];

const NAMES = Object.keys(CATEGORY_WORDS);
const {find} = createPhraseBook(
  NAMES.map(name => ({role: name, phrases: CATEGORY_WORDS[name]})),
);

/** The built-in category that a form's title and opening text point to, or null. */
export const suggestCategory = ({title, text}) => {
  const inTitle = new Set(find(title ?? '').hits.map(hit => hit.role));
  const inText = find((text ?? '').slice(0, OPENING_LENGTH)).hits;
  const pointsFor = name =>
    (inTitle.has(name) ? POINTS.inTitle : 0) +
    (name === 'Insurance' && inTitle.has('Claim') ? POINTS.claimed : 0) +
    Math.min(
      inText.filter(hit => hit.role === name).length,
      POINTS.mostFromText,
    );
  const best = NAMES.filter(name => !BROAD.includes(name)).reduce((a, b) =>
    pointsFor(b) > pointsFor(a) ? b : a,
  );
  if (pointsFor(best) >= POINTS.needed) {
    return best;
  }
  return BROAD.find(name => inTitle.has(name)) ?? null;
};
