/** "13:00 uur". Spoken and twelve-hour times are whole already. */
export const withUur = (time: string) => (/^\d+:\d+$/.test(time) ? `${time} uur` : time);

/** The verb stays second: "morgen wordt het", and with no time "het wordt". */
export const clause = (when: string, verb: string, subject = 'het') =>
  when ? `${when} ${verb} ${subject}` : `${subject} ${verb}`;
