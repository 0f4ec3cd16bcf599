import type { Account, SignIn } from '@weather/core';
import type { AuthClient } from '../src/services/auth';

export const FAKE_CODE = '042917';

export const FAKE_ACCOUNT: Account = {
  userId: 'ada',
  email: 'ada@example.com',
  createdAt: '2027-01-01T09:00:00.000Z',
  emailBounced: false,
};

/** One account, with no server behind it. `FAKE_CODE` opens it, and so does a passkey once one is added. */
export function createFakeAuth(): AuthClient {
  let signIns = 0;
  let hasPasskey = false;
  const signIn = (): SignIn => ({
    token: `token-${++signIns}`,
    account: FAKE_ACCOUNT,
    hasPasskey,
    deviceProof: 'proof',
  });

  return {
    canUsePasskeys: async () => true,
    sendCode: async () => ({ data: { challengeId: 'challenge' } }),
    signInWithCode: async ({ code }) =>
      code === FAKE_CODE ? { data: signIn() } : { error: { kind: 'refused', status: 400, code: 'wrong_code' } },
    signInWithPasskey: async () =>
      hasPasskey ? { data: signIn() } : { error: { kind: 'prompt', code: 'no_passkey' } },
    async addPasskey() {
      hasPasskey = true;
      const createdAt = new Date().toISOString();
      return { data: { id: 'passkey', userId: FAKE_ACCOUNT.userId, providerName: '', createdAt } };
    },
  };
}
