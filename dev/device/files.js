import {conditions, needRoom} from './conditions';

const partsOf = path => path.split('/').filter(Boolean);

const folderAt = async (parts, options) => {
  let folder = await navigator.storage.getDirectory();
  for (const part of parts) {
    folder = await folder.getDirectoryHandle(part, options);
  }
  return folder;
};

const inFolder = async (path, work) => {
  const parts = partsOf(path);
  const name = parts.pop();
  return work(await folderAt(parts), name);
};

const ifMissing = value => error => {
  if (error.name !== 'NotFoundError') {
    throw error;
  }
  return value;
};

const fileAt = path =>
  inFolder(path, (folder, name) => folder.getFileHandle(name));

const blob = async path => (await fileAt(path)).getFile();

const write = (path, content, keepExistingData = false) =>
  inFolder(path, async (folder, name) => {
    needRoom();
    const file = await folder.getFileHandle(name, {create: true});
    const stream = await file.createWritable({keepExistingData});
    if (keepExistingData) {
      await stream.seek((await file.getFile()).size);
    }
    await stream.write(content);
    await stream.close();
  });

const copy = async (from, to) => write(to, await blob(from));

const remove = path =>
  inFolder(path, (folder, name) =>
    folder.removeEntry(name, {recursive: true}),
  ).catch(ifMissing());

/** Files in the browser's private file system. `blob` is for the other stand-ins. */
export const files = {
  dataDir: '/data',
  cacheDir: '/cache',
  blob,
  write,
  append: (path, bytes) => write(path, bytes, true),
  copy,
  remove,
  move: (from, to) =>
    inFolder(to, async (folder, name) =>
      (await fileAt(from)).move(folder, name),
    ),
  size: async path => (await blob(path)).size,
  exists: path =>
    blob(path).then(
      () => true,
      error => error.name !== 'NotFoundError',
    ),
  list: path =>
    folderAt(partsOf(path))
      .then(folder => Array.fromAsync(folder.keys()))
      .catch(ifMissing([])),
  makeDir: path => folderAt(partsOf(path), {create: true}),
  read: async (path, range) => {
    const whole = await blob(path);
    const part = range
      ? whole.slice(range.position, range.position + range.length)
      : whole;
    return new Uint8Array(await part.arrayBuffer());
  },
  freeSpace: async () => {
    const {quota, usage} = await navigator.storage.estimate();
    return conditions.storageFull ? 0 : quota - usage;
  },
  clearTemporary: () => remove('/cache'),
  readFont: async name =>
    (await fetch(`/src/assets/fonts/${name}.ttf`)).bytes(),
};
