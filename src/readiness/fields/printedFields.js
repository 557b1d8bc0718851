import {between, bottom, boxWithin, overlapX, right} from '../geometry';
import {BLANK, BULLET, markerOf} from '../text/marks';
import {lastSentence} from './labels';

const BLANKS = new RegExp(BLANK, 'g');
const STARTS_WITH_BLANK = new RegExp(`^[\\s$£€₹(]{0,3}${BLANK}`);
const STARTS_WITH_BOX = new RegExp(`^(?:${BULLET})`, 'i');
const HAS_WORD = /[a-z\u00c0-\u1fff]{2}/i;
const LEAD_IN =
  /\b(?:following|follows|below|that|to|at|if|are|is|must|include[sd]?|including|either|you|will|can|may|should|of|and|or|with|notes?|important|instructions?|examples?|warning|notice|attention|reminder|documents?(?: required)?|checklist|enclosures?|declaration|certification|only|above|requirements|(?:office|opening|business) hours)\W*$/i;
const LABEL_ENDING_LIKE_ONE = /^(?:\S+ )?(?:to|at|of|notes)\W*$/i;
const OFFERS_CHOICES =
  /\b(?:following|tick|(?:check|select|circle|choose) (?:one|all|only|the|any))\b/i;
const SENDS_TO = /\b(?:mail|send|return|submit|fax|email) to\W*$/i;
const ASKS_FOR_A_FACT =
  /\b(?:sign|date|name|please|no\b|number|address|phone|email|relationship)/i;
const PHONE_NUMBER = /^[\d(+][\d(). -]{6}/;
const VALUE = /\d\d|\S \S/;
const HINT =
  /[:_(?]|\.{3}|(?:^|\D)\/|\b(?:dd|mm|yy|yyyy|first|last|name|date|code|number|no|20)\b/i;

const RIGHT_MARGIN = 0.92;
const NARROWEST_BLANK = 0.03;
const VALUE_DISTANCE = 0.12;
const MOST_WORDS_IN_LABEL = 12;
const CAPTION_INDENT = 0.2;
const LONGEST_CAPTION = 70;
const SHORT_BLANK = 7;

const isLeadIn = label =>
  label.split(' ').length > MOST_WORDS_IN_LABEL ||
  OFFERS_CHOICES.test(label) ||
  SENDS_TO.test(label) ||
  (LEAD_IN.test(label) && !LABEL_ENDING_LIKE_ONE.test(label));

const lineBelow = (box, nextRow = []) =>
  nextRow.find(
    other =>
      overlapX(other.box, box) > 0 && other.box.y - bottom(box) < box.h * 1.2,
  );

/** "Signature" printed under its line. */
const captionOf = (blank, nextRow) => {
  const below = lineBelow(blank, nextRow);
  const isCaption =
    below &&
    below.box.x - blank.x < CAPTION_INDENT &&
    below.text.length < LONGEST_CAPTION &&
    !/_{3}|\.{5}|:/.test(below.text);
  return isCaption ? below.text : '';
};

const fieldOf = (label, labelStart, blank) => ({
  label,
  box: between(blank, Math.min(labelStart, blank.x), right(blank)),
  blank,
});

const ruledFields = (line, before, nextRow) => {
  const {text} = line;
  const fields = [];
  let from = 0;
  for (let match = BLANKS.exec(text); match; match = BLANKS.exec(text)) {
    const end = match.index + match[0].length;
    const lead = text.slice(from, match.index);
    const after = text.slice(end, end + 12);
    const isShort = match[0].length <= SHORT_BLANK;
    const isTick =
      isShort &&
      (/^\s*(?:yes|no)\b/i.test(after) ||
        /\b(?:yes|no)\s*$/i.test(lead.slice(-6)) ||
        (!HAS_WORD.test(lead) && HAS_WORD.test(after)));
    const isLeader =
      match[0][0] === '.' && /^\s*[$£€]?\s?\d[\d.,]*\s*$/.test(after);
    if (!isTick && !isLeader) {
      const blank = boxWithin(line, match.index, end);
      if (HAS_WORD.test(lead)) {
        fields.push(
          fieldOf(lastSentence(lead), boxWithin(line, from, end).x, blank),
        );
      } else if (
        from === 0 &&
        before &&
        !/(?:__|\.{4})\s*$/.test(before.text.slice(-8))
      ) {
        fields.push(fieldOf(lastSentence(before.text), before.box.x, blank));
      } else {
        fields.push(fieldOf(captionOf(blank, nextRow), blank.x, blank));
      }
    }
    from = end;
  }
  return {fields: fields.map(field => ({...field, isRuled: true})), rest: from};
};

/** Whether the text beside a label is its own blank, its tick boxes or its printed value. */
const leavesNoBlank = ([{text}, further], gap) =>
  gap < NARROWEST_BLANK ||
  STARTS_WITH_BLANK.test(text) ||
  STARTS_WITH_BOX.test(text) ||
  (gap < VALUE_DISTANCE &&
    (PHONE_NUMBER.test(text) ||
      (!further && VALUE.test(text) && !HINT.test(text))));

const headsList = (label, below) =>
  Boolean(below) &&
  (label.split(' ').length > 3 || /^[a-z]/.test(label)) &&
  (markerOf(below.text)?.style === 'bullet' || /^\(?[1a][.)]/.test(below.text));

const headsProse = (label, below) =>
  Boolean(below) &&
  below.text.length > LONGEST_CAPTION &&
  !/^\(|[:_?]|\.{5}/.test(below.text) &&
  !ASKS_FOR_A_FACT.test(label);

/** A label whose blank is empty space, or a rule that is not in the text. */
const colonField = (line, from, beside, nextRow) => {
  const [next] = beside;
  const {text, box} = line;
  const label = lastSentence(text.slice(from));
  if (
    !/:\s?[-$£€₹_]{0,2}$/.test(label) ||
    !HAS_WORD.test(label) ||
    isLeadIn(label)
  ) {
    return null;
  }
  const start = right(box);
  const end = next
    ? next.box.x
    : Math.min(1, Math.max(RIGHT_MARGIN, start + 2 * NARROWEST_BLANK));
  const below = lineBelow(box, nextRow);
  const isAnsweredElsewhere = next
    ? leavesNoBlank(beside, end - start)
    : headsList(label, below) || headsProse(label, below);
  return isAnsweredElsewhere
    ? null
    : fieldOf(
        label,
        boxWithin(line, from, text.length).x,
        between(box, start, end),
      );
};

/** "Name" and a colon set apart at a tab stop are one label. */
const joinLoneColons = row =>
  row.reduce((joined, line) => {
    const last = joined[joined.length - 1];
    if (last && line.text.startsWith(':')) {
      joined[joined.length - 1] = {
        text: last.text + line.text,
        box: between(last.box, last.box.x, right(line.box)),
        stops: [[last.text.length, line.box.x]],
      };
    } else {
      joined.push(line);
    }
    return joined;
  }, []);

/** The blanks that a page's text shows, as `{label, box, blank}`. */
export const findPrintedFields = rows =>
  rows.map(joinLoneColons).flatMap((row, rowIndex) =>
    row.flatMap((line, index) => {
      if (!/[:_]|\.{5}/.test(line.text)) {
        return [];
      }
      const nextRow = rows[rowIndex + 1];
      const {fields, rest} = ruledFields(line, row[index - 1], nextRow);
      const last = colonField(
        line,
        rest,
        row.slice(index + 1, index + 3),
        nextRow,
      );
      return last ? [...fields, last] : fields;
    }),
  );
