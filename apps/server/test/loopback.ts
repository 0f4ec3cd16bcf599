import { once } from 'node:events';
import { createServer } from 'node:http';

/** An HTTP server on a free loopback port. */
export async function startLoopback(handler?) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  async function close() {
    server.close().closeAllConnections();
    await once(server, 'close');
  }
  return { port, url: `http://127.0.0.1:${port}`, close };
}

export async function freePort() {
  const { port, close } = await startLoopback();
  await close();
  return port;
}
