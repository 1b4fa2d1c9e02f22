import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

export const appDist = process.env.APP_DIST ?? 'dist';

/** Serves a browser build on this machine only. Port 0 takes any free one. */
export const serve = async (folder = appDist, port = 0) => {
  const files = sirv(folder, { single: true, dev: true, etag: true });
  const server = createServer(files).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://localhost:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
};
