import {v4 as uuid} from 'uuid';
import {insertRecord} from 'services/backup/records';
import {now} from 'utils/time';
import {startApp} from '../support/app';

export const textOf = parts => parts.map(({text}) => text).join('');

/** Marked parts as text, with each mark in square brackets. */
export const shown = parts =>
  parts.map(({text, marked}) => (marked ? `[${text}]` : text)).join('');

/** The app, with a way to store read forms whose pages hold any text at all. */
export const startSearchApp = async () => {
  const app = await startApp();

  const store = async ({pages = [''], ...details}) => {
    const id = uuid();
    await app.db.write(
      insertRecord(app.db, {
        form: {
          id,
          title: 'Form',
          createdAt: now(),
          updatedAt: now(),
          ...details,
        },
        pages: pages.map((ocrText, index) => ({
          id: uuid(),
          formId: id,
          index,
          ocrText,
          readState: 'read',
          sourcePath: `files/${id}.pdf`,
          kind: 'pdf_page',
          width: 595,
          height: 842,
        })),
        annotations: [],
        predictions: [],
        attachments: [],
        proofLinks: [],
      }),
    );
    return id;
  };

  const find = async (query, rest) =>
    (await app.search.find({query, limit: 20, ...rest})).results;

  const titles = async (query, rest) =>
    (await find(query, rest)).map(({title}) => textOf(title));

  return {...app, store, find, titles};
};
