import {rm} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {createServer} from 'vite';

const inProject = path =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** The dev build on a free port of this computer, with no reloading. */
export const startDevServer = async () => {
  // A cache of its own is never stale, and disturbs no other running server.
  const cacheDir = inProject(`node_modules/.cache/vite-${process.pid}`);
  const server = await createServer({
    configFile: inProject('dev/vite.config.mjs'),
    cacheDir,
    logLevel: 'error',
    server: {host: '127.0.0.1', port: 0, hmr: false, watch: null},
  });
  await server.listen();

  return {
    url: server.resolvedUrls.local[0],
    close: async () => {
      await server.close();
      await rm(cacheDir, {recursive: true, force: true});
    },
  };
};
