import { type Coordinates, EARTH_RADIUS_M, RADIANS_PER_DEGREE } from '@waypact/core';
import type { Extent, Point } from '@waypact/server/geo/projection';

// The demo region is fictional. It is laid out in metres east and north of its town square.

const ORIGIN = { lat: 47.1, lon: 9.5 };
const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export const REGION_EXTENT: Extent = [-9000, -9000, 12_000, 11_000];

export function convertToCoordinates([eastM, northM]: Point): Coordinates {
  return {
    lat: Number((ORIGIN.lat + northM / METERS_PER_DEGREE).toFixed(7)),
    lon: Number((ORIGIN.lon + eastM / METERS_PER_DEGREE / Math.cos(ORIGIN.lat * RADIANS_PER_DEGREE)).toFixed(7)),
  };
}

/** Parses `x,y x,y …`, the notation of an SVG polyline. */
export function parsePoints(text: string): Point[] {
  return text
    .trim()
    .split(/\s+/)
    .map((pair) => pair.split(',').map(Number) as Point);
}
