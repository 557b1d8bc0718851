import {Mutex} from 'async-mutex';
import {sourceColumns} from '../importing/sourceColumns';
import {safeFileName} from './fileName';

const PDF = 'application/pdf';

export const createPdfExport = tools => {
  const {db, files, storage, pdfs, sharer} = tools;
  // A copy is built in memory, so two at once could use it all.
  const lock = new Mutex();

  const pagesOfProof = async ({path, mime}) => {
    const first = {...sourceColumns({}, {mime}, path), textTurn: 0, marks: []};
    if (mime !== PDF) {
      return [first];
    }
    return pdfs.use(storage.locate(path), async pdf => {
      const pages = [];
      for (let sourcePage = 0; sourcePage < pdf.pageCount; sourcePage++) {
        pages.push({...first, ...(await pdf.sizeOf(sourcePage)), sourcePage});
      }
      return pages;
    });
  };

  const gather = async (formId, withProofs) => {
    const pages = (await db.pages.ofForm(formId)).map(page => ({
      ...page,
      marks: [],
    }));
    const byId = new Map(pages.map(page => [page.id, page]));
    for (const mark of await db.annotations.ofForm(formId)) {
      byId.get(mark.pageId).marks.push(mark);
    }
    for (const proof of withProofs ? await db.attachments.ofForm(formId) : []) {
      pages.push(...(await pagesOfProof(proof)));
    }
    return pages;
  };

  const make = async (formId, {withProofs = false} = {}) => {
    const {title} = await db.forms.getOrRefuse(formId);
    const pages = await gather(formId, withProofs);
    const {assemble} = await import('./assemble');
    return {title, pages, ...(await assemble(tools, title, pages))};
  };

  const prepare = async (formId, options) => {
    const {title, pages, bytes, unprintable} = await make(formId, options);
    // Among the pictures of its first page, the copy is deleted with the form.
    const kind = options?.withProofs ? 'with-proofs' : 'alone';
    const folder = `${storage.previewsOf(pages[0].sourcePath)}/${kind}`;
    const name = `${safeFileName(title)}.pdf`;
    const path = `${folder}/${name}`;
    await storage.writing(async () => {
      await files.remove(folder);
      await files.makeDir(folder);
      await files.write(path, bytes);
    });
    const size = bytes.length;
    return {path, name, size, pageCount: pages.length, unprintable};
  };

  return {
    /** The bytes of a form as one PDF. `options` is {withProofs}. */
    build: (formId, options) =>
      lock.runExclusive(async () => (await make(formId, options)).bytes),

    /**
     * Writes that PDF for `share`, in place of the last one like it. `unprintable`
     * lists each {page, text} with letters that could not be drawn.
     */
    prepare: (formId, options) =>
      lock.runExclusive(() => prepare(formId, options)),

    share: async path => {
      // The file may be on its way to being written afresh.
      await lock.waitForUnlock();
      await sharer.share(path, PDF);
    },
  };
};
