import {readFile} from 'node:fs/promises';
import {fillablePdf, shapedPdf} from '../exporting/pdfs.mjs';
import {driveEditor} from './support/editor.js';
import {CLAIM, imageFile, pdfFile} from './support/files.js';
import {expect, test} from './support/test.js';

const asFile = async bytes => ({
  name: 'form.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from(await bytes),
});

const download = async (app, page, button = 'Share') => {
  const arriving = page.waitForEvent('download');
  await app.tap(button);
  const file = await arriving;
  return {
    name: file.suggestedFilename(),
    bytes: new Uint8Array(await readFile(await file.path())),
  };
};

/** Runs in the browser: draws a page, and gives its coloured and its black points in 0-1. */
const renderPage = async ({bytes, index}) => {
  const {files} = await import('/dev/device/files.js');
  const {createPdfRenderer} = await import('/dev/device/pdfRenderer.js');
  const path = `${files.cacheDir}/shared.pdf`;
  await files.write(path, bytes);
  window.renderer ??= createPdfRenderer(files);
  const picture = await window.renderer.render(path, index, {longEdge: 1600});
  const {width, height} = picture;
  const pen = new OffscreenCanvas(width, height).getContext('2d');
  pen.drawImage(await createImageBitmap(await files.blob(picture.path)), 0, 0);
  const {data} = pen.getImageData(0, 0, width, height);
  const found = {coloured: [], printed: 0};
  for (let at = 0; at < width * height; at++) {
    const [red, blue] = [data[4 * at], data[4 * at + 2]];
    if (Math.abs(blue - red) > 40) {
      found.coloured.push([(at % width) / width, at / width / height]);
    } else if (red < 128) {
      found.printed++;
    }
  }
  return JSON.stringify(found);
};

const SLACK = 0.004;
const isIn =
  mark =>
  ([x, y]) =>
    x > mark.x - SLACK &&
    x < mark.x + mark.w + SLACK &&
    y > mark.y - SLACK &&
    y < mark.y + mark.h + SLACK;
const spreadOf = (points, axis) => {
  const values = points.map(point => point[axis]);
  return Math.max(...values) - Math.min(...values);
};

/** Each stored mark fills its own box on the shared page, and no colour lies outside them. */
const expectMarksInPlace = async (app, page, countsByPage) => {
  await app.tap('Share PDF');
  await expect(
    app.text(new RegExp(`^${countsByPage.length} pages? ·`)),
  ).toBeVisible();
  const {bytes} = await download(app, page);
  for (const [index, count] of countsByPage.entries()) {
    const marks = await app.rows(
      'SELECT x, y, w, h FROM Annotation JOIN Page ON Page.id = pageId WHERE "index" = ?',
      [index],
    );
    expect(marks).toHaveLength(count);
    const {coloured, printed} = JSON.parse(
      await page.evaluate(renderPage, {bytes, index}),
    );
    expect(printed).toBeGreaterThan(200);
    expect(
      coloured.filter(point => !marks.some(mark => isIn(mark)(point))).length,
    ).toBe(0);
    for (const mark of marks) {
      const own = coloured.filter(isIn(mark));
      expect(spreadOf(own, 0)).toBeGreaterThan(0.6 * mark.w);
      expect(spreadOf(own, 1)).toBeGreaterThan(0.6 * mark.h);
    }
  }
};

/** Text, a highlight, a pen line and a signature, in a pattern that no turn or flip repeats. */
const markPage = async (app, editor) => {
  await editor.ready();
  await app.tap('Highlight');
  await editor.drawOn(editor.paper, [
    [0.1, 0.3],
    [0.3, 0.3],
  ]);
  await app.tap('Pen');
  await editor.drawOn(editor.paper, [
    [0.7, 0.7],
    [0.9, 0.8],
  ]);
  await app.tap('Text box');
  await editor.write([0.2, 0.75], 'Łukasz Nguyễn');
  await editor.dragBy(app.part('viewport'), 0, 160);
  await editor.boxOf(editor.paper);
  await editor.sign();
  await app.tap('Deselect');
};

