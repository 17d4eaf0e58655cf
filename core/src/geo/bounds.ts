import type { Coordinates } from '../schemas/common';
import type { Bounds } from '../schemas/geo';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, wrapLongitude } from './distance';

/** Degrees from `fromLon` eastwards to `toLon`, in [0, 360]. */
function getEastwardOffset(fromLon: number, toLon: number): number {
  return toLon >= fromLon ? toLon - fromLon : toLon - fromLon + 360;
}

export function getLongitudeSpan({ west, east }: Bounds): number {
  return getEastwardOffset(west, east);
}

/** Returns the narrowest bounds around `points`, or undefined if there are none. */
export function computeBounds(points: readonly Coordinates[]): Bounds | undefined {
  if (points.length === 0) return undefined;
  const longitudes = Float64Array.from(points, (point) => point.lon).sort();
  const bounds = { north: -90, south: 90, west: longitudes[0]!, east: longitudes[longitudes.length - 1]! };
  for (const { lat } of points) {
    bounds.north = Math.max(bounds.north, lat);
    bounds.south = Math.min(bounds.south, lat);
  }
  // The bounds are the complement of the widest gap between neighbouring longitudes.
  let widestGap = 360 - getLongitudeSpan(bounds);
  for (let index = 1; index < longitudes.length; index++) {
    const gap = longitudes[index]! - longitudes[index - 1]!;
    if (gap <= widestGap) continue;
    widestGap = gap;
    bounds.west = longitudes[index]!;
    bounds.east = longitudes[index - 1]!;
  }
  return bounds;
}

export function getBoundsCenter(bounds: Bounds): Coordinates {
  return { lat: (bounds.north + bounds.south) / 2, lon: wrapLongitude(bounds.west + getLongitudeSpan(bounds) / 2) };
}

/** Area on the sphere. */
export function computeAreaKm2(bounds: Bounds): number {
  const sineDifference = Math.sin(bounds.north * RADIANS_PER_DEGREE) - Math.sin(bounds.south * RADIANS_PER_DEGREE);
  return (EARTH_RADIUS_M / 1000) ** 2 * getLongitudeSpan(bounds) * RADIANS_PER_DEGREE * sineDifference;
}

function containsLongitude(bounds: Bounds, lon: number): boolean {
  return getEastwardOffset(bounds.west, lon) <= getLongitudeSpan(bounds);
}

export function containsPoint(bounds: Bounds, { lat, lon }: Coordinates): boolean {
  return lat >= bounds.south && lat <= bounds.north && containsLongitude(bounds, lon);
}

/** Returns the overlap, or undefined if it has no area. Of two separate overlaps around the globe, returns one. */
export function intersectBounds(first: Bounds, second: Bounds): Bounds | undefined {
  const north = Math.min(first.north, second.north);
  const south = Math.max(first.south, second.south);
  const west = containsLongitude(first, second.west) ? second.west : first.west;
  const east = getEastwardOffset(west, first.east) < getEastwardOffset(west, second.east) ? first.east : second.east;
  return north > south && west !== east && containsLongitude(second, west) ? { north, south, east, west } : undefined;
}
