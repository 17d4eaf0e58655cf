import { randomUUID } from 'node:crypto';
import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { idSchema, type Region } from '@waypact/core';

import { ConfigurationError } from '../../config';
import type { Database } from '../../db/client';
import { acquireImportLock, readRegion, replaceRegion } from '../../db/regions';
import { getRegionPath, getRegionsDirectory, REGION_REFRESH_INTERVAL_MS } from '../region-files';
import { readLines } from './buffered-file';
import { buildRegion, type ProgressListener, type RegionManifest } from './build-region';

/** Loads a built region into the database, which makes it the one that servers use. Its ID is the directory's name. */
export async function activateRegion(db: Database, regionDirectory: string): Promise<Region> {
  const manifest: RegionManifest = JSON.parse(await readFile(getRegionPath(regionDirectory, 'manifest'), 'utf8'));
  const region = { ...manifest, id: path.basename(regionDirectory), importedAt: new Date().toISOString() };
  await replaceRegion(db, region, {
    places: readLines(getRegionPath(regionDirectory, 'places')),
    addressPoints: readLines(getRegionPath(regionDirectory, 'addressPoints')),
  });
  return region;
}

/** Deletes the files of replaced regions and of failed or interrupted imports. */
async function deleteInactiveRegions(db: Database, regionsDirectory: string): Promise<void> {
  const activeRegion = await readRegion(db);
  for (const name of await readdir(regionsDirectory).catch(() => [])) {
    if (name !== activeRegion?.id && idSchema.safeParse(name).success)
      await rm(path.join(regionsDirectory, name), { recursive: true, force: true, maxRetries: 3 });
  }
}

/** Replaces the region with the extract at `sourcePath`. On any failure the previous region stays in use. */
export async function importRegion(
  db: Database,
  dataDirectory: string,
  sourcePath: string,
  onProgress?: ProgressListener,
): Promise<Region> {
  const releaseLock = await acquireImportLock(db);
  if (!releaseLock) throw new ConfigurationError('Another import into this database is running.');
  const regionsDirectory = getRegionsDirectory(dataDirectory);
  try {
    const previousRegion = await readRegion(db);
    const regionDirectory = path.join(regionsDirectory, randomUUID());
    await buildRegion(sourcePath, regionDirectory, onProgress);
    onProgress?.('Loading the search index');
    const region = await activateRegion(db, regionDirectory);
    for (const entry of ['places', 'addressPoints'] as const) await rm(getRegionPath(regionDirectory, entry));
    if (previousRegion) {
      onProgress?.('Waiting for running servers to switch');
      await setTimeout(2 * REGION_REFRESH_INTERVAL_MS);
    }
    return region;
  } finally {
    await deleteInactiveRegions(db, regionsDirectory).finally(releaseLock);
  }
}
