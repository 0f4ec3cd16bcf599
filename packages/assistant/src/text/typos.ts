import type { Senses } from './senses';

const SHORTEST = 5;
const LONGEST = 24;

const without = (word: string, index: number) => word.slice(0, index) + word.slice(index + 1);
const swapped = (word: string, index: number) =>
  word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2);

/** One bit for each letter that the word holds. Letters that are 32 apart share theirs. */
function lettersOf(word: string): number {
  let letters = 0;
  for (let index = 0; index < word.length; index++) letters |= 1 << word.charCodeAt(index);
  return letters;
}

const isAtMostOne = (letters: number) => (letters & (letters - 1)) === 0;

/** Finds the word that is one slip away. The first letter must be right: it seldom slips, and it keeps guesses few. */
export class Typos {
  private readonly words = new Map<string, Senses>();
  /** Each word with one letter left out, and where. */
  private readonly shortened = new Map<string, { senses: Senses; index: number }>();
  private readonly lettersByInitial = new Map<string, number[]>();

  add(word: string, senses: Senses) {
    if (word.length < SHORTEST - 1) return;
    this.words.set(word, senses);
    const initial = word.charAt(0);
    this.lettersByInitial.set(initial, [...(this.lettersByInitial.get(initial) ?? []), lettersOf(word)]);
    if (word.length <= SHORTEST) return;
    for (let index = 1; index < word.length; index++) {
      const key = without(word, index);
      if (!this.shortened.has(key)) this.shortened.set(key, { senses, index });
    }
  }

  guess(typed: string): Senses | undefined {
    if (typed.length < SHORTEST - 1 || typed.length > LONGEST || !this.mayBeNear(typed)) return undefined;
    for (let index = 1; index < typed.length; index++) {
      const found = this.words.get(swapped(typed, index)) ?? this.withWrongLetter(typed, index);
      if (found) return found;
    }
    return this.shortened.get(typed)?.senses;
  }

  /** Spares most searches: one slip adds at most one letter, and loses at most one. */
  private mayBeNear(typed: string): boolean {
    const letters = lettersOf(typed);
    const listed = this.lettersByInitial.get(typed.charAt(0)) ?? [];
    return listed.some((other) => isAtMostOne(letters & ~other) && isAtMostOne(other & ~letters));
  }

  /** The letter at `index` is one too many, or stands for another. A short word may only have a letter doubled. */
  private withWrongLetter(typed: string, index: number): Senses | undefined {
    if (typed.length <= SHORTEST && typed[index] !== typed[index - 1]) return undefined;
    const rest = without(typed, index);
    const replaced = this.shortened.get(rest);
    return this.words.get(rest) ?? (replaced?.index === index ? replaced.senses : undefined);
  }
}
