import type { FastifyReply } from 'fastify';
import { isDatabaseAway } from '../database';

/** A refusal that the caller is told about. `code` is for programs, `message` for people. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export const invalidRequest = (message: string) => new HttpError(400, 'invalid_request', message);
export const unauthorised = () => new HttpError(401, 'unauthorised', 'This needs a valid token.');
export const notFound = (message = 'There is nothing at this address.') => new HttpError(404, 'not_found', message);
export const rateLimited = (seconds: number) => new HttpError(429, 'rate_limited', 'Busy, try shortly.', seconds);
export const unavailable = () => new HttpError(503, 'unavailable', 'This is unavailable for a moment. Try again.', 5);

/** Fastify's own refusals keep their status. Anything else is ours to fix, and is not described. */
export function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  const { statusCode = 500, message = '' } = error as { statusCode?: number; message?: string };
  if (statusCode === 413 || statusCode === 414)
    return new HttpError(statusCode, 'too_large', 'The request is too large.');
  if (statusCode === 415) return new HttpError(415, 'unsupported_type', 'This route does not take that content type.');
  if (statusCode >= 400 && statusCode < 500) return new HttpError(statusCode, 'invalid_request', message);
  if (isDatabaseAway(error)) return unavailable();
  return new HttpError(500, 'internal', 'Something went wrong on our side.');
}

export const errorBody = ({ code, message }: HttpError) => JSON.stringify({ error: { code, message } });

export function sendError(reply: FastifyReply, error: HttpError) {
  const { status, retryAfterSeconds } = error;
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  return reply
    .code(status)
    .type('application/json; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(errorBody(error));
}
