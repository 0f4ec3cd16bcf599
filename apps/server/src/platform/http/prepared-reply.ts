import { hash } from 'node:crypto';
import { constants, gunzipSync, gzipSync } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';

const TAKES_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

export type PreparedReply = (request: FastifyRequest, reply: FastifyReply) => FastifyReply;

/** Serialises and compresses a reply once, for all who will ask for it. */
export function prepareReply(value: unknown): PreparedReply {
  const json = JSON.stringify(value);
  const tag = `"${hash('sha1', json, 'base64url')}"`;
  // Copied, since zlib's result holds on to its whole work buffer.
  const gzipped = Buffer.from(gzipSync(json, { level: constants.Z_BEST_COMPRESSION }));
  return sender(tag, gzipped);
}

function sender(tag: string, gzipped: Buffer): PreparedReply {
  const headers = { etag: `W/${tag}`, 'cache-control': 'no-cache', vary: 'accept-encoding' };
  // Ten times the size, and few clients need it.
  let plain: Buffer | undefined;
  return (request, reply) => {
    reply.headers(headers);
    if (request.headers['if-none-match']?.includes(tag)) return reply.code(304).send();
    reply.type('application/json; charset=utf-8');
    if (TAKES_GZIP.test(request.headers['accept-encoding'] ?? ''))
      return reply.header('content-encoding', 'gzip').send(gzipped);
    plain ??= gunzipSync(gzipped);
    return reply.send(plain);
  };
}
