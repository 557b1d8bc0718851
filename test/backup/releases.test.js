// Each folder in releases/ holds what one release stored, and never changes.
import fs from 'node:fs';
import {PDFDocument} from 'pdf-lib';
import {createDevice} from '../device';
import {startApp} from '../support/app';
import {databaseFrom} from './databaseFile';
import {listingOf} from './listing';
import {restoreZip} from './support';

const RELEASES = `${__dirname}/releases`;

const expectEveryFormToWork = async app => {
  await app.reading.wake();
  for (const id of await app.db.forms.allIds()) {
    await app.forms.recheck(id);
    const {title, pages, ocrState} = await app.forms.load(id);
    const filled = await PDFDocument.load(await app.pdfExport.build(id));
    const query = `${title} ${await app.db.pages.textOf(pages[0].id)}`;

    expect(['done', 'partial']).toContain(ocrState);
    expect(filled.getPageCount()).toBe(pages.length);
    expect(await app.search.find({query, limit: 5})).toMatchObject({
      results: [{id}],
    });
  }
};

const schemaOf = async device => {
  await startApp(device);
  const connection = await device.database.open();
  return connection.all('SELECT name, sql FROM sqlite_schema ORDER BY name');
};

describe.each(fs.readdirSync(RELEASES).filter(Number))(
  'release %s',
  release => {
    const folder = `${RELEASES}/${release}`;
    const read = name => fs.readFileSync(`${folder}/${name}`);
    const listing = JSON.parse(read('listing.json'));

    test('its database and files open whole', async () => {
      const database = await databaseFrom(read('readyleaf.sqlite'));
      const device = {...createDevice(), database};
      for (const part of fs.readdirSync(`${folder}/data`)) {
        await device.files.makeDir(`/data/${part}`);
        for (const name of fs.readdirSync(`${folder}/data/${part}`)) {
          const path = `/data/${part}/${name}`;
          await device.files.write(path, read(path));
        }
      }

      const app = await startApp(device);
      await app.storage.sweep();

      expect(await listingOf(device)).toMatchObject(listing);
      await expectEveryFormToWork(app);
      const connection = await database.open();
      expect(await connection.all('PRAGMA foreign_key_check')).toEqual([]);
      expect(await connection.all('PRAGMA integrity_check')).toEqual([
        {integrity_check: 'ok'},
      ]);
    });

    test('its migrated schema is that of a fresh install', async () => {
      const database = await databaseFrom(read('readyleaf.sqlite'));
      expect(await schemaOf({...createDevice(), database})).toEqual(
        await schemaOf(createDevice()),
      );
    });

    test('its backup restores whole', async () => {
      const app = await startApp();
      // Reading and newer rules may change rows, so they wait until those are compared.
      const held = [
        jest.spyOn(app.reading, 'wake').mockResolvedValue(),
        jest.spyOn(app.formChanges, 'check').mockResolvedValue(),
      ];

      await restoreZip(app, read('backup.zip'));

      expect(await listingOf(app.device)).toMatchObject({
        ...listing,
        StagedPage: [],
      });
      held.forEach(spy => spy.mockRestore());
      await expectEveryFormToWork(app);
    });
  },
);
