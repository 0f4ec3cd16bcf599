import { appendFileSync } from 'node:fs';
import { HOUR, MINUTE } from '@weather/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { picture, startCameras } from '../apps/server/test/loopback-cameras';
import { startReplayedServer } from './replayed-server';

const ALONE = ['fresh', 'old', 'undated', 'frozen', 'hanging', 'endless', 'huge', 'page'];
const streets = {
  ...Object.fromEntries(ALONE.map((kind) => [kind, [kind]])),
  mixed: ['hanging', 'huge', 'page', 'card', 'card', 'old', 'abandoned', 'fresh', 'fresh'],
  thawing: ['frozen', 'rewritten', 'running'],
  blocked: Array(10).fill('hanging'),
};

let cameras;
let server;
beforeAll(async () => {
  cameras = await startCameras(streets);
  appendFileSync(cameras.env.WEBCAM_LIST, '\n{"id": "half a row"}\n');
  server = await startReplayedServer(cameras.env);
});
afterAll(async () => {
  await server.stop();
  await cameras.close();
});

const nearest = async (street) => (await fetch(server.url + cameras.nearestPath(street))).json();

test('a bad row of the list is reported with its line number', () => {
  expect(server.output()).toContain(`WEBCAM_LIST, line ${Object.values(streets).flat().length + 1}: title is missing`);
});

test.each([
  ['fresh', 'live', 5 * MINUTE],
  ['old', 'stale', 3 * HOUR],
  ['undated', 'stale', null],
  ['frozen', 'stale', null],
])('a camera that is %s is %s, under its true time or none', async (kind, status, age) => {
  const webcam = await nearest(kind);
  expect(webcam.status).toBe(status);
  const inSeconds = (time) => new Date(time).toUTCString();
  expect(webcam.capturedAt && inSeconds(webcam.capturedAt)).toBe(age && inSeconds(cameras.at - age));
  expect(Buffer.from(await (await fetch(webcam.imageUrl)).arrayBuffer())).toEqual(picture(webcam.id));
});

test.concurrent.each(['hanging', 'endless', 'huge', 'page'])('a camera that is %s is no webcam', async (kind) => {
  expect(await nearest(kind)).toBeNull();
});

test.concurrent('the nearest fresh camera is found behind every kind of broken one', async () => {
  expect(await nearest('mixed')).toMatchObject({ id: 'mixed:7', status: 'live' });
});

test.concurrent('frozen cameras give way at their second probe', async () => {
  expect(await nearest('thawing')).toMatchObject({ id: 'thawing:0', capturedAt: null });
  await new Promise((resolve) => setTimeout(resolve, MINUTE + 1000));
  expect(await nearest('thawing')).toMatchObject({ id: 'thawing:2', status: 'live' });
});

test('the forecast answers while the cameras of its place hang', async () => {
  const webcam = nearest('blocked');
  await expect.poll(() => cameras.requestsTo('blocked:0')).toHaveLength(1);
  const forecast = fetch(server.url + cameras.nearestPath('blocked').replace('/webcams/nearest', '/forecast'));
  expect(await Promise.race([webcam, forecast.then(({ status }) => status)])).toBe(200);
  expect(await webcam).toBeNull();
});
