import {bottom} from '../geometry';
import {BLANK} from '../text/marks';
import {boxesOf, toSentences} from '../text/sentences';
import {readWording} from '../text/wording';
import {judge} from './judge';
import {findHeadings} from './lists';
import {readSurroundings} from './surroundings';

const WORDS_ON_A_DENSE_PAGE = 80;
const SENTENCES_ON_A_DENSE_PAGE = 8;
const LONGEST_QUOTED_HEADING = 140;
// Far more than a real page holds; it keeps a page of noise small to store.
const MOST_QUOTED = 200;
const PAGE_FOOT = 0.75;
const PAGE_HEAD = 0.2;
const SENTENCES_IN_A_HEADER = 4;
const BLANKS = new RegExp(BLANK, 'g');
const SPACES = /\s{2,}|[^\S ]/g;

const tidy = text =>
  (text.includes('_') || text.includes('..')
    ? text.replace(BLANKS, '____')
    : text
  ).replace(SPACES, ' ');

const quoteHeading = ({text}) => {
  const whole = tidy(text).replace(/[\s:;.-]{1,4}$/, '');
  const end = whole.lastIndexOf(' ', LONGEST_QUOTED_HEADING);
  return whole.length > LONGEST_QUOTED_HEADING
    ? `${whole.slice(0, end)}…: `
    : `${whole}: `;
};

/** A list item's mention, quoted after the heading of its list. */
export const underHeading = (mention, quote) => ({
  ...mention,
  sentence: quote + mention.sentence,
  proofs: mention.proofs.map(proof => ({
    ...proof,
    start: quote.length + proof.start,
    end: quote.length + proof.end,
  })),
});

/** What the page as a whole says, which can change how one sentence reads. */
const describePage = sentences => {
  const wordCount = sentences.reduce((sum, {words}) => sum + words.length, 0);
  const payouts = sentences.filter(({says}) => says.payout);
  const isDense =
    wordCount > WORDS_ON_A_DENSE_PAGE ||
    sentences.length > SENTENCES_ON_A_DENSE_PAGE;
  const isHeadedSo = payouts.some(
    ({paragraph, text}) => paragraph.box.y < PAGE_HEAD && !text.endsWith('.'),
  );
  return {
    isDense,
    isClaim: isDense && isHeadedSo,
    paysOut: isDense && (isHeadedSo || payouts.length >= 3),
    says: sentences.reduce((all, {says}) => Object.assign(all, says), {}),
  };
};

/** A sentence's mention, as a list of one or none. Its quote is stored once for all its proofs. */
const mentionsIn = (sentence, heading, page) => {
  const found = judge(sentence, heading, page);
  if (found.length === 0) {
    return found;
  }
  const {text, words} = sentence;
  const quote = tidy(text);
  const inQuote = at => (quote === text ? at : tidy(text.slice(0, at)).length);
  const proofs = found.map(
    ({kind, likelihood, rank, from, to, unlessClaim}) => ({
      kind,
      likelihood,
      rank,
      start: inQuote(words[from].start),
      end: inQuote(words[to - 1].end),
      ...(unlessClaim && {unlessClaim}),
    }),
  );
  return [{sentence: quote, boxes: boxesOf(sentence), proofs}];
};

/** An item with no verb is quoted with its heading, which then need not repeat alone. */
const quoteLists = (readings, headings) => {
  const kindsUnder = new Map();
  return readings
    .map(({sentence, mention}) => {
      const heading = headings.get(sentence);
      if (!heading || sentence.says.send) {
        return mention;
      }
      const kinds = kindsUnder.get(heading) ?? new Set();
      mention.proofs.forEach(({kind}) =>
        kindsUnder.set(heading, kinds.add(kind)),
      );
      return underHeading(mention, quoteHeading(heading));
    })
    .map((mention, index) => {
      const quoted = kindsUnder.get(readings[index].sentence);
      return quoted
        ? {
            ...mention,
            proofs: mention.proofs.filter(({kind}) => !quoted.has(kind)),
          }
        : mention;
    })
    .filter(({proofs}) => proofs.length > 0);
};

/** What the items at the top of a page ask for, should a list run on to them. */
const findRunOn = (sentences, page) => {
  const first = sentences.findIndex(({paragraph}) => paragraph.marker);
  const box = sentences[first]?.paragraph.box;
  if (!box || box.y > PAGE_HEAD || first > SENTENCES_IN_A_HEADER) {
    return null;
  }
  const heading = {...readWording('Submit:'), paragraph: {box}};
  const {headings} = findHeadings([heading, ...sentences.slice(first)]);
  const mentions = sentences
    .filter(sentence => headings.get(sentence) === heading)
    .flatMap(sentence => mentionsIn(sentence, heading, page));
  return {marker: sentences[first].paragraph.marker, mentions};
};

/**
 * The proofs that a page mentions. `openList` is the heading of a list that
 * reaches the foot of the page; the next page's `runOn` counts only after one.
 * `isClaim` says that the page is headed as one, so that the form takes no fee.
 */
export const findMentions = sentences => {
  readSurroundings(sentences);
  const page = describePage(sentences);
  const {headings, openList} = findHeadings(sentences);
  const readings = sentences
    .map(sentence => ({
      sentence,
      mention: mentionsIn(sentence, headings.get(sentence), page)[0],
    }))
    .filter(({mention}) => mention);
  const runsOn =
    openList &&
    bottom(openList.box) > PAGE_FOOT &&
    readings.some(
      ({sentence}) => (headings.get(sentence) ?? sentence) === openList.heading,
    );
  return {
    mentions: quoteLists(readings.slice(0, MOST_QUOTED), headings),
    openList: runsOn
      ? {quote: quoteHeading(openList.heading), marker: openList.marker ?? null}
      : null,
    runOn: findRunOn(sentences, page),
    isClaim: page.isClaim,
  };
};

/** The proofs that a title or the notes mention. */
export const findTypedMentions = typed =>
  typed
    .split(/[\n\r\u2028\u2029]/)
    .flatMap(text => toSentences({text, spans: []}))
    .flatMap(sentence => mentionsIn(sentence, undefined, describePage([])));
