import type { Adapters } from '../src/adapters';
import type { Clock } from '../src/platform/clock';
import { createFakeMailer } from './fake-mailer';
import { sampleAirSource } from './weather/air-source';
import { sampleForecastSource } from './weather/forecast-source';
import { sampleNowcastSource } from './weather/nowcast-source';

/** Adapters that need no key and no internet, for the dev server and the tests. */
export function createStandIns(now: Clock) {
  return {
    now,
    forecastSources: [sampleForecastSource(now)],
    airSource: sampleAirSource(now),
    nowcastSource: sampleNowcastSource(now),
    mailer: createFakeMailer(),
  } satisfies Adapters;
}
