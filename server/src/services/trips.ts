import type { ItemList, Trip, TripChanges } from '@waypact/core';
import { and, type Column, desc, eq, gt, type SQL, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { type Queryable, runTransaction } from '../db/client';
import { tripRevisions, trips } from '../db/schema/trips';
import { ApiError } from '../errors';

/** `ownerId` is always the caller, which makes every other user's trip unknown. */
export interface TripKey {
  ownerId: string;
  tripId: string;
}

type TripRow = typeof trips.$inferSelect;

const PAGE_SIZE = 100;

export function matchTrip({ ownerId, tripId }: TripKey): SQL | undefined {
  return and(eq(trips.ownerId, ownerId), eq(trips.id, tripId));
}

/** Matches the rows of a dependent table that belong to the trip. */
export function matchTripKey(table: Record<keyof TripKey, Column>, { ownerId, tripId }: TripKey): SQL | undefined {
  return and(eq(table.ownerId, ownerId), eq(table.tripId, tripId));
}

function serializeTrip({ isComplete, createdAt, startedAt, endedAt, ...columns }: TripRow): Trip {
  return { ...columns, state: 'saved', startedAt: startedAt.toISOString(), endedAt: endedAt.toISOString() };
}

/** Includes a trip whose upload is unfinished. */
export async function getTripRow(db: Queryable, key: TripKey): Promise<TripRow> {
  const [row] = await db.select().from(trips).where(matchTrip(key));
  if (!row) throw new ApiError('not_found', `tripId=${key.tripId} is unknown`);
  return row;
}

export async function getTrip({ db }: { db: Queryable }, key: TripKey): Promise<Trip> {
  const row = await getTripRow(db, key);
  if (!row.isComplete) throw new ApiError('trip_incomplete', `tripId=${key.tripId} has missing chunks`);
  return serializeTrip(row);
}

export async function isTripDeleted(db: Queryable, key: TripKey): Promise<boolean> {
  const hasRevision = (await db.$count(tripRevisions, matchTripKey(tripRevisions, key))) > 0;
  return hasRevision && (await db.$count(trips, matchTrip(key))) === 0;
}

/**
 * Runs `write` under the owner's lock, so that revisions commit in ascending order and no upload overtakes a deletion.
 * If `write` returns true, the trip gets the next revision and the owner's devices are notified.
 */
export async function writeTrip(
  { db, realtime }: ServerContext,
  key: TripKey,
  write: (tx: Queryable) => Promise<boolean>,
): Promise<void> {
  const hasChanged = await runTransaction(db, async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('trips'), hashtext(${key.ownerId}))`);
    if (!(await write(tx))) return false;
    const revision = sql`(select coalesce(max(revision), 0) + 1 from ${tripRevisions} where owner_id = ${key.ownerId})`;
    await tx
      .insert(tripRevisions)
      .values({ ...key, revision })
      .onConflictDoUpdate({ target: [tripRevisions.ownerId, tripRevisions.tripId], set: { revision } });
    return true;
  });
  if (hasChanged) realtime.publishUserEvent([key.ownerId], 'trips:updated', { tripId: key.tripId });
}

/** Newest first. `cursor` holds `startedAt` and `id` of the previous page's last trip. */
export async function listTrips(
  { db }: ServerContext,
  ownerId: string,
  cursor?: [startedAt: string, id: string],
): Promise<ItemList<Trip>> {
  const cursorCondition = cursor && sql`(${trips.startedAt}, ${trips.id}) < (${new Date(cursor[0])}, ${cursor[1]})`;
  const rows = await db
    .select()
    .from(trips)
    .where(and(eq(trips.ownerId, ownerId), trips.isComplete, cursorCondition))
    .orderBy(desc(trips.startedAt), desc(trips.id))
    .limit(PAGE_SIZE);
  const items = rows.map(serializeTrip);
  const lastTrip = items[PAGE_SIZE - 1];
  return { items, nextCursor: lastTrip ? `${lastTrip.startedAt}_${lastTrip.id}` : null };
}

/** Returns the trips stored, renamed or deleted after `afterRevision`, oldest change first. */
export async function listTripChanges(
  { db }: ServerContext,
  ownerId: string,
  afterRevision: number,
): Promise<TripChanges> {
  const rows = await db
    .select({ tripId: tripRevisions.tripId, revision: tripRevisions.revision, trip: trips })
    .from(tripRevisions)
    .leftJoin(trips, and(eq(trips.ownerId, tripRevisions.ownerId), eq(trips.id, tripRevisions.tripId)))
    .where(and(eq(tripRevisions.ownerId, ownerId), gt(tripRevisions.revision, afterRevision)))
    .orderBy(tripRevisions.revision)
    .limit(PAGE_SIZE);
  return {
    items: rows.map(({ trip, ...change }) => ({ ...change, trip: trip && serializeTrip(trip) })),
    hasMore: rows.length === PAGE_SIZE,
  };
}

export async function renameTrip(context: ServerContext, key: TripKey, name: string): Promise<Trip> {
  await writeTrip(context, key, async (tx) => {
    const previousTrip = await getTrip({ db: tx }, key);
    await tx.update(trips).set({ name }).where(matchTrip(key));
    return name !== previousTrip.name;
  });
  return getTrip(context, key);
}

export function deleteTrip(context: ServerContext, key: TripKey): Promise<void> {
  return writeTrip(context, key, async (tx) => {
    if (await isTripDeleted(tx, key)) return false;
    await getTripRow(tx, key);
    await tx.delete(trips).where(matchTrip(key));
    return true;
  });
}
