import './polyfills';
import {getDocument, PDFDataRangeTransport} from 'unpdf/pdfjs';
import AppError from 'utils/AppError';
import {addTurns} from 'utils/boxes';
import {MAX_PAGES} from 'utils/limits';
import {measureArtwork} from './artwork';
import {asksForRendering, declaresImage} from './rawNames';
import {runsOf} from './runs';
import {readTextContent} from './textContent';
import {widgetsOf} from './widgets';

const SMALL_CHUNK = 8 * 1024;
const LARGE_CHUNK = 512 * 1024;
// With fewer bytes to a page, a file has no room for words drawn as outlines.
const LIGHT_PAGE_BYTES = 4096;
const NO_ARTWORK = {imageShare: 0, pathSize: 0};
const ASKS_FOR_READER = /adobe|acrobat|please wait/i;

// PDF.js only reads here: it draws nothing, fetches nothing and decodes no image.
export const PDFJS_OPTIONS = {
  disableAutoFetch: true,
  disableStream: true,
  disableFontFace: true,
  useSystemFonts: false,
  useWorkerFetch: false,
  useWasm: false,
  isOffscreenCanvasSupported: false,
  isImageDecoderSupported: false,
  maxImageSize: 0,
  verbosity: 0,
};

// A small file is quickest in a few reads. Opening a large one reads a chunk for
// each page, and in a scan the rest of that chunk is pixels.
const chunkSizeFor = size =>
  size <= 2 * LARGE_CHUNK ? LARGE_CHUNK : SMALL_CHUNK;

const refuse = cause => {
  const locked = cause?.name === 'PasswordException';
  throw new AppError(locked ? 'pdfLocked' : 'pdfDamaged', {cause});
};

// A form that was flattened can keep its XFA parts, but has a real page.
const isPlaceholder = async page => {
  const {items} = await readTextContent(page);
  return items.length
    ? ASKS_FOR_READER.test(items.map(item => item.str).join(''))
    : !(await page.getOperatorList()).fnArray.length;
};

export const openDocument = async (files, path) => {
  const waiting = new Set();
  let failure = null;
  let bytesHeld = 0;
  let pdf = null;
  let flaggedAsXfa = false;
  let imageSeen = false;

  const size = await files.size(path);
  const mayHaveArtwork = () =>
    imageSeen || size > LIGHT_PAGE_BYTES * (pdf?.numPages ?? MAX_PAGES);
  const notice = bytes => {
    // To mend a file PDF.js asks for all of it, which can be too much to search.
    flaggedAsXfa ||=
      !pdf && bytes.length <= LARGE_CHUNK && asksForRendering(bytes);
    imageSeen ||= !mayHaveArtwork() && declaresImage(bytes);
  };

  // PDF.js cannot be told that a read failed, and would wait for it for ever.
  const fail = error => {
    failure ??= error;
    waiting.forEach(reject => reject(failure));
  };
  const guard = work =>
    new Promise((resolve, reject) => {
      if (failure) {
        throw failure;
      }
      waiting.add(reject);
      work()
        .catch(refuse)
        .then(resolve, reject)
        .then(() => waiting.delete(reject));
    });

  const range = new PDFDataRangeTransport(size, null);
  range.requestDataRange = (start, end) => {
    bytesHeld += pdf ? end - start : 0;
    files
      .read(path, {position: start, length: end - start})
      .then(bytes => {
        notice(bytes);
        return failure || range.onDataRange(start, bytes);
      })
      .catch(fail);
  };
  const task = getDocument({
    ...PDFJS_OPTIONS,
    range,
    rangeChunkSize: chunkSizeFor(size),
  });
  const close = () => {
    fail(new Error('The PDF was closed'));
    task.destroy().catch(() => {});
  };

  // A task that failed to open is only dropped: destroying it while it waits for
  // bytes throws inside PDF.js, where nothing can catch it.
  pdf = await guard(() => task.promise);

  const withPage = (index, work) =>
    guard(async () => {
      const page = await pdf.getPage(index + 1);
      try {
        return await work(page);
      } finally {
        page.cleanup();
      }
    });

  return {
    pageCount: pdf.numPages,
    close,

    /** What was read for pages. PDF.js keeps it all until the document closes. */
    bytesHeld: () => bytesHeld,

    /** Whether the pages only stand in for an XFA form that Adobe Reader draws. */
    isDynamic: () =>
      guard(async () => {
        const {info} = await pdf.getMetadata();
        const onlyXfa = info.IsXFAPresent && !info.IsAcroFormPresent;
        return (
          pdf.numPages === 1 &&
          (onlyXfa || flaggedAsXfa) &&
          isPlaceholder(await pdf.getPage(1))
        );
      }),

    sizeOf: index =>
      withPage(index, page => {
        const {width, height} = page.getViewport({scale: 1});
        return {width, height};
      }),

    /** A page's size, runs of text and widgets, as it shows after `turn`. */
    contentOf: (index, turn = 0) =>
      withPage(index, async page => {
        const rotation = addTurns(page.rotate, turn);
        const viewport = page.getViewport({scale: 1, rotation});
        const text = await readTextContent(page);
        const annotations = await page.getAnnotations();
        return {
          width: viewport.width,
          height: viewport.height,
          runs: runsOf(text, viewport),
          widgets: widgetsOf(annotations, viewport),
        };
      }),

    /** What a page shows besides text. This costs as much again as its text. */
    artworkOf: async index =>
      mayHaveArtwork() ? withPage(index, measureArtwork) : NO_ARTWORK,
  };
};
