import {Mutex} from 'async-mutex';
import {AppState, Linking} from 'react-native';
import RNFS from 'react-native-fs';
import {entriesOf, files} from '../files';
import {APP_GROUP} from '../identity';
import {fromCopy} from '../incomingFile';
import {withCrashGuard} from './crashGuard';

// ios/ShareExtension makes a folder for each share, with files named 0, 1, 2…
// It writes their real names last, so a folder without them is not finished.
const NAMES = 'names.json';
const ABANDONED_AFTER_MS = 60 * 60 * 1000;

const collectShare = async (folder, onShare) => {
  const namesPath = `${folder.path}/${NAMES}`;
  if (!(await files.exists(namesPath))) {
    if (Date.now() - folder.mtime > ABANDONED_AFTER_MS) {
      await files.remove(folder.path);
    }
    return;
  }

  const names = JSON.parse(await RNFS.readFile(namesPath));
  const waiting = async () =>
    (await entriesOf(folder.path)).filter(({name}) => name in names);
  const incoming = (await waiting())
    .sort((first, second) => first.name - second.name)
    .map(({name, path, size}) => ({
      ...fromCopy({path, name: names[name] || null, size}),
      key: `${folder.name}/${name}`,
    }));

  if (incoming.length) {
    await onShare(incoming);
  }
  if (!(await waiting()).length) {
    await files.remove(folder.path);
  }
};

const sharesFromExtension = async () =>
  (await entriesOf(`${await RNFS.pathForGroup(APP_GROUP)}/Shares`)).sort(
    (first, second) => first.ctime - second.ctime,
  );

// The system copies a file that is opened with Readyleaf to this folder.
const collectOpened = async onShare => {
  const opened = await entriesOf(`${RNFS.DocumentDirectoryPath}/Inbox`);
  if (opened.length) {
    await onShare(
      opened.map(file => ({
        ...fromCopy(file),
        key: `${file.name}/${file.size}/${Number(file.mtime)}`,
      })),
    );
  }
};

/**
 * iOS. Shares wait in two folders until they are released. An opened address
 * is only a reason to look there, so no sender can point us at another file.
 */
export const watchInboxFolders = onShare => {
  const deliver = withCrashGuard(onShare);
  const turns = new Mutex();
  // A share that fails waits for the next look, and holds up no other.
  const attempt = work => turns.runExclusive(work).catch(() => {});

  const collect = async () => {
    attempt(() => collectOpened(deliver));
    for (const folder of await sharesFromExtension()) {
      attempt(() => collectShare(folder, deliver));
    }
  };

  collect();
  Linking.addEventListener('url', collect);
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      collect();
    }
  });
};
