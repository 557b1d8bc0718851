import {predicted} from '../support';

const SHORT_NAMES = {
  id_copy: 'id',
  proof_of_address: 'address',
  receipt: 'receipt',
  payment_proof: 'payment',
  guardian_signature: 'guardian',
  supporting_attachment: 'papers',
  signed_supporting_page: 'signed',
};

// Enough other wording that the page counts as a full one.
export const REST_OF_PAGE = 'Write clearly in black ink.\n\n'.repeat(12);

const kindsIn = text =>
  Object.keys(predicted(REST_OF_PAGE + text))
    .map(kind => SHORT_NAMES[kind])
    .join(' ');

/** Tests rows of a wording and the kinds that it asks for on a full page. */
export const table = (name, rows) =>
  describe(name, () => {
    test.each(rows)('%s', (text, kinds) => {
      expect(kindsIn(text)).toBe(kinds);
    });
  });
