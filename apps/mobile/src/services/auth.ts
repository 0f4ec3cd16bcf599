import { type InputOf, type Passkey, routes, type SignIn } from '@weather/core';
import { type Failure, request } from './http';
import { outcomeOfPrompt, type Passkeys, type PromptFailure } from './passkeys';

export type AuthFailure = Failure | PromptFailure;
export type AuthResult<Data> = { data: Data; error?: undefined } | { error: AuthFailure; data?: undefined };

/** Proves who the user is. Nothing here throws. `replaces` is the token that the device held until now. */
export interface AuthClient {
  canUsePasskeys(): Promise<boolean>;
  sendCode(body: InputOf<typeof routes.startEmailSignIn, 'body'>): Promise<AuthResult<{ challengeId: string }>>;
  signInWithCode(body: InputOf<typeof routes.verifyEmailSignIn, 'body'>): Promise<AuthResult<SignIn>>;
  signInWithPasskey(replaces?: string): Promise<AuthResult<SignIn>>;
  addPasskey(token: string | null): Promise<AuthResult<Passkey>>;
}

/** `loadPasskeys` is called only once a screen needs passkeys, which keeps the library out of the first load. */
export const createAuthClient = (serverUrl: string, loadPasskeys: () => Promise<Passkeys>): AuthClient => ({
  canUsePasskeys: () =>
    loadPasskeys()
      .then((passkeys) => passkeys.isSupported())
      .catch(() => false),
  sendCode: (body) => request(serverUrl, routes.startEmailSignIn, { body }),
  signInWithCode: (body) => request(serverUrl, routes.verifyEmailSignIn, { body }),

  async signInWithPasskey(replaces) {
    const options = await request(serverUrl, routes.startPasskeySignIn, {});
    if (options.error) return options;
    const answer = await outcomeOfPrompt(loadPasskeys().then((passkeys) => passkeys.get(options.data)));
    if (answer.error) return answer;
    return request(serverUrl, routes.verifyPasskeySignIn, { body: { credential: answer.credential, replaces } });
  },

  async addPasskey(token) {
    const options = await request(serverUrl, routes.startAddingPasskey, {}, { token });
    if (options.error) return options;
    const answer = await outcomeOfPrompt(loadPasskeys().then((passkeys) => passkeys.create(options.data)));
    if (answer.error) return answer;
    return request(serverUrl, routes.addPasskey, { body: { credential: answer.credential } }, { token });
  },
});
