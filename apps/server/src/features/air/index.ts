import { type AirReport, DAY, HOUR, routes } from '@weather/core';
import type { Platform } from '../../platform/platform';
import type { Providers } from '../../platform/providers';
import type { Asker, Reports } from '../../platform/providers/asker';
import { ProviderError } from '../../platform/providers/errors';
import { serveReports } from '../../platform/providers/reports';
import { timeIn } from '../../platform/zones';
import type { PlaceDirectory, Point } from '../places';
import { scaleAt } from './scale';
import type { AirSource } from './source';

export { realAirSource } from './open-meteo';
export type { AirSource } from './source';

/** The models behind it run once or twice a day. */
const FRESH_MS = 2 * HOUR;

interface Needs {
  places: PlaceDirectory;
  providers: Providers;
  source: AirSource;
}

export function createAir(platform: Platform, { places, providers, source }: Needs): Reports<AirReport> {
  async function fetch(point: Point, asker: Asker) {
    const scale = scaleAt(point);
    const hours = await providers.gateOf(source.terms).call(asker, () => source.fetch(point, scale));
    const hourly = hours
      .filter(({ start, index, pollen }) => start + HOUR > platform.now() && (index !== null || pollen !== null))
      .map(({ start, ...figures }) => ({ time: timeIn(point.timezone, start), ...figures }));
    if (hourly.length === 0) throw new ProviderError('The reply holds no figures');
    return { value: { scale, hourly, credit: source.credit }, freshForMs: FRESH_MS };
  }

  return serveReports(platform, routes.air, {
    shelf: providers.openShelf<Omit<AirReport, 'fetchedAt'>>({ name: 'air', keepMs: DAY, most: 2000 }),
    pointAt: places.pointAt,
    supplyFor: (point) => ({ fetch: (asker) => fetch(point, asker) }),
    present: ({ value, fetchedAt }) => ({ report: { fetchedAt: new Date(fetchedAt).toISOString(), ...value } }),
  });
}
