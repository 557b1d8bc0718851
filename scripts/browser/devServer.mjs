import {fileURLToPath} from 'node:url';
import {createServer} from 'vite';

/** The dev build on a free port of this computer, with no reloading. */
export const startDevServer = async () => {
  const server = await createServer({
    configFile: fileURLToPath(
      new URL('../../dev/vite.config.mjs', import.meta.url),
    ),
    logLevel: 'error',
    server: {host: '127.0.0.1', port: 0, hmr: false, watch: null},
  });
  await server.listen();
  return {url: server.resolvedUrls.local[0], close: () => server.close()};
};
