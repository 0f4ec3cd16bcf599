import { ForecastSnapshotSchema, rainSoon } from '@weather/core';
import * as v from 'valibot';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { BERLIN, LONDON, NEW_YORK, OSLO, pathFor } from '../apps/server/test/weather/towns';
import { startReplayedServer } from './replayed-server';

let server;
const ask = (route, position) => fetch(server.url + pathFor(route, position));
const read = async (route, position) => (await ask(route, position)).json();

beforeEach(async () => {
  server = await startReplayedServer();
});
afterEach(() => server?.stop());

async function expectNewYorksWeekFrom(source) {
  const forecast = v.parse(ForecastSnapshotSchema, await read('forecast', NEW_YORK));
  const today = new Date(forecast.fetchedAt).toLocaleDateString('sv', { timeZone: 'America/New_York' });
  expect([forecast.source, forecast.daily[0].date]).toEqual([source, today]);
  expect(forecast.daily.map((day) => typeof day.maxC)).toEqual(Array(7).fill('number'));
}

test("the production server gives New York's week, warning, air and next two hours", async () => {
  await expectNewYorksWeekFrom('open-meteo');
  const { covered, warnings } = await read('warnings', NEW_YORK);
  expect([covered, warnings[0].event]).toEqual([true, 'Extreme Heat Warning']);
  expect([(await read('air', NEW_YORK)).scale, (await read('air', BERLIN)).scale]).toEqual(['us', 'european']);
  expect(rainSoon(await read('nowcast', NEW_YORK), Date.now()).change).toBe('dry');
});

test('London, whose feed cannot be reached, is not told that it has no warnings', async () => {
  expect((await ask('warnings', LONDON)).status).toBe(503);
});

test.each(['500', '429', 'hang', 'cut'])("with Open-Meteo's fault %s, MET Norway's forecast appears", async (fault) => {
  server.faults['open-meteo'] = fault;
  await expectNewYorksWeekFrom('met-norway');
  expect(server.output()).not.toContain('40.7');
});

test('with every provider hanging, each route gives a clear 503', async () => {
  Object.assign(server.faults, { 'open-meteo': 'hang', met: 'hang', air: 'hang', nws: 'hang' });
  const replies = await Promise.all(['forecast', 'warnings', 'air', 'nowcast'].map((route) => read(route, NEW_YORK)));
  expect(replies.map((reply) => reply.error.code)).toEqual(Array(4).fill('unavailable'));
});

test('each route is back at once after faults that come and go', async () => {
  const statusesWith = (fault) => {
    Object.assign(server.faults, { 'open-meteo': fault, met: fault, air: fault, nws: fault });
    return Promise.all(['forecast', 'warnings', 'air'].map(async (route) => (await ask(route, NEW_YORK)).status));
  };
  for (const fault of ['500', 'hang', 'cut', '500']) expect(await statusesWith(fault)).toEqual([503, 503, 503]);
  expect(await statusesWith('off')).toEqual([200, 200, 200]);
});

test("asking again and again about feeds that are down does not cost a caller New York's warning", async () => {
  for (let count = 0; count < 110; count++) await Promise.all([read('warnings', LONDON), read('warnings', OSLO)]);
  expect((await read('warnings', NEW_YORK)).warnings).not.toHaveLength(0);
});
