import axe from 'axe-core';
import {SAMPLE_FORMS} from '../../dev/samples/texts.mjs';
import {driveEditor} from './support/editor.js';
import {imageFile, pdfFile} from './support/files.js';
import {expect, TABLET, test} from './support/test.js';

const SETUPS = {
  'a small phone': {width: 360, height: 640},
  'a phone with 200% text': {width: 390, height: 844, largeText: true},
  'an upright tablet': {width: 768, height: 1024},
  'a sideways tablet': TABLET,
};

const seriousFaults = async () => {
  const {violations} = await window.axe.run('#root', {
    resultTypes: ['violations'],
  });
  return violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
};

/** Goes through every screen, calling `look(name)` on each. */
const tour = async (app, page, look) => {
  const editor = driveEditor(app, page);
  const visit = async (button, name, way = 'Close') => {
    await app.tap(button);
    await expect(app.button(way)).toBeVisible();
    await look(name);
    await app.tap(way);
  };
  const toLibrary = async () => {
    await app
      .tab('Forms')
      .or(app.button('Back'))
      .or(app.heading('Your forms'))
      .first()
      .click();
    await expect(app.button('Add form')).toBeVisible();
  };

  await look('empty library');
  await app.pick(/^Files/, [
    ...Object.entries(SAMPLE_FORMS).map(([name, pages]) =>
      pdfFile(name, ...pages),
    ),
    {
      name: 'download.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.alloc(0),
    },
  ]);
  await expect(app.button('Add as 4 forms')).toBeEnabled();
  await look('import');
  await visit('Page 1', 'gathered page');
  await app.tap('Add as 4 forms');
  await app.field(/^Issuer/).fill('Northgate Health');
  await expect(app.text('Read on this device')).toBeVisible();
  await look('details');
  await visit(/^Category/, 'categories');
  await app.tap('Save');
  await expect(app.text('2 more after this one')).toBeVisible();
  await app.tap('Back');
  await look('library');

  await app.tap(/^Dental Claim/);
  await look('form detail');
  await visit(/^Receipt/, 'missing item');
  await visit('Page 1', 'page');
  await visit(/^Status:/, 'status');
  await visit(/^Fields to review/, 'fields');
  await visit(/^Signature/, 'signature');
  await app.tap(/^ID copy/);
  await visit('Show on page', 'page viewer', 'Back');
  await app.tap('Attach proof');
  await look('attach proof');
  await app.pick(/^Photos/, imageFile(page, 'licence-front.jpg', '# Licence'));
  await visit(/^licence-front/, 'attachment', 'Back');
  await look('checklist');
  await app.part('readiness').click();
  await app.tab('Extracted text').click();
  await look('arithmetic and text');
  await visit('Share PDF', 'share');
  await app.tap('More actions');
  await look('menu');
  await visit('Delete form', 'delete', 'Cancel');

  await editor.open();
  await look('editor');
  await app.tap('Signature');
  await look('signature pad');
  await editor.drawSignature();
  await look('signed');
  await editor.done();

  await toLibrary();
  await app.tap('Search titles and text');
  await app.field('Search titles and text').fill('receipt');
  await expect(app.part('marked').first()).toBeVisible();
  await look('search');
  await visit(/^Date:/, 'date filter');
  await toLibrary();
  await app.button('Settings').or(app.tab('Settings')).click();
  await look('settings');
  await visit('Add category', 'new category');
  await visit(/^About privacy/, 'privacy');
  await visit(/^Export all data/, 'backup');
};

for (const [setup, {largeText, ...size}] of Object.entries(SETUPS)) {
  test(`axe finds nothing serious on any screen of ${setup}`, async ({
    app,
    page,
  }, info) => {
    test.slow();
    await page.setViewportSize(size);
    await page.evaluate(axe.source);
    if (largeText) {
      await page.addScriptTag({
        type: 'module',
        url: '/test/e2e/support/largeText.js',
      });
    }
    let count = 10;
    await tour(app, page, async name => {
      // Sheets slide, and colours are only right once they have arrived.
      await page.waitForTimeout(600);
      await expect.poll(() => page.evaluate(seriousFaults), name).toEqual([]);
      await page.screenshot({path: info.outputPath(`${count++} ${name}.png`)});
    });
  });
}
