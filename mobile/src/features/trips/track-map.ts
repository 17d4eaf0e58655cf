import type { Coordinates, TrackSegments } from '@waypact/core';

import { createEndpointMarker } from '@/components/map/markers';
import type { MapLine, MapMarker } from '@/components/map/types';

export function createTrackLines(segments: TrackSegments<Coordinates>, kind: MapLine['kind'] = 'track'): MapLine[] {
  return segments.flatMap((points, index) => (points.length > 1 ? [{ id: `${kind}/${index}`, points, kind }] : []));
}

export function createEndpointMarkers(segments: TrackSegments<Coordinates>): MapMarker[] {
  const [start, finish] = [segments[0]?.[0], segments.at(-1)?.at(-1)];
  return start && finish ? [createEndpointMarker('start', start), createEndpointMarker('finish', finish)] : [];
}
