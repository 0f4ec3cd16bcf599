const ADJECTIVES = ['Sonnig', 'Heiter', 'Klar', 'Wolkig', 'Bedeckt'];

export const lowerFirst = (label: string) => label.charAt(0).toLowerCase() + label.slice(1);

/** A label inside a sentence. Nouns keep their capital, and a label of several words never starts with one. */
export const inSentence = (label: string) =>
  label.includes(' ') || ADJECTIVES.includes(label) ? lowerFirst(label) : label;

/** "13:00 Uhr". Spoken and twelve-hour times are whole already. */
export const withUhr = (time: string) => (/^\d+:\d+$/.test(time) ? `${time} Uhr` : time);

/** The verb stays second: "morgen wird es", and with no time "es wird". */
export const clause = (when: string, verb: string, subject = 'es') =>
  when ? `${when} ${verb} ${subject}` : `${subject} ${verb}`;