const FORMS = {
  'all four rotations': [
    4,
    () => asFile(shapedPdf(...[0, 90, 180, 270].map(rotate => ({rotate})))),
  ],
  'an offset crop': [
    2,
    () =>
      asFile(
        shapedPdf(
          ...[0, 270].map(rotate => ({rotate, crop: [140, 90, 420, 560]})),
        ),
      ),
  ],
  'a photo': [1, page => imageFile(page, 'photo.jpg', CLAIM)],
  'an owner-locked PDF': [
    1,
    () =>
      asFile(
        readFile(new URL('../fixtures/owner-locked.pdf', import.meta.url)),
      ),
  ],
};

for (const [name, [pageCount, fileOf]] of Object.entries(FORMS)) {
  test(`marks land where they were placed: ${name}`, async ({app, page}) => {
    const editor = driveEditor(app, page);
    await app.addForm(fileOf(page));
    await editor.open();
    await markPage(app, editor);
    for (let more = pageCount - 1; more > 0; more--) {
      await app.tap('Next page');
      await markPage(app, editor);
    }
    await editor.done();
    const line = {x: expect.closeTo(0.7), y: expect.closeTo(0.7)};
    expect(
      await app.rows("SELECT x, y FROM Annotation WHERE type = 'ink'"),
    ).toEqual(Array(pageCount).fill(line));
    await expectMarksInPlace(app, page, Array(pageCount).fill(4));
  });
}

test('marks follow pages that were turned, reordered, removed and retaken', async ({
  app,
  page,
}) => {
  const editor = driveEditor(app, page);
  await app.addForm(asFile(shapedPdf({}, {}, {rotate: 180})));
  await editor.open();
  await markPage(app, editor);
  for (const text of ['Removed', 'Retaken page']) {
    await app.tap('Next page');
    await editor.write([0.3, 0.3], text);
  }
  await editor.done();

  await app.tap('Page 2');
  await app.tap('Remove');
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Remove'})
    .click();
  await expect(app.button('Page 1')).toBeVisible();
  await expect(app.button('Page 3')).toBeHidden();
  await app.tap('Page 2');
  await app.tap('Retake');
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Retake'})
    .click();
  await app.pick(/^Files/, imageFile(page, 'again.jpg', CLAIM));
  await app.tap('Page 1');
  await app.tap('Turn');
  await app.tap('Move later');
  await expect(app.sheet('Page 2 of 2')).toBeVisible();
  await app.tap('Close');

  expect(
    await app.rows('SELECT kind, turn FROM Page ORDER BY "index"'),
  ).toEqual([
    {kind: 'image', turn: 0},
    {kind: 'pdf_page', turn: 90},
  ]);
  await expectMarksInPlace(app, page, [1, 4]);
});

test('marks lie above fillable fields', async ({app, page}) => {
  const editor = driveEditor(app, page);
  await app.addForm(asFile(fillablePdf()));
  await editor.open();
  await editor.tapOn(editor.paper, [0.3, 0.3]);
  await expect(page.getByRole('img', {name: 'Tick'})).toHaveCount(2);
  await editor.write(
    [0.3, 0.2],
    'Kingston upon Hull, East Riding of Yorkshire',
  );
  await editor.done();
  await expectMarksInPlace(app, page, [2]);
});

test('the size shows first, and proofs are appended if wished', async ({
  app,
  page,
}) => {
  await app.addForm(pdfFile('claim.pdf', CLAIM), {title: 'Claim 4/B'});
  await app.tap('Add attachment');
  await app.pick(/^Files/, imageFile(page, 'receipt.jpg', 'Receipt'));
  await app.tap('Share PDF');
  await expect(app.text(/^1 page · [\d.]+ k?B$/)).toBeVisible();
  await app.radio('With 1 attachment').click();
  const facts = await app.text(/^2 pages · [\d.]+ kB$/).innerText();
  const {name, bytes} = await download(app, page);
  expect(name).toBe('Claim 4 B.pdf');
  expect(bytes.length / 1000).toBeCloseTo(parseFloat(facts.split('·')[1]), 0);
});

test('letters that a PDF cannot take are named before anything is sent', async ({
  app,
  page,
}) => {
  const editor = driveEditor(app, page);
  await app.addForm(pdfFile('claim.pdf', CLAIM));
  await editor.open();
  await editor.tapOn(editor.paper);
  await editor.input.fill('王芳');
  await expect(app.text(/can’t go into a PDF/)).toBeVisible();
  await editor.done();
  await app.tap('Share PDF');
  await expect(app.text(/Page 1: “王芳”/)).toBeVisible();
  expect((await download(app, page, 'Share anyway')).name).toMatch(/\.pdf$/);
});
