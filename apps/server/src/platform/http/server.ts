import { MINUTE } from '@weather/core';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Clock } from '../clock';
import { createLimiter, networkOf } from '../limits';
import type { Log } from '../log';
import { rateLimited, sendError, toHttpError } from './errors';

export interface HttpOptions {
  log: Log;
  now: Clock;
  /** The addresses whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
  addressLimitPerMinute: number;
}

const MOST_BODY_BYTES = 256 * 1024;
const REQUEST_DEADLINE_MS = 60_000;

export function createHttpServer({ log, now, trustedProxies, addressLimitPerMinute }: HttpOptions): FastifyInstance {
  // Fastify gets no logger, since it would write each query and caller's address.
  const server = Fastify({
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: MOST_BODY_BYTES,
    requestTimeout: REQUEST_DEADLINE_MS,
    frameworkErrors: (error, _request, reply) => sendError(reply, toHttpError(error)),
  });

  const addresses = createLimiter({ uses: addressLimitPerMinute, windowMs: MINUTE, now });
  server.addHook('onRequest', (request, reply, done) => {
    reply.header('x-content-type-options', 'nosniff');
    const wait = addresses.spend(networkOf(request.ip ?? ''));
    if (wait) sendError(reply, rateLimited(wait));
    else done();
  });

  server.setErrorHandler((error, request, reply) => {
    const refusal = toHttpError(error);
    if (refusal !== error && refusal.status >= 500)
      log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
    return sendError(reply, refusal);
  });
  return server;
}
