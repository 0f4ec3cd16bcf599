import type { AssistantLanguage } from '@weather/languages/assistant/language';
import type { Tokenised } from './detect';
import { countScripts } from './scripts';
import { holds, isUnexplained } from './token';

/** Letters of languages that share a script with ours: Nordic, Czech, Vietnamese, Ukrainian, Persian and others. */
const TELLTALE_LETTERS = /[åæøðþřěůčšžőűășțđơưạảấếệờịіїєґўјљњپژٹڈڑںےی]/g;
const LEAST_FAMILIAR_SHARE = 0.3;
const FEWEST_WORDS_TO_JUDGE = 3;

/** Whether a text that was not understood looks like a language that we lack. */
export function seemsForeign({ text, tokens }: Tokenised, languages: readonly AssistantLanguage[]): boolean {
  if (holds(tokens, 'offTopic')) return false;
  const scripts = countScripts(text);
  const isOurs = (script: string) =>
    script === 'traditional' || languages.some(({ lexicon }) => (lexicon.scripts as string[]).includes(script));
  if (![...scripts.keys()].every(isOurs)) return true;

  const telltales = text.typed.toLowerCase().match(TELLTALE_LETTERS) ?? [];
  if (telltales.some((letter) => !languages.some(({ lexicon }) => lexicon.letters.includes(letter)))) return true;

  const familiar = tokens.filter((token) => !isUnexplained(token) && token.end - token.start > 1);
  const isLatin = scripts.size === 1 && scripts.has('latin');
  return isLatin && tokens.length >= FEWEST_WORDS_TO_JUDGE && familiar.length < tokens.length * LEAST_FAMILIAR_SHARE;
}
