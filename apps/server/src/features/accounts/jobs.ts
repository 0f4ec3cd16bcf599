import type { Jobs } from '../../platform/jobs';
import type { Platform } from '../../platform/platform';

const TASK = 'forget_sign_in_attempts';
const EXPIRING_TABLES = ['email_challenges', 'passkey_challenges', 'sign_in_limits'] as const;

export const accountJobs = ({ db, now }: Platform): Jobs => ({
  tasks: {
    async [TASK]() {
      for (const table of EXPIRING_TABLES)
        await db.deleteFrom(table).where('expires_at', '<=', new Date(now())).execute();
    },
  },
  cron: [{ task: TASK, match: '*/10 * * * *' }],
});
