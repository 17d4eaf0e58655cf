import { computeDistanceM } from '../geo/distance';
import { computeTrackStats, type TrackPoint } from './stats';

export interface SampledPoint extends TrackPoint {
  time: number;
  accuracyM: number;
}

export const MAX_RECORDING_ACCURACY_M = 50;
const SAMPLE_INTERVAL_MS = 5000;
const SAMPLE_DISTANCE_M = 10;
const MIN_JITTER_RADIUS_M = 5;
/** A fix from before the segment comes from the system's cache. One that is this recent still marks its start. */
const MAX_CACHED_FIX_AGE_MS = 15_000;

// Fixes within their accuracy of the last point still count as movement if the latest ones line up.
const PROGRESS_FIX_COUNT = 6;
const MIN_PROGRESS_STRAIGHTNESS = 0.9;
const MIN_PROGRESS_SPEED_MPS = 0.25;

function roundDecimal(value: number, fractionDigits: number): number {
  return Number(value.toFixed(fractionDigits));
}

function isSteadyProgress(fixes: SampledPoint[]): boolean {
  const isEveryStepMoving = fixes.slice(1).every((fix, index) => {
    const { distanceM, movingSec } = computeTrackStats([[fixes[index]!, fix]]);
    return distanceM > movingSec * MIN_PROGRESS_SPEED_MPS;
  });
  const displacementM = computeDistanceM(fixes[0]!, fixes.at(-1)!);
  return isEveryStepMoving && displacementM > computeTrackStats([fixes]).distanceM * MIN_PROGRESS_STRAIGHTNESS;
}

/** Turns the fixes of one segment into its points. */
export class SegmentSampler {
  private lastPoint?: SampledPoint;
  private recentFixes: SampledPoint[] = [];

  constructor(private readonly startTime: number) {}

  /** Returns the point to append, if one is due. While fixes only jitter, it repeats the last coordinates. */
  sampleFix(rawFix: SampledPoint): SampledPoint | undefined {
    const time = Math.max(rawFix.time, this.startTime);
    const isStale = time - rawFix.time > MAX_CACHED_FIX_AGE_MS || time < (this.recentFixes.at(-1)?.time ?? time);
    if (isStale || rawFix.accuracyM > MAX_RECORDING_ACCURACY_M) return undefined;

    const fix: SampledPoint = {
      lat: roundDecimal(rawFix.lat, 7),
      lon: roundDecimal(rawFix.lon, 7),
      ...(rawFix.ele !== undefined && { ele: roundDecimal(rawFix.ele, 1) }),
      time,
      accuracyM: roundDecimal(rawFix.accuracyM, 1),
    };
    this.recentFixes = [...this.recentFixes, fix].slice(-PROGRESS_FIX_COUNT);

    const { lastPoint } = this;
    if (!lastPoint) return (this.lastPoint = fix);
    const hasMoved = this.hasMovedFrom(lastPoint);
    const isFarEnough = hasMoved && computeDistanceM(lastPoint, fix) >= SAMPLE_DISTANCE_M;
    if (!isFarEnough && time - lastPoint.time < SAMPLE_INTERVAL_MS) return undefined;
    return (this.lastPoint = hasMoved ? fix : { ...lastPoint, time });
  }

  /** Returns a last point at `time`, so that the time and distance since the previous sample count. */
  finishSegment(time: number): SampledPoint | undefined {
    const { lastPoint } = this;
    if (!lastPoint || time <= lastPoint.time) return undefined;
    return { ...(this.hasMovedFrom(lastPoint) ? this.recentFixes.at(-1)! : lastPoint), time };
  }

  private hasMovedFrom(point: SampledPoint): boolean {
    const latestFix = this.recentFixes.at(-1)!;
    const jitterRadiusM = Math.max(MIN_JITTER_RADIUS_M, point.accuracyM, latestFix.accuracyM);
    if (computeDistanceM(point, latestFix) > jitterRadiusM) return true;
    return this.recentFixes.length === PROGRESS_FIX_COUNT && isSteadyProgress(this.recentFixes);
  }
}
