import {photoFile, startApp} from '../support/app';
import {databaseFrom} from './databaseFile';
import {createDevice} from '../device';
import {listingOf} from './listing';
import {exportZip, fillLibrary} from './support';

test('Delete all data leaves a fresh install, and no word in the database file', async () => {
  const device = {...createDevice(), database: await databaseFrom()};
  const app = await startApp(device);
  const fresh = await listingOf(device);
  const counts = await app.db.library.counts();
  const words = /treatment|clinic|museum|unused/i;
  await fillLibrary(app);
  await exportZip(app);
  await app.gather(photoFile());
  await app.settings.set('lastGroup', 'archived');
  expect(words.test(device.database.bytes().toString())).toBe(true);

  await app.backup.eraseAll();

  expect(await listingOf(device)).toEqual(fresh);
  expect(await app.db.library.counts()).toEqual(counts);
  expect(device.files.pathsIn('')).toEqual([]);
  expect(await app.settings.get('lastGroup')).toBeNull();
  expect(words.test(device.database.bytes().toString())).toBe(false);

  await fillLibrary(app);
  await Promise.all((await app.db.forms.allIds()).map(app.forms.remove));
  expect(/treatment|clinic/i.test(device.database.bytes().toString())).toBe(
    false,
  );
});

test('a form that is being read does not come back, and the next one is read', async () => {
  const app = await startApp();
  const fresh = await listingOf(app.device);
  const trouble = jest.fn();
  app.events.on('trouble', trouble);
  const text = 'Attach a receipt for the treatment.';
  app.device.recognizer.willRead(
    () => app.backup.eraseAll().then(() => text),
    text,
  );

  await app.gather(photoFile(), photoFile());
  await app.importer.addForms();
  app.reading.wake();
  await app.reading.wake();

  expect(await listingOf(app.device)).toEqual(fresh);
  expect(app.device.files.pathsIn('')).toEqual([]);
  expect(trouble).not.toHaveBeenCalled();
  expect(await app.addForm(photoFile())).toMatchObject({ocrState: 'done'});
});

test('when the rows cannot be deleted, their files stay', async () => {
  const app = await startApp();
  await fillLibrary(app);
  const before = await listingOf(app.device);
  jest
    .spyOn(app.db, 'write')
    .mockRejectedValueOnce(new Error('disk I/O error'));

  await expect(app.backup.eraseAll()).rejects.toThrow('disk I/O error');
  expect(await listingOf(app.device)).toEqual(before);
});

test('a file that will not go is owned up to, and goes the next time', async () => {
  const app = await startApp();
  await fillLibrary(app);
  jest.spyOn(app.files, 'remove').mockRejectedValueOnce(new Error('EBUSY'));

  await expect(app.backup.eraseAll()).rejects.toMatchObject({
    code: 'eraseUnfinished',
  });
  await app.backup.eraseAll();
  expect(app.files.pathsIn('')).toEqual([]);
});
