import fc from 'fast-check';
import {isGibberish} from 'services/text/gibberish';
import {layOut, uprightTurnOf} from 'services/text/layout';
import {cleanText} from 'services/text/symbols';

const PAGE = {width: 800, height: 800};
const SEEDED = {seed: 20, numRuns: 200};

/** A run for each word of a typewritten page, row by row as OCR gives them. */
const runsOf = rows =>
  rows.flatMap((row, at) =>
    [...row.matchAll(/\S+/g)].map(({0: text, index}) => ({
      text,
      x: 150 + 5 * (index + text.length / 2),
      y: 150 + 12 * at,
      length: 5 * text.length,
      size: 10,
      angle: 0,
    })),
  );

const rotate = (runs, angle) => {
  const cos = Math.cos((angle * Math.PI) / 180);
  const sin = Math.sin((angle * Math.PI) / 180);
  return runs.map(({x, y, ...run}) => ({
    ...run,
    x: 400 + (x - 400) * cos - (y - 400) * sin,
    y: 400 + (x - 400) * sin + (y - 400) * cos,
    angle,
  }));
};

const textsOf = runs =>
  layOut(runs, PAGE, uprightTurnOf(runs)).map(line => line.text);
const read = (...rows) => textsOf(runsOf(rows));

const COLUMNS = [
  'How to claim, and what happens once we have your claim',
  '',
  'Send this form together       We answer most claims in',
  'with a copy of your photo     ten working days, and we',
  'ID and the receipt.           write to you if we need',
  '                              anything more from you.',
  'Keep a copy of all that',
  'you send, just in case.       Call us with any question.',
  '',
  'This footer runs across both of the columns on the page',
];

test('columns are read one after the other, between what spans them', () => {
  expect(read(...COLUMNS).join(' ')).toBe(
    [
      COLUMNS[0],
      'Send this form together with a copy of your photo ID and the receipt.',
      'Keep a copy of all that you send, just in case.',
      'We answer most claims in ten working days, and we write to you if we need anything more from you.',
      'Call us with any question.',
      COLUMNS[9],
    ].join(' '),
  );
});

test('fields side by side are read row by row', () => {
  expect(read('Name:        Date:', 'Street:      City:')).toEqual([
    'Name:',
    'Date:',
    'Street:',
    'City:',
  ]);
});

test('a table is read by row, and each wrapped cell whole', () => {
  const lines = read(
    'If you rent your home or      Send your lease and a',
    'live with your family         recent bill for power',
    '',
    '',
    'If you own the home that      Send your mortgage or',
    'you live in all year          your latest tax notice',
  );
  expect(lines.join(' ')).toMatch(
    /family Send your lease and a recent bill for power If you own/,
  );
});

test('answers beside a wrapped question come after all of it', () => {
  expect(
    read('1. Have you enclosed the proof      Yes     No', 'of your address?'),
  ).toEqual([
    '1. Have you enclosed the proof',
    'of your address?',
    'Yes',
    'No',
  ]);
});

test.each([
  ['•     Photo ID', ['• Photo ID']],
  ['(a)     Photo ID', ['(a) Photo ID']],
  ['☐    Receipt     ☐    Invoice', ['☐ Receipt', '☐ Invoice']],
  ['Signature:                 ________', ['Signature: ________']],
  ['Passport      ____ Birth record', ['Passport', '____ Birth record']],
])('"%s" keeps together what belongs together', (row, lines) => {
  expect(read(row)).toEqual(lines);
});

test('a recognized word whose frame is far too wide stays in its line', () => {
  const runs = runsOf(['In order to avoid delays']).map(run => ({
    ...run,
    isWord: true,
  }));
  Object.assign(runs[1], {x: runs[1].x + 10, length: runs[1].length + 20});
  expect(textsOf(runs)).toEqual(['In order to avoid delays']);
});

test('words in a right-to-left script are joined from the right', () => {
  expect(read('זהות תעודת צילום')).toEqual(['צילום תעודת זהות']);
});

test('Japanese set in columns does not turn its page', () => {
  expect(uprightTurnOf([{text: '申請書', angle: 90, vertical: true}])).toBe(0);
});

test('a page reads the same however it lies', () => {
  const upright = read(...COLUMNS);
  fc.assert(
    fc.property(
      fc.constantFrom(0, 90, 180, -90),
      fc.integer({min: -20, max: 20}),
      (turn, skew) => {
        expect(textsOf(rotate(runsOf(COLUMNS), turn + skew))).toEqual(upright);
      },
    ),
    SEEDED,
  );
});

test('a page reads the same in whatever order it was drawn', () => {
  const runs = runsOf(COLUMNS);
  fc.assert(
    fc.property(
      fc.shuffledSubarray(runs, {minLength: runs.length}),
      shuffled => {
        expect(textsOf(shuffled)).toEqual(textsOf(runs));
      },
    ),
    SEEDED,
  );
});

test('any runs end up in lines exactly once, with boxes on the page', () => {
  const run = fc.record({
    x: fc.integer({min: -50, max: 850}),
    y: fc.integer({min: -20, max: 200}),
    length: fc.integer({min: 0, max: 400}),
    size: fc.integer({min: 1, max: 60}),
    angle: fc.oneof(fc.constant(0), fc.integer({min: -180, max: 180})),
  });
  fc.assert(
    fc.property(fc.array(run, {maxLength: 80, size: 'max'}), shapes => {
      const runs = shapes.map((shape, at) => ({...shape, text: `<${at}>`}));
      const lines = layOut(runs, PAGE, uprightTurnOf(runs));
      const found = lines.flatMap(line => line.text.match(/<\d+>/g));
      expect(found.sort()).toEqual(runs.map(({text}) => text).sort());
      const edges = lines.flatMap(({box: {x, y, w, h}}) => [
        x,
        y,
        w,
        h,
        x + w,
        y + h,
      ]);
      expect(edges.filter(edge => !(edge >= 0 && edge <= 1.0001))).toEqual([]);
    }),
    SEEDED,
  );
});

test.each([
  ['\uf0b7 Receipt', '• Receipt'],
  ['\uf0a8 Yes \uf0fe No', '☐ Yes ☑ No'],
  ['AƩach idenƟficaƟon', 'Attach identification'],
  ['photo\u00a0\u00a0ＩＤ', 'photo ID'],
  ['re\u00adceipt of pay\u00ad', 'receipt of pay-'],
])('"%s" is cleaned to "%s"', (raw, clean) => {
  expect(cleanText(raw)).toBe(clean);
});

test.each([
  ['!"#$%&\' ()"*+ ,-#./ 0$12"', true],
  [
    '\u0001\u0002\u0003\u0004 \u0005\u0006\u0007\u0008 \u000e\u000f\u0010\u0011',
    true,
  ],
  ['ÐÔ»¿­» ¿¬¬¿½¸ ¿ ½±°§ ±º', true],
  ['01/02/2024 $1,204.50 03/04/2024 $88.10 (12%)', false],
  ['******** ______ ........ ********', false],
  ['\uf0a8 '.repeat(30), false],
  ['SSN DOB MM/DD/YYYY PCP NPI', false],
])('"%s" is gibberish: %s', (text, expected) => {
  expect(isGibberish(text)).toBe(expected);
});
