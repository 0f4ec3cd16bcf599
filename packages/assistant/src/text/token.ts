import { type Kind, NO_SENSES, plainSense, type Senses, sensesOf } from './senses';

export interface Token {
  start: number;
  end: number;
  /** Every reading is kept until a rule that sees the neighbours picks one. */
  senses: Senses;
}

/** A text's tokens, and all their senses together. */
export interface Utterance {
  tokens: readonly Token[];
  said: Senses;
}

/** The senses of an affix, or of a number that has been read, which mean nothing more to us. */
export const SPENT = sensesOf({ filler: plainSense() });

export const isUnexplained = (token: Token) => token.senses === NO_SENSES;

export const sensesAt = (tokens: readonly Token[], index: number) =>
  index >= 0 && index < tokens.length ? (tokens[index] as Token).senses : NO_SENSES;

export function holds(tokens: readonly Token[], kind: Kind): boolean {
  for (const { senses } of tokens) if (senses[kind]) return true;
  return false;
}
