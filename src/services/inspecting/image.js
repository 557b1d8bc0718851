import {readImageHeader} from 'services/pictures/header';
import {fullEdgeOf} from 'services/pictures/sizes';
import AppError from 'utils/AppError';
import {MAX_MEGAPIXELS} from 'utils/limits';
import {isCutShort} from './cutShort';
import {cutIntoStrips, isVeryTall} from './strips';

const picturesOf = async (tools, path) => {
  const header = await readImageHeader(tools.files, path);
  if (header.width * header.height > MAX_MEGAPIXELS * 1e6) {
    throw new AppError('imageTooLarge');
  }
  // Of a TIFF with several pages, a phone would show only the first.
  const losesPages = header.type === 'tiff' && header.pages > 1;
  if (losesPages || (await isCutShort(tools.files, path, header.type))) {
    throw new AppError('imageUnreadable');
  }
  return tools.storage.writing(async () =>
    isVeryTall(header)
      ? cutIntoStrips(tools, path, header)
      : [await tools.images.normalize(path, {longEdge: fullEdgeOf(header)})],
  );
};

/** The upright pictures that an image file becomes. */
export const inspectImage = (tools, path) =>
  picturesOf(tools, path).catch(cause => {
    throw cause instanceof AppError
      ? cause
      : new AppError('imageUnreadable', {cause});
  });
