import {readFileSync} from 'node:fs';
import {degrees, PDFDocument} from 'pdf-lib';
import {expect, test} from './support/test.js';

const SENTENCE = 'Attach a copy of your photo ID.';
const LINES = [
  'Clinic Claim Form',
  SENTENCE,
  'Send the original receipt with it.',
  'Signature of the patient:',
];

const fixture = name =>
  readFileSync(new URL(`../fixtures/${name}`, import.meta.url));

const paint = async ({
  lines,
  size = [900, 700],
  letters = 30,
  paper = '#f7f4ec',
  ink = '#222',
  angle = 0,
  shadow,
  type = 'image/png',
}) => {
  const [width, height] = size;
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  pen.font = `${letters}px Arimo-Regular`;
  await document.fonts.load(pen.font);
  pen.fillStyle = paper;
  pen.fillRect(0, 0, width, height);
  pen.translate(width / 2, height / 2);
  pen.rotate((angle * Math.PI) / 180);
  pen.fillStyle = ink;
  lines.forEach((line, at) =>
    pen.fillText(
      line,
      -8 * letters,
      1.5 * letters * (at + 0.7 - lines.length / 2),
    ),
  );
  if (shadow) {
    pen.filter = 'blur(25px)';
    pen.fillStyle = '#0007';
    pen.fillRect(0, -height, width, 2 * height);
  }
  return (await canvas.convertToBlob({type})).bytes();
};

const picture = (page, look) => page.evaluate(paint, {lines: LINES, ...look});

/** Imports a file whose name says nothing, and gives its stored pages. */
const pagesOf = async (app, bytes) => {
  await app.addForm({
    name: 'download',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(await bytes),
  });
  return app.rows(
    'SELECT ocrText, readState, turn, dark, width, height FROM Page ORDER BY "index"',
  );
};

const LOOKS = {
  'a slanted photo, half in shadow': [
    {angle: 7, shadow: true, type: 'image/jpeg'},
  ],
  'a photo on its right side': [{angle: 90}, {turn: 270, width: 700}],
  'a photo on its left side': [{angle: -90}, {turn: 90, width: 700}],
  'a photo that is upside down': [{angle: 180}, {turn: 180}],
  'a screenshot in dark mode': [{paper: '#121212', ink: '#e0e0e0'}, {dark: 1}],
  'black text on transparency': [{paper: 'transparent', ink: 'black'}],
  'a small screenshot': [{size: [320, 240], letters: 12}],
  'a photo of 48 megapixels': [
    {size: [8000, 6000], letters: 120, type: 'image/jpeg'},
    {width: 2400},
  ],
};

for (const [name, [look, columns]] of Object.entries(LOOKS)) {
  test(`reads ${name}`, async ({app, page}) => {
    expect(await pagesOf(app, picture(page, look))).toMatchObject([
      {
        ocrText: LINES.join('\n'),
        readState: 'read',
        turn: 0,
        dark: 0,
        ...columns,
      },
    ]);
  });
}

test('reads each kind of image that phones open', async ({app}) => {
  const names = [
    'line.heic',
    'line.avif',
    'line.webp',
    'line.gif',
    'line.bmp',
    'line-cmyk.jpg',
    'line-mirrored.jpg',
    'line-progressive.jpg',
  ];
  await app.addForm(
    names.map(name => ({name, mimeType: 'image/png', buffer: fixture(name)})),
  );
  expect(
    await app.rows('SELECT sourceName, ocrText FROM Page ORDER BY sourceName'),
  ).toEqual(names.sort().map(sourceName => ({sourceName, ocrText: SENTENCE})));
});

test('reads every line of a scrolling screenshot once', async ({app, page}) => {
  const lines = Array.from({length: 70}, (_, at) => `Visit number ${at + 20}`);
  const pages = await pagesOf(app, picture(page, {lines, size: [700, 3200]}));
  expect(pages).toHaveLength(2);
  expect(pages.flatMap(({ocrText}) => ocrText.split('\n'))).toEqual(lines);
});

test('reads a stamped scan that lies sideways behind a typed page', async ({
  app,
  page,
}) => {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText('The form is on the next page.', {x: 50, y: 700});
  const scan = pdf.addPage([900, 700]);
  scan.drawImage(await pdf.embedPng(await picture(page, {letters: 24})));
  scan.drawText('Scanned with a scanner app', {x: 20, y: 20, size: 12});
  scan.setRotation(degrees(90));
  expect(await pagesOf(app, pdf.save())).toMatchObject([
    {ocrText: 'The form is on the next page.', turn: 0},
    {
      ocrText: [...LINES, 'Scanned with a scanner app'].join('\n'),
      turn: 270,
      width: 900,
    },
  ]);
});

test('flags a photo with only faint show-through as unclear', async ({
  app,
  page,
}) => {
  expect(await pagesOf(app, picture(page, {ink: '#eeebe3'}))).toMatchObject([
    {readState: 'unclear', turn: 0},
  ]);
  await expect(app.part('next-step')).toContainText('Check unclear pages.');
});
