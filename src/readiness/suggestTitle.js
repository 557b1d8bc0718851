import {bottom, overlapX} from './geometry';
import {TITLE_WORDS} from './rules/naming';
import {createPhraseBook} from './text/phrases';
import {toRows} from './text/rows';
import {tidyCase} from './text/tidyCase';

const LONGEST = 120;
const HEAD_OF_PAGE = 0.4;
const MOST_LINES = 80;
const LOWEST_SCORE = 1.1;
const WRAPS_FROM = 0.35;
const JOINER =
  /\b(?:and|or|of|for|to|in|on|the|a|an|with|without|from|by)$|[&/,]$/i;
const CARRIES_ON = /^(?:(?:and|or|of|for|to|without|from)\b|&)/i;

const {find} = createPhraseBook(
  Object.entries(TITLE_WORDS).map(([role, phrases]) => ({role, phrases})),
);
const has = (text, role) => find(text).hits.some(hit => hit.role === role);

/** "C L A I M" is one word, letter-spaced. */
const closeUp = text =>
  text
    .replace(/\b(?:[A-Z] ){3,}[A-Z]\b/g, word => word.replace(/ /g, ''))
    .replace(/\s+/g, ' ')
    .trim();

const couldBeHeading = ({text}) =>
  (text.match(/[a-z\u00c0-\u1fff]/gi) ?? []).length >
    Math.max(3, text.length * 0.55) &&
  !/_{3}|\.{4}|@|www\.|https?:|[:?]$|[a-z]{4}\.(?: |$)|^[•☐(=*]|[[\]]|^form \S*\d\S*$/i.test(
    text,
  ) &&
  !has(text, 'notTitle');

const isProse = text => (text.match(/\b[a-z]{4}/g) ?? []).length > 1;

/** What OCR makes of a logo, or a legacy font of another script. */
const isNoise = text =>
  !/^[A-Z\d]/.test(text) ||
  !/[a-z]{4}/i.test(text) ||
  /[a-z][A-Z\u00c0-\u00de].*[a-z][A-Z\u00c0-\u00de]/.test(text);

const isSameType = (a, b) => Math.abs(a.h - b.h) < 0.2 * Math.max(a.h, b.h);

const runsOn = (first, second) => {
  const gap = second.box.y - bottom(first.box);
  const isNext =
    isSameType(first.box, second.box) &&
    gap < first.box.h &&
    overlapX(first.box, second.box) > -0.06;
  const isOnlyFormWord =
    !second.text.includes(' ') && has(second.text, 'formWord');
  // A centred heading wraps anywhere, but never onto a longer line.
  const isWrapped =
    first.box.w > WRAPS_FROM &&
    second.box.w <= first.box.w &&
    Math.abs(first.box.h - second.box.h) < first.box.h / 20 &&
    gap < first.box.h / 2 &&
    /\b(?:for|to)\b/i.test(first.text) &&
    !isProse(second.text);
  return (
    isNext &&
    (isWrapped ||
      JOINER.test(first.text) ||
      CARRIES_ON.test(second.text) ||
      isOnlyFormWord)
  );
};

const joinWrapped = lines =>
  lines.reduce((headings, line) => {
    const start = headings.slice(-4).find(heading => runsOn(heading, line));
    if (start) {
      Object.assign(start, {text: `${start.text} ${line.text}`, box: line.box});
    } else {
      headings.push(line);
    }
    return headings;
  }, []);

// The issuer's name is often the largest text, so size alone cannot decide.
const scoreOf = ({text, box}, bodyHeight) => {
  const wordCount = text.split(' ').length;
  const size = box.h / bodyHeight;
  const namesForm =
    has(text, 'formWord') && (size >= 1.2 || wordCount <= 4 || !isProse(text));
  if (!namesForm && isNoise(text)) {
    return 0;
  }
  return (
    Math.min(size, 2) +
    (namesForm ? 1.1 : 0) -
    (has(text, 'issuerWord') ? 0.2 : 0) -
    (wordCount === 1 || wordCount > 16 ? 0.5 : 0) -
    box.y * 1.5
  );
};

/** The form's own heading, from the lines of its first page, or null. */
export const suggestTitle = lines => {
  const heights = lines.map(line => line.box.h).sort((a, b) => a - b);
  const bodyHeight = heights[Math.floor((heights.length - 1) / 2)];
  const candidates = toRows(lines)
    .flat()
    .filter(
      ({text, box}) =>
        box.y < HEAD_OF_PAGE && text.length < 2 * LONGEST && box.w > box.h,
    )
    .slice(0, MOST_LINES)
    .map(({text, box}) => ({text: closeUp(text), box}))
    .filter(couldBeHeading);
  const best = joinWrapped(candidates)
    .map(heading => ({text: heading.text, score: scoreOf(heading, bodyHeight)}))
    .reduce((a, b) => (b.score > a.score ? b : a), {
      text: null,
      score: LOWEST_SCORE,
    });
  if (best.text === null) {
    return null;
  }
  const title = tidyCase(best.text.replace(/^[\s|*_–—-]+|[\s,|*_–—-]+$/g, ''));
  return title.length > LONGEST
    ? title.slice(0, LONGEST).replace(/\s\S*$/, '')
    : title;
};
