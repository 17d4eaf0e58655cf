import type { Coordinates } from '../schemas/common';

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Haversine distance. */
export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE) * longitudeTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Wraps `lon` into [-180, 180). */
export function wrapLongitude(lon: number): number {
  return lon >= -180 && lon < 180 ? lon : lon - 360 * Math.floor((lon + 180) / 360);
}

/** Interpolates linearly, in the shorter direction around the globe. */
export function interpolateCoordinates(from: Coordinates, to: Coordinates, fraction: number): Coordinates {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: wrapLongitude(from.lon + wrapLongitude(to.lon - from.lon) * fraction),
  };
}

export interface SegmentProjection {
  /** Position of the nearest point on the segment: 0 at its start, 1 at its end. */
  fraction: number;
  distanceM: number;
}

/** Projects `point` onto a segment in a local equirectangular plane, which is accurate up to tens of kilometres. */
export function projectOntoSegment(point: Coordinates, start: Coordinates, end: Coordinates): SegmentProjection {
  const longitudeScale = Math.cos(point.lat * RADIANS_PER_DEGREE);
  const segmentX = wrapLongitude(end.lon - start.lon) * longitudeScale;
  const segmentY = end.lat - start.lat;
  const dotProduct =
    wrapLongitude(point.lon - start.lon) * longitudeScale * segmentX + (point.lat - start.lat) * segmentY;
  const squaredLength = segmentX ** 2 + segmentY ** 2;
  const fraction = squaredLength === 0 ? 0 : Math.min(1, Math.max(0, dotProduct / squaredLength));
  return { fraction, distanceM: computeDistanceM(point, interpolateCoordinates(start, end, fraction)) };
}
