import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';

import sirv from 'sirv';

/** Serves a web build on a free local port. */
export async function serve(folder = join(__dirname, '../dist')) {
  const server = createServer(sirv(folder, { maxAge: 3600 })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
