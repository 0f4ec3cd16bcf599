import { AirReportSchema, airAt, NowcastSchema, QUARTER_MS, rainSoon } from '@weather/core';
import * as v from 'valibot';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startProviderApp } from '../apps/server/test/weather/provider-app';
import { NEW_YORK } from '../apps/server/test/weather/towns';
import { instantOf, readRecording, recordingsLike } from './recordings';

let app;
beforeEach(async () => {
  app = await startProviderApp();
});
afterEach(() => app.close());

function play(provider, name) {
  const reply = readRecording(name);
  app.clock.set(instantOf(reply, reply.current.time));
  app.answers[provider] = () => reply;
  return reply;
}

test.each(recordingsLike(/^om-air-/))("%s gives the air now on the place's scale", async (name) => {
  const reply = play('air', name);
  const report = v.parse(AirReportSchema, await app.read('air', { lat: reply.latitude, lon: reply.longitude }));
  expect(report.scale).toBe(reply.timezone.startsWith('Europe') ? 'european' : 'us');
  expect(airAt(report, app.clock.now()).index).toBe(reply.current[`${report.scale}_aqi`]);
  expect(report.hourly.map((hour) => hour.index)).not.toContain(null);
});

const withQuarterHours = recordingsLike(/^om-/).filter((name) => readRecording(name).minutely_15?.time.length > 9);

test.each(withQuarterHours)('%s gives the next two hours of rain', async (name) => {
  const { minutely_15: quarters, ...reply } = play('openMeteo', name);
  const now = app.clock.now();
  const soon = rainSoon(v.parse(NowcastSchema, await app.read('nowcast', NEW_YORK)), now);
  const first = quarters.time.findIndex((label) => instantOf(reply, label) === now + QUARTER_MS);
  expect(soon.quarters.map((quarter) => quarter.precipMm)).toEqual(quarters.precipitation.slice(first, first + 8));
});
