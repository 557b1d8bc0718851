import {errorCodes, pick, types} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {toPath} from '../fileUri';
import {fromCopy, fromProvider} from '../incomingFile';

const toIncoming = Platform.select({
  android: fromProvider,
  ios: ({uri, name, size}) => fromCopy({path: toPath(uri), name, size}),
});

// A zip that has passed through Windows keeps the label that it got there.
const ZIP_TYPES = Platform.select({
  android: [types.zip, 'application/x-zip-compressed'],
  ios: [types.zip],
});

const choose = async options => {
  try {
    return (await pick(options)).map(toIncoming);
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw error;
  }
};

export const pickFiles = () =>
  choose({type: [types.pdf, types.images], allowMultiSelection: true});

export const pickArchive = () => choose({type: ZIP_TYPES});
