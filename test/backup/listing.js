import {createHash} from 'node:crypto';

// Restoring keeps the order of rows within a form, which is all that the app shows.
const ORDERS = {
  Category: 'rowid',
  Signature: 'rowid',
  Form: 'serial',
  Page: 'formId, "index"',
  Annotation: 'pageId, rowid',
  ProofPrediction: 'formId, rowid',
  Attachment: 'formId, rowid',
  ProofLink: 'predictionId, rowid',
  StagedPage: '"index"',
};

export const LISTED_TABLES = Object.keys(ORDERS);

/** Every stored row by table, read past the app's code. A path gives way to its file's hash. */
export const listingOf = async ({database, files}) => {
  const connection = await database.open();
  const hashOf = async path =>
    createHash('sha256')
      .update(await files.read(`${files.dataDir}/${path}`))
      .digest('hex');

  const listing = {};
  for (const [table, order] of Object.entries(ORDERS)) {
    const rows = await connection.all(
      `SELECT * FROM ${table} ORDER BY ${order}`,
    );
    listing[table] = rows.map(row => ({...row}));
    for (const row of listing[table]) {
      delete row.serial;
      for (const column of Object.keys(row).filter(name =>
        /path$/i.test(name),
      )) {
        row[column] = await hashOf(row[column]);
      }
    }
  }
  return listing;
};
