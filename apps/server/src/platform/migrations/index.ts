import { type Migration, sql } from 'kysely';

/** Applied in the order of their names. A released migration never changes: add another. */
const statements: Record<string, string> = {};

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
