const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

/** Units are short or have a slash in every language: "mm", "PM", "%", "किमी/घंटा". Other short words do no harm. */
const BEFORE_UNIT = /(\d) (?=[^\s\d.,;:)]{1,5}(?:[\s.,;:)]|$)|\S+\/)/g;
/** A bare number up to 12 may be a Beaufort force, which belongs to the word before it. */
const BEFORE_FORCE = / (?=(?:1[0-2]|\d)(?![\d%°]|[.,:]\d|\u00a0\S+\/))/g;
/** Browsers break after a slash unless a Latin letter follows. */
const SLASH_IN_UNIT = /\/(?=[^ -~\u2060])/g;
const CHINESE_UNIT = /\d(?:[一-鿿]{2}\/[一-鿿]|[一-鿿]{1,2})/g;

/** Keeps a line from breaking between a number and its unit. For display only. */
export const keepTogether = (text: string): string =>
  text
    .replace(BEFORE_UNIT, `$1${NO_BREAK_SPACE}`)
    .replace(BEFORE_FORCE, NO_BREAK_SPACE)
    .replace(CHINESE_UNIT, (figure) => [...figure].join(WORD_JOINER))
    .replace(SLASH_IN_UNIT, `/${WORD_JOINER}`);
