import fc from 'fast-check';
import { inputsFor } from './from-schema';

const HEADER_NAMES = [
  'authorization',
  'content-type',
  'accept-encoding',
  'if-none-match',
  'x-chat-id',
  'x-forwarded-for',
];
const HEADER_VALUES = [
  'Bearer a.b.c',
  'Bearer e30.e30.',
  'text/plain',
  'application/json; charset=utf-16',
  '*',
  '::1%',
];

const sometimes = (arbitrary) => fc.oneof({ weight: 9, arbitrary: fc.constant(undefined) }, arbitrary);
const oddHeaders = fc.dictionary(
  fc.constantFrom(...HEADER_NAMES),
  fc.oneof(fc.constantFrom(...HEADER_VALUES), fc.string()),
  {
    maxKeys: 2,
  },
);
const brokenBodies = fc.oneof(
  fc.uint8Array().map(Buffer.from),
  fc.constantFrom('', '{', '{"__proto__":{"a":1}}', '{"a":1e999}', '['.repeat(50_000) + ']'.repeat(50_000)),
);

const asText = (value) => (typeof value === 'string' ? value.toWellFormed() : (JSON.stringify(value) ?? ''));

function addressOf(route, params, query) {
  const path = route.path.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(asText(params?.[name])));
  const pairs = Object.entries(query ?? {})
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => [name, asText(item)]));
  return `${path}?${new URLSearchParams(pairs)}`;
}

/** Requests for a row of the route table. `examples` may give realistic `params`, `query`, `body` or raw `bytes`. */
export function requestsFor(route, examples = {}) {
  const part = (name) => (route[name] ? inputsFor(route[name], examples[name]) : fc.constant(undefined));
  return fc
    .record({
      params: part('params'),
      query: part('query'),
      json: part('body'),
      bytes: examples.bytes ?? sometimes(brokenBodies),
      headers: sometimes(oddHeaders),
    })
    .map(({ params, query, json, bytes, headers }) => ({
      url: addressOf(route, params, query),
      body: bytes ?? JSON.stringify(json),
      headers: { 'content-type': 'application/json', ...headers },
    }));
}
