import { isStrong } from '../../text/senses';
import { type Cursor, leads, trails } from './cursor';
import { type Days, dayAhead, OUT_OF_RANGE, type When } from './when';

/** "tomorrow pm" */
const HALVES = [
  ['am', 'morning'],
  ['pm', 'afternoon'],
] as const;
const MODIFIERS = ['next', 'last', 'this'] as const;
type Modifier = (typeof MODIFIERS)[number];

const takeModifier = (cursor: Cursor, side: Cursor['closesTime']) =>
  MODIFIERS.find((modifier) => cursor.take(modifier, side));

function whichOne(cursor: Cursor, modifier: Modifier | undefined) {
  if (modifier === 'last') return { week: -1 };
  if (modifier !== 'next') return {};
  return cursor.lexicon.nextMeansNextWeek ? { week: 1 } : { notToday: true };
}

/** 12 is tomorrow and the day after. */
function runOfDays(number: number): Days {
  const [first, last] = [Math.floor(number / 10), number % 10];
  return first && last > first ? { kind: 'ahead', first, count: last - first + 1 } : dayAhead(number);
}

/** 57 is Friday to Sunday. */
function runOfWeekdays(number: number) {
  const [first, last] = [Math.floor(number / 10), number % 10];
  return first ? { weekday: first - 1, count: ((last - first + 7) % 7) + 1 } : { weekday: last - 1 };
}

/** "Friday", "next Friday", "el fin de semana que viene". */
export function readWeekdays(cursor: Cursor): When | undefined {
  const before = takeModifier(cursor, leads);
  const weekday = cursor.take('weekday', ({ weak }) => !weak || before !== undefined);
  const { part } = cursor.peek(-1);
  const kind = weekday ? undefined : cursor.take('period')?.name;
  const which = whichOne(cursor, takeModifier(cursor, cursor.closesTime) ?? before);
  if (weekday)
    return { days: { kind: 'weekday', ...runOfWeekdays(weekday.number), ...which }, ...(part && { part: part.name }) };
  return kind === 'weekend' || kind === 'workweek' ? { days: { kind, ...which } } : undefined;
}

/** "this morning", "tonight", and the second word of "heute Morgen". */
export function readPart(cursor: Cursor): When | undefined {
  const { day: dayBefore, weekday: weekdayBefore } = cursor.peek(-1);
  const before = takeModifier(cursor, leads);
  const half =
    (dayBefore ?? weekdayBefore) && cursor.position === cursor.tokens.length - 1 && !cursor.peek().part
      ? HALVES.find(([kind]) => cursor.take(kind, trails))
      : undefined;
  if (half) return { part: half[1] };
  const { day, period } = cursor.peek();
  const part = cursor.take('part');
  if (!part || (part.weak && !before && !dayBefore && !weekdayBefore)) return undefined;
  const modifier = takeModifier(cursor, cursor.closesTime) ?? before;
  if (modifier === 'last') return OUT_OF_RANGE;
  if (period?.name === 'dayAfter') return { daysLater: 1, part: part.name };
  if (day && !part.weak) return { days: dayAhead(day.number), part: part.name };
  return modifier === 'this' ? { days: dayAhead(0), part: part.name } : { part: part.name };
}

/** "tomorrow", "now", "yesterday". */
export function readNamedTime(cursor: Cursor): When | undefined {
  const { day, period } = cursor.peek();
  cursor.position++;
  const isPast = period?.name === 'past' && (!period.weak || cursor.tokens.some(({ senses }) => senses.pastTense));
  if (isPast) return OUT_OF_RANGE;
  const givesWay =
    day?.weak && cursor.tokens.some(({ senses }) => isStrong(senses.day) || senses.weekday || senses.month);
  if (day && !givesWay)
    return day.weak ? { days: runOfDays(day.number), isImplied: true } : { days: runOfDays(day.number) };
  if (!period || period.weak) return undefined;
  const { name } = period;
  if (name === 'dayAfter') return { daysLater: 1 };
  return name === 'now' || name === 'soon' || name === 'later' ? { moment: name } : OUT_OF_RANGE;
}
