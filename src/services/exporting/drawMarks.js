import * as lib from 'pdf-lib';
import {toUnits} from 'utils/marks/frames';
import {
  BASELINE,
  canPrint,
  LINE_HEIGHT,
  printable,
} from 'utils/marks/lettering';
import {lookOf} from 'utils/marks/looks';
import {curvesOf} from 'utils/marks/strokes';
import {shownSpaceOf, transform} from './pageSpace';

const NOTE_SIDE = 16;

const colorOf = hex =>
  lib.rgb(...[1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16) / 255));

const textOperators = ({lines, size, color}, font, fontName) => [
  lib.setFillingColor(colorOf(color)),
  lib.beginText(),
  lib.setFontAndSize(fontName, size),
  ...lines.flatMap((line, at) => [
    lib.setTextMatrix(1, 0, 0, -1, 0, size * (BASELINE + at * LINE_HEIGHT)),
    lib.showText(font.encodeText(printable(line))),
  ]),
  lib.endText(),
];

const strokeOperators = ({strokes, size, color, opacity}, {node, doc}) => [
  opacity < 1 &&
    lib.setGraphicsState(
      node.newExtGState('Marker', doc.context.obj({CA: opacity})),
    ),
  lib.setStrokingColor(colorOf(color)),
  lib.setLineWidth(size),
  lib.setLineCap(lib.LineCapStyle.Round),
  lib.setLineJoin(lib.LineJoinStyle.Round),
  ...strokes.flatMap(points => [
    lib.moveTo(...points[0]),
    ...curvesOf(points).map(curve => lib.appendBezierCurve(...curve)),
  ]),
  lib.stroke(),
];

/** A viewer shows a note in its own fonts, so this keeps what ours cannot draw. */
const addNote = ({node, doc: {context}}, mark, space) => {
  const box = toUnits(mark, space);
  const [x, y] = transform(space.matrix, [box.x, box.y]);
  const note = context.obj({
    Type: 'Annot',
    Subtype: 'Text',
    Rect: [x, y, x + NOTE_SIDE, y + NOTE_SIDE],
    Contents: lib.PDFHexString.fromText(mark.text),
  });
  node.addAnnot(context.register(note));
};

/** Writes marks into a pdf-lib page. `font` is needed only if some are text. */
export const drawMarks = (sheet, marks, font) => {
  const space = shownSpaceOf(sheet);
  const fontName = font && sheet.node.newFontDictionary(font.name, font.ref);
  for (const mark of marks) {
    const look = lookOf(mark, space);
    [
      lib.pushGraphicsState(),
      lib.concatTransformationMatrix(...space.matrix),
      lib.concatTransformationMatrix(...look.matrix),
      ...(look.lines
        ? textOperators(look, font, fontName)
        : strokeOperators(look, sheet)),
      lib.popGraphicsState(),
    ].forEach(operator => operator && sheet.pushOperators(operator));
    if (look.lines && !canPrint(mark.text)) {
      addNote(sheet, mark, space);
    }
  }
};
