import path from 'node:path';

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import pg from 'pg';

import { ConfigurationError } from '../config';
import { SERVER_DIRECTORY } from '../paths';
import { unwrapQueryError } from './errors';

export type Database = NodePgDatabase & { $client: pg.Pool };
/** The pool or a transaction. */
export type Queryable = NodePgDatabase & { $client: pg.Pool | pg.PoolClient };

const CONNECTION_TIMEOUT_MS = 5000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** Returns the error for a failed connection to `databaseUrl`, which it prints without the password. */
export function createConnectionError(databaseUrl: string, cause: NodeJS.ErrnoException): ConfigurationError {
  const address = databaseUrl.replace(/(\/\/[^:/@]*):.*@/, '$1:***@').replace(/password=[^&]*/, 'password=***');
  return new ConfigurationError(
    `Cannot connect to PostgreSQL at DATABASE_URL=${address} (${cause.message || cause.code}). ` +
      'Start PostgreSQL, or set DATABASE_URL=postgres://user:password@host:5432/database.',
  );
}

/** `timeoutMs` bounds the wait for a query's result, and how long an abandoned transaction keeps its locks. */
export function createPool(databaseUrl: string, poolSize: number, timeoutMs?: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    query_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
  });
  // An `error` event without a listener ends the process. The failed query reports the error to its caller.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

/** An advisory lock serializes processes that start together. No timeout applies: a migration may take long. */
async function applyMigrations(databaseUrl: string): Promise<void> {
  const pool = createPool(databaseUrl, 2);
  const client = await pool.connect().catch((error: Error) => {
    throw createConnectionError(databaseUrl, error);
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('waypact:migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: path.join(SERVER_DIRECTORY, 'migrations') });
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
  } catch (error) {
    const cause = unwrapQueryError(error);
    if (!(cause instanceof pg.DatabaseError)) throw error;
    throw new ConfigurationError(
      `Cannot migrate the database at DATABASE_URL: ${cause.message} (sqlstate=${cause.code})`,
    );
  } finally {
    // Closing the connection releases the advisory lock.
    client.release(true);
    await pool.end();
  }
}

/** Applies pending migrations and connects. */
export async function openDatabase(databaseUrl: string, poolSize = 4, timeoutMs?: number): Promise<Database> {
  await applyMigrations(databaseUrl);
  return drizzle(createPool(databaseUrl, poolSize, timeoutMs), DRIZZLE_OPTIONS);
}

/** Runs `work` in a transaction. Unlike Drizzle's `transaction`, `tx` exposes its client to `defineStatement`. */
export async function runTransaction<Result>(db: Database, work: (tx: Queryable) => Promise<Result>): Promise<Result> {
  const client = await db.$client.connect();
  try {
    await client.query('begin');
    const result = await work(drizzle(client, DRIZZLE_OPTIONS));
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    await client.query('rollback').then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}
