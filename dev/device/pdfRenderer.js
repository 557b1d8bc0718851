import {newCanvas, savePicture} from './canvas';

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

export const createPdfRenderer = files => {
  let starting;

  return {
    drawsFieldValues: true,

    render: async (path, pageIndex, {longEdge}) => {
      const {pdfjs, worker} = await (starting ??= start());
      const task = pdfjs.getDocument({
        data: await files.read(path),
        worker,
        standardFontDataUrl: asset('standard_fonts/'),
        cMapUrl: asset('cmaps/'),
        wasmUrl: asset('wasm/'),
        iccUrl: asset('iccs/'),
        verbosity: 0,
      });
      try {
        const page = await (await task.promise).getPage(pageIndex + 1);
        const {width, height} = page.getViewport({scale: 1});
        const scale = longEdge / Math.max(width, height);
        const {canvas} = newCanvas(width * scale, height * scale);
        await page.render({
          canvas,
          viewport: page.getViewport({scale}),
          annotationMode: pdfjs.AnnotationMode.ENABLE,
        }).promise;
        return await savePicture(files, canvas);
      } finally {
        await task.destroy();
      }
    },
  };
};
