import {CATEGORY_WORDS} from './rules/categories';
import {createPhraseBook} from './text/phrases';

const NAMES = Object.keys(CATEGORY_WORDS);
const {find} = createPhraseBook(
  NAMES.map(name => ({role: name, phrases: CATEGORY_WORDS[name]})),
);

export const suggestCategory = ({title}) => {
  const {hits} = find(title ?? '');
  return NAMES.find(name => hits.some(hit => hit.role === name)) ?? null;
};
