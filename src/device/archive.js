import {getUncompressedSize, unzip, zip} from 'react-native-zip-archive';

// The library itself skips links and refuses entries that leave the folder.
export const archive = {zip, unpackedSize: getUncompressedSize, unzip};
