import {
  decodeTrackChunks,
  encodeTrackChunks,
  listChunkIndexes,
  type TrackChunk,
  type TrackPoint,
  type TrackSegments,
  type TripSummary,
  type TripUpload,
} from '@waypact/core';
import PQueue from 'p-queue';

import type { StorageWrites } from '@/platform/storage/types';

import { type Account, CACHE_KEY_PREFIX } from '../account';

/** Enough for one chunk at 20 kbit/s. */
const CHUNK_TIMEOUT_MS = 60_000;
const DOWNLOAD_CONCURRENCY = 3;

function getTrackPrefix(tripId: string): string {
  return `trips/tracks/${tripId}/`;
}

/** The writes that store a track which the server does not have yet. */
export function createTrackWrites(tripId: string, segments: TrackSegments): StorageWrites {
  const chunks = [...encodeTrackChunks(segments)];
  return Object.fromEntries(chunks.map((chunk, chunkIndex) => [getTrackPrefix(tripId) + chunkIndex, chunk]));
}

/** The writes that undo `createTrackWrites`. */
export function createTrackDeletions({ id, pointCount }: TripSummary): StorageWrites {
  return Object.fromEntries(listChunkIndexes(pointCount).map((index) => [getTrackPrefix(id) + index, undefined]));
}

export function deleteCachedTrack({ storage }: Account, tripId: string): Promise<void> {
  return storage.deletePrefix(CACHE_KEY_PREFIX + getTrackPrefix(tripId));
}

/** Sends the chunks that the server lacks, then copies the track to the cache. Stops if the trip is deleted. */
export async function uploadTrack({ api, storage }: Account, trip: TripSummary): Promise<void> {
  const { missingChunkIndexes } = (await api.post<TripUpload>('/trips', trip)).data;
  for (const chunkIndex of missingChunkIndexes) {
    const chunk = await storage.getValue<TrackChunk>(getTrackPrefix(trip.id) + chunkIndex);
    if (!chunk) return;
    await api.put(`/trips/${trip.id}/chunks/${chunkIndex}`, chunk, { timeout: CHUNK_TIMEOUT_MS });
  }
  for (const chunkIndex of listChunkIndexes(trip.pointCount)) {
    const key = getTrackPrefix(trip.id) + chunkIndex;
    await storage.writeValues({ [CACHE_KEY_PREFIX + key]: await storage.getValue(key) });
  }
}

/** Reads the track from the device, and downloads the chunks that are not there. */
export async function loadTrack(
  { api, storage }: Account,
  { id, pointCount }: TripSummary,
  signal?: AbortSignal,
): Promise<TrackPoint[][]> {
  async function loadChunk(chunkIndex: number): Promise<TrackChunk> {
    const key = getTrackPrefix(id) + chunkIndex;
    // In this order, because an upload that finishes between the reads moves the chunk to the cache.
    const storedChunk =
      (await storage.getValue<TrackChunk>(key)) ?? (await storage.getValue<TrackChunk>(CACHE_KEY_PREFIX + key));
    if (storedChunk) return storedChunk;
    const path = `/trips/${id}/chunks/${chunkIndex}`;
    const { data: chunk } = await api.get<TrackChunk>(path, { timeout: CHUNK_TIMEOUT_MS, signal });
    await storage.writeValues({ [CACHE_KEY_PREFIX + key]: chunk });
    return chunk;
  }

  const queue = new PQueue({ concurrency: DOWNLOAD_CONCURRENCY });
  const tasks = listChunkIndexes(pointCount).map((chunkIndex) => () => loadChunk(chunkIndex));
  return decodeTrackChunks(await queue.addAll(tasks).finally(() => queue.clear()));
}
