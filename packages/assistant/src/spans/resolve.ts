import { addDays, type Day, dateOf, HOUR, hourOf, type LocalDate, MINUTE, minuteOf } from '@weather/core';
import { onDay, type TimeName } from '../facts/fact';
import { dayAhead, type When } from '../question/time/when';
import { type Calendar, instantAt, localTimeAt } from './calendar';
import { type DayRun, runOf } from './dates';
import { DAY_MINUTES, endAfter, minutesOfPart, readingsOf } from './hours';
import { daySpan, daysSpan, hoursSpan, nowSpan, pointSpan, type Span } from './span';

const SOON_HOURS = 2;
const LATER_HOURS_AT_LEAST = 4;
/** "At 9", asked at 9:20, is still this morning. */
const GRACE_MINUTES = 30;
/** Until then, "tonight" is the night that is running. */
const NIGHT_ENDS_HOUR = 5;

function minutesNow(calendar: Calendar): number {
  const time = localTimeAt(calendar, calendar.now);
  return hourOf(time) * 60 + minuteOf(time);
}

function aheadSpan(calendar: Calendar, ahead: { from: number; to: number }): Span | undefined {
  const { now, days } = calendar;
  const end = instantAt(calendar, days.at(-1)?.date ?? calendar.today, DAY_MINUTES);
  const asked = now + ahead.to * MINUTE;
  if (ahead.from > 0) return asked < end ? pointSpan(calendar, asked) : undefined;
  const count = Math.max(1, Math.min(Math.ceil(ahead.to / 60), Math.floor((end - now) / HOUR)));
  const to = now + count * HOUR;
  const dates = days.map(({ date }) => date).filter((date) => date <= dateOf(localTimeAt(calendar, to - 1)));
  return { ...hoursSpan(calendar, now, to, { as: 'nextHours', count }, dates), isClipped: asked > end };
}

function momentSpan(calendar: Calendar, moment: When['moment']): Span | undefined {
  if (moment === 'now') return nowSpan(calendar);
  const hours = moment === 'soon' ? SOON_HOURS : LATER_HOURS_AT_LEAST;
  const midnight = instantAt(calendar, calendar.today, DAY_MINUTES);
  if (moment === 'soon' || midnight - calendar.now < hours * HOUR)
    return aheadSpan(calendar, { from: 0, to: hours * 60 });
  return hoursSpan(calendar, calendar.now, midnight, { as: 'restOfToday' }, [calendar.today]);
}

/** The hours that a time names on one date. `undefined` if they are over. */
function hoursOn(calendar: Calendar, date: LocalDate, when: When): Span | undefined {
  const { part, clock, until, onwards } = when;
  const elapsed = date === calendar.today ? minutesNow(calendar) : 0;
  const [partStart, partEnd] = part ? minutesOfPart(part) : [elapsed, DAY_MINUTES];
  const readings = readingsOf(when);
  const isLive = (minutes: number) =>
    until ? endAfter(minutes, until, false) > elapsed : minutes + GRACE_MINUTES >= elapsed;
  const start = readings.find(isLive) ?? readings.at(-1) ?? partStart;
  const from = instantAt(calendar, date, start);
  if (clock && !until && !onwards) return isLive(start) ? pointSpan(calendar, from) : undefined;

  const end = until
    ? endAfter(start, until, !part && !clock)
    : Math.max(partEnd, onwards && !clock ? DAY_MINUTES : 0, start + 60);
  const to = instantAt(calendar, date, end);
  if (to <= calendar.now) return undefined;
  const between: TimeName = {
    as: 'between',
    from: localTimeAt(calendar, Math.max(from, calendar.now)),
    to: localTimeAt(calendar, to),
  };
  const isJustPart = part && start === partStart && end === partEnd;
  return hoursSpan(calendar, from, to, isJustPart ? { as: 'part', date, part } : onDay(dateOf(between.from), between), [
    date,
  ]);
}

const namesHours = (when: When | undefined) => (when?.part ?? when?.clock) !== undefined;

/** In the small hours, the night that is meant began yesterday. */
function runningNight(calendar: Calendar, when: When): Span | undefined {
  if (when.part !== 'night' || when.clock || when.until || minutesNow(calendar) >= NIGHT_ENDS_HOUR * 60)
    return undefined;
  const span = hoursOn(calendar, addDays(calendar.today, -1), when);
  return span && { ...span, name: { as: 'part', date: calendar.today, part: 'night' }, dates: [calendar.today] };
}

function daysAsked(when: When, calendar: Calendar): DayRun {
  const { days, until, daysLater = 0, onwards } = when;
  const { first, count } = runOf(days ?? dayAhead(0), calendar);
  const start = { first: first + daysLater, count };
  if (onwards && !until && !namesHours(when) && count > 0)
    return { ...start, count: Math.max(1, calendar.days.length - start.first) };
  if (!until?.days) return start;

  const end = runOf(until.days, calendar);
  if (end.count === 0) return { ...start, count: days && count === 0 ? 0 : Number.POSITIVE_INFINITY };
  const last = end.first + end.count - 1 + (end.first < start.first && until.days.kind === 'weekday' ? 7 : 0);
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
  const hasHours = (namesHours(when) || namesHours(when.until)) && !(when.until?.days && count > 1);
  if (isToday && when.ahead) return aheadSpan(calendar, when.ahead);
  if (isToday && when.moment && !hasHours) return momentSpan(calendar, when.moment);
  const night = isToday ? runningNight(calendar, when) : undefined;
  if (night) return night;

  const spanOn = (day: Day | undefined) =>
    day && (hasHours ? hoursOn(calendar, day.date, when) : daySpan(calendar, day));
  const mayBeTomorrow = isToday && (!(when.days ?? when.until?.days) || when.part === 'earlyHours');
  if (mayBeTomorrow) return spanOn(calendar.days[0]) ?? spanOn(calendar.days[1]);

  const covered = calendar.days.slice(Math.max(0, first), Math.max(0, first + count));
  const [span, ...others] = covered.flatMap((day) => spanOn(day) ?? []);
  const isClipped = first + count > calendar.days.length;
  return span && { ...(others.length > 0 ? severalDays(when, [span, ...others], calendar) : span), isClipped };
}
