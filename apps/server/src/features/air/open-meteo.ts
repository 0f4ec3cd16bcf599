import { POLLENS } from '@weather/core';
import type { ProviderFetch } from '../../platform/providers/fetch';
import { type ForecastSettings, OPEN_METEO_CREDIT, openMeteoClient, stepsOf } from '../forecast';
import type { AirSource, SourceAirHour } from './source';

const AIR_DAYS = 5;
const pollenVariable = (plant: string) => `${plant}_pollen`;

function pollenOf(read: (variable: string) => number | null): SourceAirHour['pollen'] {
  const counts = POLLENS.map((plant) => ({ plant, grains: read(pollenVariable(plant)) }));
  if (counts.every(({ grains }) => grains === null)) return null;
  return Object.fromEntries(counts.flatMap(({ plant, grains }) => (grains ? [[plant, grains]] : [])));
}

export function realAirSource(settings: ForecastSettings, get: ProviderFetch): AirSource {
  const { terms, ask } = openMeteoClient('air', settings, get);
  return {
    terms,
    credit: { ...OPEN_METEO_CREDIT, name: 'Copernicus CAMS, Open-Meteo.com' },
    async fetch(point, scale) {
      const index = `${scale}_aqi`;
      const reply = await ask(point, {
        hourly: [index, ...POLLENS.map(pollenVariable)].join(),
        forecast_days: AIR_DAYS,
      });
      return stepsOf(reply, 'hourly').map(({ at, read }) => ({
        start: at,
        index: read(index),
        pollen: pollenOf(read),
      }));
    },
  };
}
