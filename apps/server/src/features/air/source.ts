import type { AirHour, AirScale, Credit } from '@weather/core';
import type { ProviderTerms } from '../../platform/providers/gate';
import type { Point } from '../places';

export type SourceAirHour = Omit<AirHour, 'time'> & { start: number };

export interface AirSource {
  terms: ProviderTerms;
  credit: Credit;
  fetch(point: Point, scale: AirScale): Promise<SourceAirHour[]>;
}
