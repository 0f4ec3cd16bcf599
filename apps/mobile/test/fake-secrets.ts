import { FAKE_ACCOUNT } from '../dev/fake-auth';

export function createFakeSecrets(session?) {
  let text = session ? JSON.stringify(session) : null;
  return {
    read: async () => text,
    async write(written) {
      text = written;
    },
  };
}

/** The secure store of someone who is signed in, for `openApp({ services: { secrets } })`. */
export const signedInSecrets = (account?) =>
  createFakeSecrets({ account: { ...FAKE_ACCOUNT, ...account }, token: 'token-0', tokenIssuedAt: Date.now() });
