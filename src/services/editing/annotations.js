import {isLeftOutBy} from 'services/pdf/widgets';
import AppError from 'utils/AppError';
import {reverseTurn, turnBox} from 'utils/boxes';
import {fineFieldsAfter, hasChanges, marksAfter} from 'utils/marks/changes';
import {valueMarks} from 'utils/marks/newMarks';
import {now} from 'utils/time';
import {placesToSign} from './placesToSign';

export const createAnnotations = tools => {
  const {db, formChanges, pagePictures, pdfRenderer} = tools;

  const statementsFor = async (formId, changes) => {
    const [pages, stored, signatures] = await Promise.all([
      db.pages.ofForm(formId),
      db.annotations.boxesOfForm(formId),
      db.signatures.all(),
    ]);
    const storedIds = new Set(stored.map(({id}) => id));

    const write = mark => {
      const row = {
        ...mark,
        // Whether ink is a signature is answered on Form Detail, never here.
        isSignature: undefined,
        signatureId:
          signatures.find(({id}) => id === mark.signatureId)?.id ?? null,
      };
      return storedIds.has(mark.id)
        ? db.annotations.update(mark.id, row)
        : db.annotations.insert({...row, createdAt: now()});
    };

    return [
      stored
        .filter(({id}) => changes.marks[id] === null)
        .map(({id}) => db.annotations.remove(id)),
      marksAfter(changes, [], pages).map(write),
      pages
        .filter(({id}) => changes.fine.some(({pageId}) => pageId === id))
        .map(page =>
          db.pages.update(page.id, {
            fineFields: fineFieldsAfter(changes, page),
          }),
        ),
    ];
  };

  return {
    ofForm: formId => db.annotations.ofForm(formId),

    /** What lies under a page's marks: its picture, field values, and places to tick and sign. */
    paperOf: async pageId => {
      const page = await db.pages.get(pageId);
      if (!page) {
        throw new AppError('pageGone');
      }
      const asShown = box => turnBox(box, reverseTurn(page.textTurn));
      const widgets = page.widgets.map(widget => ({
        ...widget,
        box: asShown(widget.box),
      }));
      return {
        picture: await pagePictures.get(page, 'full'),
        values: valueMarks(
          page,
          widgets.filter(widget => isLeftOutBy(pdfRenderer, widget)),
        ),
        tickBoxes: widgets
          .filter(({type, value}) => type === 'check' && !value)
          .map(({box}) => box),
        placesToSign: placesToSign(page).map(asShown),
      };
    },

    /** Stores the editor's changes as one edit, and checks the form again. */
    save: async (formId, changes) => {
      if (hasChanges(changes)) {
        await formChanges.edit(formId, async () => ({
          statements: await statementsFor(formId, changes),
        }));
      }
    },
  };
};
