import counted from './counted';
import proofs from './proofs';

const midSentence = name =>
  name.replace(/^[A-Z](?=[a-z])/, letter => letter.toLowerCase());

export default {
  reading: 'Reading…',
  notChecked: 'Not checked',
  percent: score => `${score}%`,
  minus: points => `−${points}`,
  unknown: '–',
  missing: 'Likely missing',
  signature: 'Signature',
  fields: 'Fields to review',
  confidence: 'Attachment confidence',
  confidences: {low: 'Low', medium: 'Medium', high: 'High'},
  signatureStates: {
    detected: 'Yes',
    missing: 'Not yet',
    waived: 'Elsewhere',
    unasked: 'Not asked',
    unknown: 'No',
  },
  explain: 'Shows how the score adds up',
  start: 'Every form starts at',
  scoreLines: {
    likely: ({kind}) => `${proofs.kinds[kind]}, likely`,
    possible: ({kind}) => `${proofs.kinds[kind]}, possible`,
    signature: () => 'Not signed yet',
    fields: ({count, capped}) =>
      `${counted(count, 'field')} to review${capped ? ' (30 at most)' : ''}`,
  },
  total: 'Readiness',
  totalAtFloor: 'Readiness (never below 0)',
  caveat: 'This is a guide from the text we could read. The issuer decides.',
  nextStep: 'Next step',
  steps: {
    reading: () => 'Reading…',
    unclear: () => 'Check unclear pages.',
    sign: () => 'Sign the form.',
    attach: ({kind}) => `Attach ${midSentence(proofs.kinds[kind])}.`,
    review: ({count}) => `Review ${counted(count, 'field')}.`,
    unread: () => "We couldn't read this form. Check it yourself.",
    ready: () => 'Looks ready — mark as ready to submit.',
  },
  possible: count => `${counted(count, 'possible item')} may be worth a look.`,
  inkQuestion: page => `Pen mark on page ${page}. Is it your signature?`,
  inkAnswer: (page, isSignature) =>
    `The pen mark on page ${page} is ${
      isSignature ? '' : 'not '
    }your signature.`,
  yes: 'Yes',
  no: 'No',
  onTheForm: 'On the form',
  signatureHints: {
    detected: 'The form is signed.',
    missing: 'The form asks for a signature.',
    waived: 'Signed on paper, or not yours to sign.',
  },
  sign: 'Sign in the editor',
  waive: 'Signed on paper, or not mine to sign',
  fieldsHint: count =>
    count ? `${counted(count, 'blank')} may still be empty.` : 'None left.',
  fieldsHelp:
    'Not every blank is yours to fill. Tap one to mark it fine as is.',
  fillIn: 'Fill in with the editor',
  unnamedField: 'Blank',
  fine: 'Fine as is',
  allFine: 'All fine as is',
  reviewAgain: 'Review again',
};
