import { HOUR, MINUTE, WarningReportSchema } from '@weather/core';
import * as v from 'valibot';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { hang, refuse, startProviderApp } from '../../../test/weather/provider-app';
import { NEW_YORK, OSLO, TOKYO, TORONTO, TROMSO } from '../../../test/weather/towns';
import { kindOfName } from './sources/kinds';

let app;
const inHours = (hours) => new Date(app.clock.now() + hours * HOUR).toISOString();
const report = async (position) => v.parse(WarningReportSchema, await app.read('warnings', position));
const events = async (position) => (await report(position)).warnings.map((warning) => warning.event);

beforeAll(async () => {
  app = await startProviderApp({ time: '2027-01-01' });
});
afterAll(() => app.close());
beforeEach(() => app.startAfresh());

test('a place with no feed is not covered', async () => {
  expect(await report(TOKYO)).toMatchObject({ covered: false, warnings: [] });
});

describe('the United States', () => {
  function issue(...alerts) {
    const times = { sent: inHours(-1), effective: inHours(-1), expires: inHours(2), ends: inHours(9) };
    const usual = { status: 'Actual', messageType: 'Alert', severity: 'Severe', event: 'Blizzard Warning', ...times };
    app.answers.nws = () => ({
      features: alerts.map((alert, id) => ({ properties: { id: `urn:${id}`, ...usual, ...alert } })),
    });
  }

  test("a warning keeps its issuer's text, drops a link that is a script, and has the place's own times", async () => {
    issue({ description: '<b>Snow</b> & wind', senderName: 'NWS Upton NY', web: 'javascript:alert(1)' });
    const { covered, warnings } = await report(NEW_YORK);
    expect(covered).toBe(true);
    expect(warnings).toMatchObject([
      { kind: 'snow', severity: 'severe', description: '<b>Snow</b> & wind', issuer: 'NWS Upton NY', url: null },
    ]);
    expect(warnings[0].endsAt).toMatch(/T(14:20:00-05|15:20:00-04):00$/);
  });

  test('tests, cancellations and repeats are left out, and the gravest comes first', async () => {
    issue(
      { event: 'Wind Advisory', severity: 'Minor' },
      {},
      {},
      { event: 'Drill', status: 'Test' },
      { event: 'Withdrawn', messageType: 'Cancel' },
      { event: 'Upgraded', parameters: { VTEC: ['/O.UPG.KOKX.WS.A.0001.270111T0000Z-270112T0000Z/'] } },
    );
    expect(await events(NEW_YORK)).toEqual(['Blizzard Warning', 'Wind Advisory']);
  });

  test('a warning goes when it ends, from the cached copy too', async () => {
    issue({ ends: inHours(1 / 60) });
    expect(await events(NEW_YORK)).toHaveLength(1);
    app.clock.advance(MINUTE);
    expect(await events(NEW_YORK)).toEqual([]);
    expect(app.requestsTo('nws')).toHaveLength(1);
  });

  test('an unreadable message hides no other, and rules out an all-clear', async () => {
    issue({}, { event: null });
    expect(await report(NEW_YORK)).toMatchObject({ covered: false, warnings: [{ event: 'Blizzard Warning' }] });
  });

  test.each([
    ['fails', refuse(500)],
    ['hangs', hang],
    ['sends something else', () => ({ title: 'Unexpected problem' })],
  ])('when the feed %s, an earlier all-clear is not repeated', async (_, fault) => {
    issue();
    expect(await report(NEW_YORK)).toMatchObject({ covered: true, warnings: [] });
    app.answers.nws = fault;
    app.clock.advance(4 * MINUTE);
    expect((await app.ask('warnings', NEW_YORK)).statusCode).toBe(503);
  });

  test('when the feed fails, an earlier warning stays', async () => {
    issue({});
    const { fetchedAt } = await report(NEW_YORK);
    app.answers.nws = refuse(500);
    app.clock.advance(HOUR);
    expect(await report(NEW_YORK)).toMatchObject({ covered: false, fetchedAt, warnings: [{ kind: 'snow' }] });
  });

  test('neither a point that the service disowns nor the open sea is covered', async () => {
    issue();
    expect((await report({ lat: 33, lon: -135 })).covered).toBe(false);
    app.answers.nws = refuse(400);
    expect((await report(NEW_YORK)).covered).toBe(false);
  });
});

test("Canada's alerts come in both its languages, without those that have ended", async () => {
  const alert = (id, properties) => ({
    id,
    properties: {
      publication_datetime: inHours(-3),
      expiration_datetime: inHours(9),
      status_en: 'issued',
      ...properties,
    },
  });
  app.answers.canada = () => ({
    features: [
      alert('1', {
        alert_name_en: 'freezing rain warning',
        alert_name_fr: 'avertissement de pluie verglaçante',
        risk_colour_en: 'orange',
      }),
      alert('2', { alert_name_en: 'fog advisory', event_end_datetime: inHours(-1) }),
      alert('3', { alert_name_en: 'wind warning', status_en: 'ended' }),
    ],
  });
  expect((await report(TORONTO)).warnings).toMatchObject([
    { event: 'Freezing rain warning', kind: 'ice', severity: 'severe', translations: [{ lang: 'fr' }] },
    { event: 'Fog advisory', severity: 'minor', endsAt: null },
  ]);
  const [west, south] = app.requestsTo('canada')[0].query.bbox.split(',').map(Math.round);
  expect([west, south]).toEqual([-79, 44]);
});

test("Norway's alerts are fetched once for the country, and apply inside their outlines on land", async () => {
  const alert = (properties) => ({
    geometry: {
      type: 'Polygon',
      coordinates: [
        [
          [10, 59],
          [12, 59],
          [12, 61],
          [10, 61],
          [10, 59],
        ],
      ],
    },
    when: { interval: [inHours(1), inHours(5)] },
    properties: { id: properties.event, status: 'Actual', awareness_level: '2; yellow; Moderate', ...properties },
  });
  app.answers.metAlerts = () => ({
    features: [
      alert({ event: 'ice', eventAwarenessName: 'Ice', awareness_type: '2; snow-ice' }),
      alert({ event: 'gale', geographicDomain: 'marine' }),
    ],
  });
  expect((await report(OSLO)).warnings).toMatchObject([{ event: 'Ice', kind: 'ice', severity: 'moderate' }]);
  expect(await report(TROMSO)).toMatchObject({ covered: true, warnings: [] });
  expect(app.requestsTo('metAlerts')).toHaveLength(1);
});

test.each([
  ['Wind Chill Advisory', 'cold'],
  ['Coastal Flood Warning', 'coast'],
  ['Freezing Fog Advisory', 'fog'],
  ['Hurricane Force Wind Warning', 'wind'],
  ['Tropical Storm Watch', 'cyclone'],
  ['Snow Squall Warning', 'snow'],
  ['Red Flag Warning', 'fire'],
  ['Special Weather Statement', 'other'],
])('a %s is of the kind %s', (event, kind) => {
  expect(kindOfName(event)).toBe(kind);
});
