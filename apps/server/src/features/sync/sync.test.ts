import { DAY, MAX_PLACE_RECORDS, MINUTE, MY_LOCATION, OLDEST_STAMP } from '@weather/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signIn } from '../../../test/sign-in';
import { startTestApp } from '../../../test/test-app';

let app;
beforeAll(async () => {
  app = await startTestApp({ time: '2027-01-11T12:00:00Z' });
});
afterAll(() => app.close());

const ago = (ms) => new Date(app.clock.now() - ms).toISOString();
const settingsIn = (lang, updatedAt) => ({
  units: null,
  windUnit: 'kn',
  clock: null,
  lang,
  activePlaceId: MY_LOCATION,
  updatedAt,
});
const saved = (id, updatedAt, rank = id) => ({ placeId: String(id), rank, removed: false, updatedAt });
const removed = (id, updatedAt) => ({ ...saved(id, updatedAt), removed: true });

async function newAccount() {
  const { token } = await signIn(app);
  return async (body = {}) => (await app.request('POST', '/account/sync', { token, body })).json();
}

test('the latest edit wins, even when many arrive at once', async () => {
  const sync = await newAccount();
  const latest = { settings: settingsIn('es', ago(0)), places: [saved(1, ago(0), 0)] };
  const older = [1, 2, 3, 4, 5].map((age) => ({
    settings: settingsIn('ar', ago(age)),
    places: [saved(1, ago(age), age)],
  }));
  await Promise.all([latest, ...older].map(sync));
  expect(await sync()).toEqual(latest);
});

test("a guest's settings fill an empty account, and never replace an account's", async () => {
  const sync = await newAccount();
  expect((await sync({ settings: settingsIn('es', OLDEST_STAMP) })).settings.lang).toBe('es');
  expect((await sync({ settings: settingsIn('ar', OLDEST_STAMP) })).settings.lang).toBe('es');
});

test('a clock that runs a year fast does not beat the next edit', async () => {
  const sync = await newAccount();
  expect((await sync({ settings: settingsIn('es', ago(-365 * DAY)) })).settings.updatedAt).toBe(ago(0));
  app.clock.advance(MINUTE);
  expect((await sync({ settings: settingsIn('ar', ago(0)) })).settings.lang).toBe('ar');
});

test('places merge one by one, in their order, and an older edit brings no removed place back', async () => {
  const sync = await newAccount();
  await sync({ places: [saved(1, ago(30)), removed(2, ago(10))] });
  const { places } = await sync({ places: [saved(2, ago(20)), saved(3, ago(20), 0.5)] });
  expect(places).toEqual([saved(3, ago(20), 0.5), saved(1, ago(30)), removed(2, ago(10))]);
});

test('a position is refused as a place, with a message that names the field', async () => {
  const sync = await newAccount();
  const { error } = await sync({ settings: { ...settingsIn('en', ago(0)), activePlaceId: '52.37,4.89' } });
  expect(error.message).toMatch(/^settings.activePlaceId must be a GeoNames id/);
});

test('a full list forgets a removal to make room, and then refuses more with nothing lost', async () => {
  const sync = await newAccount();
  const full = Array.from({ length: MAX_PLACE_RECORDS }, (_, id) => saved(id, ago(0)));
  await sync({ places: [removed(9000, ago(0))] });
  await sync({ places: full });
  expect((await sync({ places: [saved(9001, ago(0))] })).error.code).toBe('too_many_places');
  expect((await sync()).places).toEqual(full);
});

test('a removal is forgotten after 90 days', async () => {
  const sync = await newAccount();
  const kept = [saved(1, ago(400 * DAY)), removed(2, ago(89 * DAY))];
  await sync({ places: [...kept, removed(3, ago(91 * DAY))] });
  await app.runJobs('forget_removed_places');
  expect((await sync()).places).toEqual(kept);
});
