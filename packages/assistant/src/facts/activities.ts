import { dateOf, endOf, HOUR, type Hour, hourOf, hoursIn, rowsBetween, spellsOf, startOf } from '@weather/core';
import type { Activity } from '@weather/languages/assistant/concepts';
import { THIS_WEEK } from '../question/time/when';
import { resolve } from '../spans/resolve';
import { hoursOf, hoursSpan, type Span } from '../spans/span';
import { comfortOf, type Hindrance, hindranceIn, LIMITS } from './activity-limits';
import { type Answer, type Fact, factsOr, note, onDay, present, type TimeName } from './fact';
import { dampSpells } from './fall';
import { conditionsFact } from './overview';
import { fallFact, tellsOfFall } from './rain';
import type { Scene } from './scene';
import { hazardFact, warningsDuring } from './warnings';
import { windFact } from './wind';

/** When people are out, over a whole day and over a long part of one. */
const DAY_HOURS = [8, 20] as const;
const WAKING_HOURS = [5, 23] as const;
const LONG_SPAN_HOURS = 6;
const SHORT_STAY_DAYS = 3;
const OUTING_HOURS = 3;
const PENALTIES = { mild: 10, grave: 30 };
const UNDER_WARNING: Hindrance = { obstacle: 'warning', isGrave: true };
const BEFORE_RAIN: Hindrance = { obstacle: 'rainAfter', isGrave: true };

interface Judged {
  row: Hour;
  hindrance: Hindrance | undefined;
  score: number;
}

/** Of a day or a long span, only the hours in which anyone would do it are judged. */
function usableRows(activity: Activity, { rows, shape, dates }: Span): Hour[] {
  const { needs, hours } = LIMITS[activity];
  const [first, last] = shape === 'day' ? DAY_HOURS : WAKING_HOURS;
  const isAsked = shape !== 'day' && (hoursIn(rows) < LONG_SPAN_HOURS || !!hours || activity === 'camping');
  const isUp = ({ time, hours }: Hour) =>
    isAsked || (hourOf(time) + hours > first && hourOf(time) < last && dateOf(time) === dates[0]);
  const isEvening = (row: Hour) => shape !== 'day' || hourOf(row.time) >= 12;
  const usable = rows.filter((row) =>
    needs === 'dark' ? !row.isDay && isEvening(row) : isUp(row) && (row.isDay || !needs),
  );
  return usable.length > 0 ? usable : rows;
}

function hindranceTo(activity: Activity, row: Hour, scene: Scene): Hindrance | undefined {
  if (scene.warnings?.warnings.length && warningsDuring({ from: startOf(row), to: endOf(row) }, scene).length > 0)
    return UNDER_WARNING;
  const { dryHoursAfter } = LIMITS[activity];
  const own = hindranceIn(row, LIMITS[activity]);
  if (!dryHoursAfter || own?.isGrave) return own;
  const to = endOf(row);
  return dampSpells(rowsBetween(scene.calendar.hourly, to, to + dryHoursAfter * HOUR)).length > 0 ? BEFORE_RAIN : own;
}

function judge(activity: Activity, span: Span, scene: Scene): Judged[] {
  return usableRows(activity, span).map((row) => {
    const hindrance = hindranceTo(activity, row, scene);
    const penalty = hindrance ? PENALTIES[hindrance.isGrave ? 'grave' : 'mild'] : 0;
    return { row, hindrance, score: comfortOf(row, LIMITS[activity]) - penalty };
  });
}

const meanScore = (hours: Judged[]) => hours.reduce((sum, { score }) => sum + score, 0) / hours.length;

/** How well a span suits an activity, for setting spans against each other. */
export function suitabilityOf(activity: Activity, span: Span, scene: Scene): number | null {
  const hours = (span.days ?? [span]).flatMap((day) => judge(activity, day, scene));
  return hours.length > 0 ? meanScore(hours) : null;
}

/** The best few hours in a row with nothing in their way. */
function bestWindow(activity: Activity, hours: Judged[]): Hour[] | undefined {
  const length = LIMITS[activity].hours ?? OUTING_HOURS;
  const windows = hours.flatMap((_, start) => {
    const window = hours.slice(start, start + Math.ceil(length / (hours[start]?.row.hours ?? 1)));
    const isLongEnough = hoursIn(window.map(({ row }) => row)) >= Math.min(length, hours.length);
    return isLongEnough && !window.some(({ hindrance }) => hindrance) ? [window] : [];
  });
  return windows.sort((a, b) => meanScore(b) - meanScore(a))[0]?.map(({ row }) => row);
}

/** The gravest, and of those the most lasting. */
function mainHindrance(hours: Judged[]): Hindrance | undefined {
  const all = hours.map(({ hindrance }) => hindrance).filter((hindrance) => hindrance !== undefined);
  if (all.includes(UNDER_WARNING)) return UNDER_WARNING;
  const counts = new Map<Hindrance['obstacle'], number>();
  for (const { obstacle } of all) counts.set(obstacle, (counts.get(obstacle) ?? 0) + 1);
  const weight = ({ obstacle, isGrave }: Hindrance) => (counts.get(obstacle) ?? 0) + (isGrave ? hours.length : 0);
  return all.sort((a, b) => weight(b) - weight(a))[0];
}

