import type { Subject } from '@weather/languages/assistant/concepts';
import { isStrong, type Senses } from '../text/senses';
import type { Utterance } from '../text/token';
import type { Evidence, Strength } from './evidence';
import type { Question } from './question';
import { isActivity } from './subjects';

const SUBJECT_POINTS: Record<Strength, number> = { weather: 4, strong: 2.5, weak: 0, activity: -2.5, none: -4 };
const POINTS = {
  time: 1,
  lookingAhead: 1,
  place: 1,
  secondSubject: 1,
  outside: 1,
  advice: 1,
  /** On top of those, where they are all that makes it a question on the weather. */
  adviceOnActivity: 1.5,
  hourOfActivity: 1,
  outsideAlone: 3,
  /** "Two times, which is better?", "hour by hour", "above 20". */
  forecastForm: 3,
  unexplainedWord: -1,
  otherDomain: -3,
  /** "Alert", "it was a cool day" and "the coldest desert" ask for no forecast. */
  remark: -1,
};

/** Weak words that are a question even when they stand alone. */
const ENOUGH_ALONE: Subject[] = ['temperature', 'hot', 'cold', 'sun', 'wind', 'rain', 'cloud', 'coat'];

const seeksAdvice = (said: Senses, { ask, byDay, whens, subjects }: Question) =>
  ask !== 'stops' &&
  (byDay ||
    said.suitable ||
    (ask === 'when' && said.when && !said.starts && isActivity(subjects[0] ?? 'weather')) ||
    (ask === 'best' && (said.when || whens.length > 0)));

function hasForecastForm({ tokens, said }: Utterance, { ask, quantity, whens, places, measures }: Question): boolean {
  const isMarked = quantity?.kind === 'force' || (said.above ?? said.below ?? said.more ?? said.less);
  if (quantity) return !!isMarked && tokens.filter(({ senses }) => isStrong(senses.number)).length === 1;
  const isChoice = (ask === 'more' || ask === 'best' || !!said.subject) && Math.max(whens.length, places.length) > 1;
  return isChoice || ask === 'byHour' || !!(measures.units ?? measures.windUnit);
}

function isRemark(
  { said }: Utterance,
  question: Question,
  { strength, hasTime, hasPlace, isOneWord }: Evidence,
): boolean {
  const [subject = 'weather'] = question.subjects;
  // A word for the weather itself ("tiempo") can have a town beside it, as "nice" cannot.
  if (isOneWord)
    return strength === 'weak' && !(subject === 'weather' ? said.placeCue : ENOUGH_ALONE.includes(subject));
  if (question.quantity?.kind === 'threshold' && !hasTime && !(said.above ?? said.below ?? said.when))
    return !said.more;
  if (question.ask === 'most' && !hasTime && !question.byDay && !said.when) return true;
  if (subject === 'temperature' || hasPlace || !said.pastTense) return false;
  return !(said.period ?? said.weekday ?? said.part ?? said.last);
}

/** A text is about the weather if these come to zero or more. */
export function pointsOf(utterance: Utterance, question: Question, evidence: Evidence): number {
  const { said } = utterance;
  const { strength, hasTime, looksAhead, hasPlace, hasSeveral, doubt, otherDomains } = evidence;
  let points = SUBJECT_POINTS[strength] + doubt * POINTS.unexplainedWord + otherDomains * POINTS.otherDomain;
  if (isRemark(utterance, question, evidence)) return points + POINTS.remark;
  if (hasTime) points += POINTS.time + (looksAhead ? POINTS.lookingAhead : 0);
  if (hasSeveral) points += POINTS.secondSubject;
  if (hasPlace && strength !== 'activity' && strength !== 'none') points += POINTS.place;
  if (hasForecastForm(utterance, question)) points += POINTS.forecastForm;
  if (seeksAdvice(said, question)) points += POINTS.advice + (strength === 'activity' ? POINTS.adviceOnActivity : 0);
  if (strength === 'activity' && ((said.whatTime && said.suitable) || question.whens.some(({ clock }) => clock)))
    points += POINTS.hourOfActivity;
  if (said.outside) points += POINTS.outside + (strength === 'none' && !said.outside.weak ? POINTS.outsideAlone : 0);
  return points;
}
