import {randomBytes} from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {fakeFileSystem} from './fileSystem';
import {fakeSqlite} from './sqlite';

export const PLATFORMS = ['android', 'ios'];

// Jest loads each package's iOS files from its `main`. Metro loads these instead.
const PERMISSIONS =
  '../../../node_modules/react-native-permissions/dist/commonjs';
const AS_METRO_RESOLVES = {
  both: {'react-native-pdf-thumbnail': 'react-native-pdf-thumbnail/src'},
  android: Object.fromEntries(
    [
      'react-native/Libraries/Utilities/Platform',
      `${PERMISSIONS}/methods`,
      `${PERMISSIONS}/permissions`,
    ].map(name => [name, `${name}.android`]),
  ),
};

const calls = (...names) =>
  Object.fromEntries(
    [...names, 'addListener', 'removeListeners'].map(name => [name, jest.fn()]),
  );

const fakeSettings = () => {
  const stored = new Map();
  return {
    legacy_multiGet: async keys =>
      keys.map(key => [key, stored.get(key) ?? null]),
    legacy_multiSet: async pairs => pairs.forEach(pair => stored.set(...pair)),
    legacy_clear: async () => stored.clear(),
  };
};

const sandboxes = [];
afterAll(() => sandboxes.forEach(root => fs.rmSync(root, {recursive: true})));

/**
 * A freshly installed app on `platform`. The adapters and the libraries' own
 * JavaScript are real. A test says what each of the `native` modules answers.
 */
export const startPhone = (platform, {apiLevel = 34} = {}) => {
  const ios = platform === 'ios';
  // The space and the # show up a path that is used as an address, or the reverse.
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'phone #'));
  sandboxes.push(root);
  const folders = {};
  for (const name of ['documents', 'cache', 'temporary', 'group']) {
    folders[name] = path.join(root, name);
    fs.mkdirSync(folders[name]);
  }

  const provided = {};
  const sqlite = fakeSqlite();
  const native = {
    DocumentScanner: calls('scanDocument'),
    ImagePicker: calls('launchCamera', 'launchImageLibrary'),
    ImageResizer: calls('createResizedImage'),
    PdfThumbnail: calls('generate'),
    ReactNativeBlobUtil: {
      ...calls('unlink', 'fetchBlob', 'fetchBlobForm'),
      getConstants: () => ({}),
    },
    RNAsyncStorage: fakeSettings(),
    RNCClipboard: calls('getImage'),
    RNCImageEditor: calls('cropImage'),
    RNDocumentPicker: calls('pick'),
    RNFSManager: fakeFileSystem({ios, folders, provided}),
    RNGetRandomValues: {
      getRandomBase64: length => randomBytes(length).toString('base64'),
    },
    RNPermissions: calls('request'),
    RNShare: {...calls('open', 'isBase64File'), getConstants: () => ({})},
    RNViewShot: calls('captureRef'),
    RNZipArchive: calls('zipFolder', 'unzip', 'getUncompressedSize'),
    TextRecognition: calls('recognize'),
    ReceiveSharingIntent: ios
      ? null
      : {getFileNames: jest.fn(async () => ({}))},
  };

  jest.resetModules();
  Object.keys(AS_METRO_RESOLVES.android).forEach(name => jest.dontMock(name));
  const swaps = {...AS_METRO_RESOLVES.both, ...AS_METRO_RESOLVES[platform]};
  for (const [name, file] of Object.entries(swaps)) {
    jest.doMock(name, () => jest.requireActual(file));
  }
  jest.doMock('react-native-nitro-modules', () => ({
    NitroModules: {createHybridObject: () => sqlite},
  }));
  const {AppState, Linking, NativeModules, Platform} = require('react-native');
  Object.assign(NativeModules, native);
  if (!ios) {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  }

  const emit = (emitter, event, value) =>
    emitter.addEventListener.mock.calls
      .filter(([name]) => name === event)
      .forEach(([, listener]) => listener(value));

  return {
    device: require('../../../src/device').default,
    native: {...native, Linking, NitroSQLite: sqlite},
    folders,
    provided,
    changeState: state => emit(AppState, 'change', state),
    openAddress: url => emit(Linking, 'url', {url}),
  };
};

/** Writes a file as native code would, and gives its file:// address. */
export const put = (file, content = 'content') => {
  fs.mkdirSync(path.dirname(file), {recursive: true});
  fs.writeFileSync(file, content);
  return pathToFileURL(file).href;
};

/** The text that an incoming file saves. */
export const contentOf = async (incoming, {folders}) => {
  const target = path.join(fs.mkdtempSync(`${folders.cache}/`), 'saved');
  await incoming.saveTo(target);
  return fs.readFileSync(target, 'utf8');
};

/** Waits for work that has no timers in it, however many steps it has. */
export const settle = () => new Promise(resolve => setTimeout(resolve));
