import { type Coordinates, fitTrackFrame, type FrameTile, MAX_OFFLINE_ZOOM, type TrackFrame } from '@waypact/core';

import { fetchTile, getTilePath } from '@/api/tiles';
import type { Account } from '@/sync/account';

export interface StaticMap {
  frame: TrackFrame;
  /** The tiles of `frame` that are available. */
  tiles: (FrameTile & { png: ArrayBuffer })[];
}

const SERVER_TIMEOUT_MS = 15_000;

async function loadFrame(
  frame: TrackFrame,
  loadTile: (tile: FrameTile) => Promise<ArrayBuffer | undefined>,
): Promise<StaticMap> {
  const pngs = await Promise.all(frame.tiles.map(loadTile));
  return { frame, tiles: frame.tiles.flatMap((tile, index) => (pngs[index] ? { ...tile, png: pngs[index] } : [])) };
}

/** Loads the map around `points` from the server, or else from the offline areas. Never rejects. */
export async function loadStaticMap(
  { api, services, userId }: Account,
  points: Coordinates[],
  regionId: string | undefined,
): Promise<StaticMap> {
  function loadOfflineMap(): Promise<StaticMap> {
    const tileStore = services.openTileStore(userId);
    return loadFrame(fitTrackFrame(points, MAX_OFFLINE_ZOOM), (tile) =>
      tileStore.readTile(tile).catch(() => undefined),
    );
  }

  if (regionId === undefined) return loadOfflineMap();
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), SERVER_TIMEOUT_MS);
  return loadFrame(fitTrackFrame(points), (tile) =>
    fetchTile(api, getTilePath('light', regionId, tile), abortController.signal),
  )
    .catch(loadOfflineMap)
    .finally(() => clearTimeout(timer));
}
