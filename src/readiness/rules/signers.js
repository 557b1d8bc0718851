/* Signatures that someone other than the applicant gives. papers.js explains the groups. */
import {PARENT} from './terms';

const SIGNATURE = 'signature|sign|sig';
const CHILD = 'child|children|son|daughter|ward|minor';
const CONSENT = 'consent|permission|authorization|authorisation|approval';
const STATEMENT = 'declaration|undertaking|certification|attestation';
const A = 'a|an|the|your|their|his|her|my|one|both|each';

const CLINICIAN =
  'doctor|physician|practitioner|dentist|prescriber|veterinarian|vet|gp|optometrist|pharmacist|therapist|surgeon|provider|examiner|psychologist|clinician|pediatrician|paediatrician|psychiatrist|midwife|veterinary';
const OFFICIAL =
  'employer|supervisor|principal|headteacher|headmaster|teacher|counselor|counsellor|advisor|adviser|dean|landlord|manager|hod|leader|scoutmaster|pastor|priest|coach|installer|caseworker|headmistress|professor';
const BACKER =
  'witness|notary|guarantor|cosigner|surety|referee|sponsor|countersignatory|introducer|proposer|seconder|certifier';
const OTHER = `${CLINICIAN}|${OFFICIAL}|${BACKER}`;
const OFFICE_HOLDER =
  'gazetted|medical|health|healthcare|school|department|dept|budget|social|case officer|official|professional|chair|head|holder|worker';
const SIGNED_PAPER =
  'declaration|statement|letter|affidavit|consent|authorization|authorisation|waiver|release|attestation|undertaking|note|agreement|certification';

