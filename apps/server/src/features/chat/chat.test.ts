import { randomUUID } from 'node:crypto';
import { ChatReplySchema, HOUR } from '@weather/core';
import { AMSTERDAM, sampleForecast } from '@weather/core/dev';
import * as v from 'valibot';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { MONDAY } from '../../../test/sample-chat';
import { startTestApp } from '../../../test/test-app';

const app = await startTestApp({ time: MONDAY });
const {
  forecastSources: [forecastSource],
  warningSources: [warningSource],
  airSource,
  nowcastSource,
} = app.adapters;
afterAll(() => app.close());

// Whole weeks, so that it is Monday morning again and nothing is cached.
beforeEach(() => {
  app.clock.advance(2 * 7 * 24 * HOUR);
  for (const source of [forecastSource, warningSource, airSource, nowcastSource]) source.reset();
});

const post = (fields, headers = { 'x-chat-id': randomUUID() }) =>
  app.request('POST', '/chat', {
    headers,
    body: { place: AMSTERDAM, forecast: sampleForecast({ now: app.clock.now() }), ...fields },
  });
const ask = async (text, fields?) => v.parse(ChatReplySchema, (await post({ text, ...fields })).json());

test('acceptance 6: asked in Spanish about 80% tomorrow, it says in Spanish that rain is likely', async () => {
  const reply = await ask('¿Lloverá mañana?');
  expect(reply).toMatchObject({ lang: 'es', kind: 'answer', topics: ['rain'], place: AMSTERDAM });
  expect(reply.text).toContain('Es probable que llueva mañana (80%)');
  expect(reply.dates).toEqual([sampleForecast({ now: app.clock.now() }).daily[1].date]);
  expect(reply.chart.points.filter(({ highlight }) => highlight).map(({ value }) => value)).toEqual([80, 80, 80, 80]);
});

test('another town is answered from its own forecast, and the active one from the forecast that was sent', async () => {
  forecastSource.change = () => ({ tempC: 31 });
  expect((await ask('high tomorrow')).text).toBe('The high tomorrow is 15°.');
  expect(forecastSource.calls).toBe(0);
  expect(await ask('high tomorrow in Madrid')).toMatchObject({
    text: 'Madrid, Spain: The high tomorrow is 31°.',
    place: { id: '3117735' },
  });
  expect((await ask('is Madrid warmer than here tomorrow')).text).toBe(
    'Madrid is 16° warmer tomorrow: 31°, against 15° in Amsterdam.',
  );
});

test('a town whose forecast cannot be had is not called unknown, nor given other figures', async () => {
  forecastSource.fault = 'fail';
  expect(await ask('weather in Oslo')).toMatchObject({ kind: 'no_data', place: null, dates: [] });
});

test('a snapshot with only the specification’s fields is answered from what it has', async () => {
  const { placeId, fetchedAt, daily } = sampleForecast({ now: app.clock.now() });
  const days = daily.map(({ date, maxC, minC, weatherCode, precipProbMax }) => ({
    date,
    maxC,
    minC,
    weatherCode,
    precipProbMax,
  }));
  const forecast = { placeId, fetchedAt, current: { tempC: 12 }, daily: days, hourly: [] };
  expect((await ask('rain tomorrow?', { forecast })).text).toBe('Rain is likely tomorrow (80%).');
  expect((await ask('UV tomorrow?', { forecast })).kind).toBe('no_data');
});

test('a warning leads any answer about its hours, and no other', async () => {
  warningSource.warnings = [{ kind: 'wind' }];
  expect((await ask('any warnings?')).text).toMatch(
    /^Wind warning from Sample weather service, in force now and ending today at 21:00/,
  );
  expect((await ask('can I go for a run this afternoon?')).text).toMatch(
    /^Wind warning.*doesn’t look good for a run: there’s an official warning/,
  );
  expect((await ask('when can I go for a run?')).text).not.toContain('is today');
  const history = [{ role: 'user', text: 'rain on Friday?' }];
  expect((await ask('any warnings?', { history })).text).toMatch(/^Wind warning/);
  expect((await ask('rain on Friday?')).text).not.toContain('warning');
});

test('a known warning is still told while its feed is slow', async () => {
  warningSource.warnings = [{ kind: 'wind' }];
  await ask('any warnings in Lyon?');
  app.clock.advance(HOUR / 6);
  warningSource.fault = 'hang';
  expect((await ask('wind in Lyon')).text).toContain('Wind warning');
});

test('“no warnings” is said only where a feed covers the place and answers', async () => {
  expect((await ask('any warnings?')).text).toMatch(/^No official warnings/);
  const uncovered = await ask('any warnings in London?');
  expect(uncovered).toMatchObject({
    kind: 'no_data',
    text: expect.stringContaining('don’t receive official warnings'),
  });
  warningSource.fault = 'fail';
  expect((await ask('any warnings in Paris?')).text).toContain('can’t check the official warnings');
});

test('air, pollen and the next two hours come from their providers', async () => {
  nowcastSource.rainInMinutes = 30;
  expect((await ask('how is the air quality?')).text).toMatch(/^Air quality right now is fair/);
  expect((await ask('pollen today')).text).toBe('Pollen today: grass (high).');
  expect(await ask('will it rain soon?')).toMatchObject({
    text: expect.stringMatching(/^Rain should start in about \d+ minutes/),
    chart: { step: 'quarter' },
  });
  expect((await ask('pollen in Tokyo')).kind).toBe('no_data');
});

test('providers that hang hold up no answer that can do without them', async () => {
  warningSource.fault = 'hang';
  nowcastSource.fault = 'hang';
  expect((await ask('rain today in Berlin?')).text).toContain('Rain is possible today (40%)');
  expect(airSource.calls).toBe(0);
});

test.each([
  ['a device', () => ({ 'x-chat-id': 'one device' })],
  ['a caller without a chat id', () => ({})],
])('%s gets 30 questions an hour', async (_who, headers) => {
  const hello = () => post({ text: 'hello' }, headers());
  for (let count = 0; count < 30; count++) expect((await hello()).statusCode).toBe(200);
  const refused = await hello();
  expect([refused.statusCode, refused.headers['retry-after'], refused.json().error.code]).toEqual([
    429,
    '3600',
    'rate_limited',
  ]);
  expect((await post({ text: 'hello' })).statusCode).toBe(200);
  app.clock.advance(HOUR);
  expect((await hello()).statusCode).toBe(200);
});

test.each([
  [{ text: '  ' }, 'text must not be empty.'],
  [{ text: 'a'.repeat(501) }, 'text must be at most 500 characters.'],
  [{ text: 'hi', history: Array(21).fill({ role: 'user', text: 'hi' }) }, 'history must hold at most 20 messages.'],
])('a bad request is refused with its cause (%#)', async (fields, message) => {
  expect((await post(fields)).json().error).toEqual({ code: 'invalid_request', message });
});

test('no question reaches the log', async () => {
  await ask('rain in Blorpville?');
  await post({ text: `Blorpville ${'a'.repeat(500)}` });
  expect(app.logged.join()).not.toContain('Blorpville');
});
