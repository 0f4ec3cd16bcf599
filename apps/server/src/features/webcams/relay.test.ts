import { afterAll, beforeAll, expect, test } from 'vitest';
import { startLoopback } from '../../../test/loopback';
import { picture, startCameras } from '../../../test/loopback-cameras';
import { startTestApp } from '../../../test/test-app';
import { realWebcams } from '../../../test/webcam-sources';

const redirectTo = (location) => () => ({ status: 302, headers: { location } });

let app;
let cameras;
let catalogue;
let privateHost;
let privateRequests = 0;

beforeAll(async () => {
  privateHost = await startLoopback((request, response) => {
    privateRequests++;
    response.end(picture(request.url));
  });
  const byName = `http://localhost:${privateHost.port}`;
  const features = [privateHost.url, byName].map((origin, id) => ({
    geometry: { coordinates: [150 + id, -27] },
    properties: { id, description: 'Bridge', image_url: `${origin}/${id}.jpg` },
  }));
  catalogue = await startLoopback((_request, response) => response.end(JSON.stringify({ features })));
  cameras = await startCameras({
    mislabelled: [() => ({ body: picture('harbour'), headers: { 'content-type': 'text/html', 'set-cookie': 'id=1' } })],
    target: ['fresh'],
    toItself: [redirectTo('/target:0')],
    toAddress: [redirectTo(`${privateHost.url}/a.jpg`)],
    toName: [redirectTo(`${byName}/b.jpg`)],
    inCircles: [redirectTo('/inCircles:0')],
  });
  const env = { ...cameras.env, WEBCAM_OPERATORS: 'qldtraffic', WEBCAM_QLDTRAFFIC_URL: catalogue.url };
  app = await startTestApp({ env, adapters: realWebcams });
});
afterAll(() => Promise.all([app, cameras, catalogue, privateHost].map((part) => part.close())));

const nearest = async (street, options?) => (await app.request('GET', cameras.nearestPath(street), options)).json();

test('a picture is relayed under its real type, and nothing passes between caller and operator', async () => {
  const headers = { 'user-agent': 'Phone', cookie: 'mine', 'x-forwarded-for': '127.0.0.9' };
  const { imageUrl } = await nearest('mislabelled', { headers });
  const reply = await app.request('GET', imageUrl, { headers });

  expect(reply.rawPayload).toEqual(picture('harbour'));
  expect(reply.headers).toMatchObject({ 'content-type': 'image/jpeg', 'x-content-type-options': 'nosniff' });
  expect(reply.headers['cache-control']).toContain('immutable');
  expect(reply.headers['set-cookie']).toBeUndefined();
  const [asked] = cameras.requestsTo('mislabelled:0');
  expect(JSON.stringify(asked.headers)).not.toMatch(/Phone|mine|127\.0\.0\.9/);
});

test('a version that is gone gets the present picture, which must not be kept under that address', async () => {
  const reply = await app.request('GET', '/webcams/image?id=mislabelled:0&version=abc123');
  expect(reply.rawPayload).toEqual(picture('harbour'));
  expect(reply.headers['cache-control']).toBe('no-store');
});

test("a deployer's camera may redirect within its own origin, but not for ever", async () => {
  expect((await nearest('toItself')).status).toBe('live');
  expect(await nearest('inCircles')).toBeNull();
});

test.each(['toAddress', 'toName'])('a redirect %s of another private host is not followed', async (street) => {
  expect(await nearest(street)).toBeNull();
  expect(cameras.requestsTo(`${street}:0`)).toHaveLength(1);
  expect(privateRequests).toBe(0);
});

test('a private host that an imported catalogue names, by address or by name, is not reached', async () => {
  await app.runJobs('import_webcams');
  expect(await app.db.selectFrom('webcams').select('key').execute()).toHaveLength(2);
  for (const id of [0, 1]) {
    expect((await app.request('GET', `/webcams/nearest?lat=-27&lon=${150 + id}`)).json()).toBeNull();
    const { error } = (await app.request('GET', `/webcams/image?id=qldtraffic:${id}`)).json();
    expect(error.message).toBe('The webcam gives no such picture.');
  }
  expect(privateRequests).toBe(0);
});

test.each(['image', 'timelapse', 'frame'])('an address in place of an id fetches no %s', async (route) => {
  const query = new URLSearchParams({ id: `${privateHost.url}/c.jpg`, time: '2027-03-10T12:00:00Z' });
  expect((await app.request('GET', `/webcams/${route}?${query}`)).statusCode).toBe(404);
  expect(privateRequests).toBe(0);
});
