// Serves the browser build on this machine only. PORT=0 takes any free port.
import { createServer } from 'node:http';
import sirv from 'sirv';

const files = sirv(process.env.APP_DIST ?? 'dist', {
  single: true,
  dev: true,
  etag: true,
});
const server = createServer(files);
server.listen(Number(process.env.PORT ?? 8081), '127.0.0.1', () => {
  console.log(`Open http://localhost:${server.address().port}`);
});
