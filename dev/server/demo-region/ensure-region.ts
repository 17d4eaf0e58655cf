import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Region } from '@waypact/core';
import { openDatabase } from '@waypact/server/db/client';
import { readRegion } from '@waypact/server/db/regions';
import { importRegion } from '@waypact/server/geo/import/import-region';
import { getRegionsDirectory } from '@waypact/server/geo/region-files';

import { generateDemoRegion } from './generate';
import { computeSourceHash } from './source-hash';

/** Writes the demo region into `directory`, and returns the file's path. */
export async function writeDemoExtract(directory: string): Promise<string> {
  const extractPath = path.join(directory, 'demo-region.osm');
  await mkdir(directory, { recursive: true });
  await writeFile(extractPath, generateDemoRegion().serializeXml());
  return extractPath;
}

/** Imports `extractPath`, or else the demo region, unless that same source is already imported. */
export async function ensureRegion(
  settings: { DATABASE_URL: string; DATA_DIRECTORY: string },
  extractPath?: string,
): Promise<Region> {
  const getMarkerPath = ({ id }: Region): string =>
    path.join(getRegionsDirectory(settings.DATA_DIRECTORY), id, `source-${computeSourceHash(extractPath)}`);
  const db = await openDatabase(settings.DATABASE_URL);
  try {
    const currentRegion = await readRegion(db);
    if (currentRegion && existsSync(getMarkerPath(currentRegion))) return currentRegion;

    console.log(`Importing ${extractPath ?? 'the demo region'}`);
    const sourcePath = extractPath ?? (await writeDemoExtract(settings.DATA_DIRECTORY));
    const region = await importRegion(db, settings.DATA_DIRECTORY, sourcePath, (message) =>
      console.log(`  ${message}`),
    );
    await writeFile(getMarkerPath(region), '');
    return region;
  } finally {
    await db.$client.end();
  }
}
