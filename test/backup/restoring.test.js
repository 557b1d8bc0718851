import {strToU8, zipSync} from 'fflate';
import {describeError} from 'localization/formats';
import {RULES_VERSION} from 'readiness';
import {photoFile, startApp} from '../support/app';
import {listingOf} from './listing';
import {
  addSignature,
  exportZip,
  fillLibrary,
  restoreZip,
  rezip,
  withManifest,
  withManifestText,
} from './support';

const CLAIM_TITLE = 'Zoë’s claim: 1/2';

let zip;
let original;
let app;

const titles = async () => (await app.db.forms.all()).map(({title}) => title);
const renamed = rename => rezip(zip, (name, bytes) => [[rename(name), bytes]]);

const expectNoStrayFiles = async () => {
  const paths = app.device.files
    .pathsIn('')
    .map(path => path.replace('/data/', ''));
  expect(await app.db.upkeep.unusedPaths(paths)).toEqual([]);
};

beforeAll(async () => {
  const source = await startApp();
  await fillLibrary(source);
  zip = await exportZip(source);
  original = await listingOf(source.device);
});

beforeEach(async () => {
  app = await startApp();
});

test.each([
  [
    'zipped again on a Mac',
    () =>
      rezip(zip, (name, bytes) => [
        [`My backup/${name}`.normalize('NFD'), bytes],
        [`__MACOSX/My backup/${name.replace(/[^/]+$/, '._$&')}`, strToU8('x')],
        ['My backup/Forms/.DS_Store', strToU8('x')],
      ]),
  ],
  ['two folders down', () => renamed(name => `Papers/2027/${name}`)],
  ['with garbled letters', () => renamed(name => name.replace(/[^ -~]/g, '?'))],
  [
    'with a folder renamed',
    () => renamed(name => name.replace('02 Trip', '02 Zoo')),
  ],
  [
    'saved by Notepad',
    () => withManifestText(zip, text => `\uFEFF${text.replace(/\n/g, '\r\n')}`),
  ],
  ['with its JSON indented', () => withManifest(zip, () => {})],
])('a backup %s restores whole', async (_, make) => {
  await restoreZip(app, make());

  expect(await listingOf(app.device)).toEqual(original);
});

test.each([
  ['an empty file', /isn’t a Readyleaf/, () => new Uint8Array(0)],
  ['a picture', /isn’t a Readyleaf/, () => photoFile().bytes],
  ['another zip', /isn’t a Readyleaf/, () => zipSync({'a.txt': strToU8('a')})],
  ['other JSON', /isn’t a Readyleaf/, () => withManifestText(zip, () => '{}')],
  [
    'two backups in one',
    /more than one/,
    () =>
      rezip(zip, (name, bytes) =>
        ['a', 'b'].map(folder => [`${folder}/${name}`, bytes]),
      ),
  ],
  ['a newer format', /newer/, () => withManifest(zip, all => all.version++)],
  ['half a zip', /incomplete/, () => zip.slice(0, zip.length / 2)],
  [
    'an entry outside it',
    /can’t be unpacked/,
    () => renamed(name => `../${name}`),
  ],
  [
    'JSON that lacks its last form',
    /is damaged/,
    () =>
      withManifestText(zip, text => text.split('\n').slice(0, 3).join('\n')),
  ],
  [
    'JSON cut short',
    /is damaged/,
    () => withManifestText(zip, text => text.slice(0, -99)),
  ],
  [
    'a form with no pages',
    /is damaged/,
    () => withManifest(zip, ({forms}) => forms[2].pages.pop()),
  ],
  [
    'a row of another form',
    /is damaged/,
    () =>
      withManifest(zip, ({forms}) =>
        forms[2].proofLinks.push(forms[0].proofLinks[0]),
      ),
  ],
  ...['../../../../data/files/a.pdf', '/data/files/a.pdf', '..\\a.pdf'].map(
    path => [
      `the path ${path}`,
      /outside itself/,
      () =>
        withManifest(zip, ({forms}) => (forms[2].pages[0].sourcePath = path)),
    ],
  ),
])('%s is refused before anything changes', async (_, message, make) => {
  const fresh = await listingOf(app.device);

  expect(await restoreZip(app, make()).catch(describeError)).toMatch(message);
  expect(await listingOf(app.device)).toEqual(fresh);
  expect(app.device.files.pathsIn('')).toEqual([]);
});

