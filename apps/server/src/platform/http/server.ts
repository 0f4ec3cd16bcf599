import { MINUTE } from '@weather/core';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Clock } from '../clock';
import { createLimiter } from '../limits';
import type { Log } from '../log';
import { admitRequests } from './admission';
import { createListener, endIdleConnectionsOnClose, refuseUnreadable } from './connections';
import { sendError, toHttpError } from './errors';

interface HttpOptions {
  log: Log;
  now: Clock;
  publicUrl: string;
  /** The addresses whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
  addressLimitPerMinute: number;
}

const MOST_BODY_BYTES = 256 * 1024;
/** For each route. An outage fails every request alike, and the metrics count them all. */
const FAILURES_LOGGED_PER_MINUTE = 10;

/** On every reply. A page replaces the policy with its own. */
const securityHeaders = (publicUrl: string) => ({
  'x-content-type-options': 'nosniff',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  ...(publicUrl.startsWith('https:') && { 'strict-transport-security': 'max-age=31536000' }),
});

/** Many clients name JSON as the type of every request, with a body or without. */
function takeEmptyJsonAsNoBody(server: FastifyInstance) {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, body, done) =>
    body.length === 0 ? done(null) : parseJson(request, body.toString(), done),
  );
}

function answerFailures(server: FastifyInstance, { log, now }: HttpOptions) {
  const logged = createLimiter({ uses: FAILURES_LOGGED_PER_MINUTE, windowMs: MINUTE, now });
  server.setErrorHandler((error, request, reply) => {
    const refusal = toHttpError(error);
    const route = request.routeOptions.url;
    const isUnforeseen = refusal !== error && refusal.status >= 500;
    if (isUnforeseen && logged.spend(`${refusal.status} ${route}`) === 0)
      log.error({ err: error, route, status: refusal.status }, 'A request failed');
    return sendError(reply, refusal);
  });
}

export function createHttpServer(options: HttpOptions): FastifyInstance {
  const { now, publicUrl, trustedProxies, addressLimitPerMinute } = options;
  const headers = securityHeaders(publicUrl);
  // Fastify gets no logger, since it would write each query and caller's address.
  const server = Fastify({
    serverFactory: createListener,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: MOST_BODY_BYTES,
    return503OnClosing: false,
    clientErrorHandler: refuseUnreadable,
    frameworkErrors: (error, _request, reply) => sendError(reply.headers(headers), toHttpError(error)),
  });
  server.addHook('onRequest', (_request, reply, proceed) => {
    reply.headers(headers);
    proceed();
  });
  admitRequests(server, addressLimitPerMinute, now);
  takeEmptyJsonAsNoBody(server);
  answerFailures(server, options);
  endIdleConnectionsOnClose(server);
  return server;
}
