import { randomUUID } from 'node:crypto';
import { CHAT_ID_HEADER } from '@weather/core';
import { scatteredTowns } from '../apps/server/test/many-schedules';
import { newNetwork } from '../apps/server/test/networks';
import { AMSTERDAM, pathFor } from '../apps/server/test/weather/towns';
import { atOnce, call, isOk, QUESTION, somewhereNew, statusOf } from './callers';
import { countBy, verify } from './verify';

const DEFAULT_MISSES_PER_HOUR = 100;
const ROUNDS = 20;
const ASKS_PER_ROUND = 50;

/** The sweeper asks both servers as fast as they answer, and in each round a bystander asks once. */
async function sweep({ servers, pool }, name, ask) {
  const fetchedForecasts = async () =>
    (await pool.query("select from provider_cache where key like 'forecast:%'")).rowCount;
  const before = await fetchedForecasts();
  const network = newNetwork();
  const [sweeper, bystanders] = [[], []];
  for (let round = 0; round < ROUNDS; round++) {
    const sweeping = atOnce(ASKS_PER_ROUND, (index) => ask(servers[index % 2], network));
    bystanders.push(await ask(servers[round % 2], newNetwork()));
    sweeper.push(...(await sweeping));
  }

  const fetched = (await fetchedForecasts()) - before - ROUNDS;
  const budget = DEFAULT_MISSES_PER_HOUR * servers.length;
  verify(`${sweeper.length} ${name} cost at most ${budget} forecasts`, fetched > 0 && fetched <= budget, {
    fetched,
    ...countBy(sweeper, statusOf),
  });
  verify('others are answered meanwhile', bystanders.every(isOk), countBy(bystanders, statusOf));
  verify('the sweeper still gets a cached place', isOk(await askForecast(servers[0], network, AMSTERDAM)));
}

const askForecast = (server, network, position = somewhereNew()) =>
  call(server, 'GET', pathFor('forecast', position), { network });

export async function sweeps(fleet) {
  await askForecast(fleet.servers[0], newNetwork(), AMSTERDAM);
  await sweep(fleet, 'new coordinates', askForecast);

  const towns = scatteredTowns(ROUNDS * (ASKS_PER_ROUND + 1));
  await sweep(fleet, 'chat ids, each asking about another town,', (server, network) =>
    call(server, 'POST', '/chat', {
      network,
      headers: { [CHAT_ID_HEADER]: randomUUID() },
      body: { ...QUESTION, text: `How warm is it tomorrow in ${towns.pop().name}?` },
    }),
  );
}
