import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {freehand, signatureAt, textAt} from 'utils/marks/newMarks';
import {withText} from 'utils/marks/textBoxes';
import {encode, paint} from '../device/bitmaps';
import {CLAIM, pdfFile} from '../support/app';

const MANIFEST = 'readyleaf.json';

const zigzag = size =>
  [0.1, 0.2, 0.3].map((x, at) => [x * size, (at % 2 ? 0.8 : 0.7) * size]);

// Each has a grey of its own, so that two swapped files would be noticed.
const photo = (name, grey) => ({
  name,
  bytes: encode(
    paint(60, 80, () => [grey, grey, grey, 255]),
    'png',
  ),
});

export const addSignature = (app, name) =>
  app.signatures.add({name, strokes: [zigzag(100)], png: photo(name, 0).bytes});

const describe = (app, form, details) =>
  app.forms.saveDetails(
    form.id,
    {category: 'General', ...details},
    {titleTyped: true},
  );

const addClaim = async app => {
  const signature = await addSignature(app, 'Zoë');
  const claim = await app.addForm(
    pdfFile(
      'claim.pdf',
      CLAIM,
      'Details of the dental treatment\nName: ______',
    ),
  );
  await describe(app, claim, {
    title: 'Zoë’s claim: 1/2',
    issuer: 'Łódź Clinic',
    category: 'Santé',
    dueDate: '2027-03-01',
    notes: 'Ask about "form B"\nand the 50% refund 🙂',
  });

  const [page] = claim.pages;
  const point = {x: 0.4, y: 0.5};
  const marks = [
    withText(textAt(page, point), 'Zoë Nguyễn', page),
    freehand(page, 'ink', zigzag(1)),
    freehand(page, 'highlight', zigzag(1)),
    signatureAt(page, {point}, signature),
  ];
  await app.annotations.save(claim.id, {
    marks: Object.fromEntries(marks.map(mark => [mark.id, mark])),
    fine: [],
  });

  const [idCopy, receipt, other] = claim.predictions.map(({id}) => ({
    formId: claim.id,
    predictionId: id,
  }));
  app.willPick(
    photo('Card.png', 200),
    photo('card.png', 215),
    pdfFile('Reçu.pdf', 'Paid'),
  );
  await app.proofs.attach(idCopy, 'files');
  const [, , {id: attachmentId}] = await app.db.attachments.ofForm(claim.id);
  await app.proofs.link(claim.id, {...receipt, attachmentId});
  await app.proofs.setState(other, 'dismissed');
};

/** Three forms that between them have every kind of row, made as a user makes them. */
export const fillLibrary = async app => {
  await app.categories.add('Santé');
  await app.categories.add('Unused');
  await addClaim(app);

  app.device.recognizer.willRead('School outing. A utility bill is required.');
  const trip = await app.addForm(
    photo('photo.png', 230),
    photo('photo.png', 245),
  );
  await describe(app, trip, {title: 'Trip', category: 'School'});
  await app.pages.turn(trip.pages[1]);
  await app.proofs.setState(
    {formId: trip.id, predictionId: trip.predictions[0].id},
    'provided_elsewhere',
  );

  const old = await app.addForm(
    pdfFile('old.pdf', 'The museum visit of last year'),
  );
  await describe(app, old, {title: 'TRIP'});
  await app.forms.setStatus(old.id, 'submitted');
  await app.forms.setStatus(old.id, 'archived');
};

export const exportZip = async app =>
  app.device.files.read((await app.backup.exportAll()).path);

export const restoreZip = (app, bytes, onProgress) => {
  app.device.sources.pickArchive.mockReturnValueOnce(
    app.incoming({name: 'backup.zip', bytes}),
  );
  return app.backup.restore(onProgress);
};

/** A zip whose entries are `change(name, bytes)`, a list of [name, bytes] for each. */
export const rezip = (zip, change) =>
  zipSync(
    Object.fromEntries(
      Object.entries(unzipSync(zip)).flatMap(entry => change(...entry)),
    ),
  );

export const withManifestText = (zip, change) =>
  rezip(zip, (name, bytes) => [
    [name, name === MANIFEST ? strToU8(change(strFromU8(bytes))) : bytes],
  ]);

export const withManifest = (zip, mutate) =>
  withManifestText(zip, text => {
    const manifest = JSON.parse(text);
    mutate(manifest);
    return JSON.stringify(manifest, null, 2);
  });
