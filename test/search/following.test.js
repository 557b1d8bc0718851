import {pdfFile} from '../support/app';
import {startSearchApp} from './support';

let app;
let form;

const save = details =>
  app.forms.saveDetails(
    form.id,
    {title: 'Visit', category: 'General', notes: '', issuer: '', ...details},
    {titleTyped: true},
  );

const finds = async (query, filters) =>
  (await app.find(query, filters)).length === 1;

const custom = async () =>
  (await app.db.categories.all()).filter(({builtIn}) => !builtIn);

beforeEach(async () => {
  app = await startSearchApp();
  form = await app.addForm(
    pdfFile(
      'visit.pdf',
      'Tell us about your dental treatment.',
      'Tell us about your optical treatment.',
    ),
  );
});

describe('the index follows', () => {
  test.each([
    ['title', 'Zebra'],
    ['issuer', 'Zebra'],
    ['notes', 'Zebra'],
    ['category', 'School'],
  ])('a change of %s', async (field, value) => {
    await save({[field]: value});
    expect(await finds(`${value} dental`)).toBe(true);

    await save({});
    expect(await finds(value)).toBe(false);
  });

  test('a removed page and a deleted form', async () => {
    await app.pages.remove(form.pages[0]);
    expect([await finds('dental'), await finds('optical')]).toEqual([
      false,
      true,
    ]);

    await app.forms.remove(form.id);
    await app.store({title: 'Next'});
    expect([await finds('visit'), await finds('optical')]).toEqual([
      false,
      false,
    ]);
  });

  test('a category that is renamed and then deleted', async () => {
    await app.categories.add('Travel');
    const [{id}] = await custom();
    await save({category: 'Travel'});

    await app.categories.rename(id, 'Holidays');
    expect(await finds('travel')).toBe(false);
    expect(await finds('holidays', {category: 'Holidays'})).toBe(true);

    await app.categories.remove(id);
    expect(await finds('holidays')).toBe(false);
    expect(await finds('general', {category: 'General'})).toBe(true);
  });
});

describe('categories', () => {
  test.each([
    ['medical', 'categoryTaken'],
    ['  ÉTÉ   straße ', 'categoryTaken'],
    ['ÉtéSTRASSE'.normalize('NFD'), 'categoryTaken'],
    ['Été\u00A0Stra\u00ADße', 'categoryTaken'],
    [' \u200B', 'nameMissing'],
    ['x'.repeat(41), 'nameTooLong'],
  ])('%j is refused: %s', async (name, code) => {
    await app.categories.add('Été Straße');
    await app.categories.add('Home');
    const [, home] = await custom();

    await expect(app.categories.add(name)).rejects.toMatchObject({code});
    await expect(app.categories.rename(home.id, name)).rejects.toMatchObject({
      code,
    });
  });

  test('a double tap adds one, and its own case can be changed', async () => {
    await Promise.allSettled(['home', 'HOME'].map(app.categories.add));
    await app.categories.rename((await custom())[0].id, ' Home ');

    expect(await custom()).toMatchObject([{name: 'Home'}]);
  });

  test('built-in ones are fixed', async () => {
    const [{id}] = await app.db.categories.all();
    const refusal = {code: 'categoryBuiltIn'};

    await expect(app.categories.rename(id, 'Mine')).rejects.toMatchObject(
      refusal,
    );
    await expect(app.categories.remove(id)).rejects.toMatchObject(refusal);
  });
});
