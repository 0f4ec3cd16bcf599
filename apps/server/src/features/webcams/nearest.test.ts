import { DAY, HOUR, MINUTE, WebcamSchema } from '@weather/core';
import * as v from 'valibot';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { picture, startCameras } from '../../../test/loopback-cameras';
import { startTestApp } from '../../../test/test-app';
import { realWebcams } from '../../../test/webcam-sources';

const START = Date.parse('2027-03-10T12:00:00Z');

const LABELS = [
  ['fresh', 'live', 5 * MINUTE],
  ['recent', 'stale', 40 * MINUTE],
  ['old', 'stale', 3 * HOUR],
  ['offline', 'offline', 3 * DAY],
  ['undated', 'stale', null],
  ['from1970', 'stale', null],
  ['fromTomorrow', 'stale', null],
  ['frozen', 'stale', null],
];
const USELESS = ['abandoned', 'knownCard', 'missing', 'huge', 'hugeUnzipped', 'page', 'drawing', 'empty'];
const GIVING_WAY = [...USELESS, 'old', 'offline', 'hanging', 'endless'];

let steered;
const streets = {
  ...Object.fromEntries([...LABELS.map(([kind]) => kind), ...USELESS].map((kind) => [kind, [kind]])),
  ...Object.fromEntries(GIVING_WAY.map((kind) => [`${kind} first`, [kind, 'fresh']])),
  working: ['undated', 'fresh'],
  cards: ['card', 'card', 'fresh'],
  outage: [...Array(30).fill('missing'), 'fresh'],
  crowd: ['running', 'fresh', 'fresh', 'fresh'],
  rewritten: ['rewritten', 'running'],
  unchanging: ['undated', 'running'],
  shared: ['running'],
  steered: [() => steered],
};

let app;
let cameras;
beforeAll(async () => {
  cameras = await startCameras(streets, () => app?.clock.now() ?? START);
  app = await startTestApp({ time: START, env: cameras.env, adapters: realWebcams });
});
afterAll(async () => {
  await cameras.close();
  await app.close();
});

const nearest = async (street, server = app) => (await server.request('GET', cameras.nearestPath(street))).json();
const ageOf = ({ capturedAt }) => capturedAt && app.clock.now() - Date.parse(capturedAt);

describe('at first sight', () => {
  test.concurrent.each(GIVING_WAY)('a camera that is %s gives way to the next', async (kind) => {
    expect(await nearest(`${kind} first`)).toMatchObject({ id: `${kind} first:1`, status: 'live' });
  });

  test.each(LABELS)('a lone camera that is %s is %s, under its true time or none', async (kind, status, age) => {
    const webcam = await nearest(kind);
    expect([webcam.status, ageOf(webcam)]).toEqual([status, age]);
  });

  test.each(USELESS)('a lone camera that is %s is no webcam, and its bytes are not passed on', async (kind) => {
    expect(await nearest(kind)).toBeNull();
    expect((await app.request('GET', `/webcams/image?id=${kind}:0`)).statusCode).toBe(404);
  });

  test("a webcam has its distance, its credit, its own place's clock and an address of ours", async () => {
    expect(v.parse(WebcamSchema, await nearest('fresh'))).toEqual({
      id: 'fresh:0',
      title: 'Camera 0',
      lat: 48.01,
      lon: 0,
      distanceKm: 1.11,
      credit: 'Town hall',
      capturedAt: '2027-03-10T12:55:00+01:00',
      status: 'live',
      imageUrl: expect.stringMatching(/^http:\/\/localhost:3000\/webcams\/image\?/),
    });
  });

  test('the nearest working camera is chosen, though a further one is dated', async () => {
    expect((await nearest('working')).id).toBe('working:0');
  });

  test('two cameras that send the same bytes are showing an error card', async () => {
    expect((await nearest('cards')).id).toBe('cards:2');
  });

  test('thirty dead cameras give way to one that works', async () => {
    expect((await nearest('outage')).id).toBe('outage:30');
  });

  test('a camera counts up to 50 km away and no further', async () => {
    expect((await app.request('GET', '/webcams/nearest?lat=47.57&lon=0')).json().distanceKm).toBeCloseTo(48.9, 1);
    expect((await app.request('GET', '/webcams/nearest?lat=47.55&lon=0')).json()).toBeNull();
  });
});

describe('as time passes', () => {
  test('a crowd of callers costs each of the nearest cameras one request a minute', async () => {
    const [webcam] = await Promise.all(Array.from({ length: 20 }, () => nearest('crowd')));
    await app.request('GET', webcam.imageUrl);
    app.clock.advance(MINUTE - 1000);
    await nearest('crowd');
    expect([0, 1, 2, 3].map((index) => cameras.requestsTo(`crowd:${index}`).length)).toEqual([1, 1, 1, 0]);

    app.clock.advance(1000);
    await nearest('crowd');
    expect(cameras.requestsTo('crowd:0')).toHaveLength(2);
  });

  test('a picture that comes back under a newer date gives way', async () => {
    expect((await nearest('rewritten')).id).toBe('rewritten:0');
    app.clock.advance(MINUTE);
    expect((await nearest('rewritten')).id).toBe('rewritten:1');
  });

  test('an undated picture that does not change for half an hour gives way', async () => {
    expect((await nearest('unchanging')).id).toBe('unchanging:0');
    app.clock.advance(31 * MINUTE);
    expect((await nearest('unchanging')).id).toBe('unchanging:1');
  });

  test("a new picture at the operator's same address gets a new address, and each keeps its own bytes", async () => {
    steered = { body: picture('noon'), modifiedAt: app.clock.now() - MINUTE };
    const before = await nearest('steered');
    app.clock.advance(10 * MINUTE);
    steered = { body: picture('ten past'), modifiedAt: app.clock.now() - MINUTE };
    const after = await nearest('steered');

    expect([ageOf(before), ageOf(after)]).toEqual([11 * MINUTE, MINUTE]);
    expect((await app.request('GET', after.imageUrl)).rawPayload).toEqual(picture('ten past'));
    expect((await app.request('GET', before.imageUrl)).rawPayload).toEqual(picture('noon'));
  });

  test("a second server shows the first one's picture without asking the camera again", async () => {
    const second = await startTestApp({ beside: app, env: cameras.env, adapters: realWebcams });
    const webcam = await nearest('shared');
    expect((await second.request('GET', webcam.imageUrl)).rawPayload).toEqual(picture(`shared:0 ${app.clock.now()}`));
    expect(await nearest('shared', second)).toEqual(webcam);
    expect(cameras.requestsTo('shared:0')).toHaveLength(1);
    await second.close();
  });

  test('the daily job forgets cameras that no one has asked about for two days', async () => {
    app.clock.advance(2 * DAY + MINUTE);
    await nearest('shared');
    await app.runJobs('import_webcams');
    expect(await app.db.selectFrom('webcam_sightings').select('camera_id').execute()).toEqual([
      { camera_id: 'shared:0' },
    ]);
  });
});
