import {turnBox} from 'utils/boxes';
import {now} from 'utils/time';
import {CLAIM, pdfFile, photoFile, startApp} from '../support/app';

let app;
let form;
const load = async () => {
  await app.reading.wake();
  return app.forms.load(form.id);
};
const closeTo = box =>
  Object.fromEntries(
    Object.entries(box).map(([side, value]) => [
      side,
      expect.closeTo(value, 6),
    ]),
  );

const mark = (pageId, fields) =>
  app.formChanges.edit(form.id, () => ({
    statements: app.db.annotations.insert({
      id: 'mark',
      pageId,
      size: 0.01,
      color: '#000000',
      createdAt: now(),
      ...fields,
    }),
  }));

beforeEach(async () => {
  app = await startApp();
  form = await app.addForm(pdfFile('claim.pdf', CLAIM), photoFile());
});

test('turning a page turns its marks and fields with it', async () => {
  const [page] = form.pages;
  const {blank} = page.findings.fields[0];
  await mark(page.id, {type: 'text', text: 'Filled', ...blank});
  await app.pages.turn(page);

  const {pages, annotations, fieldsToReview} = await load();
  expect(pages[0]).toMatchObject({
    turn: 90,
    width: page.height,
    height: page.width,
  });
  expect(annotations).toMatchObject([
    {turn: 90, ...closeTo(turnBox(blank, 90))},
  ]);
  expect(pages[0].findings.fields[0].blank).toEqual(
    closeTo(turnBox(blank, 90)),
  );
  expect(fieldsToReview).toBe(0);
});

describe('an unclear page', () => {
  test.each([
    ['turned', page => app.pages.turn(page)],
    ['read again', page => app.pages.readAgain(page)],
    [
      'retaken',
      page => app.willPick(photoFile()) && app.pages.retake(page, 'files'),
    ],
  ])('is read, checked and indexed once it is %s', async (_, mend) => {
    app.recognizer.willRead('You must enclose a utility bill with this form.');
    await mend(form.pages[1]);
    expect(await load()).toMatchObject({ocrState: 'done', missingCount: 4});
    const connection = await app.database.open();
    expect(
      await connection.all("SELECT 1 FROM SearchIndex('utility')"),
    ).toHaveLength(1);
    expect(app.files.pathsIn('/data')).toHaveLength(2);
  });

  test('can be marked fine, and that can be undone', async () => {
    await app.pages.markFine(form.pages[1], true);
    await app.forms.recheck(form.id);
    expect((await load()).nextStep.step).toBe('sign');
    await app.pages.markFine(form.pages[1], false);
    expect((await load()).nextStep.step).toBe('unclear');
  });

  test('is not replaced by several pages', async () => {
    app.willPick(pdfFile('two.pdf', CLAIM, CLAIM));
    const {refusals} = await app.pages.retake(form.pages[1], 'files');
    expect(refusals).toMatchObject([{error: {code: 'onePageOnly'}}]);
    expect(await load()).toEqual(form);
  });
});

test('a field marked fine stays so through a new reading, until that is undone', async () => {
  const [page] = form.pages;
  const keys = page.findings.fields.map(({key}) => key);
  await app.pages.markFields(page, keys, true);
  await app.pages.readAgain(page);
  expect((await load()).fieldsToReview).toBe(0);
  await app.pages.markFields(page, keys, false);
  expect((await load()).fieldsToReview).toBe(1);
});

test('a pen mark counts as the signature until the user says it is not', async () => {
  const pageId = form.pages[0].id;
  await mark(pageId, {type: 'ink', x: 0.5, y: 0.5, w: 0.2, h: 0.1});
  expect(await load()).toMatchObject({
    signatureDetected: true,
    inkQuestion: {pageId, page: 1},
  });
  await app.forms.answerInk(form.id, pageId, false);
  expect(await load()).toMatchObject({
    signatureDetected: false,
    inkQuestion: null,
  });
  await app.forms.answerInk(form.id, pageId, null);
  expect((await load()).inkQuestion).not.toBeNull();
});

test('pages can be moved and removed, all but the last', async () => {
  const [text, photo] = form.pages;
  await app.pages.move(text, 1);
  expect((await load()).pages.map(({id}) => id)).toEqual([photo.id, text.id]);
  expect((await load()).predictions[0].evidence[0].page).toBe(2);

  await app.pages.remove(photo);
  expect(await load()).toMatchObject({
    pageCount: 1,
    ocrState: 'done',
    pages: [{id: text.id, index: 0}],
  });
  expect(app.files.pathsIn('/data')).toHaveLength(1);
  await expect(app.pages.remove(text)).rejects.toMatchObject({
    code: 'lastPage',
  });
});
