import { SphericalMercator } from '@mapbox/sphericalmercator';

import type { Bounds } from '../schemas/geo';

/** Tiles follow the XYZ scheme at twice the density: each is drawn 256 points wide. */
export const TILE_SIZE_PX = 512;
export const MAX_TILE_ZOOM = 19;
/** An offline area holds every zoom from 0 to this one. */
export const MAX_OFFLINE_ZOOM = 15;
export const MAX_OFFLINE_AREA_KM2 = 2500;

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** Inclusive at both ends. */
export interface TileRange {
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

const mercator = new SphericalMercator({ size: TILE_SIZE_PX });

/** Returns the tiles of zoom `z` that `bounds` touch: two ranges across the antimeridian, otherwise one. */
export function getTileRanges(bounds: Bounds, z: number): TileRange[] {
  const { north, south, east, west } = bounds;
  if (west > east) {
    const ranges = [...getTileRanges({ ...bounds, east: 180 }, z), ...getTileRanges({ ...bounds, west: -180 }, z)];
    return ranges[1]!.maxX < ranges[0]!.minX ? ranges : [{ ...ranges[0]!, minX: 0 }];
  }
  const { minX, maxX, minY, maxY } = mercator.xyz([west, south, east, north], z);
  const clampIndex = (index: number): number => Math.max(0, Math.min(2 ** z - 1, index));
  return [{ minX: clampIndex(minX), maxX: clampIndex(maxX), minY: clampIndex(minY), maxY: clampIndex(maxY) }];
}

/** Yields the tiles of an offline area, lowest zoom first. */
export function* iterateTiles(bounds: Bounds): Generator<TileAddress> {
  for (let z = 0; z <= MAX_OFFLINE_ZOOM; z++) {
    for (const { minX, maxX, minY, maxY } of getTileRanges(bounds, z)) {
      for (let x = minX; x <= maxX; x++) for (let y = minY; y <= maxY; y++) yield { z, x, y };
    }
  }
}

/** Whether `bounds` touch `tile`. Agrees with `iterateTiles`. */
export function containsTile(bounds: Bounds, { z, x, y }: TileAddress): boolean {
  return getTileRanges(bounds, z).some(
    ({ minX, maxX, minY, maxY }) => x >= minX && x <= maxX && y >= minY && y <= maxY,
  );
}
