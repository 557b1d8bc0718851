import {filetypemime} from 'magic-bytes.js';
import AppError from 'utils/AppError';
import {MAX_FILE_BYTES, MAX_PAGES} from 'utils/limits';
import {inspectImage} from './image';

// Viewers accept a PDF whose header starts anywhere in this many bytes.
const HEAD_BYTES = 1024;
const PHOTO_TYPE = /^image\/(jpeg|a?png|webp|hei[cf]|avif|gif|bmp|tiff)$/;

/** Decides from its content whether a file can become pages of a form. */
export const createInspector = ({files, images, storage, pdfs}) => {
  const inspectPdf = path =>
    pdfs.use(path, async pdf => {
      const {pageCount} = pdf;
      if (pageCount > MAX_PAGES) {
        throw new AppError('tooManyPages');
      }
      if (await pdf.isDynamic()) {
        throw new AppError('pdfDynamic');
      }
      const size = await pdf.sizeOf(0);
      return [{path, mime: 'application/pdf', pageCount, ...size}];
    });

  return {
    /**
     * Gives parts, each {path, mime, pageCount, width, height}. A PDF is its own
     * part. An image gives temporary upright JPEGs, which the caller removes.
     */
    inspect: async path => {
      const size = await files.size(path);
      if (!size) {
        throw new AppError('emptyFile');
      }
      if (size > MAX_FILE_BYTES) {
        throw new AppError('fileTooLarge');
      }
      const head = await files.read(path, {position: 0, length: HEAD_BYTES});
      const types = filetypemime(head);
      if (types.some(mime => PHOTO_TYPE.test(mime))) {
        const pictures = await inspectImage({files, images, storage}, path);
        return pictures.map(picture => ({
          ...picture,
          mime: 'image/jpeg',
          pageCount: 1,
        }));
      }
      // A zip can hold a PDF uncompressed, header and all.
      if (
        !types.includes('application/zip') &&
        String.fromCharCode(...head).includes('%PDF-')
      ) {
        return inspectPdf(path);
      }
      throw new AppError('notPdfOrImage');
    },
  };
};
