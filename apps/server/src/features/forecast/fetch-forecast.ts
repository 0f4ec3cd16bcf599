import { type Credit, DAY, HOUR, MINUTE } from '@weather/core';
import type { Clock } from '../../platform/clock';
import type { Providers } from '../../platform/providers';
import type { Asker } from '../../platform/providers/asker';
import { isOutage, ProviderError, ProviderOutage } from '../../platform/providers/errors';
import type { Fetched } from '../../platform/providers/shelf';
import { within } from '../../platform/within';
import type { Point } from '../places';
import type { ForecastSource, SourceForecast, SourceRow } from './source';
import { vet } from './vet';

/** Under the app's 30 minutes, so that what it is given is never stale already. */
const FRESH_MS = 25 * MINUTE;
const LONGEST_FRESH_MS = 2 * HOUR;
const PATIENCE_MS = 5000;
/** A source that hung last time is still asked, since it may be back, but hardly waited for. */
const PATIENCE_WITH_HANGING_MS = 500;

export interface SavedForecast extends SourceForecast {
  source: string;
  credit: Credit;
}

/** A source that starts at the present hour keeps the day's earlier hours from its last fetch. */
function withEarlierRows(rows: SourceRow[], before: SourceRow[], now: number): SourceRow[] {
  const first = rows[0]?.start ?? 0;
  const earlier = before.filter(({ start, hours }) => hours === 1 && start < first && start + HOUR > now - DAY);
  return earlier.at(-1)?.start === first - HOUR ? [...earlier, ...rows] : rows;
}

/** Gives a function that asks each source in turn, until one has a forecast. */
export function createForecastFetch(sources: ForecastSource[], { gateOf }: Providers, now: Clock) {
  async function ask(source: ForecastSource, point: Point, asker: Asker, last?: SavedForecast) {
    const { terms, cost, credit } = source;
    const previous = last?.source === terms.name ? last : undefined;
    const forecast = vet(await gateOf(terms).call(asker, () => source.fetch(point, previous), cost), now());
    const rows = withEarlierRows(forecast.rows, previous?.rows ?? [], now());
    const freshForMs = Math.min(Math.max(FRESH_MS, (forecast.expiresAt ?? 0) - now()), LONGEST_FRESH_MS);
    return { value: { ...forecast, rows, source: terms.name, credit }, freshForMs };
  }

  return async (point: Point, asker: Asker, last?: SavedForecast): Promise<Fetched<SavedForecast>> => {
    const attempts: Promise<Fetched<SavedForecast>>[] = [];
    for (const source of sources) {
      attempts.push(ask(source, point, asker, last));
      const patience = gateOf(source.terms).isHanging() ? PATIENCE_WITH_HANGING_MS : PATIENCE_MS;
      const fetched = await within(patience, Promise.any(attempts));
      if (fetched) return fetched;
    }
    return Promise.any(attempts).catch(({ errors }: AggregateError) => {
      if (errors.every(isOutage)) throw new ProviderOutage('No source answers');
      throw new ProviderError('No source has a forecast');
    });
  };
}
