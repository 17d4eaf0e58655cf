import { randomUUID } from 'node:crypto';

import {
  type Coordinates,
  EARTH_RADIUS_M,
  encodeTrackChunks,
  RADIANS_PER_DEGREE,
  summarizeTrack,
  type TrackPoint,
  type TrackSegments,
  type Trip,
  type TripSummary,
} from '@waypact/core';

import type { ApiClient } from './test-users';

interface TestTrackOptions {
  pointCount?: number;
  origin?: Coordinates;
  radiusM?: number;
  startTime?: number;
  intervalMs?: number;
}

export function offsetCoordinates({ lat, lon }: Coordinates, northM: number, eastM = 0): Coordinates {
  const metersPerDegree = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
  return {
    lat: lat + northM / metersPerDegree,
    lon: lon + eastM / metersPerDegree / Math.cos(lat * RADIANS_PER_DEGREE),
  };
}

/** Returns one segment that winds most of the way around `origin`. */
export function createTestSegment({
  pointCount = 100,
  origin = { lat: 47, lon: 9 },
  radiusM = 400,
  startTime = Date.UTC(2026, 5, 6, 9),
  intervalMs = 5000,
}: TestTrackOptions = {}): TrackPoint[] {
  return Array.from({ length: pointCount }, (_, index) => {
    const angle = (5.8 * index) / pointCount;
    const distanceM = radiusM * (1 + 0.2 * Math.sin(3 * angle) + 0.08 * Math.sin(8 * angle));
    const { lat, lon } = offsetCoordinates(origin, distanceM * Math.cos(angle), distanceM * Math.sin(angle));
    const time = startTime + index * intervalMs;
    return { lat: Number(lat.toFixed(7)), lon: Number(lon.toFixed(7)), ele: Math.round(distanceM) / 2, time };
  });
}

export function createTripSummary(segments: TrackSegments, name = 'Test trip'): TripSummary {
  return { id: randomUUID(), name, source: 'recorded', ...summarizeTrack(segments, Date.now()) };
}

/** Uploads a trip through the API. */
export async function createTestTrip(
  user: ApiClient,
  { name, segments = [createTestSegment()] }: { name?: string; segments?: TrackSegments } = {},
): Promise<Trip> {
  const summary = createTripSummary(segments, name);
  await user.requestBody('POST', '/trips', summary);
  for (const [chunkIndex, chunk] of [...encodeTrackChunks(segments)].entries()) {
    await user.requestBody('PUT', `/trips/${summary.id}/chunks/${chunkIndex}`, chunk);
  }
  return user.requestBody('GET', `/trips/${summary.id}`);
}
