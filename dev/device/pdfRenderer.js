import {Mutex} from 'async-mutex';
import {newCanvas, savePicture} from './canvas';

const KEEP_OPEN_MS = 20000;

const asset = path =>
  new URL(`/node_modules/pdfjs-dist/${path}`, location.href).href;

const start = async () => {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  // Given no port, it would take over the app's PDF.js, which is another version.
  const port = new Worker(asset('legacy/build/pdf.worker.min.mjs'), {
    type: 'module',
  });
  return {pdfjs, worker: new pdfjs.PDFWorker({port, verbosity: 0})};
};

/** By default it draws as Android does: the page itself, without its fields and their values. */
export const createPdfRenderer = (files, {drawsFieldValues = false} = {}) => {
  const lock = new Mutex();
  let starting;
  let open = null;
  let idleTimer;

  const close = async () => {
    await open?.task.destroy();
    open = null;
  };

  const draw = async (path, pageIndex, longEdge) => {
    const {pdfjs, worker} = await (starting ??= start());
    const blob = await files.blob(path);
    const key = `${path} ${blob.size} ${blob.lastModified}`;
    if (open?.key !== key) {
      await close();
      const task = pdfjs.getDocument({
        data: await blob.bytes(),
        worker,
        standardFontDataUrl: asset('standard_fonts/'),
        cMapUrl: asset('cmaps/'),
        wasmUrl: asset('wasm/'),
        iccUrl: asset('iccs/'),
        verbosity: 0,
      });
      open = {key, task};
    }
    const page = await (await open.task.promise).getPage(pageIndex + 1);
    const {width, height} = page.getViewport({scale: 1});
    const scale = longEdge / Math.max(width, height);
    const {canvas} = newCanvas(width * scale, height * scale);
    await page.render({
      canvas,
      viewport: page.getViewport({scale}),
      annotationMode:
        pdfjs.AnnotationMode[drawsFieldValues ? 'ENABLE' : 'DISABLE'],
      // Drawing for display waits for frames, which a hidden tab never gets.
      intent: 'print',
    }).promise;
    page.cleanup();
    return canvas;
  };

  return {
    drawsFieldValues,

    render: async (path, pageIndex, {longEdge}) => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(() => lock.runExclusive(close), KEEP_OPEN_MS);
      const canvas = await lock.runExclusive(() =>
        draw(path, pageIndex, longEdge),
      );
      return savePicture(files, canvas);
    },
  };
};
