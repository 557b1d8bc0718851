import {SAMPLE_FORMS} from '../../dev/samples/texts.mjs';
import {driveEditor} from './support/editor.js';
import {CLAIM, pdfFile} from './support/files.js';
import {expect, test as base} from './support/test.js';

const LINE = [
  [0.2, 0.5],
  [0.6, 0.6],
];

const test = base.extend({
  editor: async ({app, page}, provide) => {
    await app.addForm(
      pdfFile('dental.pdf', ...SAMPLE_FORMS['dental-claim.pdf']),
    );
    await provide(driveEditor(app, page));
  },
});

const storedMarks = app =>
  app.rows('SELECT type, text FROM Annotation ORDER BY rowid');
const along = (count, frameAt) =>
  Array.from({length: count}, (_, at) => frameAt(at));

test('a form is filled in field by field, signed, and left with nothing to review', async ({
  app,
  page,
  editor,
}) => {
  await editor.open();
  await expect(editor.strip).toHaveText('5 fields to review');
  await editor.tapOn(app.part('open-field').first());
  await expect(app.field('Patient name')).toBeFocused();
  await page.keyboard.type('Ann Lee\n4471\n');
  await expect(editor.strip).toContainText('Field 3 of 5: Date of visit');
  await app.tap('Fine as is');
  await expect(app.field('Amount claimed')).toBeFocused();
  await page.keyboard.type('180.00\n');
  await expect(editor.strip).toContainText('Field 5 of 5: Signature');
  await editor.sign();
  await app.tap('Fine as is');
  await expect(editor.strip).toHaveText('No fields left to review');
  await editor.done();

  expect((await storedMarks(app)).map(({text}) => text)).toEqual([
    'Ann Lee',
    '4471',
    '180.00',
    null,
  ]);
  expect(
    await app.rows(
      'SELECT status, fieldsToReview, signatureDetected FROM Form',
    ),
  ).toEqual([{status: 'needs_work', fieldsToReview: 0, signatureDetected: 1}]);
});

test('the text box is zoomed to, and stays in view when a keyboard takes half the screen', async ({
  app,
  page,
  editor,
}) => {
  await editor.open();
  await editor.tapOn(editor.paper, [0.7, 0.95]);
  await page.setViewportSize({width: 390, height: 420});
  await editor.input.fill('At the foot');
  await expect(app.part('selection')).toBeInViewport({ratio: 0.99});
  expect((await editor.boxOf(app.part('selection'))).height).toBeGreaterThan(
    14,
  );
});

test('a text box is moved, resized, made a tick and deleted, and each step is undone', async ({
  app,
  page,
  editor,
}) => {
  const selection = app.part('selection');
  const ticks = page.getByRole('img', {name: 'Tick'});
  await editor.open();
  await editor.tapOn(editor.paper, [0.3, 0.5]);
  await expect(app.button('Undo')).toBeDisabled();
  await editor.input.fill('Two words');
  const placed = await editor.boxOf(selection);

  await editor.dragBy(selection, 30, 60);
  expect(await editor.boxOf(selection)).toMatchObject({
    x: expect.closeTo(placed.x + 30, 0),
    y: expect.closeTo(placed.y + 60, 0),
  });
  await editor.dragBy(app.part('handle-end'), -20, 0);
  expect((await editor.boxOf(selection)).height).toBeCloseTo(
    2 * placed.height,
    0,
  );

  await app.tap('Tick');
  await editor.tapOn(app.part('viewport'), [0.7, 0.3]);
  await expect(ticks).toHaveCount(2);
  await app.tap('Delete');
  await expect(ticks).toHaveCount(1);

  for (let step = 0; step < 6; step++) {
    await app.tap('Undo');
  }
  await expect(app.button('Undo')).toBeDisabled();
  await expect(ticks).toHaveCount(0);
  await app.tap('Redo');
  await editor.done();
  expect(await storedMarks(app)).toEqual([{type: 'text', text: 'Two words'}]);

  await editor.open();
  await editor.tapOn(app.part('text-mark'));
  await expect(editor.input).toHaveValue('Two words');
});

