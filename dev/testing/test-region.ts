import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, symlink } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';

import type { Region } from '@waypact/core';
import { openDatabase } from '@waypact/server/db/client';
import { buildRegion } from '@waypact/server/geo/import/build-region';
import { activateRegion } from '@waypact/server/geo/import/import-region';
import { getRegionsDirectory } from '@waypact/server/geo/region-files';

import { writeDemoExtract } from '../server/demo-region/ensure-region';
import { computeSourceHash } from '../server/demo-region/source-hash';

/** Builds a region once per source hash. Test servers share the result, and with it the tile cache. */
async function ensureRegionFiles(extractPath?: string): Promise<string> {
  const cachedDirectory = path.join(tmpdir(), `waypact-region-${userInfo().uid}-${computeSourceHash(extractPath)}`);
  if (existsSync(cachedDirectory)) return cachedDirectory;

  const workDirectory = await mkdtemp(`${cachedDirectory}-`);
  try {
    const builtDirectory = path.join(workDirectory, 'region');
    await buildRegion(extractPath ?? (await writeDemoExtract(workDirectory)), builtDirectory);
    await rename(builtDirectory, cachedDirectory).catch((error: unknown) => {
      // Another test process may have finished the same build first.
      if (!existsSync(cachedDirectory)) throw error;
    });
    return cachedDirectory;
  } finally {
    await rm(workDirectory, { recursive: true });
  }
}

/** Gives a test environment the region of `extractPath`, or else the demo region. */
export async function installTestRegion(
  settings: { DATABASE_URL: string; DATA_DIRECTORY: string },
  extractPath?: string,
): Promise<Region> {
  const regionDirectory = path.join(getRegionsDirectory(settings.DATA_DIRECTORY), randomUUID());
  await mkdir(path.dirname(regionDirectory), { recursive: true });
  await symlink(await ensureRegionFiles(extractPath), regionDirectory);
  const db = await openDatabase(settings.DATABASE_URL);
  return activateRegion(db, regionDirectory).finally(() => db.$client.end());
}
