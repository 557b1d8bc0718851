import {connectionOver} from '../../dev/device/sqliteConnection';

/** Real SQLite in memory. Opening it again finds the same rows, as a restart would. */
export const createDatabase = () => {
  let database;
  return {
    open: async () => {
      const sqlite = await global.loadSqlite();
      sqlite.config.warn = () => {};
      database ??= new sqlite.oo1.DB(':memory:');
      return connectionOver(database);
    },
  };
};
