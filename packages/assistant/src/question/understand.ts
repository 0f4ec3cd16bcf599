import { CHAT_LIMITS, type ChatRequest, type Lang, matchLang, type Turn } from '@weather/core';
import type { AssistantLanguage } from '@weather/languages/assistant/language';
import type { PlaceFinder } from '../look-ups';
import { type Tokenised, tokenise } from '../text/detect';
import { seemsForeign } from '../text/foreign';
import { normalise, type PlainText } from '../text/normalise';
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

export type Conversation = Pick<ChatRequest, 'text' | 'history' | 'lang'> & Partial<Pick<ChatRequest, 'place'>>;

const tokensOf = (typed: string, languages: readonly AssistantLanguage[], expected: AssistantLanguage) =>
  tokenise(normalise(typed.slice(0, CHAT_LIMITS.characters)), languages, expected);

const sharesScript = (a: AssistantLanguage, b: AssistantLanguage) =>
  a.lexicon.scripts.some((script) => b.lexicon.scripts.includes(script));

/**
 * Names and small words are words in other languages too ("meteo a Como", "et Nice"), so the expected language holds
 * if it explains the whole text. Outside a conversation, the text must also name a town.
 */
function readRatherIn(
  expected: AssistantLanguage,
  tokenised: Tokenised,
  finder: PlaceFinder,
  isFirst: boolean,
): Reading {
  const found = read(tokenised, finder, isFirst);
  if (found.language.lexicon === expected.lexicon || !sharesScript(found.language, expected)) return found;
  const asExpected = tokenise(tokenised.text, [], expected);
  const loses = (test: (token: Token) => unknown) => tokenised.tokens.some(test) && !asExpected.tokens.some(test);
  if (
    loses(({ senses }) => senses.subject && !senses.loan) ||
    (isFirst && loses(({ senses }) => senses.day ?? senses.weekday))
  )
    return found;
  const usual = read(asExpected, finder);
  if (!('question' in usual) || !usual.isWhole) return found;
  const { places } = usual.question;
  const isTold = isFirst
    ? places[0]?.kind === 'listed' && found.standing !== 'courtesy'
    : places[0]?.kind !== 'unknown';
  return isTold ? usual : found;
}

/** "Meteo Torino" is as good French as Italian, so the country of its town decides, or else the asker's. */
function inLocalLanguage(
  reading: Reading,
  text: PlainText,
  languages: readonly AssistantLanguage[],
  finder: PlaceFinder,
  home = '',
): Reading {
  const [place] = 'question' in reading ? reading.question.places : [];
  const country = (place?.kind === 'listed' && place.matches[0]?.countryCode) || home;
  const isLocal = ({ lexicon }: AssistantLanguage) => lexicon.countries?.includes(country);
  const local =
    !isLocal(reading.language) && languages.find((other) => isLocal(other) && sharesScript(other, reading.language));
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
  { text, history, lang, place }: Conversation,
  languages: readonly AssistantLanguage[],
  finder: PlaceFinder,
): Understanding {
  const expected = languageSoFar(history, lang, languages, finder);
  const tokenised = tokensOf(text, languages, expected);
  const first = readRatherIn(expected, tokenised, finder, history.length === 0);
  const reading =
    first.language.lexicon === expected.lexicon
      ? first
      : inLocalLanguage(first, tokenised.text, languages, finder, place?.countryCode);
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
