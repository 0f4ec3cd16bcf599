import { endOf, ForecastSnapshotSchema, rowsOn, startOf } from '@weather/core';
import * as v from 'valibot';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startProviderApp } from '../../../test/weather/provider-app';
import { AUCKLAND, BERLIN, KATHMANDU, LONDON, MADRID, TROMSO } from '../../../test/weather/towns';

describe.each([
  { name: 'open-meteo', provider: 'openMeteo', credit: 'Open-Meteo.com' },
  { name: 'met-norway', provider: 'metNorway', credit: 'MET Norway' },
])('every source: $name', ({ name, provider, credit }) => {
  let app;
  beforeAll(async () => {
    app = await startProviderApp({ env: { FORECAST_SOURCES: name, PROVIDER_CONTACT: 'ops@weather.test' } });
  });
  afterAll(() => app.close());

  async function forecastAt(time, position) {
    app.startAfresh(time);
    return v.parse(ForecastSnapshotSchema, await app.read('forecast', position));
  }

  test('gives a credited week in our units, in rows with no gap or overlap', async () => {
    const { current, daily, hourly, ...rest } = await forecastAt('2027-01-07T10:20Z', LONDON);
    expect(rest).toMatchObject({
      source: name,
      timezone: 'Europe/London',
      credit: { name: credit, licence: 'CC BY 4.0' },
    });
    expect(current).toMatchObject({
      tempC: 12,
      humidity: 70,
      windKmh: 18,
      beaufort: 3,
      windDirDeg: 270,
      weatherCode: 61,
    });
    expect(daily.map((day) => day.precipMm)).toEqual([7, 12, 12, 12, 12, 12, 12]);
    expect(hourly.slice(1).map(startOf)).toEqual(hourly.slice(0, -1).map(endOf));
  });

  test('is told who asks, and a position of at most four decimals', async () => {
    await forecastAt('2027-02-01T10:20Z', { lat: 45.8325671, lon: 6.8643219 });
    const [{ headers, query }] = app.requestsTo(provider);
    expect(headers['user-agent']).toBe('WeatherForecastChatbot/1.0 (ops@weather.test)');
    expect(Object.values(query)).toEqual(expect.arrayContaining(['45.83', '6.86']));
  });

  test("starts at the place's today, not that of UTC", async () => {
    const { daily } = await forecastAt('2027-06-11T20:00Z', AUCKLAND);
    expect(daily.map((day) => day.date.slice(8))).toEqual(['12', '13', '14', '15', '16', '17', '18']);
  });

  test.each([
    ['2027-03-27T10:00Z', '2027-03-28', 23, '2027-03-29T00:00:00+02:00', /T06:5\d:00\+02:00/],
    ['2027-10-30T10:00Z', '2027-10-31', 25, '2027-11-01T00:00:00+01:00', /T0(6:5|7:0)\d:00\+01:00/],
  ])('follows the clock change after %s', async (time, date, hours, nextMidnight, sunrise) => {
    const { hourly, daily } = await forecastAt(time, BERLIN);
    expect(rowsOn(hourly, date)).toHaveLength(hours);
    expect(rowsOn(hourly, daily[2].date)[0].time).toBe(nextMidnight);
    expect(new Set(daily.map((day) => day.date)).size).toBe(7);
    expect(daily[1]).toMatchObject({ precipMm: hours / 2, sunrise: expect.stringMatching(sunrise) });
  });

  test('labels hours truly in a zone of 5:45', async () => {
    const { hourly } = await forecastAt('2027-01-10T18:20Z', KATHMANDU);
    expect(hourly.slice(0, 2).map((row) => row.time)).toEqual([
      '2027-01-10T23:45:00+05:45',
      '2027-01-11T00:45:00+05:45',
    ]);
  });

  test('knows night from day by the sun, in polar day and night too', async () => {
    expect((await forecastAt('2027-06-21T02:00+02:00', MADRID)).current.isDay).toBe(false);
    const summer = await forecastAt('2027-06-21T00:30+02:00', TROMSO);
    expect(summer.current.isDay).toBe(true);
    expect(summer.daily[0]).toMatchObject({ polar: 'day', sunrise: null, sunset: null });
    const winter = await forecastAt('2027-12-21T12:00+01:00', TROMSO);
    expect([winter.current.isDay, winter.daily[1].isDay, winter.daily[0].polar]).toEqual([false, false, 'night']);
  });
});
