import dayjs from 'dayjs';
import {pdfFile} from './support/files.js';
import {expect, TABLET, test} from './support/test.js';

const SEARCH = 'Search titles and text';

const FORMS = [
  ['Parking permit', 'City Council', 'Form DC-104/B. Attach a utility bill.'],
  ['Clinic claim', 'Łódź Health', 'Describe the dental work and parking fees.'],
  ['Trip consent', 'Elm Primary', 'A parent’s signature is required here.'],
];

const addForms = async (app, {back = true} = {}) => {
  for (const [title, issuer, text] of FORMS) {
    await app.addForm(pdfFile('form.pdf', text), {title, issuer});
    if (back) {
      await app.tap('Back');
    }
  }
  await app.tap(SEARCH);
};

const expectResults = (app, ...titles) =>
  expect(app.part('result')).toHaveText(
    titles.map(title => new RegExp(`^${title}`)),
  );

test('results follow the typing, ranked and highlighted, and open their form', async ({
  app,
  page,
}) => {
  await addForms(app);
  await expect(app.field(SEARCH)).toBeFocused();

  await page.keyboard.type('park');
  await expectResults(app, 'Parking permit', 'Clinic claim');
  await expect(app.part('marked')).toHaveText(['Parking', 'parking']);

  for (const [query, marked] of [
    ['lodz', 'Łódź'],
    ['dc-104/b', 'DC-104/B'],
    ["parent's", 'parent’s'],
  ]) {
    await app.field(SEARCH).fill(query);
    await expect(app.part('marked')).toHaveText([marked]);
  }

  await app.field(SEARCH).fill('dental " passport');
  await expect(app.text('Nothing matches. Try fewer words.')).toBeVisible();

  await app.tap('Clear search');
  await page.keyboard.type('dental');
  await app.tap(/^Clinic claim/);
  await app.setStatus('Submitted');
  await app.tap('Back');
  await expect(app.part('result')).toHaveText([/dental work.*Submitted/]);
});

test('filters work with no query', async ({app, page}) => {
  await addForms(app);
  await expectResults(app, 'Trip consent', 'Clinic claim', 'Parking permit');

  await app.tap(/^Issuer:/);
  await app.radio('City Council').click();
  await app.tap(/^Category:/);
  await app.radio('General').click();
  await expectResults(app, 'Parking permit');

  await app.tap(/^Status:/);
  await app.radio('Archived').click();
  await expect(app.text('No form matches these filters.')).toBeVisible();
  await app.tap('Clear filters');

  await app.tap(/^Date:/);
  await app.radio('Due').click();
  await app.tap(/^To:/);
  await page
    .getByLabel('To', {exact: true})
    .fill(dayjs().add(1, 'day').format('YYYY-MM-DD'));
  await app.button('Done').first().click();
  await app.tap('Done');
  await expect(app.text('No form matches these filters.')).toBeVisible();

  await app.tap(/^Date: Due by/);
  await app.radio('Added').click();
  await app.tap('Done');
  await expect(app.text('3 forms')).toBeVisible();
});

test('scrolling brings more results', async ({app, page}) => {
  await app.rows(
    `WITH RECURSIVE numbers (n) AS (SELECT 1 UNION SELECT n + 1 FROM numbers WHERE n < 45)
    INSERT INTO Form (id, title, status, pageCount, createdAt, updatedAt)
    SELECT n, 'Claim ' || n, 'archived', 0, date(), date() FROM numbers`,
  );
  await app.tap(SEARCH);
  await app.field(SEARCH).fill('claim');
  await expect(app.text('More than 20 forms')).toBeVisible();

  await app.part('result').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(app.part('result').last()).toHaveText(/^Claim 1General/, {
      timeout: 500,
    });
  }).toPass();
});

test.describe('on a tablet', () => {
  test.use({viewport: TABLET});

  test('a result opens beside the list, which follows its changes', async ({
    app,
  }) => {
    await addForms(app, {back: false});
    await app.field(SEARCH).fill('dental');
    await app.tap(/^Clinic claim/);
    await expect(app.heading('Clinic claim')).toBeVisible();

    await app.tap('Status: Draft');
    await app.radio(/^Submitted/).click();
    await expect(app.part('result')).toHaveText([/Submitted/]);
  });
});
