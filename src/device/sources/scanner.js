import DocumentScanner from 'react-native-document-scanner-plugin';
import AppError from 'utils/AppError';
import {visitCamera} from '../cameraVisit';
import {toPath} from '../fileUri';
import {fromCopy} from '../incomingFile';

// Every failure has one code. Only its words tell a failed write from a scanner that won't start.
const FAILED_WRITE = 'Unable to save scanned image';

export const scan = async () => {
  try {
    const {scannedImages = []} = await visitCamera(() =>
      DocumentScanner.scanDocument({croppedImageQuality: 95}),
    );
    return scannedImages.map(uri => fromCopy({path: toPath(uri)}));
  } catch (error) {
    throw error.message?.startsWith(FAILED_WRITE)
      ? error
      : new AppError('scannerUnavailable', {cause: error});
  }
};
