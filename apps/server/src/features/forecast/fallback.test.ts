import { DAY, HOUR, MINUTE, rowAt } from '@weather/core';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { hang, refuse, startProviderApp } from '../../../test/weather/provider-app';
import { metNorwayReply, openMeteoReply } from '../../../test/weather/replies';
import { BERLIN, LONDON, PARIS } from '../../../test/weather/towns';

let app;
const forecast = (position = LONDON) => app.read('forecast', position);
const sourceFor = async (position?) => (await forecast(position)).source;
const openMeteoWith = (change) => (query) => openMeteoReply(query, app.clock.now(), change);

beforeAll(async () => {
  app = await startProviderApp({ time: '2027-01-01', env: { OPEN_METEO_KEY: 'paid-key' } });
});
afterAll(() => app.close());
beforeEach(() => app.startAfresh());

describe('Open-Meteo', () => {
  test('comes first, with the paid key', async () => {
    expect(await sourceFor()).toBe('open-meteo');
    expect(app.requestsTo('openMeteo')[0].query.apikey).toBe('paid-key');
    expect(app.requestsTo('metNorway')).toEqual([]);
  });

  test('has what it lists under the end of an hour moved to the row that starts it', async () => {
    const end = app.clock.now() + 220 * MINUTE;
    const dry = { weather_code: 1, precipitation: 0, precipitation_probability: 0 };
    const snowy = {
      weather_code: 73,
      precipitation: 2,
      precipitation_probability: 90,
      snowfall: 1.4,
      temperature_2m: -1,
    };
    app.answers.openMeteo = openMeteoWith((variable, at) => (at === end ? snowy : dry)[variable]);
    const { hourly } = await forecast();
    expect(rowAt(hourly, end - HOUR)).toMatchObject({
      weatherCode: 73,
      precipMm: 2,
      precipProb: 90,
      snowCm: 1.4,
      tempC: 12,
    });
    expect(rowAt(hourly, end)).toMatchObject({ weatherCode: 1, precipMm: 0, tempC: -1 });
  });

  test.each([
    ['drizzle', 51, 3],
    ['freezing drizzle', 56, 56],
  ])('has a trace of %s at a 2%% chance, code %d, shown as %d', async (_, code, shown) => {
    const trace = { weather_code: code, precipitation: 0.1, precipitation_probability: 2 };
    app.answers.openMeteo = openMeteoWith((variable) => trace[variable]);
    const { current, hourly, daily } = await forecast();
    expect([current, hourly[12], daily[0]].map((span) => span.weatherCode)).toEqual([shown, shown, shown]);
  });

  test('leaves a gap for what is null or impossible', async () => {
    const dataEnds = app.clock.now() + 5 * DAY - 6 * HOUR;
    const odd = { precipitation_probability: null, relative_humidity_2m: -999 };
    app.answers.openMeteo = openMeteoWith((variable, at) => (at > dataEnds ? null : odd[variable]));
    const { source, current, daily } = await forecast();
    expect([source, current.humidity, daily[1].precipProbMax, daily[1].humidityMean]).toEqual([
      'open-meteo',
      null,
      null,
      null,
    ]);
    expect(daily.map((day) => day.maxC)).toEqual([12, 12, 12, 12, 12, null, null]);
  });

  test.each([
    ['fails', refuse(500)],
    ['refuses', refuse(429)],
    ['hangs', hang],
    ['breaks off', () => new Response('{"hourly":{"time":[17')],
    ['sends something else', () => ({ hello: 'world' })],
    ['sends only nulls', openMeteoWith(() => null)],
    ["sends last month's weather", (query) => openMeteoReply(query, app.clock.now() - 30 * DAY)],
    ['sends too much', (query) => ({ ...openMeteoReply(query, app.clock.now()), padding: 'x'.repeat(5e6) })],
  ])('gives way to MET Norway when it %s, and is back soon after', async (_, fault) => {
    app.answers.openMeteo = fault;
    expect(await sourceFor()).toBe('met-norway');
    app.heal();
    app.clock.advance(2000);
    expect(await sourceFor(PARIS)).toBe('open-meteo');
  });

  test('is left alone for as long as its 429 asks', async () => {
    app.answers.openMeteo = refuse(429, { 'retry-after': '600' });
    await forecast();
    app.heal();
    app.clock.advance(9 * MINUTE);
    expect(await sourceFor(PARIS)).toBe('met-norway');
    app.clock.advance(MINUTE);
    expect(await sourceFor(BERLIN)).toBe('open-meteo');
  });

  test.each([
    [500, 10],
    [400, 12],
  ])('when it answers %d to twelve places, is asked %d times', async (status, times) => {
    app.answers.openMeteo = refuse(status);
    for (let lon = 0; lon < 12; lon++) {
      await forecast({ lat: -50, lon });
      app.clock.advance(200);
    }
    expect(app.requestsTo('openMeteo')).toHaveLength(times);
  });

  test('leaves neither a position nor the key in the log when it fails', async () => {
    app.answers.openMeteo = () => new Response('{"latitude":51.5085,');
    await forecast();
    const lines = app.logged.filter((line) => line.includes('A provider failed'));
    expect(lines).not.toEqual([]);
    expect(lines.join()).not.toMatch(/51\.5|paid-key/);
  });
});

describe('MET Norway', () => {
  beforeEach(() => {
    app.answers.openMeteo = refuse(500);
  });

  test('has no chance, gusts or earlier hours invented for it, and its late rows are spans', async () => {
    const { daily, hourly } = await forecast();
    expect(daily[0]).toMatchObject({ partial: true, precipProbMax: null, gustMaxKmh: null, snowCm: null });
    expect(daily[6]).toMatchObject({ partial: false, maxC: 14, minC: 9 });
    expect(hourly.at(-1)).toMatchObject({ hours: 6, precipMm: 3 });
  });

  test("keeps the day's earlier hours from its last fetch", async () => {
    await forecast();
    app.clock.advance(DAY);
    const { daily, hourly } = await forecast();
    expect([daily[0].partial, hourly[0].time.slice(11, 16)]).toEqual([false, '00:00']);
  });

  test('is not asked before its reply expires, and then only whether it has changed', async () => {
    const modified = new Date(app.clock.now()).toUTCString();
    const headers = { 'last-modified': modified, expires: new Date(app.clock.now() + 40 * MINUTE).toUTCString() };
    app.answers.metNorway = () => Response.json(metNorwayReply(app.clock.now()), { headers });
    await forecast();
    app.answers.metNorway = refuse(304);
    app.clock.advance(39 * MINUTE);
    await forecast();
    expect(app.requestsTo('metNorway')).toHaveLength(1);

    app.clock.advance(MINUTE);
    const renewed = await forecast();
    expect(app.requestsTo('metNorway')[1].headers['if-modified-since']).toBe(modified);
    expect([Date.parse(renewed.fetchedAt), renewed.daily.length]).toEqual([app.clock.now(), 7]);
  });

  test.each([
    ['fair_polartwilight', 1],
    ['heavysleet', 69],
    ['lightssnowshowersandthunder_night', 95],
    ['constructor', null],
  ])('has its symbol %s read as %s', async (symbol, code) => {
    app.answers.metNorway = () => metNorwayReply(app.clock.now(), symbol);
    expect((await forecast()).current.weatherCode).toBe(code);
  });
});
