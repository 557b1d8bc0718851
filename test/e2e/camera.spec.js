import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname, resolve} from 'node:path';
import {launchOptions} from '../../scripts/browser/chromium.mjs';
import {CLAIM, imageFile} from './support/files.js';
import {expect, test} from './support/test.js';

// Chromium's stand-in webcam films this picture.
const FILMED = resolve(`test-results/webcam-${process.pid}.mjpeg`);

test.use({
  permissions: ['camera'],
  launchOptions: launchOptions(
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${FILMED}`,
  ),
});

test('Camera scan and Take a photo give the pages of one form', async ({
  app,
  page,
}) => {
  mkdirSync(dirname(FILMED), {recursive: true});
  writeFileSync(FILMED, (await imageFile(page, 'paper.jpg', CLAIM)).buffer);
  const press = name => page.getByRole('button', {name}).click();

  await app.tap(/^Camera scan/);
  await press('Capture');
  await press('Use pages');
  await expect(app.text('1 page')).toBeVisible();
  await app.tap('Take a photo');
  await press('Capture');
  await expect(app.text('2 pages')).toBeVisible();
  await app.tap('Add as one form');
  await app.saveDetails();

  await expect(app.button(/^ID copy/)).toContainText('Likely');
  await expect(app.part('fields')).toContainText('2');
});
