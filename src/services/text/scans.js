// When a PDF page goes to OCR, and how that reading joins the page's own text.
import {lengthOf, nearestTurn} from './geometry';
import {hasTypedValue} from './pageText';
import {confidenceOf, hasSureText} from './recognition';

// Lengths in characters. A scanner's stamp or a fax header is at most a STAMP.
const STAMP = 120;
const FULL_PAGE = 1000;
const GARBLED_PHRASE = 30;

// Shares of the page that images cover.
const PART_SCAN = 0.15;
const FULL_SCAN = 0.7;
// About two lines of words drawn as outlines, which is more than a logo.
const OUTLINED_TEXT = 8000;
// Answers are names and numbers. A form's own wording has lower-case words.
const PLAIN_WORD = /(?:^| )[^\s!-`]/g;
const FEWEST_PLAIN_WORDS = 12;
const BANDS = 100;

/** Why a page may show words that its text layer does not hold, or null. */
export const doubtAbout = async ({runs, garbled}, measureArtwork) => {
  const length = lengthOf(runs);
  if (garbled >= length / 3) {
    return 'noText';
  }
  if (garbled >= GARBLED_PHRASE) {
    return 'partUnread';
  }
  if (length >= FULL_PAGE) {
    return null;
  }
  const {imageShare, pathSize} = await measureArtwork();
  if (imageShare >= FULL_SCAN) {
    return 'scan';
  }
  return imageShare >= PART_SCAN || pathSize >= OUTLINED_TEXT
    ? 'partUnread'
    : null;
};

// A stamp or some answers on a scan that nobody can read do not make it a read page.
const standsAlone = (typed, doubt) => {
  const text = typed.map(run => run.text).join(' ');
  return (
    text.length > STAMP &&
    (doubt !== 'scan' || text.match(PLAIN_WORD)?.length >= FEWEST_PLAIN_WORDS)
  );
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
export const mergeReadings = (
  page,
  layer,
  doubt,
  {picture, runs: recognized},
) => {
  // Where most fonts have a bad map, those too short to judge have one too.
  const typed =
    doubt === 'noText' ? [] : layer.runs.filter(run => !run.runsTogether);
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
  return {runs: typed, confidence: standsAlone(typed, doubt) ? 1 : 0};
};
