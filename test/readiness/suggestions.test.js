import {suggestCategory, suggestTitle} from 'readiness';
import {lineAt} from './support';

const BODY = [0.5, 0.55, 0.6, 0.65, 0.7].map(y =>
  lineAt('Write clearly in black ink.', 0.1, y),
);

/** Headings as [text, height], set one under the other above the body text. */
const titleOf = headings => {
  let y = 0.02;
  const lines = headings.map(([text, h]) =>
    lineAt(text, 0.1, (y += h * 1.2), h),
  );
  return suggestTitle([...lines, ...BODY]);
};

test.each([
  [
    'Dental Claim Form',
    [
      ['Larkfield Mutual', 0.026],
      ['Dental Claim Form', 0.02],
    ],
  ],
  ['HSA Request for a New ID Card', [['HSA REQUEST FOR A NEW ID CARD', 0.02]]],
  [
    'Application for a Garden Plot',
    [
      ['Application for a', 0.02],
      ['Garden Plot', 0.02],
    ],
  ],
  [
    'Claim Form',
    [
      ['C L A I M', 0.02],
      ['F O R M', 0.02],
    ],
  ],
  [
    'Trip Permit',
    [
      ['Form 12', 0.02],
      ['For Official Use', 0.02],
      ['Trip Permit', 0.016],
    ],
  ],
  ['Summer Fun Run', [['Summer Fun Run', 0.03]]],
  [
    null,
    [
      ['ee Bi ~wal', 0.04],
      ['Name:', 0.02],
    ],
  ],
  [null, [['Attach a copy of photo ID and a receipt.', 0.014]]],
])('the title is %j', (title, headings) => {
  expect(titleOf(headings)).toBe(title);
});

test('a long title is cut between words, and an empty page has none', () => {
  expect(titleOf([[`Application ${'Garden '.repeat(25)}`, 0.03]])).toBe(
    `Application${' Garden'.repeat(15)}`,
  );
  expect(suggestTitle([])).toBeNull();
});

test.each([
  ['Reimbursement', 'Claim for Reimbursement', ''],
  ['Insurance', 'Claim Form', 'Policy number'],
  ['Claim', 'Rebate Application', ''],
  ['School', 'Application for Admission', ''],
  ['Medical', null, 'Patient, doctor, allergies, medication and symptoms'],
  ['Family', 'Birth Certificate Request', ''],
  ['Admin', 'Change of Address', ''],
  ['Application', 'Rental Application', 'Are you a student?'],
  [null, 'Form', 'Name of school'],
])('the category is %j for %j', (category, title, text) => {
  expect(suggestCategory({title, text})).toBe(category);
});
