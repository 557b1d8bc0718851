import {v4 as uuid} from 'uuid';
import {createServices} from 'services';
import {loadLibrary} from 'store/library/libraryController';
import device from '../device';
import {fillerPage} from './filler.mjs';
import {pick, textPdf} from './inputs';
import {started} from './services';
import {medians, timed} from './timing.mjs';

const STATUSES = ['needs_work', 'ready_to_submit', 'submitted', 'archived'];
const FORMS_A_WRITE = 100;
const SCREENFUL = 30;

/** Grows the library to `count` forms of two pages: copies of one import, each with its own text. */
export const fillLibrary = async count => {
  const {db, reading} = await started;
  const modelId = await pick(await textPdf(2));
  await reading.wake();
  const model = await db.forms.get(modelId);
  const pages = await db.pages.ofForm(modelId);

  let statements = [];
  for (let n = (await db.forms.allIds()).length; n < count; n++) {
    const id = uuid();
    statements.push(
      db.forms.insert({
        ...model,
        id,
        title: `Form ${n}`,
        issuer: `Office ${n % 50}`,
        status: STATUSES[n % STATUSES.length],
        updatedAt: new Date(n * 3.6e6).toISOString(),
        ocrState: 'running',
      }),
      pages.map(page =>
        db.pages.insert({
          ...page,
          id: uuid(),
          formId: id,
          ocrText: fillerPage(2 * n + page.index),
        }),
      ),
      db.forms.update(id, {ocrState: 'done'}),
    );
    if (n % FORMS_A_WRITE === 0) {
      await db.write(statements);
      statements = [];
    }
  }
  await db.write(statements);
};

export const timeStart = () =>
  medians(15, async () => ({
    ms: await timed(async () =>
      loadLibrary(await createServices(device), {
        group: 'toComplete',
        limit: SCREENFUL,
      }),
    ),
  }));

export const timeSearch = async query => {
  const {search, database} = await started;
  const connection = await database.open();
  return medians(9, async () => ({
    app: await timed(() => search.find({query, limit: 20})),
    scan: await timed(() =>
      connection.all(
        'SELECT count(DISTINCT formId) FROM Page WHERE ocrText LIKE ?',
        [`%${query}%`],
      ),
    ),
  }));
};
