/*
 * The papers that forms ask for, by kind. text/phrases.js gives the notation.
 *
 *   named   a proof by its very name: counts wherever it stands
 *   paper   a document that forms also merely talk about: counts when asked for
 *   money   the same for a fee, which is no supporting attachment
 *   loose   an everyday word: counts when asked for, or in a plain sentence
 *   act     wording that is a request in itself
 */
const PROOF = 'proof|evidence';
const OWNER = 'your|the|their|his|her|my|applicant|child|parent|student';
const IDENTITY = 'id|identity|identification';
const HOME = 'address|residence|residency|domicile|occupancy';
const LICENCE = 'license|licence|lic';
const SHOWING =
  'showing|shows|show|confirming|verifying|proving|bearing|verify|confirm|prove';

export const PAPERS = {
  id_copy: {
    named: [
      `photo|photographic|picture|pictured ${IDENTITY}`,
      `${IDENTITY} proof`,
      `${PROOF} of ${OWNER}? age|name? and|or? ${IDENTITY}`,
      `government|govt|state issued photo|picture? ${IDENTITY}`,
      `form|piece of valid|acceptable|personal|current? ${IDENTITY}`,
      `valid|acceptable ${IDENTITY}`,
      `100 point of? ${IDENTITY}|check`,
      'kyc document',
      `must|to prove ${OWNER} identity`,
      'officially valid document',
    ],
    loose: [`${IDENTITY} document|documentation`],
    paper: [
      'id|identification',
      `${IDENTITY} card`,
      'passport',
      `driver|driving ${LICENCE}|permit`,
      'social security card',
      'green|military|citizenship|pr|pan|voter|election|oci card',
      'resident|residence card|permit',
      'aadhaar|aadhar|adhar|adhaar|nric|fin|ic|cnic|mykad',
      'certificate of us? naturalization|naturalisation|citizenship',
      'naturalization|naturalisation|citizenship certificate',
      `document ... prove|proving|establish|establishing ${OWNER}? identity`,
    ],
  },

  proof_of_address: {
    named: [
      `${PROOF} of ${OWNER}? . ${HOME}`,
      `${PROOF} of .. and|or . ${HOME}`,
      `${HOME}|residential proof`,

      'residency document|documentation',
    ],
    loose: ['utility bill'],
    paper: [
      'council tax bill|statement',
      'rates notice|bill',
      'electricity|gas|water|electric|phone|telephone|power|energy|hydro|cable|landline bill',
      `verification of ${OWNER}? ${HOME}`,
      `${HOME} verification`,
      'tenancy|lease|rent agreement',
      'ration card',
      'domicile|residence|residential certificate',
      `document|statement|letter|bill|mail|following .. ${SHOWING} ${OWNER} .. ${HOME}`,
    ],
  },

  receipt: {
    named: [`${PROOF} of purchase|expense|expenditure`],
    loose: ['receipt|invoice'],
    paper: [
      'itemized|itemised|detailed .. bill|billing',
      'itemized|itemised statement|account',
      'original|final|medical|hospital|pharmacy|repair|vet|hotel|paid|main|doctor bill',
      'all|of|and|attach|submit|enclose the|your? bill',
      'receipt of .. purchase|expense',
      '^ bill ^',
      '^ bill and|or|for|from',
      'bill of sale',
      'explanation of benefit',
      'eob|superbill',
      'cash memo',
      'sales slip|docket',
    ],
  },

  payment_proof: {
    named: [
      `${PROOF}|confirmation of .. payment|remittance|deposit`,
      'payment|transfer|transaction proof|confirmation|slip|screenshot',
      'fee|payment|deposit|transfer receipt',
      'receipt evidencing|showing|confirming . payment',
    ],
    loose: ['payment', 'fee paid'],
    paper: [
      'cancelled|canceled check',
      'credit card statement',
      'deposit|bank|teller slip',
      'challan|counterfoil',
      'remittance advice',
      'receipt of|for the? . payment|fee',
    ],
    money: [
      'cheque',
      'your|with|and remittance',
      'with|and|plus a|an|the|your|$|all|any .. fee',
      'with|and|plus . fee',
      'with|and|plus your|full|the? payment',
      '^ fee',
      'application|registration|processing|entry|membership|filing|permit|appropriate|applicable|required|prescribed|correct|relevant fee',
      '$ .. fee',
      'a|your|the|my|personal|cashier|certified|by|with|and check',
      'check enclosed|attached',
      'money|postal|pay|cashier order',
      'demand|bank|banker draft',
      'membership|annual|your|with|and dues|subscription',
      'with|and a|your|the|$? . deposit',
    ],
    act: [
      'check|cheque|order|draft|dd ... payable to|at',
      'include|enclose|submit|send|remit|attach|mail a|the|your|all|any? . fee|deposit|dues',
      'fee|dues|deposit .. must accompany',
      'fee|dues|deposit is|are? enclosed|attached',
      'fee|dues|deposit|payment .. due|required|payable with|at .. application|registration|form|submission',
      'make|write all|your|a|the|out? check|cheque .. to|payable',
      'check|cheque .. made out? to',
      'cheque|draft|dd ... in favour|favor of',
      'amount|total|fee|payment|$ .. enclosed|remitted',
      'pay by|with .. check|cheque|cash|card|order',
      'check|cheque or money|postal order',
      'cash or by? check|cheque',
      'charge|debit my .. card',
      'application|registration|processing|entry|membership|admission|enrolment|enrollment|permit fee of|is? $|rs|inr',
      '$|rs .. application|registration|processing|entry|membership fee',
      'non refundable .. fee',
      'nonrefundable .. fee',
      'fee|dues|deposit .. must be paid|included|submitted|enclosed',
      'total fee due',
    ],
  },

  supporting_attachment: {
    named: [
      'supporting|supplementary|supportive|backup document|documentation|evidence|paperwork|material|paper',
      'documentary evidence|proof',
      `${PROOF} of ${OWNER}? income|age|birth|insurance|citizenship|enrollment|enrolment|ownership|employment|relationship|immunization|immunisation|vaccination|guardianship|eligibility`,
    ],
    loose: ['attach|enclose'],
    paper: [
      'document|documentation|paperwork|proof|evidence',
      'copy|photocopy of',
      'transcript|diploma|resume|cv|essay|portfolio|testimonial',
      'birth|marriage|death|divorce|baptism|baptismal|medical|fitness|health|disability|vaccination|rabies|insurance certificate',
      'transfer|leaving|migration|character|caste|category|income|degree|experience|school|original|relevant|all certificate',
      'certificate from',
      'certificate of birth|marriage|death|insurance|title|incorporation|completion',
      'curriculum vitae',
      'photo|photograph',
      'passport photo|photograph',
      'mark|grade|report sheet|card',
      'marksheet|payslip|paystub|passbook|prescription|deed|decree',
      'pay|salary|wage|check slip|stub',
      'bank|account|financial|income|personal|mortgage statement',
      'tax return|assessment|bill',
      'notice of assessment',
      'court|custody|adoption order|paper',
      'medical|immunization|immunisation|vaccination|vaccine|shot|school|academic|vet|veterinary record',
      'police|medical|lab|laboratory|accident|investigation|school|inspection report',
      'discharge summary|paper',
      'insurance|medicare|medicaid|concession|health id? card',
      'void|voided|blank check|cheque',
      'cancelled|canceled cheque',
      'cover|covering|award|offer|acceptance|admission|denial|approval letter',
      'letter of acceptance|offer|admission|administration|intent',
      'a letter of|from',
      'site|floor|plot plan',
      'written|repair|itemized|itemised estimate|quote|quotation',
      'boarding pass',
      'a|an . waiver|consent|release|medical|health form',
      'power of attorney',
      'addressed stamped? envelope',
    ],
    act: [
      'affix|paste|staple|stick|glue ... photo|photograph',
      'affix|paste .. passport',
      'passport|stamp size|sized|style .. photo|photograph|picture',
      'must|should|shall also? be attached|enclosed',
      'must|should accompany this|the|your .. form|application|claim|request',
      'i|we have|am|are attached|enclosed|attaching|enclosing',
      'to be attached|enclosed',
      'form|application along|together with a|an|the|your',
      'must|should also? be submitted|included|provided|sent|filed|lodged along|together? with this|the|your',
      'size photo|photograph',
      '^ photo|photograph here? ^',
      '^ recent|passport|applicant|student|candidate|child . photo|photograph here? ^',
      '^ copy|photocopy of',
      'document required|checklist|enclosed|attached',
    ],
  },
};

/** Proofs that a category makes possible, whatever the form says. */
export const CATEGORY_DEFAULTS = new Map([
  ['reimbursement', ['receipt']],
  ['insurance', ['receipt']],
]);
