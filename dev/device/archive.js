import {unzipSync, zipSync} from 'fflate';

/** Zip files over any device's `files`, so that Jest can use it too. */
export const createArchive = files => {
  const treeOf = async path => {
    const names = await files.list(path).catch(() => []);
    if (!names.length) {
      return files.read(path).catch(() => ({}));
    }
    const entries = names.map(async name => [
      name,
      await treeOf(`${path}/${name}`),
    ]);
    return Object.fromEntries(await Promise.all(entries));
  };

  return {
    zip: async (folder, target) =>
      files.write(target, zipSync(await treeOf(folder), {level: 1})),

    unpackedSize: async path => {
      let total = 0;
      unzipSync(await files.read(path), {
        filter: ({originalSize}) => {
          total += originalSize;
          return false;
        },
      });
      return total;
    },

    unzip: async (path, folder) => {
      const entries = Object.entries(unzipSync(await files.read(path)));
      for (const [name, bytes] of entries) {
        if (name.split('/').includes('..')) {
          throw new Error(`The entry ${name} lies outside the folder`);
        }
        const target = `${folder}/${name}`;
        await files.makeDir(target.slice(0, target.lastIndexOf('/')));
        if (!name.endsWith('/')) {
          await files.write(target, bytes);
        }
      }
    },
  };
};
