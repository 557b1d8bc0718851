/* Words that name and file a form. text/phrases.js gives the notation. */
export const TITLE_WORDS = {
  formWord: [
    'form|application|claim|request|registration|enrolment|enrollment|consent|waiver|release|declaration|affidavit|petition|authorization|authorisation|agreement|questionnaire|permit|permission|slip|voucher|election|designation|nomination|renewal|report|certificate|motion',
    'action|care plan',
    'notice|letter|statement|record|bill of',
  ],
  issuerWord: [
    'department|ministry|office|council|court|university|college|school|academy|association|society|bank|inc|ltd|llc|limited|commonwealth|government',
    'state|county|city of',
  ],
  notTitle: [
    'use only',
    'office|official use',

    'omb|po|tel|fax|phone|please|you',
    '^ page|section|part|step|note|instruction|important|warning|if|this|use|i|we|mail|return|send|complete|date|name',
    '^ form approved|no|number',
    '^ street|mailing|home address',
    '^ application|registration|claim|permit no|number|date|id|fee',
  ],
};

/** Words that point to each built-in category. Earlier ones win a tie. */
export const CATEGORY_WORDS = {
  Reimbursement: [
    'reimbursement|reimburse|reimbursed',
    'expense report|voucher',
    'travel|mileage claim',
  ],
  Insurance: [
    'insurance|insurer|insured|policyholder|medicare',
    'policy number|no|holder',
    'beneficiary designation',
  ],
  School: [
    'school|student|pupil|scholarship|tuition|admission|college|kindergarten|classroom',
    'field trip',
  ],
  Medical: [
    'patient|physician|medication|allergy|medical|clinic|doctor|symptom|diagnosis|immunization|immunisation',
  ],
  Family: [
    'birth|marriage|death certificate|record',
    'vital record',
    'custody|adoption|guardianship|divorce|childcare|daycare',
  ],
  Claim: ['claim|claimant|rebate|refund|warranty'],
  Admin: [
    'tax|withholding|kyc|voter|vote|court|passport',
    'driver|driving license|licence',
    'identification|identity card',
    'change of name|address',
    'know your customer',
  ],
  Application: ['application|membership'],
};
