import { type Day, MINUTE } from '@weather/core';
import { type Fact, figure, onDays } from './fact';

export function sunFact(what: 'sunrise' | 'sunset' | 'daylight', day: Day, when = onDays(day.date)): Fact {
  if (day.polar) return { say: 'polar', when, isDay: day.polar === 'day' };
  if (what !== 'daylight') {
    const time = day[what];
    return time ? { say: 'sun', what, when, at: { as: 'at', time } } : { say: 'missing', when };
  }
  // Counted between the minutes that are shown, so that the three figures add up.
  const [rise, set] = [day.sunrise, day.sunset].map((time) => Math.floor(Date.parse(time ?? '') / MINUTE)) as [
    number,
    number,
  ];
  return set > rise ? { say: 'daylight', when, length: figure('minutes', set - rise) } : { say: 'missing', when };
}
