import { DAY, HOUR, MINUTE } from '@weather/core';
import { realAirSource } from '../../src/features/air';
import { realForecastSources } from '../../src/features/forecast';
import { realNowcastSource } from '../../src/features/nowcast';
import { realWarningSources } from '../../src/features/warnings';
import { createProviderFetch } from '../../src/platform/providers/fetch';
import { userAgentOf } from '../../src/platform/providers/settings';
import { startLoopback } from '../loopback';
import { startTestApp } from '../test-app';
import { metNorwayReply, openMeteoReply } from './replies';
import { pathFor } from './towns';

const PATHS = {
  openMeteo: '/v1/forecast',
  air: '/v1/air-quality',
  metNorway: '/weatherapi/locationforecast/2.0/complete',
  metAlerts: '/weatherapi/metalerts/2.0/current.json',
  nws: '/alerts/active',
  canada: '/collections/weather-alerts/items',
  meteoAlarm: '/api/v1/warnings/feeds-',
  regions: '/regions.json',
  aliases: '/aliases.csv',
};
const ORIGINS = ['OPEN_METEO', 'OPEN_METEO_AIR', 'MET_NORWAY', 'NWS', 'ENVIRONMENT_CANADA', 'METEOALARM'];
const providerAt = (url) => Object.keys(PATHS).find((name) => url.pathname.startsWith(PATHS[name]));

export const hang = () => undefined;
export const refuse = (status, headers?) => () => new Response(null, { status, headers });

/**
 * The server with its real weather adapters, pointed at providers on loopback. Each of `answers` takes the
 * query and the request, and gives a `Response` or what to send as JSON.
 */
export async function startProviderApp({ time, env } = {}) {
  const requests = [];
  const answers = {};
  const providers = await startLoopback(async (request, response) => {
    const url = new URL(request.url, 'http://localhost');
    const provider = providerAt(url);
    requests.push({
      provider,
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      headers: request.headers,
    });
    const answer = (answers[provider] ?? refuse(404))(url.searchParams, request);
    if (!answer) return;
    const reply = answer instanceof Response ? answer : Response.json(answer);
    response.writeHead(reply.status, Object.fromEntries(reply.headers)).end(Buffer.from(await reply.arrayBuffer()));
  });

  function adapters({ settings, log }) {
    const patientGet = createProviderFetch({ userAgent: userAgentOf(settings) });
    const get = (url, options) =>
      patientGet(url, answers[providerAt(new URL(url))] === hang ? { deadlineMs: 50 } : options);
    return {
      forecastSources: realForecastSources(settings, get, log),
      airSource: realAirSource(settings, get),
      nowcastSource: realNowcastSource(settings, get),
      warningSources: realWarningSources(settings, get, log),
    };
  }
  const addresses = {
    ...Object.fromEntries(ORIGINS.map((name) => [`${name}_URL`, providers.url])),
    METEOALARM_REGIONS_URL: providers.url + PATHS.regions,
    METEOALARM_ALIASES_URL: providers.url + PATHS.aliases,
  };

  async function start(beside?) {
    const app = await startTestApp({ time, adapters, beside, env: { ...addresses, ...env } });
    const ask = (route, position, options?) => app.request('GET', pathFor(route, position), options);
    return { ...app, ask, read: async (route, position) => (await ask(route, position)).json() };
  }
  const app = await start();

  function heal() {
    for (const name of Object.keys(answers)) delete answers[name];
    answers.openMeteo = (query) => openMeteoReply(query, app.clock.now());
    answers.air = answers.openMeteo;
    answers.metNorway = () => metNorwayReply(app.clock.now());
  }
  heal();

  return {
    ...app,
    answers,
    heal,
    requestsTo: (provider) => requests.filter((request) => request.provider === provider),
    /** Heals the providers, forgets their requests, and moves on: by default to 10:20 UTC, ten days later. */
    startAfresh(when = (Math.floor(app.clock.now() / DAY) + 10) * DAY + 10 * HOUR + 20 * MINUTE) {
      heal();
      requests.length = 0;
      app.clock.set(when);
    },
    startAnother: () => start(app),
    async close() {
      await providers.close();
      await app.close();
    },
  };
}
