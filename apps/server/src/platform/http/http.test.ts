import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { freePort } from '../../../test/loopback';
import { outcomeOf, signIn, tally } from '../../../test/sign-in';
import { startTestApp } from '../../../test/test-app';
import { createLog } from '../log';
import { serveMetrics } from './metrics-listener';
import { createHttpServer } from './server';
import { MOST_WAITING } from './waiting-line';

const JSON_TYPE = { 'content-type': 'application/json' };
const LOOPBACK = { host: '127.0.0.1', port: 0 };

let app;
let webRoot;
let origin;
let metricsPort;

beforeAll(async () => {
  webRoot = await mkdtemp(join(tmpdir(), 'weather-'));
  await writeFile(join(webRoot, 'index.html'), '<!doctype html><title>Weather</title>');
  await writeFile(join(webRoot, 'app.js.map'), '{}');
  app = await startTestApp({ webRoot, time: 0, env: { PUBLIC_URL: 'https://weather.example', TRUST_PROXY: 'none' } });
  metricsPort = await freePort();
  serveMetrics(app.server, app.metrics.registry, { ...LOOPBACK, port: metricsPort });
  origin = await app.server.listen(LOOPBACK);
});
afterAll(() => Promise.all([app.close(), rm(webRoot, { recursive: true })]));

const askMany = (count, remoteAddress) =>
  Array.from({ length: count }, () => app.request('GET', '/capabilities', { remoteAddress }).then());

describe('refusals', () => {
  test.each([
    ['an unknown route', 'GET', '/nothing', {}, 404, 'not_found'],
    ['a source map', 'GET', '/app.js.map', {}, 404, 'not_found'],
    ['a wrong method', 'PUT', '/forecast?lat=1&lon=1', {}, 405, 'method_not_allowed'],
    ['a broken escape', 'GET', '/places/%E0%A4%A', {}, 400, 'invalid_request'],
    ['a NUL in a file name', 'GET', '/%00', {}, 403, 'invalid_request'],
    ['an endless parameter', 'PUT', `/schedules/${'1'.repeat(500)}`, {}, 414, 'too_large'],
    ['broken JSON', 'POST', '/chat', { headers: JSON_TYPE, body: '{' }, 400, 'invalid_request'],
    ['a body past the limit', 'POST', '/chat', { body: { text: 'a'.repeat(300_000) } }, 413, 'too_large'],
    ['XML', 'POST', '/chat', { headers: { 'content-type': 'text/xml' }, body: '<a/>' }, 415, 'unsupported_type'],
  ])('%s is refused in the shape of the contract', async (_name, method, url, options, status, code) => {
    const response = await app.request(method, url, options);
    expect([response.statusCode, response.json()]).toEqual([status, { error: { code, message: expect.any(String) } }]);
    expect(response.headers['x-content-type-options']).toBe('nosniff');
  });

  test.each([
    ['oversized headers', `GET /health HTTP/1.1\r\nhost: a\r\ncookie: ${'a'.repeat(20_000)}\r\n\r\n`, 431, 'too_large'],
    ['what is not HTTP', 'HELO example.com\r\n', 400, 'invalid_request'],
  ])('so too %s', async (_name, bytes, status, code) => {
    const [head, body] = (await text(connect(new URL(origin).port, LOOPBACK.host).end(bytes))).split('\r\n\r\n');
    expect(head).toContain(`HTTP/1.1 ${status} `);
    expect(JSON.parse(body).error.code).toBe(code);
  });

  test('a wrong method is told the right ones', async () => {
    expect((await app.request('PUT', '/account')).headers.allow).toBe('GET, DELETE');
    expect((await app.request('GET', '/schedules/today')).headers.allow).toBe('PUT');
  });

  test('an empty body that is called JSON is no body', async () => {
    const { token } = await signIn(app);
    expect(outcomeOf(await app.request('DELETE', '/account', { token, headers: JSON_TYPE }))).toBe('ok');
    const needsBody = await app.request('POST', '/chat', { headers: JSON_TYPE });
    expect(needsBody.json().error.message).toBe('The body is missing.');
  });
});

describe('load', () => {
  test('a burst of a thousand is answered whole', async () => {
    expect(await tally(askMany(1000, '192.0.2.1'))).toEqual({ ok: 1000 });
  });

  test('whoever finds the line full is told to come back, while probes pass', async () => {
    const inLine = [...askMany(MOST_WAITING / 2, '192.0.2.2'), ...askMany(MOST_WAITING / 2, '192.0.2.3')];
    const [late, probe] = await Promise.all([...askMany(1, '192.0.2.4'), app.request('GET', '/health')]);
    expect([late.statusCode, late.headers['retry-after'], probe.statusCode]).toEqual([503, '5', 200]);
    expect(await tally(inLine)).toEqual({ ok: MOST_WAITING });
    expect(await tally(askMany(1, '192.0.2.4'))).toEqual({ ok: 1 });
  });

  test('the address limit says how long to wait, and spares probes', async () => {
    const remoteAddress = '192.0.2.5';
    const last = (await Promise.all(askMany(app.settings.ADDRESS_LIMIT_PER_MINUTE + 1, remoteAddress))).at(-1);
    expect([last.statusCode, last.headers['retry-after']]).toEqual([429, '60']);
    const probes = ['/health', '/ready'].map((path) => app.request('GET', path, { remoteAddress }));
    expect(await tally(probes)).toEqual({ ok: 2 });
  });
});

test.each([
  ['/capabilities', "default-src 'none'"],
  ['/', "default-src 'self'"],
  ['/any/page', "default-src 'self'"],
  ['/unsubscribe/broken', "form-action 'self'"],
])('%s carries the security headers, with %s', async (path, directive) => {
  const { headers } = await fetch(origin + path, { headers: { accept: 'text/html' } });
  expect(headers.get('content-security-policy')).toContain(directive);
  expect(headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
  expect(headers.get('strict-transport-security')).toBe('max-age=31536000');
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});

test('metrics count requests by route and status, on their own port, and hold nothing that a caller sent', async () => {
  for (const path of ['/places/2759794', '/places/2759794', '/forecast?lat=52.37&lon=4.89', '/reader@example.com'])
    await fetch(origin + path);
  const metrics = await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
  expect(metrics).toContain('weather_request_duration_seconds_count{route="GET /places/:id",status="200"} 2');
  expect(metrics).toContain('weather_database_up 1');
  expect(metrics).toContain('process_resident_memory_bytes');
  expect(metrics.match(/\{.*\}/g).join()).not.toMatch(/2759794|52\.37|reader|127\.0/);
  expect((await fetch(`${origin}/metrics`)).status).toBe(404);
});

test('closing finishes a request in flight, and waits for no connection that is idle or unused', async () => {
  const options = { log: createLog('silent'), now: Date.now, publicUrl: '', trustedProxies: [] };
  const server = createHttpServer({ ...options, addressLimitPerMinute: 1 });
  let heldReply;
  server.get('/slow', (_request, reply) => {
    heldReply = reply;
  });
  const url = await server.listen(LOOPBACK);
  await once(connect(new URL(url).port, LOOPBACK.host), 'connect');
  const response = fetch(`${url}/slow`);
  await vi.waitUntil(() => heldReply !== undefined, 30_000);

  const closed = server.close();
  await vi.waitUntil(() => !server.server.listening, 30_000);
  heldReply.send('finished');
  expect(await (await response).text()).toBe('finished');
  await closed;
});
