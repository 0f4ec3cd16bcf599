import type { InputOf, OutputOf, Route } from '@weather/core';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { HttpError, unauthorised } from './errors';
import { validate } from './validate';

/** Whoever holds a valid token: one device, signed in to an account or a guest. */
export interface Caller {
  deviceId: string;
  userId: string | null;
  /** When the device last proved who it is. */
  signedInAt: number;
}
export type AccountCaller = Caller & { userId: string };

/** `undefined` for a token that is not ours, has expired or has been ended. */
type Authenticate = (token: string) => Promise<Caller | undefined>;

type CallerOf<R extends Route> = R extends { access: 'anonymous' }
  ? undefined
  : R extends { access: 'device' }
    ? Caller
    : AccountCaller;

export interface Call<R extends Route> {
  params: OutputOf<R, 'params'>;
  query: OutputOf<R, 'query'>;
  body: OutputOf<R, 'body'>;
  caller: CallerOf<R>;
  network: FastifyRequest['network'];
  request: FastifyRequest;
  reply: FastifyReply;
}

/** A handler gives the route's response, or the reply once it has sent something itself. */
// biome-ignore lint/suspicious/noConfusingVoidType: a route without a response returns nothing
type Answer<R extends Route> = (R extends { response: object } ? InputOf<R, 'response'> : void) | FastifyReply;

export function createApi(server: FastifyInstance, authenticate: Authenticate) {
  async function callerOf(route: Route, request: FastifyRequest): Promise<Caller> {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = token && (await authenticate(token));
    if (!caller) throw unauthorised();
    if (route.access !== 'device' && caller.userId === null)
      throw new HttpError(403, 'account_required', 'Sign in to do this.');
    return caller;
  }

  return {
    /** For what the route table cannot say, such as how to read a body that is not JSON. */
    server,
    handle<R extends Route>(
      route: R,
      handler: (call: Call<R>) => Answer<R> | Promise<Answer<R>>,
      options?: RouteShorthandOptions,
    ) {
      server.route({
        ...options,
        method: route.method,
        url: route.path,
        async handler(request, reply) {
          reply.header('cache-control', 'no-store');
          const answer = await handler({
            caller: route.access === 'anonymous' ? undefined : await callerOf(route, request),
            params: validate(route.params, request.params),
            query: validate(route.query, request.query),
            body: validate(route.body, request.body),
            network: request.network,
            request,
            reply,
          } as Call<R>);
          if (reply.sent) return reply;
          return answer === undefined ? reply.code(204).send() : answer;
        },
      });
    },
  };
}
export type Api = ReturnType<typeof createApi>;
