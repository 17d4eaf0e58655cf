import { computeDistanceM } from '../geo/distance';
import { detectMotion, estimateNoiseM, findCorners, isOutlier, MIN_MOVING_SPEED_MPS, type MotionFix } from './motion';
import type { TrackPoint } from './stats';

interface SampledPoint extends TrackPoint {
  time: number;
  accuracyM: number;
}

export const MAX_RECORDING_ACCURACY_M = 50;
const SAMPLE_INTERVAL_MS = 5000;
const SAMPLE_DISTANCE_M = 10;
/** A fix from before the segment comes from the system's cache. One that is this recent still marks its start. */
const MAX_CACHED_FIX_AGE_MS = 15_000;
const RECENT_FIX_COUNT = 30;
const MAX_PENDING_FIX_COUNT = 180;

/** Receivers report accuracies that their drift exceeds. */
const MIN_ACCURACY_M = 5;
/** A reported accuracy covers about 68% of fixes. This multiple covers nearly all. */
const MAX_ACCURACY_FACTOR = 2.5;
/** In motion, noise adds about 1% to a step of this many times the noise. */
const MOVING_NOISE_FACTOR = 10;
/** At rest, a receiver's position wanders up to this many times its noise. */
const RESTING_NOISE_FACTOR = 12;
/** A corner counts if it is wider than this many times the noise. */
const CORNER_NOISE_FACTOR = 4.5;
const MIN_CORNER_OFFSET_M = 1;

function roundDecimal(value: number, fractionDigits: number): number {
  return Number(value.toFixed(fractionDigits));
}

/** Turns the fixes of one segment into its points. */
export class SegmentSampler {
  private lastPoint?: SampledPoint;
  private recentFixes: MotionFix[] = [];
  /** The fixes since the track last moved. */
  private pendingFixes: SampledPoint[] = [];
  private wasOutlier = false;

  /** No point is dated before `minTime`. */
  constructor(private minTime: number) {}

  /** Returns the points that are due. While fixes only jitter, they repeat the last coordinates. */
  sampleFix(rawFix: SampledPoint & MotionFix): SampledPoint[] {
    const time = Math.max(rawFix.time, this.minTime);
    const isStale = time - rawFix.time > MAX_CACHED_FIX_AGE_MS || time < (this.recentFixes.at(-1)?.time ?? time);
    if (isStale || rawFix.accuracyM > MAX_RECORDING_ACCURACY_M) return [];
    // A second distant fix confirms the first.
    this.wasOutlier = !this.wasOutlier && isOutlier(this.recentFixes, rawFix);
    if (this.wasOutlier) return [];

    const fix: SampledPoint = {
      lat: roundDecimal(rawFix.lat, 7),
      lon: roundDecimal(rawFix.lon, 7),
      ...(rawFix.ele !== undefined && { ele: roundDecimal(rawFix.ele, 1) }),
      time,
      accuracyM: roundDecimal(rawFix.accuracyM, 1),
    };
    this.recentFixes = [...this.recentFixes, { ...rawFix, time }].slice(-RECENT_FIX_COUNT);
    const { lastPoint } = this;
    if (!lastPoint) return [(this.lastPoint = fix)];
    // Drift at rest must not come back as a corner.
    const isAtRest = (rawFix.speedMps ?? Infinity) < MIN_MOVING_SPEED_MPS;
    this.pendingFixes = isAtRest ? [fix] : [...this.pendingFixes, fix].slice(-MAX_PENDING_FIX_COUNT);

    const isIntervalOver = time - lastPoint.time >= SAMPLE_INTERVAL_MS;
    if (!isIntervalOver && computeDistanceM(lastPoint, fix) < SAMPLE_DISTANCE_M) return [];
    if (this.hasMoved(lastPoint, MAX_ACCURACY_FACTOR)) return this.advanceTrack(lastPoint, time);
    return isIntervalOver ? [(this.lastPoint = { ...lastPoint, time })] : [];
  }

  /** Returns the points up to `time`, so that the time and distance since the last sample count at a pause or a stop. */
  flushPoints(time: number): SampledPoint[] {
    const { lastPoint } = this;
    if (!lastPoint || time <= lastPoint.time) return [];
    this.minTime = time;
    // A single step cannot accumulate jitter, so it only has to exceed the accuracy.
    return this.hasMoved(lastPoint, 1)
      ? this.advanceTrack(lastPoint, time)
      : [(this.lastPoint = { ...lastPoint, time })];
  }

  private hasMoved(lastPoint: SampledPoint, maxAccuracyFactor: number): boolean {
    const fix = this.pendingFixes.at(-1) ?? lastPoint;
    const accuracyM = Math.max(MIN_ACCURACY_M, lastPoint.accuracyM, fix.accuracyM);
    const noiseM = estimateNoiseM(this.recentFixes);
    const jitterRadiusM = detectMotion(this.recentFixes, noiseM)
      ? MOVING_NOISE_FACTOR * noiseM
      : accuracyM + RESTING_NOISE_FACTOR * noiseM;
    return computeDistanceM(lastPoint, fix) > Math.min(jitterRadiusM, maxAccuracyFactor * accuracyM);
  }

  /** Moves to the latest fix by way of the corners since `lastPoint`, which a straight step would cut. */
  private advanceTrack(lastPoint: SampledPoint, time: number): SampledPoint[] {
    const toleranceM = Math.max(MIN_CORNER_OFFSET_M, CORNER_NOISE_FACTOR * estimateNoiseM(this.recentFixes));
    const fixes = [...findCorners([lastPoint, ...this.pendingFixes], toleranceM), this.pendingFixes.at(-1)!];
    // The corners' own times may precede `lastPoint`, which was repeated meanwhile.
    const intervalMs = (time - lastPoint.time) / fixes.length;
    const points = fixes.map((fix, index) => ({ ...fix, time: lastPoint.time + Math.round((index + 1) * intervalMs) }));
    this.pendingFixes = [];
    this.lastPoint = points.at(-1);
    return points;
  }
}
