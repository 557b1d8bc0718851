import {archive} from './archive';
import {database} from './database';
import {files} from './files';
import {images} from './images';
import {pdfRenderer} from './pdfRenderer';
import {permissions} from './permissions';
import {recognizer} from './recognizer';
import {settings} from './settings';
import {shareInbox} from './shareInbox';
import {sharer} from './sharer';
import {paste} from './sources/clipboard';
import {pickArchive, pickFiles} from './sources/documents';
import {pickPhotos, takePhoto} from './sources/photos';
import {scan} from './sources/scanner';
import {captureView} from './views/captureView';
import DatePicker from './views/DatePicker';
import PdfView from './views/PdfView';
import StoredImage from './views/StoredImage';

/** The phone's side of docs/device.md. */
export default {
  database,
  files,
  sources: {pickFiles, pickPhotos, scan, takePhoto, paste, pickArchive},
  shareInbox,
  permissions,
  images,
  pdfRenderer,
  recognizer,
  archive,
  sharer,
  settings,
  views: {StoredImage, PdfView, DatePicker, captureView},
};
