import { readFile } from 'node:fs/promises';

import {
  type AreaEstimate,
  type Bounds,
  computeAreaKm2,
  containsTile,
  intersectBounds,
  iterateTiles,
  MAX_OFFLINE_AREA_KM2,
  TILE_SIZE_PX,
  type TileAddress,
  type TileTheme,
} from '@waypact/core';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import sharp from 'sharp';

import { defineServerState, type ServerContext } from '../context';
import { ApiError } from '../errors';
import { getRegionPath } from '../geo/region-files';
import { DiskCache } from '../geo/tiles/disk-cache';
import { createTileRenderer } from '../geo/tiles/renderer';
import { getTileKey, type TileSizes } from '../geo/tiles/tile-sizes';
import { defineRateLimit } from './rate-limits';
import { defineRegionState, getRegion } from './region';
import { defineWorkQueue } from './work-queue';

const BYTES_PER_MB = 1024 * 1024;
const MEMORY_CACHE_BYTES = 16 * BYTES_PER_MB;

/** Per client address. The largest offline area has about 5,000 tiles at middle latitudes. */
export const tileRequestLimit = defineRateLimit({ name: 'tiles', maxCount: 1500, windowSec: 10, store: 'memory' });

// Two renders and one route leave one of libuv's four threads to file reads, DNS and compression.
const runRenderTask = defineWorkQueue({ name: 'tiles', concurrency: 2, maxWaitingCount: 256 });

/** Cache writes do not delay the response, but finish before shutdown. */
const getCacheWriteQueue = defineServerState((context) => {
  const queue = new PQueue();
  context.addShutdownHandler(() => queue.onIdle());
  return queue;
});

const getTransparentTile = defineServerState(() =>
  sharp({ create: { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 4, background: 'transparent' } })
    .png({ palette: true })
    .toBuffer(),
);

const getTileLoader = defineRegionState((regionDirectory, context) => {
  const renderer = createTileRenderer(regionDirectory);
  const diskCache = new DiskCache(
    getRegionPath(regionDirectory, 'tileCache'),
    context.config.TILE_CACHE_MB * BYTES_PER_MB,
  );
  const cacheWriteQueue = getCacheWriteQueue(context);
  // Concurrent requests for one tile share one fetch.
  const memoryCache = new LRUCache<string, Buffer, () => Promise<Buffer>>({
    maxSize: MEMORY_CACHE_BYTES,
    sizeCalculation: (png) => png.length,
    ignoreFetchAbort: true,
    async fetchMethod(key, _stalePng, { context: renderTile }) {
      const cachedPng = await diskCache.readEntry(key);
      if (cachedPng?.length) return cachedPng;
      const png = await runRenderTask(context, renderTile);
      cacheWriteQueue
        .add(() => diskCache.writeEntry(key, png))
        .catch((error: unknown) => context.logger.warn({ err: error }, 'tile cache write failed'));
      return png;
    },
  });
  return (theme: TileTheme, tile: TileAddress) =>
    memoryCache.forceFetch(`${getTileKey(tile)}-${renderer.getStyleVersion(theme, tile.z)}.png`, {
      context: () => renderer.renderTile(theme, tile),
    });
});

/** Returns a PNG, which is transparent outside the region. */
export async function getTile(context: ServerContext, theme: TileTheme, tile: TileAddress): Promise<Buffer> {
  const region = await getRegion(context);
  if (!containsTile(region.bounds, tile)) return getTransparentTile(context);
  const loadTile = await getTileLoader(context, region);
  return loadTile(theme, tile);
}

const getTileSizes = defineRegionState<TileSizes>(async (regionDirectory) =>
  JSON.parse(await readFile(getRegionPath(regionDirectory, 'tileSizes'), 'utf8')),
);

export async function estimateOfflineArea(context: ServerContext, area: Bounds): Promise<AreaEstimate> {
  const region = await getRegion(context);
  const areaKm2 = computeAreaKm2(area);
  if (areaKm2 <= 0 || areaKm2 > MAX_OFFLINE_AREA_KM2)
    throw new ApiError(
      'invalid_input',
      `areaKm2=${Math.ceil(areaKm2)} must be above 0 and at most ${MAX_OFFLINE_AREA_KM2}`,
    );
  const coveredBounds = intersectBounds(area, region.bounds);
  if (!coveredBounds) throw new ApiError('outside_coverage', 'area does not overlap the region');

  const { blankTileBytes, bytesByTileKey } = await getTileSizes(context, region);
  const estimate = { tileCount: 0, sizeBytes: 0 };
  for (const tile of iterateTiles(coveredBounds)) {
    estimate.tileCount++;
    estimate.sizeBytes += bytesByTileKey[getTileKey(tile)] ?? blankTileBytes;
  }
  return estimate;
}
