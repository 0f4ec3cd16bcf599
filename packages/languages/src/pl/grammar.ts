import type { Plural } from '@weather/core';

/** The noun after 1, 2, 5 and 1,5. */
export const counted = ([one, few, many, other]: [string, string, string, string], rest = ''): Plural => ({
  one: `# ${one}${rest}`,
  few: `# ${few}${rest}`,
  many: `# ${many}${rest}`,
  other: `# ${other}${rest}`,
});
