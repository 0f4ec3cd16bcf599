const ENDS_IN_SYLLABLE = /[가-힣]$/;
const FINAL_CONSONANT = /[\u11a8-\u11c2]$/;
/** Times that take no 에, the unsaid one among them. */
const TAKES_NO_PARTICLE = /^$|(현재|오늘|내일|동안|까지)$/;

/** Adds the form of a particle that suits the word's last syllable. */
const withParticle = (word: string, afterConsonant: string, afterVowel: string) =>
  word + (FINAL_CONSONANT.test(word.normalize('NFD')) ? afterConsonant : afterVowel);

export const asSubject = (word: string) => withParticle(word, '이', '가');
export const at = (when: string) => (TAKES_NO_PARTICLE.test(when) ? when : `${when}에`);
export const asFor = (when: string) => when && withParticle(at(when), '은', '는');

/** How a figure or a foreign name ends cannot be told from its spelling, so those are parted by commas. */
export function listOf(items: string[]): string {
  const [first = '', second] = items;
  return items.length === 2 && ENDS_IN_SYLLABLE.test(first)
    ? `${withParticle(first, '과', '와')} ${second}`
    : items.join(', ');
}
