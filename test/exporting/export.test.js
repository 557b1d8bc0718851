import {Buffer} from 'node:buffer';
import fs from 'node:fs';
import {
  drawObject,
  PDFBool,
  PDFDocument,
  PDFName,
  PDFRawStream,
  PDFString,
} from 'pdf-lib';
import {safeFileName} from 'services/exporting/fileName';
import {contentOf} from 'services/exporting/objects';
import {placing, writing} from '../editing/support';
import {CLAIM, pdfFile, photoFile, startApp} from '../support/app';
import {fillablePdf, shapedPdf} from './pdfs.mjs';

let app;

const addPdf = async bytes =>
  app.addForm({name: 'form.pdf', bytes: await bytes});

const withNote = async (adding, text = 'Note') => {
  const form = await adding;
  await app.annotations.save(form.id, placing(writing(form.pages[0], text)));
  return form;
};

/** The text of each exported page, as PDF.js reads it. */
const exportedTexts = async (form, options) => {
  await app.files.write(
    '/cache/out.pdf',
    await app.pdfExport.build(form.id, options),
  );
  return app.pdfs.use('/cache/out.pdf', async pdf => {
    const texts = [];
    for (let at = 0; at < pdf.pageCount; at++) {
      texts.push(
        (await pdf.contentOf(at)).runs.map(({text}) => text).join(' '),
      );
    }
    return texts;
  });
};

/** All that an exported file holds, shown or not. */
const insidesOf = async form => {
  const {context} = await PDFDocument.load(await app.pdfExport.build(form.id));
  return context
    .enumerateIndirectObjects()
    .map(([, object]) =>
      object instanceof PDFRawStream ? contentOf(object) : object,
    )
    .join('\n');
};

beforeEach(async () => {
  app = await startApp();
});

test('names come out right, and the original is not changed', async () => {
  const file = await pdfFile('claim.pdf', CLAIM);
  const form = await withNote(
    app.addForm(file),
    'Łukasz Nguyễn Иван'.normalize('NFD'),
  );
  expect(await exportedTexts(form)).toEqual([`${CLAIM} Łukasz Nguyễn Иван`]);
  const kept = await app.files.read(
    app.storage.locate(form.pages[0].sourcePath),
  );
  expect(Buffer.compare(kept, file.bytes)).toBe(0);
});

const lockedPdf = () =>
  fs.readFileSync(`${__dirname}/../fixtures/owner-locked.pdf`);

test.each([
  ['fillable', fillablePdf],
  ['locked', lockedPdf],
])('a %s PDF that was not touched is shared byte for byte', async (_, make) => {
  const bytes = await make();
  const form = await addPdf(bytes);
  expect(Buffer.compare(await app.pdfExport.build(form.id), bytes)).toBe(0);
});

test('letters that cannot be drawn are reported, and kept in a note', async () => {
  const form = await withNote(addPdf(shapedPdf({})), 'Ms 王芳');
  const {unprintable} = await app.pdfExport.prepare(form.id);
  expect(unprintable).toEqual([{page: 1, text: 'Ms 王芳'}]);
  expect((await exportedTexts(form))[0]).toContain('Ms □□');
  expect(await insidesOf(form)).toContain('738B82B3');
});

describe('a fillable form', () => {
  const widgetOf = form =>
    form.getTextField('Name').acroField.getWidgets()[0].dict;

  test.each([
    ['with appearances', () => {}, 'Zoë Sample'],
    [
      'without them',
      (_, form) => widgetOf(form).delete(PDFName.of('AP')),
      'Zoë Sample',
    ],
    [
      'with stale ones',
      (_, form) => {
        form.getTextField('Name').setText('Zoë Married');
        form.acroForm.dict.set(PDFName.of('NeedAppearances'), PDFBool.True);
      },
      'Zoë Married',
    ],
  ])('%s shows each value once', async (_, change, value) => {
    const [text] = await exportedTexts(
      await withNote(addPdf(fillablePdf(change))),
    );
    expect(text.match(/Zoë \w+/g)).toEqual([value]);
  });

  test('loses the fields, XFA copy and usage rights that would hide or dispute our marks', async () => {
    const hybrid = fillablePdf((pdf, form) => {
      form.acroForm.dict.set(
        PDFName.of('XFA'),
        pdf.context.register(pdf.context.stream('<xdp/>')),
      );
      pdf.catalog.set(PDFName.of('Perms'), pdf.context.obj({UR3: {}}));
    });
    expect(await insidesOf(await withNote(addPdf(hybrid)))).not.toMatch(
      /\/(XFA|UR3|Widget|AcroForm)/,
    );
  });
});

