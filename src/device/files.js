import {fromUint8Array, toUint8Array} from 'js-base64';
import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import {cameraOpenedAt, isPhoto, SCANS_FOLDER} from './cameraVisit';
import {APP_ID} from './identity';

export const DATA_FOLDER = 'readyleaf';

// Bytes cross to native code as base64. This much converts without a visible pause.
const CHUNK_BYTES = 384 * 1024;

const size = async path => (await RNFS.stat(path)).size;

/** The `{name, path, size, mtime}` of everything in a folder. */
export const entriesOf = async folder =>
  (await RNFS.exists(folder)) ? RNFS.readDir(folder) : [];

const remove = async path => {
  try {
    await RNFS.unlink(path);
  } catch (error) {
    if (await RNFS.exists(path)) {
      throw error;
    }
  }
};

// Never asks for nothing or past the end: iOS would give the rest, and Android rejects.
const read = async (path, {position = 0, length = Infinity} = {}) => {
  const left = Math.max((await size(path)) - position, 0);
  const bytes = new Uint8Array(Math.min(length, left));
  for (let done = 0; done < bytes.length; done += CHUNK_BYTES) {
    const count = Math.min(CHUNK_BYTES, bytes.length - done);
    const chunk = await RNFS.read(path, count, position + done, 'base64');
    bytes.set(toUint8Array(chunk), done);
  }
  return bytes;
};

const chunkAt = (bytes, start) =>
  fromUint8Array(bytes.subarray(start, start + CHUNK_BYTES));

const append = async (path, bytes) => {
  for (let done = 0; done < bytes.length; done += CHUNK_BYTES) {
    await RNFS.appendFile(path, chunkAt(bytes, done), 'base64');
  }
};

const write = async (path, bytes) => {
  await RNFS.writeFile(path, chunkAt(bytes, 0), 'base64');
  await append(path, bytes.subarray(CHUNK_BYTES));
};

// Where the libraries leave copies, and which names there are such copies.
const LEFTOVERS = Platform.select({
  android: [{folder: RNFS.CachesDirectoryPath, isCopy: () => true}],
  ios: [
    {folder: RNFS.TemporaryDirectoryPath, isCopy: () => true},
    {
      folder: RNFS.CachesDirectoryPath,
      // The system keeps caches of its own here, some of them open.
      isCopy: name => name !== APP_ID && !name.startsWith('com.apple.'),
    },
    {
      folder: RNFS.DocumentDirectoryPath,
      isCopy: name => name.startsWith('DOCUMENT_SCAN_'),
    },
  ],
});

const clearTemporary = async () => {
  const stranded = await cameraOpenedAt();
  const waits = name => stranded && (isPhoto(name) || name === SCANS_FOLDER);
  for (const {folder, isCopy} of LEFTOVERS) {
    const copies = (await entriesOf(folder)).filter(
      ({name}) => isCopy(name) && !waits(name),
    );
    // An entry that the system protects must not save the others.
    await Promise.allSettled(copies.map(({path}) => RNFS.unlink(path)));
  }
};

const readFont = async name =>
  toUint8Array(
    await (Platform.OS === 'android'
      ? RNFS.readFileAssets(`fonts/${name}.ttf`, 'base64')
      : RNFS.readFile(`${RNFS.MainBundlePath}/${name}.ttf`, 'base64')),
  );

export const files = {
  dataDir: `${RNFS.DocumentDirectoryPath}/${DATA_FOLDER}`,
  cacheDir: RNFS.CachesDirectoryPath,
  size,
  exists: path => RNFS.exists(path),
  list: async folder => (await entriesOf(folder)).map(({name}) => name),
  makeDir: path => RNFS.mkdir(path),
  read,
  write,
  append,
  copy: (from, to) => RNFS.copyFile(from, to),
  move: (from, to) => RNFS.moveFile(from, to),
  remove,
  freeSpace: async () => (await RNFS.getFSInfo()).freeSpace,
  clearTemporary,
  readFont,
};
