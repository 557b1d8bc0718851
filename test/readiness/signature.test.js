import {assess, markOf} from './support';

test.each([
  ['Sign here', true],
  ['You must first sign it.', true],
  ['The person who signs', true],
  ['SIGNATURE', true],
  ['It must be signed.', true],
  ['I, the undersigned, agree.', true],
  ['Sign in black ink.', true],
  ['(a) Sign and date the form.', true],
  ['Design and assign it.', false],
  ['Date of first signs', false],
  ['Signs and symptoms', false],
  ['Symptoms and signs', false],
  ['Vital signs', false],
  ['Call at the first sign.', false],
  ['List signs of wear.', false],
  ['Any sign of illness?', false],

  ['Sign up for our news.', false],
  ['Sign in to your account.', false],
  ['We offer sign language.', false],
])('"%s" expects a signature: %s', (text, isExpected) => {
  expect(assess(text).signatureExpected).toBe(isExpected);
});

describe('marks', () => {
  const withMarks = (...annotations) =>
    assess(['Hello.', 'Sign here'], {annotations});
  const onSigningPage = (type, changes) =>
    markOf(type, {pageId: 'p2', ...changes});

  test('a signature counts only on a page that speaks of signing', () => {
    expect(withMarks(markOf('signature')).signatureDetected).toBe(false);
    expect(withMarks(onSigningPage('signature'))).toMatchObject({
      signatureDetected: true,
      inkQuestion: null,
      readinessScore: 100,
    });
  });

  test('where no page does, any signature counts and ink does not', () => {
    const detects = type =>
      assess('Hello.', {annotations: [markOf(type)]}).signatureDetected;
    expect([detects('signature'), detects('ink')]).toEqual([true, false]);
  });

  test.each([
    [null, true, {pageId: 'p2', page: 2}],
    [true, true, null],
    [false, false, null],
  ])(
    'ink whose answer is %s',
    (isSignature, signatureDetected, inkQuestion) => {
      expect(withMarks(onSigningPage('ink', {isSignature}))).toMatchObject({
        signatureDetected,
        inkQuestion,
      });
    },
  );

  test('ink beside a signature raises no question', () => {
    expect(
      withMarks(onSigningPage('ink'), onSigningPage('signature')).inkQuestion,
    ).toBeNull();
  });

  test('a tick or a highlight is no signature', () => {
    expect(
      withMarks(onSigningPage('text', {text: '✓'}), onSigningPage('highlight'))
        .signatureDetected,
    ).toBe(false);
  });
});

test('a waived signature is no longer expected', () => {
  expect(assess('Sign here', {signatureWaived: true})).toMatchObject({
    signatureExpected: false,
    readinessScore: 100,
    nextStep: {step: 'ready'},
  });
});

test("signing goes to the applicant's own line", () => {
  const pages = [
    'Remember to sign the form.',
    'Signature of witness',
    'Your signature',
  ];
  expect(assess(pages).nextStep).toEqual({step: 'sign', pageId: 'p3'});
});
