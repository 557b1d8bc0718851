/* How forms ask. text/phrases.js gives the notation. */
import {PARENT} from './terms';

const THING =
  'a|an|the|your|this|these|one|two|all|any|original|valid|current|proof|copy|completed|it|them|form|application|payment|check|cheque|photo|id|evidence|receipt|invoice|document|documentation|supporting|itemized|itemised|certified|recent';
const FORM = 'form|application|claim|request|registration|petition|submission';

export const CUES = {
  /** Makes a proof likely even under a condition. */
  must: ['must|required|require|mandatory|compulsory'],

  /** Makes a proof likely even under a condition, and outweighs small print. */
  firm: ['attach'],

  /** Asks for the papers that follow. */
  send: [
    'attach|enclose|include|submit|provide|send|bring|upload|furnish|affix|remit|staple|append',
    'attaching|enclosing',
    `mail|post|email|fax|present|produce|show|supply|forward|lodge|return|file ${THING}`,
    'accompanied|supported by|with',
    `${FORM} .. along|together with`,
    `${FORM} with`,
    'have|has you? attached|enclosed|included',
    '^ tape|clip',
    'i|we have provided|submitted|included',
    'attached|enclosed is|are|please|herewith|find',
    'bring|send|turn|hand|mail in',
    'give|hand your',
    'please have your',
    'production|submission|presentation of',
    'verification of original',
    'substantiated|evidenced|documented by|with',
    'by sending|submitting|presenting|uploading',
    'not|dont forget your|the',
  ],

  /** Asks for the papers that came before. */
  sent: [
    'be|is|are also|hereby? submitted|provided|included|sent|presented|produced|furnished|uploaded|supplied|shown|lodged',
    'attached|enclosed',
    'must|should be stapled|taped|scanned|emailed|mailed|faxed|forwarded|affixed|pasted',
    'must|should|to accompany',
    'along|together with',
    `with this|your|the completed? ${FORM}`,
  ],

  /** Asks for the paper right beside it, without ordering. */
  copy: ['copy|photocopy|xerox|scan|scanned|attested|original'],

  /** Asks for the paper near it. */
  need: [
    'need|needed|required|require|mandatory|compulsory',
    'must have|be|show|list|contain',
    'from|for|of ... is|are required|needed',
    'no|not|cannot|denied|rejected|returned|delayed ... without',
    'without ... not|cannot|denied|rejected|returned|delayed',
  ],

  /** An order with no paper as its object. */
  order: [
    'please|kindly|should|shall also? sign|pay|initial|make|have|obtain',
    '^ sign|pay|make|initial|have|ask|obtain',
    'to be .. signed|completed|filled',
    'should be made|paid',
  ],

  condition: [
    'if|unless|optional|may|can|either',
    'where|when|as|wherever applicable|appropriate|necessary|relevant|needed|available',
    'in the? case|event of|that',
    'should you',
    '^ yes',
    'or 2|b',
    'other than',
    'applicable only|for|to',
    'only for',
    '^ for .. only',
  ],

  /** Opens a question whose answer decides whether the next sentence applies. */
  yesOrNo: ['^ do|does|did|is|are|was|were|has|have|will'],

  /** Heads a part that only some applicants fill in. */
  forSome: [
    'complete|completed|fill|filled ... only if|when|where',
    'complete|fill in|out? this section|part if',
    'only complete|fill',
    '^ section|part|step|option ... optional|applicable ^',
    'applicant|member|student|resident|minor|claim|renewal only ^',
  ],

  /** Shows that only some applicants need a parent. */
  'sometimes:guardian_signature': [
    'under|below .. 16|18|19|21|eighteen',
    'if|for .. minor',
    'less|younger than 18',
    `patient|participant|member|client|applicant|self or? legal? ${PARENT}`,
    `signature or .. ${PARENT}`,
    '18 year? of? age? or|and older|over',
  ],

  /** Shows that only some applicants need a witness. */
  'sometimes:signed_supporting_page': [
    'cannot|unable|cant to? sign',
    'complete|sign this section|part|page only? if',
    'signed|sign by|with a|an? mark|x',
    'if|when ... by mail',
  ],

  /** Points on to a list. */
  leadIn: [
    'the|of following',
    'as follows',
    'listed below',
    'document|item below',
    'these document|item',
  ],

  /** Heads a list of papers without any verb. */
  listTitle: [
    'checklist|enclosure|encl',
    'check list',
    '^ attachment|document|documentation ^',
    'required|supporting|necessary|acceptable|accepted|mandatory document|documentation|attachment|material|item',
    'document|documentation|attachment|item required|needed|enclosed|attached|submitted',
    'document|certificate|item to be? submit|submitted|attach|attached|enclose|enclosed|bring|produced|provide',
    'list of . document',
    'document list',
    'what .. to bring|send|submit|include',
    'application|admission|document|documentation|submission requirement',
  ],

  /** A line that leads to an address, not to a list. */
  address: ['to|at ^', 'following address', 'address below'],
};

const setOf = words => new Set(words.split(' '));

/** Just enough grammar to tell whether a paper is the object of a cue. */
export const GRAMMAR = {
  prepositions: setOf(
    'for in on upon to from at by about regarding after before showing listing stating itemizing',
  ),
  determiners: setOf('a an the your my our their his her any all each one two'),
  wanting: setOf('see have obtain get view copy verify pay be'),
  joiners: setOf('and or with plus including as'),
};
