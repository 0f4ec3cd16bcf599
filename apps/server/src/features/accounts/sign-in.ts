import type { SignIn } from '@weather/core';
import type { Database } from '../../platform/database';
import { type AccountRow, toAccount } from './account-rows';
import type { DeviceProofs } from './sessions/device-proofs';
import type { Sessions } from './sessions/sessions';

/** What both ways of signing in are built on. */
export interface SignInNeeds {
  sessions: Sessions;
  deviceProofs: DeviceProofs;
  /** Counts an anonymous request that stores a row or sends a mail, and refuses one too many. */
  admit(network: string): void;
}

/** The last step of either way, once the account's owner is proven. */
export async function completeSignIn(
  transaction: Database,
  { sessions, deviceProofs }: SignInNeeds,
  account: AccountRow,
  replaces: string | undefined,
): Promise<SignIn> {
  const passkey = await transaction
    .selectFrom('passkeys')
    .select('id')
    .where('user_id', '=', account.id)
    .executeTakeFirst();
  return {
    token: await sessions.open(transaction, account.id, replaces),
    account: toAccount(account),
    hasPasskey: passkey !== undefined,
    deviceProof: deviceProofs.issue(account.email),
  };
}
