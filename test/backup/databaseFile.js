import {Buffer} from 'node:buffer';
import {v4 as uuid} from 'uuid';
import {connectionOver} from '../../dev/device/sqliteConnection';

/** A device's database that starts from a file's bytes, if given, and can give them back. */
export const databaseFrom = async bytes => {
  const {capi, oo1} = await global.loadSqlite();
  const name = `/${uuid()}.sqlite`;
  if (bytes) {
    capi.sqlite3_js_posix_create_file(name, Uint8Array.from(bytes));
  }
  const database = new oo1.DB(name);
  return {
    open: async () => connectionOver(database),
    bytes: () => Buffer.from(capi.sqlite3_js_db_export(database)),
  };
};
