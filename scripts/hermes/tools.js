import {createPdfs} from 'services/pdf';
import {createPagePictures} from 'services/pictures';
import {createStorage} from 'services/storage';
import {files} from './job';

// Drawing and OCR are native work. Here every picture is one small blank JPEG.
const blankPicture = async () => {
  const path = `${files.cacheDir}/${Math.random()}.jpg`;
  await files.write(path, await files.read('blank.jpg'));
  return {path, width: 48, height: 48};
};

const parts = {
  files,
  images: {normalize: blankPicture, turn: blankPicture, crop: blankPicture},
  pdfRenderer: {render: blankPicture},
  recognizer: {recognize: async () => ({lines: []})},
  storage: createStorage({files}),
  pdfs: createPdfs({files}),
};

/** What the services need of the device and of each other. */
export const tools = {...parts, pagePictures: createPagePictures(parts)};
