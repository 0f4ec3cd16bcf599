import { gunzipSync } from 'node:zlib';
import { DAY, ForecastSnapshotSchema, HOUR, MINUTE } from '@weather/core';
import * as v from 'valibot';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startTestApp } from '../../../test/test-app';
import { AMSTERDAM, pathFor } from '../../../test/weather/towns';

let app;
let source;
let year = 2030;
const ask = (position = AMSTERDAM, headers?) => app.request('GET', pathFor('forecast', position), { headers });
const read = async (position?) => (await ask(position)).json();

beforeAll(async () => {
  app = await startTestApp();
  [source] = app.adapters.forecastSources;
});
afterAll(() => app.close());
beforeEach(() => {
  source.reset();
  app.clock.set(`${++year}-05-03T10:20+02:00`);
});

test('acceptance 3: the sample forecast has force 5 for 30 km/h now, and 80% rain tomorrow', async () => {
  const forecast = await read();
  expect(v.parse(ForecastSnapshotSchema, forecast)).toEqual(forecast);
  expect(forecast).toMatchObject({
    placeId: '2759794',
    credit: { name: 'Sample data' },
    current: { windKmh: 30, beaufort: 5 },
  });
  expect(forecast.daily).toHaveLength(7);
  expect(forecast.daily[1].precipProbMax).toBe(80);
});

test('neighbours in one town share a fetch, and a mountain gets its own with its altitude', async () => {
  await Promise.all([read(), read({ lat: 52.38, lon: 4.9 })]);
  expect(source.calls).toBe(1);
  expect((await read({ lat: 45.83, lon: 6.86 })).altitudeM).toBe(120);
  expect(source.calls).toBe(2);
});

test('a forecast is fetched again after 25 minutes', async () => {
  await read();
  app.clock.advance(24 * MINUTE);
  await read();
  expect(source.calls).toBe(1);
  app.clock.advance(MINUTE);
  expect(Date.parse((await read()).fetchedAt)).toBe(app.clock.now());
});

test('an unchanged forecast is a 304, and a new one is not', async () => {
  const { headers } = await ask();
  expect(headers['cache-control']).toBe('no-cache');
  const again = await ask(AMSTERDAM, { 'if-none-match': `"other", ${headers.etag}` });
  expect([again.statusCode, again.body, again.headers.etag]).toEqual([304, '', headers.etag]);
  app.clock.advance(HOUR);
  expect((await ask(AMSTERDAM, { 'if-none-match': headers.etag })).statusCode).toBe(200);
});

test('it is sent with gzip, in under 7 kB, only to those who take that', async () => {
  const packed = await ask(AMSTERDAM, { 'accept-encoding': 'br, gzip;q=0.5' });
  expect(packed.headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'accept-encoding' });
  expect(packed.rawPayload.length).toBeLessThan(7000);
  const plain = await ask(AMSTERDAM, { 'accept-encoding': 'gzip;q=0, identity' });
  expect(plain.body).toBe(gunzipSync(packed.rawPayload).toString());
});

test('a cached forecast starts at the new day after midnight, still with seven days', async () => {
  app.clock.set(`${year}-05-03T23:50+02:00`);
  const before = await read();
  app.clock.advance(15 * MINUTE);
  const { daily, hourly, fetchedAt } = await read();
  expect([source.calls, fetchedAt]).toEqual([1, before.fetchedAt]);
  expect([daily[0].date, daily[6].date]).toEqual([`${year}-05-04`, `${year}-05-10`]);
  expect(hourly[0].time).toBe(`${year}-05-04T00:00:00+02:00`);
});

test("with no provider, the last forecast is served with its true time and the present hour's weather", async () => {
  const first = await read();
  source.fault = 'fail';
  app.clock.advance(3 * DAY);
  const old = await read();
  expect(old.fetchedAt).toBe(first.fetchedAt);
  expect(old.daily.map((day) => day.date.slice(5))).toEqual(['05-06', '05-07', '05-08', '05-09', '05-10']);
  expect(old.current.windKmh).toBe(10);
});

test('with no provider and no forecast that covers today, the answer is a clear 503', async () => {
  await read();
  source.fault = 'fail';
  app.clock.advance(9 * DAY);
  const reply = await ask();
  expect([reply.statusCode, reply.headers['retry-after'], reply.json().error.code]).toEqual([503, '30', 'unavailable']);
});

test.each(['lat=91&lon=0', 'lat=0&lon=-181', 'lat=&lon=0', 'lat=NaN&lon=0', 'lat=1', 'lat=1&lat=2&lon=0'])(
  '%s is refused without asking a provider',
  async (query) => {
    expect((await app.request('GET', `/forecast?${query}`)).statusCode).toBe(400);
    expect(source.calls).toBe(0);
  },
);

test.each([
  [90, 0],
  [-90, 180],
  [0, 0],
  [0, -180],
  [1.87, -157.43],
])('the far point %d, %d has a week', async (lat, lon) => {
  expect(v.parse(ForecastSnapshotSchema, await read({ lat, lon })).daily).toHaveLength(7);
});
