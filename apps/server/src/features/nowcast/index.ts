import { MINUTE, NOWCAST_MAX_AGE_MS, type Nowcast, type Quarter, routes } from '@weather/core';
import type { Platform } from '../../platform/platform';
import type { Providers } from '../../platform/providers';
import type { Asker, Reports } from '../../platform/providers/asker';
import { serveReports } from '../../platform/providers/reports';
import { timeIn } from '../../platform/zones';
import type { PlaceDirectory, Point } from '../places';
import type { NowcastSource } from './source';

export { hasTrueQuarterHours } from './coverage';
export { realNowcastSource } from './open-meteo';
export type { NowcastSource } from './source';

/** Leaves the phone ten of the fifteen minutes for which the data may be shown. */
const FRESH_MS = 5 * MINUTE;

interface Needs {
  places: PlaceDirectory;
  providers: Providers;
  source: NowcastSource;
}

const nowcastOf = (fetchedAt: number, quarters?: Quarter[]): Nowcast => ({
  covered: quarters !== undefined,
  fetchedAt: new Date(fetchedAt).toISOString(),
  quarters: quarters ?? [],
});

export function createNowcast(platform: Platform, { places, providers, source }: Needs): Reports<Nowcast> {
  async function fetch(point: Point, asker: Asker) {
    const quarters = await providers.gateOf(source.terms).call(asker, () => source.fetch(point));
    const value = quarters.map(({ start, ...figures }) => ({ time: timeIn(point.timezone, start), ...figures }));
    return { value, freshForMs: FRESH_MS };
  }

  return serveReports(platform, routes.nowcast, {
    shelf: providers.openShelf<Quarter[]>({ name: 'nowcast', keepMs: NOWCAST_MAX_AGE_MS, most: 2000 }),
    pointAt: places.pointAt,
    supplyFor: (point) =>
      source.covers(point) ? { fetch: (asker) => fetch(point, asker) } : { uncovered: nowcastOf(platform.now()) },
    present: ({ value, fetchedAt }) => ({ report: nowcastOf(fetchedAt, value) }),
  });
}
