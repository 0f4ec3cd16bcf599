import { hash } from 'node:crypto';
import { constants } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { Packed } from '../packed';

const TAKES_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

/** Eight times the size, and few clients need them. */
const plainBodies = new LRUCache<Packed<object>, Buffer>({ max: 200, memoMethod: (packed) => packed.json() });

/** A reply that is serialised and compressed once, for all who will ask for it. */
export class PreparedReply<Value extends object> {
  readonly body: Packed<Value>;
  readonly #tag: string;
  readonly #headers: Record<string, string>;

  constructor(value: Value) {
    this.body = Packed.of(value, constants.Z_BEST_COMPRESSION);
    this.#tag = `"${hash('sha1', this.body.gzipped, 'base64url')}"`;
    this.#headers = { etag: `W/${this.#tag}`, 'cache-control': 'no-cache', vary: 'accept-encoding' };
  }

  send({ headers }: FastifyRequest, reply: FastifyReply): FastifyReply {
    reply.headers(this.#headers);
    if (headers['if-none-match']?.includes(this.#tag)) return reply.code(304).send();
    reply.type('application/json; charset=utf-8');
    if (!TAKES_GZIP.test(headers['accept-encoding'] ?? '')) return reply.send(plainBodies.memo(this.body));
    return reply.header('content-encoding', 'gzip').send(this.body.gzipped);
  }
}
