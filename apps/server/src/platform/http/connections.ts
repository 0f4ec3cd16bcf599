import { createServer, type RequestListener, STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ConnectionError, FastifyInstance } from 'fastify';
import { errorBody, HttpError, invalidRequest } from './errors';

const REQUEST_DEADLINE_MS = 60_000;
/** Longer than a load balancer's usual minute, so that it never reuses a connection just as we close it. */
const IDLE_DEADLINE_MS = 72_000;
const MOST_CONNECTIONS = 10_000;
const CLOSING_SWEEP_MS = 50;

const UNREADABLE: Record<string, HttpError> = {
  HPE_HEADER_OVERFLOW: new HttpError(431, 'too_large', 'The address and headers are too large.'),
  ERR_HTTP_REQUEST_TIMEOUT: new HttpError(408, 'too_slow', 'The request took too long to arrive.'),
};

/** Fastify's own would be two for `localhost`, and it neither drains the second nor handles its errors. */
export function createListener(handler: RequestListener) {
  const listener = createServer({ requestTimeout: REQUEST_DEADLINE_MS, keepAliveTimeout: IDLE_DEADLINE_MS }, handler);
  listener.maxConnections = MOST_CONNECTIONS;
  return listener;
}

/** What Node cannot parse never becomes a request, so the reply is written straight to the socket. */
export function refuseUnreadable(error: ConnectionError, socket: Socket) {
  const refusal = UNREADABLE[error.code] ?? invalidRequest('The request is not valid HTTP.');
  const body = errorBody(refusal);
  const head = [
    `HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status]}`,
    'content-type: application/json; charset=utf-8',
    `content-length: ${body.length}`,
    'connection: close',
  ];
  if (socket.writable) socket.write([...head, '', body].join('\r\n'));
  socket.destroy();
}

/** Closing waits for every connection. Node ends only those that are between two requests at that moment. */
export function endIdleConnectionsOnClose(server: FastifyInstance) {
  const listener = server.server;
  const sockets = new Set<Socket>();
  listener.on('connection', (socket) => sockets.add(socket.once('close', () => sockets.delete(socket))));

  function sweep() {
    listener.closeIdleConnections();
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    if (sockets.size > 0) setTimeout(sweep, CLOSING_SWEEP_MS).unref();
  }
  server.addHook('preClose', async () => void setTimeout(sweep, CLOSING_SWEEP_MS).unref());
}