/** The figures behind a verdict. Where wind matters they give the gusts, and what we cannot know is said. */
function withReasons(verdict: Fact, activity: Activity, span: Span, scene: Scene, hindrance?: Hindrance): Answer {
  const {
    wind: [leastForce, mostForce],
    needs,
    caveat,
  } = LIMITS[activity];
  const obstacle = hindrance?.obstacle;
  const mindsWind = leastForce > 0 || obstacle === 'wind' || (!hindrance && (mostForce < 4 || activity === 'drone'));
  const conditions = conditionsFact(needs === 'dark' ? { ...span, figures: { ...span.figures, isDay: false } } : span);
  const isRainedOff = obstacle === 'wet' || obstacle === 'rainAfter';
  const fall = hindrance && fallFact('rain', span, scene.calendar);
  const rain = fall && tellsOfFall(fall) && fall;
  const [reason, ...extras] = present(
    mindsWind && windFact(span),
    isRainedOff && rain,
    !mindsWind && !isRainedOff && conditions,
    obstacle === 'wind' && rain,
  );
  return { facts: present(verdict, reason ?? conditions, caveat && note(caveat)), extras };
}

const goodSpells = (hours: Judged[]) =>
  spellsOf(hours, ({ hindrance }) => !hindrance).map((spell) => spell.map(({ row }) => row));

/** The first two spells that are long enough for it. */
function goodHoursOf(activity: Activity, hours: Judged[], { calendar }: Scene): TimeName | undefined {
  const least = LIMITS[activity].hours ?? OUTING_HOURS - 1;
  const spells = goodSpells(hours).filter((rows) => hoursIn(rows) >= least);
  const times = spells.slice(0, 2).flatMap((rows) => hoursOf(rows, calendar) ?? []);
  return times.length > 0 ? { as: 'times', times } : undefined;
}

/** Whether a span suits an activity. A day that is only partly good is answered with its good hours. */
export function answerActivity(activity: Activity, span: Span, scene: Scene, seeksTime = false): Answer {
  const hours = (span.days ?? [span]).flatMap((day) => judge(activity, day, scene));
  if (hours.length === 0 || span.figures.maxC === null) return { facts: factsOr(undefined, span.name) };
  const hindrance = warningsDuring(span, scene).length > 0 ? UNDER_WARNING : mainHindrance(hours);
  const isMinor =
    !hindrance?.isGrave &&
    hindrance?.obstacle !== 'wet' &&
    !(LIMITS[activity].isTravel && ['wind', 'ice', 'fog'].includes(hindrance?.obstacle ?? '')) &&
    hours.filter((hour) => hour.hindrance).length * 3 <= hours.length;
  if (!hindrance || isMinor) return withReasons({ say: 'activity', activity, rating: 'good' }, activity, span, scene);

  // Nobody is sent out on the water or the slopes for a lull in a bad day.
  const isRisky = LIMITS[activity].caveat && hindrance.isGrave && hindrance.obstacle !== 'cold';
  const goodHours = !span.days && hindrance !== UNDER_WARNING && !isRisky && goodHoursOf(activity, hours, scene);
  const obstacle = hindrance.obstacle === 'wet' || hindrance.obstacle === 'wind' ? undefined : hindrance.obstacle;
  const verdict: Fact = goodHours
    ? { say: 'goodHours', activity, hours: goodHours }
    : { say: 'activity', activity, rating: hindrance.isGrave ? 'poor' : 'fair', obstacle };
  const answer = withReasons(verdict, activity, span, scene, hindrance);
  // Work that can wait, and whoever asked for a time, is offered a better day.
  const week =
    !goodHours && span.shape === 'day' && (seeksTime || LIMITS[activity].dryHoursAfter)
      ? resolve(THIS_WEEK, scene.calendar)
      : undefined;
  const better = week?.days
    ? answerBestTime(activity, week, scene, false).facts.filter(({ say }) => say === 'bestTime')
    : [];
  return { ...answer, extras: [...better, ...(answer.extras ?? [])] };
}

/** The best hours of one day; of several, the good hours of the best. `isOpen` says that no days were asked for. */
export function answerBestTime(activity: Activity, span: Span, scene: Scene, isOpen: boolean): Answer {
  const wantsSoonest = isOpen && LIMITS[activity].isDaily;
  const choices = (span.days ?? [span]).flatMap((day) => {
    const hours = judge(activity, day, scene);
    const window = bestWindow(activity, hours);
    if (!window) return [];
    const spell = span.days && !wantsSoonest && goodSpells(hours).find((rows) => rows.includes(window[0] as Hour));
    return [{ day, rows: spell || window, score: meanScore(hours) }];
  });
  const [choice] = wantsSoonest ? choices : choices.sort((a, b) => b.score - a.score);
  if (!choice || span.rows.length === 1 || span.figures.maxC === null)
    return answerActivity(activity, span, scene, true);

  const { day, rows } = choice;
  const [first, last] = [rows[0], rows.at(-1)] as [Hour, Hour];
  const hours = hoursOf(rows, scene.calendar) as TimeName;
  const chosen = hoursSpan(scene.calendar, startOf(first), endOf(last), onDay(dateOf(first.time), hours), day.dates);
  const { facts } = withReasons(
    { say: 'bestTime', activity, when: chosen.name },
    activity,
    { ...chosen, name: hours },
    scene,
  );
  // Whoever asks about a weekend may be out on both days.
  return { facts, extras: present(span.days && span.days.length <= SHORT_STAY_DAYS && hazardFact(span)), chosen };
}
