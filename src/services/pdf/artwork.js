import {AnnotationMode, OPS} from 'unpdf/pdfjs';

// An image fills the unit square. Text and paths are never drawn at a scale
// where that square takes this many square points.
const SMALLEST_IMAGE = 400;

const areaScaleOf = matrix =>
  matrix ? Math.abs(matrix[0] * matrix[3] - matrix[1] * matrix[2]) : 1;

/**
 * Gives `imageShare`, how much of the page images cover, and `pathSize`, how
 * many numbers its paths take. PDF.js lists an image only once it has decoded
 * it, which takes seconds on a phone, so we go by the room that is made for it.
 */
export const measureArtwork = async page => {
  const {fnArray, argsArray} = await page.getOperatorList({
    annotationMode: AnnotationMode.DISABLE,
  });
  const [x0, y0, x1, y1] = page.view;
  const saved = [];
  let scale = 1;
  let room = 0;
  let imageArea = 0;
  let pathSize = 0;

  fnArray.forEach((operator, index) => {
    const args = argsArray[index];
    switch (operator) {
      case OPS.save:
        saved.push(scale);
        break;
      case OPS.paintFormXObjectBegin:
        saved.push(scale);
        scale *= areaScaleOf(args[0]);
        room = Math.max(room, scale);
        break;
      case OPS.transform:
        scale *= areaScaleOf(args);
        room = Math.max(room, scale);
        break;
      case OPS.restore:
      case OPS.paintFormXObjectEnd:
        imageArea += room >= SMALLEST_IMAGE ? room : 0;
        room = 0;
        scale = saved.pop() ?? 1;
        break;
      case OPS.constructPath:
        pathSize += args[1][0]?.length ?? 0;
        break;
    }
  });
  return {imageShare: (imageArea + room) / ((x1 - x0) * (y1 - y0)), pathSize};
};
