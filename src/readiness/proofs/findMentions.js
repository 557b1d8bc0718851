import {bottom} from '../geometry';
import {BLANK} from '../text/marks';
import {boxesOf, toSentences} from '../text/sentences';
import {readWording} from '../text/wording';
import {judge} from './judge';
import {findHeadings} from './lists';

const WORDS_ON_A_DENSE_PAGE = 80;
const SENTENCES_ON_A_DENSE_PAGE = 8;
const LONGEST_QUOTED_HEADING = 140;
// Far more than a real page holds; it keeps a page of noise small to store.
const MOST_QUOTED = 200;
const PAGE_FOOT = 0.75;
const PAGE_HEAD = 0.2;
const SENTENCES_IN_A_HEADER = 4;
const BLANKS = new RegExp(BLANK, 'g');

const tidy = text => text.replace(BLANKS, '____').replace(/\s+/g, ' ');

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
  start: quote.length + mention.start,
  end: quote.length + mention.end,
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
    paysOut: isDense && (isHeadedSo || payouts.length >= 3),
    says: sentences.reduce((all, {says}) => Object.assign(all, says), {}),
  };
};

const mentionsIn = (sentence, heading, page) => {
  const {text, words} = sentence;
  return judge(sentence, heading, page).map(
    ({kind, likelihood, rank, from, to}) => ({
      kind,
      likelihood,
      rank,
      sentence: tidy(text),
      start: tidy(text.slice(0, words[from].start)).length,
      end: tidy(text.slice(0, words[to - 1].end)).length,
      boxes: boxesOf(sentence),
    }),
  );
};

/** An item with no verb is quoted with its heading, which then need not repeat alone. */
const quoteLists = (readings, headings) => {
  const kindsUnder = new Map();
  return readings
    .map(({sentence, found}) => {
      const heading = headings.get(sentence);
      if (!heading || sentence.says.send) {
        return found;
      }
      const kinds = kindsUnder.get(heading) ?? new Set();
      found.forEach(({kind}) => kindsUnder.set(heading, kinds.add(kind)));
      return found.map(mention => underHeading(mention, quoteHeading(heading)));
    })
    .flatMap((found, index) =>
      found.filter(
        ({kind}) => !kindsUnder.get(readings[index].sentence)?.has(kind),
      ),
    );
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
 */
export const findMentions = sentences => {
  const page = describePage(sentences);
  const {headings, openList} = findHeadings(sentences);
  const readings = sentences
    .map(sentence => ({
      sentence,
      found: mentionsIn(sentence, headings.get(sentence), page),
    }))
    .filter(({found}) => found.length > 0);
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
  };
};

/** The proofs that a title or the notes mention. */
export const findTypedMentions = typed =>
  typed
    .split('\n')
    .flatMap(text => toSentences({text, spans: []}))
    .flatMap(sentence => mentionsIn(sentence, undefined, describePage([])));
