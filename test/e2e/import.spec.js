import {CLAIM, imageFile, pdfFile} from './support/files.js';
import {expect, test} from './support/test.js';

test('Files: several PDFs are a form each, and a bad file is named', async ({
  app,
}) => {
  await app.pick(/^Files/, [
    pdfFile('first_form.pdf', CLAIM),
    {name: 'lost.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(0)},
    pdfFile('scan0001.pdf', `# Dental Claim Form\n\n${CLAIM}`),
  ]);
  await expect(app.sheet('Add a form').getByRole('alert')).toContainText(
    /lost\.pdf[^]*file is empty/,
  );
  await app.tap('Add as 2 forms');

  await expect(app.text('1 more after this one')).toBeVisible();
  await app.field('Title').fill('Typed title');
  await app.tap('Save');
  await expect(app.field('Title')).toHaveValue('Dental Claim Form');
  await expect(app.button(/^Suggested: /)).toBeVisible();
  await expect(app.button('Category: General')).toBeVisible();
  await app.saveDetails();
  await app.tap('Back');
  await expect(app.tab('To Complete 2')).toBeVisible();
  await expect(app.button(/^Typed title/)).toContainText('32%');
});

test('Photos: pages can be turned, moved and removed before they are added', async ({
  app,
  page,
}) => {
  await app.pick(
    /^Photos/,
    ['apples', 'pears', 'plums'].map(fruit =>
      imageFile(
        page,
        `${fruit}.jpg`,
        `This page is all about the price of ${fruit} today.`,
      ),
    ),
  );
  await expect(app.text('3 pages')).toBeVisible();
  await app.tap('Page 2');
  await app.tap('Remove');
  await expect(app.text('2 pages')).toBeVisible();
  await app.tap('Page 2');
  await app.tap('Move earlier');
  await expect(app.heading('Page 1 of 2')).toBeVisible();
  await app.tap('Turn');
  await app.tap('Done');
  await app.tap('Add as one form');
  await app.saveDetails();

  await app.tab('Extracted text').click();
  await expect(app.text(/price of/)).toHaveText([/plums/, /apples/]);
  expect(await app.rows('SELECT turn FROM Page ORDER BY "index"')).toEqual([
    {turn: 90},
    {turn: 0},
  ]);
});

test('Paste screenshot: an empty clipboard is explained, and a picture is read', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(() => navigator.clipboard.writeText('only words'));
  await app.tap(/^Paste screenshot/);
  await expect(app.text(/no picture on the clipboard/)).toBeVisible();

  const {buffer} = await imageFile(page, 'screen.png', CLAIM);
  await page.evaluate(bytes => {
    const picture = new Blob([bytes], {type: 'image/png'});
    return navigator.clipboard.write([
      new ClipboardItem({'image/png': picture}),
    ]);
  }, new Uint8Array(buffer));
  await app.tap(/^Paste screenshot/);
  await app.tap('Add as one form');
  await app.saveDetails();
  await app.expectScore(32);
});

test.describe('Share sheet', () => {
  test('a share waits through a restart and becomes a form once', async ({
    app,
    page,
  }) => {
    await app.share(pdfFile('claim.pdf', CLAIM));
    await expect(app.text('1 page')).toBeVisible();
    await page.reload();
    await app.tap('Add as one form');
    await app.saveDetails();
    await page.reload();
    await expect(app.tab('To Complete 1')).toBeVisible();
    await expect(app.sheet('Add a form')).toBeHidden();
  });

  test('a share in the middle of an edit becomes a proof, and the typing stays', async ({
    app,
    page,
  }) => {
    await app.addForm(pdfFile('claim.pdf', CLAIM), {title: 'Claim'});
    await app.fromMenu('Edit details');
    await app.field('Notes').fill('Half a thought');

    await app.share(imageFile(page, 'licence.jpg', 'Driving licence'));
    await app.tap('Attach to a form instead');
    await app.tap(/^Claim/);
    await app.tap(/^ID copy/);

    await expect(app.field('Notes')).toHaveValue('Half a thought');
    await app.saveDetails();
    await expect(app.button(/^ID copy/)).toContainText('licence.jpg');
    await app.expectScore(47);
  });

  test('a link gets a kind explanation', async ({app}) => {
    await app.share();
    await expect(app.text(/Download the form first/)).toBeVisible();
  });
});

test('cancelling is silent, and closing with gathered pages asks first', async ({
  app,
}) => {
  await app.pick(/^Files/, []);
  await expect(app.button(/^Photos/)).toBeEnabled();
  await expect(app.sheet('Add a form').getByRole('alert')).toBeHidden();

  await app.pick(/^Files/, pdfFile('claim.pdf', CLAIM));
  await expect(app.text('1 page')).toBeVisible();
  await app.tap('Close');
  await app.tap('Keep them');
  await app.tap('Close');
  await app.tap('Discard');
  await expect(app.tab('To Complete 0')).toBeVisible();
  expect(await app.storedFiles('/data/staging')).toEqual([]);
});

test('denied photos are explained, with the way to Settings', async ({
  app,
  page,
}) => {
  await app.setCondition('Deny photos', true);
  await app.tap(/^Photos/);
  await expect(app.text(/needs your photos/)).toBeVisible();
  await app.tap('Open Settings');
  await expect(page.getByLabel('Deny photos')).toBeVisible();
});

test('full storage warns and saves nothing, and the pages can be added later', async ({
  app,
}) => {
  await app.pick(/^Files/, pdfFile('claim.pdf', CLAIM));
  await expect(app.button('Add as one form')).toBeEnabled();
  await app.setCondition('Fill the storage', true);
  await app.tap('Add as one form');
  await expect(app.text(/Storage is full/)).toBeVisible();
  expect(await app.rows('SELECT id FROM Form')).toEqual([]);
  expect(await app.storedFiles()).toEqual([]);

  await app.setCondition('Fill the storage', false);
  await app.tap('Add as one form');
  await app.saveDetails();
  await app.expectScore(32);
});
