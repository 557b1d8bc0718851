import AppError from 'utils/AppError';
import {photograph} from './camera';
import {conditions} from './conditions';
import {incomingFrom} from './incoming';

const choose = (accept, multiple) =>
  new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, {type: 'file', accept, multiple, hidden: true});
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...input.files].map(incomingFrom));
    };
    document.body.append(input);
    input.click();
  });

const copiedImage = async () => {
  // A refusal looks like an empty clipboard, as it does on iOS.
  for (const item of await navigator.clipboard.read().catch(() => [])) {
    const type = item.types.find(name => name.startsWith('image/'));
    if (type) {
      return [incomingFrom(await item.getType(type))];
    }
  }
  return [];
};

export const sources = {
  pickFiles: () => choose('application/pdf,image/*,.heic,.heif', true),
  pickPhotos: async () => {
    if (conditions.photosDenied) {
      throw new AppError('photosDenied');
    }
    return choose('image/*,.heic,.heif', true);
  },
  scan: async () => (await photograph({several: true})).map(incomingFrom),
  takePhoto: async () => (await photograph({several: false})).map(incomingFrom),
  paste: copiedImage,
  pickArchive: () => choose('.zip', false),
};
