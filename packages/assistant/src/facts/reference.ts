import { beaufortRange, type Units } from '@weather/core';
import { type Calendar, localTimeAt } from '../spans/calendar';
import { atMoment, type Fact, figure, names } from './fact';
import { celsiusOf } from './thresholds';

export function forceFact(force: number): Fact {
  const { fromKmh, toKmh } = beaufortRange(force);
  // Force 0 is all that is under 1 km/h.
  const to = figure('speed', toKmh === 0 ? 1 : toKmh);
  return {
    say: 'beaufort',
    force: figure('whole', force),
    name: figure('beaufortName', force),
    from: figure('speed', fromKmh),
    to,
  };
}

export function conversionFact(degrees: number, units: Units): Fact {
  const celsius = celsiusOf(degrees, units);
  const other = units === 'metric' ? 'imperial' : 'metric';
  return { say: 'conversion', from: { as: 'scaled', celsius, units }, to: { as: 'scaled', celsius, units: other } };
}

export const fetchedWhen = (calendar: Calendar) => atMoment(localTimeAt(calendar, calendar.fetchedAt));

export const sourceFact = (calendar: Calendar): Fact => ({
  say: 'source',
  name: calendar.source ? names(calendar.source) : undefined,
  updated: fetchedWhen(calendar),
});
