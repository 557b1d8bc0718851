import fc from 'fast-check';
import {
  hasChanges,
  marksAfter,
  withFine,
  withMark,
  withoutMark,
} from 'utils/marks/changes';
import {NO_HISTORY, record, redo, undo} from 'utils/marks/history';
import {writing} from './support';

const PAGE = {id: 'page', width: 595, height: 842, turn: 0};
const [OLD, NEW] = ['Stored', 'Fresh'].map(text => writing(PAGE, text));

const type = (history, mark, text, step) =>
  record(history, withMark(history.present, [OLD], {...mark, text}), step);
const textsOf = ({present}) =>
  marksAfter(present, [OLD], [PAGE]).map(({text}) => text);

const edits = fc.array(
  fc.record({
    mark: fc.constantFrom(OLD, NEW),
    text: fc.constantFrom('', 'a', 'b', 'Stored'),
    step: fc.constantFrom(undefined, 1, 2),
    edit: fc.constantFrom(
      type,
      (history, mark) =>
        record(history, withoutMark(history.present, [OLD], mark)),
      (history, _, key) =>
        record(history, withFine(history.present, {pageId: PAGE.id, key})),
      undo,
      redo,
    ),
  }),
  {maxLength: 30, size: 'max'},
);

test('after any edits, undoing all of them gives the stored form and redoing gives them back', () =>
  fc.assert(
    fc.property(edits, list => {
      const edited = list.reduce(
        (history, {edit, mark, text, step}) => edit(history, mark, text, step),
        NO_HISTORY,
      );
      const undone = edited.past.reduce(undo, edited);
      expect(hasChanges(undone.present)).toBe(false);
      expect(edited.past.reduce(redo, undone).present).toBe(edited.present);
    }),
    {seed: 1},
  ));

test('the letters of one answer are undone together', () => {
  const first = type(type(NO_HISTORY, NEW, 'A', 1), NEW, 'Ab', 1);
  const second = type(first, NEW, 'Abc', 2);
  expect(textsOf(undo(second))).toEqual(['Stored', 'Ab']);
  expect(textsOf(undo(undo(second)))).toEqual(['Stored']);
});

test('typing and taking it back is no change and no step', () => {
  expect(type(type(NO_HISTORY, NEW, 'A', 1), NEW, ' ', 1)).toEqual(NO_HISTORY);
  expect(type(type(NO_HISTORY, OLD, 'Store', 1), OLD, 'Stored', 1)).toEqual(
    NO_HISTORY,
  );
});

test('a new edit drops what could have been redone', () => {
  const edited = type(undo(type(NO_HISTORY, NEW, 'A')), OLD, 'B');
  expect(textsOf(redo(edited))).toEqual(['B']);
});
