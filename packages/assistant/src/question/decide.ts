import type { PlainText } from '../text/normalise';
import { isStrong, opensTime, type Senses } from '../text/senses';
import type { Token, Utterance } from '../text/token';
import { type Evidence, evidenceIn, type Strength } from './evidence';
import { isCity } from './places/candidate';
import type { Question } from './question';
import { isActivity } from './subjects';
import { isOneDay } from './time/when';

/** A `fragment` is about the weather only if the conversation already is. */
export type Standing = 'weather' | 'fragment' | 'courtesy' | 'other';

/** A text is about the weather if its subject's points and the others that it earns come to zero or more. */
export const SUBJECT_POINTS: Record<Strength, number> = { weather: 4, strong: 2.5, weak: 0, activity: -2.5, none: -4 };
export const POINTS = {
  time: 1,
  lookingAhead: 1,
  place: 1,
  secondSubject: 1,
  outside: 1,
  advice: 1,
  /** On top of those, where they are all that makes it a question on the weather. */
  adviceOnActivity: 1.5,
  hourOfActivity: 0.5,
  outsideAlone: 3,
  /** "Two times, which is better?", "hour by hour", "above 20". */
  forecastForm: 3,
  unexplainedWord: -1,
  otherDomain: -3,
  /** "Alert", "it was a cool day" and "the coldest desert" ask for no forecast. */
  remark: -1,
};

const MOST_UNEXPLAINED_IN_FRAGMENT = 2;
const MOST_UNEXPLAINED_IN_THANKS = 3;
const SHORT_TOKENS = 4;

/** Without a subject or one of these, only a lone time or place can open a conversation. */
export const needsNoSubject = ({
  senses: { outside, courtesy, byHour, more, less, than, best, unit, above, below },
}: Token) => outside ?? courtesy ?? byHour ?? more ?? less ?? than ?? best ?? unit ?? above ?? below;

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
  const [subject] = question.subjects;
  const isTemperature = subject === 'temperature';
  // A word for the weather itself ("tiempo") can have a town beside it, as "nice" cannot.
  if (isOneWord && subject === 'weather') return strength === 'weak' && !said.placeCue;
  if (isOneWord)
    return (
      strength === 'weak' &&
      !isTemperature &&
      !['hot', 'cold', 'sun', 'wind', 'rain', 'cloud', 'coat'].includes(subject ?? '')
    );
  if (question.quantity?.kind === 'threshold' && !hasTime && !(said.above ?? said.below ?? said.when))
    return !said.more;
  if (question.ask === 'most' && !hasTime && !question.byDay && !said.when) return true;
  if (isTemperature || hasPlace || !said.pastTense) return false;
  return !(said.period ?? said.weekday ?? said.part ?? said.last);
}

function pointsOf(utterance: Utterance, question: Question, evidence: Evidence): number {
  const { said } = utterance;
  const { strength, hasTime, looksAhead, hasPlace, hasSeveral, doubt, otherDomains } = evidence;
  let points = SUBJECT_POINTS[strength] + doubt * POINTS.unexplainedWord + otherDomains * POINTS.otherDomain;
  if (isRemark(utterance, question, evidence)) return points + POINTS.remark;
  if (hasTime) points += POINTS.time + (looksAhead ? POINTS.lookingAhead : 0);
  if (hasSeveral) points += POINTS.secondSubject;
  if (hasPlace && strength !== 'activity' && strength !== 'none') points += POINTS.place;
  if (hasForecastForm(utterance, question)) points += POINTS.forecastForm;
  if (seeksAdvice(said, question)) points += POINTS.advice + (strength === 'activity' ? POINTS.adviceOnActivity : 0);
  if (strength === 'activity' && question.whens.some(({ clock }) => clock)) points += POINTS.hourOfActivity;
  if (said.outside) points += POINTS.outside + (strength === 'none' && !said.outside.weak ? POINTS.outsideAlone : 0);
  return points;
}

/** What "and tomorrow at 7 in Rome?" is made of. */
const isPlaceWord = ({ subject, place, placeCue, followUp, how, and }: Senses) =>
  subject ?? place ?? placeCue ?? followUp ?? how ?? and;
