import {GRAMMAR} from '../rules/cues';
import {SIGNERS} from '../rules/signers';
import {howAsked} from './asking';
import {isFee, isSilenced, mayBePayout} from './silence';

const SUPPORTING = 'supporting_attachment';
const NEEDS_ASKING = new Set(['paper', 'vague', 'money']);

// A rank orders the evidence. Likelihood outweighs all the rest together.
const MERIT = {likely: 100, asked: 20, exactName: 8, unconditional: 4};
const CLEAREST_LENGTH = 10;

/** An item that gives its own order takes only conditions from its heading. */
const contextOf = ({says}, heading) => {
  if (!heading) {
    return says;
  }
  const shared = {...heading.says, ...says};
  return says.send ? {...shared, must: says.must, firm: says.firm} : shared;
};

/** A line to sign on is an order, unless the page keeps it for some people. */
const isLineToSign = ({role, kind}, {text}, page) =>
  role === 'act' &&
  kind in SIGNERS &&
  !/[.?]$/.test(text) &&
  !page.says[`sometimes:${kind}`];

const isAlternative = ({from}, {words}) =>
  words[from - 1]?.stem === 'or' ||
  (words[from - 2]?.stem === 'or' &&
    GRAMMAR.determiners.has(words[from - 1].stem));

const likelihoodOf = ({hit, sentence, says, isListed, page}) => {
  const isOrdered =
    says.send ||
    says.sent ||
    says.need ||
    says.order ||
    isListed ||
    isLineToSign(hit, sentence, page);
  const isConditional = says.condition || isAlternative(hit, sentence);
  return says.must || says.firm || (isOrdered && !isConditional)
    ? 'likely'
    : 'possible';
};

/** Any paper that is asked for is a supporting attachment too. */
const isPaper = hit =>
  hit.role !== 'act' && hit.kind !== 'guardian_signature' && !isFee(hit);

const isLabel = ({hasBlank, text, paragraph}) =>
  text.endsWith('?') ||
  ((hasBlank || text.endsWith(':')) && paragraph.marker !== 'bullet');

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
 * The proofs that one sentence asks for, at most one of each kind, as
 * `{kind, likelihood, rank, from, to, unlessClaim}`. `heading` heads the list that
 * the sentence is in.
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
  const says = contextOf(sentence, heading);
  const isListed = Boolean(heading) && !isLabel(sentence);
  const best = new Map();

  proofs.forEach(hit => {
    const {role, from, to} = hit;
    const asked = howAsked(hit, sentence, isListed);
    const isAsked = asked > 0;
    if (
      (NEEDS_ASKING.has(role) && !isAsked) ||
      isSilenced({hit, sentence, heading, isAsked, page})
    ) {
      return;
    }
    const likelihood = likelihoodOf({hit, sentence, says, isListed, page});
    const rank = rankOf({hit, likelihood, asked, says, length: words.length});
    const isAttached = isPaper(hit) && isAsked && !says.later;
    const unlessClaim = mayBePayout(hit, sentence);
    const kinds = isAttached ? [hit.kind, SUPPORTING] : [hit.kind];
    kinds
      .filter(kind => rank > (best.get(kind)?.rank ?? 0))
      .forEach(kind =>
        best.set(kind, {kind, likelihood, rank, from, to, unlessClaim}),
      );
  });
  return [...best.values()];
};
