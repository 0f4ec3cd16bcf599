import { AMSTERDAM } from '@weather/core/dev';

const town = (id, name, region, country, lat, lon, timezone) => ({
  id,
  name,
  region,
  country,
  lat,
  lon,
  timezone,
  source: 'search',
});

export const MADRID = town('3117735', 'Madrid', 'Madrid', 'Spain', 40.4165, -3.7026, 'Europe/Madrid');
export const OSLO = town('3143244', 'Oslo', 'Oslo', 'Norway', 59.9127, 10.7461, 'Europe/Oslo');
export const PARIS = town('2988507', 'Paris', 'Île-de-France', 'France', 48.8534, 2.3488, 'Europe/Paris');

export const TOWNS = [AMSTERDAM, MADRID, OSLO, PARIS];
