import { formatDuration } from '../format/quantities';
import { encodePolyline } from '../geo/polyline';
import { MAX_NAME_LENGTH } from '../schemas/limits';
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

export function formatMovingTime(movingSec: number): string {
  return movingSec > 0 ? formatDuration(Math.max(1, movingSec)) : 'Unknown';
}

/** `4:05`, `1:02:03`. */
export function formatStopwatch(durationSec: number): string {
  const totalSec = Math.floor(durationSec);
  const units = [Math.floor(totalSec / 3600), Math.floor(totalSec / 60) % 60, totalSec % 60];
  return units
    .slice(totalSec < 3600 ? 1 : 0)
    .map((value, index) => String(value).padStart(index === 0 ? 1 : 2, '0'))
    .join(':');
}

/** Cuts text from a file to `maxLength`, and removes what `textSchema` rejects, such as half of a cut emoji. */
export function truncateText(text: string, maxLength: number): string {
  return text
    .trim()
    .slice(0, maxLength)
    .replace(/[\0\uD800-\uDFFF]/gu, '')
    .trim();
}

const UNSAFE_FILE_NAME_PATTERN = /[\0-\x1F\x7F<>:"/\\|?*%#\u202A-\u202E\u2066-\u2069\s]+/g;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Returns a file name for `tripName` that is valid on Android, iOS, Linux, macOS and Windows. */
export function createTripFileName(tripName: string, extension: string): string {
  const baseName = truncateText(tripName.replace(UNSAFE_FILE_NAME_PATTERN, ' '), MAX_NAME_LENGTH)
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(WINDOWS_DEVICE_NAME_PATTERN, '$1 trip');
  return `${baseName || 'Trip'}.${extension}`;
}
