import * as v from 'valibot';

export const UnitsSchema = v.picklist(['metric', 'imperial'], 'must be metric or imperial');
export type Units = v.InferOutput<typeof UnitsSchema>;

export const WindUnitSchema = v.picklist(['kmh', 'mph', 'ms', 'kn'], 'must be kmh, mph, ms or kn');
export type WindUnit = v.InferOutput<typeof WindUnitSchema>;

export const ClockStyleSchema = v.picklist(['24h', '12h'], 'must be 24h or 12h');
export type ClockStyle = v.InferOutput<typeof ClockStyleSchema>;

/** How a reader likes figures written. */
export interface Measures {
  units: Units;
  windUnit: WindUnit;
  clock: ClockStyle;
}

export function completeMeasures({ units = 'metric', windUnit, clock = '24h' }: Partial<Measures>): Measures {
  return { units, windUnit: windUnit ?? (units === 'imperial' ? 'mph' : 'kmh'), clock };
}
