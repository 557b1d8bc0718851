import {defineTable} from './table';

const BULKY = ['findings', 'widgets', 'ocrText', 'lines'];

export const pageQueries = connection => {
  const {select, rows} = defineTable(connection, 'Page', {
    plain: `id formId index sourcePath sourceName sourcePage kind turn textTurn
      width height readState readAttempts ocrConfidence ocrText`,
    flags: 'turnedByUser dark markedFine',
    json: 'fineFields findings widgets lines',
  });
  const light = rows.columns.filter(column => !BULKY.includes(column));

  return {
    ...rows,
    BULKY,
    /** A form's pages in order, with only those bulky columns that are named. */
    ofForm: (formId, bulky = []) =>
      select(
        'WHERE formId = ? ORDER BY "index"',
        [formId],
        [...light, ...bulky],
      ),
    textOf: async id =>
      (await select('WHERE id = ?', [id], ['ocrText']))[0]?.ocrText,
    withIds: ids =>
      select(
        'WHERE id IN (SELECT value FROM json_each(?))',
        [JSON.stringify(ids)],
        light,
      ),
    /** The unread pages of the form that the user touched last, among those that have any. */
    nextUnread: () =>
      select(
        `WHERE readState = 'pending' AND formId = (
          SELECT id FROM Form
          WHERE id IN (SELECT formId FROM Page WHERE readState = 'pending')
          ORDER BY +updatedAt DESC, serial LIMIT 1)
        ORDER BY "index"`,
        [],
        light,
      ),
  };
};

export const stagedPageQueries = connection => {
  const {select, rows} = defineTable(connection, 'StagedPage', {
    plain: `id fileKey index sourcePath sourceName sourcePage kind turn
      width height`,
  });
  return {...rows, all: () => select('ORDER BY "index"')};
};
