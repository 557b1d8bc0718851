import {Mutex} from 'async-mutex';
import ReceiveSharingIntent from 'react-native-receive-sharing-intent';
import {fromProvider} from '../incomingFile';
import {collectStrandedPictures} from './strandedPictures';

const toIncoming = ({contentUri, fileName, fileSize}) =>
  fromProvider({uri: contentUri, name: fileName, size: fileSize});

/**
 * Android. The library takes the activity's intent now and on each return to
 * the front, which a share causes even when the app is in front already.
 */
export const watchIntents = onShare => {
  const turns = new Mutex();
  const deliver = incoming => turns.runExclusive(() => onShare(incoming));

  collectStrandedPictures(deliver);
  ReceiveSharingIntent.getReceivedFiles(
    items => {
      if (items.length) {
        deliver(items.filter(item => item.contentUri).map(toIncoming));
      }
    },
    () => deliver([]),
  );
};
