import {array, number, object, string} from 'yup';
import AppError from 'utils/AppError';
import {mimeOf} from '../importing/sourceColumns';
import {EXTENSIONS} from '../storage';

// A record is a form with its rows from these tables, in the order that they are stored.
const TABLES = [
  'pages',
  'annotations',
  'predictions',
  'attachments',
  'proofLinks',
];

/** For each table whose rows name a file: the column, and the file's type. */
const FILE_COLUMNS = {
  pages: {column: 'sourcePath', mimeOf},
  attachments: {column: 'path', mimeOf: ({mime}) => mime},
  signatures: {column: 'pngPath', mimeOf: () => 'image/png'},
};

export const readRecord = async (db, form) => {
  const record = {form};
  for (const table of TABLES) {
    record[table] = await db[table].ofForm(form.id, db[table].BULKY);
  }
  return record;
};

// Setting the page count last brings the pages' text into the search index.
export const insertRecord = (db, record) => [
  db.forms.insert({...record.form, pageCount: 0}),
  TABLES.map(table => record[table].map(row => db[table].insert(row))),
  db.forms.update(record.form.id, {pageCount: record.pages.length}),
];

/**
 * The same rows with each file at `pathFor(row, mime, number)`, and the
 * `moves` from the old paths to the new. Pages of one PDF share their file.
 */
export const withPaths = (table, rows, pathFor) => {
  const {column, mimeOf: typeOf} = FILE_COLUMNS[table];
  const moves = new Map();
  const moved = rows.map(row => {
    if (!moves.has(row[column])) {
      moves.set(row[column], pathFor(row, typeOf(row), moves.size + 1));
    }
    return {...row, [column]: moves.get(row[column])};
  });
  return {rows: moved, moves};
};

// The schema's constraints check the other columns as a form is stored.
const text = string().required();
const list = array().required();
const rowsOf = shape => array(object(shape).required()).required();

const sharedRules = object({
  version: number().min(1).required(),
  categories: rowsOf({id: text, name: text}),
  signatures: rowsOf({
    id: text,
    label: text,
    strokes: list,
    aspectRatio: number().positive().required(),
    pngPath: text,
    createdAt: text,
  }),
  sizes: object().required(),
});

const pointTo = (rows, column, parents) => {
  const ids = new Set(parents.map(({id}) => id));
  return rows.every(row => ids.has(row[column]));
};

// A row that named another form's would change a form that is already here.
const isSelfContained = ({form, pages, predictions, attachments, ...rest}) =>
  pointTo([...pages, ...predictions, ...attachments], 'formId', [form]) &&
  pointTo(rest.annotations, 'pageId', pages) &&
  pointTo(rest.proofLinks, 'predictionId', predictions) &&
  pointTo(rest.proofLinks, 'attachmentId', attachments);

const recordRules = object({
  form: object({
    id: text,
    title: text,
    scoreLines: list,
    nextStep: object({step: text}).required(),
  }).required(),
  pages: rowsOf({
    sourcePath: text,
    lines: list,
    widgets: list,
    fineFields: list,
  }).min(1),
  annotations: rowsOf({strokes: array().nullable()}),
  predictions: rowsOf({evidence: list}),
  attachments: rowsOf({path: text, mime: text.oneOf(Object.keys(EXTENSIONS))}),
  proofLinks: rowsOf({}),
  sizes: object().required(),
}).test(isSelfContained);

const LEAVES_FOLDER = /^\/|^[a-z]+:|\\|(^|\/)\.\.(\/|$)/i;

const check = rules => part => {
  rules.validateSync(part, {strict: true});
  for (const [table, {column}] of Object.entries(FILE_COLUMNS)) {
    if (part[table]?.some(row => LEAVES_FOLDER.test(row[column]))) {
      throw new AppError('backupUnsafe');
    }
  }
};

/** Each throws unless its part of a backup is as we write it. */
export const checkShared = check(sharedRules);
export const checkRecord = check(recordRules);
