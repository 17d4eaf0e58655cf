import { TRACK_CHUNK_POINT_COUNT, type TrackChunk, type TrackRow } from '../schemas/trips';
import type { TrackPoint, TrackSegments } from './stats';

export function listChunkIndexes(pointCount: number): number[] {
  return Array.from({ length: Math.ceil(pointCount / TRACK_CHUNK_POINT_COUNT) }, (_, chunkIndex) => chunkIndex);
}

export function encodeTrackRow(segmentIndex: number, { lat, lon, ele, time, accuracyM }: TrackPoint): TrackRow {
  return [segmentIndex, lat, lon, ele ?? null, time ?? null, accuracyM ?? null];
}

export function* encodeTrackChunks(segments: TrackSegments): Generator<TrackChunk> {
  let points: TrackRow[] = [];
  for (const [segmentIndex, segment] of segments.entries()) {
    for (const point of segment) {
      if (points.push(encodeTrackRow(segmentIndex, point)) < TRACK_CHUNK_POINT_COUNT) continue;
      yield { points };
      points = [];
    }
  }
  if (points.length > 0) yield { points };
}

export function decodeTrackChunks(chunks: readonly TrackChunk[]): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  let currentSegmentIndex: number | undefined;
  for (const { points } of chunks) {
    for (const [segmentIndex, lat, lon, ele, time, accuracyM] of points) {
      if (segmentIndex !== currentSegmentIndex) segments.push([]);
      currentSegmentIndex = segmentIndex;
      const point: TrackPoint = { lat, lon };
      if (ele !== null) point.ele = ele;
      if (time !== null) point.time = time;
      if (accuracyM !== null) point.accuracyM = accuracyM;
      segments[segments.length - 1]!.push(point);
    }
  }
  return segments;
}
