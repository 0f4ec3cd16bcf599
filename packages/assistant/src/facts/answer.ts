import type { KindOfDay, Subject, Topic } from '@weather/languages/assistant/concepts';
import { isActivity, isGear } from '../question/matter';
import type { Matter, Question } from '../question/question';
import type { Span } from '../spans/span';
import { answerActivity, answerBestTime } from './activities';
import { answerDaysThatAre, answerExtreme } from './choosing';
import type { Answer } from './fact';
import { answerClothes, answerGear } from './gear';
import { isComparable } from './scales';
import type { Scene } from './scene';
import { TOPICS } from './topics';

const KINDS_OF_DAY: Partial<Record<Topic, KindOfDay>> = { sun: 'sunny', dry: 'dry', hot: 'warm' };

/** "When is it windy?" picks the windiest time. Rain has an answer of its own for when it starts and stops. */
function picksOne(topic: Topic, span: Span, { ask, byDay }: Matter): boolean {
  if (!isComparable(topic) || (span.rows.length <= 1 && !span.days)) return false;
  if (ask === 'most') return topic !== 'high' || byDay || !!span.days;
  if (ask === 'stops') return topic === 'hot' || topic === 'cold';
  return ask === 'when' && !['rain', 'dry', 'weather'].includes(topic);
}

function answerTopic(topic: Topic, span: Span, scene: Scene, matter: Matter): Answer {
  const { ask, byDay, isReversed } = matter;
  const kind = KINDS_OF_DAY[topic];
  if (kind && span.days && ask === 'when' && (byDay || topic !== 'dry')) return answerDaysThatAre(kind, span);
  if (picksOne(topic, span, matter)) return answerExtreme(topic, isReversed !== (ask === 'stops'), { span, scene });
  return TOPICS[topic](span, scene, matter);
}

/** The facts that answer a question about one subject, for one span at one place. */
export function answerAbout(asked: Subject, span: Span, scene: Scene, matter: Question): Answer {
  const { ask, byDay, isReversed, whens } = matter;
  const wantsBest = ask === 'best' || ask === 'most';
  const subject = asked === 'weather' && !isReversed && (wantsBest || (ask === 'when' && byDay)) ? 'outdoors' : asked;
  if (isActivity(subject)) {
    const chooses = span.days || wantsBest || ask === 'when';
    return chooses
      ? answerBestTime(subject, span, scene, !byDay && (ask === 'when' || whens.length === 0))
      : answerActivity(subject, span, scene);
  }
  if (isGear(subject)) return answerGear(subject, span, scene.calendar);
  return subject === 'clothes' ? answerClothes(span) : answerTopic(subject, span, scene, matter);
}
