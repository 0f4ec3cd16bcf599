import { type DayPart, PART_HOURS } from '@weather/languages/assistant/concepts';
import type { Lexicon } from '@weather/languages/assistant/lexicon';
import { isNight } from '../../spans/hours';
import type { Utterance } from '../../text/token';
import { Cursor } from './cursor';
import { type LinkedPiece, linkedPieces } from './pieces';
import { type Days, isOneDay, OUT_OF_RANGE, type When } from './when';

const MOST_TIMES = 4;
const LONGEST_STAY_DAYS = 21;

/** Keeps a bare number where a neighbour makes it an hour ("7 tonight", "after 5") or a date ("3 to 5 March"). */
function settle(piece: LinkedPiece, index: number, pieces: LinkedPiece[]): LinkedPiece | undefined {
  if (piece.role === 'not') return undefined;
  if (!piece.isBare) return piece;
  const previous = pieces[index - 1];
  const next = pieces[index + 1];
  const partner = next && (next.role === 'until' || next.isAnother) && next.start - piece.end <= 1 ? next : undefined;
  const day = (piece.when.clock?.minutes ?? 0) / 60;
  if (partner?.when.days?.kind === 'date') return { ...piece, when: { days: { ...partner.when.days, day } } };
  const first = piece.role === 'until' ? previous?.when.days : undefined;
  if (first?.kind === 'date' && !first.month && day > first.day) return { ...piece, when: { days: { ...first, day } } };
  const besidePart =
    (previous?.when.part && previous.end === piece.start) || (next?.when.part && next.start - piece.end <= 2);
  const besideClock =
    (partner?.when.clock && (partner.role || !partner.isBare)) ||
    (piece.isAnother && previous?.when.clock && !previous.isBare);
  return piece.role || besidePart || besideClock ? piece : undefined;
}

/** Two ways of naming days that together name one: "Tuesday next week", "Monday the 5th", "the 5th of next month". */
function narrow(a: Days, b: Days): Days | undefined {
  if (b.kind === 'week' && (a.kind === 'weekday' || a.kind === 'weekend' || a.kind === 'workweek'))
    return b.week === 0 ? a : { ...a, week: b.week };
  if (a.kind === 'date' && b.kind === 'month') return { ...a, monthsAhead: b.monthsAhead };
  if (b.kind === 'week' && b.week === 0 && a.kind === 'ahead' && a.count > 1) return a;
  return (a.kind === 'date' || a.kind === 'outOfRange') && b.kind === 'weekday' ? a : undefined;
}

/** A spread that adds fields gives each result a shape of its own, which slows every later read of it. */
const merged = (...whens: When[]): When => Object.assign({}, ...whens);

/** `undefined` if both fill the same field, and so are two times. */
function combine(a: When, b: When): When | undefined {
  if ((a.part && b.part && a.part !== b.part) || (a.clock && b.clock) || (a.ahead && b.ahead)) return undefined;
  if (!a.days || !b.days) return merged(a, b);
  const isRepeat = JSON.stringify(a.days) === JSON.stringify(b.days);
  const days = isRepeat ? a.days : (narrow(a.days, b.days) ?? narrow(b.days, a.days));
  return days && merged(a, b, { days });
}

const overlap = (a: DayPart, b: DayPart) => PART_HOURS[a][0] < PART_HOURS[b][1] && PART_HOURS[b][0] < PART_HOURS[a][1];

function extend(current: When, { when, role, isAnother }: LinkedPiece): When | undefined {
  if (isAnother) return undefined;
  if (current.until || role === 'until') {
    const until = combine(current.until ?? {}, when);
    return until && merged(current, { until });
  }
  // In "my night shift ends at 7 tomorrow morning", an hour has one part of the day: the last.
  if (current.clock && current.part && when.part && !when.days && !role) return merged(current, when);
  // "In the evening on the way home" is one time.
  if (current.part && when.part && !when.days && !role && overlap(current.part, when.part)) return current;
  const combined = combine(current, role === 'from' ? merged(when, { onwards: true }) : when);
  return combined ?? (current.onwards ? merged(current, { until: when }) : undefined);
}

/** Beside another time, a bare length says how long that lasts, or is no time at all: "my baby is 6 months". */
function withoutLengths(pieces: LinkedPiece[]): LinkedPiece[] {
  const length = pieces.find(({ when }) => when.isLength);
  const others = length ? pieces.filter(({ when }) => !when.isLength) : [];
  if (!others.some(({ when }) => when.days)) return pieces;
  const { days } = length?.when ?? {};
  const lasting = days?.kind === 'ahead' && days.count <= LONGEST_STAY_DAYS ? days.count : undefined;
  return others.map((piece) =>
    piece.when.days && isOneDay(piece.when) ? { ...piece, role: undefined, when: { ...piece.when, lasting } } : piece,
  );
}

function group(pieces: LinkedPiece[]): When[] {
  const whens: When[] = [];
  for (const piece of pieces) {
    const current = whens.at(-1);
    const extended = current && extend(current, piece);
    if (extended) whens[whens.length - 1] = extended;
    else whens.push(piece.role ? (extend({}, { ...piece, isAnother: false }) as When) : piece.when);
  }
  return whens;
}

/** In "at 7:30 and 17:30 tomorrow", both are tomorrow and both are on the 24-hour clock. */
function share(when: When, index: number, whens: When[]): When {
  if (!when.part && !when.clock) return when;
  const neighbours = [...whens.slice(0, index).reverse(), ...whens.slice(index + 1)];
  const days = when.days ?? (when.until?.days ? undefined : neighbours.find((other) => other.days)?.days);

  const { clock } = when;
  if (!clock || clock.half || when.part) return { ...when, days };
  // "Out at 8 and back at 6": the day runs forwards.
  const comesRound =
    index > 0 && !(when.days && whens[index - 1]?.days) && (whens[index - 1]?.clock?.minutes ?? 0) > clock.minutes;
  const half = neighbours.some((other) => other.clock?.half === 'day') ? 'day' : undefined;
  return { ...when, days, clock: { ...clock, half: comesRound ? 'pm' : half } };
}

/** With a past tense, no time, a bare weekday or "this night" lies behind us. "Today" and "tomorrow" stay what they are. */
function inTense(whens: When[], { tokens, said }: Utterance): When[] {
  if (said.pastTense) {
    const looksBack = ({ days, part }: When) =>
      (isNight(part) && (!days || (days.kind === 'ahead' && days.first === 0))) ||
      ((days?.kind === 'weekday' || days?.kind === 'weekend') && !days.notToday && !days.week);
    return whens.length === 0 || whens.some(({ days }) => days?.kind === 'outOfRange')
      ? [OUT_OF_RANGE]
      : whens.map((when) => (looksBack(when) ? OUT_OF_RANGE : when));
  }
  const isPresent = whens.length === 0 && !!said.period && tokens.some(({ senses }) => senses.period?.name === 'now');
  return isPresent ? [{ moment: 'now', isImplied: true }] : whens;
}

/** The times that a question names. Its numbers must be joined already. */
export function readTimes(utterance: Utterance, plain: string, lexicon: Lexicon): When[] {
  const pieces = linkedPieces(new Cursor(utterance.tokens, plain, lexicon), utterance.said)
    .map(settle)
    .filter((piece) => piece !== undefined);
  const { partHours } = lexicon;
  const whens = group(withoutLengths(pieces)).map((when) =>
    partHours && when.part ? merged(when, { partHours }) : when,
  );
  return inTense(whens.length > 1 ? whens.slice(0, MOST_TIMES).map(share) : whens, utterance);
}