test('a backup too big for the free space is not unpacked', async () => {
  const unzip = jest.spyOn(app.archive, 'unzip');
  jest.spyOn(app.archive, 'unpackedSize').mockResolvedValue(2 ** 32 + 1e9);

  expect(await restoreZip(app, zip).catch(describeError)).toMatch(
    'Free about 1.05 GB',
  );
  expect(unzip).not.toHaveBeenCalled();
});

test('cancelling the picker, or stopping during the check, does nothing', async () => {
  expect(await app.backup.restore()).toBeNull();
  expect(await restoreZip(app, zip, app.backup.stop)).toBeNull();
  expect(await app.db.signatures.all()).toEqual([]);
});

test('what is already here stays as it is', async () => {
  await restoreZip(app, zip);
  const [claim, trip] = await app.db.forms.all();
  const {id} = original.Category.find(({name}) => name === 'Santé');
  await app.categories.rename(id, 'Health');
  await app.forms.remove(claim.id);
  await app.forms.setStatus(trip.id, 'submitted');

  const report = await restoreZip(app, zip);

  expect(report).toMatchObject({
    forms: 1,
    alreadyHere: 2,
    categories: 0,
    signatures: 0,
  });
  expect(await app.db.forms.get(trip.id)).toMatchObject({status: 'submitted'});
  expect(await app.db.forms.get(claim.id)).toMatchObject({category: 'Health'});
});

test('a category of the same name is shared, and signatures keep to their limit', async () => {
  await app.categories.add('SANTÉ');
  await Promise.all([...'ABCDE'].map(name => addSignature(app, name)));

  const report = await restoreZip(app, zip);

  expect(report).toMatchObject({
    forms: 3,
    categories: 1,
    signaturesOverLimit: 1,
  });
  expect(await app.db.signatures.all()).toHaveLength(5);
  const [claim] = await app.db.forms.all();
  expect(claim).toMatchObject({category: 'SANTÉ', signatureDetected: true});
  expect((await app.db.annotations.ofForm(claim.id)).pop()).toMatchObject({
    type: 'signature',
    signatureId: null,
    strokes: {length: 1},
  });
});

test.each([
  [
    'a missing file',
    () => rezip(zip, (...entry) => (entry[0].includes('Reçu') ? [] : [entry])),
  ],
  [
    'a file cut short',
    () =>
      rezip(zip, (name, bytes) => [
        [name, name.includes('Reçu') ? bytes.slice(9) : bytes],
      ]),
  ],
  [
    'a row that the database refuses',
    () => withManifest(zip, ({forms}) => (forms[0].predictions[0].kind = 'x')),
  ],
])('a form with %s is left out whole, and named', async (_, make) => {
  expect(await restoreZip(app, make())).toMatchObject({
    forms: 2,
    damaged: [CLAIM_TITLE],
  });
  expect(await titles()).toEqual(['Trip', 'TRIP']);
  await expectNoStrayFiles();
});

test.each([
  ['the user', 1, false, () => app.backup.stop()],
  [
    'a full storage',
    2,
    true,
    () =>
      jest
        .spyOn(app.db, 'write')
        .mockRejectedValueOnce(new Error('disk is full')),
  ],
])(
  'a restore stopped by %s says so, and a second one finishes it',
  async (_, notReached, storageFull, stop) => {
    const report = await restoreZip(app, zip, ({done}) => done === 1 && stop());

    expect(report).toMatchObject({
      forms: 3 - notReached,
      notReached,
      storageFull,
    });
    await expectNoStrayFiles();
    await restoreZip(app, zip);
    expect(await listingOf(app.device)).toEqual(original);
  },
);

test('pages that were unread at the export are read', async () => {
  const source = await startApp();
  jest.spyOn(source.reading, 'wake').mockResolvedValue();
  await source.gather(photoFile());
  const [id] = await source.importer.addForms();
  source.reading.wake();
  app.device.recognizer.willRead('Attach a receipt for the treatment.');
  const wake = jest.spyOn(app.reading, 'wake');

  await restoreZip(app, await exportZip(source));
  await wake.mock.results[0].value;

  expect(await app.db.forms.get(id)).toMatchObject({
    ocrState: 'done',
    checkedWith: RULES_VERSION,
  });
  expect(await app.search.find({query: 'receipt', limit: 5})).toMatchObject({
    results: [{id}],
  });
});
