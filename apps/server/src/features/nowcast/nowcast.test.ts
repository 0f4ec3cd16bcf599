import { MINUTE, NowcastSchema, rainSoon } from '@weather/core';
import * as v from 'valibot';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { refuse, startProviderApp } from '../../../test/weather/provider-app';
import { openMeteoReply } from '../../../test/weather/replies';
import { AMSTERDAM, MADRID, NEW_YORK, OSLO, TOKYO } from '../../../test/weather/towns';

let app;
beforeAll(async () => {
  app = await startProviderApp({ time: '2027-01-01' });
});
afterAll(() => app.close());
beforeEach(() => app.startAfresh());

test('rain that is listed under the end of a quarter hour starts at its beginning', async () => {
  const now = app.clock.now();
  app.answers.openMeteo = (query) => openMeteoReply(query, now, (_, at) => (at < now + 40 * MINUTE ? 0 : undefined));
  const nowcast = v.parse(NowcastSchema, await app.read('nowcast', NEW_YORK));
  expect(rainSoon(nowcast, now)).toMatchObject({ change: 'starts', inMinutes: 25, snow: false });
});

test('a quarter-hour model is asked for by name', async () => {
  await app.ask('nowcast', AMSTERDAM);
  expect(app.requestsTo('openMeteo')[0].query.models).toBe('icon_d2');
});

test('where quarter hours would only be cut from hours, none are given or asked for', async () => {
  for (const position of [TOKYO, MADRID, OSLO, { lat: 61.22, lon: -149.9 }]) {
    expect(await app.read('nowcast', position)).toMatchObject({ covered: false, quarters: [] });
  }
  expect(app.requestsTo('openMeteo')).toEqual([]);
});

test('data spans two hours for as long as it is served, which is under 15 minutes', async () => {
  app.clock.advance(9 * MINUTE);
  await app.ask('nowcast', NEW_YORK);
  app.answers.openMeteo = refuse(500);
  app.clock.advance(14 * MINUTE);
  expect(rainSoon(await app.read('nowcast', NEW_YORK), app.clock.now()).change).toBe('continues');
  app.clock.advance(MINUTE);
  expect((await app.ask('nowcast', NEW_YORK)).statusCode).toBe(503);
});
