import { beaufortRange, type ChatChart, type ChatReply, type LocalDate, type Units } from '@weather/core';
import { answerAbout } from '../facts/answer';
import { compare, isComparable, type Side } from '../facts/choosing';
import { type Fact, figure, note } from '../facts/fact';
import type { Scene } from '../facts/scene';
import { warningFact, warningsDuring } from '../facts/warnings';
import { isActivity } from '../question/matter';
import type { Question } from '../question/question';
import type { When } from '../question/time/when';
import type { WeatherQuestion } from '../question/understand';
import { timesToCompare, usualTime } from '../spans/defaults';
import { resolve } from '../spans/resolve';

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

const SENTENCES = 3;
const MOST_ANSWERS = 6;
const NO_DATA_NOTES = ['lacking', 'warningsNotCovered', 'warningsUnavailable', 'airUnavailable', 'pollenNotCovered'];

const lacksData = (fact: Fact) => fact.say === 'missing' || (fact.say === 'note' && NO_DATA_NOTES.includes(fact.note));
const lastDate = ({ calendar }: Scene) => ({ as: 'date', date: calendar.days.at(-1)?.date as LocalDate }) as const;
const comparedSubject = ({ ask, subjects }: Question) =>
  ask === 'more' || ask === 'most' || ask === 'best' ? subjects.find(isComparable) : undefined;

export function beaufortPlan(force: number): Plan {
  const { fromKmh, toKmh } = beaufortRange(force);
  const fact: Fact = {
    say: 'beaufort',
    force: figure('whole', force),
    name: figure('beaufortName', force),
    from: figure('speed', fromKmh),
    to: figure('speed', toKmh === 0 ? 1 : toKmh),
  };
  return { kind: 'answer', passages: [{ facts: [fact] }] };
}

/** Each asked span at each place, and whether the forecast falls short of any. */
function sidesOf({ question, isTimeAssumed }: WeatherQuestion, scenes: Scene[]) {
  const spansAt = (scene: Scene, whens: When[]) => {
    const comparesTimes = question.ask === 'more' && scenes.length === 1 && comparedSubject(question);
    const asked = whens.length > 0 ? whens : [usualTime(question, scene.calendar)];
    return (comparesTimes ? timesToCompare(whens) : asked).map((when) => resolve(when, scene.calendar));
  };
  const sides: Side[] = [];
  let fallsShort = false;
  for (const scene of scenes) {
    let spans = spansAt(scene, question.whens);
    if (isTimeAssumed && !spans[0]) spans = spansAt(scene, []);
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

/** The gravest official warning over the asked times, for each place. */
function warningPassages(sides: Side[], scenes: Scene[]): Passage[] {
  return scenes.flatMap((scene) => {
    const [warning] = sides.filter((side) => side.scene === scene).flatMap(({ span }) => warningsDuring(span, scene));
    return warning ? [{ scene, facts: [warningFact(warning, scene.calendar)] }] : [];
  });
}

function comparison(question: Question, sides: Side[], units: Units): Pick<Plan, 'passages'> | undefined {
  const subject = comparedSubject(question);
  if (!subject || sides.length < 2 || (question.ask !== 'more' && sides.some(({ span }) => span.days)))
    return undefined;
  const { verdict, factOf } = compare(subject, question.isReversed, sides, units);
  const factsOf = (side: Side) =>
    isActivity(subject)
      ? answerAbout(subject, side.span, side.scene, { ...question, ask: 'whether' }).facts.slice(0, 1)
      : factOf(side);
  return { passages: [{ facts: verdict }, ...sides.map((side) => ({ scene: side.scene, facts: factsOf(side) }))] };
}

/** Every subject for every side. One that stands alone may fill the room that is left with its extras. */
function answers(question: Question, sides: Side[], room: number): Pick<Plan, 'passages' | 'chart'> {
  const asked = sides
    .flatMap((side) => question.subjects.map((subject) => ({ ...side, subject })))
    .slice(0, MOST_ANSWERS);
  const given = asked.map(({ subject, span, scene }) => ({ scene, ...answerAbout(subject, span, scene, question) }));
  const passages = given.map(({ scene, facts, extras = [] }) => {
    const spare = given.length === 1 ? Math.max(0, room - facts.length) : 0;
    return { scene, facts: [...facts, ...extras.slice(0, spare)] };
  });
  return { passages, chart: given.length === 1 ? given[0]?.chart : undefined };
}

const VERDICTS: Fact['say'][] = ['gear', 'clothes'];

/** Decides what to say, from the question and what is known of its places. */
export function plan(asked: WeatherQuestion, scenes: [Scene, ...Scene[]], units: Units): Plan {
  const { question } = asked;
  const [scene] = scenes;
  const { sides, fallsShort } = sidesOf(asked, scenes);
  if (sides.length === 0)
    return { kind: 'out_of_range', passages: [{ scene, facts: [{ say: 'outOfRange', last: lastDate(scene) }] }] };

  const warnings = question.subjects.includes('warnings') ? [] : warningPassages(sides, scenes);
  const closing: Passage[] = fallsShort ? [{ facts: [{ say: 'partly', last: lastDate(scene) }] }] : [];
  const warningsFirst = {
    ...question,
    subjects: [...question.subjects].sort((a, b) => Number(b === 'warnings') - Number(a === 'warnings')),
  };
  const body =
    comparison(question, sides, units) ??
    answers(warningsFirst, sides, SENTENCES - warnings.length - closing.length - Number(question.wantsReason));
  const kind = body.passages.every(({ facts }) => facts[0] === undefined || lacksData(facts[0])) ? 'no_data' : 'answer';

  const reasons = body.passages.map((passage) => ({
    ...passage,
    facts: passage.facts.filter(({ say }) => !VERDICTS.includes(say)),
  }));
  const said = question.wantsReason && kind === 'answer' ? [{ facts: [note('because')] }, ...reasons] : body.passages;
  return { ...body, kind, sides, passages: [...warnings, ...said, ...closing] };
}
