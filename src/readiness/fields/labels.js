import {markerOf} from '../text/marks';
import {splitSentences} from '../text/sentences';
import {tidyCase} from '../text/tidyCase';
import {readWording} from '../text/wording';

const LONGEST = 60;
const LOOKED_BACK = 240;
const ITEM_NUMBER = /^\d{1,2}[a-z]?\. /i;

/** The last sentence of the text before a blank. */
export const lastSentence = text => {
  const tail = text.slice(-LOOKED_BACK);
  const last = splitSentences(tail)
    .filter(({start}) => /^\s*[a-z]/i.test(tail.slice(start, start + 6)))
    .pop();
  return tail.slice(last?.start ?? 0).trim();
};

/** "3. DATE OF VISIT:" becomes "Date of Visit". */
export const tidyLabel = text => {
  const bare = text
    .slice(markerOf(text)?.length ?? 0, LOOKED_BACK)
    .replace(/\s+/g, ' ')
    .replace(ITEM_NUMBER, '')
    .replace(/([a-z]{4})\.$/i, '$1')
    .replace(/^[^a-z\d\u00c0-\u1fff(]+|[\s:*$£€₹(,_-]+$/gi, '');
  if (!/[a-z\u00c0-\u1fff]{2}/i.test(bare)) {
    return '';
  }
  const brief =
    bare.length > LONGEST ? bare.replace(/ ?\([^()]*\)?/g, '') : bare;
  const label = tidyCase(
    brief.length > LONGEST
      ? `${brief.slice(0, LONGEST).replace(/[\s,]+\S*$/, '')}…`
      : brief,
  );
  return label.charAt(0).toUpperCase() + label.slice(1);
};

const MADE_UP =
  /^(?:text|field|undefined|untitled|fill|dropdown|combo|\w?\d+\W*$|\w\d)/i;

/** A fillable field's inner name as a label, unless a program made it up. */
export const labelFromName = name => {
  const words = name
    .replace(/\[\d+\]|[_\s.]*(?:row)?\d+$/gi, '')
    .replace(/^\S*\.(?=\w)/, '')
    .replace(/([a-z])(of)?([A-Z])/g, '$1 $2 $3')
    .replace(/_/g, ' ');
  return MADE_UP.test(words) ? '' : tidyLabel(words);
};

export const labelFromTooltip = tooltip =>
  MADE_UP.test(tooltip.replace(ITEM_NUMBER, ''))
    ? ''
    : tidyLabel(
        tooltip.replace(
          /^(?:please )?(?:enter|select|type|provide) (?:the |an? |your )?/i,
          '',
        ),
      );

export const asksToSign = label =>
  /\bsign(?:ed|atures?)?\b/i.test(label) &&
  !/^date\b|\bsign\w* date$/i.test(label) &&
  Boolean(readWording(label).says.sign);
