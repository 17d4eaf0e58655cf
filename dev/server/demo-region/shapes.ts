import { measureDistance } from '@waypact/server/geo/import/geometry';
import type { Point } from '@waypact/server/geo/projection';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { createNoise2D } from 'simplex-noise';

import { parsePoints } from './local-plane';

/** Returns a number from `min` to `max`. */
export type RandomSource = (min?: number, max?: number) => number;

export function createRandomSource(seed: number): RandomSource {
  const generator = xoroshiro128plus(seed);
  return (min = 0, max = 1) => min + uniformFloat64(generator) * (max - min);
}

const sampleSimplexNoise = createNoise2D(createRandomSource(7));

/** Fractal noise from about -1 to 1. */
export function sampleNoise([x, y]: Point, wavelengthM: number, octaveCount = 1): number {
  let sum = 0;
  for (let octave = 0; octave < octaveCount; octave++) {
    const frequency = 2 ** octave / wavelengthM;
    sum += sampleSimplexNoise(x * frequency + octave + wavelengthM, y * frequency) * 0.55 ** octave;
  }
  return sum;
}

/** `heading` is in radians, counter-clockwise from east. */
export function movePoint([x, y]: Point, heading: number, distanceM: number): Point {
  return [x + Math.cos(heading) * distanceM, y + Math.sin(heading) * distanceM];
}

export function getHeading(line: Point[], index: number): number {
  const [from, to] = [line[index - 1] ?? line[index]!, line[index + 1] ?? line[index]!];
  return Math.atan2(to[1] - from[1], to[0] - from[0]);
}

interface CurveOptions {
  isClosed?: boolean;
  /** The largest sideways deviation, as a fraction of the distance between control points. */
  roughness?: number;
}

export const CURVE_STEP_M = 18;

/** Samples a Catmull-Rom spline through `controlPoints`, each of which is a point of the result. */
export function createCurve(controlPoints: string, { isClosed = false, roughness = 0 }: CurveOptions = {}): Point[] {
  const controls = parsePoints(controlPoints);
  const getControl = (index: number): Point =>
    isClosed ? controls.at(index % controls.length)! : controls[Math.max(0, Math.min(controls.length - 1, index))]!;
  const spanCount = isClosed ? controls.length : controls.length - 1;
  const curve: Point[] = [];
  for (let index = 0; index < spanCount; index++) {
    const span = [-1, 0, 1, 2].map((offset) => getControl(index + offset));
    const lengthM = measureDistance(span[1]!, span[2]!);
    // Handles in proportion to the span keep a short span beside a long one from looping.
    const bezier = [
      span[1]!,
      movePoint(span[1]!, getHeading(span, 1), lengthM / 3),
      movePoint(span[2]!, getHeading(span, 2), -lengthM / 3),
      span[2]!,
    ];
    const stepCount = Math.ceil(lengthM / CURVE_STEP_M);
    for (let step = 0; step < stepCount; step++) {
      const t = step / stepCount;
      const weights = [(1 - t) ** 3, 3 * t * (1 - t) ** 2, 3 * t ** 2 * (1 - t), t ** 3];
      const point = [0, 1].map((axis) =>
        bezier.reduce((sum, control, order) => sum + control[axis]! * weights[order]!, 0),
      ) as Point;
      const deviationM = roughness * Math.min(lengthM, 1200) * Math.sin(t * Math.PI) ** 2 * sampleNoise(point, 650, 3);
      curve.push(movePoint(point, getHeading(span.slice(1, 3), 0) + Math.PI / 2, deviationM));
    }
  }
  return [...curve, getControl(spanCount)];
}

/** Returns a closed ring whose width lies along `heading`. */
export function createRectangle(center: Point, heading: number, widthM: number, depthM: number): Point[] {
  return parsePoints('-1,-1 1,-1 1,1 -1,1 -1,-1').map(([along, across]) =>
    movePoint(movePoint(center, heading, (along * widthM) / 2), heading + Math.PI / 2, (across * depthM) / 2),
  );
}
