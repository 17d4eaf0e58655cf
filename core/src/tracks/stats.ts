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

/** Times further apart than this come from a clock that was not set, and read 1970, 1980 or 1989. */
export const MAX_TRACK_SPAN_MS = 10 * 365 * 86_400_000;

/**
 * Returns a function that takes the times of one segment in order, and returns the milliseconds that each one adds.
 * A step backwards adds nothing, and neither does the step that undoes it.
 */
export function createSegmentTimer(): (time: number) => number {
  let [previousTime, latestTime] = [-Infinity, -Infinity];
  return (time) => {
    const stepMs = time - (time >= latestTime ? latestTime : previousTime);
    previousTime = time;
    latestTime = Math.max(latestTime, time);
    return stepMs > 0 && stepMs <= MAX_TRACK_SPAN_MS ? stepMs : 0;
  };
}

/** Sums distance and time within each segment. */
export function computeTrackStats(segments: TrackSegments): TrackStats {
  let distanceM = 0;
  let movingMs = 0;
  for (const segment of segments) {
    const measureStepMs = createSegmentTimer();
    segment.forEach((point, index) => {
      if (index > 0) distanceM += computeDistanceM(segment[index - 1]!, point);
      if (point.time !== undefined) movingMs += measureStepMs(point.time);
    });
  }
  return { distanceM, movingSec: movingMs / 1000 };
}

export function countTrackPoints(segments: TrackSegments<unknown>): number {
  return segments.reduce((pointCount, segment) => pointCount + segment.length, 0);
}

const SPEED_WINDOW_MS = 30_000;
const SPEED_POINT_COUNT = 5;

/** The mean speed over the last few points of `segment`. 0 if they are old. */
export function computeCurrentSpeedMps(segment: readonly TrackPoint[], currentTime: number): number {
  const recentPoints = segment.slice(-SPEED_POINT_COUNT).filter(({ time = 0 }) => currentTime - time < SPEED_WINDOW_MS);
  const { distanceM, movingSec } = computeTrackStats([recentPoints]);
  return movingSec > 0 ? distanceM / movingSec : 0;
}
