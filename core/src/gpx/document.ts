import type { Coordinates } from '../schemas/common';
import { MAX_GPX_BYTES } from '../schemas/trips';
import type { TrackPoint } from '../tracks/stats';

export interface GpxWaypoint extends Coordinates {
  name?: string;
  description?: string;
}

export interface GpxDocument {
  name?: string;
  segments: TrackPoint[][];
  waypoints: GpxWaypoint[];
  /** Track points and waypoints with a missing or out-of-range coordinate. */
  skippedPointCount: number;
}

export class GpxError extends Error {
  constructor(
    readonly code: 'too_large' | 'not_xml' | 'not_gpx' | 'truncated' | 'malformed',
    message: string,
    readonly lineNumber?: number,
  ) {
    super(message);
  }
}

export function assertGpxSize(sizeBytes: number): void {
  if (sizeBytes > MAX_GPX_BYTES) throw new GpxError('too_large', `sizeBytes=${sizeBytes} exceeds ${MAX_GPX_BYTES}`);
}
