import {CLAIM, pdfFile, photoFile, startApp} from '../support/app';

const kindsOf = form => form.predictions.map(({kind}) => kind);

let app;
let form;
const reload = () => app.forms.load(form.id);
const save = (details, how) =>
  app.forms.saveDetails(
    form.id,
    {title: form.title, category: 'General', ...details},
    {titleTyped: false, justImported: false, ...how},
  );

beforeEach(async () => {
  app = await startApp();
  form = await app.addForm(pdfFile('claim.pdf', CLAIM));
});

test('an imported form is a draft with its verdict stored', () => {
  expect(form).toMatchObject({
    status: 'draft',
    ocrState: 'done',
    readinessScore: 32,
    missingCount: 3,
    nextStep: {step: 'sign'},
  });
  expect(kindsOf(form)).toEqual([
    'id_copy',
    'receipt',
    'supporting_attachment',
  ]);
});

describe('details', () => {
  test('naming a new form keeps it a draft; a later change does not', async () => {
    await save({title: 'Mine'}, {justImported: true});
    await save({title: 'Mine'});
    expect((await reload()).status).toBe('draft');
    await save({title: 'Ours'});
    expect((await reload()).status).toBe('needs_work');
  });

  test('pasted spacing is tidied, and quotes stay text', async () => {
    await save({title: ' Zoe\u0308\'s\u00a0 \n"claim"; --', issuer: '  '});
    expect(await reload()).toMatchObject({
      title: 'Zoë\'s "claim"; --',
      issuer: null,
    });
  });

  test.each([
    [{title: ' \u200b'}, 'titleMissing'],
    [{title: 'x'.repeat(121)}, 'titleTooLong'],
    [{issuer: 'x'.repeat(81)}, 'issuerTooLong'],
  ])('fault %# is named, and nothing changes', async (details, code) => {
    await expect(save(details)).rejects.toMatchObject({code});
    expect(await reload()).toEqual(form);
  });

  test('the title limit counts characters as people do', async () => {
    await save({title: '😀'.repeat(120)});
    expect([...(await reload()).title]).toHaveLength(120);
  });

  test.each(['\n', '\r\n', '\r', '\u2028'])(
    'lines of notes that end in %j are read apart',
    async end => {
      await save({notes: `Bring a utility bill${end}Do not send originals`});
      expect((await reload()).predictions[1]).toMatchObject({
        kind: 'proof_of_address',
        triggerText: 'Bring a utility bill',
      });
    },
  );

  test('the check runs again on what the notes say', async () => {
    await save({notes: 'You must bring a utility bill.'});
    expect(kindsOf(await reload())).toContain('proof_of_address');
    await save({notes: ''});
    expect(kindsOf(await reload())).not.toContain('proof_of_address');
  });
});

describe('statuses', () => {
  const groups = async () =>
    Object.entries(await app.db.library.counts())
      .filter(([, count]) => count)
      .map(([group]) => group);

  test.each([
    ['needs_work', ['toComplete', 'needsSignature', 'missingProofs']],
    ['ready_to_submit', ['needsSignature', 'missingProofs', 'readyToSubmit']],
    [
      'waiting_attachments',
      ['needsSignature', 'missingProofs', 'waitingAttachments'],
    ],
    ['submitted', ['submitted']],
    ['archived', ['archived']],
  ])('%s puts the form in its groups', async (status, expected) => {
    await app.forms.setStatus(form.id, status);
    expect(await groups()).toEqual(expected);
    for (const group of expected) {
      expect(await app.db.library.cards(group, 5)).toMatchObject([
        {id: form.id},
      ]);
    }
  });

  test('submittedAt is kept through the archive, and dropped on a step back', async () => {
    await app.forms.setStatus(form.id, 'submitted');
    const {submittedAt} = await reload();
    expect(Date.parse(submittedAt)).toBeGreaterThan(0);
    await app.forms.setStatus(form.id, 'archived');
    await app.forms.unarchive(form.id);
    expect(await reload()).toMatchObject({status: 'submitted', submittedAt});
    await app.forms.setStatus(form.id, 'needs_work');
    expect((await reload()).submittedAt).toBeNull();
  });

  test('an archived form refuses every change', async () => {
    await app.forms.setStatus(form.id, 'archived');
    const before = await reload();
    const item = {formId: form.id, predictionId: form.predictions[0].id};
    for (const change of [
      () => save({title: 'New'}),
      () => app.forms.setStatus(form.id, 'draft'),
      () => app.forms.waiveSignature(form.id, true),
      () => app.pages.turn(form.pages[0]),
      () => app.proofs.setState(item, 'dismissed'),
    ]) {
      await expect(change()).rejects.toMatchObject({code: 'archived'});
    }
    expect(await reload()).toEqual(before);
  });
});

test('a signature made on paper is no longer expected, until that is undone', async () => {
  await app.forms.waiveSignature(form.id, true);
  await app.forms.recheck(form.id);
  expect(await reload()).toMatchObject({
    signatureExpected: false,
    readinessScore: 52,
  });
  await app.forms.waiveSignature(form.id, false);
  expect((await reload()).readinessScore).toBe(32);
});

test('findings made by older rules are made again at start-up', async () => {
  await app.db.write([
    app.db.pages.update(form.pages[0].id, {findings: {rulesVersion: 0}}),
    app.db.forms.update(form.id, {checkedWith: 0, readinessScore: 100}),
  ]);
  await app.forms.recheckOutdated();
  expect(await reload()).toEqual(form);
});

test('deleting a form leaves nothing of it, and spares the others', async () => {
  const other = await app.addForm(pdfFile('other.pdf', CLAIM));
  app.willPick(photoFile());
  await app.proofs.attach(
    {formId: form.id, predictionId: form.predictions[0].id},
    'files',
  );
  await app.pagePictures.get(form.pages[0], 'thumbnail');

  await app.forms.remove(form.id);

  const connection = await app.database.open();
  for (const table of [
    'Page',
    'ProofPrediction',
    'Attachment',
    'SearchIndex',
  ]) {
    const sql = `SELECT 1 FROM ${table} WHERE formId = ?`;
    expect(await connection.all(sql, [form.id])).toEqual([]);
  }
  expect(app.files.pathsIn('')).toEqual([
    app.storage.locate(other.pages[0].sourcePath),
  ]);
  expect(await app.forms.load(other.id)).toEqual(other);
});
