import {imageMeta} from 'image-meta';
import {decode, paint, pixelOf, savePicture} from './bitmaps';

const {floor, max, min, round} = Math;

// By EXIF orientation: whether to mirror, and the turn that follows.
const MIRRORED = [2, 4, 5, 7];
const TURNS = {3: 180, 4: 180, 5: 270, 6: 90, 7: 90, 8: 270};

const turn = (bitmap, degrees) =>
  degrees
    ? turn(
        paint(bitmap.height, bitmap.width, (x, y) =>
          pixelOf(bitmap, y, bitmap.height - 1 - x),
        ),
        degrees - 90,
      )
    : bitmap;

const onWhite = pixel => {
  const cover = pixel[3] / 255;
  return pixel.map(value => value * cover + 255 * (1 - cover));
};

/** Real pixels, for PNG and JPEG. Like a phone, it fails on what it cannot decode. */
export const createImages = files => ({
  normalize: async (path, {longEdge}) => {
    const bytes = await files.read(path);
    const stored = decode(bytes);
    const {orientation} = imageMeta(bytes);
    const mirrored = MIRRORED.includes(orientation);
    const scale = min(1, longEdge / max(stored.width, stored.height));
    const width = max(1, round(stored.width * scale));
    const height = max(1, round(stored.height * scale));
    const scaled = paint(width, height, (x, y) => {
      const column = mirrored ? width - 1 - x : x;
      return onWhite(pixelOf(stored, floor(column / scale), floor(y / scale)));
    });
    return savePicture(files, turn(scaled, TURNS[orientation]));
  },

  turn: async ({path}, degrees) =>
    savePicture(files, turn(decode(await files.read(path)), degrees)),

  crop: async (path, {x: left, y: top, width, height}) => {
    const stored = decode(await files.read(path));
    if (left + width > stored.width || top + height > stored.height) {
      throw new Error('The crop lies outside the image');
    }
    const part = paint(width, height, (x, y) =>
      pixelOf(stored, left + x, top + y),
    );
    return savePicture(files, part, 'png');
  },
});
