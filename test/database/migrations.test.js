import {openDatabase} from 'database';
import {migrate, MIGRATIONS} from 'database/migrations';
import {createDatabase} from '../device/database';

const versionOf = async connection =>
  (await connection.all('PRAGMA user_version'))[0].user_version;

test('a fresh database has the built-in categories and empty groups', async () => {
  const db = await openDatabase(createDatabase());
  const categories = await db.categories.all();
  expect(categories).toHaveLength(9);
  expect(categories[0]).toMatchObject({name: 'General', builtIn: true});
  expect(Object.values(await db.library.counts())).toEqual(Array(7).fill(0));
});

test('a migration that fails leaves the database as it was', async () => {
  const connection = await createDatabase().open();
  const broken = ['DELETE FROM Category', 'NOT SQL'];
  await expect(migrate(connection, [...MIGRATIONS, broken])).rejects.toThrow(
    'syntax error',
  );
  expect(await versionOf(connection)).toBe(MIGRATIONS.length);
  expect(await connection.all('SELECT id FROM Category')).toHaveLength(9);
});

test('data from a later release is refused and left alone', async () => {
  const connection = await createDatabase().open();
  await migrate(connection, [...MIGRATIONS, ['CREATE TABLE Later (id)']]);
  await expect(migrate(connection)).rejects.toMatchObject({code: 'newerData'});
  expect(await versionOf(connection)).toBe(MIGRATIONS.length + 1);
});
