import { type Bounds, iterateTiles, type TileAddress } from '@waypact/core';
import type { AxiosInstance } from 'axios';

import { hasErrorCode } from '@/api/client';
import { waitForDelay } from '@/api/retries';
import { fetchTile, getTilePath } from '@/api/tiles';
import type { TileStore } from '@/platform/tiles/types';

export type DownloadFailure = 'network' | 'server' | 'storage-full' | 'total-limit';

export interface DownloadProgress {
  storedTileCount: number;
  sizeBytes: number;
}

interface DownloadOptions {
  api: AxiosInstance;
  tileStore: TileStore;
  area: Bounds & { regionId: string };
  /** The size at which all areas together would reach their limit. */
  getMaxSizeBytes(): number;
  onProgress(progress: DownloadProgress): Promise<void>;
  signal: AbortSignal;
}

/** Left free for recordings and queued writes. */
export const RESERVED_DISK_BYTES = 50_000_000;
/** Leaves two of a browser's six connections for saves and alerts. */
const WORKER_COUNT = 4;
const NETWORK_RETRY_DELAYS_MS = [500, 1500];
const PROGRESS_INTERVAL_MS = 250;

/** Stores every tile of `area` that `tileStore` lacks, so a repeated call continues where the last one stopped. */
export async function downloadAreaTiles({
  api,
  tileStore,
  area,
  getMaxSizeBytes,
  onProgress,
  signal: cancelSignal,
}: DownloadOptions): Promise<DownloadProgress & { failure?: DownloadFailure }> {
  const tiles = iterateTiles(area);
  const progress = { storedTileCount: 0, sizeBytes: 0 };
  const abortController = new AbortController();
  const { signal } = abortController;
  let failure: DownloadFailure | undefined;
  let nextProgressTime = 0;

  function stopDownload(reason?: DownloadFailure): undefined {
    if (!signal.aborted) failure = reason;
    abortController.abort();
  }

  async function requestTile(tile: TileAddress, retryCount = 0): Promise<ArrayBuffer | undefined> {
    try {
      return await fetchTile(api, getTilePath('light', area.regionId, tile), signal);
    } catch (error) {
      if (!hasErrorCode(error, 'unreachable')) return stopDownload('server');
      const delayMs = NETWORK_RETRY_DELAYS_MS[retryCount];
      if (delayMs === undefined) return stopDownload('network');
      await waitForDelay(delayMs, signal);
      return requestTile(tile, retryCount + 1);
    }
  }

  async function storeTile(tile: TileAddress): Promise<void> {
    const storedBytes = await tileStore.readTile(tile);
    const bytes = storedBytes ?? (await requestTile(tile));
    if (!bytes || signal.aborted) return;
    if (progress.sizeBytes + bytes.byteLength > getMaxSizeBytes()) return stopDownload('total-limit');
    progress.sizeBytes += bytes.byteLength;
    if (!storedBytes) await tileStore.writeTile(tile, bytes);
    progress.storedTileCount++;

    // Counting the tiles of an earlier attempt must not move the reported progress backwards.
    if (storedBytes || Date.now() < nextProgressTime) return;
    nextProgressTime = Date.now() + PROGRESS_INTERVAL_MS;
    await onProgress({ ...progress });
    if ((await tileStore.getFreeBytes()) < RESERVED_DISK_BYTES) stopDownload('storage-full');
  }

  async function runWorker(): Promise<void> {
    // The workers share the iterator, so each tile goes to one of them.
    for (const tile of tiles) {
      if (signal.aborted) return;
      await storeTile(tile).catch(() => stopDownload('storage-full'));
    }
  }

  cancelSignal.addEventListener('abort', () => stopDownload());
  if (!cancelSignal.aborted) await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  return { ...progress, failure };
}
