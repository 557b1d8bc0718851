/* How forms ask. text/phrases.js gives the notation. */
const THING =
  'a|an|the|your|this|these|one|two|all|any|original|valid|current|proof|copy|completed|it|them|form|application|payment|check|cheque|photo|id|evidence|receipt';
const FORM = 'form|application|claim|request|registration|petition|submission';

export const CUES = {
  /** Makes a proof likely even under a condition, and asks for one beside it. */
  must: ['must|required|require|mandatory|compulsory'],

  /** Makes a proof likely even under a condition, and outweighs small print. */
  firm: ['attach|attached|attaching'],

  /** Asks for the papers that follow. */
  send: [
    'attach|enclose|include|submit|provide|send|bring|upload|furnish|affix|remit|staple|append',
    'attaching|enclosing',
    `mail|post|email|fax|present|produce|show|supply|forward|lodge|return|file ${THING}`,
    'accompanied|supported by|with',
    'along|together with',
    'have|has attached|enclosed|included',
    'attached|enclosed is|are|please|herewith|find',
  ],

  /** Asks for the papers that came before. */
  sent: [
    'be|is|are also|hereby? submitted|provided|included|sent|presented|produced|furnished|uploaded|supplied|shown',
    'attached|enclosed',
    'must|should|to accompany',
    `with this|your|the completed? ${FORM}`,
  ],

  /** Asks for the paper right beside it, without ordering. */
  copy: ['copy|photocopy|xerox|scan|scanned|attested|original'],

  /** Asks for the paper near it. */
  need: ['need|needed', 'not|cannot ... without'],

  /** An order with no paper as its object. */
  order: [
    'please|should|shall also? sign|pay|initial',
    '^ sign|pay|make|initial|have|ask',
    'to be .. signed|completed|filled',
  ],

  condition: [
    'if|unless|optional|may|can|either',
    'where|when|as|wherever applicable|appropriate|necessary|relevant|needed|available',
    'in the? case|event of|that',
    'should you',
    'other than',
    'applicable only|for|to',
    'only for',
    '^ for .. only',
  ],

  /** Shows that only some applicants need a parent. */
  ifMinor: [
    'under|below .. 16|18|19|21|eighteen',
    'if|for .. minor',
    'less|younger than 18',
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
    'list of document',
    'what .. to bring|send|submit|include',
    'application|admission|document|documentation|submission requirement',
  ],

  /** A line that leads to an address, not to a list. */
  address: ['to|at ^', 'following address', 'address below'],
};
