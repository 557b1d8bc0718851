import {evenLight} from './evenLight';
import {straighten} from './straighten';

const asset = path => new URL(`/node_modules/${path}`, location.href).href;

const start = async () => {
  const {createWorker, OEM, PSM} = await import('tesseract.js');
  // Without these paths it would fetch its parts from the internet.
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: asset('tesseract.js/dist/worker.min.js'),
    corePath: asset('tesseract.js-core'),
    langPath: asset('@tesseract.js-data/eng/4.0.0_best_int'),
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.AUTO,
    user_defined_dpi: '200',
    debug_file: '/dev/null',
  });
  return worker;
};

const lineOf = ({text, confidence, bbox, baseline, words}, back) => {
  const at = (x, y) => back.transformPoint({x, y});
  const frameOf = ({x0, y0, x1, y1}) => {
    const corners = new DOMQuad(at(x0, y0), at(x1, y0), at(x1, y1), at(x0, y1));
    const {left, top, width, height} = corners.getBounds();
    return {left, top, width, height};
  };
  const from = at(baseline.x0, baseline.y0);
  const to = at(baseline.x1, baseline.y1);
  return {
    text: text.trim(),
    confidence: confidence / 100,
    frame: frameOf(bbox),
    angle: (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI,
    words: words.map(word => ({text: word.text, frame: frameOf(word.bbox)})),
  };
};

export const createRecognizer = files => {
  let starting;

  return {
    recognize: async path => {
      starting ??= start();
      const bitmap = await createImageBitmap(await files.blob(path));
      const even = await evenLight(bitmap);
      const {canvas, back} = straighten(even);
      back.preMultiplySelf(
        new DOMMatrix().scale(bitmap.width / even.canvas.width),
      );
      bitmap.close();
      const image = await canvas.convertToBlob({
        type: 'image/jpeg',
        quality: 0.95,
      });
      const worker = await starting;
      const {data} = await worker.recognize(
        image,
        {},
        {text: false, blocks: true},
      );
      const lines = (data.blocks ?? [])
        .flatMap(block => block.paragraphs)
        .flatMap(paragraph => paragraph.lines)
        .map(line => lineOf(line, back))
        .filter(line => line.text);
      return {lines};
    },
  };
};
