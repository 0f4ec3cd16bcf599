import { type Migration, sql } from 'kysely';
import { providerCache } from './001-provider-cache';
import { accounts } from './002-accounts';
import { summaries } from './003-summaries';
import { webcams } from './004-webcams';
import { warnings } from './005-warnings';

/** Applied in the order of their names. A released migration never changes: add another. */
const statements: Record<string, string> = {
  '001-provider-cache': providerCache,
  '002-accounts': accounts,
  '003-summaries': summaries,
  '004-webcams': webcams,
  '005-warnings': warnings,
};

export const migrations = Object.fromEntries(
  Object.entries(statements).map(([name, text]): [string, Migration] => [
    name,
    {
      async up(db) {
        await sql.raw(text).execute(db);
      },
    },
  ]),
);
