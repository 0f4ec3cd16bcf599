import type { Senses } from './senses';

const SHORTEST = 4;
/** A word this short may only have letters swapped or doubled. */
const SHORT = 5;
/** "raaaain" */
const DRAWN_OUT = /(.)\1\1+/;

/** One bit for each letter that the word holds. Letters that are 32 apart share theirs. */
function lettersOf(word: string): number {
  let letters = 0;
  for (let index = 0; index < word.length; index++) letters |= 1 << word.charCodeAt(index);
  return letters;
}

const isAtMostOne = (letters: number) => (letters & (letters - 1)) === 0;

function isOneSlipFrom(word: string, typed: string): boolean {
  let at = 0;
  while (at < word.length && word[at] === typed[at]) at++;
  const agreeFrom = (inWord: number, inTyped: number) => word.slice(at + inWord) === typed.slice(at + inTyped);
  if (typed.length > word.length) return agreeFrom(0, 1) && (typed.length > SHORT || typed[at] === typed[at - 1]);
  if (typed.length < word.length) return agreeFrom(1, 0) && word.length > SHORT;
  const isSwap = word[at] === typed[at + 1] && word[at + 1] === typed[at];
  return isSwap ? agreeFrom(2, 2) : agreeFrom(1, 1) && word.length > SHORT;
}

const groupOf = (word: string, length: number) => word.charCodeAt(0) * 64 + length;

/** Finds the word that is one slip away. The first letter must be right: it seldom slips, and it keeps guesses few. */
export class Typos {
  private readonly groups = new Map<number, { words: string[]; letters: number[]; senses: Senses[] }>();

  add(word: string, senses: Senses) {
    if (word.length < SHORTEST) return;
    const key = groupOf(word, word.length);
    const group = this.groups.get(key) ?? { words: [], letters: [], senses: [] };
    group.words.push(word);
    group.letters.push(lettersOf(word));
    group.senses.push(senses);
    this.groups.set(key, group);
  }

  guess(word: string): Senses | undefined {
    if (word.length < SHORTEST) return undefined;
    const typed = DRAWN_OUT.test(word) ? word.replace(DRAWN_OUT, '$1$1') : word;
    const { length } = typed;
    return this.among(length, typed) ?? this.among(length - 1, typed) ?? this.among(length + 1, typed);
  }

  private among(length: number, typed: string): Senses | undefined {
    const group = this.groups.get(groupOf(typed, length));
    if (!group) return undefined;
    const own = lettersOf(typed);
    for (let index = 0; index < group.letters.length; index++) {
      const other = group.letters[index] as number;
      // One slip adds at most one letter and loses at most one, which rules out most words at once.
      if (isAtMostOne(own & ~other) && isAtMostOne(other & ~own) && isOneSlipFrom(group.words[index] as string, typed))
        return group.senses[index];
    }
    return undefined;
  }
}
