import type { Quarter } from '@weather/core';
import type { ProviderTerms } from '../../platform/providers/gate';
import type { Point } from '../places';

export interface NowcastSource {
  terms: ProviderTerms;
  /** Whether the quarter hours here are forecast as such, and not cut from whole hours. */
  covers(point: Point): boolean;
  fetch(point: Point): Promise<(Omit<Quarter, 'time'> & { start: number })[]>;
}
