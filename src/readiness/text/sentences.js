import {boxWithin, compact, firstWhere} from '../geometry';
import {BLANK, BULLET} from './marks';
import {readWording} from './wording';

// Text with no full stop in sight is cut, which keeps every later step linear.
const LONGEST = 700;
const LONGEST_CAPTION = 10;

// Plain words are passed over in runs, which is faster than trying each letter.
const BREAK = new RegExp(
  `[a-zA-Z0-9 ,]+|(${BLANK})|(${BULLET})|([.?!]["”’)]?(?= |$))`,
  'g',
);
const ABBREVIATION =
  /(?:^|[\s(./])(?:[a-z]|no|nos|dr|mr|mrs|ms|st|rs|viz|incl|govt|inc|ltd|dept|approx|ex|eg|ie|cert|reg|tel|ph|mob|apt|acct|exp|amt|soc|sec|lic|sl|sr|ref)$/i;
const ETC_IN_BRACKETS = /^etc\.\)/i;
const GOES_ON_AFTER_BLANK =
  /^\s?(?:[,)]|(?:is|are|for|and|to|as|in|has|have|hereby|payable|made|being|must|will|enclosed|permission)\b)/i;

const endsSentence = (text, at) =>
  text[at] !== '.' ||
  !(
    ABBREVIATION.test(text.slice(Math.max(0, at - 8), at)) ||
    ETC_IN_BRACKETS.test(text.slice(at - 3, at + 2))
  );

/** Where a text's sentences start and end. Bullets and blanks part them too. */
export const splitSentences = text => {
  const pieces = [];
  let start = 0;
  let isItem = true;
  const close = (end, next, hasBlank) => {
    while (end - start > LONGEST) {
      const length = text.slice(start, start + LONGEST).lastIndexOf(' ');
      const stop = start + (length > LONGEST / 2 ? length : LONGEST);
      pieces.push({start, end: stop, isItem, hasBlank: false});
      start = stop;
    }
    if (end - start > 1) {
      pieces.push({start, end, isItem, hasBlank});
      isItem = false;
    }
    start = next;
  };
  for (let match = BREAK.exec(text); match; match = BREAK.exec(text)) {
    const from = match.index;
    const to = from + match[0].length;
    if (match[2]) {
      close(from, to, false);
      isItem = true;
    } else if (match[1]) {
      if (!GOES_ON_AFTER_BLANK.test(text.slice(to, to + 14))) {
        close(from, to, true);
      }
    } else if (match[3] && endsSentence(text, from)) {
      close(to, to, false);
    }
  }
  close(text.length, text.length, false);
  return pieces;
};

/**
 * A paragraph's sentences, each with its wording read. `isItem` marks one that
 * opens the paragraph or follows a bullet, `hasBlank` one that labels a blank.
 */
export const toSentences = paragraph =>
  splitSentences(paragraph.text)
    .map(({start, end, isItem, hasBlank}) => {
      const padded = paragraph.text.slice(start, end).trimEnd();
      const sentence = readWording(padded.trimStart());
      sentence.paragraph = paragraph;
      sentence.start = start + padded.length - sentence.text.length;
      sentence.isItem = isItem;
      sentence.hasBlank = hasBlank;
      return sentence;
    })
    .filter(({words}) => words.length > 0);

/** Whether a sentence labels a line to sign on, rather than talks of signing. */
export const isCaption = ({says, words, text}) =>
  Boolean(says.sign) && words.length <= LONGEST_CAPTION && !/[.?!]$/.test(text);

/** Where a sentence stands on the page: one box for each line that it touches. */
export const boxesOf = ({paragraph: {spans}, start, text}) => {
  const end = start + text.length;
  return spans
    .slice(
      firstWhere(spans, span => span.start + span.text.length > start),
      firstWhere(spans, span => span.start >= end),
    )
    .map(span => {
      const shift = span.startInLine - span.start;
      return compact(
        boxWithin(
          span.line,
          Math.max(start, span.start) + shift,
          Math.min(end + shift, span.line.text.length),
        ),
      );
    });
};
