// A released migration never changes: add the next number instead.
import {plainReading, plainTyping} from '../spellings';

const tables = [
  `CREATE TABLE Category (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL UNIQUE,
    builtIn INTEGER NOT NULL DEFAULT 0
  )`,
  `CREATE TABLE Form (
    serial INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    titleTyped INTEGER NOT NULL DEFAULT 0,
    issuer TEXT,
    category TEXT NOT NULL DEFAULT 'General'
      REFERENCES Category (name) ON UPDATE CASCADE ON DELETE SET DEFAULT,
    status TEXT NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'needs_work',
      'ready_to_submit', 'submitted', 'waiting_attachments', 'archived')),
    statusBeforeArchive TEXT,
    dueDate TEXT,
    notes TEXT NOT NULL DEFAULT '',
    detailsSaved INTEGER NOT NULL DEFAULT 0,
    suggestedTitle TEXT,
    suggestedCategory TEXT,
    pageCount INTEGER NOT NULL,
    ocrState TEXT NOT NULL DEFAULT 'pending'
      CHECK (ocrState IN ('pending', 'running', 'done', 'partial', 'failed')),
    readinessScore INTEGER NOT NULL DEFAULT 0 CHECK (readinessScore BETWEEN 0 AND 100),
    scoreLines TEXT NOT NULL DEFAULT '[]',
    missingCount INTEGER NOT NULL DEFAULT 0,
    possibleCount INTEGER NOT NULL DEFAULT 0,
    fieldsToReview INTEGER NOT NULL DEFAULT 0,
    signatureExpected INTEGER NOT NULL DEFAULT 0,
    signatureDetected INTEGER NOT NULL DEFAULT 0,
    signatureWaived INTEGER NOT NULL DEFAULT 0,
    inkQuestion TEXT,
    attachmentConfidence TEXT NOT NULL DEFAULT 'low'
      CHECK (attachmentConfidence IN ('low', 'medium', 'high')),
    nextStep TEXT NOT NULL DEFAULT '{"step":"reading"}',
    suggestedStatus TEXT,
    checkedWith INTEGER NOT NULL DEFAULT 0,
    submittedAt TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    needsSignature INTEGER AS (signatureExpected AND NOT signatureDetected),
    missingProofs INTEGER AS (missingCount + possibleCount > 0)
  )`,
  `CREATE TABLE Page (
    id TEXT PRIMARY KEY NOT NULL,
    formId TEXT NOT NULL REFERENCES Form (id) ON DELETE CASCADE,
    "index" INTEGER NOT NULL,
    sourcePath TEXT NOT NULL,
    sourceName TEXT,
    sourcePage INTEGER NOT NULL DEFAULT 0,
    kind TEXT NOT NULL CHECK (kind IN ('pdf_page', 'image')),
    turn INTEGER NOT NULL DEFAULT 0 CHECK (turn IN (0, 90, 180, 270)),
    turnedByUser INTEGER NOT NULL DEFAULT 0,
    textTurn INTEGER NOT NULL DEFAULT 0 CHECK (textTurn IN (0, 90, 180, 270)),
    width REAL NOT NULL CHECK (width > 0),
    height REAL NOT NULL CHECK (height > 0),
    dark INTEGER NOT NULL DEFAULT 0,
    readState TEXT NOT NULL DEFAULT 'pending' CHECK (readState IN ('pending', 'read', 'unclear')),
    readAttempts INTEGER NOT NULL DEFAULT 0,
    markedFine INTEGER NOT NULL DEFAULT 0,
    fineFields TEXT NOT NULL DEFAULT '[]',
    ocrConfidence REAL NOT NULL DEFAULT 0,
    findings TEXT,
    widgets TEXT NOT NULL DEFAULT '[]',
    ocrText TEXT NOT NULL DEFAULT '',
    lines TEXT NOT NULL DEFAULT '[]'
  )`,
  `CREATE TABLE Signature (
    id TEXT PRIMARY KEY NOT NULL,
    label TEXT NOT NULL,
    strokes TEXT NOT NULL,
    aspectRatio REAL NOT NULL,
    pngPath TEXT NOT NULL,
    createdAt TEXT NOT NULL
  )`,
  `CREATE TABLE Annotation (
    id TEXT PRIMARY KEY NOT NULL,
    pageId TEXT NOT NULL REFERENCES Page (id) ON DELETE CASCADE,
    type TEXT NOT NULL CHECK (type IN ('text', 'ink', 'highlight', 'signature')),
    x REAL NOT NULL,
    y REAL NOT NULL,
    w REAL NOT NULL,
    h REAL NOT NULL,
    turn INTEGER NOT NULL DEFAULT 0 CHECK (turn IN (0, 90, 180, 270)),
    size REAL NOT NULL,
    color TEXT NOT NULL,
    text TEXT,
    signatureId TEXT REFERENCES Signature (id) ON DELETE SET NULL,
    isSignature INTEGER,
    createdAt TEXT NOT NULL,
    strokes TEXT
  )`,
  `CREATE TABLE ProofPrediction (
    id TEXT PRIMARY KEY NOT NULL,
    formId TEXT NOT NULL REFERENCES Form (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('id_copy', 'proof_of_address', 'receipt', 'payment_proof',
      'guardian_signature', 'supporting_attachment', 'signed_supporting_page')),
    likelihood TEXT NOT NULL CHECK (likelihood IN ('likely', 'possible')),
    triggerText TEXT NOT NULL,
    state TEXT NOT NULL DEFAULT 'open'
      CHECK (state IN ('open', 'attached', 'dismissed', 'provided_elsewhere')),
    attachmentId TEXT,
    hidden INTEGER NOT NULL DEFAULT 0,
    evidence TEXT NOT NULL DEFAULT '[]',
    UNIQUE (formId, kind)
  )`,
  `CREATE TABLE Attachment (
    id TEXT PRIMARY KEY NOT NULL,
    formId TEXT NOT NULL REFERENCES Form (id) ON DELETE CASCADE,
    predictionId TEXT,
    fileName TEXT NOT NULL,
    path TEXT NOT NULL,
    mime TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    addedAt TEXT NOT NULL
  )`,
  `CREATE TABLE ProofLink (
    predictionId TEXT NOT NULL REFERENCES ProofPrediction (id) ON DELETE CASCADE,
    attachmentId TEXT NOT NULL REFERENCES Attachment (id) ON DELETE CASCADE,
    PRIMARY KEY (predictionId, attachmentId) ON CONFLICT IGNORE
  )`,
  `CREATE TABLE StagedPage (
    id TEXT PRIMARY KEY NOT NULL,
    fileKey TEXT NOT NULL,
    "index" INTEGER NOT NULL,
    sourcePath TEXT NOT NULL,
    sourceName TEXT,
    sourcePage INTEGER NOT NULL,
    kind TEXT NOT NULL,
    turn INTEGER NOT NULL DEFAULT 0,
    width REAL NOT NULL,
    height REAL NOT NULL
  )`,
];

