import type { Position } from '@weather/core';

const AREAS = [
  { south: 24.4, north: 49, west: -125, east: -67 },
  { south: 43.2, north: 55, west: -3.9, east: 16 },
];

export const hasTrueQuarterHours = ({ lat, lon }: Position) =>
  AREAS.some(({ south, north, west, east }) => lat >= south && lat <= north && lon >= west && lon <= east);
