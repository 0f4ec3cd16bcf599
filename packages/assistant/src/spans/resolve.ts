import type { Day } from '@weather/core';
import type { TimeName } from '../facts/fact';
import { dayAhead, hasHours, namesHours, type When } from '../question/time/when';
import { type Calendar, localTimeAt } from './calendar';
import { type DayRun, runOf } from './dates';
import { DAY_MINUTES, endAfter, isNight, readingsOf } from './hours';
import { daySpan, daysSpan, type Span } from './span';
import { aheadSpan, hoursOn, isMostlyOver, momentSpan, runningNight } from './within-a-day';

function daysAsked(when: When, calendar: Calendar): DayRun {
  const { days, until, daysLater = 0, onwards, lasting } = when;
  const { first, count } = runOf(days ?? dayAhead(0), calendar);
  const start = { first: first + daysLater, count: count && (lasting ?? count) };
  if (onwards && !until && !namesHours(when) && count > 0)
    return { ...start, count: Math.max(1, calendar.days.length - start.first) };
  if (!until?.days) return start;

  const end = runOf(until.days, calendar);
  if (end.count === 0) return { ...start, count: days && count === 0 ? 0 : Number.POSITIVE_INFINITY };
  const last = end.first + end.count - 1 + (end.first < start.first && until.days.kind === 'weekday' ? 7 : 0);
  // "La nuit de vendredi à samedi" is Friday night.
  if (isNight(when.part) && !until.clock && last === start.first + 1) return start;
  if (!namesHours(until)) return { ...start, count: last - start.first + 1 };
  // "From 22:00 until 6 tomorrow" starts the day before.
  const [startMinutes = 0] = readingsOf(when);
  if (!days) return { first: endAfter(startMinutes, until, !when.clock) > DAY_MINUTES ? last - 1 : last, count: 1 };
  return { ...start, count: last - start.first <= 1 && namesHours(when) ? 1 : last - start.first + 1 };
}

function nameOfDays(when: When, days: Span[], calendar: Calendar): TimeName {
  const dates = days.flatMap((day) => day.dates);
  const [first = calendar.today] = dates;
  if (when.days?.kind === 'weekend' && !when.days.week && !when.until && !when.onwards) return { as: 'weekend' };
  if (dates.length === 2) return { as: 'days', dates };
  return first === calendar.today
    ? { as: 'nextDays', count: dates.length }
    : { as: 'dayRange', first, last: dates.at(-1) ?? first };
}

function severalDays(when: When, days: [Span, ...Span[]], calendar: Calendar): Span {
  const day = nameOfDays(when, days, calendar);
  const { shape, from, to } = days.at(-1) as Span;
  if (shape === 'day') return daysSpan(days, day);
  const [start, end] = [localTimeAt(calendar, from), localTimeAt(calendar, to)];
  return daysSpan(days, {
    as: 'dayAndHours',
    day,
    hours: shape === 'point' ? { as: 'at', time: start } : { as: 'between', from: start, to: end },
  });
}

/** Places a time on a place's calendar, and clips it to the forecast. `undefined` if none of it is covered. */
export function resolve(when: When, calendar: Calendar): Span | undefined {
  if (when.ahead && !when.days) return aheadSpan(calendar, when.ahead);
  const { first, count } = daysAsked(when, calendar);
  const isToday = first === 0 && count === 1;
  const isByHours = hasHours(when) && !(when.until?.days && count > 1);
  if (isToday && when.ahead) return aheadSpan(calendar, when.ahead);
  if (isToday && when.moment && !isByHours) return momentSpan(calendar, when.moment);
  const night = isToday ? runningNight(calendar, when) : undefined;
  if (night) return night;

  const spanOn = (day: Day | undefined) =>
    day && (isByHours ? hoursOn(calendar, day.date, when) : daySpan(calendar, day));
  const mayBeTomorrow = isToday && (!(when.days ?? when.until?.days) || when.part === 'earlyHours');
  if (mayBeTomorrow)
    return (isMostlyOver(when, calendar) ? undefined : spanOn(calendar.days[0])) ?? spanOn(calendar.days[1]);

  const covered = calendar.days.slice(Math.max(0, first), Math.max(0, first + count));
  const [span, ...others] = covered.flatMap((day) => spanOn(day) ?? []);
  const isClipped = first + count > calendar.days.length;
  return span && { ...(others.length > 0 ? severalDays(when, [span, ...others], calendar) : span), isClipped };
}
