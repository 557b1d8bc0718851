import {Buffer} from 'node:buffer';
import fs from 'node:fs';
import path from 'node:path';
import {rejection} from './rejection';

const ASSETS = path.join(__dirname, '../../../src/assets');

/**
 * react-native-fs's native module over a real folder, with each platform's
 * habits. `provided` holds what Android's content addresses lead to.
 */
export const fakeFileSystem = ({ios, folders, provided}) => {
  const mustExist = file => {
    if (!fs.existsSync(file)) {
      throw ios
        ? rejection('ENOENT', `no such file or directory, open '${file}'`)
        : rejection('EUNSPECIFIED', 'File does not exist');
    }
  };
  const mustBeFree = file => {
    if (ios && fs.existsSync(file)) {
      throw rejection('ENSCOCOAERRORDOMAIN516', 'The name already exists.');
    }
  };
  const stat = file => {
    mustExist(file);
    const {size, mtimeMs} = fs.statSync(file);
    return {size, mtime: mtimeMs / 1000, ctime: mtimeMs / 1000};
  };

  const calls = {
    stat,
    exists: file => fs.existsSync(file),
    mkdir: folder => fs.mkdirSync(folder, {recursive: true}),
    getFSInfo: () => ({totalSpace: 64e9, freeSpace: 5e9}),
    readFile: file => fs.readFileSync(file, 'base64'),
    writeFile: (file, base64) => fs.writeFileSync(file, base64, 'base64'),
    appendFile: (file, base64) => fs.appendFileSync(file, base64, 'base64'),
    readDir: folder => {
      mustExist(folder);
      return fs.readdirSync(folder).map(name => {
        const file = path.join(folder, name);
        return {name, path: file, ...stat(file)};
      });
    },
    read: (file, length, position) => {
      const rest = fs.readFileSync(file).subarray(position);
      if (!ios && length && !rest.length) {
        throw rejection('EUNSPECIFIED', '-4');
      }
      const bytes = ios && !length ? rest : rest.subarray(0, length);
      return bytes.toString('base64');
    },
    copyFile: (from, to) => {
      mustBeFree(to);
      fs.writeFileSync(
        to,
        Buffer.from(provided[from] ?? fs.readFileSync(from)),
      );
    },
    moveFile: (from, to) => {
      mustBeFree(to);
      fs.renameSync(from, to);
    },
    unlink: file => {
      mustExist(file);
      fs.rmSync(file, {recursive: true});
    },
    ...(ios
      ? {pathForGroup: () => folders.group}
      : {readFileAssets: name => calls.readFile(path.join(ASSETS, name))}),
  };

  return {
    ...Object.fromEntries(
      Object.entries(calls).map(([name, call]) => [
        name,
        jest.fn(async (...args) => call(...args)),
      ]),
    ),
    addListener: () => {},
    removeListeners: () => {},
    RNFSDocumentDirectoryPath: folders.documents,
    RNFSCachesDirectoryPath: folders.cache,
    RNFSTemporaryDirectoryPath: ios ? `${folders.temporary}/` : folders.cache,
    RNFSMainBundlePath: ios ? path.join(ASSETS, 'fonts') : undefined,
  };
};
