import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/** A loopback relay in front of one test database, through which its connections can be cut or left unanswered. */
export async function startDatabaseRelay(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let state = 'open';

  function track(socket) {
    sockets.add(socket);
    return socket.on('error', () => {}).on('close', () => sockets.delete(socket));
  }

  const server = createServer({ noDelay: true }, (caller) => {
    track(caller);
    if (state === 'cut') caller.resetAndDestroy();
    if (state === 'open') caller.pipe(track(connect({ ...target, noDelay: true }))).pipe(caller);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  for (const name of ['host', 'port']) url.searchParams.delete(name);

  function cut() {
    state = 'cut';
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: url.href,
    cut,
    /** As when a network drops packets: neither end hears from the other again, or learns that it is gone. */
    silence() {
      state = 'silent';
      for (const socket of sockets) socket.unpipe();
    },
    /** New connections work again. Silenced ones stay so. */
    restore() {
      state = 'open';
    },
    async close() {
      cut();
      await once(server.close(), 'close');
    },
  };
}
