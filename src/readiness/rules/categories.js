/** Proofs that a category makes possible, whatever the form says. */
export const CATEGORY_DEFAULTS = new Map([
  ['reimbursement', ['receipt']],
  ['insurance', ['receipt']],
]);

/** Words that point to each built-in category. Earlier ones win a tie. */
export const CATEGORY_WORDS = {
  Reimbursement: ['reimbursement|reimburse|reimbursed', 'expense report'],
  Insurance: ['insurance|insurer|insured|policyholder', 'policy number|no'],
  School: ['school|student|pupil|scholarship|tuition'],
  Medical: ['patient|physician|medication|allergy|medical'],
  Family: ['birth|marriage|death certificate', 'custody|adoption'],
  Claim: ['claim|claimant|rebate'],
  Admin: ['tax|kyc|voter'],
  Application: ['application'],
};
