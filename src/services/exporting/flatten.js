// Viewers paint fillable fields over a page's content, so they would cover our
// marks. Painting the fields into the page puts the marks on top, and leaves
// behind the XFA copy and usage rights that any change would have made wrong.
import {
  concatTransformationMatrix,
  drawObject,
  PDFDict,
  PDFName,
  PDFStream,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  stroke,
} from 'pdf-lib';
import {contentOf, entryOf, inheritedOf, keepOnly, numbersOf} from './objects';
import {boxAround, cornersOf, transform} from './pageSpace';

const FLAGS = {hidden: 2, print: 4, noView: 32, pushButton: 65536};
const IDENTITY = [1, 0, 0, 1, 0, 0];
const NO_VALUE = /^(|null|\(\)|<(FEFF)?>|\/|\/Off|\[ \])$/i;
const SHOWS_TEXT = /T[jJ]\b|\bDo\b/;

// All that a note needs, and nothing that leads to another page.
const NOTE_ENTRIES = `Type Subtype Rect Contents RC T M F C IC CA BS Border Name
  AP AS DA DS Q QuadPoints InkList L LE Vertices Rotate FS`;

const hasFlag = (flags, flag) =>
  Math.floor((numbersOf(flags)[0] ?? 0) / flag) % 2 === 1;

const isLeftOut = (annotation, subtype) => {
  const flags = entryOf(annotation, 'F');
  const isScreenButton =
    hasFlag(inheritedOf(annotation, 'Ff'), FLAGS.pushButton) &&
    !hasFlag(flags, FLAGS.print);
  return (
    ['/Link', '/Popup'].includes(subtype) ||
    !entryOf(annotation, 'Rect') ||
    hasFlag(flags, FLAGS.hidden) ||
    (hasFlag(flags, FLAGS.noView) && !hasFlag(flags, FLAGS.print)) ||
    isScreenButton
  );
};

const appearanceOf = annotation => {
  const normal = entryOf(entryOf(annotation, 'AP'), 'N');
  const state = entryOf(annotation, 'AS') ?? inheritedOf(annotation, 'V');
  const chosen = normal instanceof PDFDict ? normal.lookup(state) : normal;
  return chosen instanceof PDFStream && entryOf(chosen, 'BBox') ? chosen : null;
};

const lacksItsValue = (widget, appearance, looksAreStale) => {
  const type = String(inheritedOf(widget, 'FT'));
  if (type === '/Sig' || NO_VALUE.test(inheritedOf(widget, 'V') ?? '')) {
    return false;
  }
  return (
    !appearance ||
    (type !== '/Btn' &&
      (looksAreStale || !SHOWS_TEXT.test(contentOf(appearance))))
  );
};

const within = (sheet, ...operators) =>
  sheet.pushOperators(pushGraphicsState(), ...operators, popGraphicsState());

/** Fits an appearance to its rectangle, as ISO 32000 lays down in 12.5.5. */
const paint = (sheet, appearance, {x, y, w, h}) => {
  const matrix = numbersOf(entryOf(appearance, 'Matrix'));
  const drawn = boxAround(
    cornersOf(entryOf(appearance, 'BBox').asRectangle()).map(corner =>
      transform(matrix.length ? matrix : IDENTITY, corner),
    ),
  );
  if (drawn.w && drawn.h && w && h) {
    const [a, d] = [w / drawn.w, h / drawn.h];
    appearance.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
    const ref = sheet.doc.context.register(appearance);
    within(
      sheet,
      concatTransformationMatrix(a, 0, 0, d, x - a * drawn.x, y - d * drawn.y),
      drawObject(sheet.node.newXObject('Field', ref)),
    );
  }
};

const paintBorder = (sheet, widget, {x, y, w, h}) => {
  if (numbersOf(entryOf(entryOf(widget, 'MK'), 'BC')).length) {
    const underlined = String(entryOf(entryOf(widget, 'BS'), 'S')) === '/U';
    within(sheet, rectangle(x, y, w, underlined ? 0 : h), stroke());
  }
};

/**
 * Paints the original's fields and annotations onto the copied `sheet`. It gives
 * the rectangles of fields whose value has no appearance that can be trusted.
 */
export const flattenAnnotations = (sheet, annotations, copier, stale) => {
  const unpainted = [];
  for (const annotation of annotations) {
    const subtype = String(entryOf(annotation, 'Subtype'));
    if (isLeftOut(annotation, subtype)) {
      continue;
    }
    const isWidget = subtype === '/Widget';
    const box = boxAround(cornersOf(entryOf(annotation, 'Rect').asRectangle()));
    const appearance = appearanceOf(annotation);
    if (isWidget && lacksItsValue(annotation, appearance, stale)) {
      paintBorder(sheet, annotation, box);
      unpainted.push(box);
    } else if (appearance && !['/Text', '/FileAttachment'].includes(subtype)) {
      paint(sheet, copier.copy(appearance), box);
    } else if (isWidget) {
      paintBorder(sheet, annotation, box);
    } else {
      const note = copier.copy(keepOnly(annotation, NOTE_ENTRIES));
      sheet.node.addAnnot(sheet.doc.context.register(note));
    }
  }
  return unpainted;
};
