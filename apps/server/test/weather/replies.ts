import { DAY, HOUR } from '@weather/core';

const floorTo = (time, step) => time - (time % step);

/** Both providers' replies describe this same weather: 12 °C, 18 km/h, and 0.5 mm of rain an hour. */
const OPEN_METEO_VALUES = {
  temperature_2m: 12,
  apparent_temperature: 10,
  relative_humidity_2m: 70,
  weather_code: 61,
  wind_speed_10m: 18,
  wind_direction_10m: 270,
  wind_gusts_10m: 36,
  uv_index: 1,
  cloud_cover: 90,
  precipitation_probability: 60,
  precipitation: 0.5,
  snowfall: 0,
  european_aqi: 31,
  us_aqi: 62,
};

/** What Open-Meteo gives for a query. `change(variable, instant)` may give another value, or `null`. */
export function openMeteoReply(query, now, change = (_variable, _instant) => undefined) {
  function valueAt(variable, instant) {
    const changed = change(variable, instant);
    return changed === undefined ? (OPEN_METEO_VALUES[variable] ?? null) : changed;
  }
  const block = (name, time, read) =>
    query.has(name) && {
      [name]: {
        time,
        ...Object.fromEntries(
          query
            .get(name)
            .split(',')
            .map((variable) => [variable, read(variable)]),
        ),
      },
      [`${name}_units`]: { snowfall: 'cm' },
    };
  function series(name, first, length, step) {
    const instants = Array.from({ length }, (_, index) => first + index * step);
    return block(
      name,
      instants.map((at) => at / 1000),
      (variable) => instants.map((at) => valueAt(variable, at)),
    );
  }
  const pastDays = Number(query.get('past_days'));
  const quarter = floorTo(now, HOUR / 4);
  return {
    utc_offset_seconds: 0,
    elevation: 2500,
    ...block('current', quarter / 1000, (variable) => valueAt(variable, quarter)),
    ...series('hourly', floorTo(now, DAY) - pastDays * DAY, (pastDays + Number(query.get('forecast_days'))) * 24, HOUR),
    ...series('minutely_15', quarter, Number(query.get('forecast_minutely_15')), HOUR / 4),
  };
}

/** Hourly for two days and then every six hours, with overlapping periods and a last step that has none. */
export function metNorwayReply(now, symbol = 'lightrain') {
  const hourlyUntil = floorTo(now + 54 * HOUR, 6 * HOUR);
  const last = floorTo(now + 9 * DAY, 6 * HOUR);
  const period = (details) => ({ summary: { symbol_code: symbol }, details });
  const timeseries = [];
  for (let at = floorTo(now, HOUR); at <= last; at += at < hourlyUntil ? HOUR : 6 * HOUR) {
    const data = {
      instant: { details: { air_temperature: 12, relative_humidity: 70.2, wind_speed: 5, wind_from_direction: 270.4 } },
      ...(at < hourlyUntil && { next_1_hours: period({ precipitation_amount: 0.5 }) }),
      ...(at < last && {
        next_6_hours: period({ precipitation_amount: 3, air_temperature_max: 14, air_temperature_min: 9 }),
      }),
    };
    timeseries.push({ time: new Date(at).toISOString().replace('.000', ''), data });
  }
  return { geometry: { coordinates: [0, 0, 2500] }, properties: { timeseries } };
}
