import type { Plural } from '@weather/core';

/** In the form that follows "in about". */
const minutes: Plural = { one: '# minute', other: '# minutes' };

export const forecast = {
  changePlace: 'Change place',
  refresh: 'Refresh the forecast',
  updated: (time: string) => `Updated ${time}`,
  altitude: (height: string) => `Altitude ${height}`,
  savedAt: (time: string) => `Forecast saved at ${time}`,
  savedOn: (date: string, time: string) => `Forecast saved on ${date} at ${time}`,
  failed: 'The forecast could not be loaded',
  expired: 'The saved forecast has run out',

  /** Between the items of a list. */
  comma: ', ',
  feelsLike: 'Feels like',
  humidity: 'Humidity',
  wind: 'Wind',
  gusts: 'Gusts',
  precipitation: 'Precipitation',
  /** These four are for screen readers, which say each before its figure. */
  high: 'High',
  low: 'Low',
  chance: 'Chance of precipitation',
  force: 'Wind force',

  week: '7-day forecast',
  /** Heads a column as narrow as a short weekday's: five Latin letters at most. */
  shortToday: 'Today',
  restOfToday: 'Rest of today',
  hours: 'Hourly forecast',
  noHours: 'There is no hourly forecast for this day.',
  dry: 'Dry',
  /** Stands where a span of hours would: "Rain all day". */
  allDay: 'all day',
  /** "Rain, mainly 13:00–17:00" */
  mainly: (condition: string, span: string) => `${condition}, mainly ${span}`,

  nextTwoHours: 'Next two hours',
  now: 'Now',
  staysDry: 'Dry for the next two hours.',
  minutes,
  rain: {
    name: 'Rain',
    starts: (minutes: string) => `Rain starts in about ${minutes}.`,
    stops: (minutes: string) => `Rain stops in about ${minutes}.`,
    continues: 'Rain for the next two hours.',
  },
  snow: {
    name: 'Snow',
    starts: (minutes: string) => `Snow starts in about ${minutes}.`,
    stops: (minutes: string) => `Snow stops in about ${minutes}.`,
    continues: 'Snow for the next two hours.',
  },
  rainSoonMissing: 'The two-hour rain forecast is unavailable right now.',

  hazards: 'Watch out for',
  notOfficial: 'From the forecast. This is not an official warning.',

  /** Stands before the name of the forecast's source. */
  source: 'Weather data:',
  derived: 'Daily figures and symbols are worked out from its hourly data.',
};

export type ForecastPhrases = typeof forecast;
