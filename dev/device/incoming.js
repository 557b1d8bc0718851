import {files} from './files';

export const incomingFrom = blob => ({
  name: blob.name ?? null,
  size: blob.size,
  saveTo: path => files.write(path, blob),
  release: async () => {},
});
