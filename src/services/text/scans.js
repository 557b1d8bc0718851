// When a PDF page goes to OCR, and how that reading joins the page's own text.
import {lengthOf, nearestTurn} from './geometry';
import {hasTypedValue} from './pageText';
import {confidenceOf, hasSureText} from './recognition';

// Lengths in characters. A scanner's stamp or a fax header is at most a STAMP.
const STAMP = 120;
const FULL_PAGE = 1000;
const GARBLED_PHRASE = 30;

const SCAN_SHARE = 0.15;
// About a line of words drawn as outlines.
const OUTLINED_TEXT = 3000;
const BANDS = 100;

/** Whether a page may show words that its text layer does not hold. */
export const needsRecognition = async ({runs, garbled}, measureArtwork) => {
  if (!runs.length || garbled >= Math.min(GARBLED_PHRASE, lengthOf(runs))) {
    return true;
  }
  if (lengthOf(runs) >= FULL_PAGE) {
    return false;
  }
  const {imageShare, pathSize} = await measureArtwork();
  return imageShare >= SCAN_SHARE || pathSize >= OUTLINED_TEXT;
};

const boxOfRun = ({x, y, length, size, angle}, {width, height}) => {
  const [w, h] = nearestTurn(angle) % 180 ? [size, length] : [length, size];
  return {
    x: (x - w / 2) / width,
    y: (y - h / 2) / height,
    w: w / width,
    h: h / height,
  };
};

const coverOf = boxes => {
  const bands = Array.from({length: BANDS}, (_, band) =>
    boxes.filter(({y, h}) => y * BANDS < band + 1 && (y + h) * BANDS >= band),
  );
  return (x, y) =>
    bands[Math.floor(y * BANDS)]?.some(
      box =>
        x >= box.x && x <= box.x + box.w && y >= box.y && y <= box.y + box.h,
    );
};

/**
 * Adds the words recognized on a page's picture to its typed runs. Typed text and
 * field values are exact, so they win where both have read the same spot.
 */
export const mergeReadings = (page, typed, picture, recognized) => {
  const isTyped = coverOf([
    ...typed.map(run => boxOfRun(run, page)),
    ...page.widgets.filter(hasTypedValue).map(widget => widget.box),
  ]);
  const scale = page.width / picture.width;
  const added = recognized
    .filter(({x, y}) => !isTyped(x / picture.width, y / picture.height))
    .map(run => ({
      ...run,
      x: run.x * scale,
      y: run.y * scale,
      length: run.length * scale,
      size: run.size * scale,
    }));

  if (hasSureText(added) || !typed.length) {
    return {runs: [...typed, ...added], confidence: confidenceOf(added)};
  }
  // A stamp on a scan that nobody can read does not make it a read page.
  return {runs: typed, confidence: lengthOf(typed) > STAMP ? 1 : 0};
};
