import strings from 'localization';
import {isUnclear, suggestCategory, suggestTitle} from 'readiness';
import {addTurns, turnSize} from 'utils/boxes';
import {asShown} from '../checking/findings';

const pageColumns = ({page, reading, findings}, mayTurn) => {
  const {text, confidence, lines, widgets, dark} = reading;
  const turn = mayTurn ? reading.turn : 0;
  const textTurn = addTurns(reading.turn, -turn);
  return {
    ...turnSize(reading, turn),
    turn: addTurns(page.turn, turn),
    textTurn,
    readState: isUnclear(reading) ? 'unclear' : 'read',
    ocrText: text,
    ocrConfidence: confidence,
    lines,
    widgets,
    dark,
    findings: asShown(findings, textTurn),
  };
};

const suggestions = (form, {lines, text}) => {
  const suggestedTitle = suggestTitle(lines);
  const chosen =
    form.titleTyped ||
    (form.detailsSaved && form.title !== strings.importing.untitled);
  const title = chosen ? form.title : suggestedTitle ?? form.title;
  return {
    title,
    suggestedTitle,
    suggestedCategory: suggestCategory({title: suggestedTitle ?? title, text}),
  };
};

/**
 * Stores one form's pages as they are read, while reading goes on. Pages that
 * are finished during a write share the next one.
 */
export const createReadingStore = ({db, formChanges}, formId) => {
  const waiting = [];
  let writing = Promise.resolve();
  let failure = null;

  // We stand a sideways page up, unless the user has turned it or written on it.
  const mayTurn = async ({page, reading}) =>
    reading.turn !== 0 &&
    !page.turnedByUser &&
    !(await db.annotations.boxesOfPage(page.id)).length;

  const changeFor = async form => {
    const results = waiting.splice(0);
    const stored = await db.pages.withIds(results.map(({page}) => page.id));
    const change = {statements: [], form: {}};
    for (const result of results) {
      const {page, reading} = result;
      const now = stored.find(({id}) => id === page.id);
      // The user may have turned, retaken or removed the page meanwhile.
      if (now?.sourcePath === page.sourcePath && now.turn === page.turn) {
        const columns = pageColumns(result, await mayTurn(result));
        change.statements.push(db.pages.update(page.id, columns));
        Object.assign(
          change.form,
          {ocrState: 'running'},
          now.index === 0 && !isUnclear(reading) && suggestions(form, reading),
        );
      }
    }
    return change;
  };

  const write = () =>
    formChanges.record(formId, changeFor, {check: false}).catch(error => {
      failure ??= error;
    });

  return {
    /** Takes a {page, reading, findings}. */
    add: result => {
      waiting.push(result);
      writing = writing.then(() => waiting.length && write());
    },

    hasFailed: () => failure !== null,

    /** Waits until all is stored, and rejects if a write failed. */
    finish: async () => {
      await writing;
      if (failure) {
        throw failure;
      }
    },
  };
};
