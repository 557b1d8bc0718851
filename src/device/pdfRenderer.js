import {Platform} from 'react-native';
import PdfThumbnail from 'react-native-pdf-thumbnail';
import {toPicture, toUri} from './fileUri';

const JPEG_QUALITY = 90;
const ANDROID_15 = 35;

export const pdfRenderer = {
  drawsFieldValues: Platform.OS === 'ios' || Platform.Version >= ANDROID_15,
  drawsTypedText: Platform.OS === 'ios',

  render: async (path, pageIndex, {longEdge}) =>
    toPicture(
      await PdfThumbnail.generate(
        toUri(path),
        pageIndex,
        JPEG_QUALITY,
        Math.round(longEdge),
      ),
    ),
};