const linksTime = (senses: Senses) => opensTime(senses) ?? senses.between ?? senses.from ?? senses.until;

/** In a weather app, "Rome tomorrow", "what about Friday?" and "the next three days" can mean nothing else. */
function isTimeOrPlaceAlone({ tokens, said }: Utterance, { places, whens }: Question, evidence: Evidence): boolean {
  const { hasTime, looksAhead, strength, doubt } = evidence;
  if (doubt > 0 || Math.max(places.length, whens.length) > (said.and ? 2 : 1)) return false;
  const [place] = places;
  const isTown = place?.kind === 'listed' && place.matches.some((match) => !match.alias && (hasTime || isCity(match)));
  const isPointed =
    isTown ||
    (looksAhead && whens.some(({ days, clock }) => days && (!clock || said.how))) ||
    (hasTime && (strength !== 'none' || said.followUp));
  if (!isPointed) return false;
  const others = tokens.filter(
    ({ senses }) => !(isPlaceWord(senses) ?? (hasTime && (senses.isTimeWord || linksTime(senses)))),
  );
  const mostFiller = [
    isTown && hasTime,
    looksAhead && (isTown || strength !== 'none' || whens.some((when) => !isOneDay(when))),
  ].filter(Boolean).length;
  return others.length <= mostFiller && others.every(({ senses }) => senses.filler);
}

function isFragment({ tokens, said }: Utterance, question: Question, evidence: Evidence): boolean {
  const { places, ask, wantsReason, refersBack, measures, quantity } = question;
  const { strength, hasTime, hasPlace, doubt } = evidence;
  if (hasPlace || (hasTime && !said.pastTense)) return doubt <= MOST_UNEXPLAINED_IN_FRAGMENT;
  if (places.length > 0) return doubt <= 1;
  if (ask !== 'whether') return doubt <= Number(tokens.length <= SHORT_TOKENS);
  const saysSomething = hasTime || strength !== 'none' || wantsReason || quantity || Object.keys(measures).length > 0;
  return doubt < 1 && !!(saysSomething || (refersBack && !said.courtesy));
}

function isCourtesy({ tokens, said }: Utterance, { doubt }: Evidence): boolean {
  const isThanks = tokens.some(({ senses }) => senses.courtesy?.name === 'thanks');
  return !!said.courtesy && doubt <= (isThanks ? MOST_UNEXPLAINED_IN_THANKS : Number(tokens.length <= SHORT_TOKENS));
}

/** "Where is the forecast from?", "you were wrong about the rain yesterday", "OK, I'll take the umbrella, thanks". */
function isAboutUs({ tokens, said }: Utterance, { hasTime, hasPlace, otherDomains, doubt }: Evidence): boolean {
  if (!said.courtesy || (hasTime && !said.pastTense) || hasPlace || otherDomains + doubt > 1) return false;
  const says = (name: string) => tokens.some(({ senses }) => senses.courtesy?.name === name);
  const signsOff =
    tokens[0]?.senses.courtesy?.name === 'agreement' && tokens.at(-1)?.senses.courtesy?.name === 'thanks';
  return says('source') || says('complaint') || (signsOff && !said.suitable);
}

/** Whether a question is ours to answer. The first rule that applies decides. */
export function decide(utterance: Utterance, text: PlainText, question: Question): Standing {
  const { tokens, said } = utterance;
  if (said.offTopic && tokens.some(({ senses }) => isStrong(senses.offTopic))) return 'other';
  const evidence = evidenceIn(tokens, text, question);
  const { otherDomains, doubt } = evidence;
  if (isAboutUs(utterance, evidence)) return 'courtesy';
  if (question.quantity?.kind === 'conversion' && otherDomains + doubt === 0) return 'weather';
  if (pointsOf(utterance, question, evidence) >= 0) return 'weather';
  if (otherDomains > 0) return 'other';
  if (isTimeOrPlaceAlone(utterance, question, evidence)) return 'weather';
  const onlyThanks = said.courtesy?.name === 'thanks' && question.wantsReason;
  if (!onlyThanks && isFragment(utterance, question, evidence)) return 'fragment';
  return isCourtesy(utterance, evidence) ? 'courtesy' : 'other';
}
