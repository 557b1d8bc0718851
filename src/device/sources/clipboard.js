import Clipboard from '@react-native-clipboard/clipboard';
import RNFS from 'react-native-fs';

// What iOS puts in place of the content when the user does not allow the paste.
const WITHHELD = '(null)';

export const paste = async () => {
  const base64 = (await Clipboard.getImage())?.split(',')[1];
  if (!base64 || base64 === WITHHELD) {
    return [];
  }
  return [
    {
      name: null,
      size: null,
      saveTo: path => RNFS.writeFile(path, base64, 'base64'),
      release: async () => {},
    },
  ];
};
