import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import AppError from 'utils/AppError';
import {visitCamera} from '../cameraVisit';
import {toPath} from '../fileUri';
import {fromCopy} from '../incomingFile';

// Where the picker has no name for a photo, it makes one from a UUID.
const MADE_UP_NAME = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/i;

const toIncoming = ({uri, fileName, fileSize}) =>
  fromCopy({
    path: toPath(uri),
    name: MADE_UP_NAME.test(fileName) ? null : fileName,
    size: fileSize,
  });

const translate = ({assets = [], errorCode, errorMessage}, codes) => {
  if (!errorCode) {
    return assets.map(toIncoming);
  }
  const cause = new Error(errorMessage ?? errorCode);
  // Android files a missing camera permission under "others".
  const denied = cause.message.includes('permission.CAMERA');
  const code = codes[denied ? 'permission' : errorCode];
  throw code ? new AppError(code, {cause}) : cause;
};

export const pickPhotos = async () =>
  translate(
    await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 0,
      // iOS turns RAW into JPEG for us. Android would decode a HEIC at full size.
      assetRepresentationMode: Platform.OS === 'ios' ? 'compatible' : 'current',
    }),
    {permission: 'photosDenied'},
  );

export const takePhoto = async () =>
  translate(
    await visitCamera(() =>
      launchCamera({mediaType: 'photo', presentationStyle: 'fullScreen'}),
    ),
    {permission: 'cameraDenied', camera_unavailable: 'cameraUnavailable'},
  );
