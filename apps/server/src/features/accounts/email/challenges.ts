import { randomInt, randomUUID, timingSafeEqual } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFE_MS } from '@weather/core';
import type { Selectable } from 'kysely';
import type { Database } from '../../../platform/database';
import { HttpError } from '../../../platform/http/errors';
import type { Platform } from '../../../platform/platform';
import { deriveKey, keyedHash } from '../../../platform/secrets';
import type { Tables } from '../../../platform/tables';
import type { Asker } from './limits';

type Challenge = Selectable<Tables['email_challenges']>;

const MOST_TRIES = 5;

const wrongCode = () => new HttpError(400, 'wrong_code', 'That code is not right.');
const codeLocked = () => new HttpError(400, 'code_locked', 'Too many wrong tries. Ask for a new code.');
const codeExpired = () => new HttpError(400, 'code_expired', 'That code has expired or was used. Ask for a new one.');

/** A challenge is one mailed code, good only for the caller who holds its id. */
export function createEmailChallenges({ appSecret, now }: Platform) {
  const key = deriveKey(appSecret, 'email codes');

  return {
    async create(db: Database, { email, knownDevice }: Asker) {
      const id = randomUUID();
      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
      await db
        .insertInto('email_challenges')
        .values({
          id,
          email,
          code_hash: keyedHash(key, id, email, code),
          known_device: knownDevice,
          expires_at: new Date(now() + CODE_LIFE_MS),
        })
        .execute();
      return { id, code };
    },

    /** Holds a challenge that can still be answered until the transaction ends, so that guesses take turns. */
    async lock(transaction: Database, id: string): Promise<Challenge> {
      const challenge = await transaction
        .selectFrom('email_challenges')
        .selectAll()
        .where('id', '=', id)
        .where('expires_at', '>', new Date(now()))
        .forUpdate()
        .executeTakeFirstOrThrow(codeExpired);
      if (challenge.tries >= MOST_TRIES) throw codeLocked();
      return challenge;
    },

    /** A right code uses the challenge up. A wrong one's refusal is returned, since a throw would undo its count. */
    async answer(transaction: Database, challenge: Challenge, code: string): Promise<HttpError | undefined> {
      const { id, email } = challenge;
      if (timingSafeEqual(challenge.code_hash, keyedHash(key, id, email, code))) {
        await this.end(transaction, id);
        return undefined;
      }
      const tries = challenge.tries + 1;
      await transaction.updateTable('email_challenges').set({ tries }).where('id', '=', id).execute();
      return tries < MOST_TRIES ? wrongCode() : codeLocked();
    },

    async end(db: Database, id: string) {
      await db.deleteFrom('email_challenges').where('id', '=', id).execute();
    },
  };
}
