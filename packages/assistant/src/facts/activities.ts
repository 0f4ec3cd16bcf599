import { endOf, type Hour, hourOf, hoursIn, startOf, summarise } from '@weather/core';
import type { Activity } from '@weather/languages/assistant/concepts';
import { hoursOf, type Span } from '../spans/span';
import { comfortOf, type Hindrance, hindranceIn, LIMITS } from './activity-limits';
import { windFact } from './atmosphere';
import { type Answer, type Fact, factsOr, note, onDay, present, type TimeName } from './fact';
import { overviewFact } from './overview';
import { fallFact } from './rain';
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
function withReasons(verdict: Fact[], activity: Activity, span: Span, scene: Scene, hindrance?: Hindrance): Answer {
  const {
    wind: [leastForce],
    caveat,
  } = LIMITS[activity];
  const mindsWind = leastForce > 0 || hindrance?.obstacle === 'wind' || (!hindrance && activity === 'watersports');
  const rain = hindrance?.obstacle === 'wet' && fallFact('rain', span, scene.calendar);
  const [reason, ...extras] = mindsWind
    ? present(windFact(span), rain, overviewFact(span))
    : present(rain, overviewFact(span), windFact(span));
  return {
    facts: present(...verdict, reason, caveat && note(caveat)),
    extras,
  };
}

function windowSpan(day: Span, rows: Hour[], { calendar }: Scene): Span {
  return { ...day, shape: 'hours', name: hoursOf(rows, calendar) as TimeName, rows, figures: summarise(rows) };
}

/** Whether a span suits an activity. A day that is only partly good is answered with its good hours. */
export function answerActivity(activity: Activity, span: Span, scene: Scene): Answer {
  const hours = (span.days ?? [span]).flatMap((day) => judge(activity, day, scene));
  if (hours.length === 0 || span.figures.maxC === null) return { facts: factsOr(undefined, span.name) };
  const hindrance = warningsDuring(span, scene).length > 0 ? UNDER_WARNING : mainHindrance(hours);
  const when = span.name;
  const isMinor =
    !hindrance?.isGrave &&
    hindrance?.obstacle !== 'wet' &&
    hours.filter((hour) => hour.hindrance).length * 3 <= hours.length;
  if (!hindrance || isMinor)
    return withReasons([{ say: 'activity', activity, when, rating: 'good' }], activity, span, scene);

  const window = span.days || hindrance === UNDER_WARNING || LIMITS[activity].caveat ? undefined : bestWindow(hours);
  const verdict: Fact = {
    say: 'activity',
    activity,
    when,
    rating: window || !hindrance.isGrave ? 'fair' : 'poor',
    obstacle: hindrance.obstacle,
  };
  const best = window && hoursOf(window, scene.calendar);
  return withReasons(
    present<Fact>(verdict, best && { say: 'bestTime', activity, when, best }),
    activity,
    span,
    scene,
    hindrance,
  );
}

/** The best hours of a span, on its best day or, for "when can I…?", on the first day that has any. */
export function answerBestTime(activity: Activity, span: Span, scene: Scene, wantsSoonest: boolean): Answer {
  const choices = (span.days ?? [span]).flatMap((day) => {
    const hours = judge(activity, day, scene);
    const window = bestWindow(hours);
    return window ? [{ day, window, score: meanScore(hours) }] : [];
  });
  const [choice] = wantsSoonest ? choices : choices.sort((a, b) => b.score - a.score);
  if (!choice || span.rows.length === 1 || span.figures.maxC === null) return answerActivity(activity, span, scene);

  const chosen = windowSpan(choice.day, choice.window, scene);
  const best = span.days ? onDay(choice.day.dates[0] as string, chosen.name) : chosen.name;
  return withReasons([{ say: 'bestTime', activity, when: span.name, best }], activity, chosen, scene);
}
