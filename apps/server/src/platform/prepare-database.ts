import { runMigrations } from 'graphile-worker';
import { Migrator, sql } from 'kysely';
import { type Database, explainConnectFailure, openDatabase } from './database';
import { jobLogger } from './jobs';
import type { Log } from './log';
import { migrations } from './migrations';
import { StartupError } from './startup';

async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}

/** The job queue's migrations have no lock of their own, and can collide on an empty database. */
const oneServerAtATime = (db: Database, work: () => Promise<void>) =>
  db.transaction().execute(async (lock) => {
    await sql`select pg_advisory_xact_lock(hashtext('weather migrations'))`.execute(lock);
    await work();
  });

/** Brings our tables and the job queue's up to date, on connections of its own that have no deadline. */
export async function prepareDatabase(url: string, log: Log): Promise<void> {
  const { db, pool } = openDatabase(url, log);
  await pool.query('select 1').catch((error) => {
    throw explainConnectFailure(error, url);
  });
  try {
    await oneServerAtATime(db, async () => {
      await runMigrations({ pgPool: pool, logger: jobLogger(log) });
      await migrate(db);
    });
  } catch (error) {
    const advice = 'Its role must own it, and no newer release may have migrated it.';
    throw new StartupError(`The database cannot be migrated: ${(error as Error).message}. ${advice}`);
  } finally {
    await pool.end();
  }
}
