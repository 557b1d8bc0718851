import {BULLET, markerOf} from '../text/marks';
import {tidyCase} from '../text/tidyCase';

const LONGEST = 60;
const LOOKED_BACK = 240;
const SENTENCE_END = new RegExp(
  `(?:[a-z)]{4}[.!]|\\?|${BULLET})\\s+(?=[a-z]{2})`,
  'gi',
);

/** The last sentence of the text before a blank. */
export const lastSentence = text =>
  text.slice(-LOOKED_BACK).split(SENTENCE_END).pop().trim();

/** "3. DATE OF VISIT:" becomes "Date of Visit". */
export const tidyLabel = text => {
  const bare = text
    .slice(markerOf(text)?.length ?? 0, LOOKED_BACK)
    .replace(/\s+/g, ' ')
    .replace(/^[^a-z\d\u00c0-\u1fff(]+|[\s:*$£€₹(,_-]+$/gi, '');
  if (!/[a-z\u00c0-\u1fff]{2}/i.test(bare)) {
    return '';
  }
  const brief =
    bare.length > LONGEST ? bare.replace(/ ?\([^()]*\)?/g, '') : bare;
  return tidyCase(
    brief.length > LONGEST
      ? `${brief.slice(0, LONGEST).replace(/[\s,]+\S*$/, '')}…`
      : brief,
  );
};

/** A fillable field's inner name as a label, unless a program made it up. */
export const labelFromName = name => {
  const words = name
    .split('.')
    .pop()
    .replace(/\[\d+\]|[_\s]*(?:row)?\d+$/gi, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/_/g, ' ');
  return /^(?:text|field|undefined|untitled|fill|dropdown|combo|\w?\d)/i.test(
    words,
  )
    ? ''
    : tidyLabel(words);
};
