import {settings} from '../settings';

const UNFINISHED = 'unfinishedShare';
const MAX_TRIES = 2;

const counted = file => ({
  ...file,
  saveTo: async path => {
    const tries = JSON.parse(await settings.get(UNFINISHED))?.[file.key] ?? 0;
    if (tries >= MAX_TRIES) {
      throw new Error('The app stopped each time that it opened this file.');
    }
    await settings.set(UNFINISHED, JSON.stringify({[file.key]: tries + 1}));
    await file.saveTo(path);
  },
});

/**
 * A waiting file comes again at every start, so one that kills the app would
 * lock people out of their forms. In the end it fails like an unreadable one.
 */
export const withCrashGuard = onShare => async incoming => {
  try {
    await onShare(incoming.map(counted));
  } finally {
    await settings.set(UNFINISHED, '{}');
  }
};
