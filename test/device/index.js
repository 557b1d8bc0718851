import {createArchive} from '../../dev/device/archive';
import {createDatabase} from './database';
import {createFiles} from './files';
import {createImages} from './images';
import {createPdfRenderer} from './pdfRenderer';
import {createRecognizer} from './recognizer';

const cancelled = () => jest.fn(async () => []);

/** Jest's side of docs/device.md. Sources, permissions and the sharer are mocks for a test to set. */
export const createDevice = () => {
  const files = createFiles();
  const settings = new Map();
  return {
    database: createDatabase(),
    files,
    images: createImages(files),
    pdfRenderer: createPdfRenderer(files),
    recognizer: createRecognizer(files),
    archive: createArchive(files),
    sources: {
      pickFiles: cancelled(),
      pickPhotos: cancelled(),
      scan: cancelled(),
      takePhoto: cancelled(),
      paste: cancelled(),
      pickArchive: cancelled(),
    },
    shareInbox: {subscribe: jest.fn()},
    permissions: {
      requestCamera: jest.fn(async () => 'granted'),
      openSettings: jest.fn(async () => {}),
    },
    sharer: {share: jest.fn(async () => {})},
    settings: {
      get: async key => settings.get(key) ?? null,
      set: async (key, value) => settings.set(key, value),
      clear: async () => settings.clear(),
    },
  };
};
