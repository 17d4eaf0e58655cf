import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Region } from '@waypact/core';
import { LRUCache } from 'lru-cache';

import { defineServerState, type ServerContext } from '../context';
import { readRegion } from '../db/regions';
import { ApiError } from '../errors';
import { getRegionPath, getRegionsDirectory, REGION_REFRESH_INTERVAL_MS } from '../geo/region-files';

const getRegionCache = defineServerState(
  ({ db }) =>
    new LRUCache<'region', Region>({
      max: 1,
      ttl: REGION_REFRESH_INTERVAL_MS,
      async fetchMethod() {
        const region = await readRegion(db);
        if (!region) throw new ApiError('map_data_missing', 'no region is imported; run npm run geo:import');
        return region;
      },
    }),
);

/** Throws `map_data_missing` until a region is imported. */
export function getRegion(context: ServerContext): Promise<Region> {
  return getRegionCache(context).forceFetch('region');
}

/** Declares state that is created from the region's files on first use, and again after each import. */
export function defineRegionState<State extends object>(
  createState: (regionDirectory: string, context: ServerContext) => State | Promise<State>,
): (context: ServerContext, region: Region) => Promise<State> {
  const getStateCache = defineServerState(
    (context) =>
      new LRUCache<string, State>({
        max: 1,
        // Requests that began before an import still receive the state that they wait for.
        ignoreFetchAbort: true,
        async fetchMethod(regionId) {
          const regionDirectory = path.join(getRegionsDirectory(context.config.DATA_DIRECTORY), regionId);
          if (!existsSync(getRegionPath(regionDirectory, 'manifest')))
            throw new ApiError('map_data_missing', `DATA_DIRECTORY has no files for regionId=${regionId}`);
          return createState(regionDirectory, context);
        },
      }),
  );
  return (context, region) => getStateCache(context).forceFetch(region.id);
}
