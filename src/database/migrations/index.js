import AppError from 'utils/AppError';
import firstRelease from './001-first-release';

export const MIGRATIONS = [firstRelease];

/** Brings a database up to date. Each step commits whole or not at all. */
export const migrate = async (connection, migrations = MIGRATIONS) => {
  const [{user_version: current}] = await connection.all('PRAGMA user_version');
  if (current > migrations.length) {
    throw new AppError('newerData');
  }
  for (let version = current + 1; version <= migrations.length; version++) {
    await connection.batch(
      [...migrations[version - 1], `PRAGMA user_version = ${version}`].map(
        sql => ({sql, params: []}),
      ),
    );
  }
};
