import { MINUTE } from '@weather/core';
import fc from 'fast-check';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { startTestApp } from '../../../test/test-app';
import { hears, speechLikeWav, startWhisper } from '../../../test/whisper';
import { DEADLINE_MS, realTranscriber } from '.';
import { MOST_CLIP_BYTES } from './clip';

const WAV = speechLikeWav(1);
const adapters = ({ settings, log }) => ({ transcriber: realTranscriber(settings, log) });
const beginning = (bytes) => Buffer.concat([Buffer.from(bytes, 'latin1'), Buffer.alloc(200)]);
const never = () => new Promise(() => {});
const eventually = (check) => vi.waitFor(check, { timeout: 10_000, interval: 5 });

let app;
let whisper;

beforeAll(async () => {
  whisper = await startWhisper();
  const env = { TRANSCRIBER_URL: whisper.url, TRANSCRIBER_CONCURRENCY: '1' };
  app = await startTestApp({ time: '2027-01-11T13:00Z', env, adapters });
});
afterAll(() => Promise.all([app.close(), whisper.close()]));

beforeEach(() => {
  Object.assign(whisper, { answer: hears(' Will it rain tomorrow?\n'), calls: [], abandoned: 0 });
  app.clock.advance(MINUTE);
});
afterEach(() => vi.useRealTimers());

const post = async (body = WAV, { type = 'audio/wav', query = '', ...rest } = {}) =>
  app.request('POST', `/transcribe${query}`, { body, headers: { 'content-type': type }, ...rest });

const outcomeOf = (response) => [response.statusCode, response.json().error?.code];

test('a clip reaches the transcriber whole, with no language assumed', async () => {
  expect((await post(WAV, { query: '?lang=es' })).json()).toEqual({ text: 'Will it rain tomorrow?', lang: 'en' });
  const [{ file, ...fields }] = whisper.calls;
  expect(fields).toEqual({ model: 'whisper-1', response_format: 'verbose_json' });
  expect(WAV.equals(Buffer.from(await file.arrayBuffer()))).toBe(true);
});

test.each([
  ['Chrome', 'audio/webm;codecs=opus', '\x1aE\xdf\xa3\x87\x42\x82\x84webm', 'clip.webm'],
  ['Firefox', 'audio/ogg; codecs=opus', `OggS${'\0'.repeat(24)}OpusHead`, 'clip.ogg'],
  ['Safari', 'audio/mp4', '\0\0\0\x1cftypiso5', 'clip.m4a'],
  ['an iPhone', 'audio/x-m4a', '\0\0\0\x1cftypM4A ', 'clip.m4a'],
  ['Android', 'application/octet-stream', '\0\0\0\x18ftypmp42', 'clip.m4a'],
])('takes what %s records', async (_, type, firstBytes, name) => {
  expect((await post(beginning(firstBytes), { type })).statusCode).toBe(200);
  expect(whisper.calls[0].file.name).toBe(name);
});

test.each(['spanish', 'Spanish', 'es'])('understands the language given as %s', async (language) => {
  whisper.answer = hears('[Música] ¿Lloverá\n mañana? (viento)', language);
  expect((await post()).json()).toEqual({ text: '¿Lloverá mañana?', lang: 'es' });
});

test("tries again in the interface's language when it hears one that we lack", async () => {
  whisper.answer = ({ language }) =>
    (language === 'es' ? hears('¿Lloverá?', 'spanish') : hears('Choverá?', 'galician'))();
  expect((await post(WAV, { query: '?lang=es' })).json()).toEqual({ text: '¿Lloverá?', lang: 'es' });
});

test.each([
  ['fails', () => new Response('Oops', { status: 500 }), [502, 'transcriber_failed']],
  ['answers 200 with an error', () => Response.json({ error: 'failed to read audio' }), [502, 'transcriber_failed']],
  ['answers with a cut reply', () => new Response('{"text": "Will'), [502, 'transcriber_failed']],
  ['hears only [BLANK_AUDIO]', hears(' [BLANK_AUDIO]\n', 'nynorsk'), [422, 'no_speech']],
  ['hears only music', hears('♪ ... ♪'), [422, 'no_speech']],
])('says so when the transcriber %s', async (_, answer, outcome) => {
  whisper.answer = answer;
  expect(outcomeOf(await post())).toEqual(outcome);
  expect(whisper.calls).toHaveLength(1);
});

