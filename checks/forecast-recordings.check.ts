import { dateOf, endOf, ForecastSnapshotSchema, HOUR, MINUTE, rowAt, startOf, toLocalTime } from '@weather/core';
import * as v from 'valibot';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { refuse, startProviderApp } from '../apps/server/test/weather/provider-app';
import { instantOf, readRecording, recordingsLike } from './recordings';

const IN_OUR_UNITS = {
  '°F': (f) => (f - 32) / 1.8,
  'm/s': (ms) => ms * 3.6,
  'mp/h': (mph) => mph * 1.609344,
  inch: (inch) => inch * 25.4,
};
/** Errors, a list of places with other variables, and a reply of three hours. */
const NO_FORECAST = /^om-(error|multi|enschede)/;

let app;
beforeEach(async () => {
  app = await startProviderApp();
});
afterEach(() => app.close());

async function soundForecastAt(position) {
  const packed = await app.ask('forecast', position, { headers: { 'accept-encoding': 'gzip' } });
  expect(packed.rawPayload.length).toBeLessThanOrEqual(7000);
  const forecast = v.parse(ForecastSnapshotSchema, await app.read('forecast', position));
  expect(forecast.hourly.slice(1).map(startOf)).toEqual(forecast.hourly.slice(0, -1).map(endOf));
  expect(rowAt(forecast.hourly, app.clock.now())).toBeDefined();
  for (const day of forecast.daily) expect(day.minC).toBeLessThanOrEqual(day.maxC);
  return forecast;
}

function expectSameFigure(ours, theirs, unit) {
  if (theirs === undefined || theirs === null) return expect(ours).toBeNull();
  expect(Math.abs(ours - (IN_OUR_UNITS[unit]?.(theirs) ?? theirs))).toBeLessThan(0.051);
}

function expectSameSun(day, reply) {
  const onOneClock = (label) => toLocalTime(instantOf(reply, label), reply.utc_offset_seconds / 60);
  const index = reply.daily.sunrise.findIndex((label) => dateOf(onOneClock(label)) === day.date);
  const [rise, set] = [reply.daily.sunrise[index], reply.daily.sunset[index]].map((label) => instantOf(reply, label));
  const polar = { 0: 'night', 24: 'day' }[(set - rise) / HOUR] ?? null;
  expect(day.polar).toBe(polar);
  if (polar) return;
  expect(Math.abs(Date.parse(day.sunrise) - rise)).toBeLessThanOrEqual(3 * MINUTE);
  expect(Math.abs(Date.parse(day.sunset) - set)).toBeLessThanOrEqual(3 * MINUTE);
}

test.each(recordingsLike(/^om-(?!air)/).filter((name) => !NO_FORECAST.test(name)))(
  '%s keeps its figures',
  async (name) => {
    const reply = readRecording(name);
    const { hourly, hourly_units: units } = reply;
    app.clock.set(instantOf(reply, reply.current.time));
    app.answers.openMeteo = () => reply;
    const forecast = await soundForecastAt({ lat: reply.latitude, lon: reply.longitude });

    expect(forecast.source).toBe('open-meteo');
    expect(forecast.daily).toHaveLength(name.includes('97h') ? 3 : 7);
    expect(forecast.daily[0].date).toBe(dateOf(toLocalTime(app.clock.now(), reply.utc_offset_seconds / 60)));
    expectSameFigure(forecast.current.tempC, reply.current.temperature_2m, reply.current_units.temperature_2m);
    expectSameFigure(forecast.current.windKmh, reply.current.wind_speed_10m, reply.current_units.wind_speed_10m);
    for (const row of forecast.hourly) {
      const index = hourly.time.findLastIndex((label) => instantOf(reply, label) <= startOf(row));
      expect(startOf(row) % HOUR).toBe(0);
      expectSameFigure(row.tempC, hourly.temperature_2m[index], units.temperature_2m);
      expectSameFigure(row.windKmh, hourly.wind_speed_10m?.[index], units.wind_speed_10m);
      expectSameFigure(row.precipMm, hourly.precipitation?.[index + 1], units.precipitation);
    }
    for (const day of forecast.daily) expectSameSun(day, reply);
  },
);

test.each(recordingsLike(NO_FORECAST))('%s holds no week, so the next source answers', async (name) => {
  const reply = readRecording(name);
  if (reply.current) app.clock.set(instantOf(reply, reply.current.time));
  app.answers.openMeteo = () => reply;
  expect((await app.read('forecast', { lat: 52.22, lon: 6.89 })).source).toBe('met-norway');
});

test.each(recordingsLike(/^met-/))('%s keeps its figures', async (name) => {
  const reply = readRecording(name);
  const [lon, lat] = reply.geometry.coordinates;
  app.clock.set('2026-10-12T15:25Z');
  Object.assign(app.answers, { openMeteo: refuse(500), metNorway: () => reply });
  const { daily, hourly } = await soundForecastAt({ lat, lon });

  expect(daily.map((day) => day.partial)).toEqual([true, false, false, false, false, false, false]);
  for (const day of daily) expect(day.precipProbMax !== null).toBe(name.includes('oslo'));
  for (const row of hourly) {
    const { data } = reply.properties.timeseries.find((step) => Date.parse(step.time) === startOf(row));
    expect(row.tempC).toBeCloseTo(data.instant.details.air_temperature);
    expect(row.precipMm).toBe(data[`next_${row.hours}_hours`].details.precipitation_amount);
    expect(row.weatherCode).not.toBeNull();
    expectSameFigure(row.windKmh, data.instant.details.wind_speed, 'm/s');
  }
});
