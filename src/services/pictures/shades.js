/** A small grey copy of an image: {width, height, shades}, row by row, 0 for black. */
export const readShades = async ({files, images, storage}, path, longEdge) => {
  const {decode} = await import('jpeg-js');
  const small = await storage.writing(() => images.normalize(path, {longEdge}));
  try {
    const {width, height, data} = decode(await files.read(small.path), {
      useTArray: true,
      formatAsRGBA: false,
    });
    const shades = new Uint8Array(width * height);
    for (let at = 0; at < shades.length; at++) {
      shades[at] =
        0.3 * data[3 * at] + 0.59 * data[3 * at + 1] + 0.11 * data[3 * at + 2];
    }
    return {width, height, shades};
  } finally {
    await storage.discard(small.path);
  }
};