test.describe('with touch', () => {
  test.use({hasTouch: true});

  test('two fingers zoom and leave no mark; one pans, or draws with the pen', async ({
    app,
    editor,
  }) => {
    const spread = along(12, at => [
      [170 - 8 * at, 400],
      [220 + 8 * at, 400],
    ]);
    const swipe = along(12, at => [[250 - 8 * at, 450 - 8 * at]]);
    await editor.open();
    const whole = await editor.boxOf(editor.paper);
    await editor.touch(spread);
    const zoomed = await editor.boxOf(editor.paper);
    expect(zoomed.width).toBeGreaterThan(1.5 * whole.width);
    await editor.touch(swipe);
    const panned = await editor.boxOf(editor.paper);
    expect(panned.x).toBeLessThan(zoomed.x - 40);
    await expect(editor.input).toBeHidden();

    await app.tap('Pen');
    await editor.touch(swipe);
    expect(await editor.boxOf(editor.paper)).toEqual(panned);
    await editor.touch([[[100, 300]]]);
    await editor.touch(spread.reverse());
    expect((await editor.boxOf(editor.paper)).width).toBeLessThan(zoomed.width);
    await editor.done();
    expect(await storedMarks(app)).toMatchObject([
      {type: 'ink'},
      {type: 'ink'},
    ]);
  });
});

test('unsaved marks survive a question, a failed save and a share', async ({
  app,
  editor,
}) => {
  await editor.open();
  await editor.write([0.3, 0.5], 'Keep me');
  await app.tap('Close editor');
  await app.tap('Keep editing');

  await app.setCondition('Fill the storage', true);
  await app.tap('Done');
  await expect(app.text(/Storage is full/)).toBeVisible();
  await app.setCondition('Fill the storage', false);

  await app.share(pdfFile('other.pdf', CLAIM));
  await app.tap('Add as one form');
  await app.saveDetails();
  await app.tap('Back');
  await expect(app.part('text-mark')).toHaveText('Keep me');
  await editor.done();
  expect(await storedMarks(app)).toEqual([{type: 'text', text: 'Keep me'}]);
});

test('discarding, or Done with only an empty box, leaves a draft as it was', async ({
  app,
  editor,
}) => {
  await editor.open();
  await app.tap('Highlight');
  await editor.drawOn(editor.paper, LINE);
  await app.tap('Close editor');
  await app.tap('Discard');
  await editor.open();
  await editor.tapOn(editor.paper);
  await expect(editor.input).toBeVisible();
  await editor.done();
  await expect(app.button('Status: Draft')).toBeVisible();
  expect(await storedMarks(app)).toEqual([]);
});

test('the next step leads to the signature line, where a second signature can be chosen', async ({
  app,
  editor,
}) => {
  await app.part('next-step').click();
  await expect(editor.strip).toContainText('Signature');
  const line = await editor.boxOf(app.part('open-field').last());
  await editor.tapOn(app.part('open-field').last(), [0.1, 0.5]);
  await editor.drawOn(app.part('signature-pad'), LINE);
  await app.tap('Clear');
  await expect(app.button('Save')).toBeDisabled();
  await editor.drawSignature();
  const signed = await editor.boxOf(editor.signature);
  expect(
    Math.abs(signed.y + signed.height - line.y - line.height),
  ).toBeLessThan(8);

  await app.tap('Change');
  await app.tap('Draw a new signature');
  await editor.drawSignature('Sam');
  await app.tap('Deselect');
  await app.tap('Next page');
  await app.tap('Signature');
  await app.tap('My signature');
  await editor.done();
  expect(
    await app.rows(
      'SELECT label FROM Annotation JOIN Signature ON Signature.id = signatureId ORDER BY Annotation.rowid',
    ),
  ).toEqual([{label: 'Sam'}, {label: 'My signature'}]);
  expect(
    (await app.storedFiles()).filter(name => name.endsWith('.png')),
  ).toHaveLength(2);
});

test('the viewer shows the sentence that asks for a proof, zooms, and shows marks', async ({
  app,
  editor,
}) => {
  await editor.open();
  await editor.write([0.3, 0.5], 'My note');
  await editor.done();
  await app.tap(/^Receipt/);
  await app
    .button(/Show on page/)
    .first()
    .click();
  await expect(app.heading('Page 2 of 2')).toBeVisible();
  await expect(app.part('found').first()).toBeInViewport({ratio: 0.99});

  const {width} = await editor.boxOf(editor.paper);
  await app.tap('Zoom in');
  expect((await editor.boxOf(editor.paper)).width).toBeGreaterThan(width);
  await app.part('viewport').dblclick();
  expect((await editor.boxOf(editor.paper)).width).toBeLessThan(390);
  await app.tap('Previous page');
  await expect(app.part('text-mark')).toHaveText('My note');
  await expect(app.part('found')).toHaveCount(0);
});
