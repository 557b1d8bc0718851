// Unsaved work is kept apart from what is stored, as {marks, fine}: the changed
// marks by id (null for a deleted one) and the fields called fine, each
// {pageId, key}. So it stays valid when the form changes underneath the editor.
import {addTurns} from '../boxes';
import {turnMark} from './frames';

export const NO_CHANGES = {marks: {}, fine: []};

export const hasChanges = ({marks, fine}) =>
  fine.length > 0 || Object.keys(marks).length > 0;

export const isEmptyText = ({type, text}) => type === 'text' && !text.trim();

const looksTheSame = (a, b) =>
  a.text === b.text &&
  a.strokes === b.strokes &&
  ['x', 'y', 'w', 'h', 'size'].every(key => Math.abs(a[key] - b[key]) < 1e-9);

const withEntry = (changes, id, entry) => {
  const marks = {...changes.marks, [id]: entry};
  if (entry === undefined) {
    delete marks[id];
  }
  return {...changes, marks};
};

export const withoutMark = (changes, stored, {id}) =>
  withEntry(
    changes,
    id,
    stored.some(mark => mark.id === id) ? null : undefined,
  );

/** `mark.pageTurn` says how its page was turned when it was placed. */
export const withMark = (changes, stored, mark) => {
  if (isEmptyText(mark)) {
    return withoutMark(changes, stored, mark);
  }
  const before = stored.find(({id}) => id === mark.id);
  const isBack = before && looksTheSame(before, mark);
  return withEntry(changes, mark.id, isBack ? undefined : mark);
};

export const withFine = (changes, {pageId, key}) => ({
  ...changes,
  fine: [...changes.fine, {pageId, key}],
});

export const areSameChanges = (a, b) =>
  a.fine === b.fine &&
  Object.keys({...a.marks, ...b.marks}).every(
    id => a.marks[id] === b.marks[id],
  );

/** The marks of a form once the changes are made. */
export const marksAfter = (changes, stored, pages) => {
  const turns = new Map(pages.map(({id, turn}) => [id, turn]));
  const marks = new Map([
    ...stored.map(mark => [mark.id, mark]),
    ...Object.entries(changes.marks),
  ]);
  return [...marks.values()]
    .filter(mark => turns.has(mark?.pageId))
    .map(mark => {
      const pageTurn = turns.get(mark.pageId);
      const since = addTurns(pageTurn, -(mark.pageTurn ?? pageTurn));
      return since ? {...turnMark(mark, since), pageTurn} : mark;
    });
};

export const fineFieldsAfter = ({fine}, page) => [
  ...new Set([
    ...page.fineFields,
    ...fine.filter(({pageId}) => pageId === page.id).map(({key}) => key),
  ]),
];
