import {degrees, PDFName} from 'pdf-lib';
import {MAX_FILE_BYTES} from 'utils/limits';
import {decode, pixelOf} from '../device/bitmaps';
import {
  grey,
  makeImage,
  markedImage,
  plainImage,
  withOrientation,
  withSegment,
} from '../fixtures/images';
import {fixture, makePdf} from '../fixtures/pdfs';
import {fillStorageAt, setUp} from './setUp';

const onePage = () => makePdf(({write}) => write('A form'));
const pages = count => makePdf(...Array(count).fill(() => {}));
const join = (...parts) => Buffer.concat(parts.map(part => Buffer.from(part)));
const firstHalf = bytes => bytes.slice(0, Math.floor(bytes.length / 2));
const noise = (side, format) =>
  makeImage(side, side, format, (x, y) =>
    grey((x * x * 31 + y * y * 17 + x * y) % 256),
  );

const withXfa = text =>
  makePdf(({pdf, write}) => {
    write(text);
    const XFA = pdf.context.register(pdf.context.stream('<xdp:xdp/>'));
    pdf.catalog.set(PDFName.of('AcroForm'), pdf.context.obj({XFA, Fields: []}));
  });

const flaggedOnly = () =>
  makePdf(({pdf}) =>
    pdf.catalog.set(PDFName.of('NeedsRendering'), pdf.context.obj(true)),
  );

const claimingSize = (width, height) => {
  const png = Buffer.from(plainImage(1, 1, 'png'));
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  return png;
};

let app;
beforeEach(() => {
  app = setUp();
});

test.each([
  ['an empty file', 'emptyFile', () => []],
  ['a web page', 'notPdfOrImage', () => join('<!doctype html><p>Sign in')],
  [
    'a drawing in SVG',
    'notPdfOrImage',
    () => join('<svg width="9" height="9"/>'),
  ],
  [
    'a zip that holds a PDF',
    'notPdfOrImage',
    async () => join('PK\x03\x04', new Uint8Array(40), await onePage()),
  ],
  ['a PDF with a password', 'pdfLocked', () => fixture('needs-password.pdf')],
  ['half a PDF', 'pdfDamaged', async () => firstHalf(await onePage())],
  ['a PDF header before junk', 'pdfDamaged', () => join('%PDF-1.7\nnothing')],
  ['an XFA placeholder', 'pdfDynamic', () => withXfa('Please wait...')],
  ['an empty page that asks for XFA rendering', 'pdfDynamic', flaggedOnly],
  ['201 pages', 'tooManyPages', () => pages(201)],
  [
    'a screenshot of more than 200 pages',
    'tooManyPages',
    () => claimingSize(400, 400000),
  ],
  ['half a small JPEG', 'imageUnreadable', () => firstHalf(noise(64, 'jpg'))],
  ['half a large JPEG', 'imageUnreadable', () => firstHalf(noise(400, 'jpg'))],
  ['half a PNG', 'imageUnreadable', () => firstHalf(noise(64, 'png'))],
  [
    'a JPEG header before junk',
    'imageUnreadable',
    () => [0xff, 0xd8, 0xff, 0xe0, 1, 2],
  ],
  ['a TIFF with two pages', 'imageUnreadable', () => fixture('two-pages.tiff')],
  [
    'an image of 251 megapixels',
    'imageTooLarge',
    () => claimingSize(25100, 10000),
  ],
])('%s is refused as %s, with nothing decoded', async (_, code, make) => {
  const decoding = [
    jest.spyOn(app.images, 'normalize'),
    jest.spyOn(app.images, 'crop'),
  ];
  await expect(app.inspect(make())).rejects.toMatchObject({code});
  decoding.forEach(call => expect(call).not.toHaveBeenCalled());
});

test('a file over the size limit is refused unread', async () => {
  jest.spyOn(app.files, 'size').mockResolvedValue(MAX_FILE_BYTES + 1);
  const read = jest.spyOn(app.files, 'read');
  await expect(app.inspect(onePage())).rejects.toMatchObject({
    code: 'fileTooLarge',
  });
  expect(read).not.toHaveBeenCalled();
});

