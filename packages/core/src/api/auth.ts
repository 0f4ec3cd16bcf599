import * as v from 'valibot';
import { AccountSchema, CodeSchema, EmailSchema } from '../schemas/account';
import { optionalLangTag, shortText } from '../schemas/fields';
import { PasskeyAssertionSchema, PasskeyRequestOptionsSchema } from '../schemas/web-authn';
import { defineRoutes } from './route';

const token = shortText(1000);
const challengeId = v.pipe(v.string('must be a UUID'), v.uuid('must be a UUID'), v.toLowerCase());

/** The token that the device held until now. Signing in ends it, and with it a guest's summaries. */
const replaces = v.optional(token);

const TokenSchema = v.object({ token: v.string() });

const SignInSchema = v.object({
  ...TokenSchema.entries,
  account: AccountSchema,
  hasPasskey: v.boolean(),
  /** Shown when asking for a later code, it gives the device an allowance that no stranger can use up. */
  deviceProof: v.string(),
});
export type SignIn = v.InferOutput<typeof SignInSchema>;

export const authRoutes = defineRoutes({
  startEmailSignIn: {
    method: 'POST',
    path: '/auth/email/start',
    summary: 'Mails a sign-in code',
    access: 'anonymous',
    body: v.object({
      email: EmailSchema,
      lang: optionalLangTag,
      /** The caller's own earlier challenge, which a resend ends. */
      previousChallengeId: v.optional(challengeId),
      deviceProof: v.optional(token),
    }),
    response: v.object({ challengeId: v.string() }),
  },
  verifyEmailSignIn: {
    method: 'POST',
    path: '/auth/email/verify',
    summary: 'Signs in with a mailed code, creating the account if there is none',
    access: 'anonymous',
    body: v.object({ challengeId, code: CodeSchema, replaces }),
    response: SignInSchema,
  },
  startPasskeySignIn: {
    method: 'POST',
    path: '/auth/passkey/start',
    summary: 'A challenge for any passkey of this site',
    access: 'anonymous',
    response: PasskeyRequestOptionsSchema,
  },
  verifyPasskeySignIn: {
    method: 'POST',
    path: '/auth/passkey/verify',
    summary: "Signs in with a passkey's answer",
    access: 'anonymous',
    body: v.object({ credential: PasskeyAssertionSchema, replaces }),
    response: SignInSchema,
  },
  createGuestDevice: {
    method: 'POST',
    path: '/auth/guest',
    summary: "A token for a guest's device that turns a summary on",
    access: 'anonymous',
    response: TokenSchema,
  },
  renewToken: {
    method: 'POST',
    path: '/auth/renew',
    summary: 'A token that expires later, for the same sign-in',
    response: TokenSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: "Ends a token and unlinks its device's push token. As in RFC 7009, an expired token will do",
    access: 'anonymous',
    body: v.object({ token }),
  },
});
