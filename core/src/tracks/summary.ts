import { encodePolyline } from '../geo/polyline';
import { MAX_PREVIEW_POINT_COUNT, type TripSummary } from '../schemas/trips';
import { downsampleTrack } from './downsampling';
import { computeTrackStats, countTrackPoints, MAX_TRACK_SPAN_MS, type TrackSegments } from './stats';

/** Returns the fields of a trip that follow from its track. `currentTime` dates a track without times. */
export function summarizeTrack(
  segments: TrackSegments,
  currentTime: number,
): Omit<TripSummary, 'id' | 'name' | 'source'> {
  const times = segments.flatMap((segment) => segment.map(({ time }) => time)).filter((time) => time !== undefined);
  const endTime = times.reduce((maxTime, time) => Math.max(maxTime, time), times[0] ?? currentTime);
  const startTime = times
    .filter((time) => endTime - time <= MAX_TRACK_SPAN_MS)
    .reduce((minTime, time) => Math.min(minTime, time), endTime);
  return {
    ...computeTrackStats(segments),
    startedAt: new Date(startTime).toISOString(),
    endedAt: new Date(endTime).toISOString(),
    pointCount: countTrackPoints(segments),
    preview: downsampleTrack(segments, MAX_PREVIEW_POINT_COUNT).map((segment) => encodePolyline(segment)),
  };
}