describe('a PDF', () => {
  test.each([
    [
      'with junk before its header',
      async () => join('HTTP/1.1 200 OK\r\n\r\n', await onePage()),
    ],
    ['that only its owner may change', () => fixture('owner-locked.pdf')],
    ['that was flattened and kept its XFA parts', () => withXfa('Claim form')],
  ])('%s is accepted', async (_, make) => {
    expect(await app.inspect(make())).toMatchObject([
      {mime: 'application/pdf', pageCount: 1},
    ]);
  });

  test('may have 200 pages', async () => {
    expect(await app.inspect(pages(200))).toMatchObject([{pageCount: 200}]);
  });

  test('has the size that a viewer shows', async () => {
    const pdf = makePdf(({page}) => {
      page.setCropBox(50, 60, 300, 500);
      page.setRotation(degrees(90));
    });
    expect(await app.inspect(pdf)).toMatchObject([{width: 500, height: 300}]);
  });

  test('is not called damaged when reading the file fails', async () => {
    const {read} = app.files;
    jest
      .spyOn(app.files, 'read')
      .mockImplementationOnce(read)
      .mockRejectedValue(new Error('EIO'));
    await expect(app.inspect(onePage())).rejects.toThrow('EIO');
  });
});

describe('an image', () => {
  test.each([
    ['of one pixel', () => plainImage(1, 1, 'png'), 1, 1],
    [
      'with an EXIF turn',
      () => withOrientation(markedImage(64, 32), 6),
      32,
      64,
    ],
    [
      'with a film after its end',
      () => join(noise(64, 'jpg'), noise(300, 'png')),
      64,
      64,
    ],
    [
      'with 60 KB of metadata',
      () => withSegment(markedImage(64, 32), new Uint8Array(60000)),
      64,
      32,
    ],
    ['as wide as a panorama', () => plainImage(8192, 40, 'png'), 4096, 20],
  ])('%s becomes one JPEG', async (_, make, width, height) => {
    const parts = await app.inspect(make());
    expect(parts).toMatchObject([
      {mime: 'image/jpeg', pageCount: 1, width, height},
    ]);
    expect(app.files.pathsIn('/cache')).toEqual([parts[0].path]);
  });

  test('that the phone cannot decode is refused', async () => {
    await expect(app.inspect(fixture('line.avif'))).rejects.toMatchObject({
      code: 'imageUnreadable',
    });
  });
});

describe('a scrolling screenshot', () => {
  const TALL = 4400;
  // Lines of 37 rows with 10 between them, beside a border that never ends.
  const isInk = (x, y) => x < 2 || (y % 47 < 37 && x % 16 >= 8);
  const screenshot = (format = 'png') =>
    makeImage(32, TALL, format, (x, y) => grey(isInk(x, y) ? 0 : 255));

  test('is cut between its lines, with every row kept once', async () => {
    const parts = await app.inspect(screenshot());
    expect(parts).toHaveLength(3);
    expect(parts.reduce((sum, part) => sum + part.height, 0)).toBe(TALL);
    expect(app.files.pathsIn('/cache')).toEqual(
      parts.map(part => part.path).sort(),
    );
    for (const [at, part] of parts.slice(1).entries()) {
      const above = decode(await app.files.read(parts[at].path));
      const below = decode(await app.files.read(part.path));
      expect(pixelOf(above, 12, above.height - 1)[0]).toBeGreaterThan(200);
      expect(pixelOf(below, 12, 0)[0]).toBeGreaterThan(200);
    }
  });

  test('stays whole when it is a panorama stored on its side', async () => {
    expect(
      await app.inspect(withOrientation(screenshot('jpg'), 6)),
    ).toMatchObject([{width: 4096}]);
  });

  test.each([1, 2, 3, 4, 8, 10])(
    'leaves nothing when storage is full at write %i',
    async failing => {
      // The first write stores the screenshot itself.
      fillStorageAt(app.files, failing + 1);
      await expect(app.inspect(screenshot())).rejects.toMatchObject({
        code: 'storageFull',
      });
      expect(app.files.pathsIn('/cache')).toEqual([]);
    },
  );
});
