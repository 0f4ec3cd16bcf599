import { routes } from '@weather/core';
import type { Platform } from '../../../platform/platform';
import { lockAccount, readAccount } from '../account-rows';
import type { AccountSettings } from '../settings';
import { completeSignIn, type SignInNeeds } from '../sign-in';
import { createRelyingParty } from './relying-party';
import { addPasskey, findPasskey, passkeysOf, recordUse, removePasskey, toPasskey } from './rows';

interface PasskeyNeeds extends SignInNeeds {
  settings: AccountSettings;
  sendsEmail: boolean;
}

export function servePasskeys(platform: Platform, needs: PasskeyNeeds) {
  const { api, db, now } = platform;
  const { sessions, settings, sendsEmail } = needs;
  const relyingParty = createRelyingParty(platform, settings);

  api.handle(routes.startPasskeySignIn, ({ network }) => {
    needs.admit(network);
    return relyingParty.requestOptions();
  });

  api.handle(routes.verifyPasskeySignIn, async ({ body }) => {
    const passkey = await findPasskey(db, body.credential.id);
    const counter = await relyingParty.verifyAssertion(body.credential, passkey);
    return db.transaction().execute(async (transaction) => {
      const account = await lockAccount(transaction, passkey.user_id);
      await recordUse(transaction, passkey.id, counter);
      return completeSignIn(transaction, needs, account, body.replaces);
    });
  });

  api.handle(routes.passkeys, async ({ caller }) => (await passkeysOf(db, caller.userId)).map(toPasskey));

  api.handle(routes.startAddingPasskey, async ({ caller }) => {
    sessions.requireRecentSignIn(caller);
    const [account, held] = await Promise.all([readAccount(db, caller.userId), passkeysOf(db, caller.userId)]);
    return relyingParty.creationOptions(account, caller.deviceId, held);
  });

  api.handle(routes.addPasskey, async ({ caller, body }) => {
    const created = await relyingParty.verifyCreation(body.credential, caller.deviceId);
    return toPasskey(await addPasskey(db, { ...created, user_id: caller.userId, created_at: new Date(now()) }));
  });

  api.handle(routes.removePasskey, ({ caller, params }) => {
    sessions.requireRecentSignIn(caller);
    return removePasskey(db, caller.userId, params.id, { sendsEmail });
  });
}
