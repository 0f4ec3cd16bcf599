/** A time in figures takes बजे inside a sentence. A spoken time, or a date, stays as it is. */
export const oClock = (time: string) => (/\d$/.test(time) ? `${time} बजे` : time);

/** बजे already means "at", but spoken minutes need a postposition: "7 बजकर 10 मिनट पर". */
export const atTime = (time: string) => (time.endsWith('मिनट') ? `${time} पर` : oClock(time));