const indexes = [
  'CREATE INDEX FormByUpdate ON Form (updatedAt, status, needsSignature, missingProofs)',
  'CREATE INDEX FormByCategory ON Form (category)',
  'CREATE INDEX FormByIssuer ON Form (issuer COLLATE NOCASE)',
  'CREATE INDEX FormByRules ON Form (checkedWith)',
  'CREATE INDEX PageByForm ON Page (formId, "index")',
  'CREATE INDEX PageBySource ON Page (sourcePath)',
  `CREATE INDEX PageUnread ON Page (formId, "index")
    WHERE readState = 'pending'`,
  'CREATE INDEX AnnotationByPage ON Annotation (pageId)',
  'CREATE INDEX AttachmentByForm ON Attachment (formId)',
  'CREATE INDEX AttachmentByPath ON Attachment (path)',
  'CREATE INDEX ProofLinkByAttachment ON ProofLink (attachmentId)',
];

// An item is "attached" exactly while it has a file. `attachmentId` and
// `predictionId` each name the first of their links.
const followLinks = (event, link) => `
  CREATE TRIGGER ProofLink${event} AFTER ${event} ON ProofLink BEGIN
    UPDATE Attachment SET predictionId = (SELECT predictionId FROM ProofLink
      WHERE attachmentId = ${link}.attachmentId ORDER BY rowid) WHERE id = ${link}.attachmentId;
    UPDATE ProofPrediction SET attachmentId = (SELECT attachmentId FROM ProofLink
      WHERE predictionId = ${link}.predictionId ORDER BY rowid) WHERE id = ${link}.predictionId;
    UPDATE ProofPrediction SET state = iif(attachmentId IS NULL, 'open', 'attached')
      WHERE id = ${link}.predictionId;
  END`;

