const DIGIT = /\p{Nd}/u;
const OTHER_SCRIPT_DIGITS = /(?![0-9])\p{Nd}/gu;

/** Unicode lays out every script's digits as a run from zero to nine. */
function valueOfDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
  return String((code - zero) % 10);
}

export const toAsciiDigits = (text: string) => text.replace(OTHER_SCRIPT_DIGITS, valueOfDigit);
