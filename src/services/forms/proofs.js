import {v4 as uuid} from 'uuid';
import {groupBy} from 'utils/lists';
import {now} from 'utils/time';
import {attachmentName} from '../importing/fileNames';
import {mimeOf} from '../importing/sourceColumns';
import {isWholePdf} from '../pdf/wholePdf';

export const createProofs = ({
  db,
  files,
  storage,
  formChanges,
  pdfs,
  intake,
  staging,
  pagePictures,
}) => {
  /** The change that attaches the parts of one file. */
  const additionOf = async ({formId, predictionId}, name, parts) => {
    const added = parts.map(({mime, path}) => ({
      path: storage.newPath(mime),
      from: path,
    }));
    const statements = await Promise.all(
      parts.map(async ({mime, path}, at) => {
        const id = uuid();
        return [
          db.attachments.insert({
            id,
            formId,
            mime,
            fileName: attachmentName(name, mime, parts.length > 1 && at + 1),
            path: added[at].path,
            sizeBytes: await files.size(path),
            addedAt: now(),
          }),
          predictionId &&
            db.proofLinks.insert({predictionId, attachmentId: id}),
        ];
      }),
    );
    return {added, statements};
  };

  // Pages that the user took out of a PDF must not travel with it, so a
  // changed PDF is attached as pictures of the pages that are left.
  const partsOf = async (pages, folder) => {
    const original = storage.locate(pages[0].sourcePath);
    if (await isWholePdf(pdfs, original, pages)) {
      return [{path: original, mime: mimeOf(pages[0])}];
    }
    const parts = [];
    for (const page of pages) {
      const path = `${folder}/${page.id}`;
      await pagePictures.use(page, picture => files.copy(picture.path, path));
      parts.push({path, mime: 'image/jpeg'});
    }
    return parts;
  };

  const attachPages = (target, pages, removal) =>
    storage.withScratch(async folder => {
      const additions = [];
      for (const file of groupBy(pages, ({fileKey}) => fileKey)) {
        const parts = await partsOf(file, folder);
        additions.push(await additionOf(target, file[0].sourceName, parts));
      }
      await formChanges.edit(target.formId, () => ({
        added: additions.flatMap(({added}) => added),
        statements: [removal, ...additions].map(({statements}) => statements),
        obsolete: removal.obsolete,
      }));
    });

  const write = (formId, statements) =>
    formChanges.edit(formId, () => ({statements}));

  // A target is {formId, predictionId}. With no prediction, the file resolves nothing.
  return {
    attach: async (target, source) =>
      intake.receive(await intake.obtain(source), (file, parts) =>
        formChanges.edit(target.formId, () =>
          additionOf(target, file.name, parts),
        ),
      ),

    attachStaged: target =>
      staging.handOver((pages, removal) => attachPages(target, pages, removal)),

    link: (formId, link) => write(formId, db.proofLinks.insert(link)),

    unlink: (formId, link) => write(formId, db.proofLinks.remove(link)),

    /** Dismisses an item, marks it provided elsewhere, or opens it again. */
    setState: ({formId, predictionId}, state) =>
      formChanges.edit(formId, async () => ({
        statements: [
          (await db.proofLinks.ofForm(formId))
            .filter(link => link.predictionId === predictionId)
            .map(db.proofLinks.remove),
          db.predictions.update(predictionId, {state}),
        ],
      })),

    remove: ({id, formId, path}) =>
      formChanges.edit(formId, () => ({
        statements: db.attachments.remove(id),
        obsolete: [path],
      })),
  };
};
