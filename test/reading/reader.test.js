import {breathe} from 'utils/time';
import {makePdf} from '../fixtures/pdfs';
import {fillStorageAt, setUp} from './setUp';

const MEGABYTE = 1024 * 1024;

const numbered = (count, more = () => {}) =>
  makePdf(
    ...Array.from({length: count}, (_, at) => pens => {
      pens.write(`This is page number ${at + 1}`);
      return more(pens);
    }),
  );

const heavyImage = ({pdf, page}) => {
  const image = pdf.context.stream(new Uint8Array(MEGABYTE), {
    Subtype: 'Image',
    Width: 1024,
    Height: 1024,
  });
  page.node.newXObject('Image', pdf.context.register(image));
};

let app;
let open;

beforeEach(() => {
  app = setUp();
  open = jest.spyOn(app.pdfs, 'open');
});

afterEach(() => app.reader.close());

test('a PDF is opened once for all its pages, and again after close', async () => {
  const page = await app.store(numbered(2));
  await app.reader.read(page);
  expect((await app.reader.read({...page, sourcePage: 1})).text).toContain(
    'number 2',
  );
  expect(open).toHaveBeenCalledTimes(1);
  await app.reader.close();
  expect((await app.reader.read(page)).text).toContain('number 1');
});

test('pages of two PDFs can come in any order', async () => {
  const first = await app.store(numbered(1));
  const other = await app.store(makePdf(({write}) => write('Another form')));
  const texts = [];
  for (const page of [first, other, first]) {
    texts.push((await app.reader.read(page)).text);
  }
  expect(texts).toEqual([
    'This is page number 1',
    'Another form',
    'This is page number 1',
  ]);
});

test('a long scan is neither held whole nor read over and over', async () => {
  const page = await app.store(numbered(12, heavyImage));
  const read = jest.spyOn(app.files, 'read');
  const bytesRead = () =>
    read.mock.calls.reduce((sum, [, range]) => sum + range.length, 0);

  await app.pdfs.use(app.storage.locate(page.sourcePath), pdf => pdf.sizeOf(0));
  expect(bytesRead()).toBeLessThan(MEGABYTE / 4);

  for (let sourcePage = 0; sourcePage < 12; sourcePage++) {
    await app.reader.read({...page, sourcePage});
  }
  expect(open).toHaveBeenCalledTimes(2);
  expect(bytesRead()).toBeLessThan(13 * MEGABYTE);
});

test('closing ends a read that hangs, and the next one works', async () => {
  const page = await app.store(numbered(2, heavyImage));
  await app.reader.read(page);
  jest.spyOn(app.files, 'read').mockReturnValueOnce(new Promise(() => {}));
  const hung = app.reader.read({...page, sourcePage: 1});
  await breathe();
  await app.reader.close();
  await expect(hung).rejects.toThrow('closed');
  expect((await app.reader.read({...page, sourcePage: 1})).text).toContain(
    'number 2',
  );
});

test('a PDF that never opens does not hold up the next read', async () => {
  const page = await app.store(numbered(1));
  open.mockReturnValueOnce(new Promise(() => {}));
  app.reader.read(page);
  await app.reader.close();
  expect((await app.reader.read(page)).text).toContain('number 1');
});

test('a failed read of the file fails that page alone', async () => {
  const page = await app.store(numbered(1));
  jest.spyOn(app.files, 'read').mockRejectedValueOnce(new Error('EIO'));
  await expect(app.reader.read(page)).rejects.toThrow('EIO');
  expect((await app.reader.read(page)).text).toContain('number 1');
});

test.each([1, 2, 3])(
  'a full storage at picture %i of a scan is no unclear page',
  async failing => {
    const page = await app.store(makePdf(({scan}) => scan()));
    app.recognizer.willRead('', 'Attach a copy of your photo ID and receipt');
    fillStorageAt(app.files, failing);
    await expect(app.reader.read(page)).rejects.toMatchObject({
      code: 'storageFull',
    });
    expect(app.files.pathsIn('/cache')).toEqual([]);
  },
);
