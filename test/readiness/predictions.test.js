import {PROOF_KINDS, studyPage} from 'readiness';
import {assess, linesOf, pageOf, predicted} from './support';

const evidenceOf = (kind, ...form) =>
  assess(...form).predictions.find(item => item.kind === kind).evidence;
const phraseOf = ({sentence, start, end}) => sentence.slice(start, end);

describe.each([
  ['photo ID', 'id_copy'],
  ['identity document', 'id_copy'],
  ['proof of residence', 'proof_of_address'],
  ['utility bill', 'proof_of_address'],
  ['receipt', 'receipt'],
  ['invoice', 'receipt'],
  ['payment', 'payment_proof'],
  ['fee paid', 'payment_proof'],
  ['parent/guardian signature', 'guardian_signature'],
  ['under 18', 'guardian_signature'],
  ['attach', 'supporting_attachment', 'likely'],
  ['enclose', 'supporting_attachment', 'likely'],
  ['supporting documents', 'supporting_attachment'],
  ['sign each page', 'signed_supporting_page'],
  ['signed declaration', 'signed_supporting_page'],
])('"%s"', (phrase, kind, alone = 'possible') => {
  const plain = `The leaflet says ${phrase} somewhere.`;

  test(`is ${alone} in a plain sentence`, () => {
    expect(predicted(plain)[kind]).toBe(alone);
  });

  test('counts on a full page too', () => {
    expect(predicted('Write in black ink.\n'.repeat(30) + plain)[kind]).toBe(
      alone,
    );
  });

  test.each(['You must note this: %s.', '%s is required.', 'Attach %s.'])(
    'is likely in "%s"',
    pattern => {
      expect(predicted(pattern.replace('%s', phrase))[kind]).toBe('likely');
    },
  );
});

describe('likelihood', () => {
  test.each([
    ['Send a receipt.', 'likely'],
    ['Bring a receipt.', 'likely'],
    ['If you paid, send a receipt.', 'possible'],
    ['Enclose a receipt where applicable.', 'possible'],
    ['Send a drawing or a receipt.', 'possible'],
    ['You must send:\n• If you paid, a receipt', 'likely'],
    ['You must send:\n• If you paid, include a receipt.', 'possible'],
    ['Send a receipt if required.', 'likely'],
    ['You may include a receipt.', 'possible'],
    ['If you paid, attach a receipt.', 'likely'],
    ['If you paid, you must send a receipt.', 'likely'],
    ['In case of loss, send a receipt.', 'possible'],
    ['Should you pay, send a receipt.', 'possible'],
    ['Either call or (b) send a receipt.', 'possible'],
    ['For costs other than fares, send a receipt.', 'possible'],
    ['Send a receipt (applicable to fares).', 'possible'],
    ['Did you pay? Send a receipt.', 'possible'],
    ['Yes - send a receipt.', 'possible'],
    ['New members only\n\nSend a receipt.', 'possible'],
    ['Complete only if you paid.\n\nSend a receipt.', 'possible'],
    ['Fill in this section if you paid.\n\nSend a receipt.', 'possible'],
    ['Only complete this after a loss.\n\nSend a receipt.', 'possible'],
    ['Part 3 (optional)\n\nSend a receipt.', 'possible'],
    ['New members only\n\nSection 4\n\nSend a receipt.', 'likely'],
    ['New members only\n\nAttach a receipt.', 'likely'],
    ['How do I claim? Send a receipt.', 'likely'],
    ['A receipt helps. Send the invoice.', 'likely'],
  ])('%s', (text, likelihood) => {
    expect(predicted(text).receipt).toBe(likelihood);
  });

  test.each([
    'Patient/Guardian signature: ________',
    'For those younger than 18.\nGuardian signature: ________',
    'I am 18 years or older.\nGuardian signature: ________',
    'Sign this part if you are away.\nWitness: ________',
    'It may be signed with a mark.\nWitness: ________',
    'Do this when applying by mail.\nWitness: ________',
  ])('%j is a line for some people only', text => {
    expect(Object.values(predicted(text))).toEqual(['possible']);
  });

  test('a line to sign on is an order, unless it is only for some people', () => {
    expect(predicted('Guardian signature: ________')).toEqual({
      guardian_signature: 'likely',
    });
    expect(
      predicted('For swimmers below 16.\nGuardian signature: ________'),
    ).toEqual({guardian_signature: 'possible'});
    expect(
      predicted('Make a mark if you cannot sign.\nWitness: ________'),
    ).toEqual({signed_supporting_page: 'possible'});
  });
});

