import {degrees, PDFHexString, setCharacterSpacing} from 'pdf-lib';
import {fixture, HEIGHT, makePdf, WIDTH} from '../fixtures/pdfs';
import {setUp} from './setUp';

const SENTENCE = 'Attach a copy of your photo ID.';

let app;
let recognize;
const read = (draw, row) => app.read(makePdf(draw), row);
const textsOf = ({lines}) => lines.map(line => line.text);
const near = box =>
  Object.fromEntries(
    Object.entries(box).map(([key, value]) => [key, expect.closeTo(value, 2)]),
  );

beforeEach(() => {
  app = setUp();
  recognize = jest.spyOn(app.recognizer, 'recognize');
});

afterEach(() => expect(recognize).not.toHaveBeenCalled());

test('a line comes with its box, and the page is never drawn', async () => {
  const render = jest.spyOn(app.pdfRenderer, 'render');
  expect(await read(({write}) => write(SENTENCE, 60, 208))).toEqual({
    text: SENTENCE,
    confidence: 1,
    lines: [
      {
        text: SENTENCE,
        box: {x: 0.1, y: 0.25, w: expect.closeTo(0.23), h: 0.0125},
      },
    ],
    widgets: [],
    turn: 0,
    width: WIDTH,
    height: HEIGHT,
    dark: false,
  });
  expect(render).not.toHaveBeenCalled();
});

test('a PDF that only its owner may change is read', async () => {
  expect((await app.read(fixture('owner-locked.pdf'))).text).toBe(SENTENCE);
});

test('boxes go by the cropped page, and text outside it is left out', async () => {
  const {lines} = await read(({page, write}) => {
    write('Printer slug', 10, 20);
    write(SENTENCE, 200, 308);
    page.setCropBox(100, 200, 400, 400);
  });
  expect(lines).toMatchObject([{text: SENTENCE, box: {x: 0.25, y: 0.25}}]);
});

test.each([
  [90, 0, 270],
  [180, 0, 180],
  [-90, 0, 90],
  [0, 90, 270],
  [90, 270, 0],
])(
  'a page rotated by %i and turned by %i needs a turn of %i',
  async (rotation, turn, further) => {
    const reading = await read(
      ({pdf, page, write}) => {
        write(SENTENCE, 60, 208);
        pdf.getForm().createTextField('name').addToPage(page, {
          x: 300,
          y: 320,
          width: 120,
          height: 80,
          borderWidth: 0,
        });
        page.setRotation(degrees(rotation));
      },
      {turn},
    );
    expect(reading).toMatchObject({
      turn: further,
      width: further % 180 ? HEIGHT : WIDTH,
      lines: [{box: near({x: 0.1, y: 0.25, w: 0.23})}],
      widgets: [{box: {x: 0.5, y: 0.5, w: 0.2, h: 0.1}}],
    });
  },
);

test('a note up the margin turns nothing, and comes last', async () => {
  const reading = await read(({write}) => {
    write('Form 12', 30, 90, {rotate: degrees(90)});
    write(SENTENCE);
  });
  expect(reading).toMatchObject({turn: 0, text: `${SENTENCE}\nForm 12`});
});

test('ligatures are spelled out, and a broken word is whole in the text', async () => {
  const reading = await read(async ({write, unicodeFont}) =>
    write('Send a certiﬁed copy of the re-\nceipt for 2024-\n2025.', 50, 100, {
      font: await unicodeFont(),
    }),
  );
  expect(reading.text).toBe(
    'Send a certified copy of the receipt for 2024-\n2025.',
  );
  expect(reading.lines).toHaveLength(3);
});

test.each([
  'Заявление о выдаче паспорта гражданина',
  'Αίτηση για έκδοση διαβατηρίου',
  'Szczegółowych wskazówek udzielą wszystkim wnioskodawcom przyznającym świadczenia',
])('"%s" is real text', async text => {
  const reading = await read(async ({write, unicodeFont}) =>
    write(text, 50, 100, {font: await unicodeFont()}),
  );
  expect(reading.text).toBe(text);
});

test('text drawn three times to look bold is read once', async () => {
  const reading = await read(({write}) =>
    [0, 0.3, 0.6].forEach(shift => write(SENTENCE, 50 + shift, 100 + shift)),
  );
  expect(reading.text).toBe(SENTENCE);
});

