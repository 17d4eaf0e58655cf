import { computeDistanceM } from '../geo/distance';
import type { Coordinates } from '../schemas/common';
import { computeTrackStats, countTrackPoints, type TrackSegments } from './stats';

const MAX_DISPLAY_POINT_COUNT = 10_000;

function filterBySpacing<Point extends Coordinates>(segment: readonly Point[], spacingM: number): Point[] {
  let lastKeptPoint = segment[0]!;
  return segment.filter((point, index) => {
    const isKept = index === 0 || index === segment.length - 1 || computeDistanceM(lastKeptPoint, point) > spacingM;
    if (isKept) lastKeptPoint = point;
    return isKept;
  });
}

/**
 * Returns at most `maxPointCount` points for display, evenly spaced, with both ends of each segment.
 * Of more than `maxPointCount / 4` segments, only the longest are kept.
 */
export function downsampleTrack<Point extends Coordinates>(
  segments: TrackSegments<Point>,
  maxPointCount = MAX_DISPLAY_POINT_COUNT,
): TrackSegments<Point> {
  const maxSegmentCount = Math.floor(maxPointCount / 4);
  if (segments.length <= maxSegmentCount && countTrackPoints(segments) <= maxPointCount) return segments;

  const keptSegments = segments
    .map((points, index) => ({ points, index, lengthM: computeTrackStats([points]).distanceM }))
    .sort((first, second) => second.lengthM - first.lengthM)
    .slice(0, maxSegmentCount)
    .sort((first, second) => first.index - second.index);
  const totalLengthM = keptSegments.reduce((sum, { lengthM }) => sum + lengthM, 0);
  const spacingM = totalLengthM / (maxPointCount - 2 * keptSegments.length);
  return keptSegments.map(({ points }) => filterBySpacing(points, spacingM));
}