export const SIGNERS = {
  guardian_signature: {
    loose: ['under 18'],
    act: [
      `${PARENT} 1|2? ${SIGNATURE}|initial`,
      `${PARENT} or|and .. signature`,
      `${PARENT} name and? signature`,
      `${SIGNATURE} of|by|from .. ${PARENT}`,
      `signature of ... or ${A}? legal? ${PARENT}`,
      `signature|signed ${PARENT}`,
      `signed|countersigned|cosigned|completed .. by .. ${PARENT}`,
      `${PARENT} ... must|should|shall|to|please|also|may also|co? sign|countersign|cosign`,
      `${PARENT} ... must|should|please .. and sign`,
      `${PARENT} ${CONSENT}|${STATEMENT}|agreement|waiver|release|acknowledgement|acknowledgment`,
      `${CONSENT} of|from|by ${A}? legal? ${PARENT}`,
      `${STATEMENT} .. by|of .. ${PARENT}`,
      `${CONSENT} for|to my|our ${CHILD}`,
      `give|grant|allow|permit|authorize|authorise my|our ${CHILD}`,
      `my|our ${CHILD} .. has my? permission`,
      `i|we . agree|happy|willing to|for my|our ${CHILD}`,
      `i|we .. the|a undersigned|legal? ${PARENT} .. of`,
      `undersigned ${PARENT}`,
      'care giver signature',
      `^ i|we ${PARENT} .. of`,
      `^ ${PARENT} .. if .. under .. 18 ^`,
      `am|are the legal? ${PARENT} .. of`,
      `as the|a? legal? ${PARENT} ... i|we`,
      `signature .. or ${A}? legal? ${PARENT}`,
      'signature ... if .. minor',
      'signature ... if .. under .. 18',
      `signature .. thumb impression of .. ${PARENT}`,
      `${CONSENT} for|to the above|below? named|mentioned? ${CHILD}|student|pupil|camper|youth`,
      `give|grant my|our? ${CONSENT} for to attend|participate|take|go|travel`,
      `i|we .. like|want|wish my|our ${CHILD} to`,
      `^ my|our ${CHILD} . may`,
    ],
  },

  signed_supporting_page: {
    named: [
      'signed declaration',
      `notarized|notarised .. ${SIGNED_PAPER}`,
      'letter of medical necessity',
      'letter of recommendation|reference',
      'recommendation|reference letter',
    ],
    paper: [
      `signed|sworn and? dated|written? ${SIGNED_PAPER}`,
      'an|original affidavit',
      '^ affidavit',
      'affidavit from|signed',
      'attestation form|letter|from',
      'employment|employer|signed attestation',
      'noc',
      `written ${CONSENT} from|of .. ${OTHER}|owner`,
      `reference|referral from .. ${OTHER}`,
      'signed code of conduct',
      `signed ${OTHER}? permission`,
      'two|three|2|3 recommendation',
      'statutory declaration',
      `letter of ${CONSENT}|support|authority|undertaking`,
      'consent|permission|authorization|authorisation letter',
      'no objection certificate|letter',
      `letter|note|statement|certification|certificate|recommendation .. from|by .. ${OTHER}`,
      `${CLINICIAN}|employer letter|note|statement|certification|certificate`,
      'statement .. certified|signed by',
    ],
    act: [
      'sign|initial|signed|signature .. each|every|all|both page|sheet',
      'each|every|all page|sheet .. signed|initialed|initialled',
      `${OTHER} . signature|sig`,
      `${OTHER} stamp|seal`,
      'bank|banker certification|endorsement',
      `${OTHER} name|stamp|seal and signature`,
      `${SIGNATURE} and|with? seal|stamp|date? of .. ${OTHER}`,
      `signature .. of the? company|school|employer|certifying|hospital|medical|bank official|representative|authority|officer`,
      'signature .. of the? head of',
      'signature of .. household member',
      `signed|countersigned|certified|endorsed|witnessed|completed|filled .. by .. ${OTHER}|hospital`,
      `${OTHER} .. must|should .. sign|countersign`,
      `${OTHER} . to sign|countersign|complete`,
      `have|ask|get ${A} .. ${OTHER} .. sign|complete|fill`,
      `${STATEMENT} of|by the? ${OTHER}`,
      `${CLINICIAN}|employer ${STATEMENT}`,
      `presence|front of ${A}|two? .. witness|witnesses|notary`,
      'signature of . witnesses',
      '^ witness 1|2|name? ^',
      'witnessed by',
      '^ seconded by',
      'name of witness',
      'notary public|seal|stamp',
      'be notarized|notarised|witnessed|countersigned',
      'have|get .. notarized|notarised|witnessed|countersigned',
      'sworn|subscribed|affirmed|declared|acknowledged ... before me',
      'my commission expires',
      'justice of the peace',
      'commissioner for|of oath',
      'signature of . reference',
      `attending ${CLINICIAN} statement|report`,
      'signatory of the? employer',
      'proposed|seconded|recommended by signature',
      'co signer|maker signature',
      'signature of the? co signer|maker',
      'committee chair|chairperson signature',
      `${OFFICE_HOLDER} signature`,
      `signature of .. ${OFFICE_HOLDER}`,
      `signed|certified|attested|completed .. by .. ${OFFICE_HOLDER}`,
      'signed|certified|attested|completed .. by the? head of',
      `get|have|ask ${A} ${OFFICE_HOLDER} to? sign|complete`,
      'spouse|spousal consent',
      'medallion stamp|signature|guarantee',
      'signed .. in the presence of',
      '^ supervisor|manager|advisor|adviser|principal approval ^',
    ],
  },
};

/** A person named alone, who is a signer when a bare "Signature" stands beside them. */
export const SIGNER_CAPTIONS = {
  bareLine: ['^ signature|signed|sign here? and? date? ^'],
  'signer:guardian_signature': [
    `^ ${PARENT} or? legal? ${PARENT}? full|printed? name? print|printed? ^`,
    `^ name of ${PARENT} .. ^`,
  ],
  'signer:signed_supporting_page': [`^ ${BACKER}|principal|supervisor name? ^`],
};

/** The word "sign" in the sense that makes a signature expected. */
export const SIGN_WORDS = [
  'sign|signs|signed|signing|signature|undersigned|signatory|countersign|countersigned|cosign|unsigned',
];
