import {round} from 'utils/boxes';
import {isDark} from './darkness';
import {turnStoredBox} from './geometry';
import {layOut, uprightTurnOf} from './layout';
import {pageText} from './pageText';
import {confidenceOf, recognizeRuns} from './recognition';
import {doubtAbout, mergeReadings} from './scans';
import {siftTextLayer} from './textLayer';

// Past this a PDF is opened afresh, so that a long scan is never in memory whole.
const MOST_BYTES_HELD = 8 * 1024 * 1024;
// Below this, the direction of the writing may be that of noise.
const SURE_OF_DIRECTION = 0.5;

const resultOf = ({width, height, widgets = []}, {runs, confidence}, dark) => {
  const turn = confidence >= SURE_OF_DIRECTION ? uprightTurnOf(runs) : 0;
  const lines = layOut(runs, {width, height}, turn);
  const upright = turn
    ? widgets.map(widget => ({...widget, box: turnStoredBox(widget.box, turn)}))
    : widgets;
  return {
    text: pageText(lines, upright),
    confidence: round(confidence),
    lines,
    widgets: upright,
    turn,
    width: round(width),
    height: round(height),
    dark,
  };
};

/** Reads one page at a time: from its text layer where that is real, else by OCR. */
export const createTextReader = tools => {
  const {storage, pdfs, pagePictures} = tools;
  let current = null;

  // Nothing is awaited here, since the page that hung may never let go.
  const close = async () => {
    current?.opening.then(pdf => pdf.close()).catch(() => {});
    current = null;
  };

  const open = path => {
    if (current?.path !== path) {
      close();
      current = {path, opening: pdfs.open(storage.locate(path))};
    }
    return current;
  };

  const recognize = page =>
    pagePictures.use(page, async picture => {
      const runs = await recognizeRuns(tools, picture);
      return {picture, runs, dark: await isDark(tools, picture, runs)};
    });

  const readImage = async page => {
    const {picture, runs, dark} = await recognize(page);
    return resultOf(picture, {runs, confidence: confidenceOf(runs)}, dark);
  };

  const readFrom = async (pdf, page) => {
    const content = await pdf.contentOf(page.sourcePage, page.turn);
    const layer = siftTextLayer(content.runs);
    const doubt = await doubtAbout(layer, () => pdf.artworkOf(page.sourcePage));
    if (!doubt) {
      return resultOf(content, {runs: layer.runs, confidence: 1}, false);
    }
    const {width, height} = content;
    const seen = await recognize({...page, width, height});
    return resultOf(
      content,
      mergeReadings(content, layer, doubt, seen),
      seen.dark,
    );
  };

  const readPdfPage = async page => {
    const opened = open(page.sourcePath);
    let keepOpen = false;
    try {
      const pdf = await opened.opening;
      const result = await readFrom(pdf, page);
      keepOpen = pdf.bytesHeld() <= MOST_BYTES_HELD;
      return result;
    } finally {
      // A read that was given up must not close the PDF of a later one.
      if (!keepOpen && current === opened) {
        close();
      }
    }
  };

  return {
    /** Gives {text, confidence, lines, widgets, turn, width, height, dark}. */
    read: page => (page.kind === 'image' ? readImage(page) : readPdfPage(page)),
    /** Releases the open PDF. The reader stays usable. */
    close,
  };
};
