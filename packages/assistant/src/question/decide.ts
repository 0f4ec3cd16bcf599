import type { Subject } from '@weather/languages/assistant/concepts';
import { isUnspaced } from '../text/normalise';
import { isStrong, type Senses } from '../text/senses';
import { holds, isUnexplained, type Token } from '../text/token';
import { isActivity, isGear } from './matter';
import { isWellKnown } from './places/candidate';
import type { Question } from './question';
import type { When } from './time/when';

/** A `fragment` is about the weather only if the conversation already is. */
export type Standing = 'weather' | 'fragment' | 'courtesy' | 'other';

/** More unexplained words than this around a word such as "snow" make it a story about something else. */
const MOST_UNEXPLAINED = 2;
/** Each time, place or second topic beside it excuses so many more. */
const DOUBT_PER_SUPPORT = 4;
const SHORT_REMARK_TOKENS = 3;

/** Two characters without spaces make about one word. A doubtful name explains nothing. */
function doubtOf(token: Token, plain: string): number {
  if (token.senses.place?.weak) return 1;
  if (!isUnexplained(token)) return 0;
  return isUnspaced(plain.charCodeAt(token.start)) ? 0.5 : 1;
}

/** What "and tomorrow at 7 in Rome?" is made of. */
const isPlaceWord = (senses: Senses) => senses.place ?? senses.placeCue ?? senses.followUp ?? senses.how ?? senses.and;
const isTimeWord = ({
  day,
  weekday,
  part,
  period,
  digits,
  month,
  timeUnit,
  date,
  next,
  clock,
  am,
  pm,
  this: here,
}: Senses) =>
  day ?? weekday ?? part ?? period ?? digits ?? month ?? timeUnit ?? date ?? next ?? clock ?? am ?? pm ?? here;

/** Said without "should I?", these are things to do, or orders to a house, and not questions on the weather. */
const needsAsking = (subject: Subject) => isActivity(subject) || subject === 'windows';

/** In "what should I wear to the concert?", the other domain is only the occasion. */
function isOccasion(tokens: readonly Token[], hasTime: boolean): boolean {
  const first = tokens.find(({ senses }) => senses.subject ?? senses.offTopic)?.senses.subject?.name;
  return (
    !!first &&
    !['weather', 'warnings', 'sun'].includes(first) &&
    !needsAsking(first) &&
    (hasTime || (isGear(first) && holds(tokens, 'suitable')))
  );
}

const isCity = ({ places: [place] }: Question) =>
  place?.kind === 'listed' && place.matches.some((match) => isWellKnown(match) && !match.alias);

const isVetoed = (tokens: readonly Token[]) => tokens.some(({ senses }) => isStrong(senses.offTopic));

/** A lone "today" or "this month" may be about anything, where "tomorrow" or "tonight" asks for a forecast. */
const looksAhead = ({ days, part }: When) =>
  part !== undefined ||
  (days?.kind === 'ahead' ? days.first > 0 : ['weekday', 'weekend', 'week'].includes(days?.kind ?? ''));

/** "It was a cool day", "water the garden" and a lone "clothing" ask nothing. */
function isIdleRemark(tokens: readonly Token[], subject: Subject | undefined, hasPlace: boolean): boolean {
  if (tokens.length === 1) return subject === 'clothes' || subject === 'watering';
  const namesThePast = tokens.some(({ senses }) => senses.period ?? senses.weekday ?? senses.part ?? senses.last);
  return subject !== 'temperature' && !hasPlace && !namesThePast && holds(tokens, 'pastTense');
}

function evidenceIn(tokens: readonly Token[], plain: string, question: Question) {
  const subjects = tokens.map(({ senses }) => senses.subject).filter((subject) => subject !== undefined);
  const hasTime = question.whens.length > 0;
  const hasPlace = question.places.length > 0 && !tokens.some(({ senses }) => senses.place?.weak);
  const otherDomains = tokens.filter(({ senses }) => senses.offTopic).length;
  const hasSeveral = subjects.some(({ name }) => name !== subjects[0]?.name);
  return {
    subjects,
    hasTime,
    hasPlace,
    support: [hasTime, hasPlace, hasSeveral, holds(tokens, 'outside')].filter(Boolean).length,
    doubt: tokens.reduce((sum, token) => sum + doubtOf(token, plain), 0),
    isIdle: isIdleRemark(tokens, subjects[0]?.name, hasPlace),
    otherDomains: otherDomains === 1 && isOccasion(tokens, hasTime) ? 0 : otherDomains,
  };
}
type Evidence = ReturnType<typeof evidenceIn>;

