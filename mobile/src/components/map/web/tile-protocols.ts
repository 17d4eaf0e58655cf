import { addProtocol, AJAXError, config } from 'maplibre-gl';
import PQueue from 'p-queue';

import { fetchTile } from '@/api/tiles';
import type { Account } from '@/sync/account';
import { offlineAreaModule } from '@/sync/offline-maps/offline-area-module';

/** Followed by a path under `/api`. */
export const SERVER_TILE_URL_PREFIX = 'server-tile://';
export const OFFLINE_TILE_URL_TEMPLATE = 'offline-tile://{z}/{x}/{y}';

// maplibre-gl has one queue for all sources, in which unanswered requests would hold back the downloaded tiles.
config.MAX_PARALLEL_IMAGE_REQUESTS = config.MAX_PARALLEL_IMAGE_REQUESTS_PER_FRAME = Infinity;
/** Leaves one of a browser's six connections for saves and alerts. */
const serverTileQueue = new PQueue({ concurrency: 5 });
let tileFailureCount = 0;

/** The number of server tiles that have failed to load since the page opened. */
export function getTileFailureCount(): number {
  return tileFailureCount;
}

export function registerTileProtocols(account: Account): void {
  // The API client adds a timeout and `Retry-After`, and checks the connection when a tile gets no answer.
  addProtocol('server-tile', async ({ url }, { signal }) => {
    try {
      const path = url.slice(SERVER_TILE_URL_PREFIX.length);
      return { data: await serverTileQueue.add(() => fetchTile(account.api, path, signal), { signal }) };
    } catch {
      if (!signal.aborted) tileFailureCount++;
      // For a 404, maplibre-gl logs nothing and shows a tile of a lower zoom.
      throw new AJAXError(404, 'tile is unavailable', url, new Blob());
    }
  });

  addProtocol('offline-tile', async ({ url }) => {
    const [z, x, y] = url.match(/\d+/g)!.map(Number) as [number, number, number];
    // An empty body draws as a transparent tile.
    return { data: (await account.getModule(offlineAreaModule).tileStore.readTile({ z, x, y })) ?? new ArrayBuffer(0) };
  });
}
