import dayjs from 'dayjs';
import {shown, startSearchApp} from './support';

let app;
beforeEach(async () => {
  app = await startSearchApp();
});

describe('ranking', () => {
  test('is title, then issuer, then body, however often the body has the word', async () => {
    await app.store({title: 'Dentalcare plan'});
    await app.store({title: 'By issuer', issuer: 'Dental Board'});
    await app.store({title: 'By body', pages: ['dental '.repeat(200)]});
    await app.store({title: 'By a longer word', pages: ['dentally']});
    await app.store({title: 'Accidental damage'});

    expect(await app.titles('dental')).toEqual([
      'Dentalcare plan',
      'By issuer',
      'By body',
      'By a longer word',
    ]);
  });

  test('with several words, a form needs them all and gains by each in its heading', async () => {
    const pages = ['The trip is run by the school.'];
    const best = [
      {title: 'School trip'},
      {title: 'Trip consent', issuer: 'Elm School'},
      {title: 'Trip costs', pages},
      {title: 'Lunches', issuer: 'Elm School', pages},
      {title: 'Phrase', pages: ['Our school trip']},
      {title: 'Apart', pages},
    ];
    for (const form of [...best, {title: 'Trip insurance'}]) {
      await app.store(form);
    }

    expect(await app.titles('school trip')).toEqual(
      best.map(({title}) => title),
    );
  });

  test('a longer list starts with the shorter one, and says when it ends', async () => {
    for (let number = 0; number < 9; number++) {
      const title = `${number % 3 ? 'Form' : 'Claim'} ${number}`;
      await app.store({title, pages: ['claim']});
    }
    const all = await app.titles('claim');

    expect(new Set(all).size).toBe(9);
    for (let limit = 1; limit <= 9; limit++) {
      expect(await app.titles('claim', {limit})).toEqual(all.slice(0, limit));
      expect((await app.search.find({query: 'claim', limit})).more).toBe(
        limit < 9,
      );
    }
  });
});

describe('spelling', () => {
  test.each([
    ['José', 'JOSE'],
    ['Nguyễn', 'nguyen'],
    ['Łódź', 'lodz'],
    ['Lodz', 'ŁÓDŹ'],
    ['Søren', 'soren'],
    ['Đặng', 'dang'],
    ['Straße', 'STRASSE'],
    ['Strasse', 'straß'],
    ['Œuvre', 'oeuv'],
    ['Işık', 'isik'],
    ['İzmir', 'izmir'],
    ['Αίτησης', 'ΑΙΤΗΣΗΣ'],
    ['Счёт', 'счет'],
    ['Андрей', 'Андрей'.normalize('NFD')],
    ['신청서', '신청'.normalize('NFD')],
    ['प्रमाण', 'प्रमाण'],
    ['Résumé'.normalize('NFD'), 'résumé'],
    ['Résumé', 'résumé'.normalize('NFD')],
    ['parent’s', "parent's"],
    ["parent's", 'parent’s'],
    ['parentʼs', "parent's"],
    ['members', "members'"],
    ['DC-104/B', 'DC-104/B'],
    ['DC-104/B', 'ｄｃ－１０４／ｂ'],
    ['DC‑104', 'dc-10'],
    ['dental', '\u202A den\u200Bt\u00ADal\u00A0\n\u202C'],
    ['dental', '"dental'],
    ['dental', '(dent*)'],
    ['benefit', 'beneﬁt'],
    ['AND', 'AND'],
    ['title:x', 'title:x'],
  ])('%s is found and marked by %j', async (word, query) => {
    await app.store({title: `My ${word} 1`, pages: [`On ${word} here`]});
    await app.store({title: 'Body', pages: [`On ${word} here`]});
    await app.store({title: 'Other', pages: ['B 104 DC']});

    const results = await app.find(query);

    expect(results.map(({title}) => shown(title))).toEqual([
      `My [${word}] 1`,
      'Body',
    ]);
    expect(shown(results[1].snippet)).toBe(`On [${word}] here`);
  });

  test.each(['ＢＥＮＥＦＩＴ', 'Beneﬁt', 'Bene\u00ADfit', 'Bene\u200Dfit'])(
    'a title or note pasted as %j is found by its plain word',
    async pasted => {
      await app.store({title: pasted});
      await app.store({title: 'Noted', notes: pasted});

      const [byTitle, byNote] = await app.find('benefit');

      expect(shown(byTitle.title)).toBe(`[${pasted}]`);
      expect(shown(byNote.snippet)).toBe(`[${pasted}]`);
    },
  );

  test.each(['*', '"', "'", '%', '_', 'dental OR lunch', 'NOT lunch'])(
    '%s is no operator',
    async query => {
      await app.store({title: 'Dental claim'});
      expect(await app.titles(query)).toEqual([]);
    },
  );
});

