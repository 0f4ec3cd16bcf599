import type { KindOfDay, Subject, Topic } from '@weather/languages/assistant/concepts';
import type { Matter, Question } from '../question/question';
import { isActivity, isGear } from '../question/subjects';
import type { Span } from '../spans/span';
import { answerActivity, answerBestTime } from './activities';
import { answerDaysThatAre, answerExtreme, answerTurn } from './choosing';
import { type Answer, present } from './fact';
import { answerClothes, answerGear } from './gear';
import { isComparable } from './scales';
import type { Scene } from './scene';
import { temperatureFact } from './temperature';
import { TOPICS } from './topics';

const KINDS_OF_DAY: Partial<Record<Topic, KindOfDay>> = { sun: 'sunny', dry: 'dry', hot: 'warm', calm: 'calm' };

/** "When can I wear shorts?" asks when it is warm, and "which day is best?" after rain asks which is dry. */
const SOUGHT_AS: Partial<Record<Subject, Subject>> = {
  shorts: 'hot',
  sunglasses: 'sun',
  umbrella: 'rain',
  windows: 'outdoors',
};

/** "When is it windy?" picks the windiest time. Rain and sun have answers of their own for when they start and stop. */
function picksOne(topic: Topic, span: Span, { ask, byDay }: Matter): boolean {
  if (!isComparable(topic) || (span.rows.length <= 1 && !span.days)) return false;
  if (ask === 'most' || ask === 'turns') return topic !== 'high' || byDay || !!span.days;
  return ask === 'when' && !['rain', 'dry', 'sun', 'weather'].includes(topic);
}

function answerTopic(topic: Topic, span: Span, scene: Scene, matter: Question): Answer {
  const { ask, byDay, isReversed } = matter;
  if (ask === 'turns' && span.days && isComparable(topic)) return answerTurn(topic, isReversed, { span, scene });
  const kind = KINDS_OF_DAY[topic];
  const seeksDays = ask === 'best' || (ask === 'when' && (byDay || topic !== 'dry'));
  if (kind && span.days && seeksDays) return answerDaysThatAre(kind, span);
  if (picksOne(topic, span, matter)) return answerExtreme(topic, isReversed, { span, scene });
  return TOPICS[topic](span, scene, matter);
}

function subjectMeant(asked: Subject, span: Span, { ask, byDay, isReversed }: Matter): Subject {
  const seeksTime = ask === 'best' || ask === 'when';
  if (asked === 'weather')
    return !isReversed && (ask === 'best' || ask === 'most' || (ask === 'when' && byDay)) ? 'outdoors' : asked;
  if (ask === 'best' && span.days && (asked === 'rain' || asked === 'wind')) return asked === 'rain' ? 'dry' : 'calm';
  if (ask === 'best' && ['rain', 'dry', 'wind', 'temperature', 'cold'].includes(asked))
    return asked === 'dry' && span.days ? asked : 'outdoors';
  return (seeksTime && SOUGHT_AS[asked]) || asked;
}

/** The facts that answer a question about one subject, for one span at one place. */
export function answerAbout(asked: Subject, span: Span, scene: Scene, matter: Question): Answer {
  const { ask, byDay, whens } = matter;
  const subject = subjectMeant(asked, span, matter);
  if (isActivity(subject)) {
    return span.days || ask === 'best' || ask === 'most' || ask === 'when'
      ? answerBestTime(subject, span, scene, !byDay && whens.length === 0)
      : answerActivity(subject, span, scene);
  }
  if (subject === 'shorts' && span.days)
    return { ...answerDaysThatAre('warm', span), extras: present(temperatureFact(span)) };
  if (isGear(subject)) return answerGear(subject, span, scene.calendar);
  return subject === 'clothes' ? answerClothes(span) : answerTopic(subject, span, scene, matter);
}
