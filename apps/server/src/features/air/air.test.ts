import { AirReportSchema, HOUR } from '@weather/core';
import * as v from 'valibot';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { refuse, startProviderApp } from '../../../test/weather/provider-app';
import { openMeteoReply } from '../../../test/weather/replies';
import { BERLIN, NEW_YORK, TOKYO } from '../../../test/weather/towns';

let app;
beforeAll(async () => {
  app = await startProviderApp({ time: '2027-01-01' });
});
afterAll(() => app.close());
beforeEach(() => app.startAfresh());

test.each([
  ['Berlin', BERLIN, 'european', 31],
  ['Reykjavík', { lat: 64.14, lon: -21.9 }, 'european', 31],
  ['New York', NEW_YORK, 'us', 62],
  ['Tokyo', TOKYO, 'us', 62],
])('%s gets the scale that it uses, from the present hour on', async (_, position, scale, index) => {
  const report = v.parse(AirReportSchema, await app.read('air', position));
  expect(report).toMatchObject({ scale, credit: { name: expect.stringMatching(/CAMS.*Open-Meteo/) } });
  expect(report.hourly[0]).toMatchObject({ index, pollen: null });
  expect(Date.parse(report.hourly[0].time)).toBe(app.clock.now() - (app.clock.now() % HOUR));
});

test('pollen lists the plants that are in the air', async () => {
  app.answers.air = (query) =>
    openMeteoReply(query, app.clock.now(), (name) => ({ birch_pollen: 120, grass_pollen: 0 })[name]);
  expect((await app.read('air', BERLIN)).hourly[0].pollen).toEqual({ birch: 120 });
});

test.each([
  ['sends only nulls', (query) => openMeteoReply(query, app.clock.now(), () => null)],
  ['asks for a pause', refuse(429, { 'retry-after': '60' })],
])('when the provider %s, air is missing and the forecast is untouched', async (_, fault) => {
  app.answers.air = fault;
  expect((await app.ask('air', BERLIN)).statusCode).toBe(503);
  expect((await app.read('forecast', BERLIN)).source).toBe('open-meteo');
});
