import { MINUTE, routes } from '@weather/core';
import type { FastifyInstance } from 'fastify';
import type { Clock } from '../clock';
import { createLimiter, networkOf } from '../limits';
import { rateLimited, sendError, unavailable } from './errors';
import { createWaitingLine } from './waiting-line';

declare module 'fastify' {
  interface FastifyRequest {
    /** The caller's network address, as a key for limits. Never stored or logged. */
    network: string;
  }
}

/** A refused probe would have a busy server restarted, or its load moved to the others. */
const isProbe = (url: string) => url === routes.health.path || url === routes.ready.path;

// Made once, since an error's stack trace costs more than the rest of a refusal.
const TOO_OFTEN = rateLimited(0);
const OVERLOADED = unavailable();

/** Refuses a caller who is past the address limit, and anyone once the line is full, before the body is read. */
export function admitRequests(server: FastifyInstance, addressLimitPerMinute: number, now: Clock) {
  const addresses = createLimiter({ uses: addressLimitPerMinute, windowMs: MINUTE, now });
  const line = createWaitingLine();

  server.server.on('connection', line.noteConnection);
  server.decorateRequest('network', '');
  server.addHook('onRequest', (request, reply, proceed) => {
    if (isProbe(request.url)) return proceed();
    request.network = networkOf(request.ip ?? '');
    const waitSeconds = addresses.spend(request.network);
    if (waitSeconds > 0) return void sendError(reply.header('retry-after', waitSeconds), TOO_OFTEN);
    if (line.isFull()) return void sendError(reply, OVERLOADED);
    line.join((isInTime) => (isInTime && !request.socket.destroyed ? proceed() : sendError(reply, OVERLOADED)));
  });
}
