import { computeDistanceM } from '../geo/distance';
import type { Coordinates } from '../schemas/common';

export interface TrackPoint extends Coordinates {
  ele?: number;
  /** Epoch milliseconds. */
  time?: number;
  accuracyM?: number;
}

/** The non-empty segments of a track. A pause separates two segments. */
export type TrackSegments<Point = TrackPoint> = readonly (readonly Point[])[];

export interface TrackStats {
  distanceM: number;
  /** 0 if no segment has two points with increasing times. */
  movingSec: number;
}

/** Sums distance and time within each segment. A step backwards in time adds no time. */
export function computeTrackStats(segments: TrackSegments): TrackStats {
  let distanceM = 0;
  let movingMs = 0;
  for (const segment of segments) {
    let previousTime: number | undefined;
    segment.forEach((point, index) => {
      if (index > 0) distanceM += computeDistanceM(segment[index - 1]!, point);
      if (point.time === undefined) return;
      movingMs += Math.max(0, point.time - (previousTime ?? point.time));
      previousTime = point.time;
    });
  }
  return { distanceM, movingSec: movingMs / 1000 };
}

export function countTrackPoints(segments: TrackSegments<unknown>): number {
  return segments.reduce((pointCount, segment) => pointCount + segment.length, 0);
}