test('gives up on a transcriber that hangs, and frees its place', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  whisper.answer = never;
  const posted = post();
  await eventually(() => expect(whisper.calls).toHaveLength(1));
  vi.advanceTimersByTime(DEADLINE_MS);
  expect(outcomeOf(await posted)).toEqual([504, 'transcriber_timeout']);
  await eventually(() => expect(whisper.abandoned).toBe(1));
});

test('refuses what is too large, empty or not audio without calling the transcriber', async () => {
  expect(outcomeOf(await post(Buffer.concat([WAV], MOST_CLIP_BYTES + 1)))).toEqual([413, 'too_large']);
  for (const body of ['', '{"text":"hello"}', beginning('\xff\xd8\xff\xe0'), '#EXTM3U\nclip.wav'])
    expect(outcomeOf(await post(body))).toEqual([415, 'not_audio']);
  expect(whisper.calls).toEqual([]);
});

test('no damaged clip gives a 500', async () => {
  const openings = fc.constantFrom('', 'ID3', 'OggS', 'RIFF', 'PK\x03\x04', '\x1aE\xdf\xa3', '\0\0\0\x18ftyp');
  await fc.assert(
    fc.asyncProperty(openings, fc.uint8Array({ maxLength: 60 }), async (opening, rest) => {
      app.clock.advance(MINUTE);
      const { statusCode } = await post(Buffer.concat([Buffer.from(opening, 'latin1'), rest]));
      expect([200, 415]).toContain(statusCode);
    }),
  );
});

test('refuses the 21st clip in a minute from one address', async () => {
  for (let count = 0; count < 20; count++) expect((await post()).statusCode).toBe(200);
  const refused = await post();
  expect(outcomeOf(refused)).toEqual([429, 'rate_limited']);
  expect(refused.headers['retry-after']).toBe('60');
  expect((await post(WAV, { remoteAddress: '127.0.0.2' })).statusCode).toBe(200);
});

test("answers busy beyond the queue, where a newcomer goes ahead of one caller's pile", async () => {
  const waiting = [];
  whisper.answer = () => new Promise((resolve) => waiting.push(resolve));
  const answerOne = async () => (await eventually(() => waiting.pop() ?? expect.fail()))(hears('Rain?')());

  const pile = Array.from({ length: 14 }, () => post());
  expect(outcomeOf(await Promise.race(pile))).toEqual([429, 'busy']);
  await answerOne();
  await eventually(() => expect(waiting).toHaveLength(1));
  const newcomer = post(beginning('fLaC'), { remoteAddress: '127.0.0.2' });
  whisper.answer = hears('Rain?');
  await answerOne();

  await Promise.all([...pile, newcomer]);
  const order = whisper.calls.map(({ file }) => file.name);
  expect(order).toHaveLength(14);
  expect(order.slice(0, 6)).toContain('clip.flac');
});

test('asks whisper.cpp outright to detect, since it keeps the language of a failed request', async () => {
  const other = await startTestApp({ beside: app, env: { TRANSCRIBER_URL: whisper.url }, adapters });
  whisper.answer = () => Response.json({ error: 'Secret words' }, { headers: { server: 'whisper.cpp' } });
  for (const _ of [1, 2]) await other.request('POST', '/transcribe', { body: WAV });
  expect(whisper.calls.map(({ language }) => language)).toEqual([undefined, 'auto']);
  expect(other.logged.join()).toContain('The transcriber failed');
  expect(other.logged.join()).not.toMatch(/Secret|RIFF/);
  await other.close();
});

test('with no transcriber set, the capabilities and the route say so', async () => {
  const other = await startTestApp({ beside: app, adapters });
  expect((await app.request('GET', '/capabilities')).json().transcription).toBe(true);
  expect((await other.request('GET', '/capabilities')).json().transcription).toBe(false);
  expect(outcomeOf(await other.request('POST', '/transcribe', { body: WAV }))).toEqual([503, 'transcription_off']);
  await other.close();
});
