import loadSqlite from '@sqlite.org/sqlite-wasm';
import {expose, proxy} from 'comlink';
import {connectionOver} from './sqliteConnection';

const FOLDER = 'database';
const RELOAD_GRACE_MS = 1000;

const openEveryFile = async folder => {
  for await (const entry of folder.values()) {
    if (entry.kind === 'file') {
      (await entry.createSyncAccessHandle()).close();
    } else {
      await openEveryFile(entry);
    }
  }
};

// A page that has just closed lets go of its files a moment after its lock, and
// SQLite answers files that it cannot open by deleting them. So we try them first.
const waitForFiles = async (tries = 50) => {
  const root = await navigator.storage.getDirectory();
  try {
    await openEveryFile(await root.getDirectoryHandle(FOLDER, {create: true}));
  } catch (error) {
    if (!tries) {
      throw error;
    }
    await new Promise(resolve => setTimeout(resolve, 100));
    await waitForFiles(tries - 1);
  }
};

const takeLock = () =>
  new Promise(taken =>
    navigator.locks.request(FOLDER, () => new Promise(() => taken())),
  );

const connect = async () => {
  const sqlite = await loadSqlite();
  const pool = await sqlite.installOpfsSAHPoolVfs({directory: FOLDER});
  return proxy(connectionOver(new pool.OpfsSAHPoolDb('/readyleaf.db')));
};

let connecting;

expose({
  claim: async onTaken => {
    const timer = setTimeout(() => onTaken(), RELOAD_GRACE_MS);
    await takeLock();
    clearTimeout(timer);
    await waitForFiles();
  },
  open: () => (connecting ??= connect()),
});
