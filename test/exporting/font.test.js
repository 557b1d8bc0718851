import fontkit from '@pdf-lib/fontkit';
import {PDFDocument, PDFName} from 'pdf-lib';
import {contentOf} from 'services/exporting/objects';
import {fonts} from 'theme';
import {canPrint} from 'utils/marks/lettering';
import RUNS from 'utils/marks/letterWidths.json';
import {createFiles} from '../device/files';
import {placing, writing} from '../editing/support';
import {photoFile, startApp} from '../support/app';

const openFont = async () =>
  fontkit.create(await createFiles().readFont(fonts.onForms));

test('the table of letter widths is that of the bundled font', async () => {
  const font = await openFont();
  for (const [first, run] of Object.entries(RUNS)) {
    const glyphs = run.map((_, at) =>
      font.glyphForCodePoint(Number(first) + at),
    );
    expect(
      glyphs.map(
        ({id, advanceWidth}) =>
          id > 0 && Math.round((1000 * advanceWidth) / font.unitsPerEm),
      ),
    ).toEqual(run);
  }
});

test('Latin, Greek and Cyrillic can be printed, and other scripts are owned up to', () => {
  expect(
    ['Łukasz', 'Nguyễn'.normalize('NFD'), 'Иван', 'Ελένη', '€5 – “ok”'].every(
      canPrint,
    ),
  ).toBe(true);
  expect(['王芳', 'محمد', 'דוד', 'राम', '🙂'].some(canPrint)).toBe(false);
});

// fontkit halves each offset in a subset, which garbles glyphs of odd length. So
// the bundled font has its glyphs padded (fontTools: font['glyf'].padding = 4).
test('each letter keeps its outline in the font that a PDF carries', async () => {
  const text = 'ŁukaszNgyễnИван';
  const app = await startApp();
  const form = await app.addForm(photoFile());
  await app.annotations.save(form.id, placing(writing(form.pages[0], text)));

  const {context} = await PDFDocument.load(await app.pdfExport.build(form.id));
  const [file] = context
    .enumerateIndirectObjects()
    .flatMap(([, object]) => object.lookup?.(PDFName.of('FontFile2')) ?? []);
  const carried = fontkit.create(
    Uint8Array.from(contentOf(file), letter => letter.charCodeAt(0)),
  );
  const outlines = (await openFont())
    .layout(text)
    .glyphs.map(({path}) => path.toSVG());
  expect(
    [...text].map((_, at) => carried.getGlyph(at + 1).path.toSVG()),
  ).toEqual(outlines);
});
