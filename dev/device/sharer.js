import {files} from './files';

/** The browser's way to hand a file over is a download. */
export const sharer = {
  share: async (path, type) => {
    const link = document.createElement('a');
    link.download = path.split('/').pop();
    link.href = URL.createObjectURL(new Blob([await files.read(path)], {type}));
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
