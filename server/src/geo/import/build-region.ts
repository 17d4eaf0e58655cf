import { mkdir, rm, writeFile } from 'node:fs/promises';

import { type Bounds, getBoundsCenter, type Region } from '@waypact/core';

import { projectBounds, unprojectPoint } from '../projection';
import { getRegionPath } from '../region-files';
import { createTileRenderer } from '../tiles/renderer';
import { openExtract } from './extract';
import { FeatureConverter } from './feature-converter';
import { computeExtent } from './geometry';
import { readOsmFeatures } from './osm-reader';
import { buildRoutingGraph } from './routing-graph';
import { predictTileSizes } from './tile-size-model';

const FEATURES_PER_PROGRESS_REPORT = 100_000;
/** In projected units. Keeps the houses along the outermost roads. */
const ROAD_EXTENT_MARGIN = 500;

export type ProgressListener = (message: string) => void;
export type RegionManifest = Pick<Region, 'bounds' | 'center'>;

async function measureRoadBounds(extractPath: string): Promise<Bounds> {
  const extent = computeExtent([]);
  for await (const { tags, line } of readOsmFeatures(extractPath, 'line'))
    if (tags.highway) computeExtent(line, extent);
  const southWest = unprojectPoint([extent[0] - ROAD_EXTENT_MARGIN, extent[1] - ROAD_EXTENT_MARGIN]);
  const northEast = unprojectPoint([extent[2] + ROAD_EXTENT_MARGIN, extent[3] + ROAD_EXTENT_MARGIN]);
  return {
    north: northEast.lat,
    south: southWest.lat,
    east: Math.min(180, northEast.lon),
    west: Math.max(-180, southWest.lon),
  };
}

/** Writes all files of a region into `regionDirectory`, the manifest last. Does not use the database. */
export async function buildRegion(
  sourcePath: string,
  regionDirectory: string,
  onProgress?: ProgressListener,
): Promise<void> {
  const temporaryDirectory = getRegionPath(regionDirectory, 'temporaryFiles');
  for (const entry of ['temporaryFiles', 'layers', 'routingGraph'] as const)
    await mkdir(getRegionPath(regionDirectory, entry), { recursive: true });
  const extract = await openExtract(sourcePath, temporaryDirectory);

  onProgress?.('Building the routing graph');
  await buildRoutingGraph(extract.filePath, regionDirectory);

  const bounds = extract.bounds ?? (await measureRoadBounds(extract.filePath));
  const converter = new FeatureConverter(regionDirectory, projectBounds(bounds));
  for (const shape of ['point', 'line', 'area'] as const) {
    onProgress?.(`Reading ${shape}s`);
    let featureCount = 0;
    for await (const feature of readOsmFeatures(extract.filePath, shape)) {
      converter.addFeature(feature);
      if (++featureCount % FEATURES_PER_PROGRESS_REPORT === 0)
        onProgress?.(`Reading ${shape}s: ${featureCount.toLocaleString('en')}`);
    }
  }

  onProgress?.('Indexing map layers and addresses');
  await converter.finishFiles();

  onProgress?.('Rendering sample tiles');
  const tileSizes = await predictTileSizes(converter.layers.detailGrid, createTileRenderer(regionDirectory));
  await writeFile(getRegionPath(regionDirectory, 'tileSizes'), JSON.stringify(tileSizes));

  await rm(temporaryDirectory, { recursive: true });
  const centerPoint = converter.places.localities.getMainSettlementPoint();
  const manifest: RegionManifest = {
    bounds,
    center: centerPoint ? unprojectPoint(centerPoint) : getBoundsCenter(bounds),
  };
  await writeFile(getRegionPath(regionDirectory, 'manifest'), JSON.stringify(manifest));
}
