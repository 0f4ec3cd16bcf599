import type { Credit, Current, Hour } from '@weather/core';
import type { ProviderTerms } from '../../platform/providers/gate';
import type { Point } from '../places';

/** A row at an instant. The place's clock and its daylight are ours to add. */
export type SourceRow = Omit<Hour, 'time' | 'isDay'> & { start: number };

export interface SourceForecast {
  /** In time order, none overlapping. */
  rows: SourceRow[];
  /** What the provider knows of the present moment beyond the running row. */
  current: Partial<Omit<Current, 'isDay' | 'beaufort'>>;
  altitudeM: number | null;
  /** The provider does not want to be asked again before this. */
  expiresAt?: number;
  lastModified?: string;
}

export interface ForecastSource {
  terms: ProviderTerms;
  /** The calls that one fetch counts as in the provider's quota. */
  cost: number;
  credit: Credit;
  /** `previous` is what this source last gave for the point. */
  fetch(point: Point, previous?: SourceForecast): Promise<SourceForecast>;
}
