import { MAX_OFFLINE_ZOOM, type TileAddress } from '@waypact/core';

import { getResolution, type Point, WORLD_WIDTH } from '../projection';
import type { LayerProperties } from '../tiles/layers';
import type { TileRenderer } from '../tiles/renderer';
import { getTileKey, type TileSizes } from '../tiles/tile-sizes';
import { measureLength, sampleLine } from './geometry';

// A PNG grows with the length of the antialiased edges in it. The importer sums that length per tile as its "detail",
// and renders a few tiles of each zoom to convert detail into bytes.

/** Edge length relative to that of an area's outline. */
const EDGE_WEIGHTS = { area: 1, building: 0.7, line: 2.5, namedLine: 4 };
const DETAIL_PER_CHARACTER = 60;
/** Below 1, because dense detail overlaps. */
const DETAIL_EXPONENT = 0.85;
const SAMPLE_SPACING = getResolution(MAX_OFFLINE_ZOOM) * 32;
const CALIBRATION_TILE_COUNT = 8;

interface TileDetail {
  tile: TileAddress;
  detail: number;
}

export class DetailGrid {
  readonly tilesByZoom = Array.from({ length: MAX_OFFLINE_ZOOM + 1 }, () => new Map<number, TileDetail>());

  addLabel(point: Point, { name = '', minZoom }: LayerProperties): void {
    for (let z = Math.max(0, minZoom); z <= MAX_OFFLINE_ZOOM; z++)
      this.addDetail(point, z, name.length * DETAIL_PER_CHARACTER);
  }

  addEdge(line: Point[], minZoom: number, type: keyof typeof EDGE_WEIGHTS): void {
    const points = sampleLine(line, SAMPLE_SPACING);
    const weightedLength = (measureLength(line) / points.length) * EDGE_WEIGHTS[type];
    for (let z = Math.max(0, minZoom); z <= MAX_OFFLINE_ZOOM; z++) {
      for (const point of points) this.addDetail(point, z, weightedLength / getResolution(z));
    }
  }

  private addDetail(point: Point, z: number, detail: number): void {
    const tileCount = 2 ** z;
    const x = Math.floor((0.5 + point[0] / WORLD_WIDTH) * tileCount);
    const y = Math.floor((0.5 - point[1] / WORLD_WIDTH) * tileCount);
    const entry = this.tilesByZoom[z]!.get(x * tileCount + y);
    if (entry) entry.detail += detail;
    else this.tilesByZoom[z]!.set(x * tileCount + y, { tile: { z, x, y }, detail });
  }
}

function getSizeWeight({ detail }: TileDetail): number {
  return detail ** DETAIL_EXPONENT;
}

/** Takes tiles at equal steps of cumulative weight, so that each stands for the same share of the bytes. */
function selectCalibrationTiles(tiles: TileDetail[]): TileDetail[] {
  if (tiles.length <= CALIBRATION_TILE_COUNT) return tiles;
  const step = tiles.reduce((sum, tile) => sum + getSizeWeight(tile), 0) / CALIBRATION_TILE_COUNT;
  let cumulativeWeight = 0;
  return tiles
    .toSorted((first, second) => first.detail - second.detail)
    .filter(
      (tile) => Math.round(cumulativeWeight / step) < Math.round((cumulativeWeight += getSizeWeight(tile)) / step),
    );
}

export async function predictTileSizes(grid: DetailGrid, renderer: TileRenderer): Promise<TileSizes> {
  // No region reaches the polar corner of the world.
  const blankTileBytes = (await renderer.renderTile('light', { z: MAX_OFFLINE_ZOOM, x: 0, y: 0 })).length;
  const bytesByTileKey: Record<string, number> = {};
  for (const tilesByIndex of grid.tilesByZoom) {
    const tiles = [...tilesByIndex.values()].filter(({ detail }) => detail > 0);
    let [sampleBytes, sampleWeight] = [0, 0];
    for (const sample of selectCalibrationTiles(tiles)) {
      const { length } = await renderer.renderTile('light', sample.tile);
      bytesByTileKey[getTileKey(sample.tile)] = length;
      sampleBytes += length - blankTileBytes;
      sampleWeight += getSizeWeight(sample);
    }
    for (const entry of tiles)
      bytesByTileKey[getTileKey(entry.tile)] ??=
        blankTileBytes + Math.round((getSizeWeight(entry) * sampleBytes) / sampleWeight);
  }
  return { blankTileBytes, bytesByTileKey };
}
