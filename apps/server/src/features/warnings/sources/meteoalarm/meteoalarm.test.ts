import { DAY, HOUR, MINUTE, WarningReportSchema } from '@weather/core';
import * as v from 'valibot';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { refuse, startProviderApp } from '../../../../../test/weather/provider-app';
import { AMSTERDAM, LONDON, PARIS } from '../../../../../test/weather/towns';

const MAASTRICHT = { lat: 50.85, lon: 5.69 };
const GRONINGEN = { lat: 53.22, lon: 6.57 };
const ALKMAAR = { lat: 52.63, lon: 4.75 };
const LYON = { lat: 45.75, lon: 4.85 };

const box = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];
const region = (code, ...rings) => ({ properties: { code }, geometry: { type: 'MultiPolygon', coordinates: [rings] } });
const AROUND_ALKMAAR = box(4.6, 52.55, 4.85, 52.7);
const REGIONS = [
  // Ends 600 m short of Amsterdam's own point.
  region('NL001', box(4, 52, 4.881, 53), AROUND_ALKMAAR),
  region('NL002', box(5, 50, 6, 51.5)),
  region('NL003', AROUND_ALKMAAR),
  region('FR050', box(2, 48, 3, 49)),
  region('FR101', box(4, 45, 5, 46)),
];

let app;
const inHours = (hours) => new Date(app.clock.now() + hours * HOUR).toISOString();
const report = async (position) => v.parse(WarningReportSchema, await app.read('warnings', position));
const coded = (areaDesc, value, valueName = 'EMMA_ID') => ({ areaDesc, geocode: [{ valueName, value }] });
const level = (value) => [
  { valueName: 'awareness_level', value },
  { valueName: 'awareness_type', value: '1; Wind' },
];
const info = (fields?) => ({
  language: 'en-GB',
  event: 'Severe wind warning',
  senderName: 'KNMI',
  expires: inHours(6),
  parameter: level('3; orange; Severe'),
  area: [coded('Noord-Holland', 'NL001')],
  ...fields,
});
function issue(...alerts) {
  const usual = { status: 'Actual', msgType: 'Alert', sent: inHours(-1), info: [info()] };
  app.answers.meteoAlarm = () => ({
    warnings: alerts.map((alert, index) => ({ alert: { identifier: `id.${index}`, ...usual, ...alert } })),
  });
}
const QUIET = { covered: true, warnings: [] };
const WARNED = { covered: true, warnings: [{ kind: 'wind', severity: 'severe' }] };

beforeAll(async () => {
  app = await startProviderApp({ time: '2027-01-01' });
});
afterAll(() => app.close());
beforeEach(() => {
  app.startAfresh(app.clock.now() + 400 * DAY);
  app.answers.regions = () => ({ type: 'FeatureCollection', features: REGIONS });
  app.answers.aliases = () => new Response('\ufeff"CODE","ALIAS_CODE","ALIAS_TYPE"\r\n"FR050","FR101","NUTS3"\r\n\r\n');
});

test('a warning applies in the region that it names, to its very edge, but not in a hole or elsewhere', async () => {
  issue({});
  expect(await report(AMSTERDAM)).toMatchObject(WARNED);
  expect(await report(ALKMAAR)).toMatchObject(QUIET);
  expect(await report(MAASTRICHT)).toMatchObject(QUIET);
  expect(app.requestsTo('meteoAlarm').map((request) => request.path)).toEqual(['/api/v1/warnings/feeds-netherlands']);
});

test("it carries its issuer's languages and all that MeteoAlarm's terms require", async () => {
  issue({ info: [info({ language: 'nl-NL', event: 'Zware windstoten' }), info()] });
  expect((await report(AMSTERDAM)).warnings).toMatchObject([
    {
      event: 'Severe wind warning',
      translations: [{ lang: 'nl-NL', event: 'Zware windstoten' }],
      area: 'Noord-Holland',
      issuer: 'KNMI',
      issuedAt: expect.stringMatching(/\+0[12]:00$/),
      notice: expect.stringContaining('Time delays'),
      credit: { url: 'https://www.meteoalarm.org/' },
    },
  ]);
});

test("another scheme's code is looked up as an alias, and not taken for MeteoAlarm's own", async () => {
  issue({ info: [info({ area: [coded('Paris', 'FR101', 'NUTS3')] })] });
  expect(await report(PARIS)).toMatchObject(WARNED);
  expect(await report(LYON)).toMatchObject(QUIET);
});

test('a warning that draws its own area needs no regions', async () => {
  issue({ info: [info({ area: [{ areaDesc: 'South East', polygon: ['51,-1 52,-1 52,1 51,1 51,-1'] }] })] });
  expect(await report(LONDON)).toMatchObject(WARNED);
  expect(await report({ lat: 53.48, lon: -2.24 })).toMatchObject(QUIET);
  expect(app.requestsTo('regions')).toEqual([]);
});

test('green, ended, replaced, cancelled and test messages are no warnings', async () => {
  issue(
    {},
    {},
    { msgType: 'Cancel', references: `knmi,id.0,${inHours(-1)}` },
    {
      msgType: 'Update',
      references: `knmi,id.9,${inHours(-2)} knmi,id.1,${inHours(-1)}`,
      info: [info({ responseType: ['AllClear'] })],
    },
    { info: [info({ parameter: level('1; green; Minor') })] },
    { info: [info({ expires: inHours(-1) })] },
    { status: 'Test' },
  );
  expect(await report(AMSTERDAM)).toMatchObject(QUIET);
});

test('no all-clear is given outside every region, or while any warning cannot be placed', async () => {
  issue({});
  expect((await report(GRONINGEN)).covered).toBe(false);
  app.clock.advance(HOUR);
  issue({ info: [info({ area: [coded('A new district', 'NL999')] })] });
  expect(await report(MAASTRICHT)).toMatchObject({ covered: false, warnings: [] });
});

test.each([
  ['cannot be had', refuse(404)],
  ['are cut short', () => new Response(JSON.stringify({ features: REGIONS }).slice(0, -50))],
])("when the regions %s, a warning is placed by its area's name and nobody gets an all-clear", async (_, fault) => {
  app.answers.regions = fault;
  issue({});
  expect(await report(AMSTERDAM)).toMatchObject({ ...WARNED, covered: false });
  expect(await report(MAASTRICHT)).toMatchObject({ ...QUIET, covered: false });
});

test('the job renews the countries in use for a day, and no others', async () => {
  await app.runJobs('poll_warning_feeds');
  issue();
  await report(AMSTERDAM);
  await vi.waitFor(async () => expect(await app.db.selectFrom('warning_feeds').execute()).toHaveLength(1), 10_000);

  issue({});
  for (const _ of ['first', 'second']) {
    app.clock.advance(5 * MINUTE);
    await app.runJobs('poll_warning_feeds');
  }
  expect(await report(AMSTERDAM)).toMatchObject(WARNED);
  app.clock.advance(DAY);
  await app.runJobs('poll_warning_feeds');
  expect(app.requestsTo('meteoAlarm')).toHaveLength(3);
  expect(app.requestsTo('regions')).toHaveLength(1);
});
