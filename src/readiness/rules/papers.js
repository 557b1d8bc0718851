/*
 * The papers that forms ask for, by kind. text/phrases.js gives the notation.
 *
 *   named   a proof by its very name: counts wherever it stands
 *   paper   a document that forms also merely talk about: counts when asked for
 *   vague   a word that is only sometimes a document: counts right after an order
 *   money   a fee, which is no supporting attachment: counts when asked for
 *   way     a heading for ways to pay: counts on a page that charges a fee
 *   loose   an everyday word: counts when asked for, or in a plain sentence
 *   act     wording that is a request in itself
 */
import {ATTACHMENTS} from './attachments';
import {PAYMENTS} from './payments';
import {OWNER, PROOF} from './terms';

const IDENTITY = 'id|identity|identification';
const HOME = 'address|residence|residency|domicile|occupancy';
const LICENCE = 'license|licence|lic';
const SHOWING =
  'showing|shows|show|confirming|verifying|proving|bearing|verify|confirm|prove|establish|establishing';

export const PAPERS = {
  id_copy: {
    named: [
      `photo|photographic|picture|pictured ${IDENTITY}`,
      `${IDENTITY} proof`,
      `${IDENTITY} and|or? ${HOME} proof`,
      `${PROOF} of ${OWNER}? age|name? and|or? ${IDENTITY}`,
      `government|govt|state issued photo|picture? ${IDENTITY}`,
      `form|piece of valid|acceptable|personal|current? ${IDENTITY}`,
      `valid|acceptable ${IDENTITY}`,
      `100 point of? ${IDENTITY}|check`,
      'kyc document',
      `must|to prove ${OWNER} identity`,
      'must verify|confirm|establish your identity',
      'officially valid document',
    ],
    loose: [`${IDENTITY} document|documentation`],
    paper: [
      'id|identification',
      `${IDENTITY} card`,
      'passport',
      `driver|driving ${LICENCE}|permit`,
      'social security card',
      'ssn|ss|sin card',
      'green|military|citizenship|pr|pan|voter|election|oci card',
      'resident|residence card|permit',
      'work|employment|dependant permit|pass',
      'aadhaar|aadhar|adhar|adhaar|nric|fin|ic|cnic|mykad',
      'certificate of us? naturalization|naturalisation|citizenship',
      'naturalization|naturalisation|citizenship certificate',
      'document ... prove|proving|establish|establishing .. identity',
    ],
  },

  proof_of_address: {
    named: [
      `${PROOF} of ${OWNER}? . ${HOME}`,
      `${PROOF} of .. and|or . ${HOME}`,
      `${HOME}|residential proof`,
      'residency document|documentation',
      `${PROOF} that|of? where? you|they currently? live|reside`,
    ],
    loose: ['utility bill'],
    paper: [
      'council tax bill|statement|letter',
      'utility statement|account',
      'rates notice|bill',
      'electricity|gas|water|electric|phone|telephone|power|energy|hydro|cable|landline bill',
      `verification|confirmation of ${OWNER}? current|home? ${HOME}`,
      `${HOME} verification`,
      'tenancy|lease|rent agreement',
      'ration card',
      'domicile|residence|residential certificate',
      `document|statement|letter|bill|mail|following .. ${SHOWING} ${OWNER} .. ${HOME}`,
      `document|statement|letter|bill dated|issued ... ${SHOWING} ${OWNER} .. ${HOME}`,
      `document|documentation|statement|lease|deed|bill .. ${SHOWING} residence|residency|domicile`,
      'document|something|mail|bill with your name and current? address',
    ],
  },

  receipt: {
    named: [`${PROOF} of purchase|expense|expenditure`],
    loose: ['receipt|invoice'],
    act: ['no receipt no'],
    paper: [
      'itemized|itemised|detailed .. bill|billing',
      'itemized|itemised statement|account',
      'original|final|medical|hospital|pharmacy|repair|vet|hotel|paid|main|doctor|supporting|relevant|dental|funeral|purchase|chemist bill',
      'bill in original',
      'bill|voucher enclosed|attached',
      'a|original|all|attach|enclose|submit receipt of',
      'official tax receipt',
      'hotel|lodging folio',
      'folio from',
      'billing statement',
      'vet|doctor|dental|hospital account',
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

  payment_proof: PAYMENTS,
  supporting_attachment: ATTACHMENTS,
};

/** Proofs that a category makes possible, whatever the form says. */
export const CATEGORY_DEFAULTS = new Map([
  ['reimbursement', ['receipt']],
  ['insurance', ['receipt']],
]);