test('a heading in spaced letters is one word', async () => {
  const reading = await read(({page, write}) => {
    page.pushOperators(setCharacterSpacing(2.5));
    write('SIGNATURE');
  });
  expect(reading.text).toBe('SIGNATURE');
});

test('a font of lone symbols gives tick boxes, which stay with their text', async () => {
  const reading = await read(async ({pdf, write}) => {
    write('q\nc', 50, 100, {font: await pdf.embedFont('Courier')});
    write('Photo ID\nUtility bill', 80, 100);
  });
  expect(textsOf(reading)).toEqual(['☐ Photo ID', '☐ Utility bill']);
});

test('a blank has a stop where it starts', async () => {
  const label = 'Initial if it is filled in: ';
  let start;
  const {lines} = await read(({write, font}) => {
    write(`${label}${'_'.repeat(40)} Date: ________`);
    start = (50 + font.widthOfTextAtSize(label, 10)) / WIDTH;
  });
  expect(lines[0].stops).toContainEqual([
    label.length,
    expect.closeTo(start, 1.5),
  ]);
});

test('an answer that was typed over a blank and flattened fills it', async () => {
  const reading = await read(async ({pdf, write}) => {
    write(`Name: ${'_'.repeat(30)} Date: ________`);
    write('Ada Lovelace', 110, 98, {font: await pdf.embedFont('Courier')});
  });
  expect(textsOf(reading)).toEqual(['Name: Ada Lovelace Date: ________']);
});

describe('fillable fields', () => {
  const at = row => ({
    x: 120,
    y: HEIGHT - 104 - 30 * row,
    width: 200,
    height: 14,
  });

  test('have their type and value, and values stand by their labels', async () => {
    const {widgets, text} = await read(({pdf, page, write}) => {
      write('Name:\nCity:\nCountry:', 50, 100, {lineHeight: 30});
      const form = pdf.getForm();
      const name = form.createTextField('name');
      name.setText('Zoë Sampleton');
      name.enableReadOnly();
      name.addToPage(page, at(0));
      form.createTextField('city').addToPage(page, at(1));
      const country = form.createDropdown('country');
      country.acroField.setOptions([
        {
          value: PDFHexString.fromText('NO'),
          display: PDFHexString.fromText('Norway'),
        },
      ]);
      country.addToPage(page, at(2));
      country.acroField.dict.set(
        pdf.context.obj('V'),
        PDFHexString.fromText('NO'),
      );
      form.createCheckBox('agree').addToPage(page, at(3));
      const plan = form.createRadioGroup('plan');
      plan.addOptionToPage('basic', page, at(4));
      plan.addOptionToPage('full', page, at(5));
      plan.select('full');
    });
    expect(widgets).toMatchObject([
      {name: 'name', type: 'text', value: 'Zoë Sampleton', readOnly: true},
      {name: 'city', type: 'text', value: '', readOnly: false, label: ''},
      {name: 'country', type: 'choice', value: 'Norway'},
      {name: 'agree', type: 'check', value: ''},
      {name: 'plan', type: 'check', value: ''},
      {name: 'plan', type: 'check', value: expect.stringMatching(/./)},
    ]);
    expect(text).toBe('Name:\nZoë Sampleton\nCity:\nCountry:\nNorway');
  });

  test('are left out when hidden, off the page, or a button', async () => {
    const {widgets} = await read(({pdf, page, write}) => {
      write(SENTENCE);
      const form = pdf.getForm();
      form.createTextField('hidden').addToPage(page, {...at(1), hidden: true});
      form.createTextField('away').addToPage(page, {...at(2), x: 900});
      form.createButton('print').addToPage('Print', page, at(3));
    });
    expect(widgets).toEqual([]);
  });

  test('include text that another app typed onto the page', async () => {
    const {widgets, text} = await read(({pdf, page, write}) => {
      write('Name:');
      const note = {
        Subtype: 'FreeText',
        Rect: [90, 696, 200, 710],
        Contents: PDFHexString.fromText('Ada'),
      };
      page.node.addAnnot(pdf.context.register(pdf.context.obj(note)));
    });
    expect(widgets).toMatchObject([
      {name: '', type: 'text', value: 'Ada', readOnly: true},
    ]);
    expect(text).toBe('Name:\nAda');
  });
});
