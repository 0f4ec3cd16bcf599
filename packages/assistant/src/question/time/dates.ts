import { isStrong } from '../../text/senses';
import { type Cursor, leads, trails } from './cursor';
import { type CalendarDate, OUT_OF_RANGE, type When } from './when';

const FIGURES = /^(\d{1,4})([./-])(\d{1,2})(?:\2(\d{1,4}))?$/;
const CENTURY = 2000;

const isDayOfMonth = ({ number }: { number: number }) => number >= 1 && number <= 31;
const isYear = ({ number }: { number: number }) => number >= 1900 && number < 2200;
const dated = (date: Omit<CalendarDate, 'kind'>): When => ({ days: { kind: 'date', ...date } });

function readYear(cursor: Cursor): number | undefined {
  const year = cursor.seek('number', isYear)?.number;
  if (year) cursor.take('timeUnit', ({ name }) => name === 'year');
  return year;
}

/** "the 5th", "5号", "el 5", "5". `isMarked` if it is a date even with no month. */
function readDay(cursor: Cursor) {
  const before = cursor.take('date', leads);
  const ordinal = cursor.take('ordinal', isDayOfMonth);
  const number = ordinal ?? cursor.take('number', isDayOfMonth);
  if (!number) return undefined;
  const { date: ownForm } = cursor.peek(-1);
  const after = cursor.take('date', trails);
  const { timeUnit, unit, am, pm, clock } = cursor.peek();
  const leadsAnHour = clock?.leads && cursor.peek(1).number;
  if (!after && !leadsAnHour && (timeUnit || unit || am || pm || clock?.trails)) return undefined;
  const isMarked =
    after !== undefined ||
    !!ownForm?.trails ||
    (!number.weak && (isStrong(before) || (before && ordinal) !== undefined));
  return { day: number.number, isMarked };
}

/** 2027-03-12, 12/3, 12.3.2027. "7.30" is left for the clock. */
export function readDateInFigures(cursor: Cursor): When | undefined {
  cursor.take('date', leads);
  const [, first, mark, second, third] = (cursor.take('digits') && FIGURES.exec(cursor.taken)) || [];
  if (!first || !second) return undefined;
  const [a, b, c] = [first, second, third].map(Number) as [number, number, number];
  if (first.length === 4) return third ? dated({ year: a, month: b, day: c }) : undefined;

  const { am, pm, clock, unit } = cursor.peek();
  const isDayFirst = cursor.lexicon.dateOrder === 'dayFirst';
  const isClockOrDecimal = b < 1 || b > 12 || !isDayFirst || am || pm || unit || clock?.trails;
  if (mark === '.' && !third && isClockOrDecimal) return undefined;
  const year = third ? (c % CENTURY) + CENTURY : undefined;
  return dated({ day: isDayFirst ? a : b, month: isDayFirst ? b : a, year, maySwap: true });
}

/** "5 March 2027", "the 5th". */
export function readDayFirst(cursor: Cursor): When | undefined {
  const day = readDay(cursor);
  if (!day) return undefined;
  const month = cursor.seek('month')?.number;
  if (!month) return day.isMarked ? dated({ day: day.day }) : undefined;
  return dated({ day: day.day, month, year: readYear(cursor) });
}

/** "March the 5th", "2027年3月5日", "March", "2030". */
export function readMonthFirst(cursor: Cursor): When | undefined {
  const yearBefore = cursor.peek().number && readYear(cursor);
  const month = cursor.take('month');
  if (!month) return yearBefore ? OUT_OF_RANGE : undefined;
  const day = cursor.attempt(readDay);
  const year = yearBefore ?? readYear(cursor);
  if (day) return dated({ day: day.day, month: month.number, year });
  const isCued = cursor.peek(-2).placeCue !== undefined;
  return month.weak && !year && !isCued ? undefined : { days: { kind: 'month', month: month.number } };
}

export function readHoliday(cursor: Cursor): When | undefined {
  const easter = cursor.take('easter');
  if (easter) return { days: { kind: 'easter', daysAfter: easter.number } };
  const holiday = cursor.take('holiday')?.number;
  return holiday ? dated({ month: Math.floor(holiday / 100), day: holiday % 100 }) : undefined;
}
