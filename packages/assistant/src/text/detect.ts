import type { AssistantLanguage } from '@weather/languages/assistant/language';
import type { Script } from '@weather/languages/assistant/lexicon';
import { bridgeGaps } from './gaps';
import { isUnspaced, type PlainText } from './normalise';
import { type Scan, scan } from './scan';
import { countScripts, type ScriptCounts } from './scripts';
import { isStrong, namesTime } from './senses';
import { isUnexplained, type Token } from './token';
import { type Vocabulary, vocabularyOf } from './vocabulary';

/** The text as one language reads it. */
export interface Tokenised {
  text: PlainText;
  vocabulary: Vocabulary;
  tokens: Token[];
}

const OWN_LETTER_WEIGHT = 1.5;
/** Folding hides how a Han character was written, so among those languages the spelling outweighs the words. */
const DECISIVE = 20;
const TELLING_WORD_WEIGHT = 2;
/** What another language must explain beyond the conversation's, so that "no" or "ok" does not switch it. */
const SWITCH_MARGIN = 0.45;

/** A text of fewer words is tried in every language. */
const FEWEST_TELLING_WORDS = 3;
const SHORTEST_TELLING_STEM = 4;

/** What a letter of each script counts for. Names and brands are written in Latin letters in every language. */
const SCRIPT_WEIGHTS: Partial<Record<Script, number>> = { latin: 0, traditional: DECISIVE, kana: DECISIVE };
const SCRIPT_WEIGHT = 2;

function spellingScore({ lexicon }: AssistantLanguage, scripts: ScriptCounts, unusual: string[]): number {
  let score = 0;
  for (const script of lexicon.scripts) score += (scripts.get(script) ?? 0) * (SCRIPT_WEIGHTS[script] ?? SCRIPT_WEIGHT);
  for (const letter of unusual)
    if (lexicon.letters.includes(letter)) score += isUnspaced(letter.charCodeAt(0)) ? DECISIVE : OWN_LETTER_WEIGHT;
  return score;
}

/** Whether the language has the word that starts there, or a good part of it. */
function knowsWordAt(text: PlainText, start: number, { phrases }: Vocabulary): boolean {
  let isKnown = false;
  phrases.match(text, start, ({ prefix }, end, weight) => {
    isKnown ||= !!text.edges[end] || weight >= SHORTEST_TELLING_STEM || prefix !== undefined;
  });
  return isKnown;
}

/** Another language can explain more only if it knows a word that this one lacks, pieces together or doubts. */
function mayExplainMore(rival: Vocabulary, text: PlainText, tokens: Token[]): boolean {
  const isLoose = (token: Token) =>
    text.edges[token.start] &&
    (isUnexplained(token) || token.senses.subject?.weak || (text.plain[token.end] ?? ' ') !== ' ');
  return (
    tokens.length < FEWEST_TELLING_WORDS ||
    tokens.some((token) => isLoose(token) && knowsWordAt(text, token.start, rival))
  );
}

/** A word of weather or time shows the language better than small words do, which names are full of. */
function weigh(text: PlainText, vocabulary: Vocabulary): Scan {
  const { tokens, score } = scan(text, vocabulary);
  return { tokens, score: score + (tokens.some(isTelling) ? TELLING_WORD_WEIGHT : 0) };
}

const isTelling = ({ start, end, senses }: Token) =>
  end - start >= SHORTEST_TELLING_STEM && (isStrong(senses.subject) || namesTime(senses));

/** Reads the text in the language that explains the most of it. `expected` wins where none stands out. */
export function tokenise(
  text: PlainText,
  languages: readonly AssistantLanguage[],
  expected: AssistantLanguage,
): Tokenised {
  const scripts = countScripts(text);
  const unusual = text.typed.toLowerCase().match(/[^ -~]/g) ?? [];
  const isWritten = ({ lexicon }: AssistantLanguage) => lexicon.scripts.some((script) => scripts.has(script));

  let vocabulary = vocabularyOf(expected);
  let { tokens, score } = weigh(text, vocabulary);
  let spelling = spellingScore(expected, scripts, unusual);
  score += spelling + SWITCH_MARGIN;
  for (const language of languages) {
    if (language === expected || !isWritten(language)) continue;
    const rivalSpelling = spellingScore(language, scripts, unusual);
    const looksAlike = spelling > 0 && scripts.has('han') && !scripts.has('traditional');
    if (rivalSpelling <= spelling && (looksAlike || !mayExplainMore(vocabularyOf(language), text, tokens))) continue;
    const rival = weigh(text, vocabularyOf(language));
    if (rival.score + rivalSpelling <= score) continue;
    vocabulary = vocabularyOf(language);
    tokens = rival.tokens;
    spelling = rivalSpelling;
    score = rival.score + spelling;
  }
  return { text, vocabulary, tokens: bridgeGaps(tokens, text.plain, vocabulary.gapped) };
}
