import {createPdfs} from 'services/pdf';
import {paint, savePicture} from './bitmaps';

// Nothing reads these pixels, and encoding a full page of them takes seconds.
const LONGEST_EDGE = 240;
const WHITE = [255, 255, 255, 255];

/** Gives a small blank picture in the shape of the page. */
export const createPdfRenderer = files => ({
  drawsFieldValues: false,

  render: async (path, pageIndex, {longEdge}) => {
    const size = await createPdfs({files}).use(path, pdf =>
      pdf.sizeOf(pageIndex),
    );
    const scale =
      Math.min(longEdge, LONGEST_EDGE) / Math.max(size.width, size.height);
    const [width, height] = [size.width, size.height].map(side =>
      Math.max(1, Math.round(side * scale)),
    );
    return savePicture(
      files,
      paint(width, height, () => WHITE),
    );
  },
});
