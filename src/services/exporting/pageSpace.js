import {reverseTurn} from 'utils/boxes';
import {frameOf} from 'utils/marks/frames';

/** A PDF rectangle may name any two opposite corners. */
export const boxAround = points => {
  const [xs, ys] = [0, 1].map(axis => points.map(point => point[axis]));
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return {x, y, w: Math.max(...xs) - x, h: Math.max(...ys) - y};
};

export const cornersOf = ({x, y, width, height}) => [
  [x, y],
  [x + width, y],
  [x, y + height],
  [x + width, y + height],
];

export const transform = ([a, b, c, d, e, f], [x, y]) => [
  a * x + c * y + e,
  b * x + d * y + f,
];

export const rotationOf = sheet => {
  const {angle} = sheet.getRotation();
  return angle % 90 ? 0 : ((angle % 360) + 360) % 360;
};

const visibleBoxOf = sheet => {
  const media = boxAround(cornersOf(sheet.getMediaBox()));
  const crop = boxAround(cornersOf(sheet.getCropBox()));
  const [x, y] = [Math.max(media.x, crop.x), Math.max(media.y, crop.y)];
  const w = Math.min(media.x + media.w, crop.x + crop.w) - x;
  const h = Math.min(media.y + media.h, crop.y + crop.h) - y;
  return w > 0 && h > 0 ? {x, y, w, h} : media;
};

/**
 * A pdf-lib page as viewers show it: its size, and the matrix from points
 * counted from its top left corner to the page's own coordinates.
 */
export const shownSpaceOf = sheet => {
  const {x, y, w, h} = visibleBoxOf(sheet);
  const whole = {x: 0, y: 0, w: 1, h: 1, turn: reverseTurn(rotationOf(sheet))};
  const {matrix, ...size} = frameOf(whole, {width: w, height: h});
  const [a, b, c, d, e, f] = matrix;
  return {...size, matrix: [a, -b, c, -d, x + e, y + h - f]};
};
