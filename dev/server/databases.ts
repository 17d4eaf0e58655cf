import { createConnectionError } from '@waypact/server/db/client';
import pg from 'pg';

/** A database through which the dev and test entries create their own. Its role needs CREATEDB. */
const MAINTENANCE_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

export async function runMaintenanceQuery(text: string, values: unknown[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: MAINTENANCE_URL, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: Error) => {
    throw createConnectionError(MAINTENANCE_URL, error);
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates the database `name` unless it exists, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [name]);
  if (!rowCount)
    await runMaintenanceQuery(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);
  const url = new URL(MAINTENANCE_URL);
  url.pathname = name;
  return url.href;
}

export async function dropDatabase(name: string): Promise<void> {
  await runMaintenanceQuery(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
