import type { TimeUnit } from '@weather/languages/assistant/lexicon';
import { type Cursor, leads } from './cursor';
import { dayAhead, OUT_OF_RANGE, THIS_WEEK, type When } from './when';

const MINUTES_IN: Record<TimeUnit, number> = {
  second: 1 / 60,
  minute: 1,
  hour: 60,
  day: 1440,
  week: 10_080,
  month: 43_200,
  year: 525_600,
};
const LINKS = ['next', 'last', 'this', 'ago', 'hence'] as const;
type Link = (typeof LINKS)[number];

function lengthOfTime(count: number, unit: TimeUnit, link: Link | undefined): When {
  if (link === 'last' || link === 'ago') return OUT_OF_RANGE;
  const minutes = count * MINUTES_IN[unit];
  if (MINUTES_IN[unit] < MINUTES_IN.day && (link === 'hence' || minutes <= MINUTES_IN.day))
    return { ahead: { from: link === 'hence' ? minutes : 0, to: minutes } };
  // "The next 48 hours" reach into a third day.
  const days = Math.ceil(minutes / MINUTES_IN.day) + Number(unit === 'hour');
  return { days: link === 'hence' ? dayAhead(days) : { kind: 'ahead', first: 0, count: Math.max(1, days) } };
}

/** "next week", "this month", "the week". */
function uncounted(unit: TimeUnit, link: Link | undefined): When | undefined {
  const ahead = link === 'next' ? 1 : 0;
  if (link && link !== 'next' && link !== 'this') return lengthOfTime(1, unit, link);
  if (unit === 'week') return ahead ? { days: { kind: 'week', week: 1 } } : THIS_WEEK;
  if (unit === 'month') return { days: { kind: 'month', monthsAhead: ahead } };
  if (!link) return undefined;
  if (unit === 'day') return ahead ? { daysLater: 1 } : { days: dayAhead(0) };
  return unit === 'year' ? OUT_OF_RANGE : lengthOfTime(1, unit, link);
}

function readCount(cursor: Cursor) {
  return cursor.take('number') ?? cursor.take('digits', ({ number }) => number > 0);
}

/** "in three hours", "the next 5 days", "3 prochains jours", "الأيام السبعة القادمة", "haftaya". */
export function readDuration(cursor: Cursor): When | undefined {
  const leading = cursor.peek().timeUnit ? undefined : LINKS.find((link) => cursor.take(link, leads));
  const countBefore = readCount(cursor);
  const inner = countBefore && (['next', 'last'] as const).find((link) => cursor.take(link));
  const unit = cursor.take('timeUnit');
  if (!unit) return undefined;
  const own = cursor.peek(-1);
  const { clock, date } = own;
  const isCountAfter = !countBefore && unit.weak && cursor.peek(1).next;
  const count = countBefore ?? (isCountAfter ? cursor.take('number') : undefined);
  const half = cursor.take('clockShift', ({ number, trails }) => trails && number === 30) ? 0.5 : 0;
  const trailing = LINKS.find((link) => cursor.seek(link, cursor.closesTime));
  // "अगले 3 घंटे में" is the next three hours, although it ends in "in".
  const outer = trailing === 'hence' ? (leading ?? trailing) : trailing;
  const link = outer ?? inner ?? leading ?? (count ? undefined : LINKS.find((fused) => own[fused]));

  // Unlinked, "3 heures" is an hour, "3日" a date, and "a day" or "days" no time at all.
  if (!link && (clock || date || (count ? count.weak && unit.name !== 'week' : unit.weak))) return undefined;
  const number = count?.number ?? unit.number;
  if (!link && count && unit.name === 'year') return undefined;
  if (!count && !number) return uncounted(unit.name, link);
  const when = lengthOfTime(number + half, unit.name, link);
  if (trailing && when.ahead && cursor.peek(-1).period?.name === 'later')
    return { ...when, minutesLater: when.ahead.to };
  return count && !link ? { ...when, isLength: true } : when;
}
