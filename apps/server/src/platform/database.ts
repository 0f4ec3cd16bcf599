import { userInfo } from 'node:os';
import { Kysely, Migrator, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Log } from './log';
import { migrations } from './migrations';
import { StartupError } from './startup';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

const CONNECT_DEADLINE_MS = 3000;
const MOST_CONNECTIONS = 16;

// As psql does. The driver alone reads $USER, which containers often lack.
pg.defaults.user ??= userInfo().username;

export function openDatabase(url: string, log: Log) {
  const pool = new pg.Pool({
    connectionString: url,
    max: MOST_CONNECTIONS,
    connectionTimeoutMillis: CONNECT_DEADLINE_MS,
    keepAlive: true,
  });
  // A cut connection emits an error, which would end the process if nothing listened.
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));
  pool.on('connect', (client) => client.on('error', (err) => log.debug({ err }, 'A database connection was lost')));
  const db: Database = new Kysely({ dialect: new PostgresDialect({ pool }) });
  return { db, pool };
}

export function explainConnectFailure(error: unknown, url: string): StartupError {
  const { code, message } = error as { code?: string; message?: string };
  const server = `PostgreSQL at ${new URL(url).host || 'its local socket'}`;
  return new StartupError(
    error instanceof pg.DatabaseError
      ? `${server} said: ${message}. Set DATABASE_URL to a role and database that it accepts.`
      : `${server} does not answer (${code ?? message}). Start it, or set DATABASE_URL to where it runs.`,
  );
}

/** Safe to run from several servers at once: Kysely holds a lock while it works. */
export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}

// SQLSTATE classes 08 (connection), 53 (out of resources) and 57 (shut down), and socket errors.
const AWAY_CODE = /^(08...|53...|57...|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)$/;
// The driver gives these no code.
const AWAY_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export const isDatabaseAway = (error: unknown) =>
  error instanceof Error &&
  (AWAY_MESSAGE.test(error.message) || ('code' in error && AWAY_CODE.test(String(error.code))));
