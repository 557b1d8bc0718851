import {createFinder} from './excerpts';
import {findWords, markParts} from './marking';

const startOn = (form, words) => {
  const places = [form.title, form.issuer ?? '', form.category].map(text => [
    text,
    findWords(text, words),
  ]);
  const seen = places.flatMap(([, found]) => found.map(({word}) => word));
  const unseen = words.filter(word => !seen.includes(word));
  const [title, issuer, category] = places.map(pair => markParts(...pair));
  return {form, unseen, result: {...form, title, issuer, category}};
};

/**
 * Search results whose title, issuer, category and `snippet` are marked parts.
 * FTS5's own snippets would show the index's spelling, and read every page.
 */
export const withSnippets = async (db, forms, words) => {
  const entries = forms.map(form => startOn(form, words));
  if (!words.length) {
    return entries.map(({result}) => ({...result, snippet: []}));
  }

  const finders = new Map();
  for (const {form, unseen} of entries) {
    finders.set(form.id, createFinder(unseen.length ? unseen : words));
    finders.get(form.id).show(form.notes);
  }

  // Most matches are on an early page, so pages come in growing batches.
  let open = entries;
  for (let first = 0; open.length; first = 2 * first + 1) {
    const last = 2 * first;
    const ids = open.map(({form}) => form.id);
    for (const page of await db.search.pageTexts(ids, first, last)) {
      finders.get(page.formId).show(page.ocrText);
    }
    open = open.filter(
      ({form, unseen}) =>
        unseen.length &&
        form.pageCount > last + 1 &&
        !finders.get(form.id).hasEnough(),
    );
  }

  return entries.map(({result}) => {
    const text = finders.get(result.id).excerpt();
    return {...result, snippet: markParts(text, findWords(text, words))};
  });
};
