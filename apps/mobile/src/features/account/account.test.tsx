import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DAY, MINUTE, OLDEST_STAMP, routes, winningEdit } from '@weather/core';
import { AMSTERDAM } from '@weather/core/dev';
import { FAKE_CODE } from '../../../dev/fake-auth';
import { openApp, pass, refusal, reply, requestsTo, SERVER_URL, server, unreachable } from '../../../test/app';
import { signedInSecrets } from '../../../test/fake-secrets';
import { TOWNS } from '../../../test/towns';
import { createAuthClient } from '../../services/auth';
import { selectSavedPlaces } from '../../state/saved-places';

const [OTHER_TOWN] = TOWNS.filter(({ id }) => id !== AMSTERDAM.id);

const button = (name) => screen.findByRole('button', { name });
const fahrenheit = () => screen.findByRole('radio', { name: /°F/ });
const noContent = () => new Response(null, { status: 204 });
const openSignedIn = (options) => openApp({ link: '/settings', services: { secrets: signedInSecrets() }, ...options });

async function enterCode(text) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), text);
  await pass();
}

async function askForCode({ user }) {
  fireEvent.changeText(await screen.findByLabelText('Email address'), ' Ada@Example.com ');
  await user.press(await button('Email me a code'));
  await screen.findByText(/We sent a code to ada@example.com/);
}

/** An account on the server, which merges as the real one does. */
function serveAccount({ settings = null, places = [] } = {}) {
  const account = { settings, places, beforeReply: async () => {} };
  server.use(
    reply(routes.sync, async ({ request }) => {
      const edits = await request.json();
      account.settings =
        (edits.settings && winningEdit(account.settings, edits.settings, Date.now())) ?? account.settings;
      account.places = [...account.places, ...edits.places];
      const standing = { settings: account.settings, places: account.places };
      await account.beforeReply();
      return standing;
    }),
  );
  return account;
}

