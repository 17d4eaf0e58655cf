import path from 'node:path';

/** A running server notices a new import within this time. */
export const REGION_REFRESH_INTERVAL_MS = 1000;

/** The parent of one directory per import, each named by its region ID. */
export function getRegionsDirectory(dataDirectory: string): string {
  return path.join(dataDirectory, 'regions');
}

const REGION_FILE_NAMES = {
  manifest: 'manifest.json',
  layers: 'layers',
  routingGraph: 'routing',
  places: 'places.ndjson',
  addressPoints: 'address-points.ndjson',
  tileSizes: 'tile-sizes.json',
  tileCache: 'tile-cache',
  temporaryFiles: 'temporary',
};

export function getRegionPath(regionDirectory: string, entry: keyof typeof REGION_FILE_NAMES): string {
  return path.join(regionDirectory, REGION_FILE_NAMES[entry]);
}
