import type { Plural } from '@weather/core';

/** A counted noun: alone for one, dual for two, plural for three to ten, and singular again from eleven. */
export const counted = (one: string, two: string, few: string, many = one, after = ''): Plural => ({
  one: `${one} ${one.endsWith('ة') ? 'واحدة' : 'واحد'}${after}`,
  two: `${two}${after}`,
  few: `# ${few}${after}`,
  many: `# ${many}${after}`,
  other: `# ${one}${after}`,
});
