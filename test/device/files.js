import {Buffer} from 'node:buffer';
import fs from 'node:fs';
import {posix} from 'node:path';

/** Files in memory, as strict as the stricter of the two phones. */
export const createFiles = () => {
  const contents = new Map();
  const folders = new Set(['/data', '/cache']);
  const within = folder => path => path.startsWith(`${folder}/`);

  const bytesOf = path => {
    if (!contents.has(path)) {
      throw new Error(`ENOENT: no such file, ${path}`);
    }
    return contents.get(path);
  };
  const put = (path, bytes) => {
    if (!folders.has(posix.dirname(path))) {
      throw new Error(`ENOENT: no such folder, ${path}`);
    }
    contents.set(path, Uint8Array.from(bytes));
  };
  const copy = (from, to) => {
    if (contents.has(to)) {
      throw new Error(`EEXIST: ${to}`);
    }
    put(to, bytesOf(from));
  };
  const empty = folder => {
    for (const entries of [contents, folders]) {
      [...entries.keys()]
        .filter(within(folder))
        .forEach(path => entries.delete(path));
    }
  };

  return {
    dataDir: '/data',
    cacheDir: '/cache',
    size: async path => bytesOf(path).length,
    exists: async path => contents.has(path) || folders.has(path),
    list: async folder =>
      [...folders, ...contents.keys()]
        .filter(path => posix.dirname(path) === folder)
        .map(path => posix.basename(path)),
    makeDir: async path => {
      for (let at = path; at !== '/'; at = posix.dirname(at)) {
        folders.add(at);
      }
    },
    read: async (path, {position = 0, length = Infinity} = {}) =>
      bytesOf(path).slice(position, position + length),
    write: async (path, bytes) => put(path, bytes),
    append: async (path, bytes) =>
      put(path, Buffer.concat([bytesOf(path), bytes])),
    copy: async (from, to) => copy(from, to),
    move: async (from, to) => {
      copy(from, to);
      contents.delete(from);
    },
    remove: async path => {
      empty(path);
      contents.delete(path);
      folders.delete(path);
    },
    freeSpace: async () => 2 ** 32,
    clearTemporary: async () => empty('/cache'),
    readFont: async name =>
      Uint8Array.from(
        fs.readFileSync(`${__dirname}/../../src/assets/fonts/${name}.ttf`),
      ),

    /** For tests: every file below a folder. */
    pathsIn: folder => [...contents.keys()].filter(within(folder)).sort(),
  };
};
