import fc from 'fast-check';
import {cleanText} from 'services/text/symbols';
import {startSearchApp, textOf} from './support';

const SEEDED = {seed: 5, numRuns: 300};

const syntax = fc
  .array(
    fc.constantFrom(
      ...'"\'*()^:{}+-,\\ \0%',
      'AND',
      'OR',
      'NEAR',
      'title',
      'a',
      '\uD83E',
      '＂',
    ),
  )
  .map(pieces => pieces.join(''));

const letters = (first, last) =>
  fc.integer({min: first, max: last}).map(code => String.fromCodePoint(code));

const word = fc
  .string({
    minLength: 1,
    unit: fc.oneof(
      letters(0x21, 0x7e),
      letters(0xa1, 0x24f),
      letters(0x370, 0x52f),
      letters(0x5d0, 0x6ff),
      letters(0x900, 0x97f),
      letters(0x1e00, 0x1eff),
      letters(0x3041, 0x30ff),
      letters(0xff01, 0xff9d),
    ),
  })
  .filter(text => /[\p{L}\p{N}]/u.test(text));

test('any query is answered, and marking never changes a title', async () => {
  const app = await startSearchApp();
  await app.store({title: 'A "title" AND (more)', pages: ['near or a-b']});

  await fc.assert(
    fc.asyncProperty(
      fc.oneof(syntax, fc.string({unit: 'binary'}), fc.lorem({maxCount: 400})),
      async query => {
        expect([[], ['A "title" AND (more)']]).toContainEqual(
          await app.titles(query),
        );
      },
    ),
    SEEDED,
  );
});

test('any word of a form finds it, and is marked', async () => {
  const app = await startSearchApp();

  await fc.assert(
    fc.asyncProperty(
      word,
      fc.constantFrom('title', 'issuer', 'notes', 'pages'),
      async (typed, place) => {
        const query = place === 'pages' ? cleanText(typed) : typed;
        const text = `– ${query} –`;
        const id = await app.store({
          [place]: place === 'pages' ? [text] : text,
        });
        const results = await app.find(query);
        await app.forms.remove(id);

        expect(results.map(result => result.id)).toEqual([id]);
        const {title, issuer, snippet} = results[0];
        const parts = {title, issuer}[place] ?? snippet;
        expect(textOf(parts.filter(({marked}) => marked))).not.toBe('');
      },
    ),
    SEEDED,
  );
});
