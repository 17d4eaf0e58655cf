import {
  decodeTrackChunks,
  listChunkIndexes,
  TRACK_CHUNK_POINT_COUNT,
  type TrackChunk,
  type TrackPoint,
  type TripSummary,
  type TripUpload,
} from '@waypact/core';
import { subDays } from 'date-fns';
import { and, eq, lt, not } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { trackChunks, trips } from '../db/schema/trips';
import { ApiError } from '../errors';
import { defineRateLimit } from './rate-limits';
import { getTripRow, isTripDeleted, matchTrip, matchTripKey, type TripKey, writeTrip } from './trips';

const UNFINISHED_UPLOAD_LIFETIME_DAYS = 30;

// Apart from the general limit, so that transferring a long track cannot block the user's other requests.
const chunkLimit = defineRateLimit({ name: 'track-chunks', maxCount: 1200, windowSec: 60, store: 'memory' });

/** Creates the trip unless it exists. A device repeats this call to learn where to resume. */
export async function startTripUpload(
  context: ServerContext,
  ownerId: string,
  summary: TripSummary,
): Promise<TripUpload & { isCreated: boolean }> {
  const key = { ownerId, tripId: summary.id };
  let isCreated = false;
  await writeTrip(context, key, async (tx) => {
    if (await isTripDeleted(tx, key)) throw new ApiError('trip_deleted', `tripId=${key.tripId} was deleted`);
    const times = { startedAt: new Date(summary.startedAt), endedAt: new Date(summary.endedAt) };
    const row = { ...summary, ...times, ownerId, createdAt: context.clock.getTime() };
    isCreated = (await tx.insert(trips).values(row).onConflictDoNothing()).rowCount === 1;
    if (!isCreated && (await getTripRow(tx, key)).pointCount !== summary.pointCount) {
      throw new ApiError('id_conflict', `tripId=${key.tripId} exists with another pointCount`);
    }
    return false;
  });

  const storedChunks = await context.db
    .select({ chunkIndex: trackChunks.chunkIndex })
    .from(trackChunks)
    .where(matchTripKey(trackChunks, key));
  const storedIndexes = new Set(storedChunks.map(({ chunkIndex }) => chunkIndex));
  const missingChunkIndexes = listChunkIndexes(summary.pointCount).filter((index) => !storedIndexes.has(index));
  return { isCreated, missingChunkIndexes };
}

/** A stored chunk is never replaced. The last missing one completes the trip. */
export async function storeTrackChunk(
  context: ServerContext,
  key: TripKey,
  chunkIndex: number,
  content: TrackChunk,
): Promise<void> {
  await chunkLimit.consumeQuota(context, key.ownerId);
  await writeTrip(context, key, async (tx) => {
    const { pointCount, isComplete } = await getTripRow(tx, key);
    const expectedCount = Math.min(TRACK_CHUNK_POINT_COUNT, pointCount - chunkIndex * TRACK_CHUNK_POINT_COUNT);
    if (content.points.length !== expectedCount) {
      const message = `chunkIndex=${chunkIndex} has ${content.points.length} points; expected ${Math.max(0, expectedCount)}`;
      throw new ApiError('invalid_input', message);
    }
    if (isComplete) return false;

    await tx
      .insert(trackChunks)
      .values({ ...key, chunkIndex, content })
      .onConflictDoNothing();
    const storedCount = await tx.$count(trackChunks, matchTripKey(trackChunks, key));
    if (storedCount * TRACK_CHUNK_POINT_COUNT < pointCount) return false;
    await tx.update(trips).set({ isComplete: true }).where(matchTrip(key));
    return true;
  });
}

export async function getTrackChunk(context: ServerContext, key: TripKey, chunkIndex: number): Promise<TrackChunk> {
  await chunkLimit.consumeQuota(context, key.ownerId);
  const [row] = await context.db
    .select({ content: trackChunks.content })
    .from(trackChunks)
    .where(and(matchTripKey(trackChunks, key), eq(trackChunks.chunkIndex, chunkIndex)));
  if (!row) throw new ApiError('not_found', `tripId=${key.tripId} chunkIndex=${chunkIndex} is unknown`);
  return row.content;
}

/** Returns no segments if the trip has been deleted. */
export async function loadTrack({ db }: ServerContext, key: TripKey): Promise<TrackPoint[][]> {
  const rows = await db
    .select({ content: trackChunks.content })
    .from(trackChunks)
    .where(matchTripKey(trackChunks, key))
    .orderBy(trackChunks.chunkIndex);
  return decodeTrackChunks(rows.map(({ content }) => content));
}

/** A device that returns later still holds the track, and uploads it again. */
export async function deleteUnfinishedUploads({ db, clock }: ServerContext): Promise<void> {
  const cutoffTime = subDays(clock.getTime(), UNFINISHED_UPLOAD_LIFETIME_DAYS);
  await db.delete(trips).where(and(not(trips.isComplete), lt(trips.createdAt, cutoffTime)));
}
