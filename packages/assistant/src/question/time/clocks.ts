import { isStrong } from '../../text/senses';
import { type Cursor, leads, trails } from './cursor';
import type { Clock } from './when';

const FIGURES = /^(\d{1,2})[:.](\d\d)(?::\d\d)?$/;
const DOTTED_DATE = /\.(0[1-9]|1[0-2])$/;
const HOURS_IN_DAY = 24;

/** `isMarked` if it cannot be just a number. */
export interface ClockReading {
  clock: Clock;
  isMarked: boolean;
}

const isMinutes = ({ number, weak }: { number: number; weak: boolean }) => number < 60 && !weak;
const isMinuteUnit = ({ name }: { name: string }) => name === 'minute';

function readMinutes(cursor: Cursor): number | undefined {
  // 三点五点 is two hours, but "yedi otuzda" is one time.
  const isAfterClockWord = cursor.peek(-1).clock?.trails;
  cursor.take('number', ({ number }) => number === 0 && cursor.peek(1).number !== undefined);
  const minutes = cursor.take('number', isMinutes)?.number;
  if (minutes !== undefined && cursor.take('timeUnit', isMinuteUnit)) return minutes;
  const { timeUnit, month, clock, date } = cursor.peek();
  return timeUnit || month || date?.trails || (isStrong(clock) && clock?.trails && isAfterClockWord)
    ? undefined
    : minutes;
}

/** "ten past", "20 minutes to", "без десяти". "5 to 8" is a span of hours unless a clock word leads it. */
function readMinutesBefore(cursor: Cursor): number | undefined {
  const isLed = cursor.peek(-1).clock !== undefined;
  const lacking = cursor.take('minutesTo', (sense) => sense.leads && !sense.weak);
  const minutes = readMinutes(cursor);
  if (!minutes) return undefined;
  if (lacking) return -minutes;
  if (minutes % 5 !== 0 && !cursor.peek(-1).timeUnit) return undefined;
  if (cursor.take('minutesPast', leads)) return minutes;
  return cursor.take('minutesTo', (sense) => sense.leads && (isLed || !sense.weak)) ? -minutes : undefined;
}

/** "thirty", "y media", "menos diez", "二十分", "on kala". "7 y 9" is two hours. */
function readMinutesAfter(cursor: Cursor): number | undefined {
  const shift = cursor.take('clockShift', trails);
  if (shift) return shift.number;
  const lacking = cursor.take('minutesTo', trails);
  const added = cursor.take('minutesPast', trails);
  const minutes = readMinutes(cursor);
  if (minutes === undefined || (added && minutes % 5 !== 0)) return undefined;
  if (!lacking && !added) cursor.take('minutesPast', (sense) => sense.trails && !cursor.peek().and);
  return (lacking ?? cursor.take('minutesTo', trails)) ? -minutes : minutes;
}

function readHour(cursor: Cursor) {
  const named = cursor.take('namedHour');
  if (named) return { minutes: named.number * 60, isMarked: !named.weak, isWeak: false, isWholeDay: named.number > 12 };

  const number = cursor.take('number') ?? cursor.take('ordinal');
  const [, hour, minute] = (!number && cursor.take('digits') && FIGURES.exec(cursor.taken)) || [];
  const minutes = number ? number.number * 60 : Number(hour) * 60 + Number(minute);
  if (!(minutes <= HOURS_IN_DAY * 60) || Number(minute) >= 60) return undefined;
  const isWholeDay = minutes >= 13 * 60 || minutes < 60 || cursor.taken.startsWith('0');
  return { minutes, isMarked: !number, isWeak: number?.weak, isWholeDay };
}

const readHalf = (cursor: Cursor, side: (sense: { leads: boolean; trails: boolean }) => boolean) =>
  (['am', 'pm'] as const).find((half) => cursor.take(half, side));

/** "at 7", "7:30 pm", "halb acht", "七点半", "15h30", and any bare number that could be an hour. */
export function readClock(cursor: Cursor): ClockReading | undefined {
  const halfBefore = readHalf(cursor, leads);
  const wordBefore = cursor.take('clock', leads);
  const minutesBefore = cursor.attempt(readMinutesBefore);
  const shift = cursor.take('clockShift', leads)?.number;
  const hour = readHour(cursor);
  if (!hour) return undefined;
  const mayBeDate = wordBefore?.weak && DOTTED_DATE.test(cursor.taken);
  const wordAfter = cursor.take('clock', trails);
  if (mayBeDate && !wordAfter) return undefined;
  const minutesAfter = cursor.attempt(readMinutesAfter);
  const { clockShift, minutesPast, minutesTo } = cursor.peek(-1);
  const closing =
    minutesAfter === undefined
      ? undefined
      : (cursor.take('clock', trails) ?? minutesPast ?? minutesTo ?? (cursor.peek().timeUnit ? undefined : clockShift));
  const { unit, month, timeUnit, date } = cursor.peek();
  if (
    !wordAfter &&
    !hour.isMarked &&
    minutesAfter === undefined &&
    (unit || month || date?.trails || (timeUnit && !date))
  )
    return undefined;
  const half = halfBefore ?? readHalf(cursor, trails);

  const isSure = hour.isMarked || [half, wordAfter, closing, minutesBefore, shift].some((mark) => mark !== undefined);
  const isMarked = isSure || (hour.isWeak ? false : isStrong(wordBefore));
  if (hour.isWeak && !isSure) return undefined;
  const minutes = hour.minutes + (minutesBefore ?? 0) + (shift ?? 0) + (minutesAfter ?? 0);
  return { clock: { minutes, half: hour.isWholeDay ? 'day' : half }, isMarked };
}
