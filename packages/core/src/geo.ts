export interface Position {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_KM = 6371;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** About a kilometre: close enough for weather, too coarse for an address. */
export function roundPosition({ lat, lon }: Position): Position {
  return { lat: Math.round(lat * 100) / 100 + 0, lon: Math.round(lon * 100) / 100 + 0 };
}

export const positionKey = ({ lat, lon }: Position) => `${lat},${lon}`;

export function distanceKm(a: Position, b: Position): number {
  const haversine = (degrees: number) => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const parallels = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  const chord = haversine(b.lat - a.lat) + parallels * haversine(b.lon - a.lon);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}
