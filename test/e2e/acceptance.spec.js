import {driveEditor} from './support/editor.js';
import {CLAIM, imageFile, pdfFile} from './support/files.js';
import {expect, TABLET, test} from './support/test.js';

const GROUPS = [
  'To Complete',
  'Needs Signature',
  'Missing Proofs',
  'Ready to Submit',
  'Waiting Attachments',
  'Submitted',
  'Archived',
];

const expectEmptyLibrary = async app => {
  await expect(app.text('No forms yet. Add one to get started.')).toBeVisible();
  await expect(app.tab(/./)).toHaveText(GROUPS.map(group => `${group} 0`));
};

const search = async (app, words) => {
  await app.tap('Search titles and text');
  await app.field('Search titles and text').fill(words);
};

const attachPhoto = async (app, page, item) => {
  await app.tap(item);
  await app.tap('Attach proof');
  await app.pick(/^Photos/, imageFile(page, 'licence.jpg', 'Driving licence'));
  await expect(app.button(item)).toContainText('Attached');
};

test('1. Empty library', async ({app}) => {
  await expectEmptyLibrary(app);
  for (const source of [
    /^Files/,
    /^Photos/,
    /^Camera scan/,
    /^Paste screenshot/,
  ]) {
    await expect(app.button(source)).toBeVisible();
  }
});

test('2. Import and extract', async ({app, page}) => {
  await app.addForm([
    imageFile(
      page,
      'IMG_0001.jpg',
      '# Clinic Claim\nUse this form to claim for a visit.\nPatient name:',
    ),
    imageFile(
      page,
      'IMG_0002.jpg',
      'We answer most claims within ten working days.',
    ),
  ]);
  await expect(app.heading('Clinic Claim')).toBeVisible();
  await expect(app.button('Status: Draft')).toBeVisible();
  expect(await app.rows('SELECT ocrState, pageCount FROM Form')).toEqual([
    {ocrState: 'done', pageCount: 2},
  ]);
  await app.tab('Extracted text').click();
  await expect(app.text('Use this form to claim for a visit.')).toBeVisible();
  await expect(app.text('within ten working days')).toBeVisible();
});

for (const [kind, fileOf] of Object.entries({
  'a PDF': () => pdfFile('claim.pdf', CLAIM),
  'an image': page => imageFile(page, 'claim.png', CLAIM),
})) {
  test(`3. Missing proof prediction, from ${kind}`, async ({app, page}) => {
    await app.addForm(fileOf(page));
    await expect(app.button(/(Likely|Possible)$/)).toHaveText([
      /^ID copy.*Likely$/,
      /^Receipt.*Likely$/,
      /^Supporting attachment.*Likely$/,
    ]);
    await app.expectScore(32);
  });
}

test('4. Signing', async ({app, page}) => {
  const editor = driveEditor(app, page);
  await app.tap('Settings');
  await app.tap('Add signature');
  await editor.drawSignature('Mine');
  await app.tap('Back');
  await app.addForm(pdfFile('claim.pdf', CLAIM));
  await app.expectScore(32);

  await editor.open();
  await app.tap('Signature');
  await expect(editor.signature).toBeVisible();
  await editor.done();
  await expect(app.part('signature')).toContainText('Yes');
  await app.expectScore(52);
});

test('5. Attaching a proof', async ({app, page}) => {
  await app.addForm(pdfFile('claim.pdf', CLAIM));
  await attachPhoto(app, page, /^ID copy/);
  await expect(app.button(/^licence\.jpg/)).toContainText('ID copy');
  await app.expectScore(47);
});

test('6. Dismissal survives a re-run', async ({app}) => {
  await app.addForm(pdfFile('claim.pdf', CLAIM));
  await app.tap(/^Receipt/);
  await app.tap('Not needed');
  await app.fromMenu('Re-run check');
  await expect(app.text('Checked again.')).toBeVisible();
  await expect(app.button(/^Receipt/)).toContainText('Not needed');
  await app.expectScore(47);
});

test('7. Gentle confirm', async ({app}) => {
  await app.addForm(
    pdfFile(
      'permit.pdf',
      'Attach a copy of photo ID and a receipt. A utility bill is accepted. Name:',
    ),
  );
  await app.expectScore(45);
  await app.setStatus('Ready to submit');
  await expect(
    app.text('Some items may still be missing. Mark ready anyway?'),
  ).toBeVisible();
  await app.tap('Mark ready');
  await app.tap('Back');
  await app.tab('Ready to Submit 1').click();
  await expect(app.button(/^Permit/)).toContainText('Ready to submit');
});

