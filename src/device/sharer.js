import Share from 'react-native-share';
import {toUri} from './fileUri';

export const sharer = {
  share: async (path, mime) => {
    await Share.open({url: toUri(path), type: mime, failOnCancel: false});
  },
};
