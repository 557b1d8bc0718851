import {files} from './files';
import {APP_ID} from './identity';

// A work profile puts its user number before the provider's name.
const PROVIDER = /^content:\/\/(?:\d+@)?([\w.-]+)\//;

const isOtherApps = uri => {
  const provider = PROVIDER.exec(uri)?.[1].toLowerCase();
  return Boolean(provider) && !provider.startsWith(`${APP_ID}.`);
};

/** A file that the system or a library has already copied into our sandbox. */
export const fromCopy = ({path, name = null, size = null}) => ({
  name,
  size,
  saveTo: target => files.copy(path, target),
  release: () => files.remove(path),
});

/**
 * Content that another Android app offers. We open its address with our own
 * rights, so a file path or one of our own providers could name our private data.
 */
export const fromProvider = ({uri, name = null, size = null}) => ({
  name,
  size,
  saveTo: async target => {
    if (!isOtherApps(uri)) {
      throw new Error("The address is not another app's content.");
    }
    await files.copy(uri, target);
  },
  release: async () => {},
});
