import strings from 'localization';
import {isUnclear, suggestCategory, suggestTitle} from 'readiness';
import {addTurns, turnSize} from 'utils/boxes';
import {breathe} from 'utils/time';
import {findingsOf} from '../checking/findings';

export const PAGE_TIMEOUT_MS = 120000;
// A page that was next at this many starts is what kills the app, and is passed over.
const MAX_ATTEMPTS = 3;

const nothingRead = ({width, height}) => ({
  text: '',
  confidence: 0,
  lines: [],
  widgets: [],
  turn: 0,
  width,
  height,
});

const withinTime = work =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(reject, PAGE_TIMEOUT_MS, new Error('Timed out'));
    work.then(resolve, reject).then(() => clearTimeout(timer));
  });

// We stand a sideways page up, unless the user has turned it or written on it.
const pageColumns = (page, reading, mayTurn) => {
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
    findings: findingsOf({lines, widgets, textTurn}),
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

const showsTheSame = (page, stored) =>
  stored?.sourcePath === page.sourcePath && stored.turn === page.turn;

/**
 * Reads unread pages, one at a time, and stores each as it is read. The rows
 * are the queue, so a restart resumes and a deleted form simply drops out.
 */
export const createReadingQueue = ({db, formChanges, textReader, events}) => {
  let idle = Promise.resolve();
  let stoppedBy = null;

  const read = async page => {
    if (page.readAttempts > MAX_ATTEMPTS) {
      return nothingRead(page);
    }
    try {
      return await withinTime(textReader.read(page));
    } catch (error) {
      if (error?.code === 'storageFull') {
        throw error;
      }
      await textReader.close();
      return nothingRead(page);
    }
  };

  const changeFor = async (form, page, reading) => {
    // The user may have turned, retaken or removed the page meanwhile.
    if (!showsTheSame(page, await db.pages.get(page.id))) {
      return {};
    }
    const mayTurn =
      reading.turn !== 0 &&
      !page.turnedByUser &&
      !(await db.annotations.boxesOfPage(page.id)).length;
    const columns = pageColumns(page, reading, mayTurn);
    return {
      statements: db.pages.update(page.id, columns),
      form: {
        ocrState: 'running',
        ...(page.index === 0 &&
          columns.readState === 'read' &&
          suggestions(form, reading)),
      },
    };
  };

  const unlessDeleted = change =>
    change.catch(error => {
      if (error.code !== 'formGone') {
        throw error;
      }
    });

  const readAll = async () => {
    stoppedBy = null;
    let page = await db.pages.nextUnread();
    while (page) {
      const current = page;
      const reading = await read(current);
      await unlessDeleted(
        formChanges.record(
          current.formId,
          form => changeFor(form, current, reading),
          {check: false},
        ),
      );
      page = await db.pages.nextUnread();
      if (page?.formId !== current.formId) {
        await unlessDeleted(formChanges.check(current.formId));
      }
      await breathe();
    }
  };

  /** Starts reading if it has stopped. Resolves once nothing is left to read. */
  const wake = () =>
    (idle = idle
      .then(readAll)
      .finally(() => textReader.close())
      .catch(error => {
        stoppedBy = error;
        events.emit('changed');
        events.emit('trouble', error);
      }));

  return {
    wake,

    /** The error that keeps pages from being stored, until the next `wake`. */
    stoppedBy: () => stoppedBy,

    resume: async () => {
      const page = await db.pages.nextUnread();
      if (page) {
        await db.write(
          db.pages.update(page.id, {readAttempts: page.readAttempts + 1}),
        );
        await wake();
      }
    },
  };
};
