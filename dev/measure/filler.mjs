const SENTENCES = [
  'Complete every section in black ink and return the form within # days.',
  'You must attach a copy of your photo ID and the receipt for claim #.',
  'If you have moved in the last # months, include a recent utility bill.',
  'We keep your details for # years and share them only as the law requires.',
  'Do not send original documents, as office # cannot return them to you.',
  'Payment will be made to your bank account after # working days.',
  'Reference #: ______________________    Date of birth: ______________',
  'The following people may apply under rule # of the scheme for members.',
  'Each decision is reviewed by a panel of # and explained in writing.',
  'Name of dependant #: ___________________________________________',
];
const LINES = 40;

/** A full page of form-like text. The same number gives the same page. */
export const fillerPage = number =>
  Array.from({length: LINES}, (_, line) => {
    const mixed = Math.imul(number * LINES + line + 1, 2654435761) / 256;
    const pick = Math.floor(Math.abs(mixed));
    return SENTENCES[pick % SENTENCES.length].replace('#', pick % 99991);
  }).join('\n');

export const fillerPages = count =>
  Array.from({length: count}, (_, number) => fillerPage(number));
