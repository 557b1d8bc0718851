import {createPacer} from 'utils/time';
import {study} from '../checking/findings';
import {createReadingStore} from './readingStore';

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

const studied = (page, reading) => ({page, reading, findings: study(reading)});

const withinTime = work =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(reject, PAGE_TIMEOUT_MS, new Error('Timed out'));
    work.then(resolve, reject).then(() => clearTimeout(timer));
  });

const unlessDeleted = work =>
  work.catch(error => {
    if (error.code !== 'formGone') {
      throw error;
    }
  });

/**
 * Reads unread pages, one at a time. The rows are the queue, so a restart
 * resumes and a deleted form simply drops out.
 */
export const createReadingQueue = tools => {
  const {db, formChanges, textReader, events} = tools;
  let idle = Promise.resolve();
  let outdated = false;
  let stoppedBy = null;

  const read = async page => {
    if (page.readAttempts > MAX_ATTEMPTS) {
      return studied(page, nothingRead(page));
    }
    try {
      return studied(page, await withinTime(textReader.read(page)));
    } catch (error) {
      if (error?.code === 'storageFull') {
        throw error;
      }
      await textReader.close();
      return studied(page, nothingRead(page));
    }
  };

  const readPages = async (formId, pages) => {
    const store = createReadingStore(tools, formId);
    const pause = createPacer();
    try {
      for (const page of pages) {
        store.add(await read(page));
        await pause();
        if (outdated || store.hasFailed()) {
          break;
        }
      }
    } finally {
      await store.finish();
    }
  };

  const plan = () => {
    outdated = false;
    return db.pages.nextUnread();
  };

  const readAll = async () => {
    stoppedBy = null;
    let pages = await plan();
    while (pages.length) {
      const [{formId}] = pages;
      await unlessDeleted(readPages(formId, pages));
      pages = await plan();
      if (pages[0]?.formId !== formId) {
        await unlessDeleted(formChanges.check(formId));
      }
    }
  };

  /** Tells the queue that its rows have changed. Resolves once nothing is left to read. */
  const wake = () => {
    outdated = true;
    idle = idle
      .then(readAll)
      .finally(() => textReader.close())
      .catch(error => {
        stoppedBy = error;
        events.emit('changed');
        events.emit('trouble', error);
      });
    return idle;
  };

  return {
    wake,

    /** The error that keeps pages from being stored, until the next `wake`. */
    stoppedBy: () => stoppedBy,

    resume: async () => {
      const [page] = await db.pages.nextUnread();
      if (page) {
        await db.write(
          db.pages.update(page.id, {readAttempts: page.readAttempts + 1}),
        );
        await wake();
      }
    },
  };
};
