import type { PlainText } from '../../text/normalise';
import { isStrong, numeralSenses, plainSense, type Senses, sensesOf } from '../../text/senses';
import type { Token } from '../../text/token';
import type { Cursor } from './cursor';

const YEAR_DIGITS = 4;
const UNTIL = sensesOf({ until: plainSense() });
const RANGE = /^([\d:]+)-([\d:]+)$/;

/** Whether `next` fills the empty places of `total`: twenty|three, soixante|dix, two thousand|and five. */
function fills(total: number, next: number, afterAnd: boolean): boolean {
  if (total % 100 === 0) return next < Math.min(total, total % 1000 === 0 ? 1000 : 100);
  if (total === 60 || total === 80) return next < 20;
  // "diez y cinco" is five past ten.
  return total % 10 === 0 && next < 10 && !(total === 10 && afterAnd);
}

/** A number word with the multiplier that follows it, or either alone. */
function readTerm(cursor: Cursor): { value: number; isOrdinal: boolean } | undefined {
  if (cursor.peek().digits) return undefined;
  const number = cursor.take('number');
  const ordinal = number ? undefined : cursor.take('ordinal');
  if (ordinal) return { value: ordinal.number, isOrdinal: true };
  const multiplier = cursor.take('multiplier');
  if (!number && !multiplier) return undefined;
  return { value: (number?.number ?? 1) * (multiplier?.number ?? 1), isOrdinal: false };
}

/** 二零二七年 */
function readYearByDigits(cursor: Cursor): Token['senses'] | undefined {
  let year = 0;
  for (let place = 0; place < YEAR_DIGITS; place++) {
    const digit = cursor.take('number', ({ number }) => number < 10);
    if (!digit) return undefined;
    year = year * 10 + digit.number;
  }
  return sensesOf({ number: plainSense(year) });
}

function readSpokenNumber(cursor: Cursor): Token['senses'] | undefined {
  const start = cursor.position;
  // In "без двадцати восемь" the last number is the hour.
  const { minutesTo } = cursor.peek(-1);
  const endsInHour = isStrong(minutesTo) && minutesTo?.leads;
  const first = readTerm(cursor);
  if (!first) return undefined;
  let { value: total, isOrdinal } = first;

  function readAddend() {
    const afterAnd = cursor.take('and') !== undefined;
    const term = readTerm(cursor);
    if (!term || (endsInHour && !cursor.peek().number)) return undefined;
    const isTens = term.value % 10 === 0 && term.value < 100 && afterAnd === term.value > 10;
    const followsUnits = cursor.lexicon.unitsFirst && isTens && total % 100 > 0 && total % 100 < 10;
    return followsUnits || fills(total, term.value, afterAnd) ? term : undefined;
  }
  for (let term = cursor.attempt(readAddend); term; term = cursor.attempt(readAddend)) {
    total += term.value;
    isOrdinal ||= term.isOrdinal;
  }
  if (cursor.position === start + 1 && !cursor.peek(-1).multiplier) return undefined;
  return sensesOf(
    isOrdinal ? { ordinal: plainSense(total), date: cursor.peek(-1).date } : { number: plainSense(total) },
  );
}

/** "3-5" is "3 to 5". */
function splitRange({ start, end }: Token, plain: string): Token[] | undefined {
  const [, from, to] = RANGE.exec(plain.slice(start, end)) ?? [];
  if (!from || !to) return undefined;
  const dash = start + from.length;
  return [
    { start, end: start, senses: sensesOf({ from: plainSense() }) },
    { start, end: dash, senses: numeralSenses(from) },
    { start: dash, end: dash + 1, senses: UNTIL },
    { start: dash + 1, end, senses: numeralSenses(to) },
  ];
}

/** The dash of "9am-1pm" and "Wed-Fri" is lost in folding. */
function followsDash({ start, senses }: Token, before: Senses, { typed, origins }: PlainText): boolean {
  const mayBeRange = senses.weekday
    ? before.weekday
    : senses.digits && (before.am ?? before.pm ?? before.clock ?? before.digits);
  return !!mayBeRange && /[-–~〜] ?$/.test(typed.slice(Math.max(0, (origins[start] ?? 0) - 2), origins[start]));
}

/** Makes one token of each number, however many words it takes. */
export function joinNumbers(cursor: Cursor, text: PlainText): Token[] {
  const joined: Token[] = [];
  for (let token = cursor.tokens[0]; token; token = cursor.tokens[cursor.position]) {
    const { digits, number, ordinal, multiplier } = token.senses;
    const isWord = !digits && (number || isStrong(ordinal) || multiplier);
    const senses = isWord && (cursor.attempt(readYearByDigits) ?? cursor.attempt(readSpokenNumber));
    if (senses) joined.push({ start: token.start, end: (cursor.tokens[cursor.position - 1] as Token).end, senses });
    else {
      const range = digits && (!cursor.peek(-1).date?.leads || cursor.peek(1).month) && splitRange(token, cursor.plain);
      if (followsDash(token, cursor.peek(-1), text))
        joined.push({ start: token.start, end: token.start, senses: UNTIL });
      if (range) joined.push(...range);
      else joined.push(token);
      cursor.position++;
    }
  }
  return joined;
}
