import { addDays, dateOf, HOUR, hourOf, type LocalDate, MINUTE, minuteOf } from '@weather/core';
import { onDay, type TimeName } from '../facts/fact';
import type { When } from '../question/time/when';
import { type Calendar, instantAt, localTimeAt } from './calendar';
import { DAY_MINUTES, endAfter, isNight, minutesOfPart, readingsOf } from './hours';
import { hoursSpan, nowSpan, pointSpan, type Span } from './span';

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

export function aheadSpan(calendar: Calendar, ahead: { from: number; to: number }): Span | undefined {
  const { now, days } = calendar;
  const end = instantAt(calendar, days.at(-1)?.date ?? calendar.today, DAY_MINUTES);
  const asked = now + ahead.to * MINUTE;
  if (ahead.from > 0) return asked < end ? pointSpan(calendar, asked) : undefined;
  const count = Math.max(1, Math.min(Math.ceil(ahead.to / 60), Math.floor((end - now) / HOUR)));
  const to = now + count * HOUR;
  const dates = days.map(({ date }) => date).filter((date) => date <= dateOf(localTimeAt(calendar, to - 1)));
  return { ...hoursSpan(calendar, now, to, { as: 'nextHours', count }, dates), isClipped: asked > end };
}

export function momentSpan(calendar: Calendar, moment: When['moment']): Span | undefined {
  if (moment === 'now') return nowSpan(calendar);
  const hours = moment === 'soon' ? SOON_HOURS : LATER_HOURS_AT_LEAST;
  const midnight = instantAt(calendar, calendar.today, DAY_MINUTES);
  if (moment === 'soon' || midnight - calendar.now < hours * HOUR)
    return aheadSpan(calendar, { from: 0, to: hours * 60 });
  return hoursSpan(calendar, calendar.now, midnight, { as: 'restOfToday' }, [calendar.today]);
}

/** "On Saturday until midnight" starts when people get up, and "until 6" at the midnight before. */
function startOfDay({ until }: When): number {
  const [morning] = minutesOfPart('morning');
  return until && endAfter(0, until, true) > morning ? morning : 0;
}

/** The hours that a time names on one date. `undefined` if they are over. */
export function hoursOn(calendar: Calendar, date: LocalDate, when: When): Span | undefined {
  const { part, clock, onwards } = when;
  const until = (when.until?.clock ?? when.until?.part) && when.until;
  const elapsed = date === calendar.today ? minutesNow(calendar) : 0;
  const [partStart, partEnd] = part ? minutesOfPart(part, when.partHours) : [elapsed || startOfDay(when), DAY_MINUTES];
  const readings = readingsOf(when);
  const isLive = (minutes: number) =>
    until ? endAfter(minutes, until, false) > elapsed : minutes + GRACE_MINUTES >= elapsed;
  const asToday = clock?.isFromToday
    ? readings.find((minutes) => minutes + GRACE_MINUTES >= minutesNow(calendar))
    : undefined;
  const start = (asToday ?? readings.find(isLive) ?? readings.at(-1) ?? partStart) + (when.minutesLater ?? 0);
  const from = instantAt(calendar, date, start);
  if (clock && !until && !onwards) return isLive(start) ? pointSpan(calendar, from) : undefined;

  const end = until
    ? endAfter(start, until, !clock && (!part || isNight(part)))
    : Math.max(partEnd, onwards && !clock ? DAY_MINUTES : 0, start + 60);
  const to = instantAt(calendar, date, end);
  if (to <= calendar.now) return undefined;
  const [first, last] = [localTimeAt(calendar, Math.max(from, calendar.now)), localTimeAt(calendar, to)];
  let hours: TimeName = { as: 'between', from: first, to: last };
  if (from <= calendar.now && end <= DAY_MINUTES) hours = { as: 'until', time: last };
  else if (!until && end === DAY_MINUTES) hours = { as: 'from', time: first };
  const isJustPart = part && start === partStart && end === partEnd;
  const name: TimeName = isJustPart ? { as: 'part', date, part } : onDay(dateOf(first), hours);
  return hoursSpan(calendar, from, to, name, [date]);
}

/** In the small hours, the night that is meant began yesterday. */
export function runningNight(calendar: Calendar, when: When): Span | undefined {
  if (!isNight(when.part) || when.until || minutesNow(calendar) >= NIGHT_ENDS_HOUR * 60) return undefined;
  const span = hoursOn(calendar, addDays(calendar.today, -1), when);
  if (when.clock) return span;
  return span && { ...span, name: { as: 'part', date: calendar.today, part: 'night' }, dates: [calendar.today] };
}

/** From then on, "in the morning" is tomorrow's. */
const MID_MORNING_HOUR = 10;
export const isMostlyOver = ({ part, clock }: When, calendar: Calendar) =>
  part === 'morning' && !clock && minutesNow(calendar) >= MID_MORNING_HOUR * 60;