// Group counts come from this small table, whatever the size of the library.
const tally = (form, change) => `
  INSERT INTO FormTally VALUES (${form}.status, ${form}.needsSignature, ${form}.missingProofs, ${change})
    ON CONFLICT DO UPDATE SET total = total + excluded.total;`;

const tallies = [
  `CREATE TABLE FormTally (
    status TEXT NOT NULL,
    needsSignature INTEGER NOT NULL,
    missingProofs INTEGER NOT NULL,
    total INTEGER NOT NULL,
    PRIMARY KEY (status, needsSignature, missingProofs)
  )`,
  `CREATE TRIGGER TallyInsert AFTER INSERT ON Form
    BEGIN ${tally('new', 1)} END`,
  `CREATE TRIGGER TallyDelete AFTER DELETE ON Form
    BEGIN ${tally('old', -1)} END`,
  `CREATE TRIGGER TallyUpdate AFTER UPDATE ON Form
    WHEN (old.status, old.needsSignature, old.missingProofs)
      IS NOT (new.status, new.needsSignature, new.missingProofs)
    BEGIN ${tally('old', -1)} ${tally('new', 1)} END`,
];

const unindex = `
  DELETE FROM HeadingIndex WHERE rowid = old.serial;
  DELETE FROM SearchIndex WHERE rowid = old.serial;`;
const heading = column => plainTyping(`new.${column}`);
const details = plainTyping(
  'concat_ws(char(10), new.title, new.issuer, new.category, new.notes)',
);
const body = `concat_ws(char(10), ${details},
  group_concat(${plainReading('ocrText')}, char(10) ORDER BY "index"))`;
const index = `
  INSERT INTO HeadingIndex (rowid, title, issuer)
  VALUES (new.serial, ${heading('title')}, ${heading('issuer')});
  INSERT INTO SearchIndex (rowid, formId, body)
  SELECT new.serial, new.id, ${body} FROM Page WHERE formId = new.id;`;

const fullText = (table, columns) => [
  `CREATE VIRTUAL TABLE ${table} USING fts5 (${columns},
    tokenize = 'unicode61 remove_diacritics 2', prefix = '1 2')`,
  `INSERT INTO ${table} (${table}, rank) VALUES ('secure-delete', 1)`,
];

// Titles and issuers have a small index of their own, so that ranking by them
// need not walk through every page that has the word.
// Page text enters the index when `ocrState` settles. Indexing after each page
// would write a long form two hundred times over.
const search = [
  ...fullText('HeadingIndex', 'title, issuer'),
  ...fullText('SearchIndex', 'formId UNINDEXED, body'),
  `CREATE TRIGGER SearchInsert AFTER INSERT ON Form BEGIN ${index} END`,
  `CREATE TRIGGER SearchDelete AFTER DELETE ON Form BEGIN ${unindex} END`,
  `CREATE TRIGGER SearchUpdate AFTER UPDATE ON Form
    WHEN (old.title, old.issuer, old.category, old.notes, old.pageCount)
      IS NOT (new.title, new.issuer, new.category, new.notes, new.pageCount)
      OR (old.ocrState IS NOT new.ocrState AND new.ocrState NOT IN ('pending', 'running'))
    BEGIN ${unindex} ${index} END`,
];

const categories = [
  'General',
  'Admin',
  'Insurance',
  'Reimbursement',
  'School',
  'Family',
  'Medical',
  'Application',
  'Claim',
].map(
  (name, at) =>
    `INSERT INTO Category VALUES ('00000000-0000-4000-8000-00000000000${at}', '${name}', 1)`,
);

export default [
  ...tables,
  ...indexes,
  followLinks('Insert', 'new'),
  followLinks('Delete', 'old'),
  ...tallies,
  ...search,
  ...categories,
];
