// Files that lead reading through each part of PDF.js that needs a polyfill.
import fs from 'node:fs';
import fontkit from '@pdf-lib/fontkit';
import jpeg from 'jpeg-js';
import {degrees, PDFDocument, PDFName, PDFString} from 'pdf-lib';
import {SAMPLE_FORMS} from '../../dev/samples/texts.mjs';
import {typeset} from '../../dev/samples/typeset.mjs';

const FONT = new URL(
  '../../src/assets/fonts/Arimo-Regular.ttf',
  import.meta.url,
);
const PAGES = Object.values(SAMPLE_FORMS).flat();

const fixture = name =>
  fs.readFileSync(new URL(`../../test/fixtures/${name}`, import.meta.url));

const blankJpeg = () =>
  new Uint8Array(
    jpeg.encode({
      width: 48,
      height: 48,
      data: Buffer.alloc(4 * 48 * 48, 255),
    }).data,
  );

const altered = async (text, change) => {
  const pdf = await PDFDocument.load(await typeset(text));
  pdf.registerFontkit(fontkit);
  const font = await pdf.embedFont(fs.readFileSync(FONT));
  await change(pdf, pdf.getPage(0), font);
  return pdf.save({updateFieldAppearances: false, useObjectStreams: false});
};

const filledIn = (pdf, page, font) => {
  page.drawText('Zażółć Заявление', {x: 56, y: 600, size: 11, font});
  const field = pdf.getForm().createTextField('name');
  field.setText('Zoë Łącka');
  field.addToPage(page, {x: 120, y: 764, width: 200, height: 16, font});
  const link = pdf.context.obj({
    Subtype: 'Link',
    Rect: [56, 500, 200, 520],
    A: {S: 'URI', URI: PDFString.of('https://example.org/help')},
  });
  page.node.addAnnot(pdf.context.register(link));
  page.setRotation(degrees(90));
};

const scanned = async (pdf, page) =>
  page.drawImage(await pdf.embedJpg(blankJpeg()), page.getSize());

const dynamic = pdf =>
  pdf.catalog.set(PDFName.of('NeedsRendering'), pdf.context.obj(true));

/** Each is {name, bytes, expected}, where `expected` lists what its result must hold. */
export const makeSamples = () =>
  Promise.all(
    [
      ['forms.pdf', typeset(...PAGES), 'Dental Claim Form', 'id_copy'],
      [
        '200-pages.pdf',
        typeset(
          ...Array.from(
            {length: 200},
            (_, at) => `Sheet ${at + 1}\n${PAGES[at % PAGES.length]}`,
          ),
        ),
        'Sheet 200',
      ],
      [
        'filled-in.pdf',
        altered('Full name:', filledIn),
        'Zoë Łącka',
        'Zażółć Заявление',
        '"turn":270',
      ],
      [
        'stamped-scan.pdf',
        altered('Scanned with a scanner app', scanned),
        '"ocrState":"failed"',
      ],
      ['owner-locked.pdf', fixture('owner-locked.pdf'), 'id_copy'],
      ['needs-password.pdf', fixture('needs-password.pdf'), 'pdfLocked'],
      ['dynamic.pdf', altered('Please wait...', dynamic), 'pdfDynamic'],
      [
        'cut-short.pdf',
        typeset(PAGES[0]).then(bytes => bytes.slice(0, 400)),
        'pdfDamaged',
      ],
      ['photo.jpg', blankJpeg(), '"dark":false'],
    ].map(async ([name, bytes, ...expected]) => ({
      name,
      bytes: await bytes,
      expected,
    })),
  );

/** What a job finds in its files: the samples, each {name, bytes}, and what the app bundles. */
export const deviceFiles = samples => ({
  ...Object.fromEntries(
    samples.map(({name, bytes}) => [`/data/${name}`, bytes]),
  ),
  'blank.jpg': blankJpeg(),
  'fonts/Arimo-Regular': fs.readFileSync(FONT),
});
