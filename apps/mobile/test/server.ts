import { distanceKm, routes } from '@weather/core';
import { SAMPLE_CREDIT, sampleForecast } from '@weather/core/dev';
import { fold } from '@weather/core/fold';
import { HttpResponse, http } from 'msw';
import { setupServer } from 'msw/node';
import { FAKE_ACCOUNT } from '../dev/fake-auth';
import { TOWNS } from './towns';

export const SERVER_URL = 'https://weather.test';

/** Each test starts on a Monday at 14:05 in Amsterdam. */
export const NOW = Date.parse('2027-01-11T14:05:00+01:00');

/** Answers a route with JSON, or with what a function makes of `{ request, params, query }`: JSON or a Response. */
export const reply = (route, answer) =>
  http[route.method.toLowerCase()](SERVER_URL + route.path, async ({ request, params }) => {
    const query = Object.fromEntries(new URL(request.url).searchParams);
    const body = typeof answer === 'function' ? await answer({ request, params, query }) : answer;
    return body instanceof Response ? body : HttpResponse.json(body);
  });

export const refusal = (status, code = 'failed', headers = {}) =>
  HttpResponse.json({ error: { code, message: code } }, { status, headers });

export const unreachable = () => http.all('*', () => HttpResponse.error());

function townAt({ lat, lon }) {
  const position = { lat: Number(lat), lon: Number(lon) };
  return [...TOWNS].sort((a, b) => distanceKm(a, position) - distanceKm(b, position))[0];
}

const fetchedNow = () => ({ fetchedAt: new Date().toISOString() });

export const server = setupServer(
  reply(routes.capabilities, { email: true, transcription: true, webcams: true, push: ['ios'], webPushKey: null }),
  reply(routes.forecast, ({ query }) => sampleForecast({ now: Date.now(), place: townAt(query) })),
  reply(routes.warnings, () => ({ ...fetchedNow(), covered: false, warnings: [] })),
  reply(routes.nowcast, () => ({ ...fetchedNow(), covered: false, quarters: [] })),
  reply(routes.air, () => ({ ...fetchedNow(), scale: 'european', hourly: [], credit: SAMPLE_CREDIT })),
  reply(routes.searchPlaces, ({ query }) => TOWNS.filter(({ name }) => fold(name).startsWith(fold(query.name)))),
  reply(routes.nearestPlace, ({ query }) => ({ ...townAt(query), source: 'gps' })),
  reply(routes.placeById, ({ params }) => TOWNS.find(({ id }) => id === params.id) ?? refusal(404, 'not_found')),
  reply(routes.nearestWebcam, null),
  reply(routes.schedules, []),
  reply(routes.account, FAKE_ACCOUNT),
  reply(routes.sync, async ({ request }) => ({ settings: null, ...(await request.json()) })),
  reply(routes.signOut, () => new Response(null, { status: 204 })),
);

/** Every request that the running test has made. */
export const requests = [];
server.events.on('request:start', ({ request }) => requests.push(request));

export const requestsTo = (route) =>
  requests.filter(({ method, url }) => method === route.method && new URL(url).pathname === route.path);
