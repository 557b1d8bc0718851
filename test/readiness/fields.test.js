import {openFields} from 'readiness';
import {assess, markOf, pageOf} from './support';

const fieldsIn = (text, widgets) => pageOf(text, {widgets}).findings.fields;
const labelsOf = fields => fields.map(field => field.label);

const widgetOf = changes => ({
  name: 'Text1',
  label: '',
  type: 'text',
  value: '',
  readOnly: false,
  box: {x: 0.15, y: 0.048, w: 0.3, h: 0.018},
  ...changes,
});

describe('printed fields', () => {
  test.each([
    ['Name:', ['Name']],
    ['3. DATE OF VISIT: ________', ['Date of Visit']],
    ['Name _ _ _ _ _ _', ['Name']],
    ['Name ____', ['Name']],
    ['City ________ State ____ Zip:', ['City', 'State', 'Zip']],
    ['Born: __/__/____', ['Born']],
    ['Surname ..............', ['Surname']],
    ['Name:      __________', ['Name']],
    ['Village        :', ['Village']],
    ['Write clearly. Name:', ['Name']],
    ['Bring your photo ID. Name:', ['Name']],
    ['Amount: $', ['Amount']],
    ['__________      __________\nSignature       Date', ['Signature', 'Date']],
    ['Comments: ________\n________________', ['Comments', '']],
    ['Attach the following:', []],
    ['I declare that:', []],
    ['Mail to:', []],
    ['Note:', []],
    ['Office hours:', []],
    ['For employers only:', []],
    [
      'Eligibility:\nThe scheme is open to all who have lived in the district for a year or more.',
      [],
    ],
    ['Plan (tick one):', []],
    ['Gender:      ☐ Female', []],
    ['Member? ___ Yes ___ No', []],
    ['Fees .............. 12', []],
    ['Fax:        555 0100', []],
    ['Give us two key facts:\n1. Who', []],
    ['Phone: 555 0100', []],
    ['Full name:        Ada Example', []],
    ['Born:        01/02/1990', []],
    ['Born:        DD / MM / YYYY', ['Born']],
    ['Name:\n\nFor office use only\nReceived by: ________', ['Name']],
  ])('%j', (text, labels) => {
    expect(labelsOf(fieldsIn(text))).toEqual(labels);
  });

  test('the box holds the label and its blank', () => {
    expect(fieldsIn('Name: __________')).toMatchObject([
      {box: {x: 0.08, w: 0.128}, blank: {x: 0.128, w: 0.08}},
    ]);
  });

  test('with no rule, the blank runs to the next label or the margin', () => {
    expect(fieldsIn('Name:                    Date:')).toMatchObject([
      {blank: {x: 0.12, w: 0.16}},
      {blank: {x: 0.32, w: 0.6}},
    ]);
  });

  test('keys are unique, and the same when the page is read again elsewhere', () => {
    const keysOf = text => fieldsIn(text).map(field => field.key);
    const keys = keysOf('Name: ________\nName: ________\nDate: ________');
    expect(new Set(keys).size).toBe(3);
    expect(keysOf('A heading\n\n  NAME:\n  NAME:\n  DATE:')).toEqual(keys);
  });

  test('signature lines are told from their dates', () => {
    const fields = fieldsIn(
      'Signature:\nSigned: ________\nDate signed:\nDesignation:',
    );
    expect(fields.map(field => field.isSignature)).toEqual([
      true,
      true,
      false,
      false,
    ]);
  });
});

describe("a PDF's own fields", () => {
  test('one that lies on a printed blank counts once', () => {
    const widget = widgetOf();
    expect(fieldsIn('Name: ____________________', [widget])).toMatchObject([
      {label: 'Name', blank: widget.box},
    ]);
  });

  test.each([{value: 'Ada'}, {readOnly: true}, {type: 'check'}])(
    '%j leaves nothing to review',
    changes => {
      expect(fieldsIn('Name:', [widgetOf(changes)])).toEqual([]);
    },
  );

  test('an unsigned signature field leaves its printed line to review', () => {
    expect(fieldsIn('Signed:', [widgetOf({type: 'signature'})])).toHaveLength(
      1,
    );
  });

  test.each([
    ['', {label: 'Enter your home town'}, 'Home town'],
    ['Surname', {}, 'Surname'],
    ['', {name: 'form1[0].page1[0].homeTown[0]'}, 'Home Town'],
    ['', {}, ''],
  ])('beside %j, %j is labelled %j', (text, changes, label) => {
    expect(labelsOf(fieldsIn(text, [widgetOf(changes)]))).toEqual([label]);
  });
});

describe('fields left to review', () => {
  const page = pageOf('Name: ____________________\nTown: ____________________');
  const [name] = page.findings.fields;
  const answer = changes =>
    markOf('text', {...name.blank, text: 'Ada', ...changes});

  test.each([
    ['text', {}],
    ['a tick', {text: '✓', w: 0.02}],
    ['a taller, wider text box', {y: 0.045, h: 0.024, w: 0.6}],
  ])('%s on a blank answers that field alone', (_, changes) => {
    expect(labelsOf(openFields(page, [answer(changes)]))).toEqual(['Town']);
  });

  test.each([
    {text: ' '},
    {type: 'signature'},
    {type: 'ink'},
    {type: 'highlight'},
    {pageId: 'p2'},
    {x: 0.7},
  ])('%j answers nothing', changes => {
    expect(openFields(page, [answer(changes)])).toHaveLength(2);
  });

  test('one marked fine is no longer counted', () => {
    expect(
      assess([], {pages: [{...page, fineFields: [name.key]}]}).fieldsToReview,
    ).toBe(1);
  });

  test('a page that is not read yet has none', () => {
    expect(openFields({id: 'p1', findings: null, fineFields: []}, [])).toEqual(
      [],
    );
  });
});
