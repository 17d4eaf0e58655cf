import { computeDistanceM, interpolateCoordinates, projectOntoSegment } from '../geo/distance';
import type { Coordinates } from '../schemas/common';

export interface MotionFix extends Coordinates {
  time: number;
  /** The receiver's own measurement, which position noise does not affect. Android reports 0 if it has none. */
  speedMps?: number;
}

/** Fewer fixes than this say nothing about motion. */
const MIN_FIX_COUNT = 5;
export const MIN_MOVING_SPEED_MPS = 0.3;
/** A random walk of n steps, each of `noiseM`, rarely ends further away than this many times `noiseM` × √n. */
const RANDOM_WALK_LIMIT = 4;
const MAX_SPEED_INCREASE_MPS = 15;

function getIntervalSec(from: MotionFix, to: MotionFix): number {
  return Math.max(1, (to.time - from.time) / 1000);
}

/** The RMS distance of each fix from where its two neighbours put it. Reported accuracy also counts constant offsets. */
export function estimateNoiseM(fixes: readonly MotionFix[]): number {
  const residualsM = fixes.slice(2).map((next, index) => {
    const [previous, fix] = [fixes[index]!, fixes[index + 1]!];
    const fraction = next.time > previous.time ? (fix.time - previous.time) / (next.time - previous.time) : 0.5;
    return computeDistanceM(fix, interpolateCoordinates(previous, next, fraction));
  });
  return Math.hypot(...residualsM) / Math.sqrt(residualsM.length || 1);
}

/** True if the receiver keeps measuring a speed, or if the last fix is further from an earlier one than noise explains. */
export function detectMotion(fixes: readonly MotionFix[], noiseM: number): boolean {
  if (fixes.length < MIN_FIX_COUNT) return false;
  if (fixes.slice(-MIN_FIX_COUNT).every(({ speedMps = 0 }) => speedMps > MIN_MOVING_SPEED_MPS)) return true;
  const lastFix = fixes.at(-1)!;
  // One step is not motion: a position from Wi-Fi jumps between access points.
  const maxStepM = Math.max(...fixes.slice(1).map((fix, index) => computeDistanceM(fixes[index]!, fix)));
  return fixes.slice(0, -MIN_FIX_COUNT).some((fix, index) => {
    const driftLimitM = maxStepM + MIN_MOVING_SPEED_MPS * getIntervalSec(fix, lastFix);
    const noiseLimitM = RANDOM_WALK_LIMIT * noiseM * Math.sqrt(fixes.length - 1 - index);
    return computeDistanceM(fix, lastFix) > Math.max(driftLimitM, noiseLimitM);
  });
}

/** True if `nextFix` implies an impossible acceleration, as a reflected signal does. */
export function isOutlier(fixes: readonly MotionFix[], nextFix: MotionFix): boolean {
  if (fixes.length < MIN_FIX_COUNT) return false;
  const computeSpeedMps = (from: MotionFix, to: MotionFix): number =>
    computeDistanceM(from, to) / getIntervalSec(from, to);
  const lastFix = fixes.at(-1)!;
  return computeSpeedMps(lastFix, nextFix) > 2 * computeSpeedMps(fixes.at(-2)!, lastFix) + MAX_SPEED_INCREASE_MPS;
}

/** Douglas-Peucker: returns the inner points of `path` that keep it within `toleranceM` of its shape. */
export function findCorners<Point extends Coordinates>(path: readonly Point[], toleranceM: number): Point[] {
  const offsetsM = path.slice(1, -1).map((point) => projectOntoSegment(point, path[0]!, path.at(-1)!).distanceM);
  const maxOffsetM = Math.max(...offsetsM);
  if (maxOffsetM <= toleranceM) return [];
  const index = offsetsM.indexOf(maxOffsetM) + 1;
  return [
    ...findCorners(path.slice(0, index + 1), toleranceM),
    path[index]!,
    ...findCorners(path.slice(index), toleranceM),
  ];
}
