import { CHAT_LIMITS, type ChatRequest, type Lang, matchLang, type Turn } from '@weather/core';
import type { AssistantLanguage } from '@weather/languages/assistant/language';
import type { PlaceFinder } from '../look-ups';
import { type Tokenised, tokenise } from '../text/detect';
import { seemsForeign } from '../text/foreign';
import { normalise, type PlainText } from '../text/normalise';
import { namesTime } from '../text/senses';
import type { Token } from '../text/token';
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

/**
 * Small words are alike in many languages, so without a subject the expected one holds if it explains the whole text.
 * Outside a conversation, that goes only for a town's name: "Ciudad de México".
 */
function readRatherIn(
  expected: AssistantLanguage,
  tokenised: Tokenised,
  finder: PlaceFinder,
  isFirst: boolean,
): Reading {
  const { text, tokens, vocabulary } = tokenised;
  const { lexicon } = vocabulary.language;
  const isOwn = ({ senses, end }: Token) =>
    senses.subject ?? (isFirst && (senses.courtesy ?? (namesTime(senses) && !senses.holiday && text.edges[end])));
  const mayBeExpected =
    lexicon !== expected.lexicon && lexicon.scripts.some((script) => expected.lexicon.scripts.includes(script));
  const reading = mayBeExpected && !tokens.some(isOwn) && read(tokenise(text, [], expected), finder);
  const isWhole =
    reading &&
    'question' in reading &&
    reading.isWhole &&
    !reading.question.places.some(({ kind }) => kind === 'unknown');
  return isWhole && (!isFirst || reading.question.places[0]?.kind === 'listed') ? reading : read(tokenised, finder);
}

/** "Meteo Torino" is as good French as Italian, so the town's country decides. */
function inTownsLanguage(
  reading: Reading,
  text: PlainText,
  languages: readonly AssistantLanguage[],
  finder: PlaceFinder,
): Reading {
  const [place] = 'question' in reading ? reading.question.places : [];
  const country = (place?.kind === 'listed' && place.matches[0]?.countryCode) || '';
  const { lexicon } = reading.language;
  const local =
    country &&
    !lexicon.countries?.includes(country) &&
    languages.find(
      (other) => other.lexicon.countries?.includes(country) && other.lexicon.scripts[0] === lexicon.scripts[0],
    );
  const tokenised = local && tokenise(text, [reading.language], local);
  return tokenised && tokenised.vocabulary.language === local ? read(tokenised, finder) : reading;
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
    ? readRatherIn(before, tokensOf(last.text, languages, before), finder, history.length === 1).language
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
  const first = readRatherIn(expected, tokenised, finder, history.length === 0);
  const reading =
    first.language.lexicon === expected.lexicon ? first : inTownsLanguage(first, tokenised.text, languages, finder);
  const { language } = reading;
  if (reading.standing === 'courtesy') return { language, kind: 'courtesy', courtesy: reading.courtesy };

  const readTurn = (turn: Turn, reply: Turn | undefined) => {
    // A reply was in its question's language, which therefore need not be found again.
    const known = reply?.role === 'assistant' && languages.find(({ terms }) => terms.lang === reply.lang);
    return known
      ? read(tokensOf(turn.text, [], known), finder)
      : readRatherIn(expected, tokensOf(turn.text, languages, expected), finder, turn === history[0]);
  };
  const question = reading.standing !== 'other' && inContext(reading, history, readTurn);
  if (!question)
    return seemsForeign(tokenised, languages)
      ? { language: expected, kind: 'otherLanguage' }
      : { language, kind: 'otherTopic' };
  const isTimeAssumed =
    reading.question.whens.length === 0 && reading.question.subjects.length > 0 && !reading.isFollowUp;
  return { language, kind: 'weather', question, isTimeAssumed, isWhole: reading.isWhole };
}
