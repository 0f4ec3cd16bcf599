import type { Units, WindUnit } from '../schemas/measures';

export const KM_PER_MILE = 1.609344;
export const MM_PER_INCH = 25.4;
export const METRES_PER_FOOT = 0.3048;
export const KMH_PER: Record<WindUnit, number> = { kmh: 1, mph: KM_PER_MILE, ms: 3.6, kn: 1.852 };

/** Adding zero turns -0 into 0. */
export const roundTo = (value: number, decimals = 0) => Math.round(value * 10 ** decimals) / 10 ** decimals + 0;

/** The whole number of degrees that a reader sees. */
export const degreesIn = (units: Units, celsius: number) =>
  roundTo(units === 'imperial' ? celsius * 1.8 + 32 : celsius);

/** Under 1 km/h reads as 0, to agree with force 0. */
export const speedIn = (unit: WindUnit, kmh: number) => (kmh < 1 ? 0 : roundTo(kmh / KMH_PER[unit]));
