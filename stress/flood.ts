import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { newNetwork } from '../apps/server/test/networks';
import { eventually } from './verify';

const LAST_REPLY_WAIT_MS = 30_000;

const headOf = (path, body) =>
  `POST ${path} HTTP/1.1\r\nhost: localhost\r\nx-forwarded-for: ${newNetwork()}\r\n` +
  `content-type: application/json\r\ncontent-length: ${body.length}\r\n\r\n`;

/**
 * Posts at a fixed rate, on a new connection whenever none is free, as a proxy would. Load tools wait for each
 * reply instead, and so slow down with the server. What falls due while all connections are taken is not sent.
 */
export async function flood({ port }, { path, body, perSecond, seconds, mostConnections }) {
  const [sockets, free, replies] = [[], [], []];
  const sentAt = new Map();

  function open() {
    const socket = connect({ port, host: '127.0.0.1', noDelay: true }).on('error', () => {});
    socket.on('data', (chunk) => {
      const text = chunk.toString('latin1');
      const status = Number(/^HTTP\/1\.1 (\d+)/.exec(text)?.[1]);
      if (!status) return;
      replies.push({ status, ms: performance.now() - sentAt.get(socket), saysWhen: text.includes('retry-after: ') });
      sentAt.delete(socket);
      free.push(socket);
    });
    sockets.push(socket);
    return socket;
  }

  function send(socket) {
    sentAt.set(socket, performance.now());
    socket.cork();
    socket.write(headOf(path, body));
    socket.write(body);
    socket.uncork();
  }

  const startedAt = performance.now();
  const secondsGone = () => (performance.now() - startedAt) / 1000;
  for (let due = 0; secondsGone() < seconds; await sleep(2)) {
    const newlyDue = Math.floor(secondsGone() * perSecond) - due;
    due += newlyDue;
    for (let left = Math.min(newlyDue, mostConnections - sentAt.size); left > 0; left--) send(free.pop() ?? open());
  }
  await eventually(LAST_REPLY_WAIT_MS, () => sentAt.size === 0, 10);
  for (const socket of sockets) socket.destroy();
  return { replies, unanswered: sentAt.size, seconds: secondsGone() };
}
