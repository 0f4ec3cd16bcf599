import type { AssistantLanguage } from '@weather/languages/assistant/language';
import type { Script } from '@weather/languages/assistant/lexicon';
import { bridgeGaps } from './gaps';
import { isUnspaced, LETTER, type PlainText, weightOf } from './normalise';
import { rivalsOf, TELLING_WORD_LETTERS } from './rivals';
import { scan } from './scan';
import { countScripts, type ScriptCounts } from './scripts';
import { isStrong, namesTime } from './senses';
import type { Token } from './token';
import { type Vocabulary, vocabulariesOf, vocabularyOf } from './vocabulary';

/** The text as one language reads it. */
export interface Tokenised {
  text: PlainText;
  vocabulary: Vocabulary;
  tokens: Token[];
}

const OWN_LETTER_WEIGHT = 1.5;
/** Folding hides how a Han character was written, so among those languages the spelling outweighs the words. */
const DECISIVE = 20;
/** What another language must explain beyond the conversation's, so that "no" or "ok" does not switch it. */
const SWITCH_MARGIN = 0.45;

const NO_LETTERS: string[] = [];
const LOAN_COST = 1;
const SHORTEST_TELLING_STEM = 4;

/** What a letter of each script counts for. Names and brands are written in Latin letters in every language. */
const SCRIPT_WEIGHTS: Partial<Record<Script, number>> = { latin: 0, traditional: DECISIVE, kana: DECISIVE };
const SCRIPT_WEIGHT = 2;

/** What folding hides. */
interface Spelling {
  lowered: string;
  scripts: ScriptCounts;
  unusual: string[];
}

function spellingScore(vocabulary: Vocabulary, { lowered, scripts, unusual }: Spelling): number {
  let score = vocabulary.ownSpellings?.test(lowered) ? OWN_LETTER_WEIGHT : 0;
  if (unusual.length === 0) return score;
  for (const script of vocabulary.scripts)
    score += (scripts.get(script) ?? 0) * (SCRIPT_WEIGHTS[script] ?? SCRIPT_WEIGHT);
  for (const letter of unusual)
    if (vocabulary.letters.includes(letter)) score += isUnspaced(letter.charCodeAt(0)) ? DECISIVE : OWN_LETTER_WEIGHT;
  return score;
}

const writesAny = (vocabulary: Vocabulary, scripts: ScriptCounts) =>
  vocabulary.scripts.some((script) => scripts.has(script));

/** A word of weather, time or another domain shows the language better than small words do, which names are full of. */
function isTelling({ start, end, senses }: Token, { codes }: PlainText): boolean {
  const code = codes[start] as number;
  const isLong = (end - start) * weightOf(code) >= SHORTEST_TELLING_STEM * LETTER;
  return isLong && !senses.loan && (senses.subject !== undefined || isStrong(senses.offTopic) || namesTime(senses));
}

const isUnspacedWord = (token: Token, { codes }: PlainText) =>
  token.end - token.start > 1 && isUnspaced(codes[token.start] as number);

/** Reads the text in the language that explains the most of it. `expected` wins where none stands out. */
export function tokenise(
  text: PlainText,
  languages: readonly AssistantLanguage[],
  expected: AssistantLanguage,
): Tokenised {
  const scripts = countScripts(text);
  const lowered = text.typed.toLowerCase();
  const asTyped = { lowered, scripts, unusual: lowered.match(/[^ -~]/g) ?? NO_LETTERS };
  // "Weather in 東京" is English, however its town is spelt.
  const isMixed = scripts.has('latin') && (scripts.has('han') || scripts.has('kana'));

  function readIn(vocabulary: Vocabulary, spelling: number) {
    const { tokens, score: explained } = scan(text, vocabulary);
    let score = explained / LETTER + spelling;
    if (tokens.some(({ senses }) => senses.loan)) score -= LOAN_COST;
    if (tokens.some((token) => isTelling(token, text))) score += TELLING_WORD_LETTERS;
    if (isMixed && tokens.some((token) => isTelling(token, text) || isUnspacedWord(token, text))) score += DECISIVE * 5;
    return { vocabulary, tokens, spelling, score };
  }

  const usual = vocabularyOf(expected);
  const all = languages.length > 1 ? vocabulariesOf(languages) : languages.map(vocabularyOf);
  let best = readIn(usual, spellingScore(usual, asTyped));
  best.score += SWITCH_MARGIN / 2;
  let rivals = all.length > 0 ? rivalsOf(best.tokens, text, usual.bit) : 0;
  const looksAlikeInHan = scripts.has('han') && !scripts.has('traditional');
  for (const vocabulary of all) {
    const isRival = (rivals & vocabulary.bit) !== 0;
    if (vocabulary === usual || !(isRival || asTyped.unusual.length > 0) || !writesAny(vocabulary, scripts)) continue;
    const spelling = spellingScore(vocabulary, asTyped);
    if (spelling <= best.spelling && ((looksAlikeInHan && spelling > 0) || !isRival)) continue;
    const rival = readIn(vocabulary, spelling);
    if (rival.score <= best.score + SWITCH_MARGIN / 2) continue;
    best = rival;
    rivals = rivalsOf(best.tokens, text, vocabulary.bit);
  }
  const { vocabulary, tokens } = best;
  return { text, vocabulary, tokens: bridgeGaps(tokens, text.plain, vocabulary.gapped) };
}
