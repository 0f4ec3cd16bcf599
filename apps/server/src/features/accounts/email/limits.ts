import { sql } from 'kysely';
import type { Database } from '../../../platform/database';
import { HttpError } from '../../../platform/http/errors';
import type { Platform } from '../../../platform/platform';
import { deriveKey, keyedHash } from '../../../platform/secrets';
import { COUNT_KEPT_MS, WAIT_RULES, waitAfter } from './waits';

export interface Asker {
  email: string;
  network: string;
  knownDevice: string | null;
}

type LimitedAction = 'send' | 'guess';

/** Most providers ignore a `+tag`, and Gmail ignores dots as well. */
const mailboxOf = (email: string) => email.replace(/\+.*(?=@)|\.(?=.*@(gmail|googlemail)\.com$)/g, '');

function mustWait(ms: number): HttpError {
  const seconds = Math.ceil(ms / 1000);
  return new HttpError(429, 'rate_limited', `Too many tries for this address. Wait ${seconds} s.`, seconds);
}

/** Limits on codes sent and guessed. They live in the database, under keyed hashes, and so bind every server. */
export function createSignInLimits({ appSecret, now }: Platform) {
  const secret = deriveKey(appSecret, 'sign-in limits');

  function countersUnder(name: keyof typeof WAIT_RULES, address: string, { network, knownDevice }: Asker) {
    const { everyone, caller } = WAIT_RULES[name];
    const keyOf = (...scope: string[]) => keyedHash(secret, name, address, ...scope);
    if (knownDevice) return [{ key: keyOf('device', knownDevice), rule: caller }];
    return [
      { key: keyOf(), rule: everyone },
      { key: keyOf('network', network), rule: caller },
    ];
  }

  function countersOf(action: LimitedAction, asker: Asker) {
    const counters = countersUnder(action, asker.email, asker);
    const mailbox = mailboxOf(asker.email);
    if (action === 'send' && mailbox !== asker.email) counters.push(...countersUnder('sendToAlias', mailbox, asker));
    return counters;
  }

  const keysOf = (action: LimitedAction, asker: Asker) => countersOf(action, asker).map(({ key }) => key);

  /** A counter may have no row to lock yet, so those who name one mailbox take turns. */
  async function takeTurn(transaction: Database, { email }: Asker) {
    const lock = keyedHash(secret, mailboxOf(email)).readBigInt64BE();
    await sql`select pg_advisory_xact_lock(${lock})`.execute(transaction);
  }

  return {
    /** Counts one use, or throws a 429 that says how long to wait. */
    async spend(transaction: Database, action: LimitedAction, asker: Asker) {
      await takeTurn(transaction, asker);
      const time = now();
      const rows = await transaction
        .selectFrom('sign_in_limits')
        .selectAll()
        .where('key', 'in', keysOf(action, asker))
        .where('expires_at', '>', new Date(time))
        .execute();
      const counts = countersOf(action, asker).map(({ key, rule }) => {
        const row = rows.find((candidate) => candidate.key.equals(key));
        const freeAt = row ? row.last_used_at.getTime() + waitAfter(row.uses, rule) : time;
        return { key, uses: row?.uses ?? 0, freeAt };
      });
      const wait = Math.max(...counts.map(({ freeAt }) => freeAt - time));
      if (wait > 0) throw mustWait(wait);

      const times = { last_used_at: new Date(time), expires_at: new Date(time + COUNT_KEPT_MS) };
      await transaction
        .insertInto('sign_in_limits')
        .values(counts.map(({ key, uses }) => ({ key, uses: uses + 1, ...times })))
        .onConflict((conflict) => conflict.column('key').doUpdateSet({ uses: sql`excluded.uses`, ...times }))
        .execute();
    },

    /** A mail that we failed to send costs its asker nothing. */
    async refundSend(transaction: Database, asker: Asker) {
      await takeTurn(transaction, asker);
      await transaction
        .updateTable('sign_in_limits')
        .set({ uses: sql`greatest(uses - 1, 0)`, last_used_at: new Date(0) })
        .where('key', 'in', keysOf('send', asker))
        .execute();
    },

    /** A right code clears the counts. The minute between two mails still holds. */
    async forgive(transaction: Database, asker: Asker) {
      await transaction
        .updateTable('sign_in_limits')
        .set({ uses: 0 })
        .where('key', 'in', [...keysOf('send', asker), ...keysOf('guess', asker)])
        .execute();
    },
  };
}
