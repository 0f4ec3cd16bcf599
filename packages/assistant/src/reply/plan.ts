import type { ChatChart, ChatReply, LocalDate, Measures } from '@weather/core';
import { answerActivity } from '../facts/activities';
import { answerAbout } from '../facts/answer';
import { compare } from '../facts/choosing';
import { type Fact, note, present } from '../facts/fact';
import { conditionsFact } from '../facts/overview';
import { sourceFact } from '../facts/reference';
import { isComparable } from '../facts/scales';
import type { Scene, Side } from '../facts/scene';
import { answerThreshold } from '../facts/thresholds';
import { warningFact, warningsDuring } from '../facts/warnings';
import type { Question } from '../question/question';
import { isActivity } from '../question/subjects';
import type { WeatherQuestion } from '../question/understand';
import { sidesOf } from './sides';

/** What is said about one place, or about none in particular. */
export interface Passage {
  scene?: Scene;
  facts: Fact[];
}

/** A reply before it is put into words. */
export interface Plan {
  kind: ChatReply['kind'];
  passages: Passage[];
  sides?: Side[];
  chart?: ChatChart;
}
type Body = Pick<Plan, 'passages' | 'chart'>;

const SENTENCES = 3;
const MOST_ANSWERS = 6;
const NO_DATA_NOTES = ['lacking', 'warningsNotCovered', 'warningsUnavailable', 'airUnavailable', 'pollenNotCovered'];
const VERDICTS: Fact['say'][] = ['gear', 'clothes', 'activity', 'goodHours', 'breeze', 'note'];

const lacksData = (fact: Fact | undefined) =>
  fact?.say === 'missing' || (fact?.say === 'note' && NO_DATA_NOTES.includes(fact.note));
const lastDate = ({ calendar }: Scene) => ({ as: 'date', date: calendar.days.at(-1)?.date as LocalDate }) as const;

/** The gravest official warning over the asked times, for each place. */
function warningPassages(sides: Side[], scenes: Scene[]): Passage[] {
  return scenes.flatMap((scene) => {
    const [warning] = sides.filter((side) => side.scene === scene).flatMap(({ span }) => warningsDuring(span, scene));
    return warning ? [{ scene, facts: [warningFact(warning, scene.calendar)] }] : [];
  });
}

function comparison(
  { ask, subjects, isReversed, byDay }: Question,
  sides: Side[],
  { units }: Measures,
): Body | undefined {
  const subject = subjects.find(isComparable);
  const picksOne = ask === 'most' || ask === 'best' || (ask === 'when' && (byDay || subjects.some(isActivity)));
  const picksASide = ask === 'more' || (picksOne && !sides.some(({ span }) => span.days));
  const outcome = subject && picksASide && sides.length > 1 && compare(subject, isReversed, sides, units);
  if (!outcome) return undefined;
  const { span, scene } = outcome.winner;
  // The better of two bad times is not recommended: each then gets its own verdict.
  const [verdict] = isActivity(subject) ? answerActivity(subject, span, scene).facts : [];
  return verdict?.say === 'activity' && verdict.rating === 'poor'
    ? undefined
    : { passages: [{ scene: sides[0]?.scene, facts: [outcome.fact] }] };
}

/** Every subject for every side, warnings first. One that stands alone fills the room that is left with its extras. */
function answers(question: Question, sides: Side[], measures: Measures, room: number): Body {
  const { quantity } = question;
  const subjects = [...question.subjects].sort((a, b) => Number(b === 'warnings') - Number(a === 'warnings'));
  const asked = sides.flatMap((side) => subjects.map((subject) => ({ ...side, subject }))).slice(0, MOST_ANSWERS);
  const given = asked.map(({ subject, span, scene }) => {
    const byLimit = quantity?.kind === 'threshold' ? answerThreshold(subject, quantity, span, measures) : undefined;
    return { scene, ...(byLimit ?? answerAbout(subject, span, scene, question)) };
  });
  const passages = given.map(({ scene, verdict, facts, extras = [] }) => {
    if (given.length > 1) return { scene, facts };
    const said = present(verdict, ...facts);
    return { scene, facts: [...said, ...extras.slice(0, Math.max(0, room - said.length))] };
  });
  return { passages, chart: given.length === 1 ? given[0]?.chart : undefined };
}

/** "Why?" gets the figures behind the verdict, the weather around them, and where they come from. */
function reasonsFor({ passages }: Body, { span, scene }: Side): Passage[] {
  const reasons = passages.map((passage) => ({
    ...passage,
    facts: passage.facts.filter(({ say }) => !VERDICTS.includes(say)),
  }));
  const [only, ...others] = reasons.flatMap(({ facts }) => facts);
  const addsWeather = others.length === 0 && !span.days && !(only && ('temperature' in only || 'force' in only));
  return [
    ...reasons,
    { scene, facts: present(addsWeather && conditionsFact(span, only?.say === 'fall'), sourceFact(scene.calendar)) },
  ];
}

/** Decides what to say, from the question and what is known of its places. */
export function plan(asked: WeatherQuestion, scenes: [Scene, ...Scene[]], measures: Measures): Plan {
  const { question } = asked;
  const [scene] = scenes;
  const { sides, fallsShort } = sidesOf(asked, scenes);
  const [side] = sides;
  if (!side)
    return { kind: 'out_of_range', passages: [{ scene, facts: [{ say: 'outOfRange', last: lastDate(scene) }] }] };

  const warnings = question.subjects.includes('warnings') ? [] : warningPassages(sides, scenes);
  const standsIn = question.places.some(
    (place) => place.kind === 'listed' && place.matches.some((match) => match.standsIn && match.id === scene.place.id),
  );
  const closing = present<Fact>(
    standsIn && note('nearestTown'),
    fallsShort && { say: 'partly', last: lastDate(scene) },
  ).map((fact) => ({ facts: [fact] }));
  const room = SENTENCES - warnings.length - closing.length - Number(question.wantsReason);
  const body = comparison(question, sides, measures) ?? answers(question, sides, measures, room);
  const kind = body.passages.every(({ facts }) => lacksData(facts[0])) ? 'no_data' : 'answer';
  const said = question.wantsReason && kind === 'answer' ? reasonsFor(body, side) : body.passages;
  return { kind, sides, chart: body.chart, passages: [...warnings, ...said, ...closing] };
}