describe('snippets', () => {
  const snippetFor = async (query, form) => {
    await app.store(form);
    return shown((await app.find(query))[0].snippet);
  };

  test('come from whichever page has the word', async () => {
    const pages = Array(40).fill('Nothing here');
    pages[37] = 'Name: __________\nDate of dental visit: ......... \nCost';

    expect(await snippetFor('dental', {pages})).toBe(
      'Date of [dental] visit: Cost',
    );
  });

  test('are cut between words', async () => {
    const padding = 'otherwise '.repeat(30);

    expect(
      await snippetFor('dental', {pages: [`${padding}dental ${padding}`]}),
    ).toMatch(/^…(otherwise ){2}\[dental\]( otherwise)+…$/);
  });

  test('show the line with most of the query', async () => {
    const pages = ['Date of birth', 'Address\nSend proof of address'];

    expect(await snippetFor('proof of address', {pages})).toBe(
      'Send [proof] [of] [address]',
    );
  });

  test('show the word that the title does not', async () => {
    const pages = ['Reimbursement', 'Taxi fare'];

    expect(
      await snippetFor('reimbursement taxi', {title: 'Reimbursement', pages}),
    ).toBe('[Taxi] fare');
  });
});

describe('filters', () => {
  const at = time => dayjs(time).toISOString();

  beforeEach(async () => {
    await app.store({
      title: 'Trip form',
      issuer: 'École Elm',
      category: 'School',
      createdAt: at('2026-03-01 00:00:00'),
      dueDate: '2026-04-10',
    });
    await app.store({
      title: 'Lunch form',
      issuer: 'ECOLE ELM',
      category: 'School',
      status: 'archived',
      createdAt: at('2026-03-02 23:59:59'),
    });
    await app.store({
      title: 'Dental claim',
      issuer: "d'Arcy 100%",
      createdAt: at('2026-03-03 00:00:00'),
      dueDate: '2026-04-11',
    });
  });

  test.each([
    [{}, ['Dental claim', 'Lunch form', 'Trip form']],
    [{category: 'School'}, ['Lunch form', 'Trip form']],
    [{category: 'School', status: 'draft'}, ['Trip form']],
    [{issuer: 'École Elm'}, ['Lunch form', 'Trip form']],
    [{issuer: "d'Arcy 100%"}, ['Dental claim']],
    [{issuer: 'Nobody'}, []],
    [
      {range: {date: 'added', from: '2026-03-01', to: '2026-03-02'}},
      ['Lunch form', 'Trip form'],
    ],
    [{range: {date: 'added', from: '2026-03-03', to: null}}, ['Dental claim']],
    [{range: {date: 'due', from: null, to: '2026-04-10'}}, ['Trip form']],
    [
      {range: {date: 'due', from: '2026-04-11', to: '2026-04-11'}},
      ['Dental claim'],
    ],
  ])('%j works with and without a query', async (filters, expected) => {
    expect(await app.titles(' ', filters)).toEqual(expected);
    expect(await app.titles('form', filters)).toEqual(
      expected.filter(title => title.endsWith('form')),
    );
  });

  test('each issuer is offered once, in alphabetical order', async () => {
    expect(await app.search.issuers()).toEqual([
      "d'Arcy 100%",
      expect.stringMatching(/cole elm/i),
    ]);
  });
});
