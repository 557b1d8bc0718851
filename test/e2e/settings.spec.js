import fs from 'node:fs/promises';
import {unzipSync, zipSync} from 'fflate';
import {driveEditor} from './support/editor.js';
import {pdfFile} from './support/files.js';
import {expect, test} from './support/test.js';

const CLAIM = 'Attach a copy of photo ID and a dental receipt. Signature:';

const saveName = async (app, label, name) => {
  await app.field(label).fill(name);
  await app.tap('Save');
};

test('a category is added, renamed and deleted, and its form follows', async ({
  app,
}) => {
  await app.tap('Settings');
  await app.tap('Add category');
  await saveName(app, 'Name', ' medical ');
  await expect(
    app.text('There’s already a category with this name.'),
  ).toBeVisible();
  await saveName(app, 'Name', 'Travel');
  await app.tap('Back');

  await app.pick(/^Files/, pdfFile('claim.pdf', CLAIM));
  await app.tap('Add as one form');
  await app.tap(/^Category:/);
  await app.radio('Travel').click();
  await app.saveDetails({title: 'Visa'});
  await app.tap('Back');

  await app.tap('Settings');
  await app.tap('Travel');
  await app.tap('Rename');
  await saveName(app, 'Name', 'Trips');
  await app.tap('Back');
  await expect(app.button(/^Visa/)).toContainText('Trips');

  await app.tap('Settings');
  await app.tap('Trips');
  await app.tap('Delete');
  await expect(app.text('Its forms stay, and move to General.')).toBeVisible();
  await app.tap('Delete');
  await app.tap('Back');
  await expect(app.button(/^Visa/)).toContainText('General');
});

test('up to five signatures are kept, renamed and deleted', async ({
  app,
  page,
}) => {
  await app.tap('Settings');
  for (const label of ['Ann', 'Bo', 'Cy', 'Di', 'Ed']) {
    await app.tap('Add signature');
    await driveEditor(app, page).drawSignature(label);
    await expect(app.button(label)).toBeVisible();
  }
  await expect(app.button('Add signature')).toBeHidden();

  await app.tap('Bo');
  await app.tap('Rename');
  await saveName(app, 'Label', 'Initials');
  await app.tap('Initials');
  await app.tap('Delete');
  await expect(app.heading('Delete “Initials”?')).toBeVisible();
  await app.tap('Delete');

  await expect(app.button('Add signature')).toBeVisible();
  await expect(app.button('Initials')).toBeHidden();
});

test('Export, Delete all data and Restore give the same library back', async ({
  app,
  page,
}) => {
  const library = () =>
    Promise.all(
      ['Form', 'Annotation', 'ProofPrediction'].map(table =>
        app.rows(`SELECT * FROM ${table}`),
      ),
    );
  const editor = driveEditor(app, page);
  await app.addForm(pdfFile('claim.pdf', CLAIM), {title: 'Zoë’s claim'});
  await app.tap('Open editor');
  await editor.sign();
  await editor.done();
  await app.expectScore(52);
  await app.tap('Back');
  const before = await library();

  await app.tap('Settings');
  await app.tap(/^Export all data/);
  const download = page.waitForEvent('download');
  await app.tap('Save or share');
  const zip = {
    name: (await download).suggestedFilename(),
    mimeType: 'application/zip',
    buffer: await fs.readFile(await (await download).path()),
  };
  expect(zip.name).toMatch(/^Readyleaf backup [\d-]+\.zip$/);
  expect(Object.keys(unzipSync(zip.buffer))).toContain(
    'Forms/01 Zoë’s claim/Zoë’s claim.pdf',
  );
  await app.tap('Close');

  await app.tap('Delete all data');
  await app.tap('Delete all');
  await expect(app.text('All data deleted.')).toBeVisible();
  expect(await library()).toEqual([[], [], []]);
  expect(await app.storedFiles()).toEqual([]);
  expect(await app.storedFiles('/cache')).toEqual([]);

  await app.pick(/^Restore from a backup/, zip);
  await expect(app.sheet('Restore finished')).toContainText(
    /1 form added.*1 signature added/,
  );
  await app.tap('Done');
  await app.pick(/^Restore from a backup/, zip);
  await expect(app.text('1 form was already here')).toBeVisible();
  await app.tap('Done');
  expect(await library()).toEqual(before);

  await app.tap('Back');
  await app.tap('Search titles and text');
  await page.keyboard.type('dental');
  await expect(app.part('marked')).toHaveText('dental');
  await app.tap(/^Zoë’s claim/);
  await app.expectScore(52);
});

test('another zip and a full storage are each explained', async ({app}) => {
  await app.tap('Settings');
  await app.pick(/^Restore from a backup/, {
    name: 'photos.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(zipSync({'notes.txt': Buffer.from('Hello')})),
  });
  await expect(app.text(/This isn’t a Readyleaf backup/)).toBeVisible();
  await app.tap('Done');

  await app.setCondition('Fill the storage', true);
  await app.tap(/^Export all data/);
  await expect(app.sheet('No backup was made')).toContainText(
    'Storage is full',
  );
});
