import { CHAT_LIMITS, type ChatRequest, type Lang, matchLang, type Turn } from '@weather/core';
import type { AssistantLanguage } from '@weather/languages/assistant/language';
import type { PlaceFinder } from '../look-ups';
import { type Tokenised, tokenise } from '../text/detect';
import { seemsForeign } from '../text/foreign';
import { normalise } from '../text/normalise';
import { namesTime } from '../text/senses';
import { inContext } from './context';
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

const tokensOf = (typed: string, languages: readonly AssistantLanguage[], expected: AssistantLanguage) =>
  tokenise(normalise(typed.slice(0, CHAT_LIMITS.characters)), languages, expected);

/** A name alone does not change the language, even if it is made of another's words: "Ciudad de México". */
function readUnlessAName(tokenised: Tokenised, expected: AssistantLanguage, finder: PlaceFinder): Reading {
  const { text, tokens, vocabulary } = tokenised;
  if (
    vocabulary.language.lexicon !== expected.lexicon &&
    !tokens.some(
      ({ senses, end }) =>
        senses.subject ?? senses.courtesy ?? (namesTime(senses) && !senses.holiday && text.edges[end]),
    )
  ) {
    const reading = read(tokenise(text, [], expected), finder);
    const sharesScript = vocabulary.language.lexicon.scripts.some((script) =>
      expected.lexicon.scripts.includes(script),
    );
    if (sharesScript && 'question' in reading && reading.isWhole && reading.question.places[0]?.kind === 'listed')
      return reading;
  }
  return read(tokenised, finder);
}

/** That of the last reply, else of the questions before, else of the interface. A question's own tag may be a guess. */
function languageSoFar(
  history: Turn[],
  lang: Lang,
  languages: readonly AssistantLanguage[],
  finder: PlaceFinder,
): AssistantLanguage {
  const last = history.at(-1);
  const wanted = last ? last.role === 'assistant' && last.lang && matchLang(last.lang) : lang;
  if (wanted) return languages.find(({ terms }) => terms.lang === wanted) ?? (languages[0] as AssistantLanguage);
  const before = languageSoFar(history.slice(0, -1), lang, languages, finder);
  return last?.role === 'user'
    ? readUnlessAName(tokensOf(last.text, languages, before), before, finder).language
    : before;
}

/** Reads a message in the light of those before it. */
export function understand(
  { text, history, lang }: Conversation,
  languages: readonly AssistantLanguage[],
  finder: PlaceFinder,
): Understanding {
  const expected = languageSoFar(history, lang, languages, finder);
  const tokenised = tokensOf(text, languages, expected);
  const reading = readUnlessAName(tokenised, expected, finder);
  const { language } = reading;
  if (reading.standing === 'courtesy') return { language, kind: 'courtesy', courtesy: reading.courtesy };

  const readTurn = (turn: Turn, reply: Turn | undefined) => {
    // A reply was in its question's language, which therefore need not be found again.
    const known = reply?.role === 'assistant' && languages.find(({ terms }) => terms.lang === reply.lang);
    return known
      ? read(tokensOf(turn.text, [], known), finder)
      : readUnlessAName(tokensOf(turn.text, languages, expected), expected, finder);
  };
  const question = reading.standing !== 'other' && inContext(reading, history, readTurn);
  if (!question) return { language, kind: seemsForeign(tokenised, languages) ? 'otherLanguage' : 'otherTopic' };
  const isTimeAssumed =
    reading.question.whens.length === 0 && reading.question.subjects.length > 0 && !reading.isFollowUp;
  return { language, kind: 'weather', question, isTimeAssumed, isWhole: reading.isWhole };
}