/** The stronger the topic's word, the more doubt it bears. */
function isAboutATopic({ subjects, hasTime, hasPlace, support, doubt, otherDomains, isIdle }: Evidence): boolean {
  const topics = subjects.filter(({ name }) => !needsAsking(name));
  const strong = topics.filter(isStrong);
  if (strong.length === 0) return topics.length > 0 && otherDomains === 0 && doubt <= support && !isIdle;

  const leansElsewhere = otherDomains > 0 && !hasTime;
  if (strong.some(({ name }) => name === 'weather'))
    return !leansElsewhere || hasPlace || otherDomains + doubt < MOST_UNEXPLAINED;
  if (leansElsewhere && strong.length <= otherDomains) return false;
  return doubt + otherDomains <= MOST_UNEXPLAINED + support * DOUBT_PER_SUPPORT;
}

const needsNoTopic = ({ senses: { outside, unit } }: Token) =>
  isStrong(outside) || unit?.name === 'metric' || unit?.name === 'imperial';

/** "Can I cycle tomorrow?", "how is it outside?", "what about Friday?", "Rome tomorrow". */
function asksWithoutTopic(
  tokens: readonly Token[],
  question: Question,
  { subjects, hasTime, doubt }: Evidence,
): boolean {
  const { ask, whens } = question;
  if (subjects.length > 0 && holds(tokens, 'suitable')) return doubt <= Number(hasTime) && ask !== 'stops';
  if (doubt > 0) return false;
  if (question.quantity) return tokens.filter(({ senses }) => isStrong(senses.number)).length === 1;
  if (subjects.length > 0 && (ask === 'best' || (hasTime && ['more', 'most', 'when'].includes(ask)))) return true;
  if (
    tokens.some(needsNoTopic) ||
    (Math.max(whens.length, question.places.length) > 1 && (ask === 'more' || ask === 'best') && hasTime)
  )
    return true;
  const isPointed =
    whens.some(looksAhead) || isCity(question) || (hasTime && (holds(tokens, 'followUp') || subjects.length > 0));
  return (
    isPointed &&
    Math.max(question.places.length, whens.length) <= 1 + Number(holds(tokens, 'and')) &&
    tokens.every(
      ({ senses }) =>
        senses.subject ??
        isPlaceWord(senses) ??
        (hasTime && (isTimeWord(senses) ?? senses.between ?? senses.from ?? senses.until)),
    )
  );
}

function isFragment(question: Question, { subjects, hasTime, hasPlace, doubt }: Evidence): boolean {
  const { places, ask, wantsReason, measures } = question;
  if (places.length > 0) return doubt <= (hasPlace ? MOST_UNEXPLAINED : 1);
  return (
    doubt < 1 &&
    (hasTime || subjects.length > 0 || wantsReason || ask !== 'whether' || Object.keys(measures).length > 0)
  );
}

/** Whether a question is ours to answer. The first rule that applies decides. */
export function decide(tokens: readonly Token[], plain: string, question: Question): Standing {
  if (isVetoed(tokens)) return 'other';
  const evidence = evidenceIn(tokens, plain, question);
  const isAboutUs = tokens.some(
    ({ senses }) => senses.courtesy?.name === 'source' || senses.courtesy?.name === 'complaint',
  );
  if (isAboutUs && !evidence.hasTime && !evidence.hasPlace && evidence.otherDomains + evidence.doubt < 1)
    return 'courtesy';
  if (isAboutATopic(evidence)) return 'weather';
  if (evidence.otherDomains > 0) return 'other';
  if (asksWithoutTopic(tokens, question, evidence)) return 'weather';
  if (isFragment(question, evidence)) return 'fragment';
  return holds(tokens, 'courtesy') && evidence.doubt <= Number(tokens.length <= SHORT_REMARK_TOKENS)
    ? 'courtesy'
    : 'other';
}
