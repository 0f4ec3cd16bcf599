import { isStrong, opensTime, type Sense, type Senses } from '../../text/senses';
import { holds, sensesAt, type Token } from '../../text/token';
import { readClock } from './clocks';
import type { Cursor } from './cursor';
import { readDateInFigures, readDayFirst, readHoliday, readMonthFirst } from './dates';
import { readDuration } from './durations';
import { readNamedTime, readPart, readWeekdays } from './named-times';
import type { When } from './when';

/** One field of a time, such as its day or its hour, and the tokens that it covers. */
export interface Piece {
  when: When;
  start: number;
  end: number;
  /** A number that is an hour only if its neighbours say so. */
  isBare: boolean;
}

/** A piece with what the words around it make of it. */
export interface LinkedPiece extends Piece {
  role: 'from' | 'until' | 'not' | undefined;
  /** "and" or "or" parts it from the piece before. */
  isAnother: boolean;
}

const LINK_REACH = 2;

/** Each reader is tried only where the text has a word that it needs. */
function readWhen(cursor: Cursor, said: Senses): When | undefined {
  const { timeUnit, digits, month, date, ordinal, number, holiday, easter, weekday, period, part, am, pm, day } = said;
  return (
    (timeUnit && cursor.attempt(readDuration)) ??
    (digits && cursor.attempt(readDateInFigures)) ??
    ((month ?? date) && (number ?? ordinal) && cursor.attempt(readDayFirst)) ??
    ((month ?? number) && cursor.attempt(readMonthFirst)) ??
    ((holiday ?? easter) && cursor.attempt(readHoliday)) ??
    ((weekday ?? period) && cursor.attempt(readWeekdays)) ??
    ((part ?? am ?? pm) && cursor.attempt(readPart)) ??
    ((day ?? period) && cursor.attempt(readNamedTime))
  );
}

function readPiece(cursor: Cursor, said: Senses): Piece | undefined {
  const start = cursor.position;
  const when = readWhen(cursor, said);
  if (when) return { when, start, end: cursor.position, isBare: false };
  const reading = (said.number ?? said.digits ?? said.ordinal ?? said.namedHour) && cursor.attempt(readClock);
  return reading && { when: { clock: reading.clock }, start, end: cursor.position, isBare: !reading.isMarked };
}

/** A piece starts at a word of time, or at the link just before one. */
function readPieces(cursor: Cursor, said: Senses): Piece[] {
  const pieces: Piece[] = [];
  while (cursor.position < cursor.tokens.length) {
    const first = cursor.peek();
    const piece = (first.isTimeWord || (cursor.peek(1).isTimeWord && opensTime(first))) && readPiece(cursor, said);
    if (piece) pieces.push(piece);
    else cursor.position++;
  }
  return pieces;
}

type Link = 'from' | 'until' | 'between';

/** The link that governs a piece, over at most a filler word and never over another piece. */
function linkOf(tokens: readonly Token[], pieces: Piece[], index: number, kind: Link): Sense | undefined {
  const piece = index < 0 ? undefined : pieces[index];
  if (!piece) return undefined;
  const links: Sense[] = [];
  const earliest = Math.max(piece.start - LINK_REACH, index > 0 ? (pieces[index - 1] as Piece).end : 0);
  for (let at = piece.start - 1; at >= earliest; at--) {
    const senses = sensesAt(tokens, at);
    const link = senses[kind];
    if (link?.leads) links.push(link);
    else if (!senses.filler) break;
  }
  const end = Math.min(piece.end + LINK_REACH, pieces[index + 1]?.start ?? tokens.length);
  for (let at = piece.end; at < end; at++) {
    const senses = sensesAt(tokens, at);
    const link = senses[kind];
    if (link?.trails) links.push(link);
    else if (!senses.filler) break;
  }
  return links.find(isStrong) ?? links[0];
}

function roleOf(tokens: readonly Token[], pieces: Piece[], index: number, isClose: boolean): LinkedPiece['role'] {
  const { start, end } = pieces[index] as Piece;
  const link = (offset: number, kind: Link) => linkOf(tokens, pieces, index + offset, kind);
  if (pieces.length > 1 && (sensesAt(tokens, start - 1).not?.leads || sensesAt(tokens, end).not?.trails)) return 'not';
  if (isClose && (link(-1, 'between')?.leads || link(0, 'between')?.trails) && !holds(tokens, 'than')) return 'until';
  // "a las" both starts a clock time and means "to".
  const from = link(-1, 'from');
  // "cumadan pazartesiye" marks only its start.
  if (from?.trails && isClose && pieces[index - 1]?.when.days && pieces[index]?.when.days && !holds(tokens, 'more'))
    return 'until';
  const opensSpan = from && (!from.weak || !pieces[index - 1]?.when.days);
  const until = link(0, 'until') ?? (opensSpan && sensesAt(tokens, start).until);
  // In "el sábado a mediodía", a weak "to" between a day and its hours is "at".
  const [before, own] = [pieces[index - 1]?.when, (pieces[index] as Piece).when];
  const isAt = before?.days && !before.part && own.part && !own.days;
  if (until && (!until.weak || (isClose && !isAt))) return 'until';
  return isStrong(link(0, 'from')) ? 'from' : undefined;
}

/** Finds the pieces of time in a question, and how each is linked to the one before. */
export function linkedPieces(cursor: Cursor, said: Senses): LinkedPiece[] {
  const { tokens } = cursor;
  return readPieces(cursor, said).map(({ when, start, end, isBare }, index, pieces) => {
    const gap = index > 0 ? tokens.slice(pieces[index - 1]?.end, start) : undefined;
    const role =
      (said.from ?? said.until ?? said.between ?? said.not ?? gap) &&
      roleOf(tokens, pieces, index, !!gap && gap.length <= LINK_REACH);
    return { when, start, end, isBare, role, isAnother: !!gap && role !== 'until' && holds(gap, 'and') };
  });
}
