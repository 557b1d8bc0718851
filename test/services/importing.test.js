import fc from 'fast-check';
import {attachmentName, titleFromFileName} from 'services/importing/fileNames';
import {checked, detailsRules} from 'utils/inputRules';
import {MAX_FILE_BYTES} from 'utils/limits';
import {CLAIM, pdfFile, photoFile, startApp} from '../support/app';

let app;
beforeEach(async () => {
  app = await startApp();
});

const staged = async () => (await app.staging.load()).pages;
const codesOf = ({refusals}) =>
  refusals.map(({name, error}) => [name, error.code]);
const addAll = async arrangement => {
  const formIds = await app.importer.addForms(arrangement);
  await app.reading.wake();
  const forms = await Promise.all(formIds.map(app.forms.load));
  return forms.map(({pages}) => pages.map(({sourceName}) => sourceName));
};

describe('one form or several', () => {
  beforeEach(() =>
    app.gather(
      photoFile('1'),
      pdfFile('a', CLAIM, CLAIM),
      photoFile('2'),
      pdfFile('b', CLAIM),
    ),
  );

  test('we suggest a form for each PDF, and one for the pictures', async () => {
    const {arrangements} = await app.staging.load();
    expect(arrangements.map(({count}) => count)).toEqual([3, 1, 4]);
    expect(await addAll(arrangements[0].name)).toEqual([
      ['1', '2'],
      ['a', 'a'],
      ['b'],
    ]);
  });

  test.each([
    ['together', [['1', 'a', 'a', '2', 'b']]],
    ['perFile', [['1'], ['a', 'a'], ['2'], ['b']]],
  ])('the user can choose %s', async (arrangement, forms) => {
    expect(await addAll(arrangement)).toEqual(forms);
    expect(await staged()).toEqual([]);
    expect(app.files.pathsIn('')).toEqual(
      Array(4).fill(expect.stringMatching('^/data/files/')),
    );
  });
});

test('gathered pages keep their order and turn through a restart', async () => {
  await app.gather(photoFile('1'), photoFile('2'), photoFile('3'));
  const [first, second, third] = await staged();
  await app.staging.remove(second.id);
  await app.staging.move(third.id, -1);
  await app.staging.move(third.id, -1);
  await app.staging.turn(first.id);

  app = await startApp(app.device);
  await app.storage.sweep();

  expect(await staged()).toMatchObject([
    {sourceName: '3', turn: 0},
    {sourceName: '1', turn: 90, width: 80, height: 60},
  ]);
  expect(app.files.pathsIn('/data')).toHaveLength(2);
  await app.staging.clear();
  expect(app.files.pathsIn('/data')).toEqual([]);
});

test('one bad file does not stop the others, and every sender’s copy is released', async () => {
  const files = await app.incoming(
    {name: 'empty.pdf', bytes: new Uint8Array()},
    pdfFile('good.pdf', CLAIM),
    {name: 'page.pdf', bytes: Buffer.from('<html>Sign in</html>')},
  );
  const outcome = await app.staging.receiveShare(files);
  expect(codesOf(outcome)).toEqual([
    ['empty.pdf', 'emptyFile'],
    ['page.pdf', 'notPdfOrImage'],
  ]);
  expect(await staged()).toMatchObject([{sourceName: 'good.pdf'}]);
  files.forEach(({release}) => expect(release).toHaveBeenCalledTimes(1));
});

test('a file over the size limit is refused before it is read', async () => {
  const saveTo = jest.fn();
  const outcome = await app.gather({
    name: 'huge.pdf',
    bytes: [],
    size: MAX_FILE_BYTES + 1,
    saveTo,
  });
  expect(codesOf(outcome)).toEqual([['huge.pdf', 'fileTooLarge']]);
  expect(saveTo).not.toHaveBeenCalled();
});

test('files that together pass the page limit stay gathered', async () => {
  const half = pdfFile('half.pdf', ...Array(101).fill(CLAIM));
  await app.gather(half, half);
  await expect(app.importer.addForms('together')).rejects.toMatchObject({
    code: 'tooManyPages',
  });
  expect(await staged()).toHaveLength(202);
  expect(await app.db.forms.all()).toEqual([]);
});

test('a sender’s file name never becomes a path', async () => {
  const form = await app.addForm(pdfFile('../../readyleaf.db', CLAIM));
  expect(form.pages[0].sourcePath).toMatch(/^files\/[\da-f-]{36}\.pdf$/);
  expect(app.files.pathsIn('')).toHaveLength(1);
});

describe('shares', () => {
  const shared = () => app.incoming({...photoFile(), key: 'share-1'});

  test('one that is delivered twice arrives once', async () => {
    await Promise.all([
      app.staging.receiveShare(await shared()),
      app.staging.receiveShare(await shared()),
    ]);
    expect(await staged()).toHaveLength(1);
  });

  test('one that finds no room stays with its sender', async () => {
    const [file] = await shared();
    file.saveTo = () => Promise.reject(new Error('write failed: ENOSPC'));
    expect(codesOf(await app.staging.receiveShare([file]))).toEqual([
      ['photo.png', 'storageFull'],
    ]);
    expect(file.release).not.toHaveBeenCalled();
  });

  test('a link is explained', () =>
    expect(app.staging.receiveShare([])).rejects.toMatchObject({
      code: 'sharedLink',
    }));
});

describe('sources', () => {
  test.each(['files', 'photos', 'scan', 'camera'])(
    'cancelling %s is silent',
    async source => {
      expect(await app.staging.gather(source)).toEqual({kept: 0, refusals: []});
    },
  );

  test.each([
    ['scan', 'denied', 'cameraDenied'],
    ['camera', 'unavailable', 'cameraUnavailable'],
  ])('%s does not open when the camera is %s', async (source, access, code) => {
    app.permissions.requestCamera.mockResolvedValue(access);
    await expect(app.staging.gather(source)).rejects.toMatchObject({code});
    expect(app.sources.scan).not.toHaveBeenCalled();
    expect(app.sources.takePhoto).not.toHaveBeenCalled();
  });
});

describe('names', () => {
  test.each([
    ['dental_claim-form (2).pdf', 'Dental claim form'],
    ['Form%20DS-82.PDF', 'Form DS-82'],
    ['e\u0301cole.pdf.pdf', 'École'],
    ['заявление.jpg', 'Заявление'],
    ['w9', 'W9'],
    ['IMG_20270107_101500.jpg', 'Untitled form'],
    ['Screenshot 2027-01-07 at 10.24.11\u202fAM.png', 'Untitled form'],
    ['3F2504E0-4F89-41D3-9A0C-0305E82C3301.heic', 'Untitled form'],
    [null, 'Untitled form'],
  ])('%s gives the title %s', (name, title) => {
    expect(titleFromFileName(name)).toBe(title);
  });

  test('any file name gives a title that the details screen accepts', () => {
    fc.assert(
      fc.property(
        fc.string({unit: 'grapheme', maxLength: 300, size: 'max'}),
        name => {
          const details = {title: titleFromFileName(name), category: 'General'};
          expect(checked(detailsRules, details).title).not.toBe('');
        },
      ),
      {seed: 7},
    );
  });

  test('an attachment is named for what is really stored', () => {
    expect(attachmentName('licence.HEIC', 'image/jpeg')).toBe('licence.jpg');
    expect(attachmentName(null, 'image/jpeg', 2)).toBe('Attachment (2).jpg');
  });
});
