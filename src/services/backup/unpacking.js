import AppError from 'utils/AppError';
import {MAX_FILE_BYTES} from 'utils/limits';
import {createLocator} from './layout';
import {MANIFEST, openManifest} from './manifest';
import {checkRecord, checkShared} from './records';

const ZIP_MARK = 'PK';
// People unpack a backup and zip it again inside a folder or two.
const MAX_DEPTH = 4;

const orRefuse = async (code, work) => {
  try {
    return await work();
  } catch (error) {
    throw error instanceof AppError
      ? error
      : new AppError(code, {cause: error});
  }
};

const unzip = async ({files, archive, storage}, file, folder) => {
  const needRoom = async bytes => {
    const short = bytes + MAX_FILE_BYTES - (await files.freeSpace());
    if (short > 0) {
      throw new AppError('backupTooLarge', {short});
    }
  };

  const zip = `${folder}/backup.zip`;
  const content = `${folder}/content`;
  // The content is about as large as the zip, and for a moment both are here.
  await needRoom(2 * file.size);
  await file.saveTo(zip);
  const start = await files.read(zip, {position: 0, length: ZIP_MARK.length});
  if (String.fromCharCode(...start) !== ZIP_MARK) {
    throw new AppError('notABackup');
  }
  await orRefuse('zipUnreadable', async () => {
    await needRoom(await archive.unpackedSize(zip));
    await storage.writing(() => archive.unzip(zip, content));
  });
  await storage.discard(zip);
  return content;
};

const rootsUnder = async (list, folder, depth = 0) => {
  const names = await list(folder);
  if (names.includes(MANIFEST)) {
    return [folder];
  }
  const roots = [];
  for (const name of depth < MAX_DEPTH ? names : []) {
    roots.push(...(await rootsUnder(list, `${folder}/${name}`, depth + 1)));
  }
  return roots;
};

/**
 * Unpacks a picked file into `folder` and checks all of its JSON, so that a
 * refusal comes before any change. Gives an open manifest with its `formCount`,
 * and `locate` for its files; or null if the job is stopped.
 */
export const unpack = async (services, job, file, folder) => {
  const {files} = services;
  // Trying to list it is the one way to learn whether a name is a folder's.
  const list = path => files.list(path).catch(() => []);
  const roots = await rootsUnder(list, await unzip(services, file, folder));
  if (roots.length !== 1) {
    throw new AppError(roots.length ? 'severalBackups' : 'notABackup');
  }
  const [root] = roots;

  return orRefuse('backupDamaged', async () => {
    const {shared, next} = await openManifest(files, root);
    checkShared(shared);
    let formCount = 0;
    for (let record = await next(); record; record = await next()) {
      if (job.stopped) {
        return null;
      }
      checkRecord(record);
      formCount++;
    }
    const manifest = await openManifest(files, root);
    return {...manifest, formCount, locate: createLocator(list, root)};
  });
};
