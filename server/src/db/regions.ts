import { setTimeout } from 'node:timers/promises';

import type { Region } from '@waypact/core';
import { getTableName } from 'drizzle-orm';

import { type Database, type Queryable, runTransaction } from './client';
import { addressPoints, places, placeWords, regions } from './schema/geo';

const SEARCH_TABLE_NAMES = [places, placeWords, addressPoints].map(getTableName);
const STAGING_SCHEMA = 'region_import';
const BATCH_ROW_COUNT = 5000;
const LOCK_TIMEOUT_MS = 1500;
const LOCK_RETRY_DELAY_MS = 3000;
const LOCK_NOT_AVAILABLE_CODE = '55P03';

export async function readRegion(db: Queryable): Promise<Region | undefined> {
  const [row] = await db.select().from(regions);
  return row && { ...row, importedAt: row.importedAt.toISOString() };
}

/** Each row is a JSON object keyed by column name. */
export interface SearchRows {
  /** Of the rows with one `merge_key`, the most important is kept. */
  places: AsyncIterable<string>;
  addressPoints: AsyncIterable<string>;
}

async function insertRows(tx: Queryable, tableName: string, rows: AsyncIterable<string>): Promise<void> {
  const table = `${STAGING_SCHEMA}.${tableName}`;
  const batch: string[] = [];
  const flushBatch = (): Promise<unknown> =>
    tx.$client.query(`insert into ${table} select * from json_populate_recordset(null::${table}, $1)`, [
      `[${batch.splice(0).join()}]`,
    ]);
  for await (const row of rows) if (batch.push(row) === BATCH_ROW_COUNT) await flushBatch();
  await flushBatch();
}

async function stageSearchTables(tx: Queryable, rows: SearchRows): Promise<void> {
  await tx.$client.query(`create schema ${STAGING_SCHEMA}`);
  for (const name of SEARCH_TABLE_NAMES) {
    // A parallel scan would return rows out of their stored order.
    await tx.$client.query(`create table ${STAGING_SCHEMA}.${name} (like public.${name}) with (parallel_workers = 0)`);
  }
  await tx.$client.query(
    `create unlogged table ${STAGING_SCHEMA}.unmerged_places (like public.places, merge_key text collate "C")`,
  );
  await insertRows(tx, 'unmerged_places', rows.places);
  await insertRows(tx, 'address_points', rows.addressPoints);
  await tx.$client.query(`
    insert into ${STAGING_SCHEMA}.places (name, category, address, locality, importance, location, terms)
    select name, category, address, locality, importance, location, terms
    from (select distinct on (merge_key) * from ${STAGING_SCHEMA}.unmerged_places order by merge_key, importance desc) merged
    order by importance desc;

    insert into ${STAGING_SCHEMA}.place_words (word, place_count)
    select word, count(*) from ${STAGING_SCHEMA}.places, unnest(tsvector_to_array(terms)) word group by word`);

  // Building an index after the load is several times faster than maintaining it during the load.
  const indexes = await tx.$client.query<{ indexdef: string }>(
    `select indexdef from pg_indexes where schemaname = 'public' and tablename = any($1)`,
    [SEARCH_TABLE_NAMES],
  );
  for (const { indexdef } of indexes.rows)
    await tx.$client.query(indexdef.replace(' ON public.', ` ON ${STAGING_SCHEMA}.`));
  for (const name of SEARCH_TABLE_NAMES) await tx.$client.query(`analyze ${STAGING_SCHEMA}.${name}`);
}

/** Searches queue behind a waiting lock, so the wait for a long reader, such as a backup, is split into attempts. */
async function lockSearchTables({ $client }: Queryable): Promise<void> {
  await $client.query(`set local lock_timeout = ${LOCK_TIMEOUT_MS}; savepoint before_lock`);
  for (;;) {
    try {
      await $client.query(`lock table ${SEARCH_TABLE_NAMES.join()}`);
      return;
    } catch (error) {
      if ((error as { code?: string }).code !== LOCK_NOT_AVAILABLE_CODE) throw error;
      await $client.query('rollback to savepoint before_lock');
      await setTimeout(LOCK_RETRY_DELAY_MS);
    }
  }
}

/** Replaces the region and its search tables in one transaction, which blocks searches only for the final swap. */
export function replaceRegion(db: Database, region: Region, rows: SearchRows): Promise<void> {
  return runTransaction(db, async (tx) => {
    await stageSearchTables(tx, rows);
    await lockSearchTables(tx);
    for (const name of SEARCH_TABLE_NAMES)
      await tx.$client.query(`drop table public.${name}; alter table ${STAGING_SCHEMA}.${name} set schema public`);
    await tx.$client.query(`drop schema ${STAGING_SCHEMA} cascade`);
    await tx.delete(regions);
    await tx.insert(regions).values({ ...region, importedAt: new Date(region.importedAt) });
  });
}

/** Returns a function that releases the lock, or undefined if another import holds it. */
export async function acquireImportLock(db: Database): Promise<(() => Promise<void>) | undefined> {
  const client = await db.$client.connect();
  const { rows } = await client.query(`select pg_try_advisory_lock(hashtext('waypact:region-import')) as "isAcquired"`);
  async function releaseLock(): Promise<void> {
    await client.query('select pg_advisory_unlock_all()').finally(() => client.release());
  }
  if (rows[0].isAcquired) return releaseLock;
  client.release();
  return undefined;
}
