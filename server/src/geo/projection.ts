import { SphericalMercator } from '@mapbox/sphericalmercator';
import { type Bounds, type Coordinates, RADIANS_PER_DEGREE, type TileAddress } from '@waypact/core';

/** Web Mercator (EPSG:3857) coordinates. One unit is a metre at the equator. */
export type Point = [x: number, y: number];
export type Extent = [minX: number, minY: number, maxX: number, maxY: number];

export const WORLD_WIDTH = 2 * Math.PI * 6_378_137;
/** The tile width in style units. Tiles are rendered at a multiple of it. */
export const TILE_SIZE_POINTS = 256;

const mercator = new SphericalMercator();

export function projectCoordinates({ lat, lon }: Coordinates): Point {
  return mercator.forward([lon, lat]);
}

export function unprojectPoint(point: Point): Coordinates {
  const [lon, lat] = mercator.inverse(point);
  return { lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)) };
}

export function projectBounds({ north, south, east, west }: Bounds): Extent {
  return mercator.convert([west, south, east, north], '900913');
}

export function getTileExtent({ z, x, y }: TileAddress): Extent {
  return mercator.bbox(x, y, z, false, '900913');
}

/** Projected units per style point at `zoom`. */
export function getResolution(zoom: number): number {
  return WORLD_WIDTH / TILE_SIZE_POINTS / 2 ** zoom;
}

export function getMetersPerUnit({ lat }: Coordinates): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}