describe('signing in', () => {
  test('takes a pasted code in any script, even after a restart, and then offers a passkey', async () => {
    const first = await openApp({ link: '/sign-in' });
    await askForCode(first);
    const { user, followLink, services } = await first.restart();
    await followLink('/sign-in');
    await enterCode('99');
    await enterCode('99 رمزك ٠٤٢ ٩١٧');
    await user.press(await button('Add passkey'));
    expect(await screen.findByText('Passkey added')).toBeOnTheScreen();

    expect(await services.secrets.read()).toContain('token-1');
    for (const key of await services.storage.getAllKeys())
      expect(await services.storage.getItem(key)).not.toContain('token-1');
  });

  test('acceptance 10: a locked code needs a new one, which can be asked for after a minute', async () => {
    server.use(
      reply(routes.startEmailSignIn, () => ({ challengeId: String(Date.now()) })),
      reply(routes.verifyEmailSignIn, () => refusal(400, 'code_locked')),
    );
    const auth = createAuthClient(SERVER_URL, async () => ({ isSupported: () => false }));
    const app = await openApp({ link: '/sign-in', services: { auth } });
    await askForCode(app);
    await enterCode('000000');
    expect(await screen.findByText(/locked after five wrong tries/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('6-digit code')).toBeNull();
    expect(screen.getByText(/^Send a new code in (1:00|0:5\d)$/)).toBeOnTheScreen();

    await pass(MINUTE + 1000);
    await app.user.press(await button('Send a new code'));
    expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
  });

  test('with the server unreachable, the app stays a guest with its settings', async () => {
    server.use(unreachable());
    const auth = createAuthClient(SERVER_URL, async () => ({ isSupported: () => true }));
    const { user, followLink } = await openApp({
      link: '/sign-in',
      preferences: { units: 'imperial' },
      services: { auth },
    });
    await user.press(await button('Continue with passkey'));
    expect(await screen.findByText('Sign-in unavailable, try again')).toBeOnTheScreen();
    await followLink('/settings');
    expect(await fahrenheit()).toBeChecked();
    expect(await button(/^Sign in/)).toBeOnTheScreen();
  });

  test('a passkey prompt that fails though supported points to the code, and a cancelled one is no error', async () => {
    server.use(
      reply(routes.startPasskeySignIn, { challenge: 'c', rpId: 'r', userVerification: 'required', timeout: 1 }),
    );
    const passkeys = { isSupported: () => true, get: jest.fn() };
    const auth = createAuthClient(SERVER_URL, async () => passkeys);
    const { user } = await openApp({ link: '/sign-in', services: { auth } });

    async function problemAfter(error) {
      passkeys.get.mockReset().mockRejectedValue(error);
      await user.press(await button('Continue with passkey'));
      await screen.findByRole('button', { name: 'Continue with passkey', busy: false });
      expect(passkeys.get).toHaveBeenCalled();
      return screen.queryByText(/You can sign in with an email code/);
    }
    expect(await problemAfter(new Error('NotConfigured'))).toBeOnTheScreen();
    expect(await button('Email me a code')).toBeEnabled();
    for (const cancelled of [new Error('UserCancelled'), { code: 'ERR_USER_CANCELLED' }, { name: 'NotAllowedError' }])
      expect(await problemAfter(cancelled)).toBeNull();
  });

  test("the account's settings replace the guest's newer ones, and their places merge", async () => {
    const theirs = {
      units: 'metric',
      windUnit: 'kn',
      clock: null,
      lang: null,
      activePlaceId: null,
      updatedAt: OLDEST_STAMP,
    };
    serveAccount({
      settings: theirs,
      places: [{ placeId: OTHER_TOWN.id, rank: 5, removed: false, updatedAt: OLDEST_STAMP }],
    });
    const app = await openApp({ link: '/sign-in', saved: [AMSTERDAM], preferences: { units: 'imperial' } });
    expect(requestsTo(routes.sync)).toEqual([]);
    await askForCode(app);
    await enterCode(FAKE_CODE);
    await app.user.press(await button('Not now'));
    await app.followLink('/settings');

    expect(await screen.findByRole('radio', { name: /°C/, checked: true })).toBeOnTheScreen();
    const state = app.store.getState();
    expect(state.preferences).toMatchObject({ windUnit: 'kn', activePlaceId: AMSTERDAM.id });
    expect(selectSavedPlaces(state).map(({ placeId }) => placeId)).toEqual([AMSTERDAM.id, OTHER_TOWN.id]);
  });
});

describe('once signed in', () => {
  test('an outage signs nobody out, and an edit made during it is sent later, across a restart', async () => {
    serveAccount();
    const { user, restart } = await openSignedIn();
    await pass(1000);
    server.use(unreachable());
    await user.press(await fahrenheit());
    await (await restart()).followLink('/settings');
    expect(await screen.findByText(/Your changes will sync/)).toBeOnTheScreen();

    server.resetHandlers();
    const updatedAt = new Date(Date.now() - DAY).toISOString();
    const account = serveAccount({ settings: { units: 'metric', updatedAt } });
    await pass(MINUTE);
    await waitFor(() => expect(screen.queryByText(/Your changes will sync/)).toBeNull());
    expect(account.settings.units).toBe('imperial');
    expect(screen.getByText('ada@example.com')).toBeOnTheScreen();
  });

  test('an edit made while a reply is on its way is not undone by it', async () => {
    const account = serveAccount();
    const { user, comeBack } = await openSignedIn();
    await pass(1000);
    account.beforeReply = () => new Promise((resolve) => setTimeout(resolve, 3000));
    await comeBack();
    await user.press(await fahrenheit());
    await pass(4000);
    await waitFor(() => expect(account.settings.units).toBe('imperial'));
    expect(await fahrenheit()).toBeChecked();
  });

  test('the token is renewed quietly after a day', async () => {
    server.use(reply(routes.renewToken, { token: 'renewed' }));
    const { comeBack, services } = await openSignedIn();
    expect(requestsTo(routes.renewToken)).toEqual([]);
    await comeBack(DAY);
    await waitFor(async () => expect(await services.secrets.read()).toContain('renewed'));
  });

  test('signing out offline ends the token once the server is back', async () => {
    const { user, services } = await openSignedIn();
    server.use(unreachable());
    await user.press(await button('Sign out'));
    expect(await button(/^Sign in/)).toBeOnTheScreen();
    await pass(1000);
    const ended = [];
    server.use(reply(routes.signOut, async ({ request }) => ended.push(await request.json()) && noContent()));
    await pass(MINUTE);
    await waitFor(async () => expect(await services.secrets.read()).not.toContain('token-0'));
    expect(ended).toEqual([{ token: 'token-0' }]);
  });

  test('a device whose account was deleted elsewhere becomes a guest, and stops asking', async () => {
    server.use(reply(routes.sync, () => refusal(401, 'unauthorised')));
    const { comeBack } = await openSignedIn();
    expect(await button(/^Sign in/)).toBeOnTheScreen();
    await pass(10 * MINUTE);
    await comeBack();
    expect(requestsTo(routes.sync)).toHaveLength(1);
  });
});

test('acceptance 12: the deletion link leads through sign-in, and deleting clears what was synced', async () => {
  serveAccount();
  const app = await openApp({ link: '/delete-account', saved: [AMSTERDAM], preferences: { units: 'imperial' } });
  await askForCode(app);
  await enterCode(FAKE_CODE);
  expect(await button('Delete account')).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'Delete ');

  const answers = [refusal(403, 'recent_sign_in_required'), noContent()];
  server.use(reply(routes.deleteAccount, () => answers.shift()));
  await app.user.press(await button('Delete account'));
  expect(await screen.findByText('Confirm that it is you')).toBeOnTheScreen();
  await app.user.press(await button('Email me a code'));
  await enterCode(FAKE_CODE);

  expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
  expect((await app.restart()).store.getState()).toMatchObject({
    session: { account: null, token: null, deviceProof: null, tokensToEnd: [] },
    preferences: { units: null, activePlaceId: null },
    savedPlaces: [],
  });
});
