import { ForecastSnapshotSchema, rainSoon } from '@weather/core';
import * as v from 'valibot';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createTestDatabase } from '../apps/server/test/database';
import { startProductionServer } from '../apps/server/test/production-server';
import { BERLIN, LONDON, NEW_YORK, pathFor } from '../apps/server/test/weather/towns';
import { startReplay } from './reference';

let replay;
let database;
let server;
const ask = (route, position) => fetch(server.url + pathFor(route, position));
const read = async (route, position) => (await ask(route, position)).json();

beforeEach(async () => {
  [replay, database] = await Promise.all([startReplay(), createTestDatabase()]);
  server = await startProductionServer({ ...replay.env, DATABASE_URL: database.url });
});
afterEach(async () => {
  replay.close();
  await server?.stop();
  await database.drop();
});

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
  replay.faults['open-meteo'] = fault;
  await expectNewYorksWeekFrom('met-norway');
  expect(server.output()).not.toContain('40.7');
});

test('with every provider hanging, each route gives a clear 503', async () => {
  Object.assign(replay.faults, { 'open-meteo': 'hang', met: 'hang', air: 'hang', nws: 'hang' });
  const replies = await Promise.all(['forecast', 'warnings', 'air', 'nowcast'].map((route) => read(route, NEW_YORK)));
  expect(replies.map((reply) => reply.error.code)).toEqual(Array(4).fill('unavailable'));
});
