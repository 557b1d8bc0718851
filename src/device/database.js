import RNFS from 'react-native-fs';
import {open} from 'react-native-nitro-sqlite';
import {DATA_FOLDER, files} from './files';

// The library refuses to open a name twice, and a failed start is tried again.
let sqlite;

const connection = {
  all: async (sql, params) =>
    (await sqlite.executeAsync(sql, params)).rows._array,

  batch: async statements => {
    await sqlite.executeBatchAsync(
      // Empty params would mean "once for each of no rows", and the statement would not run.
      statements.map(({sql, params}) =>
        params?.length ? {query: sql, params} : {query: sql},
      ),
    );
  },
};

export const database = {
  open: async () => {
    await RNFS.mkdir(files.dataDir, {NSURLIsExcludedFromBackupKey: true});
    sqlite ??= open({name: 'readyleaf.sqlite', location: DATA_FOLDER});
    return connection;
  },
};
