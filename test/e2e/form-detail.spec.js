import {CLAIM, imageFile, pdfFile} from './support/files.js';
import {expect, TABLET, test} from './support/test.js';

test('every next step can be finished without the editor, and undone', async ({
  app,
  page,
}) => {
  await app.addForm([pdfFile('claim.pdf', CLAIM)]);
  const step = app.part('next-step');

  await app.tap(/^Signature/);
  await app.tap('Signed on paper, or not mine to sign');
  await expect(app.button('Undo')).toBeVisible();
  await app.tap('Close');

  await expect(step).toContainText('Attach ID copy.');
  await step.click();
  await expect(app.part('marked')).toHaveText('photo ID');
  await app.tap('Mark provided outside app');

  await expect(step).toContainText('Attach receipt.');
  await step.click();
  await app.tap('Attach proof');
  await app.pick(/^Files/, imageFile(page, 'till.png', 'Paid in full'));

  await expect(step).toContainText('Attach supporting attachment.');
  await step.click();
  await app.tap('Attach proof');
  await app.tap('till.jpg');

  await expect(step).toContainText('Review 1 field.');
  await app.tap(/^Fields to review/);
  await app.tap('All fine as is');
  await app.tap('Close');
  await expect(step).toContainText('Looks ready — mark as ready to submit.');
  await app.expectScore(100);

  await app.tap(/^ID copy/);
  await app.tap('Undo');
  await app.tap('Close');
  await app.expectScore(85);
  await app.tap('Actions for till.jpg');
  await app.tap('Remove attachment');
  await expect(app.heading('Remove this attachment?')).toBeVisible();
  await app.tap('Remove attachment');
  await app.expectScore(55);
});

test('the readiness card opens to show its arithmetic', async ({app}) => {
  await app.addForm(pdfFile('claim.pdf', CLAIM));
  await app.part('readiness').click();
  await expect(app.part('score-lines')).toContainText(
    [
      'Every form starts at100',
      'ID copy, likely−15',
      'Receipt, likely−15',
      'Supporting attachment, likely−15',
      'Not signed yet−20',
      '1 field to review−3',
      'Readiness32%',
    ].join(''),
  );
});

test('a form that could not be read never looks ready, until its page is retaken', async ({
  app,
  page,
}) => {
  await app.addForm(imageFile(page, 'smudge.jpg', 'a b'));
  await expect(app.part('readiness')).toContainText('Not checked');
  await expect(app.button('Page 1 · Text unclear')).toBeVisible();
  await app.tap(/Check unclear pages/);
  await app.tap('This page is fine');
  await app.tap('Close');
  await expect(app.part('next-step')).toContainText(
    "We couldn't read this form. Check it yourself.",
  );
  await app.setStatus('Ready to submit');
  await app.tap('Not yet');

  await app.tap('Page 1');
  await app.tap('Retake');
  await app.pick(/^Photos/, imageFile(page, 'again.jpg', CLAIM));
  await app.expectScore(32);
});

test('details are checked, and typing is not lost without a question', async ({
  app,
  page,
}) => {
  await app.addForm(
    pdfFile('note.pdf', 'A short letter that asks for nothing at all.'),
  );
  await expect(
    app.text(/no requests for proofs in the pages we could read/),
  ).toBeVisible();
  await app.fromMenu('Edit details');
  await app.field('Title').fill('   ');
  await app.field(/^Issuer/).fill('x'.repeat(81));
  await app.tap('Save');
  await expect(app.text('Give the form a title.')).toBeVisible();
  await expect(app.text('Use 80 characters or fewer.')).toBeVisible();
  await app.tap('Back');
  await app.tap('Keep editing');

  await app.tap('Category: General');
  await app.radio('Insurance').click();
  await app.tap(/^Due date/);
  await page.locator('[type=date]').fill('2031-01-31');
  await app.tap('Done');
  await app.saveDetails({title: 'Storm damage', issuer: 'Home insurer'});
  await expect(app.text('Home insurer · Due 31 Jan 2031')).toBeVisible();
  await expect(app.button(/^Receipt/)).toContainText('Possible');
});

test('an archived form is read-only until it is unarchived', async ({app}) => {
  await app.addForm(pdfFile('claim.pdf', CLAIM));
  await app.setStatus('Submitted');
  await app.tap('Archive');
  await expect(app.button('Unarchive')).toBeVisible();
  for (const name of ['Open editor', 'Add attachment', /^Status:/]) {
    await expect(app.button(name)).toBeHidden();
  }
  await app.tap(/^Receipt/);
  await expect(app.button('Show on page')).toBeVisible();
  await expect(app.button('Attach proof')).toBeHidden();
  await app.tap('Close');
  await app.tap('Unarchive');
  await expect(app.button('Status: Submitted')).toBeVisible();
});

test('the original PDF and a picture attachment can be read in the app', async ({
  app,
  page,
}) => {
  const widestPicture = () =>
    page
      .locator('img')
      .evaluateAll(all => Math.max(...all.map(image => image.naturalWidth)));
  await app.addForm(pdfFile('claim.pdf', CLAIM));
  await app.fromMenu(/^Read the original PDF/);
  await expect(app.heading('claim.pdf')).toBeVisible();
  await expect.poll(widestPicture).toBeGreaterThan(1000);
  await app.tap('Back');

  await app.tap('Add attachment');
  await app.pick(/^Photos/, imageFile(page, 'till.jpg', 'Paid in full'));
  await app.tap(/^till\.jpg/);
  await expect.poll(widestPicture).toBe(1240);
});

test('a window that widens shows the open form beside the list', async ({
  app,
  page,
}) => {
  await app.addForm(pdfFile('claim.pdf', CLAIM));
  await page.setViewportSize(TABLET);
  await expect(app.tab('To Complete 1')).toBeVisible();
  await app.expectScore(32);
});
