import {createArchive} from './archive';
import {permissions} from './camera';
import {database} from './database';
import {files} from './files';
import {createImages} from './images';
import {createPdfRenderer} from './pdfRenderer';
import {createRecognizer} from './recognizer';
import {settings} from './settings';
import {shareInbox} from './shareInbox';
import {sharer} from './sharer';
import {sources} from './sources';
import {captureView} from './views/captureView';
import DatePicker from './views/DatePicker';
import PdfView from './views/PdfView';
import StoredImage from './views/StoredImage';

/** The browser's side of docs/device.md. */
export default {
  database,
  files,
  sources,
  shareInbox,
  permissions,
  images: createImages(files),
  pdfRenderer: createPdfRenderer(files),
  recognizer: createRecognizer(files),
  archive: createArchive(files),
  sharer,
  settings,
  views: {StoredImage, PdfView, DatePicker, captureView},
};
