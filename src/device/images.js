import ImageResizer from '@bam.tech/react-native-image-resizer';
import ImageEditor from '@react-native-community/image-editor';
import {toPicture, toUri} from './fileUri';

const JPEG_QUALITY = 88;

const redraw = async (path, longEdge, degrees) =>
  toPicture(
    await ImageResizer.createResizedImage(
      toUri(path),
      longEdge,
      longEdge,
      'JPEG',
      JPEG_QUALITY,
      degrees,
      null, // into the cache
      false, // without metadata
      {mode: 'contain', onlyScaleDown: true},
    ),
  );

export const images = {
  normalize: (path, {longEdge}) => redraw(path, longEdge, 0),

  turn: ({path, width, height}, degrees) =>
    redraw(path, Math.max(width, height), degrees),

  crop: async (path, {x, y, width, height}) =>
    toPicture(
      await ImageEditor.cropImage(toUri(path), {
        offset: {x, y},
        size: {width, height},
        format: 'png',
      }),
    ),
};
