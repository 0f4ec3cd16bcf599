import { canGiveAllClear, dateOf, type Hazard, hazardsIn, type Warning, warningsBetween } from '@weather/core';
import { type Calendar, localTimeAt } from '../spans/calendar';
import type { Span } from '../spans/span';
import { type Answer, atMoment, type Fact, names, note, onDays, present } from './fact';
import type { Scene } from './scene';
import { strongWindFact } from './wind';

const MOST_WARNINGS = 3;

/** The gravest first. */
export const warningsDuring = (span: Pick<Span, 'from' | 'to' | 'days'>, { warnings }: Scene): Warning[] =>
  warningsBetween(warnings?.warnings ?? [], span.from, span.to).filter(
    (warning) => span.days?.some((day) => warningsBetween([warning], day.from, day.to).length > 0) ?? true,
  );

export function warningFact({ kind, issuer, startsAt, endsAt }: Warning, calendar: Calendar): Fact {
  // A weekday names only the days of the coming week.
  const moment = (time: string | null) => {
    const local = time && Date.parse(time) > calendar.now ? localTimeAt(calendar, Date.parse(time)) : undefined;
    return local && calendar.days.some(({ date }) => date === dateOf(local)) ? atMoment(local) : undefined;
  };
  return {
    say: 'warning',
    kind: { as: 'warningKinds', kinds: [kind] },
    issuer: names(issuer),
    starts: moment(startsAt),
    ends: moment(endsAt),
  };
}

/** One of each kind, since an issuer repeats a warning for neighbouring areas and hours. */
export const distinctKinds = (warnings: Warning[]) =>
  warnings
    .filter(({ kind }, index) => warnings.findIndex((other) => other.kind === kind) === index)
    .slice(0, MOST_WARNINGS);

/** What our own forecast shows. Over several days, the gravest hazard is given with its own days. */
export function hazardFact(span: Span, alreadyTold?: Hazard): Fact | undefined {
  const found = hazardsIn(span.rows).filter(({ hazard }) => hazard !== alreadyTold);
  const [gravest] = found;
  if (!gravest) return undefined;
  const dates = span.days
    ?.filter((day) => day.rows.some((row) => gravest.rows.includes(row)))
    .flatMap((day) => day.dates);
  const hazards = (dates ? [gravest] : found).map(({ hazard }) => hazard);
  return {
    say: 'hazard',
    when: dates && dates.length < span.dates.length ? onDays(...dates) : span.name,
    hazards: { as: 'hazards', hazards },
  };
}

function withoutWarnings(span: Span, { warnings, calendar }: Scene): Fact {
  if (warnings && canGiveAllClear(warnings, calendar.now)) return { say: 'noWarnings', when: span.name };
  return note(warnings && !warnings.covered ? 'warningsNotCovered' : 'warningsUnavailable');
}

export function answerWarnings(span: Span, scene: Scene): Answer {
  const facts = distinctKinds(warningsDuring(span, scene)).map((warning) => warningFact(warning, scene.calendar));
  if (facts.length > 0) return { facts };
  return { facts: present(withoutWarnings(span, scene), hazardFact(span)), extras: present(strongWindFact(span)) };
}
