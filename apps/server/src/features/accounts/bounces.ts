import type { Database } from '../../platform/database';

export async function setEmailBounced(db: Database, userId: string, bounced: boolean): Promise<void> {
  await db.updateTable('accounts').set({ email_bounced: bounced }).where('id', '=', userId).execute();
}
