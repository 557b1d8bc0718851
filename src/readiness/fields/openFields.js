import {overlapX, overlapY, right} from '../geometry';

const isAnswer = ({type, text}) => type === 'text' && Boolean(text?.trim());

// A text box is often taller or wider than the line it answers, so merely
// grazing a neighbouring field must not clear that one too.
const liesIn = (mark, box) =>
  overlapY(mark, box) >= Math.min(mark.h, box.h) * 0.4 &&
  (overlapX(mark, box) >= Math.min(mark.w, box.w) / 2 ||
    (mark.x >= box.x && mark.x < right(box) - box.w / 10));

export const openFields = ({id, findings, fineFields}, annotations) => {
  const fine = new Set(fineFields);
  const answers = annotations.filter(
    mark => mark.pageId === id && isAnswer(mark),
  );
  return (findings?.fields ?? []).filter(
    ({key, box}) => !fine.has(key) && !answers.some(mark => liesIn(mark, box)),
  );
};

/** How many fields are left in the whole form, and the first page with one. */
export const countOpenFields = (pages, annotations) => {
  const marksOn = new Map(pages.map(page => [page.id, []]));
  annotations.forEach(mark => marksOn.get(mark.pageId)?.push(mark));
  const counts = pages.map(
    page => openFields(page, marksOn.get(page.id)).length,
  );
  return {
    count: counts.reduce((sum, count) => sum + count, 0),
    pageId: pages[counts.findIndex(Boolean)]?.id,
  };
};
