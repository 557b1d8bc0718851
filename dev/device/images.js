import {filetypemime} from 'magic-bytes.js';
import {turnSize} from 'utils/boxes';
import {newCanvas, savePicture} from './canvas';

// Phones decode HEIC themselves. Chromium does not.
const decodeHeic = async blob => {
  const {default: load} = await import(
    'libheif-js/libheif-wasm/libheif-bundle.mjs'
  );
  const {HeifDecoder} = await load();
  const [image] = new HeifDecoder().decode(await blob.bytes());
  const pixels = new ImageData(image.get_width(), image.get_height());
  return createImageBitmap(
    await new Promise(resolve => image.display(pixels, resolve)),
  );
};

export const createImages = files => {
  const redraw = async (path, draw, format) => {
    const blob = await files.blob(path);
    const types = filetypemime(await blob.slice(0, 64).bytes());
    const bitmap = await (types.includes('image/heif')
      ? decodeHeic(blob)
      : createImageBitmap(blob));
    try {
      return await savePicture(files, draw(bitmap).canvas, format);
    } finally {
      bitmap.close();
    }
  };

  return {
    normalize: (path, {longEdge}) =>
      redraw(path, bitmap => {
        const longest = Math.max(bitmap.width, bitmap.height);
        const scale = Math.min(1, longEdge / longest);
        const context = newCanvas(bitmap.width * scale, bitmap.height * scale);
        const {width, height} = context.canvas;
        context.fillStyle = 'white';
        context.fillRect(0, 0, width, height);
        context.imageSmoothingQuality = 'high';
        context.drawImage(bitmap, 0, 0, width, height);
        return context;
      }),

    turn: (picture, degrees) =>
      redraw(picture.path, bitmap => {
        const {width, height} = turnSize(bitmap, degrees);
        const context = newCanvas(width, height);
        context.translate(width / 2, height / 2);
        context.rotate((degrees * Math.PI) / 180);
        context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
        return context;
      }),

    crop: (path, {x, y, width, height}) =>
      redraw(
        path,
        bitmap => {
          const context = newCanvas(width, height);
          context.drawImage(bitmap, -x, -y);
          return context;
        },
        'png',
      ),
  };
};
