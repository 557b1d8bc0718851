import AppError from 'utils/AppError';
import {addTurns, turnSize} from 'utils/boxes';
import {turnMark} from 'utils/marks/frames';
import {sourceColumns} from '../importing/sourceColumns';
import {swapPages} from './pageOrder';

const UNREAD = {readState: 'pending', readAttempts: 0, findings: null};

export const createPages = ({db, storage, formChanges, intake, reading}) => {
  const changePage = async ({id, formId}, build, how = 'touch') => {
    await formChanges[how](formId, async () => {
      const page = await db.pages.get(id);
      if (!page) {
        throw new AppError('pageGone');
      }
      return build(page);
    });
    reading.wake();
  };

  const setColumns = (page, columnsOf, how) =>
    changePage(
      page,
      stored => ({statements: db.pages.update(page.id, columnsOf(stored))}),
      how,
    );

  const turnWithMarks = async page => ({
    statements: [
      db.pages.update(page.id, {
        ...turnSize(page, 90),
        turn: addTurns(page.turn, 90),
        textTurn: addTurns(page.textTurn, -90),
        turnedByUser: true,
        findings: null,
        ...(page.readState === 'unclear' && UNREAD),
      }),
      (await db.annotations.boxesOfPage(page.id)).map(mark =>
        db.annotations.update(mark.id, turnMark(mark, 90)),
      ),
    ],
  });

  const withoutPage = async page => {
    const others = (await db.pages.ofForm(page.formId)).filter(
      ({id}) => id !== page.id,
    );
    if (!others.length) {
      throw new AppError('lastPage');
    }
    return {
      statements: [
        db.pages.remove(page.id),
        others.map(
          (other, index) =>
            other.index !== index && db.pages.update(other.id, {index}),
        ),
      ],
      form: {pageCount: others.length},
      obsolete: [page.sourcePath],
    };
  };

  const withNewSource = (page, file, part) => {
    const path = storage.newPath(part.mime);
    return {
      added: [{path, from: part.path}],
      statements: db.pages.update(page.id, {
        ...sourceColumns(file, part, path),
        ...UNREAD,
        turnedByUser: false,
        markedFine: false,
        widgets: [],
      }),
      obsolete: [page.sourcePath],
    };
  };

  return {
    /** A quarter turn clockwise. An unclear page is read again. */
    turn: page => changePage(page, turnWithMarks),

    move: (page, step) =>
      changePage(page, async ({id, formId}) => ({
        statements: swapPages(
          db.pages,
          await db.pages.ofForm(formId),
          id,
          step,
        ),
      })),

    remove: page => changePage(page, withoutPage),

    readAgain: page => setColumns(page, () => UNREAD),

    markFine: (page, markedFine) =>
      setColumns(page, () => ({markedFine}), 'edit'),

    markFields: (page, keys, fine) =>
      setColumns(
        page,
        ({fineFields}) => ({
          fineFields: fineFields
            .filter(key => !keys.includes(key))
            .concat(fine ? keys : []),
        }),
        'edit',
      ),

    /** Swaps a page's picture for a new one. Its marks keep their places. */
    retake: async (page, source) => {
      const files = await intake.obtain(source);
      return intake.receive(files, (file, [part, ...more]) => {
        if (files.length > 1 || more.length || part.pageCount > 1) {
          throw new AppError('onePageOnly');
        }
        return changePage(page, stored => withNewSource(stored, file, part));
      });
    },
  };
};
