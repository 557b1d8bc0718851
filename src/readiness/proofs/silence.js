const LONGEST_PLAIN_SENTENCE = 14;
const SHORTEST_PLAIN_SENTENCE = 3;
const REFUSAL_REACH = 14;

const textBetween = ({text, words}, first, second) =>
  text.slice(words[first.to - 1].end, words[second.from].start);

/** Whether nothing between two hits starts a new clause or a new order. */
const inOneClause = (sentence, first, second) => {
  if (second.from - first.to > REFUSAL_REACH) {
    return false;
  }
  const between = textBetween(sentence, first, second).replace(
    /\([^()]*\)/g,
    '',
  );
  // A refusal reaches into brackets that follow it, but not out of its own.
  const bracket = first.role === 'refuseNext' ? ')' : '(';
  return (
    !between.includes(bracket) &&
    !/[;–—]| - /.test(between) &&
    !sentence.hits.some(
      ({role, from}) =>
        (role === 'turn' || role === 'must') &&
        from >= first.to &&
        from <= second.from,
    )
  );
};

const isRefused = ({hit, sentence}) => {
  const {hits, says} = sentence;
  const comesAfter = role =>
    hits.some(cue => cue.role === role && cue.from <= hit.from);
  const refusesNext = cue =>
    cue.role === 'refuseNext' &&
    cue.from <= hit.from &&
    !(hit.role === 'act' && cue.from === hit.from) &&
    inOneClause(sentence, cue, hit);
  const refusesPrevious = cue =>
    cue.role === 'refusePrevious' &&
    cue.from >= hit.to &&
    inOneClause(sentence, hit, cue);
  // "Not accepted without a receipt" asks for the receipt.
  return (
    (says.refuseNext && !comesAfter('without') && hits.some(refusesNext)) ||
    (says.refusePrevious &&
      !says.without &&
      !comesAfter('send') &&
      hits.some(refusesPrevious))
  );
};

/** "Do not send:" refuses its list. "Bring these (copies not accepted):" does not. */
const isInRefusedList = ({sentence, heading}) =>
  heading &&
  !sentence.says.send &&
  !heading.says.without &&
  !heading.text.slice(-3).includes(')') &&
  heading.hits.some(
    ({role, to}) =>
      role.startsWith('refuse') &&
      heading.words.length - to <= REFUSAL_REACH / 2,
  );

const isPaperItself = (hit, {words, hits}) =>
  words[hit.from].stem === 'proof' ||
  hits.some(
    ({role, from, to}) =>
      (role === 'send' && from === hit.from) ||
      (role === 'copy' && to < hit.from && words[to].stem === 'of'),
  );

/** "Passport or NRIC number" asks for a number, not for either paper. */
const asksForDetail = ({hit, sentence}) => {
  if (hit.role === 'act' || isPaperItself(hit, sentence)) {
    return false;
  }
  let last = hit;
  return sentence.hits.some(next => {
    const isJoined = sentence.words[last.to]?.stem === 'or';
    if (
      next.from !== last.to + (isJoined && next.kind ? 1 : 0) ||
      /[,;:(]/.test(textBetween(sentence, last, next))
    ) {
      return false;
    }
    last = next.kind ? next : last;
    return next.role === 'detail';
  });
};

const isAboutSomethingElse = ({hit, sentence}) =>
  sentence.says[`not:${hit.kind}`] && hit.role !== 'named';

const isSpareSheet = ({hit, sentence}) =>
  sentence.says.spareSheet &&
  hit.kind === 'supporting_attachment' &&
  hit.role === 'loose';

const isBoilerplate = ({sentence: {says}}) => says.boilerplate && !says.firm;

/** A proof that is named outright is still worth having at hand. */
const isForLater = ({hit, sentence: {says}, heading}) =>
  (says.later || heading?.says.later) &&
  !says.firm &&
  hit.role !== 'act' &&
  (hit.role !== 'named' || hit.kind === 'supporting_attachment');

/** Money to be sent, as against a paper that proves a payment. */
export const isFee = ({kind, role}) =>
  kind === 'payment_proof' && role !== 'named' && role !== 'paper';

/** Money that, on a claim, goes to the user instead. */
export const mayBePayout = (hit, {says}) => isFee(hit) && !says.firm;

const isPaidToUser = ({hit, sentence, page}) =>
  page.paysOut && mayBePayout(hit, sentence);

const isBilledLater = ({hit, sentence, page}) =>
  page.says.billing && isFee(hit) && !sentence.says.firm;

const hasNothingToPay = ({hit, page}) =>
  hit.role === 'way' && !page.says.charge;

const isPromisedFee = ({hit, sentence: {says}}) =>
  hit.role === 'money' && says.promise && !says.send && !says.sent;

const isDoneByIssuer = ({hit, sentence: {says}}) =>
  says.issuerWill && !says.need && hit.role !== 'named' && hit.role !== 'act';

const isBulleted = ({paragraph, words, hasBlank}) =>
  paragraph.marker === 'bullet' &&
  !hasBlank &&
  words.length <= LONGEST_PLAIN_SENTENCE / 2;

/**
 * An everyday word that nothing asks for counts in a plain sentence. On a full
 * page it also turns up in labels, questions, undertakings and small print.
 */
const isInPassing = ({hit, sentence, isAsked, page}) =>
  hit.role === 'loose' &&
  !isAsked &&
  page.isDense &&
  !(isBulleted(sentence) && hit.kind !== 'payment_proof') &&
  (!sentence.text.endsWith('.') ||
    sentence.says.promise ||
    sentence.words.length < SHORTEST_PLAIN_SENTENCE ||
    sentence.words.length > LONGEST_PLAIN_SENTENCE ||
    (hit.kind === 'payment_proof' && page.says.income));

const EXCEPTIONS = [
  isRefused,
  isInRefusedList,
  asksForDetail,
  isAboutSomethingElse,
  isPaidToUser,
  isBilledLater,
  hasNothingToPay,
  isPromisedFee,
  isDoneByIssuer,
  isSpareSheet,
  isBoilerplate,
  isForLater,
  isInPassing,
];

/** Whether a named exception says that this mention of a proof is no request. */
export const isSilenced = mention =>
  EXCEPTIONS.some(applies => applies(mention));