test('nothing of a removed page is left inside the copy', async () => {
  const linked = fillablePdf((pdf, form) => {
    const {context} = pdf;
    const [first, second] = [pdf.getPage(0), pdf.addPage()];
    const scan = context.stream('% SECRET scan', {
      Subtype: 'Form',
      BBox: [0, 0, 9, 9],
    });
    second.node.set(PDFName.of('Resources'), first.node.Resources());
    second.node.set(PDFName.of('Note'), PDFString.of('SECRET page'));
    second.pushOperators(
      drawObject(second.node.newXObject('Scan', context.register(scan))),
    );
    form.getTextField('Name').addToPage(second);
    for (const Subtype of ['Link', 'Text']) {
      const pointer = {
        Subtype,
        Rect: [0, 0, 9, 9],
        Dest: [second.ref, 'Fit'],
        P: second.ref,
      };
      first.node.addAnnot(context.register(context.obj(pointer)));
    }
  });
  const form = await addPdf(linked);
  expect((await insidesOf(form)).match(/SECRET/g)).toHaveLength(2);
  await app.pages.remove(form.pages[1]);
  const render = jest.spyOn(app.device.pdfRenderer, 'render');
  expect(await insidesOf(form)).not.toContain('SECRET');
  expect(render).not.toHaveBeenCalled();
});

test('proofs follow the form if wished: PDFs, pictures and locked PDFs', async () => {
  const form = await app.addForm(pdfFile('claim.pdf', CLAIM));
  app.willPick(
    pdfFile('receipt.pdf', 'Receipt one', 'Receipt two'),
    photoFile(),
    {
      name: 'locked.pdf',
      bytes: lockedPdf(),
    },
  );
  await app.proofs.attach({formId: form.id}, 'files');
  expect(await exportedTexts(form)).toEqual([CLAIM]);
  expect(await exportedTexts(form, {withProofs: true})).toEqual([
    CLAIM,
    'Receipt one',
    'Receipt two',
    '',
    '',
  ]);
});

test('the copy with proofs never takes the place of the one without', async () => {
  const form = await app.addForm(pdfFile('claim.pdf', CLAIM));
  app.willPick(photoFile());
  await app.proofs.attach({formId: form.id}, 'files');
  const alone = await app.pdfExport.prepare(form.id);
  const full = await app.pdfExport.prepare(form.id, {withProofs: true});
  expect(full.size).toBeGreaterThan(alone.size);
  expect(await app.files.size(alone.path)).toBe(alone.size);
});

test('the copy is named after the form, measured, and deleted with it', async () => {
  const form = await withNote(app.addForm(pdfFile('dental claim.pdf', CLAIM)));
  const {path, size} = await app.pdfExport.prepare(form.id);
  expect(path).toMatch(/^\/cache\/.*\/Dental claim\.pdf$/);
  expect(await app.files.size(path)).toBe(size);
  await app.forms.remove(form.id);
  expect(await app.files.exists(path)).toBe(false);
});

test.each([
  ['Claim: DC-104/B', 'Claim DC-104 B'],
  ['../../notes', 'notes'],
  ['???', 'Form'],
  ['🙂'.repeat(120), '🙂'.repeat(60)],
])('awkward title %# becomes a safe file name', (title, name) => {
  expect(safeFileName(title)).toBe(name);
});
