import { CHAT_LIMITS, type ChatRequest, type Lang, matchLang, type Turn } from '@weather/core';
import type { AssistantLanguage } from '@weather/languages/assistant/language';
import type { PlaceFinder } from '../look-ups';
import { tokenise } from '../text/detect';
import { seemsForeign } from '../text/foreign';
import { normalise } from '../text/normalise';
import { completeFrom } from './follow-up';
import type { Question } from './question';
import { type Reading, type Remark, read } from './read';

export interface WeatherQuestion {
  kind: 'weather';
  question: Question;
  /** Its time is only the conversation's, so it gives way if the forecast does not cover it. */
  isTimeAssumed: boolean;
  /** Every word was understood, so none can have been a place that we missed. */
  isWhole: boolean;
}

export type Understanding = { language: AssistantLanguage } & (
  | WeatherQuestion
  | { kind: 'courtesy'; courtesy: Remark }
  | { kind: 'otherTopic' | 'otherLanguage' }
);

export type Conversation = Pick<ChatRequest, 'text' | 'history' | 'lang'>;

type Asking = Extract<Reading, { question: Question }>;

function completed({ question, standing, isFollowUp }: Asking, earlier: Question | undefined): Question | undefined {
  if (earlier) return completeFrom(earlier, question, isFollowUp);
  if (standing === 'fragment') return undefined;
  return question.subjects.length > 0 ? question : { ...question, subjects: ['weather'] };
}

/** "What is force 5?" leaves the conversation where it was. */
const isAside = ({ quantity }: Question) => quantity !== undefined && quantity.kind !== 'threshold';

/** Whether these messages, the oldest first, leave nothing to take from any before them. */
function standAlone(askings: Asking[]): boolean {
  const [oldest] = askings;
  if (oldest?.standing !== 'weather' || oldest.isFollowUp || oldest.question.subjects.length === 0) return false;
  const setsTime = ({ question: { whens, subjects }, isFollowUp }: Asking) =>
    !isFollowUp &&
    subjects.length > 0 &&
    whens.length > 0 &&
    whens.every(({ days, moment, ahead }) => days ?? moment ?? ahead);
  return askings.some(setsTime) && askings.some(({ question }) => question.places.length > 0);
}

function inContext(latest: Asking, history: Turn[], readTurn: (turn: Turn) => Reading): Question | undefined {
  const askings = [latest];
  const unread = history.filter(({ role }) => role === 'user');
  for (let turn = unread.pop(); turn && !standAlone(askings); turn = unread.pop()) {
    const reading = readTurn(turn);
    if ('question' in reading && !isAside(reading.question)) askings.unshift(reading);
  }
  return askings.reduce<Question | undefined>((earlier, asking) => completed(asking, earlier), undefined);
}

const tokensOf = (typed: string, languages: readonly AssistantLanguage[], expected: AssistantLanguage) =>
  tokenise(normalise(typed.slice(0, CHAT_LIMITS.characters)), languages, expected);

/** That of the last reply, else of the questions before, else of the interface. A question's own tag may be a guess. */
function languageSoFar(history: Turn[], lang: Lang, languages: readonly AssistantLanguage[]): AssistantLanguage {
  const last = history.at(-1);
  const wanted = last ? last.role === 'assistant' && last.lang && matchLang(last.lang) : lang;
  if (wanted) return languages.find(({ terms }) => terms.lang === wanted) ?? (languages[0] as AssistantLanguage);
  const before = languageSoFar(history.slice(0, -1), lang, languages);
  return last?.role === 'user' ? tokensOf(last.text, languages, before).vocabulary.language : before;
}

/** Reads a message in the light of as many of those before it as it needs. */
export function understand(
  { text, history, lang }: Conversation,
  languages: readonly AssistantLanguage[],
  finder: PlaceFinder,
): Understanding {
  const expected = languageSoFar(history, lang, languages);
  const tokenised = tokensOf(text, languages, expected);
  const reading = read(tokenised, finder);
  const { language } = reading;
  if (reading.standing === 'courtesy') return { language, kind: 'courtesy', courtesy: reading.courtesy };

  const readTurn = (turn: Turn) => read(tokensOf(turn.text, languages, expected), finder);
  const question = reading.standing !== 'other' && inContext(reading, history, readTurn);
  if (!question) return { language, kind: seemsForeign(tokenised, languages) ? 'otherLanguage' : 'otherTopic' };
  const isTimeAssumed =
    reading.question.whens.length === 0 && reading.question.subjects.length > 0 && !reading.isFollowUp;
  return { language, kind: 'weather', question, isTimeAssumed, isWhole: reading.isWhole };
}
