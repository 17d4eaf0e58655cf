import { computeDistanceM, interpolateCoordinates, projectOntoSegment } from '../geo/distance';
import type { Coordinates } from '../schemas/common';
import type { Checkpoint, Plan } from '../schemas/plans';

export const CHECKPOINT_RADIUS_M = 50;
/** Fixes further apart than this say nothing about the path between them. */
const MAX_SEGMENT_DURATION_MS = 30_000;
/** How long after End alerts are accepted and shown, and locations are kept. */
export const GROUP_TRIP_RETENTION_MS = 24 * 60 * 60 * 1000;

interface TimedCoordinates extends Coordinates {
  /** Epoch milliseconds. */
  time: number;
}

/** True from Start until `GROUP_TRIP_RETENTION_MS` after End. */
export function isGroupTripRetained({ status, endedAt }: Pick<Plan, 'status' | 'endedAt'>, timeMs: number): boolean {
  return status === 'active' || (endedAt !== null && timeMs < Date.parse(endedAt) + GROUP_TRIP_RETENTION_MS);
}

/** Returns the first checkpoint that is neither reached nor skipped; undefined once the member has finished. */
export function findNextCheckpoint(checkpoints: Checkpoint[], passedIds: string[]): Checkpoint | undefined {
  return checkpoints.find(({ id }) => !passedIds.includes(id));
}

/** Returns the IDs of the consecutive checkpoints, from the next one, that the move to `fix` reaches. */
export function findReachedCheckpointIds(
  checkpoints: Checkpoint[],
  passedIds: string[],
  fix: TimedCoordinates,
  previousFix?: TimedCoordinates,
): string[] {
  const isContinuous = previousFix && Math.abs(fix.time - previousFix.time) <= MAX_SEGMENT_DURATION_MS;
  let start: Coordinates = isContinuous ? previousFix : fix;
  const reachedIds: string[] = [];
  for (const checkpoint of checkpoints) {
    if (passedIds.includes(checkpoint.id)) continue;
    const { distanceM, fraction } = projectOntoSegment(checkpoint, start, fix);
    if (distanceM > CHECKPOINT_RADIUS_M) break;
    reachedIds.push(checkpoint.id);
    // Only the rest of the move counts for the following checkpoint.
    if (computeDistanceM(start, checkpoint) > CHECKPOINT_RADIUS_M) start = interpolateCoordinates(start, fix, fraction);
  }
  return reachedIds;
}
