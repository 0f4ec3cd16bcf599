import { userInfo } from 'node:os';
import { MINUTE } from '@weather/core';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Log } from './log';
import { StartupError } from './startup';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

const CONNECT_DEADLINE_MS = 3000;
const MOST_CONNECTIONS = 16;
const MOST_WAITING_QUERIES = 2000;

class DatabaseBusy extends Error {}

// As psql does. The driver alone reads $USER, which containers often lack.
pg.defaults.user ??= userInfo().username;

const deadlinesOf = (ms: number): pg.PoolConfig => ({
  query_timeout: ms,
  // Only in this mode does the driver end a connection whose query is overdue. Otherwise it is reused, still stuck.
  pipeline: true,
  // PostgreSQL may never learn that we gave up, and would keep the locks.
  statement_timeout: ms,
  idle_in_transaction_session_timeout: ms,
});

/** With no `queryDeadlineMs`, a query may take as long as it likes. */
export function openDatabase(url: string, log: Log, queryDeadlineMs?: number) {
  const pool = new pg.Pool({
    connectionString: url,
    max: MOST_CONNECTIONS,
    connectionTimeoutMillis: CONNECT_DEADLINE_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: MINUTE,
    ...(queryDeadlineMs && deadlinesOf(queryDeadlineMs)),
  });
  // A cut connection emits an error, which would end the process if nothing listened.
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));
  pool.on('connect', (client) => client.on('error', (err) => log.debug({ err }, 'A database connection was lost')));

  const connect = () =>
    pool.waitingCount < MOST_WAITING_QUERIES ? pool.connect() : Promise.reject(new DatabaseBusy());
  const db: Database = new Kysely({ dialect: new PostgresDialect({ pool: { connect, end: () => pool.end() } }) });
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

// Classes 08 (connection), 53 (out of resources) and 57 (shut down, overdue); a standby; an overdue transaction.
const AWAY_STATE = /^(08...|53...|57...|25006|25P03)$/;
const AWAY_SOCKET = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)$/;
// The driver gives these no code.
const AWAY_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client has encountered a connection error|connect ENOENT)/;

export function isDatabaseAway(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', message } = error as NodeJS.ErrnoException;
  return error instanceof DatabaseBusy || AWAY_STATE.test(code) || AWAY_SOCKET.test(code) || AWAY_MESSAGE.test(message);
}
