import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type Account, AccountSchema, orNull, type SignIn } from '@weather/core';
import * as v from 'valibot';
import type { RootState } from './types';

export const SessionSchema = v.object({
  account: orNull(AccountSchema),
  token: orNull(v.string()),
  tokenIssuedAt: v.optional(v.number(), 0),
  /** A guest's, once a summary has been turned on. */
  deviceToken: orNull(v.string()),
  /** Given up here, but not yet ended on the server, which could not be reached. */
  tokensToEnd: v.optional(v.array(v.string()), []),
  /** Outlives signing out. It opens nothing, but keeps a stranger from using up this device's codes. */
  deviceProof: orNull(v.string()),
  /** The code that is on its way. The system may end the app while its user reads their mail. */
  challenge: orNull(v.object({ id: v.string(), email: v.string(), sentAt: v.number() })),
});
type Session = v.InferOutput<typeof SessionSchema>;
export type Challenge = NonNullable<Session['challenge']>;

const guest = v.parse(SessionSchema, {});

/** Kept in the secure store, apart from the other slices. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: guest,
  reducers: {
    sessionRestored: (_, { payload }: PayloadAction<Session>) => payload,
    codeSent(session, { payload }: PayloadAction<Challenge>) {
      session.challenge = payload;
    },
    signedIn({ tokensToEnd }, { payload }: PayloadAction<SignIn & { at: number; wasGuest: boolean }>) {
      const { account, token, deviceProof, at } = payload;
      return { ...guest, account, token, tokenIssuedAt: at, deviceProof, tokensToEnd };
    },
    signedOut({ token, deviceToken, tokensToEnd, deviceProof }, _: PayloadAction<{ wasGuest: boolean }>) {
      const held = token ?? deviceToken;
      return { ...guest, deviceProof, tokensToEnd: held ? [...tokensToEnd, held] : tokensToEnd };
    },
    accountDeleted: () => guest,
    accountRefreshed(session, { payload }: PayloadAction<Account>) {
      if (session.account?.userId === payload.userId) Object.assign(session.account, payload);
    },
    tokenRenewed(session, { payload }: PayloadAction<{ previous: string; token: string; at: number }>) {
      if (session.token !== payload.previous) return;
      session.token = payload.token;
      session.tokenIssuedAt = payload.at;
    },
    tokenEnded(session, { payload }: PayloadAction<string>) {
      session.tokensToEnd = session.tokensToEnd.filter((token) => token !== payload);
    },
    deviceTokenIssued(session, { payload }: PayloadAction<string>) {
      if (!session.token) session.deviceToken ??= payload;
    },
  },
});
export const {
  sessionRestored,
  codeSent,
  signedIn,
  signedOut,
  accountDeleted,
  accountRefreshed,
  tokenRenewed,
  tokenEnded,
  deviceTokenIssued,
} = sessionSlice.actions;

export const selectAccount = ({ session }: RootState) => session.account;

/** The account's token or the guest's: a device never holds both. */
export const selectHeldToken = ({ session }: RootState) => session.token ?? session.deviceToken ?? undefined;
