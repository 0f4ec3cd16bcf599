import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/** A loopback relay in front of a test's own server, through which connections can be cut or left unanswered. */
export async function startRelay(target) {
  const sockets = new Set();
  let state = 'open';

  function track(socket) {
    sockets.add(socket);
    return socket.on('error', () => {}).on('close', () => sockets.delete(socket));
  }

  function pass(caller) {
    const callee = track(connect({ ...target, noDelay: true }));
    caller.pipe(callee).pipe(caller);
    caller.on('error', () => state === 'silent' || callee.destroy());
  }

  const server = createServer({ noDelay: true }, (caller) => {
    track(caller);
    if (state === 'cut') caller.resetAndDestroy();
    if (state === 'open') pass(caller);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    state = 'cut';
    for (const socket of sockets) socket.destroy();
  }

  return {
    host: `127.0.0.1:${server.address().port}`,
    cut,
    /** As when a network drops packets: neither end hears from the other again. */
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

export async function startDatabaseRelay(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const relay = await startRelay(host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port });
  const url = new URL(databaseUrl);
  url.host = relay.host;
  for (const name of ['host', 'port']) url.searchParams.delete(name);
  return { ...relay, url: url.href };
}
