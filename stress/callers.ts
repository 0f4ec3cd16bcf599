import { AMSTERDAM, sampleForecast } from '@weather/core/dev';
import { newNetwork } from '../apps/server/test/networks';

const PATIENCE_MS = 30_000;

let visited = 0;
/** In the open ocean, where no two positions share a town's forecast. */
export const somewhereNew = () => ({ lat: 30, lon: -(13_000 + ++visited) / 100 });

export const QUESTION = {
  text: 'Will it rain tomorrow?',
  place: AMSTERDAM,
  forecast: sampleForecast({ now: Date.now(), place: AMSTERDAM }),
};

/** One request, from a new caller unless `network` is given. With no reply, the status is `hung` or `dropped`. */
export async function call(server, method, path, { body, token, network = newNetwork(), headers } = {}) {
  const startedAt = performance.now();
  const timed = (outcome) => ({ ...outcome, ms: Math.round(performance.now() - startedAt) });
  try {
    const response = await fetch(server.url + path, {
      method,
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(PATIENCE_MS),
      headers: {
        'content-type': 'application/json',
        'x-forwarded-for': network,
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    return timed({ status: response.status, body: await response.json() });
  } catch (error) {
    return timed({ status: error.name === 'TimeoutError' ? 'hung' : 'dropped' });
  }
}

export const atOnce = (count, ask) => Promise.all(Array.from({ length: count }, (_, index) => ask(index)));
export const statusOf = (reply) => reply.status;
export const isOk = (reply) => reply.status === 200;
export const slowestOf = (replies) => replies.toSorted((a, b) => b.ms - a.ms)[0];
