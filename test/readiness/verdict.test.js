import {isChecked, isUnclear, needsReadyConfirm} from 'readiness';
import {assess, markOf, pageOf} from './support';

const pagesIn = (...states) =>
  states.map((readState, index) =>
    pageOf('', {
      id: `p${index + 1}`,
      readState,
      ...(readState === 'pending' && {findings: null}),
    }),
  );

describe('the score', () => {
  test('is shown line by line', () => {
    expect(
      assess('Send a receipt. A utility bill is accepted. Signature:'),
    ).toMatchObject({
      readinessScore: 40,
      missingCount: 2,
      possibleCount: 1,
      scoreLines: [
        {code: 'likely', kind: 'receipt', points: -15},
        {code: 'likely', kind: 'supporting_attachment', points: -15},
        {code: 'possible', kind: 'proof_of_address', points: -7},
        {code: 'signature', points: -20},
        {code: 'fields', count: 1, capped: false, points: -3},
      ],
    });
  });

  test.each([
    [10, false],
    [11, true],
  ])('%i fields cost 30', (count, capped) => {
    expect(assess('Name:\n'.repeat(count)).scoreLines).toEqual([
      {code: 'fields', count, capped, points: -30},
    ]);
  });

  test('stops at 0', () => {
    const text =
      'Sign each page. Attach proof of payment, a receipt, a utility bill and photo ID.';
    expect(assess(text).readinessScore).toBe(0);
  });
});

describe('attachment confidence', () => {
  const resolved = [{kind: 'receipt', state: 'dismissed'}];

  test.each([
    ['no predictions', 'Hello.', {}, 'high'],
    [
      'all resolved, with a file',
      'A receipt helps.',
      {predictions: resolved, attachmentCount: 1},
      'high',
    ],
    [
      'all resolved, with no file',
      'A receipt helps.',
      {predictions: resolved},
      'medium',
    ],
    ['some resolved', 'Send a receipt.', {predictions: resolved}, 'medium'],
    ['only possible ones open', 'A receipt helps.', {}, 'medium'],
    ['likely ones open', 'Send a receipt.', {attachmentCount: 1}, 'low'],
    ['no text', [], {pages: pagesIn('unclear')}, 'low'],
  ])('%s', (_, text, changes, level) => {
    expect(assess(text, changes).attachmentConfidence).toBe(level);
  });
});

describe('reading', () => {
  test.each([
    [['pending', 'pending'], 'pending', 'reading', false],
    [['unclear', 'pending'], 'running', 'reading', false],
    [['read', 'read'], 'done', 'ready', true],
    [['read', 'unclear'], 'partial', 'unclear', true],
    [['unclear', 'unclear'], 'failed', 'unclear', false],
  ])('%j is %s', (states, ocrState, step, checked) => {
    const verdict = assess([], {pages: pagesIn(...states)});
    expect(verdict).toMatchObject({ocrState, nextStep: {step}});
    expect(isChecked(verdict)).toBe(checked);
    expect(needsReadyConfirm(verdict)).toBe(!checked);
  });

  test('a form that was never read does not look ready', () => {
    const pages = [pageOf('', {readState: 'unclear', markedFine: true})];
    expect(assess([], {pages})).toMatchObject({
      nextStep: {step: 'unread'},
      suggestedStatus: null,
    });
  });

  test.each([
    [19, 1, true],
    [20, 0.4, false],
    [20, 0.39, true],
  ])(
    '%i characters at confidence %d are unclear: %s',
    (length, confidence, expected) => {
      expect(isUnclear({text: ` ${'a'.repeat(length)}\n`, confidence})).toBe(
        expected,
      );
    },
  );

  test.each([
    [59, true],
    [60, false],
  ])('a score of %i needs the confirm: %s', (readinessScore, expected) => {
    expect(needsReadyConfirm({ocrState: 'done', readinessScore})).toBe(
      expected,
    );
  });
});

test('each next step can be finished, until the form looks ready', () => {
  const page = pageOf(
    'Attach a receipt and photo ID. A utility bill is accepted.\nSignature:',
  );
  const blurred = pageOf('', {id: 'p2', readState: 'unclear'});
  const form = {pages: [page, blurred]};
  const nextStep = () => assess([], form).nextStep;

  expect(nextStep()).toEqual({step: 'unclear', count: 1, pageId: 'p2'});
  blurred.markedFine = true;
  expect(nextStep()).toEqual({step: 'sign', pageId: 'p1'});
  form.annotations = [markOf('signature')];
  expect(nextStep()).toEqual({step: 'attach', kind: 'id_copy'});
  form.predictions = ['id_copy', 'receipt', 'supporting_attachment'].map(
    kind => ({kind, state: 'attached'}),
  );
  expect(nextStep()).toEqual({step: 'review', count: 1, pageId: 'p1'});
  page.fineFields = page.findings.fields.map(field => field.key);
  expect(assess([], form)).toMatchObject({
    nextStep: {step: 'ready'},
    possibleCount: 1,
    suggestedStatus: 'ready_to_submit',
  });
});

test('waiting for attachments is suggested when only proofs remain', () => {
  expect(assess('Send a receipt.').suggestedStatus).toBe('waiting_attachments');
  expect(assess('Send a receipt. Name:').suggestedStatus).toBeNull();
  expect(assess('Send a receipt and sign.').suggestedStatus).toBeNull();
});
