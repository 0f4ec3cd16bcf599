import { CHAT_LIMITS, type ChatRequest, matchLang } from '@weather/core';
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

function questionIn(reading: Reading, earlier: Question | undefined): Question | undefined {
  if (reading.standing !== 'weather' && reading.standing !== 'fragment') return undefined;
  const { question } = reading;
  if (earlier) return completeFrom(earlier, question, reading.isFollowUp);
  if (reading.standing === 'fragment') return undefined;
  return question.subjects.length > 0 ? question : { ...question, subjects: ['weather'] };
}

/** Reads a message in the light of those before it. */
export function understand(
  { text, history, lang }: Conversation,
  languages: readonly AssistantLanguage[],
  finder: PlaceFinder,
): Understanding {
  const languageOf = (wanted: string | undefined) => languages.find(({ terms }) => terms.lang === wanted);
  let language = languageOf(lang) ?? (languages[0] as AssistantLanguage);
  let earlier: Question | undefined;
  for (const turn of history) {
    if (turn.role === 'user') {
      const reading = read(
        tokenise(normalise(turn.text.slice(0, CHAT_LIMITS.characters)), languages, language),
        finder,
      );
      const question = questionIn(reading, earlier);
      // "What is force 5?" is an aside, and the conversation stays where it was.
      if (question && (question.quantity?.kind ?? 'threshold') === 'threshold') earlier = question;
      language = reading.language;
    } else language = languageOf(turn.lang && matchLang(turn.lang)) ?? language;
  }

  const tokenised = tokenise(normalise(text.slice(0, CHAT_LIMITS.characters)), languages, language);
  const reading = read(tokenised, finder);
  const question = questionIn(reading, earlier);
  language = reading.language;
  if (question && 'question' in reading) {
    const isTimeAssumed =
      reading.question.whens.length === 0 && reading.question.subjects.length > 0 && !reading.isFollowUp;
    return { language, kind: 'weather', question, isTimeAssumed, isWhole: reading.isWhole };
  }
  if (reading.standing === 'courtesy') return { language, kind: 'courtesy', courtesy: reading.courtesy };
  return { language, kind: seemsForeign(tokenised, languages) ? 'otherLanguage' : 'otherTopic' };
}
