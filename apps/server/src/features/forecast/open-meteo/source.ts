import { isFalling, roundTo } from '@weather/core';
import { OPEN_METEO_CREDIT } from '../credits';
import type { ForecastSource, SourceRow } from '../source';
import type { OpenMeteoClient } from './client';
import { type Read, readCurrent, stepsOf } from './reply';

const CURRENT = [
  'temperature_2m',
  'apparent_temperature',
  'relative_humidity_2m',
  'weather_code',
  'wind_speed_10m',
  'wind_direction_10m',
  'wind_gusts_10m',
  'uv_index',
] as const;
const HOURLY = [...CURRENT, 'cloud_cover', 'precipitation_probability', 'precipitation', 'snowfall'] as const;
type ReadHour = Read<(typeof HOURLY)[number]>;

const VARIABLES_PER_CALL = 10;
/** In days of UTC: all of any zone's today, and a week that is still whole after its midnight. */
const RANGE = { past_days: 1, forecast_days: 9 };

const conditionsOf = (read: Read<(typeof CURRENT)[number]>) => ({
  tempC: read('temperature_2m'),
  feelsLikeC: read('apparent_temperature'),
  humidity: read('relative_humidity_2m'),
  weatherCode: read('weather_code'),
  windKmh: read('wind_speed_10m'),
  windDirDeg: read('wind_direction_10m'),
  gustKmh: read('wind_gusts_10m'),
  uvIndex: read('uv_index'),
});

/** Rain, gusts and UV are listed under the end of their hour, and the rest under its start. */
function rowOf(start: number, atStart: ReadHour, atEnd: ReadHour = () => null): SourceRow {
  const startCode = atStart('weather_code');
  const endCode = atEnd('weather_code');
  const snowMm = atEnd('snowfall');
  return {
    start,
    hours: 1,
    ...conditionsOf(atStart),
    weatherCode: isFalling(startCode) || isFalling(endCode) ? endCode : startCode,
    gustKmh: atEnd('wind_gusts_10m'),
    uvIndex: atEnd('uv_index'),
    cloudCover: atStart('cloud_cover'),
    precipProb: atEnd('precipitation_probability'),
    precipMm: atEnd('precipitation'),
    snowCm: snowMm && roundTo(snowMm / 10, 2),
  };
}

export const openMeteoSource = ({ terms, ask }: OpenMeteoClient): ForecastSource => ({
  terms,
  cost: Math.ceil((CURRENT.length + HOURLY.length) / VARIABLES_PER_CALL),
  credit: OPEN_METEO_CREDIT,
  async fetch(point) {
    const reply = await ask(point, { current: CURRENT.join(), hourly: HOURLY.join(), ...RANGE });
    const steps = stepsOf(reply, 'hourly');
    return {
      rows: steps.map(({ at, read }, index) => rowOf(at, read, steps[index + 1]?.read)),
      current: conditionsOf(readCurrent(reply)),
      altitudeM: reply.elevation,
    };
  },
});
