import { isUnspaced, type PlainText } from '../text/normalise';
import { isStrong, isUnexplained, type Senses, type Token } from '../text/token';
import { holds, isActivity } from './matter';
import { isWellKnown } from './places/candidate';
import type { Question } from './question';

/** A `fragment` is about the weather only if the conversation already is. */
export type Standing = 'weather' | 'fragment' | 'courtesy' | 'other';

/** More unexplained words than this around a word such as "snow" make it a story about something else. */
const MOST_UNEXPLAINED = 2;
const OTHER_DOMAIN_DOUBT = 2;
const SHORT_REMARK_TOKENS = 3;

/** Two characters without spaces make about one word. A doubtful name explains nothing. */
function doubtOf(token: Token, plain: string): number {
  if (token.senses.place?.weak) return 1;
  if (!isUnexplained(token)) return 0;
  return isUnspaced(plain.charCodeAt(token.start)) ? 0.5 : 1;
}

/** What "and tomorrow at 7 in Rome?" is made of. */
const isTimeOrPlace = (senses: Senses) =>
  senses.place ??
  senses.day ??
  senses.weekday ??
  senses.part ??
  senses.period ??
  senses.timeUnit ??
  senses.digits ??
  senses.month ??
  senses.followUp ??
  senses.and ??
  senses.placeCue ??
  senses.date ??
  senses.this ??
  senses.next ??
  senses.clock ??
  senses.am ??
  senses.pm;

const isCity = ({ places: [place] }: Question) =>
  place?.kind === 'listed' && place.matches.some((match) => isWellKnown(match) && !match.alias);

export const isVetoed = (tokens: readonly Token[]) => tokens.some(({ senses }) => isStrong(senses.offTopic));

function evidenceIn(tokens: readonly Token[], plain: string, question: Question) {
  const subjects = tokens.flatMap(({ senses }) => senses.subject ?? []);
  const hasTime = question.whens.length > 0;
  const hasPlace = question.places.length > 0 && !tokens.some(({ senses }) => senses.place?.weak);
  const hasSeveral = subjects.some(({ name }) => name !== subjects[0]?.name);
  return {
    subjects,
    topics: subjects.filter(({ name }) => !isActivity(name)),
    hasTime,
    hasPlace,
    support: [hasTime, hasPlace, hasSeveral, holds(tokens, 'outside')].filter(Boolean).length,
    doubt: tokens.reduce((sum, token) => sum + doubtOf(token, plain), 0),
  };
}

/** Whether a question is ours to answer. The first rule that applies decides. */
export function decide(tokens: readonly Token[], { plain, typed }: PlainText, question: Question): Standing {
  if (isVetoed(tokens)) return 'other';
  const { subjects, topics, hasTime, hasPlace, support, doubt } = evidenceIn(tokens, plain, question);
  const isElsewhere = holds(tokens, 'offTopic');
  const strong = topics.filter(isStrong);

  if (strong.some(({ name }) => name === 'weather')) return 'weather';
  if (strong.length > 0)
    return doubt + (isElsewhere ? OTHER_DOMAIN_DOUBT : 0) <= MOST_UNEXPLAINED * (1 + 2 * support) ? 'weather' : 'other';
  if (isElsewhere) return 'other';
  if (topics.length > 0 && doubt <= support) return 'weather';

  const isBare = tokens.every(({ senses }) => senses.subject ?? isTimeOrPlace(senses));
  const isJudged =
    subjects.length > 0 &&
    (holds(tokens, 'suitable') || question.ask === 'best' || (hasTime && question.ask === 'more'));
  const looksOutside = tokens.some(({ senses }) => isStrong(senses.outside));
  if (isJudged && doubt <= Number(hasTime)) return 'weather';
  const isAsked = /[?？؟]/.test(typed) || holds(tokens, 'followUp') || subjects.length > 0;
  const standsAlone =
    isBare && (hasTime ? isAsked || isCity(question) : isCity(question) && tokens.length <= 2 + Number(isAsked));
  if (doubt === 0 && (looksOutside || standsAlone)) return 'weather';

  const refines =
    subjects.length > 0 ||
    question.wantsReason ||
    question.ask !== 'whether' ||
    Object.keys(question.measures).length > 0;
  const allowed = hasPlace || (isBare && question.places.length > 0) ? 1 : 0;
  if ((hasTime || question.places.length > 0 || refines) && doubt <= allowed) return 'fragment';
  return holds(tokens, 'courtesy') && doubt <= Number(tokens.length <= SHORT_REMARK_TOKENS) ? 'courtesy' : 'other';
}
