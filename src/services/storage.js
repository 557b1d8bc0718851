import {Mutex} from 'async-mutex';
import {v4 as uuid} from 'uuid';
import AppError from 'utils/AppError';
import {MAX_FILE_BYTES} from 'utils/limits';

const FOLDERS = ['files', 'staging'];
const FULL = /disk is full|ENOSPC|no space left|QuotaExceeded/i;

export const EXTENSIONS = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

/**
 * Keeps rows and files together. Files are in place before their rows commit
 * and rows go before their files do, so a crash can leave only a file that no
 * row names, which `sweep` removes. Stored paths are relative to the data folder.
 */
export const createStorage = ({files, db}) => {
  const lock = new Mutex();
  const scratchDir = `${files.cacheDir}/scratch`;
  const locate = path => `${files.dataDir}/${path}`;
  const previewsOf = path => `${files.cacheDir}/previews/${path}`;

  // iOS gives no reason for a failed write, so we ask how much room is left.
  const explain = async error => {
    if (error instanceof AppError) {
      return error;
    }
    const full =
      FULL.test(String(error)) || (await files.freeSpace()) < MAX_FILE_BYTES;
    return full ? new AppError('storageFull', {cause: error}) : error;
  };

  const writing = async work => {
    try {
      return await work();
    } catch (error) {
      throw await explain(error);
    }
  };

  // Tidying never fails the work before it: the next start sweeps what stays.
  const tidy = work => work.catch(() => {});

  const removeUnused = async paths => {
    for (const path of paths.length ? await db.upkeep.unusedPaths(paths) : []) {
      await files.remove(locate(path));
      await files.remove(previewsOf(path));
    }
  };

  const place = ({path, from, move, bytes}) =>
    from
      ? files[move ? 'move' : 'copy'](from, locate(path))
      : files.write(locate(path), bytes);

  return {
    locate,
    /** The folder for pictures made from a stored file. It goes with the file. */
    previewsOf,

    newPath: (mime, folder = 'files') =>
      `${folder}/${uuid()}.${EXTENSIONS[mime]}`,

    /** Clears temporary copies and makes our folders. */
    prepare: async () => {
      await tidy(files.clearTemporary());
      await Promise.all(FOLDERS.map(folder => files.makeDir(locate(folder))));
    },

    /**
     * Stores `added` files ({path, from, move} or {path, bytes}) and `statements` as
     * one, then removes those `obsolete` paths that no row names any more.
     */
    commit: ({added = [], statements, obsolete = []}) =>
      lock.runExclusive(async () => {
        try {
          await writing(async () => {
            for (const file of added) {
              await place(file);
            }
            await db.write(statements);
          });
        } catch (error) {
          await tidy(removeUnused(added.map(({path}) => path)));
          throw error;
        }
        await tidy(removeUnused(obsolete));
      }),

    /** Runs work that writes files, and names a full storage if it fails. */
    writing,

    /** Runs `work(folder)` in a temporary folder that is removed afterwards. */
    withScratch: async work => {
      const folder = `${scratchDir}/${uuid()}`;
      try {
        return await writing(async () => {
          await files.makeDir(folder);
          return work(folder);
        });
      } finally {
        await tidy(files.remove(folder));
      }
    },

    /** Removes a temporary file. */
    discard: path => tidy(files.remove(path)),

    sweep: async () => {
      for (const folder of FOLDERS) {
        const names = await files.list(locate(folder));
        await lock.runExclusive(() =>
          removeUnused(names.map(name => `${folder}/${name}`)),
        );
      }
    },
  };
};
