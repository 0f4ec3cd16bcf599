import { HOUR, routes } from '@weather/core';
import type { Mailer } from '../../platform/mail/mailer';
import type { Platform } from '../../platform/platform';
import { deleteAccount, readAccount, toAccount } from './account-rows';
import { serveAppLinks } from './app-links';
import { serveEmailSignIn } from './email/routes';
import { accountJobs } from './jobs';
import { servePasskeys } from './passkeys/routes';
import { createDeviceProofs } from './sessions/device-proofs';
import type { Sessions } from './sessions/sessions';
import type { AccountSettings } from './settings';

export { lockAccount } from './account-rows';
export { setEmailBounced } from './bounces';
export { createSessions } from './sessions/sessions';

interface AccountNeeds {
  sessions: Sessions;
  mailer: Mailer | undefined;
  settings: AccountSettings;
}

const SIGN_INS_PER_NETWORK = { uses: 300, windowMs: HOUR };

export function createAccounts(platform: Platform, { sessions, mailer, settings }: AccountNeeds) {
  const { api, db, appSecret, limitNetworks } = platform;
  const admit = limitNetworks(SIGN_INS_PER_NETWORK);

  const signInNeeds = { sessions, deviceProofs: createDeviceProofs(appSecret), admit };
  serveEmailSignIn(platform, signInNeeds, mailer);
  servePasskeys(platform, { ...signInNeeds, settings, sendsEmail: mailer !== undefined });
  serveAppLinks(platform, settings);

  api.handle(routes.createGuestDevice, async ({ network }) => {
    admit(network);
    return { token: await sessions.openForGuest() };
  });
  api.handle(routes.renewToken, async ({ caller }) => ({ token: await sessions.renew(caller) }));
  api.handle(routes.signOut, ({ body }) => sessions.end(body.token));
  api.handle(routes.signOutOtherDevices, ({ caller }) => {
    sessions.requireRecentSignIn(caller);
    return sessions.endOthers(caller);
  });

  api.handle(routes.account, async ({ caller }) => toAccount(await readAccount(db, caller.userId)));
  api.handle(routes.deleteAccount, ({ caller }) => {
    sessions.requireRecentSignIn(caller);
    return deleteAccount(db, caller.userId);
  });

  return { jobs: accountJobs(platform) };
}
