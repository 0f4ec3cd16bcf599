import { HOUR, MINUTE, type Warning } from '@weather/core';
import { SAMPLE_CREDIT } from '@weather/core/dev';
import type { Point } from '../../src/features/places';
import type { Bulletin, WarningSource } from '../../src/features/warnings';
import type { Clock } from '../../src/platform/clock';
import { steerable } from './steerable';

const COUNTRIES = ['US', 'CA', 'NO', 'NL', 'DE', 'FR', 'ES'];
const MIAMI = '4164138';

type Sketch = Partial<Omit<Warning, 'startsAt' | 'endsAt'>> & { startsAt?: number; endsAt?: number };

function sampleWarning(now: number, { startsAt, endsAt, ...rest }: Sketch, index: number): Warning {
  const hour = now - (now % HOUR);
  const start = new Date(startsAt ?? hour - HOUR).toISOString();
  const end = new Date(endsAt ?? hour + 12 * HOUR).toISOString();
  return {
    id: `sample-${index}`,
    kind: 'heat',
    severity: 'severe',
    lang: 'en',
    event: 'Heat warning',
    headline: null,
    description: 'This warning is made up, to show how a real one looks.',
    instruction: null,
    area: null,
    issuedAt: new Date(hour - HOUR).toISOString(),
    startsAt: start,
    endsAt: end,
    expiresAt: end,
    issuer: 'Sample weather service',
    url: null,
    credit: SAMPLE_CREDIT,
    ...rest,
  };
}

/** Miami has a heat warning, until `warnings` says what every covered place has. */
export function sampleWarningSource(now: Clock) {
  const source = steerable('sample-warnings', { warnings: undefined as Sketch[] | undefined });
  const feedAt = (point: Point) => (COUNTRIES.includes(point.countryCode) ? point.placeId : undefined);

  async function fetch(placeId: string): Promise<Bulletin> {
    await source.receiveCall();
    const sketches = source.warnings ?? (placeId === MIAMI ? [{}] : []);
    return { complete: true, warnings: sketches.map((sketch, index) => sampleWarning(now(), sketch, index)) };
  }

  return Object.assign(source, { freshForMs: 3 * MINUTE, feedAt, fetch }) satisfies WarningSource;
}
