import {PDFDocument, PDFString} from 'pdf-lib';
import {NO_CHANGES, withFine, withMark, withoutMark} from 'utils/marks/changes';
import {turnMark} from 'utils/marks/frames';
import {freehand, signatureAt, textOn} from 'utils/marks/newMarks';
import {withText} from 'utils/marks/textBoxes';
import {fillablePdf} from '../exporting/pdfs.mjs';
import {CLAIM, pdfFile, startApp} from '../support/app';
import {drawing, placing, writing, ZIGZAG} from './support';

let app;
let form;
let page;
const reload = () => app.forms.load(form.id);
const stored = () => app.annotations.ofForm(form.id);
const save = changes => app.annotations.save(form.id, changes);
const signedWith = signature =>
  placing(signatureAt(page, page.findings.fields[0], signature));

beforeEach(async () => {
  app = await startApp();
  form = await app.addForm(
    pdfFile('claim.pdf', CLAIM, 'We answer most letters within ten days.'),
  );
  [page] = form.pages;
});

describe('Done', () => {
  test('with no change is no edit', async () => {
    await save(NO_CHANGES);
    expect(await reload()).toEqual(form);
  });

  test('with a signature raises the score by 20 and ends the draft', async () => {
    await save(signedWith(await app.signatures.add(drawing('Mine'))));
    expect(await reload()).toMatchObject({
      status: 'needs_work',
      signatureDetected: true,
      readinessScore: form.readinessScore + 20,
    });
  });

  test('settles a field with text, reopens it without, and settles it as fine', async () => {
    const [{blank, key}] = page.findings.fields;
    const answer = withText(textOn(page, blank), 'Ann', page);
    await save(placing(answer));
    expect((await reload()).fieldsToReview).toBe(0);
    await save(withoutMark(NO_CHANGES, await stored(), answer));
    expect((await reload()).fieldsToReview).toBe(1);
    await save(withFine(NO_CHANGES, {pageId: page.id, key}));
    expect((await reload()).fieldsToReview).toBe(0);
  });

  test('keeps the answer that ink is no signature when the ink is moved', async () => {
    await save(placing(freehand(page, 'ink', ZIGZAG)));
    const [ink] = await stored();
    await app.forms.answerInk(form.id, page.id, false);
    await save(withMark(NO_CHANGES, [ink], {...ink, y: 0.1}));
    expect(await stored()).toEqual([{...ink, y: 0.1, isSignature: false}]);
  });

  test('follows pages that were turned or removed while the editor was open', async () => {
    const mark = {...writing(page, 'Kept'), pageTurn: 0};
    await app.pages.turn(page);
    await app.pages.remove(form.pages[1]);
    await save(placing(mark, writing(form.pages[1], 'Gone')));
    const {x, y, w, h, turn} = turnMark(mark, 90);
    expect(await stored()).toMatchObject([{text: 'Kept', x, y, w, h, turn}]);
  });

  test('is refused by an archived form', async () => {
    await app.forms.setStatus(form.id, 'archived');
    await expect(save(placing(writing(page, 'Late')))).rejects.toThrow(
      'archived',
    );
    expect(await stored()).toEqual([]);
  });
});

describe('saved signatures', () => {
  test('stop at five, even when added at once', async () => {
    const outcomes = await Promise.allSettled(
      [...'ABCDEF'].map(name => app.signatures.add(drawing(name))),
    );
    expect(outcomes[5].reason.code).toBe('tooManySignatures');
    expect(await app.signatures.list()).toHaveLength(5);
  });

  test('need strokes and a label', async () => {
    await expect(
      app.signatures.add({...drawing('A'), strokes: []}),
    ).rejects.toThrow('signatureEmpty');
    const {id} = await app.signatures.add(drawing('A'));
    await expect(app.signatures.rename(id, ' ')).rejects.toThrow('nameMissing');
    await app.signatures.rename(id, ' My  initials ');
    expect(await app.signatures.list()).toMatchObject([{label: 'My initials'}]);
  });

  test('can be deleted, with their PNG, and change no form that was signed', async () => {
    const signature = await app.signatures.add(drawing('Mine'));
    const png = app.storage.locate(signature.pngPath);
    await save(signedWith(signature));
    expect(await app.files.exists(png)).toBe(true);

    await app.signatures.remove(signature);
    await save(signedWith(signature));
    const copy = {strokes: signature.strokes, signatureId: null};
    expect(await stored()).toMatchObject([copy, copy]);
    expect(await app.files.exists(png)).toBe(false);
  });
});

describe('the paper under the marks', () => {
  const paperOf = async file =>
    app.annotations.paperOf((await app.addForm(file)).pages[0].id);

  test('has the values of fields only where the renderer leaves them out', async () => {
    const file = {name: 'fillable.pdf', bytes: await fillablePdf()};
    const paper = await paperOf(file);
    expect(paper.values.map(({text}) => text)).toEqual(['Zoë Sample', '✓']);
    expect(paper.tickBoxes).toHaveLength(1);
    app.device.pdfRenderer.drawsFieldValues = true;
    expect((await paperOf(file)).values).toEqual([]);
  });

  test('has text that another app typed, unless the renderer draws that too', async () => {
    const pdf = await PDFDocument.load(await fillablePdf());
    const typed = pdf.context.obj({
      Subtype: 'FreeText',
      Rect: [50, 100, 200, 120],
      Contents: PDFString.of('Ada'),
    });
    pdf.getPage(0).node.addAnnot(pdf.context.register(typed));
    const file = {name: 'typed.pdf', bytes: await pdf.save()};
    app.device.pdfRenderer.drawsFieldValues = true;
    expect((await paperOf(file)).values).toMatchObject([{text: 'Ada'}]);
    app.device.pdfRenderer.drawsTypedText = true;
    expect((await paperOf(file)).values).toEqual([]);
  });

  test('is signed above a caption, not above a sentence or a date', async () => {
    const text =
      'We need your signature.\n\nDate of signature\n\n\n\nSignature of parent';
    const {placesToSign} = await paperOf(pdfFile('consent.pdf', text));
    expect(placesToSign).toMatchObject([
      {x: expect.closeTo(0.094), y: expect.closeTo(0.18)},
    ]);
  });
});
