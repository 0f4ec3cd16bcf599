import type { Database } from '../../platform/database';

export async function setEmailBounced(db: Database, userId: string, bounced: boolean): Promise<void> {
  await db.updateTable('accounts').set({ email_bounced: bounced }).where('id', '=', userId).execute();
}

/** Does nothing, and shows nothing, if the address has no account. */
export async function flagBouncedAddress(db: Database, email: string): Promise<void> {
  await db.updateTable('accounts').set({ email_bounced: true }).where('email', '=', email).execute();
}
