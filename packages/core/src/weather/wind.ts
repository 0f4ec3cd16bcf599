/** The lowest whole km/h of forces 1 to 12. */
const FORCE_STARTS_KMH = [1, 6, 12, 20, 29, 39, 50, 62, 75, 89, 103, 118];

export const STRONG_WIND_FORCE = 6;
export const GALE_FORCE = 8;

export function beaufortOf(kmh: number): number;
export function beaufortOf(kmh: number | null): number | null;
export function beaufortOf(kmh: number | null) {
  if (kmh === null) return null;
  if (kmh < 1) return 0;
  const whole = Math.round(kmh);
  return FORCE_STARTS_KMH.filter((start) => start <= whole).length;
}

/** `toKmh` is `null` for force 12, which has no top. */
export function beaufortRange(force: number) {
  const next = FORCE_STARTS_KMH[force];
  return { fromKmh: FORCE_STARTS_KMH[force - 1] ?? 0, toKmh: next === undefined ? null : next - 1 };
}

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export const compassPointOf = (degrees: number): CompassPoint => COMPASS_POINTS[Math.round(degrees / 45) % 8] ?? 'n';
