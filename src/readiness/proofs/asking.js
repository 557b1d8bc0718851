import {GRAMMAR} from '../rules/cues';

// How many words may stand between a cue and the proof that it asks for.
const REACH_FORWARD = {send: 18, copy: 5, need: 4};
const REACH_BACK = {sent: 12, copy: 0, need: 1};
const LONGEST_NOUN_PHRASE = 7;

// "Payment" and "letter" turn up in every sort of sentence, so their cue must stand nearer.
const distanceFactor = ({role, kind}) =>
  role === 'vague' || (role === 'loose' && kind === 'payment_proof') ? 3 : 1;

/** In "the name on your passport", nothing can be asking for the passport. */
const isAfterPreposition = ({words, text, hits}, hit) => {
  const stop = Math.max(0, hit.from - LONGEST_NOUN_PHRASE);
  for (let at = hit.from; at > stop; at--) {
    const {stem, end} = words[at - 1];
    const isParted = /[,;:(]/.test(text.slice(end, words[at].start));
    if (
      isParted ||
      GRAMMAR.joiners.has(words[at].stem) ||
      hits.some(cue => cue.role === 'send' && cue.from <= at && cue.to >= at)
    ) {
      return false;
    }
    if (GRAMMAR.prepositions.has(stem)) {
      return true;
    }
    if (GRAMMAR.determiners.has(words[at].stem) && stem !== 'of') {
      return false;
    }
  }
  return false;
};

const isOrder = ({role}) => role === 'send' || role === 'sent';

/** "Need to renew your licence" and "Do you need a licence?" ask for none. */
const needsSomethingElse = (cue, hit, {words, text}) =>
  cue.role === 'need' &&
  (text.endsWith('?') ||
    (cue.to <= hit.from &&
      words[cue.to].stem === 'to' &&
      !GRAMMAR.wanting.has(words[cue.to + 1]?.stem)));

const canAsk = (cue, hit, sentence) =>
  isOrder(cue) ||
  (cue.role in REACH_FORWARD &&
    hit.role !== 'vague' &&
    !needsSomethingElse(cue, hit, sentence));

const closeness = (hit, cue) => {
  if (
    cue.role === 'copy' &&
    cue.from === hit.from &&
    hit.kind === 'supporting_attachment'
  ) {
    return 0;
  }
  const isForward = cue.from <= hit.from;
  const reach = (isForward ? REACH_FORWARD : REACH_BACK)[cue.role];
  const gap = Math.max(0, isForward ? hit.from - cue.to : cue.from - hit.to);
  const distance = gap * distanceFactor(hit);
  const weight = isOrder(cue) ? 1 : 0.5;
  return distance <= reach ? weight * (1 - distance / (reach + 1)) : 0;
};

const BY_FORM_ALONE = 0.6;

/** How directly a sentence asks for a proof that it names, from 0 (not at all) to 1. */
export const howAsked = (hit, sentence, isListed) => {
  const isAct = hit.role === 'act';
  if (!isAct && isAfterPreposition(sentence, hit)) {
    return 0;
  }
  return sentence.hits.reduce(
    (best, cue) =>
      canAsk(cue, hit, sentence) ? Math.max(best, closeness(hit, cue)) : best,
    isAct || isListed ? BY_FORM_ALONE : 0,
  );
};
