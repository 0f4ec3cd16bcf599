import { daysBetween } from '@weather/core';
import { answerAbout } from '../facts/answer';
import { isComparable } from '../facts/scales';
import type { Scene, Side } from '../facts/scene';
import type { Question } from '../question/question';
import type { When } from '../question/time/when';
import type { WeatherQuestion } from '../question/understand';
import { timesToCompare, usualTime } from '../spans/defaults';
import { resolve } from '../spans/resolve';
import type { Span } from '../spans/span';

/** The time that the answer to an earlier question singled out, or else the time that it was about. */
function spanChosenBy(earlier: Question, when: When, scene: Scene): Span | undefined {
  const [span] = spansAt(scene, earlier.whens, earlier, true);
  const chosen = span && (answerAbout(earlier.subjects[0] ?? 'weather', span, scene, earlier).chosen ?? span);
  if (!chosen?.dates[0] || !(when.part ?? when.clock ?? when.until ?? when.daysLater)) return chosen;
  const first = daysBetween(scene.calendar.today, chosen.dates[0]);
  return resolve({ ...when, days: { kind: 'ahead', first, count: chosen.dates.length } }, scene.calendar);
}

function spansAt(scene: Scene, whens: When[], question: Question, isOnlyPlace: boolean) {
  const { calendar } = scene;
  const comparesTimes = question.ask === 'more' && isOnlyPlace && question.subjects.some(isComparable);
  const asked = whens.length > 0 ? whens : [usualTime(question, calendar)];
  return (comparesTimes ? timesToCompare(whens) : asked).map((when) =>
    when.chosenBy ? spanChosenBy(when.chosenBy, when, scene) : resolve(when, calendar),
  );
}

/** Each asked span at each place, and whether the forecast falls short of any. */
export function sidesOf({ question, isTimeAssumed }: WeatherQuestion, scenes: Scene[]) {
  const sides: Side[] = [];
  let fallsShort = false;
  for (const scene of scenes) {
    let spans = spansAt(scene, question.whens, question, scenes.length === 1);
    if (isTimeAssumed && !spans[0]) spans = spansAt(scene, [], question, scenes.length === 1);
    fallsShort ||= question.whens.length > 0 && spans.some((span) => !span || span.isClipped);
    // Half a comparison answers nothing.
    if (question.ask === 'more' && spans.includes(undefined)) continue;
    for (const span of spans) {
      const isRepeat = sides.some(
        (side) => side.scene === scene && side.span.from === span?.from && side.span.to === span.to,
      );
      if (span && !isRepeat) sides.push({ span, scene });
    }
  }
  return { sides, fallsShort };
}
