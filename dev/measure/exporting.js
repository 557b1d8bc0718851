import {v4 as uuid} from 'uuid';
import {now} from 'utils/time';
import {pick, textPdf} from './inputs';
import {started} from './services';
import {medians, timed} from './timing.mjs';

const scribble = (pageId, n) => ({
  id: uuid(),
  pageId,
  x: 0.05 + 0.09 * (n % 10),
  y: 0.04 + 0.03 * Math.floor(n / 10),
  w: 0.08,
  h: 0.02,
  color: '#1B3A8C',
  createdAt: now(),
  ...(n % 2
    ? {type: 'text', size: 0.012, text: `Note ${n}`}
    : {
        type: 'ink',
        size: 0.002,
        strokes: [Array.from({length: 30}, (_, at) => [at / 29, at % 2])],
      }),
});

/** Imports a form and puts this many marks on each of its pages. */
export const markedForm = async ({pageCount, marks}) => {
  const {db, formChanges, reading} = await started;
  const formId = await pick(await textPdf(pageCount));
  await reading.wake();
  await formChanges.edit(formId, async () => ({
    statements: (
      await db.pages.ofForm(formId)
    ).map(({id}) =>
      Array.from({length: marks}, (_, n) =>
        db.annotations.insert(scribble(id, n)),
      ),
    ),
  }));
  return formId;
};

export const eraseAll = async () => (await started).backup.eraseAll();

export const timeExports = async pageCount => {
  const {backup, pdfExport} = await started;
  await eraseAll();
  const formId = await markedForm({pageCount, marks: 6});
  return medians(3, async () => ({
    pdf: await timed(() => pdfExport.prepare(formId)),
    zip: await timed(() => backup.exportAll()),
  }));
};
