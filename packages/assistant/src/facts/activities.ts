import { dateOf, endOf, type Hour, hourOf, hoursIn, spellsOf, startOf, summarise } from '@weather/core';
import type { Activity } from '@weather/languages/assistant/concepts';
import { hoursOf, type Span } from '../spans/span';
import { comfortOf, type Hindrance, hindranceIn, LIMITS } from './activity-limits';
import { windFact } from './atmosphere';
import { type Answer, type Fact, factsOr, note, onDay, present, type TimeName } from './fact';
import { conditionsFact } from './overview';
import { fallFact, tellsOfFall } from './rain';
import type { Scene } from './scene';
import { warningsDuring } from './warnings';

const FIRST_HOUR = 8;
const LAST_HOUR = 20;
const OUTING_HOURS = 3;
const PENALTIES = { mild: 10, grave: 30 };
const UNDER_WARNING: Hindrance = { obstacle: 'warning', isGrave: true };

interface Judged {
  row: Hour;
  hindrance: Hindrance | undefined;
  score: number;
}

/** Of a day or a long span, only the hours in which anyone would do it are judged. */
function usableRows(activity: Activity, { rows, shape }: Span): Hour[] {
  const { needs } = LIMITS[activity];
  const isUp = (row: Hour) =>
    shape !== 'day' || (hourOf(row.time) + row.hours > FIRST_HOUR && hourOf(row.time) < LAST_HOUR);
  const isEvening = (row: Hour) => shape !== 'day' || hourOf(row.time) >= 12;
  const usable = rows.filter((row) =>
    needs === 'dark' ? !row.isDay && isEvening(row) : isUp(row) && (row.isDay || !needs),
  );
  return usable.length > 0 ? usable : rows;
}

function judge(activity: Activity, span: Span, scene: Scene): Judged[] {
  return usableRows(activity, span).map((row) => {
    const isWarned =
      !!scene.warnings?.warnings.length && warningsDuring({ from: startOf(row), to: endOf(row) }, scene).length > 0;
    const hindrance = isWarned ? UNDER_WARNING : hindranceIn(row, LIMITS[activity]);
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
function bestWindow(hours: Judged[]): Hour[] | undefined {
  const windows = hours.flatMap((_, start) => {
    const window = hours.slice(start, start + Math.ceil(OUTING_HOURS / (hours[start]?.row.hours ?? 1)));
    const isLongEnough = hoursIn(window.map(({ row }) => row)) >= Math.min(OUTING_HOURS, hours.length);
    return isLongEnough && !window.some(({ hindrance }) => hindrance) ? [window] : [];
  });
  return windows.sort((a, b) => meanScore(b) - meanScore(a))[0]?.map(({ row }) => row);
}

/** The gravest, and of those the most lasting. */
function mainHindrance(hours: Judged[]): Hindrance | undefined {
  const all = hours.flatMap(({ hindrance }) => hindrance ?? []);
  const weight = ({ obstacle, isGrave }: Hindrance) =>
    all.filter((other) => other.obstacle === obstacle).length + (isGrave ? hours.length : 0);
  return all.find((hindrance) => hindrance === UNDER_WARNING) ?? all.sort((a, b) => weight(b) - weight(a))[0];
}

/** The figures behind a verdict. Where wind matters they give the gusts, and what we cannot know is said. */
function withReasons(verdict: Fact, activity: Activity, span: Span, scene: Scene, hindrance?: Hindrance): Answer {
  const {
    wind: [leastForce],
    caveat,
  } = LIMITS[activity];
  const obstacle = hindrance?.obstacle;
  const mindsWind =
    leastForce > 0 || obstacle === 'wind' || (!hindrance && (activity === 'watersports' || activity === 'drone'));
  const fall = hindrance && fallFact('rain', span, scene.calendar);
  const rain = fall && tellsOfFall(fall) && fall;
  const [reason, ...extras] = present(
    mindsWind && windFact(span),
    obstacle === 'wet' && rain,
    !mindsWind && obstacle !== 'wet' && conditionsFact(span),
    obstacle === 'wind' && rain,
  );
  return { facts: present(verdict, reason ?? conditionsFact(span), caveat && note(caveat)), extras };
}

/** The unbroken good hours around the best ones. */
function spellAround(window: Hour[], hours: Judged[]): Hour[] {
  const spells = spellsOf(hours, ({ hindrance }) => !hindrance).map((spell) => spell.map(({ row }) => row));
  return spells.find((rows) => rows.some((row) => window.includes(row))) ?? window;
}

/** Whether a span suits an activity. A day that is only partly good is answered with its good hours. */
export function answerActivity(activity: Activity, span: Span, scene: Scene): Answer {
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
  const window =
    span.days || hindrance === UNDER_WARNING || (LIMITS[activity].caveat && hindrance.isGrave)
      ? undefined
      : bestWindow(hours);
  const goodHours = window && hoursOf(spellAround(window, hours), scene.calendar);
  const obstacle = hindrance.obstacle === 'wet' || hindrance.obstacle === 'wind' ? undefined : hindrance.obstacle;
  const verdict: Fact = goodHours
    ? { say: 'goodHours', activity, hours: goodHours }
    : { say: 'activity', activity, rating: hindrance.isGrave ? 'poor' : 'fair', obstacle };
  return withReasons(verdict, activity, span, scene, hindrance);
}

/** The best hours of one day; of several, the good hours of the best. "When can I…?" gets the first day that has any. */
export function answerBestTime(activity: Activity, span: Span, scene: Scene, wantsSoonest: boolean): Answer {
  const choices = (span.days ?? [span]).flatMap((day) => {
    const hours = judge(activity, day, scene);
    const window = bestWindow(hours);
    return window
      ? [{ day, rows: span.days && !wantsSoonest ? spellAround(window, hours) : window, score: meanScore(hours) }]
      : [];
  });
  const [choice] = wantsSoonest ? choices : choices.sort((a, b) => b.score - a.score);
  if (!choice || span.rows.length === 1 || span.figures.maxC === null) return answerActivity(activity, span, scene);

  const { day, rows } = choice;
  const chosen: Span = {
    ...day,
    shape: 'hours',
    name: hoursOf(rows, scene.calendar) as TimeName,
    rows,
    figures: summarise(rows),
  };
  return withReasons(
    { say: 'bestTime', activity, when: onDay(dateOf((rows[0] as Hour).time), chosen.name) },
    activity,
    chosen,
    scene,
  );
}
