import {fullEdgeOf} from 'services/pictures/sizes';
import {readBare} from './bare';
import {pick, scannedPdf} from './inputs';
import {started} from './services';
import {medians, timed} from './timing.mjs';

const throughApp = async bytes => {
  const {forms, reading} = await started;
  let formId;
  const details = await timed(async () => (formId = await pick(bytes)));
  const verdict = details + (await timed(reading.wake));
  await forms.remove(formId);
  return {details, verdict};
};

export const timeTextPdf = bytes =>
  medians(5, async () => ({
    ...(await throughApp(bytes)),
    bare: await timed(() => readBare(bytes)),
  }));

export const timeScan = async pageCount => {
  const {files, pdfRenderer, recognizer} = await started;
  const bytes = await scannedPdf(pageCount);
  const path = `${files.cacheDir}/scan-${pageCount}`;
  const longEdge = fullEdgeOf({width: 595, height: 842});
  await files.write(path, bytes);

  return medians(3, async () => ({
    ...(await throughApp(bytes)),
    bare: await timed(async () => {
      for (let index = 0; index < pageCount; index++) {
        const picture = await pdfRenderer.render(path, index, {longEdge});
        await recognizer.recognize(picture.path);
      }
    }),
  }));
};

/** The most JavaScript memory in use at any call of `sample`, each after a collection. */
const peakOf = async work => {
  let peak = 0;
  await work(() => {
    window.gc();
    peak = Math.max(peak, performance.memory.usedJSHeapSize / 2 ** 20);
  });
  return peak;
};

export const peakMemory = async bytes => {
  const {events} = await started;
  return medians(3, async () => ({
    bare: await peakOf(sample =>
      readBare(bytes, number => number % 10 === 0 && sample()),
    ),
    app: await peakOf(async sample => {
      events.on('changed', sample);
      await throughApp(bytes);
      events.off('changed', sample);
    }),
  }));
};
