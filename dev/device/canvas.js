import {v4 as uuid} from 'uuid';

export const newCanvas = (width, height) =>
  new OffscreenCanvas(
    Math.max(1, Math.round(width)),
    Math.max(1, Math.round(height)),
  ).getContext('2d', {willReadFrequently: true});

/** Writes a canvas to a temporary file, and gives that picture. */
export const savePicture = async (files, canvas, format = 'jpeg') => {
  const folder = `${files.cacheDir}/pictures`;
  const path = `${folder}/${uuid()}.${format}`;
  const type = `image/${format}`;
  await files.makeDir(folder);
  await files.write(path, await canvas.convertToBlob({type, quality: 0.85}));
  return {path, width: canvas.width, height: canvas.height};
};
