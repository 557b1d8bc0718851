import fc from 'fast-check';
import {PROOF_KINDS, studyPage, suggestTitle} from 'readiness';
import {assess, markOf, pageOf, predicted} from './support';

const holds = (...parts) =>
  fc.assert(fc.property(...parts), {seed: 20270107, numRuns: 150});

const sentences = fc.array(
  fc.constantFrom(
    'Attach a copy of your photo ID.',
    'A utility bill is accepted.',
    'If you paid in advance, send us the original receipt.',
    'Do not enclose your passport.',
    'Proof of payment is required.',
    'A parent or guardian must sign for anyone under 18.',
    'Please sign each page.',
    'We reply within ten days of the date of receipt.',
    'Attach additional sheets if you need more space.',
    'Include a letter from your doctor where applicable.',
    'Write clearly in black ink.',
  ),
  {maxLength: 8},
);
const text = fc
  .tuple(sentences, fc.nat(14))
  .map(([prose, fields]) =>
    [...prose, ...Array(fields).fill('Name: ________')].join('\n'),
  );
const resolution = fc.record({
  kind: fc.constantFrom(...PROOF_KINDS),
  state: fc.constantFrom('attached', 'dismissed', 'provided_elsewhere'),
});
const share = fc.integer({min: 0, max: 100}).map(value => value / 100);
const form = fc.record({
  pages: text.map(wording => [pageOf(wording)]),
  category: fc.constantFrom('General', 'Insurance'),
  signatureWaived: fc.boolean(),
  predictions: fc.uniqueArray(resolution, {
    selector: item => item.kind,
    maxLength: 4,
  }),
  annotations: fc.array(
    fc
      .tuple(fc.constantFrom('text', 'ink', 'signature'), share)
      .map(([type, y]) => markOf(type, {x: 0.13, y, text: 'Ada'})),
  ),
});

test('the score is a whole number from 0 to 100', () => {
  holds(form, given => {
    const {readinessScore} = assess([], given);
    expect(Number.isInteger(readinessScore)).toBe(true);
    expect(readinessScore).toBeGreaterThanOrEqual(0);
    expect(readinessScore).toBeLessThanOrEqual(100);
  });
});

test('resolving an item never lowers the score', () => {
  holds(form, resolution, (given, resolved) => {
    const others = given.predictions.filter(({kind}) => kind !== resolved.kind);
    const after = assess([], {...given, predictions: [...others, resolved]});
    expect(after.readinessScore).toBeGreaterThanOrEqual(
      assess([], given).readinessScore,
    );
  });
});

test("a re-run from stored rows changes nothing and keeps the user's marks", () => {
  holds(form, given => {
    const first = assess([], given);
    const stored = JSON.parse(
      JSON.stringify({...given, predictions: first.predictions}),
    );
    expect(assess([], stored)).toEqual(first);
    first.predictions.forEach(({kind, state}) => {
      expect(state).toBe(
        given.predictions.find(item => item.kind === kind)?.state ?? 'open',
      );
    });
  });
});

test('letter case, spacing and line wrapping change no prediction', () => {
  const recase = fc.constantFrom('toUpperCase', 'toLowerCase', 'toString');
  holds(
    sentences,
    recase,
    fc.constantFrom(' ', '  '),
    fc.integer({min: 16, max: 100}),
    (prose, method, space, width) => {
      const spaced = prose.join(' ')[method]().replace(/ /g, space);
      const wrapped = spaced.replace(
        new RegExp(`(\\S.{0,${width}})(?: +|$)`, 'g'),
        '$1\n',
      );
      expect(predicted(wrapped)).toEqual(predicted(prose.join('\n')));
    },
  );
});

test('any scraps of text, anywhere, give findings that survive storing', () => {
  const scrap = fc.oneof(
    fc.string({unit: 'grapheme', maxLength: 6}),
    fc.constantFrom(
      'Attach',
      'receipt',
      ':',
      '____',
      '•',
      '1.',
      '-',
      'not',
      'constructor',
      'office use only',
      '(',
    ),
  );
  const line = fc.record({
    text: fc.array(scrap).map(scraps => scraps.join(' ')),
    box: fc.record({x: share, y: share, w: share, h: share}),
  });
  holds(fc.array(line), lines => {
    const findings = studyPage({lines, widgets: []});
    expect(JSON.parse(JSON.stringify(findings))).toEqual(findings);
    expect((suggestTitle(lines) ?? '').length).toBeLessThanOrEqual(120);
  });
});
