import { isUnspaced } from '../text/normalise';
import { isStrong, isUnexplained, type Senses, type Token } from '../text/token';
import { holds, isActivity } from './matter';
import type { Question } from './question';

/** A `fragment` is about the weather only if the conversation already is. */
export type Standing = 'weather' | 'fragment' | 'courtesy' | 'other';

/** More unexplained words than this around a word such as "snow" make it a story about something else. */
const MOST_UNEXPLAINED = 3;

/** Two characters without spaces make about one word. */
function unexplainedWords(tokens: readonly Token[], plain: string): number {
  const sizes = tokens
    .filter(isUnexplained)
    .map(({ start }): number => (isUnspaced(plain.charCodeAt(start)) ? 0.5 : 1));
  return sizes.reduce((sum, size) => sum + size, 0);
}

const isFrame = (senses: Senses) =>
  senses.filler && !(senses.followUp ?? senses.and ?? senses.placeCue ?? senses.date ?? senses.this ?? senses.clock);

export const isVetoed = (tokens: readonly Token[]) => tokens.some(({ senses }) => isStrong(senses.offTopic));

/** Whether a question is ours to answer. The first rule that applies decides. */
export function decide(tokens: readonly Token[], plain: string, question: Question): Standing {
  if (isVetoed(tokens)) return 'other';
  const unexplained = unexplainedWords(tokens, plain);
  const unknownPlaces = question.places.filter(({ kind }) => kind === 'unknown').length;
  const subjects = tokens.flatMap(({ senses }) => senses.subject ?? []);
  const topics = subjects.filter(({ name }) => !isActivity(name));
  const hasTime = question.whens.length > 0;
  const hasPlace = question.places.length > unknownPlaces;
  const isElsewhere = holds(tokens, 'offTopic');
  const support = [hasTime, hasPlace, holds(tokens, 'outside'), subjects.length > 1].filter(Boolean).length;

  if (topics.some(isStrong)) {
    const doubt = unexplained + (isElsewhere ? 2 : 0);
    return doubt <= MOST_UNEXPLAINED * (1 + support) || topics.some(({ name, weak }) => name === 'weather' && !weak)
      ? 'weather'
      : 'other';
  }
  if (isElsewhere) return 'other';
  if (topics.length > 0 && unexplained <= Math.min(support, 2) + 0.5) return 'weather';
  if (unexplained >= 1)
    return holds(tokens, 'courtesy') && subjects.length === 0 && unexplained <= 1 && tokens.length <= 3
      ? 'courtesy'
      : 'other';

  const isJudged = holds(tokens, 'suitable') || question.ask === 'best';
  if (subjects.length > 0)
    return isJudged || (hasTime && !tokens.some(({ senses }) => isFrame(senses))) ? 'weather' : 'fragment';
  if (hasTime || question.places.length > 0) {
    const isBare = !tokens.some(({ senses }) => isFrame(senses) || senses.courtesy);
    return (isBare && unknownPlaces === 0) || (hasTime && holds(tokens, 'outside')) ? 'weather' : 'fragment';
  }
  const refines = question.wantsReason || question.ask !== 'whether' || Object.keys(question.measures).length > 0;
  if (refines) return 'fragment';
  return holds(tokens, 'courtesy') ? 'courtesy' : 'other';
}
