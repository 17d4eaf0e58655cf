import { addProtocol, AJAXError } from 'maplibre-gl';

import { fetchTile } from '@/api/tiles';
import type { Account } from '@/sync/account';
import { offlineAreaModule } from '@/sync/offline-maps/offline-area-module';

/** Followed by a path under `/api`. */
export const SERVER_TILE_URL_PREFIX = 'server-tile://';
export const OFFLINE_TILE_URL_TEMPLATE = 'offline-tile://{z}/{x}/{y}';

export function registerTileProtocols(account: Account): void {
  // The API client adds a timeout and `Retry-After`, and checks the connection when a tile gets no answer.
  addProtocol('server-tile', async ({ url }, { signal }) => {
    try {
      return { data: await fetchTile(account.api, url.slice(SERVER_TILE_URL_PREFIX.length), signal) };
    } catch {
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
