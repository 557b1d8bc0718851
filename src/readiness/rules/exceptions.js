/* What is no request. proofs/silence.js applies these; text/phrases.js gives the notation. */
const SEND =
  'attach|enclose|include|submit|provide|send|bring|mail|upload|staple|supply|return|show';
const SHEET = 'sheet|page|paper|list|piece';
const EXTRA =
  'additional|separate|extra|another|continuation|second|blank|more';
const FACTS =
  'information|detail|name|number|description|answer|reason|service|care|treatment';
const QUALIFIER =
  'a|an|the|your|this|any|all|following|full|brief|detailed|complete|accurate|false|more|further|additional|requested|required|contact|personal|medical|insurance|bank|phone';

export const EXCEPTIONS = {
  /** Hides every shorter phrase inside it. */
  otherMeaning: [
    // Receiving something.
    'date|time|day|week|month|method|acknowledgement|acknowledgment|confirmation|notice|proof of the? receipt',
    'upon|on|after|in|before|from|pending receipt',
    'prior to receipt',
    'acknowledge|acknowledged|acknowledging|confirm the? receipt',
    'receipt of|by|confirmation',
    'return|read|delivery|gross|tax|business|temporary receipt',
    'we|will .. send|issue|provide|email|mail|receive you? a|an|the|your? receipt|invoice|copy?',
    'receipt|invoice will be issued|sent|emailed|mailed|provided|given',
    'receipt|invoice is|are issued|sent|emailed|mailed',
    'is not? your|an receipt|invoice ^',
    'is|as your receipt',
    'receipt|invoice will|to follow',
    'invoice me|us',
    'be invoiced',
    'send|mail|email invoice to ^',
    // Money that is not paid with the form.
    'monthly|weekly|loan|mortgage|rent|house|car|support|benefit|insurance|pension|annuity|disability|interest|assistance|alimony|tax|rebate|claim|non|co|late|over|down|future|advance|lump|sum|direct|electronic|stop payment',
    'responsible|responsibility|liable .. for .. payment',
    'receive|receiving|received|request|requesting|authorize|authorise|assign|delay|deny|obtain|issue|withhold .. payment',
    'treatment payment',
    'no refund',
    'guarantee|term of payment',
    'detail|day|week|approved|approval for payment',
    'payment ... time of service|visit|treatment',
    'payment is|are made every|weekly|monthly|by|to|within',
    'a|the|your|and|by|with background|credit|record|police|reference check',
    'a|the|and check box|mark|the|all|one|that|if|your',
    // Names that only look like papers.
    'member|employee|student|tax|taxpayer|email|mail|user|login|customer|policy|group|provider|plan|subscriber|case|claim|employer|client|patient|vehicle|transaction|application|account|participant|vendor id|identification',
    'this|these document|certificate|affidavit|attestation',
    'request|obtain|receive|received|given|get|make|print .. copy of?',
    'copy|photocopy of this',
    'your|this signed authorization|authorisation|waiver|release|agreement',
    'copy|photocopy of the completed|signed? form|application|authorization|authorisation|agreement|notice|consent|release|request',
    'satisfactory evidence of? identification|identity?',
    'change|update .. id|identity document',
    'photo|photograph release|consent|permission|policy',
    'file|filed|filing .. tax return',
    'identification of',
    'evidence of identification which',
    'send|mail|email|give you',
    'this letter|lease|estimate',
    'prescription medicine|medication|drug',
    'prescription and|or over|non',
    'match|matches|appear|shown|printed .. your photo? id',
    'appear|shown|printed on your .. identity document',
    'send|release|transfer|forward my|our medical|dental|health? record',
    'copy of .. can|may be obtained|downloaded|found|viewed',
    'number|no of certified? copy',
    'witness to|of the? accident|incident',
    'name of witness to|of the? accident|incident',
    // Verbs that order no paper.
    `provide|include|submit|supply|furnish|send us|with? with? ${QUALIFIER}? ${QUALIFIER}? ${QUALIFIER}? ${FACTS}`,
    `provide|include|submit a|an ${QUALIFIER}? explanation`,
    'may|which|that|this|these|could|fee|cost|expense|example include',
    'see|refer|per|read|in|on to? the? attached|enclosed',
    'required field|information',
    'yes no',
    'if|sl|sr|serial no',
    'if|as|where|when required',
    'will be sent|provided|mailed',
    'liability .. attach',
    'tag|decal|sticker|permit must|should|shall be attached',
    // Signs that are no signatures.
    'sign|signs|signed|signing up|out|language|onto|into',
    'sign|signed|signing in to|at|sheet|with|using',
    'warning|vital|stop|dollar|yard|call|clinical|traffic sign|signs',
    'first|early|any|all|no|the|road|street|posted|show|shows|showed|showing signs',
    'the|of first sign',
    'sign|signs and|or? symptom',
    'symptom and|or? signs',
    'signs of',
    'sign of illness|infection|injury|damage|abuse|distress|a|an',
    'parent|guardian .. sign .. in and|or out',
  ],

  /** Straight after a paper's name, asks for a fact from it instead. */
  detail: [
    'number|no|num|nos|date|expiry|expiration|exp|state|detail|holder|type|amount|total|name|information|info|status|method|option|plan|schedule|term|history|policy|waiver|structure|mode|frequency|office|agency|service|application|fee|issue|country|class|member',
  ],

  refuseNext: [
    `not|never|dont to? ${SEND}|accept|require|need`,
    `not|dont need|have|required|necessary to ${SEND}|sign|pay|be`,
    'no need to|for',
    'cannot|cant accept',
    'no .. is|are? required|needed|necessary',
    'no fee|payment|receipt|charge|document',
    'no credit|deposit .. statement|slip',
    '^ keep|retain|save',
    'should|must|to|please also|always? keep|retain',
    'unacceptable',
    'not sufficient|acceptable',
  ],
  refusePrevious: [
    'not|never|longer be? required|needed|necessary|accepted|acceptable|sufficient|valid|allowed|considered',
    'cannot be accepted|used',
    'need|should|must not be? attached|enclosed|submitted|sent|included|provided|sign',
    'do|does not qualify|count',
    'is|are waived|insufficient|unacceptable|unnecessary',
  ],
  /** Ends the reach of a refusal. */
  turn: ['but|instead|however|please|only|just', `and ${SEND}`],
  /** Turns a refusal into a demand. */
  without: [
    'without|unless',
    `if .. not|dont ${SEND}`,
    'that|which do|does not',
    'if .. not attached|enclosed|included|provided|submitted',
  ],

  spareSheet: [
    `${EXTRA} .. ${SHEET}`,
    'more|additional|extra|insufficient|enough space|room',
    `attach a? ${SHEET}`,
  ],

  /** Papers that may be wanted at some later stage. */
  later: [
    'upon|on request|demand',
    'if|when|as requested|asked',
    'may|might .. ask|asked|request|requested|contact',
    'may|might be? required|need|require you? to',
    'agree|undertake|promise to provide|furnish|submit|supply|produce',
    'right to request|require|ask',
    'you may|can request|ask',
    'i|we .. understand ... provide|submit|furnish',
    'i|we must|will|shall provide|furnish|produce',
    'i|we hereby? authorize|authorise',
    'i|we will|may be required',
    'i|we agree that',
    'if|when|once hired',
    'may|might require additional|further|other',
  ],

  boilerplate: [
    'paperwork reduction',
    'privacy act',
    'burden estimate',
    'omb control',
    'knowingly|defraud|fraudulent|fraudulently|imprisonment|unlawful|felony|misdemeanor|prosecution',
    'indemnify|indemnified|indemnity',
    'debt collection',
    'routine use',
    'as valid|effective as the original',
  ],

  /** The applicant's own undertaking, where an everyday word asks for nothing. */
  promise: [
    'i|we .. agree|understand|certify|declare|undertake|promise|acknowledge|confirm|accept|will|shall',
  ],

  /** What the issuer will do, which asks for nothing unless it speaks of a need. */
  issuerWill: ['^ we will|shall'],

  /** On a page that speaks of these, a passing "payment" is made to the user. */
  income: ['claim|refund|beneficiary|benefit|income|loan|salary|wage'],
  /** A page with one of these tells how a clinic bills, and takes no fee with the form. */
  billing: [
    'missed|broken appointment',
    'no show fee',
    'copay|copayment',
    'your insurance company|carrier',
    'time of service',
  ],
  /** A page that names one of these takes money from the user. */
  charge: [
    'membership|registration|entry|application|annual|course|permit fee|dues|subscription',
  ],
  /** A page that is about these takes no fee: its cheques go to the user. */
  payout: [
    'reimbursement|reimbursed|rebate|payee|claimant',
    'your|this|of claim',
    'claim|expense form|report|voucher',
    'check|cheque|refund|payment request|requisition',
    'fee waiver|exemption|deferral',
    'waiver|exemption|deferral of|from .. fee',
    'direct deposit|credit',
  ],

  /** Sentences in which a kind's everyday words are about something else. */
  'not:payment_proof': [
    'waive|waived|unable|refund|refunded|reimbursed|reimbursement|reimburse|payee|attorney',
    'payment|check|cheque will|shall be made|issued|sent|mailed|paid|deposited|credited',
    'payment .. to you|me',
    'check .. bank statement',
    'check ... name and address',
    'void|voided',
    'direct deposit',
    'late fee',
    'charge you',
    'past due',
    'collection',
  ],
  'not:signed_supporting_page': [
    'completed|filled .. by the? patient|applicant|member|claimant|insured .. or',
    'amendment|correction|alteration ... countersigned',
  ],
  'not:guardian_signature': [
    'pet parent',
    'no one under 18',
    'children|dependent|dependant|beneficiary|occupant|sibling|people|nominee|household|number ... under 18',
  ],
};
