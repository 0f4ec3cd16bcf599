import type { Plural } from '@weather/core';

/** The noun after 1, 2 and 5. A fraction takes the genitive singular, which is also the form after 2. */
export const counted = (one: string, few: string, many: string, rest = ''): Plural => ({
  one: `# ${one}${rest}`,
  few: `# ${few}${rest}`,
  many: `# ${many}${rest}`,
  other: `# ${few}${rest}`,
});

/** For nouns that decline as «градус» does. */
export const masculine = (noun: string, rest = '') => counted(noun, `${noun}а`, `${noun}ов`, rest);

/** Spoken degrees and hours after «с» or «до»: «21 градус» becomes «21 градуса», and «2 часа» «2 часов». */
export const genitive = (figure: string) =>
  figure.replace(/(градус|час)(а?)(?= |$)/, (_, noun: string, ending: string) => noun + (ending ? 'ов' : 'а'));
