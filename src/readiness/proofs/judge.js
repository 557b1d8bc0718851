import {isCaption} from '../text/sentences';
import {isSilenced} from './silence';

const SUPPORTING = 'supporting_attachment';

// How many words may stand between a cue and the proof that it asks for.
const REACH_FORWARD = {send: 18, copy: 5, must: 3, need: 5};
const REACH_BACK = {sent: 12, copy: 0, must: 1, need: 1};

// A rank orders the evidence. Likelihood outweighs all the rest together.
const MERIT = {likely: 100, asked: 20, exactName: 8, unconditional: 4};
const CLEAREST_LENGTH = 10;

/** How closely the sentence's own words ask for a proof: 0 to 1, or 0 for not at all. */
const closeness = (hit, cues) =>
  cues.reduce((best, cue) => {
    const isForward = cue.from <= hit.from;
    const reach = (isForward ? REACH_FORWARD : REACH_BACK)[cue.role];
    const distance = Math.max(
      0,
      isForward ? hit.from - cue.to : cue.from - hit.to,
    );
    const weight = cue.role === 'send' || cue.role === 'sent' ? 1 : 0.5;
    return distance <= reach
      ? Math.max(best, weight * (1 - distance / (reach + 1)))
      : best;
  }, 0);

const likelihoodOf = (says, isAskedByLayout) => {
  const isOrdered =
    says.send || says.sent || says.need || says.order || isAskedByLayout;
  return says.must || says.firm || (isOrdered && !says.condition)
    ? 'likely'
    : 'possible';
};

const isLabel = ({hasBlank, text, paragraph}) =>
  (hasBlank || text.endsWith(':')) && paragraph.marker !== 'bullet';

/** A list of papers may name some that no table knows. */
const isUnknownPaper = (sentence, heading) =>
  Boolean(sentence.paragraph.marker) &&
  sentence.paragraph !== heading.paragraph &&
  sentence.words.length > 1 &&
  !isLabel(sentence) &&
  !sentence.says.sign &&
  heading.hits.some(hit => hit.kind === SUPPORTING);

const rankOf = ({hit, likelihood, asked, says, length}) =>
  Math.round(
    MERIT.asked * (1 + asked) +
      (likelihood === 'likely' ? MERIT.likely : 0) +
      (hit.role === 'loose' || hit.isGuess ? 0 : MERIT.exactName) +
      (says.condition ? 0 : MERIT.unconditional) -
      Math.min(Math.abs(length - CLEAREST_LENGTH) / 3, MERIT.exactName),
  );

/**
 * The proofs that one sentence asks for, as `{kind, likelihood, rank, from, to}`,
 * at most one of each kind. `heading` heads the list that the sentence is in.
 */
export const judge = (sentence, heading, page) => {
  const {hits, words} = sentence;
  const proofs = hits.filter(hit => hit.kind);
  if (heading && proofs.length === 0 && isUnknownPaper(sentence, heading)) {
    proofs.push({
      role: 'paper',
      kind: SUPPORTING,
      from: 0,
      to: words.length,
      isGuess: true,
    });
  }
  if (proofs.length === 0) {
    return proofs;
  }
  const says = {...heading?.says, ...sentence.says};
  const isListed = Boolean(heading) && !isLabel(sentence);
  const best = new Map();

  proofs.forEach(hit => {
    const {role, from, to} = hit;
    const asked = Math.max(
      closeness(hit, hits),
      isListed || role === 'act' ? 0.6 : 0,
    );
    const isAsked = asked > 0;
    const needsAsking = role === 'paper' || role === 'money';
    if (
      (needsAsking && !isAsked) ||
      isSilenced({hit, sentence, heading, isAsked, page})
    ) {
      return;
    }
    // A line to sign on is an order, unless the page keeps it for minors.
    const isLineToSign =
      role === 'act' &&
      isCaption(sentence) &&
      !(hit.kind === 'guardian_signature' && page.isForAnyAge);
    const likelihood = likelihoodOf(says, isListed || isLineToSign);
    const rank = rankOf({hit, likelihood, asked, says, length: words.length});
    const isPaper =
      role === 'paper' || role === 'named' || hit.kind === 'receipt';
    (isPaper && isAsked ? [hit.kind, SUPPORTING] : [hit.kind]).forEach(kind => {
      if (rank > (best.get(kind)?.rank ?? 0)) {
        best.set(kind, {kind, likelihood, rank, from, to});
      }
    });
  });
  return [...best.values()];
};
