import { ConfigurationError, parseConfig, storageConfigSchema } from '@waypact/server/config';
import { createConnectionError } from '@waypact/server/db/client';
import pg from 'pg';

/** A database through which the dev and test entries create their own. Its role needs CREATEDB. */
const MAINTENANCE_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

async function connectMaintenanceClient(): Promise<pg.Client> {
  parseConfig(storageConfigSchema.pick({ DATABASE_URL: true }), { DATABASE_URL: MAINTENANCE_URL });
  const client = new pg.Client({ connectionString: MAINTENANCE_URL, connectionTimeoutMillis: 10_000 });
  // An `error` event without a listener ends the process.
  client.on('error', () => {});
  await client.connect().catch((error: Error) => {
    throw createConnectionError(MAINTENANCE_URL, error);
  });
  return client;
}

async function runMaintenanceQuery(text: string, values: unknown[] = []): Promise<pg.QueryResult> {
  const client = await connectMaintenanceClient();
  return client.query(text, values).finally(() => client.end());
}

/** Throws a `ConfigurationError` unless PostgreSQL is reachable and the role may create databases. */
export async function checkDatabaseAccess(): Promise<void> {
  const { rows } = await runMaintenanceQuery(
    'select rolname from pg_roles where rolname = current_user and not (rolcreatedb or rolsuper)',
  );
  if (rows.length === 0) return;
  const role = pg.escapeIdentifier(rows[0].rolname);
  throw new ConfigurationError(
    `The role ${role} in DATABASE_URL cannot create databases. As a superuser, run: alter role ${role} createdb;`,
  );
}

/** Takes an advisory lock on `name` until the process ends. Returns false if another process holds it. */
export async function acquireProcessLock(name: string): Promise<boolean> {
  const client = await connectMaintenanceClient();
  const { rows } = await client.query('select pg_try_advisory_lock(hashtext($1)) as "isAcquired"', [name]);
  return rows[0].isAcquired;
}

/** Creates the database `name` unless it exists, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [name]);
  if (!rowCount)
    await runMaintenanceQuery(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);
  // `URL` rejects the address of a Unix socket, which has credentials and no host.
  return MAINTENANCE_URL.replace(/(\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

export async function dropDatabase(name: string): Promise<void> {
  await runMaintenanceQuery(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
