import type { Position } from '@weather/core';

/** Boxes inside the grids of the three models that work by the quarter hour. */
const AREAS = [
  { model: 'gfs_hrrr', south: 24.5, north: 49.5, west: -123.5, east: -72 },
  { model: 'gfs_hrrr', south: 39, north: 49, west: -125, east: -66.5 },
  { model: 'icon_d2', south: 43.8, north: 57.2, west: 0, east: 17.4 },
  { model: 'icon_d2', south: 50, north: 57.2, west: -1.5, east: 18.2 },
  { model: 'meteofrance_seamless', south: 42.1, north: 51.3, west: -6.1, east: 8.3 },
];

/** Asked for by name, since Open-Meteo's own choice is an hourly model in places such as the Netherlands. */
export const quarterHourModelAt = ({ lat, lon }: Position) =>
  AREAS.find(({ south, north, west, east }) => lat >= south && lat <= north && lon >= west && lon <= east)?.model;

export const hasTrueQuarterHours = (position: Position) => quarterHourModelAt(position) !== undefined;
