import {PAGE_TIMEOUT_MS} from 'services/importing/readingQueue';
import {CLAIM, pdfFile, photoFile, startApp} from '../support/app';

const PHOTOS = [photoFile(), photoFile(), photoFile()];
const HEADED = `# Dental Claim Form\n\n${CLAIM}`;

// The time-outs of a killed app must not outlive the tests.
jest.useFakeTimers({advanceTimers: 1});

let app;
beforeEach(async () => {
  app = await startApp();
});

/** A reading that waits. `reached` resolves, once it has begun, to the function that ends it. */
const pause = () => {
  let begin;
  const reached = new Promise(resolve => (begin = resolve));
  return {reached, reading: () => new Promise(begin)};
};

const startImport = async (...files) => {
  await app.gather(...files);
  const [formId] = await app.importer.addForms('together');
  app.reading.wake();
  return formId;
};
const statesOf = async formId =>
  (await app.forms.load(formId)).pages.map(({readState}) => readState);

test('a killed app resumes at the next unread page', async () => {
  const {reached, reading} = pause();
  app.recognizer.willRead(CLAIM, reading);
  const formId = await startImport(...PHOTOS);
  await reached;
  await app.formChanges.exclusively(() => {});
  expect(await statesOf(formId)).toEqual(['read', 'pending', 'pending']);
  expect(await app.forms.load(formId)).toMatchObject({
    ocrState: 'running',
    nextStep: {step: 'reading'},
  });

  const later = jest.fn(() => 'A page that was read after the restart.');
  app.recognizer.willRead(later);
  app = await startApp(app.device);
  await app.reading.resume();

  expect(later).toHaveBeenCalledTimes(2);
  expect(await app.forms.load(formId)).toMatchObject({
    ocrState: 'done',
    readinessScore: 32,
  });
});

test('a page that kills the app at every start is passed over in the end', async () => {
  const first = pause();
  app.recognizer.willRead(first.reading);
  const formId = await startImport(photoFile(), pdfFile('b.pdf', CLAIM));
  await first.reached;
  for (let start = 0; start < 4; start++) {
    const {reached, reading} = pause();
    app.recognizer.willRead(reading);
    app = await startApp(app.device);
    await Promise.race([reached, app.reading.resume()]);
  }
  expect(await statesOf(formId)).toEqual(['unclear', 'read']);
});

test('a page that throws fails alone', async () => {
  app.recognizer.willRead(CLAIM, new Error('Text recognition failed'), CLAIM);
  const form = await app.addForm(...PHOTOS);
  expect(await statesOf(form.id)).toEqual(['read', 'unclear', 'read']);
  expect(form).toMatchObject({
    ocrState: 'partial',
    nextStep: {step: 'unclear', pageId: form.pages[1].id},
  });
});

test('a page that the rules cannot study fails alone', async () => {
  app.recognizer.willRead(CLAIM);
  jest.spyOn(app.textReader, 'read').mockResolvedValueOnce({lines: [null]});
  const form = await app.addForm(...PHOTOS);
  expect(await statesOf(form.id)).toEqual(['unclear', 'read', 'read']);
});

test('a page that hangs fails alone', async () => {
  const {reached, reading} = pause();
  app.recognizer.willRead(CLAIM, reading, CLAIM);
  const formId = await startImport(...PHOTOS);
  await reached;
  jest.advanceTimersByTime(PAGE_TIMEOUT_MS);
  await app.reading.wake();
  expect(await statesOf(formId)).toEqual(['read', 'unclear', 'read']);
});

test('a form with no readable page never looks ready', async () => {
  const form = await app.addForm(photoFile());
  expect(form).toMatchObject({
    ocrState: 'failed',
    attachmentConfidence: 'low',
    nextStep: {step: 'unclear'},
  });
  await app.pages.markFine(form.pages[0], true);
  expect((await app.forms.load(form.id)).nextStep.step).toBe('unread');
});

test('deleting a form mid-read stops the work and leaves nothing', async () => {
  const {reached, reading} = pause();
  const later = jest.fn(() => CLAIM);
  const trouble = jest.fn();
  app.events.on('trouble', trouble);
  app.recognizer.willRead(reading, later);
  const formId = await startImport(...PHOTOS);
  const finish = await reached;

  await app.forms.remove(formId);
  finish(CLAIM);
  await app.reading.wake();

  expect(later).not.toHaveBeenCalled();
  expect(trouble).not.toHaveBeenCalled();
  expect(await app.db.pages.all()).toEqual([]);
  expect(app.files.pathsIn('')).toEqual([]);
});

test('a page retaken mid-read gets the text of its new picture', async () => {
  const {reached, reading} = pause();
  app.recognizer.willRead(reading, CLAIM);
  const formId = await startImport(photoFile());
  const finish = await reached;
  const [page] = (await app.forms.load(formId)).pages;

  app.willPick(photoFile());
  await app.pages.retake(page, 'files');
  finish('These are the words of the picture that was replaced.');
  await app.reading.wake();

  expect(await app.db.pages.textOf(page.id)).toBe(CLAIM);
});

describe('the title', () => {
  const titleAfter = async (name, saved) => {
    const {reached, reading} = pause();
    app.recognizer.willRead(reading);
    await startImport(photoFile());
    const finish = await reached;
    const formId = await startImport(pdfFile(name, HEADED));
    if (saved) {
      await app.forms.saveDetails(
        formId,
        {...saved, category: 'General'},
        saved,
      );
    }
    finish(CLAIM);
    await app.reading.wake();
    return (await app.forms.load(formId)).title;
  };

  test.each([
    ['comes from the heading', 'mine.pdf', null, 'Dental Claim Form'],
    [
      'that was typed stays',
      'mine.pdf',
      {title: 'Teeth', titleTyped: true},
      'Teeth',
    ],
    [
      'that was accepted stays',
      'mine.pdf',
      {title: 'Mine', titleTyped: false},
      'Mine',
    ],
    [
      'that says nothing gives way',
      'scan.pdf',
      {title: 'Untitled form', titleTyped: false},
      'Dental Claim Form',
    ],
  ])('%s', async (_, name, saved, title) => {
    expect(await titleAfter(name, saved)).toBe(title);
  });
});
