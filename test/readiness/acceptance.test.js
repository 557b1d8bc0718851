import {needsReadyConfirm} from 'readiness';
import {assess, markOf, pageOf, predicted} from './support';

const CLAIM = 'Attach a copy of photo ID and a receipt. Signature:';

test('a form that asks for an ID, a receipt and a signature scores 32', () => {
  expect(predicted(CLAIM)).toEqual({
    id_copy: 'likely',
    receipt: 'likely',
    supporting_attachment: 'likely',
  });
  expect(assess(CLAIM)).toMatchObject({
    readinessScore: 32,
    missingCount: 3,
    fieldsToReview: 1,
    nextStep: {step: 'sign', pageId: 'p1'},
  });
});

test('signing on the line raises the score by exactly 20', () => {
  const [{blank}] = pageOf(CLAIM).findings.fields;
  expect(
    assess(CLAIM, {annotations: [markOf('signature', blank)]}),
  ).toMatchObject({signatureDetected: true, readinessScore: 52});
});

test.each(['attached', 'dismissed', 'provided_elsewhere'])(
  'an item that is %s stays so and raises the score by exactly 15',
  state => {
    const verdict = assess(CLAIM, {predictions: [{kind: 'receipt', state}]});
    expect(verdict.predictions.map(item => item.state)).toEqual([
      'open',
      state,
      'open',
    ]);
    expect(verdict.readinessScore).toBe(47);
  },
);

test('a form that scores 45 gets the gentle confirm', () => {
  const verdict = assess(
    'Attach a copy of photo ID and a receipt. A utility bill is accepted. Name:',
  );
  expect(verdict.readinessScore).toBe(45);
  expect(needsReadyConfirm(verdict)).toBe(true);
});
