import '../pdf/polyfills';
import {PDFDocument, PDFPage} from 'pdf-lib';
import {isWholePdf} from 'services/pdf/wholePdf';
import {isLeftOutBy} from 'services/pdf/widgets';
import {fonts} from 'theme';
import {groupBy} from 'utils/lists';
import {longEdgeOf, withLongEdge} from 'utils/marks/frames';
import {canPrint} from 'utils/marks/lettering';
import {isWriting, POINT} from 'utils/marks/looks';
import {valueMarks} from 'utils/marks/newMarks';
import {breathe} from 'utils/time';
import {drawMarks} from './drawMarks';
import {copyPages, OBJECTS_PER_TICK, openSource} from './sourcePdf';

const isUntouched = ({pdfs}, path, pages) =>
  pages.every(({marks}) => !marks.length) && isWholePdf(pdfs, path, pages);

const picturePage = ({files, pagePictures, pdfRenderer}, pdf, page) =>
  pagePictures.use(page, async picture => {
    const isPdf = page.kind === 'pdf_page';
    const size = withLongEdge(picture, isPdf ? longEdgeOf(page) : 1 / POINT);
    // pdf-lib reads a JPEG from the start of its buffer, whatever the view's offset.
    const jpeg = new Uint8Array(await files.read(picture.path));
    const sheet = PDFPage.create(pdf);
    sheet.setSize(size.width, size.height);
    sheet.drawImage(await pdf.embedJpg(jpeg), size);
    const isLeftOut = widget => isLeftOutBy(pdfRenderer, widget);
    return {page, sheet, lacksValueOf: isPdf && isLeftOut};
  });

const picturePages = async (tools, pdf, pages) => {
  const copies = [];
  for (const page of pages) {
    copies.push(await picturePage(tools, pdf, page));
  }
  return copies;
};

/** Gives each copy the `values` of those fillable fields that it does not show. */
const addMissingValues = async ({pdfs}, path, copies) => {
  const lacking = copies.filter(({lacksValueOf}) => lacksValueOf);
  if (lacking.length) {
    await pdfs.use(path, async reader => {
      for (const copy of lacking) {
        const {page, lacksValueOf} = copy;
        const {widgets} = await reader.contentOf(page.sourcePage, page.turn);
        copy.values = widgets.filter(lacksValueOf);
      }
    });
  }
};

const embedFont = async ({files}, pdf) => {
  pdf.registerFontkit((await import('@pdf-lib/fontkit')).default);
  return pdf.embedFont(await files.readFont(fonts.onForms), {subset: true});
};

/** One PDF of `pages`, which are Page rows with their `marks`: {bytes, unprintable}. */
export const assemble = async (tools, title, pages) => {
  const pdf = await PDFDocument.create({updateMetadata: false});
  pdf.setTitle(title);
  const copyOf = new Map();

  const groups = groupBy(pages, page => page.sourcePath);
  for (const group of groups) {
    const path = tools.storage.locate(group[0].sourcePath);
    const bytes =
      group[0].kind === 'pdf_page' && (await tools.files.read(path));
    // Any rewriting would break a digital signature that the original carries.
    if (
      bytes &&
      groups.length === 1 &&
      (await isUntouched(tools, path, pages))
    ) {
      return {bytes, unprintable: []};
    }
    const source = bytes && (await openSource(bytes));
    const copies =
      (source && (await copyPages(source, pdf, group))) ||
      (await picturePages(tools, pdf, group));
    await addMissingValues(tools, path, copies);
    copies.forEach(copy => copyOf.set(copy.page, copy));
  }

  const unprintable = [];
  let font = null;
  for (const [at, page] of pages.entries()) {
    const {sheet, values = []} = copyOf.get(page);
    const marks = [...valueMarks(page, values), ...page.marks];
    for (const {text} of marks.filter(isWriting)) {
      font ??= await embedFont(tools, pdf);
      if (!canPrint(text)) {
        unprintable.push({page: at + 1, text});
      }
    }
    pdf.addPage(sheet);
    if (marks.length) {
      drawMarks(sheet, marks, font);
      await breathe();
    }
  }

  // Plain objects are what the oldest upload portals can read.
  const options = {useObjectStreams: false, objectsPerTick: OBJECTS_PER_TICK};
  return {bytes: await pdf.save(options), unprintable};
};
