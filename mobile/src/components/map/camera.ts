import {
  computeBounds,
  type Coordinates,
  getBoundsCenter,
  getLongitudeSpan,
  RADIANS_PER_DEGREE,
  wrapLongitude,
} from '@waypact/core';

import type { MapCamera, MapCanvasHandle, MapInsets, MapSize, MapViewport } from './types';

export const STREET_ZOOM = 16;
export const TILE_SIZE_POINTS = 256;
export const CAMERA_ANIMATION_MS = 450;
/** Keeps a marker at the edge of the fitted points, and its label, in view. */
const FIT_PADDING = 52;
const MIN_FREE_LENGTH = 48;
const MAX_MERCATOR_LATITUDE = 85.05;
const ZOOM_SAMPLE_POINTS = 64;

/** The Mercator ordinate, in degrees of longitude. */
export function projectLatitude(lat: number): number {
  const clampedLat = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  return Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function unprojectLatitude(ordinate: number): number {
  return Math.atan(Math.sinh(ordinate * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function computeZoom(degreesPerPoint: number): number {
  return Math.log2(360 / TILE_SIZE_POINTS / degreesPerPoint);
}

export function getFreeSize({ width, height }: MapSize, { top, right, bottom, left }: Required<MapInsets>): MapSize {
  return {
    width: Math.max(MIN_FREE_LENGTH, width - left - right),
    height: Math.max(MIN_FREE_LENGTH, height - top - bottom),
  };
}

/** `camera.fitPoints` must not be empty. */
export function resolveCamera(camera: MapCamera, freeSize: MapSize): { center: Coordinates; zoom?: number } {
  if ('center' in camera) return { center: camera.center, zoom: camera.zoom };
  const bounds = computeBounds(camera.fitPoints)!;
  const [northOrdinate, southOrdinate] = [projectLatitude(bounds.north), projectLatitude(bounds.south)];
  const getPaddedLength = (length: number): number => Math.max(length / 2, length - 2 * FIT_PADDING);
  const degreesPerPoint = Math.max(
    getLongitudeSpan(bounds) / getPaddedLength(freeSize.width),
    (northOrdinate - southOrdinate) / getPaddedLength(freeSize.height),
  );
  return {
    center: { lat: unprojectLatitude((northOrdinate + southOrdinate) / 2), lon: getBoundsCenter(bounds).lon },
    zoom: Math.min(STREET_ZOOM, computeZoom(degreesPerPoint)),
  };
}

/** Derived from screen points, because the map libraries disagree on zoom and on what their padding excludes. */
export async function measureViewport(
  getCoordinatesAt: MapCanvasHandle['getCoordinatesAt'],
  size: MapSize,
  insets: Required<MapInsets>,
): Promise<MapViewport> {
  const { width, height } = getFreeSize(size, insets);
  const getCoordinatesAtOffset = (x: number, y: number): Promise<Coordinates> =>
    getCoordinatesAt({ x: insets.left + x, y: insets.top + y });
  const [northWest, southEast, center, sample] = await Promise.all([
    getCoordinatesAtOffset(0, 0),
    getCoordinatesAtOffset(width, height),
    getCoordinatesAtOffset(width / 2, height / 2),
    getCoordinatesAtOffset(width / 2 + ZOOM_SAMPLE_POINTS, height / 2),
  ]);
  const degreesPerPoint = wrapLongitude(sample.lon - center.lon) / ZOOM_SAMPLE_POINTS;
  const [west, east] = degreesPerPoint * width >= 360 ? [-180, 180] : [northWest.lon, southEast.lon];
  return {
    center,
    zoom: computeZoom(degreesPerPoint),
    bounds: { north: northWest.lat, south: southEast.lat, west, east },
  };
}
