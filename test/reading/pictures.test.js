import {breathe} from 'utils/time';
import {decode, pixelOf} from '../device/bitmaps';
import {markedImage} from '../fixtures/images';
import {makePdf} from '../fixtures/pdfs';
import {setUp} from './setUp';

let app;
let pictures;
let page;
let render;
const cached = () => app.files.pathsIn('/cache');

beforeEach(async () => {
  app = setUp();
  pictures = app.pagePictures;
  page = await app.store(makePdf(...Array(6).fill(() => {})));
  render = jest.spyOn(app.pdfRenderer, 'render');
});

test('a picture is drawn once, however it is asked for', async () => {
  const together = await Promise.all(
    [1, 2].map(() => pictures.get(page, 'thumbnail')),
  );
  expect(together).toEqual(
    Array(2).fill(await pictures.get(page, 'thumbnail')),
  );
  expect(render).toHaveBeenCalledTimes(1);
  expect(cached()).toEqual([together[0].path]);
  expect(together[0].path).toContain(app.storage.previewsOf(page.sourcePath));
});

test('it is drawn again once the cache is gone', async () => {
  await pictures.get(page, 'full');
  await app.files.clearTemporary();
  const {path} = await pictures.get(page, 'full');
  expect(cached()).toEqual([path]);
});

test('a turned page has its own picture', async () => {
  const upright = await pictures.get(page, 'full');
  const turned = await pictures.get({...page, turn: 90}, 'full');
  expect(turned).toMatchObject({width: upright.height, height: upright.width});
  expect(cached()).toHaveLength(2);
});

test.each(['thumbnail', 'full'])(
  'the %s of a photo turns clockwise',
  async size => {
    const photo = await app.store(markedImage(32, 64), {
      kind: 'image',
      turn: 90,
    });
    const bitmap = decode(
      await app.files.read((await pictures.get(photo, size)).path),
    );
    expect(pixelOf(bitmap, 56, 4)[0]).toBeLessThan(50);
    expect(pixelOf(bitmap, 4, 4)[0]).toBeGreaterThan(200);
  },
);

test('an upright photo is its own full picture, and outlives its use', async () => {
  const photo = await app.store(markedImage(32, 64), {kind: 'image'});
  const own = {
    path: app.storage.locate(photo.sourcePath),
    width: 32,
    height: 64,
  };
  expect(await pictures.use(photo, async picture => picture)).toEqual(own);
  expect(await pictures.get(photo, 'full')).toEqual(own);
});

test('a picture for one use is gone afterwards, even when that fails', async () => {
  const use = pictures.use({...page, turn: 180}, async ({path}) => {
    throw new Error(`there: ${await app.files.exists(path)}`);
  });
  await expect(use).rejects.toThrow('there: true');
  expect(cached()).toEqual([]);
});

test('two pages are drawn at a time, and a full picture goes before thumbnails', async () => {
  const {move} = app.files;
  let release;
  const released = new Promise(resolve => (release = resolve));
  app.files.move = (...args) => released.then(() => move(...args));
  const all = [0, 1, 2, 3, 4, 5].map(sourcePage =>
    pictures.get(
      {...page, sourcePage},
      sourcePage === 5 ? 'full' : 'thumbnail',
    ),
  );
  await breathe();
  expect(render).toHaveBeenCalledTimes(2);
  release();
  await Promise.all(all);
  expect(render.mock.calls.map(([, index]) => index)).toEqual([
    0, 1, 5, 2, 3, 4,
  ]);
});

test('a full storage is named, leaves nothing, and is not remembered', async () => {
  jest.spyOn(app.files, 'move').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(pictures.get(page, 'full')).rejects.toMatchObject({
    code: 'storageFull',
  });
  expect(cached()).toEqual([]);
  await expect(pictures.get(page, 'full')).resolves.toHaveProperty('path');
});

test('a form that is deleted while it is drawn leaves no picture', async () => {
  const {makeDir} = app.files;
  app.files.makeDir = path =>
    app.files
      .remove(app.storage.locate(page.sourcePath))
      .then(() => makeDir(path));
  await expect(pictures.get(page, 'thumbnail')).rejects.toThrow('removed');
  expect(cached()).toEqual([]);
});
