import fc from 'fast-check';
import {CLAIM, pdfFile, photoFile, startApp} from '../support/app';

let app;
let formId;
beforeEach(async () => {
  app = await startApp();
  formId = (await app.addForm(pdfFile('claim.pdf', CLAIM))).id;
});

const load = () => app.forms.load(formId);
const itemOf = async kind =>
  (await load()).predictions.find(item => item.kind === kind);
const targetOf = async kind => ({
  formId,
  predictionId: (await itemOf(kind))?.id,
});
const attach = async (kind, ...files) => {
  app.willPick(...files);
  await app.proofs.attach(await targetOf(kind), 'files');
  return (await load()).attachments;
};
const setNotes = notes =>
  app.forms.saveDetails(
    formId,
    {title: 'Claim', category: 'General', notes},
    {titleTyped: false},
  );

test('an item takes several files, and removing the last reopens it', async () => {
  const [front, back] = await attach(
    'id_copy',
    photoFile('front.png'),
    photoFile('back.png'),
  );
  expect(await load()).toMatchObject({
    readinessScore: 47,
    status: 'needs_work',
  });
  expect(await itemOf('id_copy')).toMatchObject({
    id: front.predictionId,
    state: 'attached',
    attachmentId: front.id,
  });

  await app.proofs.remove(front);
  expect(await itemOf('id_copy')).toMatchObject({
    state: 'attached',
    attachmentId: back.id,
  });
  await app.proofs.remove(back);
  expect(await itemOf('id_copy')).toMatchObject({
    state: 'open',
    attachmentId: null,
  });
  expect((await load()).readinessScore).toBe(32);
  expect(app.files.pathsIn('')).toHaveLength(1);
});

test('a plain attachment resolves nothing until it is used for an item', async () => {
  const [file] = await attach(null, pdfFile('bill.pdf', 'Paid'));
  expect((await load()).readinessScore).toBe(32);
  for (const kind of ['receipt', 'supporting_attachment']) {
    await app.proofs.link(formId, {
      ...(await targetOf(kind)),
      attachmentId: file.id,
    });
  }
  expect((await load()).readinessScore).toBe(62);

  await app.proofs.unlink(formId, {
    ...(await targetOf('receipt')),
    attachmentId: file.id,
  });
  expect(await load()).toMatchObject({
    readinessScore: 47,
    attachments: [{id: file.id}],
  });
});

test('a resolved item whose kind vanishes is hidden, and returns with its file', async () => {
  await setNotes('You must bring a utility bill.');
  await attach('proof_of_address', photoFile());
  await setNotes('');
  expect(await itemOf('proof_of_address')).toBeUndefined();
  expect((await load()).attachments).toHaveLength(1);
  await setNotes('You must bring a utility bill.');
  expect((await itemOf('proof_of_address')).state).toBe('attached');
});

describe('gathered pages as a proof', () => {
  const attachGathered = async () => {
    await app.proofs.attachStaged(await targetOf('receipt'));
    expect((await itemOf('receipt')).state).toBe('attached');
    expect(app.files.pathsIn('/data/staging')).toEqual([]);
    return (await load()).attachments.map(({fileName}) => fileName);
  };
  beforeEach(() =>
    app.gather(
      pdfFile('bill.pdf', 'One', 'Two', 'Three'),
      photoFile('till.png'),
    ),
  );

  test('whole files are attached as they are', async () => {
    expect(await attachGathered()).toEqual(['bill.pdf', 'till.jpg']);
  });

  test('a page taken out of a PDF stays out', async () => {
    await app.staging.remove((await app.staging.load()).pages[2].id);
    expect(await attachGathered()).toEqual([
      'bill (1).jpg',
      'bill (2).jpg',
      'till.jpg',
    ]);
  });
});

test('whatever the user does, a re-run changes nothing and the counts match the lists', async () => {
  const kinds = fc.constantFrom('id_copy', 'receipt', 'supporting_attachment');
  const acts = fc.constantFrom(
    'attach',
    'dismissed',
    'provided_elsewhere',
    'open',
  );
  await fc.assert(
    fc.asyncProperty(kinds, acts, async (kind, act) => {
      await (act === 'attach'
        ? attach(kind, photoFile())
        : app.proofs.setState(await targetOf(kind), act));
      const before = await load();
      await app.forms.recheck(formId);
      expect(await load()).toEqual(before);

      const open = before.predictions.filter(({state}) => state === 'open');
      expect(before.readinessScore).toBe(77 - 15 * open.length);
      const {missingProofs} = await app.db.library.counts();
      expect(missingProofs).toBe(Math.sign(open.length));
      expect(await app.db.library.cards('missingProofs', 5)).toHaveLength(
        missingProofs,
      );
    }),
    {seed: 11, numRuns: 40},
  );
});
