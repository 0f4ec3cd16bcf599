import type { AssistantLanguage } from '@weather/languages/assistant/language';
import { isDigit, type PlainText, weightOf } from './normalise';
import { scan } from './scan';
import { countScripts, type ScriptCounts } from './scripts';
import { isUnexplained, type Token } from './token';
import { type Vocabulary, vocabularyOf } from './vocabulary';

/** The text as one language reads it. */
export interface Tokenised {
  text: PlainText;
  vocabulary: Vocabulary;
  tokens: Token[];
}

const OWN_LETTER_WEIGHT = 1.5;
/** What another language must explain beyond the conversation's, so that "no" or "ok" does not switch it. */
const SWITCH_MARGIN = 0.45;

/** Letters of languages that share a script with ours: Nordic, Czech, Vietnamese, Ukrainian, Persian and others. */
const TELLTALE_LETTERS = /[åæøðþřěůčšžőűășțđơưạảấếệờịіїєґўјљњپژٹڈڑںےی]/g;
const LEAST_FAMILIAR_SHARE = 0.3;
const FEWEST_WORDS_TO_JUDGE = 3;

/** Latin letters count for nothing here: names and brands are written in them in every language. */
function spellingScore({ lexicon }: AssistantLanguage, scripts: ScriptCounts, unusual: string[]): number {
  let score = 0;
  for (const script of lexicon.scripts) if (script !== 'latin') score += (scripts.get(script) ?? 0) * 2;
  for (const letter of unusual) if (lexicon.letters.includes(letter)) score += OWN_LETTER_WEIGHT;
  return score;
}

/** No scan scores more than the weight of all the letters. */
function weightOfLetters({ plain }: PlainText): number {
  let weight = 0;
  for (let index = 0; index < plain.length; index++) {
    const code = plain.charCodeAt(index);
    if (plain[index] !== ' ' && !isDigit(code)) weight += weightOf(code);
  }
  return weight;
}

/** Reads the text in the language that explains the most of it. `expected` wins where none stands out. */
export function tokenise(
  text: PlainText,
  languages: readonly AssistantLanguage[],
  expected: AssistantLanguage,
): Tokenised {
  const scripts = countScripts(text);
  const unusual = text.typed.toLowerCase().match(/[^ -~]/g) ?? [];
  const ceiling = weightOfLetters(text);
  const isWritten = ({ lexicon }: AssistantLanguage) => lexicon.scripts.some((script) => scripts.has(script));

  let vocabulary = vocabularyOf(expected);
  let { tokens, score } = scan(text, vocabulary);
  let spelling = spellingScore(expected, scripts, unusual);
  score += spelling + SWITCH_MARGIN;
  for (const language of languages) {
    if (language === expected || !isWritten(language)) continue;
    const rivalSpelling = spellingScore(language, scripts, unusual);
    if (rivalSpelling + ceiling <= score) continue;
    if (rivalSpelling <= spelling && tokens.length >= FEWEST_WORDS_TO_JUDGE && isReadWhole(text, tokens)) continue;
    const rival = scan(text, vocabularyOf(language));
    if (rival.score + rivalSpelling <= score) continue;
    vocabulary = vocabularyOf(language);
    tokens = rival.tokens;
    spelling = rivalSpelling;
    score = rival.score + spelling;
  }
  return { text, vocabulary, tokens };
}

/** Every word is listed as it stands, so no other language need be tried. */
const isReadWhole = ({ plain }: PlainText, tokens: Token[]) =>
  tokens.every((token) => !isUnexplained(token) && (plain[token.end] ?? ' ') === ' ');

/** Whether a text that was not understood looks like a language that we lack. */
export function seemsForeign({ text, tokens }: Tokenised, languages: readonly AssistantLanguage[]): boolean {
  const scripts = countScripts(text);
  scripts.delete('traditional');
  const isOurs = (script: string) => languages.some(({ lexicon }) => (lexicon.scripts as string[]).includes(script));
  if (![...scripts.keys()].every(isOurs)) return true;

  const telltales = text.typed.toLowerCase().match(TELLTALE_LETTERS) ?? [];
  if (telltales.some((letter) => !languages.some(({ lexicon }) => lexicon.letters.includes(letter)))) return true;

  const familiar = tokens.filter((token) => !isUnexplained(token) && token.end - token.start > 1);
  const isLatin = scripts.size === 1 && scripts.has('latin');
  return (
    isLatin &&
    tokens.length >= FEWEST_WORDS_TO_JUDGE &&
    familiar.length < tokens.length * LEAST_FAMILIAR_SHARE &&
    !tokens.some(({ senses }) => senses.offTopic)
  );
}
