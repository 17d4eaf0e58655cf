import { computeDistanceM, interpolateCoordinates } from '../geo/distance';
import type { Coordinates } from '../schemas/common';
import { downsampleTrack } from './downsampling';
import { computeTrackStats, createSegmentTimer, type TrackPoint, type TrackSegments } from './stats';

export interface ReplayPoint extends Coordinates {
  /** Replay time at 1×, from the start. */
  offsetMs: number;
  /** Distance travelled from the start. */
  distanceM: number;
}

export interface ReplayTimeline {
  /** Every point of the track, so that downsampling does not alter the marker's timing. */
  points: readonly ReplayPoint[];
  displaySegments: TrackSegments<ReplayPoint>;
  durationMs: number;
  isTimed: boolean;
}

const UNTIMED_DURATION_MS = 120_000;

/** Points between two timed ones are spread by distance. Those before the first or after the last take `paceMsPerM`. */
function buildSegmentTimeline(
  segment: readonly TrackPoint[],
  start: Pick<ReplayPoint, 'offsetMs' | 'distanceM'>,
  paceMsPerM: number,
): ReplayPoint[] {
  const points: ReplayPoint[] = [];
  let { offsetMs, distanceM } = start;
  let lastTimedIndex = -1;
  const measureStepMs = createSegmentTimer();
  segment.forEach(({ lat, lon, time }, index) => {
    const stepM = index === 0 ? 0 : computeDistanceM(segment[index - 1]!, segment[index]!);
    distanceM += stepM;
    offsetMs += stepM * paceMsPerM;
    const spanMs = time === undefined ? undefined : measureStepMs(time);
    if (spanMs !== undefined && lastTimedIndex >= 0) {
      const origin = points[lastTimedIndex]!;
      offsetMs = origin.offsetMs + spanMs;
      for (let untimedIndex = lastTimedIndex + 1; untimedIndex < index; untimedIndex++) {
        const point = points[untimedIndex]!;
        const fraction = (point.distanceM - origin.distanceM) / (distanceM - origin.distanceM || 1);
        point.offsetMs = origin.offsetMs + spanMs * fraction;
      }
    }
    if (time !== undefined) lastTimedIndex = index;
    points.push({ lat, lon, offsetMs, distanceM });
  });
  return points;
}

/** The gaps between segments take no time. A track without times plays at a constant pace. */
export function buildReplayTimeline(segments: TrackSegments): ReplayTimeline {
  const { distanceM, movingSec } = computeTrackStats(segments);
  const paceMsPerM = (movingSec * 1000 || UNTIMED_DURATION_MS) / (distanceM || 1);
  let end = { offsetMs: 0, distanceM: 0 };
  const timedSegments = segments.map((segment) => {
    const points = buildSegmentTimeline(segment, end, paceMsPerM);
    end = points[points.length - 1]!;
    return points;
  });
  return {
    points: timedSegments.flat(),
    displaySegments: downsampleTrack(timedSegments),
    durationMs: end.offsetMs,
    isTimed: movingSec > 0,
  };
}

/** Binary search for the number of leading `points` that are reached by `offsetMs`. */
function countReachedPoints(points: readonly ReplayPoint[], offsetMs: number): number {
  let [low, high] = [0, points.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (points[middle]!.offsetMs <= offsetMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function getReplayPosition({ points }: ReplayTimeline, offsetMs: number): ReplayPoint {
  const nextIndex = countReachedPoints(points, offsetMs);
  const [from, to] = [points[nextIndex - 1], points[nextIndex]];
  if (!from || !to) return (from ?? to)!;
  const fraction = (offsetMs - from.offsetMs) / (to.offsetMs - from.offsetMs);
  return {
    ...interpolateCoordinates(from, to, fraction),
    offsetMs,
    distanceM: from.distanceM + (to.distanceM - from.distanceM) * fraction,
  };
}

/** Returns the displayed track up to `offsetMs`. A finished segment keeps its identity. */
export function getPlayedSegments(timeline: ReplayTimeline, offsetMs: number): TrackSegments<ReplayPoint> {
  return timeline.displaySegments
    .filter((segment) => segment[0]!.offsetMs <= offsetMs)
    .map((segment) => {
      const reachedCount = countReachedPoints(segment, offsetMs);
      if (reachedCount === segment.length) return segment;
      return [...segment.slice(0, reachedCount), getReplayPosition(timeline, offsetMs)];
    });
}
