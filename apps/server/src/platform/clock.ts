/** Milliseconds since 1970. Logic and SQL take the time from here, so that tests can set it. */
export type Clock = () => number;