describe('lists', () => {
  test.each([
    ['bullets', 'Please send:\n• Passport\n• Gas bill'],
    ['numbers', 'Submit the following.\n1. Passport\n2. Gas bill'],
    ['markers set apart', 'Please send:\n(a)    Passport\n(b)    Gas bill'],
    ['misread bullets', 'Please send:\ne Passport\n« Gas bill'],
    [
      'a refusal in brackets',
      'Documents required (faxes not accepted):\n• Passport\n• Gas bill',
    ],
    ['no markers', 'Documents required\n\nPassport\n\nGas bill'],
    ['tick boxes in a row', 'Checklist\n☐ Passport ☐ Gas bill'],
    ['blanks to tick', 'What to bring\n____ Passport\n____ Gas bill'],
  ])('items take their verb from the heading: %s', (_, text) => {
    expect(predicted(text)).toEqual({
      id_copy: 'likely',
      proof_of_address: 'likely',
      supporting_attachment: 'likely',
    });
  });

  test('lists side by side keep their own headings', () => {
    expect(
      predicted('Please send:      Do not send:\n• Passport        • Receipts'),
    ).toEqual({id_copy: 'likely', supporting_attachment: 'likely'});
  });

  test('a condition in the heading holds for the items', () => {
    expect(
      predicted('If you have moved, send:\n• Gas bill').proof_of_address,
    ).toBe('possible');
  });

  test.each([
    ['refused', 'Do not send:\n• Receipts\n• Photo ID'],
    ['choices', 'Reason for asking:\n☐ Passport\n☐ Driving licence'],
    ['details', 'Provide the following information:\n• Passport\n• Phone'],
    ['past the end', '1. Please send:\n  • A reply\n2. Passport'],
  ])('items that nothing asks for: %s', (_, text) => {
    expect(predicted(text)).toEqual({});
  });

  test('papers that no rule knows are shown with their heading', () => {
    const evidence = evidenceOf(
      'supporting_attachment',
      'Enclose these documents:\n• Kennel club pedigree',
    );
    expect(evidence.map(item => item.sentence)).toEqual([
      'Enclose these documents: Kennel club pedigree',
    ]);
  });

  test('a list runs on to the next page only from the foot of a page', () => {
    const list = 'Please send:\n• Birth certificate';
    const [evidence] = evidenceOf('id_copy', [
      '\n'.repeat(45) + list,
      '• Passport',
    ]);
    expect(evidence).toMatchObject({
      page: 2,
      sentence: 'Please send: Passport',
    });
    expect(predicted([list, '• Passport']).id_copy).toBeUndefined();
  });
});

describe('lines', () => {
  test('a phrase is found across a line break and a hyphen', () => {
    const text =
      'You must attach a copy of your photo\nID. You must also send the clinic re-\nceipt.';
    expect(evidenceOf('id_copy', text).map(phraseOf)).toEqual(['photo ID']);
    expect(evidenceOf('receipt', text)[0].sentence).toBe(
      'You must also send the clinic receipt.',
    );
  });

  test('columns are read apart, in whatever order their lines come', () => {
    const lines = linesOf(
      'Please do not send us your      Always bring along your\nreceipts.                       passport.',
    );
    const pages = [
      pageOf('', {findings: studyPage({lines: lines.reverse(), widgets: []})}),
    ];
    expect(Object.keys(predicted([], {pages}))).toEqual([
      'id_copy',
      'supporting_attachment',
    ]);
  });
});

describe('evidence', () => {
  test('comes best first, once each, with its phrase, page and place', () => {
    const [best, ...rest] = evidenceOf('receipt', [
      'A receipt helps.',
      'Be brief. Attach the Invoice.',
      'Attach the invoice.',
    ]);
    expect(best).toMatchObject({
      source: 'page',
      pageId: 'p2',
      page: 2,
      sentence: 'Attach the Invoice.',
      boxes: [{x: 0.16, y: 0.05, w: 0.152, h: 0.014}],
    });
    expect(phraseOf(best)).toBe('Invoice');
    expect(rest).toMatchObject([{page: 1, likelihood: 'possible'}]);
  });

  test('kinds keep one order', () => {
    const text =
      'Sign each page. A parent must sign. Attach proof of payment, a receipt, a utility bill and photo ID.';
    expect(Object.keys(predicted(text))).toEqual(PROOF_KINDS);
  });
});

describe('beyond the pages', () => {
  test('notes and a typed title count; a suggested title does not', () => {
    expect(
      evidenceOf('id_copy', 'Hello.', {notes: 'Ring Sam\nbring photo ID'}),
    ).toMatchObject([
      {source: 'notes', page: null, sentence: 'bring photo ID', boxes: []},
    ]);
    expect(
      predicted('Hello.', {title: 'Dentist invoice', titleTyped: true}),
    ).toEqual({receipt: 'possible'});
    expect(predicted('Hello.', {title: 'Dentist invoice'})).toEqual({});
  });

  test('when reading failed, only the title and notes count', () => {
    const pages = [pageOf('Attach photo ID', {readState: 'unclear'})];
    expect(predicted([], {pages, title: 'Dentist invoice'})).toEqual({
      receipt: 'possible',
    });
  });

  test.each(['Insurance', 'Reimbursement'])(
    '%s adds a possible receipt',
    category => {
      expect(assess('Hello.', {category}).predictions).toMatchObject([
        {
          kind: 'receipt',
          likelihood: 'possible',
          triggerText: '',
          evidence: [{source: 'category'}],
        },
      ]);
      expect(
        assess('Send a receipt.', {category}).predictions[0],
      ).toMatchObject({likelihood: 'likely', triggerText: 'Send a receipt.'});
    },
  );
});
