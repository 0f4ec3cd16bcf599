import { ErrorBodySchema, routes } from '@weather/core';
import fc from 'fast-check';
import * as v from 'valibot';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { EXAMPLES } from '../test/fuzz/examples';
import { requestsFor } from '../test/fuzz/requests';
import { newNetwork, TEST_NETWORKS } from '../test/networks';
import { createGuest, signIn } from '../test/sign-in';
import { startTestApp } from '../test/test-app';

const ROUNDS = Number(process.env.FUZZ_ROUNDS ?? 4);
const REQUESTS_PER_ROUND = 10;

let app;

beforeAll(async () => {
  app = await startTestApp({ time: '2027-05-10T08:20:00Z', env: { TRUST_PROXY: TEST_NETWORKS } });
});
afterAll(() => app.close());

function expectInContract(route, response) {
  expect(response.statusCode, app.logged.at(-1)).not.toBe(500);
  const schema = response.statusCode >= 400 ? ErrorBodySchema : route.response;
  const isPage = response.headers['content-type']?.startsWith('text/html');
  if (schema && !isPage) v.assert(schema, response.json());
}

/** Each round has its own account and examples, since a request may use them up. */
async function fuzzOneRound(name, route, seed) {
  const [account, guest] = [await signIn(app), await createGuest(app)];
  const requests = requestsFor(route, await EXAMPLES[name]?.(app, account));
  const tokens = fc.constantFrom(account.token, account.token, account.token, guest.token, undefined);

  const answersInContract = fc.asyncProperty(requests, tokens, async ({ url, ...request }, token) =>
    expectInContract(route, await app.request(route.method, url, { ...request, token, remoteAddress: newNetwork() })),
  );
  await fc.assert(answersInContract, { seed, numRuns: REQUESTS_PER_ROUND });
}

test.each(Object.entries(routes))('%s answers any request within its contract', async (name, route) => {
  const hasInput = route.params || route.query || route.body;
  for (const seed of fc.sample(fc.noBias(fc.integer()), hasInput ? ROUNDS : 1)) await fuzzOneRound(name, route, seed);
});
