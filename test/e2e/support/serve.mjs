import {startDevServer} from '../../../scripts/browser/devServer.mjs';

export default async () => {
  const server = await startDevServer();
  process.env.READYLEAF_URL = server.url;
  return server.close;
};
