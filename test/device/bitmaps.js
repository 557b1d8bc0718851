// A bitmap is {width, height, data}, with four bytes to a pixel.
import {Buffer} from 'node:buffer';
import jpeg from 'jpeg-js';
import {PNG} from 'pngjs';
import {v4 as uuid} from 'uuid';

/** A bitmap whose pixel at x, y is `colourAt(x, y)`: [red, green, blue, alpha]. */
export const paint = (width, height, colourAt) => {
  const data = Buffer.alloc(4 * width * height);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const colour = colourAt(x, y);
      for (let channel = 0; channel < 4; channel++) {
        data[at++] = colour[channel];
      }
    }
  }
  return {width, height, data};
};

export const pixelOf = ({width, data}, x, y) => {
  const at = 4 * (y * width + x);
  return [data[at], data[at + 1], data[at + 2], data[at + 3]];
};

export const encode = (bitmap, format) =>
  format === 'png' ? PNG.sync.write(bitmap) : jpeg.encode(bitmap, 85).data;

export const decode = bytes =>
  bytes[0] === 0x89 ? PNG.sync.read(Buffer.from(bytes)) : jpeg.decode(bytes);

/** Writes a bitmap to a temporary file, and gives that picture. */
export const savePicture = async (files, bitmap, format = 'jpg') => {
  const path = `${files.cacheDir}/${uuid()}.${format}`;
  await files.write(path, encode(bitmap, format));
  return {path, width: bitmap.width, height: bitmap.height};
};
