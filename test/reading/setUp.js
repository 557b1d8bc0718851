// Compiling PDF.js takes up to a minute once, which must not count against a test.
import 'services/pdf/document';
import {createInspector} from 'services/inspecting';
import {createPdfs} from 'services/pdf';
import {createPagePictures} from 'services/pictures';
import {createStorage} from 'services/storage';
import {createTextReader} from 'services/text';
import {createFiles} from '../device/files';
import {createImages} from '../device/images';
import {createPdfRenderer} from '../device/pdfRenderer';
import {createRecognizer} from '../device/recognizer';

/** The reading services over the test device, with no database. */
export const setUp = () => {
  const files = createFiles();
  const tools = {
    files,
    images: createImages(files),
    pdfRenderer: createPdfRenderer(files),
    recognizer: createRecognizer(files),
    storage: createStorage({files}),
    pdfs: createPdfs({files}),
  };
  tools.pagePictures = createPagePictures(tools);
  const reader = createTextReader(tools);
  let stored = 0;

  /** Stores a file, and gives the row of its first page. */
  const store = async (bytes, row) => {
    const sourcePath = `source-${stored++}`;
    await files.write(tools.storage.locate(sourcePath), await bytes);
    return {sourcePath, sourcePage: 0, kind: 'pdf_page', turn: 0, ...row};
  };

  return {
    ...tools,
    reader,
    store,
    inspect: async bytes => {
      const {sourcePath} = await store(bytes);
      return createInspector(tools).inspect(tools.storage.locate(sourcePath));
    },
    read: async (bytes, row) =>
      reader.read(await store(bytes, row)).finally(reader.close),
  };
};

/** Makes write number `failing`, counted from now, find the storage full. */
export const fillStorageAt = (files, failing) => {
  const {write} = files;
  let writes = 0;
  files.write = (...args) =>
    ++writes === failing ? Promise.reject(new Error('ENOSPC')) : write(...args);
};
