import pg from 'pg';
import { explainConnectFailure } from '../src/platform/database';

/** With no role named, the driver connects as the user who runs it. */
const serverUrl = process.env.DATABASE_URL?.trim() || 'postgres://localhost/postgres';

export function databaseUrl(name: string): string {
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}

export async function onDatabaseServer<Result>(work: (client: pg.Client) => Promise<Result>): Promise<Result> {
  const client = new pg.Client({ connectionString: databaseUrl('postgres'), connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await work(client);
  } catch (error) {
    throw explainConnectFailure(error, serverUrl);
  } finally {
    await client.end();
  }
}

export const ensureDatabase = (name: string) =>
  onDatabaseServer(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (!rowCount)
      await client.query(`create database ${client.escapeIdentifier(name)} template template0 encoding 'UTF8'`);
    return databaseUrl(name);
  });

export const dropDatabase = (name: string) =>
  onDatabaseServer((client) => client.query(`drop database if exists ${client.escapeIdentifier(name)} with (force)`));
