import {MIGRATIONS, migrate} from 'database/migrations';
import {startPhone} from './fakes/phone';

let phone;
beforeEach(() => {
  phone = startPhone('ios');
});

test('it opens in the data folder, once that is out of backups', async () => {
  const {device, native, folders} = phone;
  await device.database.open();

  const {mkdir} = native.RNFSManager;
  const {open} = native.NitroSQLite;
  const [, location] = open.mock.lastCall;
  expect(`${folders.documents}/${location}`).toBe(device.files.dataDir);
  expect(mkdir).toHaveBeenCalledWith(device.files.dataDir, {
    NSURLIsExcludedFromBackupKey: true,
  });
  expect(mkdir.mock.invocationCallOrder[0]).toBeLessThan(
    open.mock.invocationCallOrder[0],
  );
});

test('it can be opened again, after a failure and after a success', async () => {
  phone.native.NitroSQLite.open.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  const {open} = phone.device.database;

  await expect(open()).rejects.toThrow('unable to open');
  await open();
  expect(await (await open()).all('SELECT ? AS one', [1])).toEqual([{one: 1}]);
});

test('statements with no parameters run, so the migrations do', async () => {
  const connection = await phone.device.database.open();
  await migrate(connection);

  expect(await connection.all('PRAGMA user_version')).toEqual([
    {user_version: MIGRATIONS.length},
  ]);
});

test("a failed batch leaves nothing, and gives SQLite's reason", async () => {
  const connection = await phone.device.database.open();
  await connection.all('CREATE TABLE Note (text NOT NULL)');
  const insert = text => ({sql: 'INSERT INTO Note VALUES (?)', params: [text]});

  await expect(connection.batch([insert('a'), insert(null)])).rejects.toThrow(
    'NOT NULL constraint failed',
  );
  expect(await connection.all('SELECT * FROM Note')).toEqual([]);
});
