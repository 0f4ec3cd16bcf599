import * as v from 'valibot';
import { toAsciiDigits } from '../text/digits';
import { MINUTE } from '../time';
import { shortText, timestamp } from './fields';

export const CODE_LENGTH = 6;
export const CODE_LIFE_MS = 10 * MINUTE;
export const CODE_RESEND_MS = MINUTE;

/** Direction marks and zero-width characters, which come along when text is copied. */
const INVISIBLE = /\p{Cf}/gu;
const EMAIL_ADDRESS = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([\p{L}\p{M}\d-]+\.)+[\p{L}\p{M}\d-]{2,}$/u;
const NOT_AN_ADDRESS = 'must be an email address such as name@example.com';

export const EmailSchema = v.pipe(
  shortText(400),
  v.transform((typed) => typed.normalize('NFKC').replace(INVISIBLE, '').replaceAll('。', '.').trim().toLowerCase()),
  v.maxLength(254, NOT_AN_ADDRESS),
  v.regex(EMAIL_ADDRESS, NOT_AN_ADDRESS),
);

/** The digits of a code as it was typed or pasted, in any script and with any separators. */
export const codeDigits = (typed: string) => toAsciiDigits(typed).replace(/\D/g, '');

export const CodeSchema = v.pipe(
  shortText(40),
  v.transform(codeDigits),
  v.length(CODE_LENGTH, `must have ${CODE_LENGTH} digits`),
);

export const AccountSchema = v.object({
  userId: v.string(),
  email: v.string(),
  createdAt: timestamp,
  /** Mail to the address came back, so it gets no summaries and does not count as a way to sign in. */
  emailBounced: v.boolean(),
});
export type Account = v.InferOutput<typeof AccountSchema>;

export const PasskeySchema = v.object({
  id: v.string(),
  userId: v.string(),
  /** Empty if the provider is not one that we know. */
  providerName: v.string(),
  createdAt: timestamp,
});
export type Passkey = v.InferOutput<typeof PasskeySchema>;
