import loadSqlite from '@sqlite.org/sqlite-wasm';
import {expose, proxy} from 'comlink';
import {connectionOver} from './sqliteConnection';

const RELOAD_GRACE_MS = 1000;

expose({
  // The lock is held for as long as this worker has the database's files.
  claim: onTaken =>
    new Promise(claimed => {
      const timer = setTimeout(() => onTaken(), RELOAD_GRACE_MS);
      navigator.locks.request('database', () => {
        clearTimeout(timer);
        claimed();
        return new Promise(() => {});
      });
    }),

  open: async () => {
    const pool = await (await loadSqlite()).installOpfsSAHPoolVfs({});
    return proxy(connectionOver(new pool.OpfsSAHPoolDb('/readyleaf.db')));
  },
});
