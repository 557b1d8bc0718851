import {between, boxWithin, compact, right} from './geometry';
import {findMentions, readSentences} from './proofs/findMentions';
import {SIGNING} from './signature';

/** Raise this with any change to what `studyPage` finds: stored findings are then remade. */
export const RULES_VERSION = 1;

const fieldOf = (line, index) => {
  const label = line.text.split('_')[0];
  const end = Math.max(0.9, right(line.box));
  const blankStart = right(boxWithin(line, 0, label.length));
  return {
    key: `line:${index}`,
    label: label.split('. ').pop().replace(':', '').trim(),
    box: compact(between(line.box, line.box.x, end)),
    blank: compact(between(line.box, blankStart, end)),
    isSignature: /\bsign/i.test(label),
  };
};

export const studyPage = ({lines}) => {
  const sentences = readSentences(lines.map(line => line.text).join(' '));
  const isSigned = sentences.some(({hits}) =>
    hits.some(hit => hit.role === 'sign'),
  );
  return {
    mentions: findMentions(sentences),
    signing: isSigned ? SIGNING.mentioned : SIGNING.none,
    fields: lines
      .filter(line => /(:|____)$/.test(line.text.trim()))
      .map(fieldOf),
  };
};
