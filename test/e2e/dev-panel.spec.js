import {expect, test} from './support/test.js';

test.use({viewport: {width: 1500, height: 900}});

test('sample forms go through the real import, and Reset empties the library', async ({
  app,
  page,
}) => {
  await page.getByLabel('Tablet', {exact: true}).check();
  await expect(app.tab('Forms')).toBeVisible();
  await page.getByText('Add sample forms').click();
  await app.tap('Add as 4 forms');
  await app.tap('Back');
  await expect(app.tab('Missing Proofs 4')).toBeVisible();

  await page.getByText('Reset').click();
  await expect(app.tab('To Complete 0')).toBeVisible();
  expect(await app.storedFiles()).toEqual([]);
});

test('a second tab says why it waits, and starts when the first closes', async ({
  app,
  page,
  context,
}) => {
  await expect(app.heading('Your forms')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(
    second.getByText('Readyleaf is open in another tab'),
  ).toBeVisible();
  await page.close();
  await expect(second.getByText('No forms yet.')).toBeVisible();
});
