import { MINUTE } from '@weather/core';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startLoopback } from '../../../test/loopback';
import { startCameras } from '../../../test/loopback-cameras';
import { startTestApp } from '../../../test/test-app';
import { realWebcams } from '../../../test/webcam-sources';

let app;
let cameras;
let windy;
let answer;
let asked;

beforeAll(async () => {
  windy = await startLoopback((request, response) => {
    const nearby = new URL(request.url, windy.url).searchParams.get('nearby');
    asked.push({ nearby, key: request.headers['x-windy-api-key'] });
    const page = answer(Number(nearby.split(',')[2]));
    response.writeHead(page ? 200 : 401).end(JSON.stringify(page));
  });
  cameras = await startCameras({ town: ['running'] }, () => app?.clock.now());
  const env = { ...cameras.env, WINDY_URL: windy.url, WINDY_API_KEY: 'windy-key' };
  app = await startTestApp({ time: '2027-03-10T12:00:00Z', env, adapters: realWebcams });
});
afterAll(() => Promise.all([app, cameras, windy].map((part) => part.close())));
beforeEach(() => {
  asked = [];
  app.clock.advance(10 * MINUTE);
});

const webcam = (webcamId, latitude, { minutesOld = 3, ...changes } = {}) => ({
  webcamId,
  title: 'Square',
  status: 'active',
  lastUpdatedOn: new Date(app.clock.now() - minutesOld * MINUTE).toISOString(),
  location: { latitude, longitude: 0 },
  images: { current: { preview: `https://images.windy.com/${webcamId}.jpg?token=t` } },
  player: { day: `https://webcams.windy.com/player/${webcamId}/day` },
  urls: { detail: `https://windy.com/webcams/${webcamId}` },
  ...changes,
});
const offer = (...webcams) => {
  answer = () => ({ total: webcams.length, webcams });
};
const nearest = (lat) => app.request('GET', `/webcams/nearest?lat=${lat}&lon=0`);

test("Windy's nearest working camera is given with its own picture, page and player", async () => {
  offer(
    webcam(1, 10.3),
    webcam(2, 10.2),
    webcam(3, 10.01, { status: 'inactive' }),
    webcam(4, 10.02, { minutesOld: 300 }),
    webcam(5, 10.03, { images: { current: { preview: 'https://windy.com.example/5.jpg' } } }),
  );
  expect((await nearest(10.0012)).json()).toMatchObject({
    id: 'windy:2',
    status: 'live',
    credit: 'Webcams provided by windy.com',
    imageUrl: 'https://images.windy.com/2.jpg?token=t',
    timelapseUrl: 'https://webcams.windy.com/player/2/day',
    windy: { pageUrl: 'https://windy.com/webcams/2', width: 400 },
  });
  await nearest(10.0034);
  expect(asked).toEqual([{ nearby: '10,0,50', key: 'windy-key' }]);
});

test('where one page does not hold all its cameras, a smaller circle is asked about', async () => {
  answer = (radius) =>
    radius === 50 ? { total: 400, webcams: [webcam(1, 10.3)] } : { total: 1, webcams: [webcam(2, 10.1)] };
  expect((await nearest(10)).json().id).toBe('windy:2');
  expect(asked).toHaveLength(2);
});

test.each([
  [48.005, 'windy:1'],
  [48.02, 'town:0'],
])("the nearer of Windy's camera at %d and ours is chosen", async (latitude, id) => {
  offer(webcam(1, latitude));
  expect((await nearest(48)).json().id).toBe(id);
});

test('when Windy refuses, our own cameras serve, and elsewhere no one is told that there is none', async () => {
  answer = () => undefined;
  expect((await nearest(48)).json().id).toBe('town:0');
  expect((await nearest(10.37)).statusCode).toBe(503);
  expect(app.logged.join()).not.toMatch(/windy-key|10\.37/);
});
