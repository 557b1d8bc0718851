import {strFromU8, unzipSync} from 'fflate';
import {PDFDocument} from 'pdf-lib';
import {startApp} from '../support/app';
import {LISTED_TABLES, listingOf} from './listing';
import {exportZip, fillLibrary, restoreZip} from './support';

let app;
beforeEach(async () => {
  app = await startApp();
  await fillLibrary(app);
});

test('the zip has a folder for each form, and equal names stay apart', async () => {
  const entries = unzipSync(await exportZip(app));

  expect(
    Object.keys(entries)
      .filter(name => !name.endsWith('/'))
      .sort(),
  ).toEqual([
    'Forms/01 Zoë’s claim 1 2/Attachments/01 Card.jpg',
    'Forms/01 Zoë’s claim 1 2/Attachments/02 card.jpg',
    'Forms/01 Zoë’s claim 1 2/Attachments/03 Reçu.pdf',
    'Forms/01 Zoë’s claim 1 2/Originals/01 claim.pdf',
    'Forms/01 Zoë’s claim 1 2/Zoë’s claim 1 2.pdf',
    'Forms/02 Trip/Originals/01 photo.jpg',
    'Forms/02 Trip/Originals/02 photo.jpg',
    'Forms/02 Trip/Trip.pdf',
    'Forms/03 TRIP/Originals/01 old.pdf',
    'Forms/03 TRIP/TRIP.pdf',
    'Signatures/01 Zoë.png',
    'readyleaf.json',
  ]);
  const filled = await PDFDocument.load(entries['Forms/02 Trip/Trip.pdf']);
  expect(filled.getPageCount()).toBe(2);
  expect(JSON.parse(strFromU8(entries['readyleaf.json']))).toMatchObject({
    format: 'readyleaf-backup',
    version: 1,
    forms: {length: 3},
  });
});

test('Export, Delete all data and Restore give the same library back', async () => {
  const [{id}] = await app.db.forms.all();
  // Long enough that letters lie across the pieces in which the JSON is read.
  await app.db.write(app.db.forms.update(id, {notes: '€€€€€ '.repeat(60000)}));
  const before = await listingOf(app.device);
  const counts = await app.db.library.counts();
  const paths = app.device.files.pathsIn('/data');

  const zip = await exportZip(app);
  await app.backup.eraseAll();
  const report = await restoreZip(app, zip);

  expect(report).toMatchObject({forms: 3, categories: 2, signatures: 1});
  expect(await listingOf(app.device)).toEqual(before);
  expect(await app.db.library.counts()).toEqual(counts);
  expect(await app.search.find({query: 'dental', limit: 5})).toMatchObject({
    results: [{id}],
  });
  const restored = app.device.files.pathsIn('/data');
  expect(new Set([...paths, ...restored]).size).toBe(2 * paths.length);
  expect(app.device.files.pathsIn('/cache')).toEqual([]);
});

test('that comparison covers every table but those that triggers fill', async () => {
  const connection = await app.device.database.open();
  const tables = await connection.all(
    `SELECT name FROM pragma_table_list
    WHERE type = 'table' AND name NOT LIKE 'sqlite%' AND name != 'FormTally'`,
  );

  expect(tables.map(({name}) => name).sort()).toEqual(
    [...LISTED_TABLES].sort(),
  );
});

test('a form whose filled PDF cannot be made is named, and still restores', async () => {
  jest.spyOn(app.pdfExport, 'build').mockRejectedValueOnce(new Error('Broken'));

  const result = await app.backup.exportAll();
  const other = await startApp();
  await restoreZip(other, await app.device.files.read(result.path));

  expect(result.withoutPdf).toEqual(['Zoë’s claim: 1/2']);
  expect(await listingOf(other.device)).toEqual(await listingOf(app.device));
});

test('a file that the device has lost is named, and stops nothing', async () => {
  const [{path}] = await app.db.attachments.all();
  await app.device.files.remove(app.storage.locate(path));

  expect(await app.backup.exportAll()).toMatchObject({
    formCount: 3,
    withLostFiles: ['Zoë’s claim: 1/2'],
  });
});

test('progress counts the forms, and stopping leaves nothing behind', async () => {
  const onProgress = jest.fn(({done}) => done === 1 && app.backup.stop());

  expect(await app.backup.exportAll(onProgress)).toBeNull();
  expect(onProgress.mock.calls.flat()).toEqual([
    {stage: 'exporting', done: 0, total: 3},
    {stage: 'exporting', done: 1, total: 3},
  ]);
  expect(app.device.files.pathsIn('/cache')).toEqual([]);
});

test('a full storage is named, and no half of a zip stays', async () => {
  jest.spyOn(app.archive, 'zip').mockImplementation(async (folder, target) => {
    await app.device.files.write(target, [0x50, 0x4b]);
    throw new Error('ENOSPC');
  });

  await expect(app.backup.exportAll()).rejects.toMatchObject({
    code: 'storageFull',
  });
  expect(app.device.files.pathsIn('/cache')).toEqual([]);
});