test('8. Search by text', async ({app}) => {
  await app.pick(
    /^Files/,
    ['travel', 'dental', 'school'].map((kind, at) =>
      pdfFile(
        `Letter ${at + 1}.pdf`,
        `We have paid your ${kind} costs in full.`,
      ),
    ),
  );
  await app.tap('Add as 3 forms');
  await app.tap('Back');
  await expect(app.button(/^Letter.*%$/)).toHaveCount(3);

  await search(app, 'dental');
  await expect(app.button(/^Letter/)).toHaveText([/^Letter 2/]);
  await expect(app.part('marked')).toHaveText('dental');
});

test('9. Denied camera permission', async ({app}) => {
  await app.setCondition('Deny the camera', true);
  await app.tap(/^Camera scan/);
  await expect(app.text(/needs the camera/)).toBeVisible();
  await expect(app.button('Open Settings')).toBeVisible();

  await app.pick(/^Files/, pdfFile('claim.pdf', CLAIM));
  await app.tap('Add as one form');
  await app.saveDetails();
  await app.expectScore(32);
});

test('10. Bad PDF', async ({app}) => {
  await app.pick(/^Files/, 'test/fixtures/needs-password.pdf');
  await expect(
    app.text(
      "This file can't be opened. Try exporting it again without a password.",
    ),
  ).toBeVisible();
  await app.tap('Close');
  await expectEmptyLibrary(app);
  expect(await app.storedFiles()).toEqual([]);
  expect(await app.storedFiles('/data/staging')).toEqual([]);
});

test('11. Delete form', async ({app, page}) => {
  await app.addForm(pdfFile('claim.pdf', CLAIM));
  await attachPhoto(app, page, /^ID copy/);
  expect(await app.storedFiles()).toHaveLength(2);

  await app.fromMenu('Delete form');
  await expect(app.heading('Delete this form?')).toBeVisible();
  await app.tap('Delete form');

  await expectEmptyLibrary(app);
  expect(await app.storedFiles()).toEqual([]);
  expect(await app.rows('SELECT formId FROM SearchIndex')).toEqual([]);
  await search(app, 'receipt');
  await expect(app.text(/^Once you add a form/)).toBeVisible();
});

// The dev server stands for the installed app. Every other address is cut off
// here, and the `app` fixture fails the test if one is so much as asked for.
test('12. Offline', async ({app, page, context, baseURL}) => {
  await context.route(
    url => !url.href.startsWith(baseURL),
    route => route.abort('internetdisconnected'),
  );
  const editor = driveEditor(app, page);
  await app.pick(/^Files/, [
    imageFile(page, 'claim.jpg', CLAIM),
    pdfFile('notes.pdf', 'Keep this leaflet for your own records.'),
  ]);
  await app.radio('One form').click();
  await app.tap('Add as one form');
  await app.saveDetails({title: 'Offline claim'});
  await editor.open();
  await editor.sign();
  await editor.done();
  await app.expectScore(52);
  await app.tap('Back');
  await search(app, 'receipt leaflet');
  await expect(app.button(/^Offline claim/)).toBeVisible();
  await expect(app.part('marked').first()).toBeVisible();
});

test('the main journey on a tablet, side by side', async ({app, page}) => {
  await page.setViewportSize(TABLET);
  const editor = driveEditor(app, page);
  await app.addForm(pdfFile('claim.pdf', CLAIM), {title: 'Tablet claim'});
  const card = app.button(/^Tablet claim/);
  await expect(card).toContainText('32%');

  await app.tap(/Sign the form/);
  await editor.sign();
  await editor.done();
  for (const item of [/^ID copy/, /^Receipt/, /^Supporting attachment/]) {
    await attachPhoto(app, page, item);
  }
  await app.tap(/Review 1 field/);
  await app.tap('Fine as is');
  await editor.done();
  await expect(card).toContainText('100%');
  await app.tap(/Looks ready/);
  await expect(app.tab('Ready to Submit 1')).toBeVisible();

  await app.tap('Share PDF');
  const download = page.waitForEvent('download');
  await app.tap('Share');
  expect((await download).suggestedFilename()).toBe('Tablet claim.pdf');
  await app.setStatus('Submitted');
  await app.tab('Submitted 1').click();
  await expect(card).toContainText('Submitted');
});
