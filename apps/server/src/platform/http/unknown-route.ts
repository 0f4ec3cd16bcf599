import { routes } from '@weather/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { HttpError, notFound, sendError } from './errors';

function matches(pattern: string, path: string): boolean {
  const wanted = pattern.split('/');
  const given = path.split('/');
  return wanted.length === given.length && wanted.every((part, index) => part.startsWith(':') || part === given[index]);
}

/** A 405 where the route table has the address under other methods, and else a 404. */
export function refuseUnknownRoute({ url, method }: FastifyRequest, reply: FastifyReply) {
  const [path = ''] = url.split('?');
  const atPath = Object.values(routes).filter((route) => matches(route.path, path));
  const methods = new Set<string>(atPath.map((route) => route.method));
  if (methods.size === 0 || methods.has(method)) return sendError(reply, notFound());
  const allowed = [...methods].join(', ');
  reply.header('allow', allowed);
  return sendError(reply, new HttpError(405, 'method_not_allowed', `This address takes ${allowed}.`));
}
