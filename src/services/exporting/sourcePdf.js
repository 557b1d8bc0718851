import {degrees, PDFDocument, PDFName, PDFObjectCopier, PDFPage} from 'pdf-lib';
import {addTurns} from 'utils/boxes';
import {centreOf, holds, toUnits} from 'utils/marks/frames';
import {breathe} from 'utils/time';
import {flattenAnnotations} from './flatten';
import {entryOf, itemsOf, keepOnly} from './objects';
import {rotationOf, shownSpaceOf, transform} from './pageSpace';
import {dropUnusedArtwork} from './unusedArtwork';

export const OBJECTS_PER_TICK = 500;

// Other entries can lead to other pages, which would then be copied along unseen.
const PAGE_ENTRIES =
  'Type Parent Contents Resources MediaBox CropBox Rotate Group UserUnit';

/** The PDF as pdf-lib reads it, or null if it is locked or beyond pdf-lib. */
export const openSource = async bytes => {
  try {
    const source = await PDFDocument.load(bytes, {
      parseSpeed: OBJECTS_PER_TICK,
      throwOnInvalidObject: true,
      updateMetadata: false,
    });
    return source.getPageCount() ? source : null;
  } catch {
    return null;
  }
};

const isAmong = (rectangles, sheet) => box => {
  const space = shownSpaceOf(sheet);
  const centre = centreOf(toUnits(box, space));
  const [x, y] = transform(space.matrix, [centre.x, centre.y]);
  return rectangles.some(rectangle => holds(rectangle, {x, y}));
};

const copyAll = async (source, pdf, pages) => {
  const copier = PDFObjectCopier.for(source.context, pdf.context);
  const nodes = pages.map(page => source.getPage(page.sourcePage).node);
  const form = entryOf(source.catalog, 'AcroForm');
  const looksAreStale = String(entryOf(form, 'NeedAppearances')) === 'true';
  if (nodes.length < source.getPageCount()) {
    await dropUnusedArtwork(nodes);
  }

  const copies = [];
  for (const [at, page] of pages.entries()) {
    const annotations = itemsOf(entryOf(nodes[at], 'Annots'));
    const node = copier.copy(keepOnly(nodes[at], PAGE_ENTRIES));
    const sheet = PDFPage.of(node, pdf.context.register(node), pdf);
    sheet.setRotation(degrees(addTurns(rotationOf(sheet), page.turn)));
    const blank = flattenAnnotations(sheet, annotations, copier, looksAreStale);
    const isBlank = blank.length > 0 && isAmong(blank, sheet);
    const lacksValueOf = isBlank && (({box}) => isBlank(box));
    copies.push({page, sheet, lacksValueOf});
    await breathe();
  }

  // Without this, layers that the original hides would show.
  const layers = entryOf(source.catalog, 'OCProperties');
  if (layers && !entryOf(pdf.catalog, 'OCProperties')) {
    pdf.catalog.set(PDFName.of('OCProperties'), copier.copy(layers));
  }
  return copies;
};

/**
 * Copies pages into `pdf`, each as {page, sheet, lacksValueOf(widget)}. It gives
 * null where the original is too odd for pdf-lib, so that pictures can be used.
 */
export const copyPages = (source, pdf, pages) =>
  copyAll(source, pdf, pages).catch(() => null);
