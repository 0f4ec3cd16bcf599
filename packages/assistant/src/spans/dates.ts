import { addDays, daysBetween, FORECAST_DAYS, type LocalDate, weekdayOf } from '@weather/core';
import type { CalendarDate, Days } from '../question/time/when';
import type { Calendar } from './calendar';

const WEEK = 7;
const SUNDAY = 6;
const WEEKEND_DAYS = 2;
/** Far enough ahead to tell whether a month runs past the forecast. */
const LOOK_AHEAD_DAYS = FORECAST_DAYS + 1;

/** Days counted from today. They may lie partly or wholly outside the forecast. */
export interface DayRun {
  first: number;
  count: number;
}
const NO_DAYS: DayRun = { first: 0, count: 0 };

const partsOf = (date: LocalDate) => date.split('-').map(Number) as [year: number, month: number, day: number];

function daysWhere(
  { today }: Calendar,
  test: (date: Required<Omit<CalendarDate, 'kind' | 'maySwap'>>) => boolean,
): DayRun {
  const [, thisMonth] = partsOf(today);
  const hits = Array.from({ length: LOOK_AHEAD_DAYS }, (_, offset) => {
    const [year, month, day] = partsOf(addDays(today, offset));
    return test({ year, month, day, monthsAhead: month === thisMonth ? 0 : 1 });
  });
  return { first: hits.indexOf(true), count: hits.filter(Boolean).length };
}

/** So many days from that weekday: the coming or running ones, or those of a given calendar week. */
function fromWeekday(
  weekday: number,
  count: number,
  which: { week?: number; notToday?: boolean },
  { today }: Calendar,
): DayRun {
  const inThisWeek = weekday - weekdayOf(today);
  if (which.week !== undefined) return { first: inThisWeek + which.week * WEEK, count };
  const running = inThisWeek > 0 ? inThisWeek - WEEK : inThisWeek;
  return { first: running + count > 0 && !which.notToday ? running : running + WEEK, count };
}

/** Western Easter Sunday, by Gauss's rule as Lichtenberg completed it. */
function easterOf(year: number): LocalDate {
  const century = Math.floor(year / 100);
  const leapShift = Math.floor((3 * century + 3) / 4);
  const moonAge = (19 * (year % 19) + 15 + leapShift - Math.floor((8 * century + 13) / 25)) % 30;
  const fullMoon = addDays(`${year}-03-21`, moonAge - Math.floor((moonAge + Math.floor((year % 19) / 11)) / 29));
  return addDays(fullMoon, SUNDAY - weekdayOf(fullMoon) || WEEK);
}

const agrees = (asked: number | undefined, actual: number) => asked === undefined || asked === actual;

export function runOf(days: Days, calendar: Calendar): DayRun {
  const weekStart = calendar.weekendStart + WEEKEND_DAYS - WEEK;
  switch (days.kind) {
    case 'ahead':
      return days;
    case 'weekday':
      return fromWeekday(days.weekday, days.count ?? 1, days, calendar);
    case 'weekend':
      return fromWeekday(calendar.weekendStart, WEEKEND_DAYS, days, calendar);
    case 'workweek':
      return fromWeekday(
        (weekStart + WEEK) % WEEK,
        WEEK - WEEKEND_DAYS,
        { notToday: days.notToday || !!days.week },
        calendar,
      );
    case 'week':
      // "This week" is the week that the screen shows, whichever day it is asked on.
      return days.week === 0
        ? { first: 0, count: WEEK }
        : fromWeekday((weekStart + WEEK) % WEEK, WEEK, { notToday: true }, calendar);
    case 'month':
      return daysWhere(
        calendar,
        (date) => agrees(days.month, date.month) && agrees(days.monthsAhead, date.monthsAhead),
      );
    case 'date':
      return daysWhere(calendar, ({ year, month, day, monthsAhead }) => {
        const isAsWritten = days.day === day && agrees(days.month, month);
        const isSwapped = !!days.maySwap && days.day === month && days.month === day;
        return (isAsWritten || isSwapped) && agrees(days.year, year) && agrees(days.monthsAhead, monthsAhead);
      });
    case 'easter':
      return { first: daysBetween(calendar.today, easterOf(partsOf(calendar.today)[0])) + days.daysAfter, count: 1 };
    case 'outOfRange':
      return NO_DAYS;
  }
}
