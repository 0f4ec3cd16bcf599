import { SIMPLIFIED_PAIRS } from './simplified-pairs';

const PAIRS = SIMPLIFIED_PAIRS.replaceAll('\n', '');

/** The Simplified form of a Traditional Chinese character. Any other character stays as it is. */
export function toSimplified(character: string): string {
  const at = PAIRS.indexOf(character);
  return at % 2 === 0 ? PAIRS.charAt(at + 1) : character;
}
