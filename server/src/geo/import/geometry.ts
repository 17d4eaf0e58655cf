import { bboxClip } from '@turf/bbox-clip';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import simplify from 'simplify-js';

import type { Extent, Point } from '../projection';

/** Closed rings: the outer one, then its holes. */
export type Polygon = Point[][];

export function measureDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function measureLength(line: Point[]): number {
  let length = 0;
  for (let index = 1; index < line.length; index++) length += measureDistance(line[index - 1]!, line[index]!);
  return length;
}

/** Positive for a counter-clockwise ring. */
export function measureSignedArea(ring: Point[]): number {
  let area = 0;
  for (let index = 1; index < ring.length; index++) {
    const [start, end] = [ring[index - 1]!, ring[index]!];
    area += (start[0] - end[0]) * (start[1] + end[1] - 2 * ring[0]![1]);
  }
  return area / 2;
}

/** Grows `extent` in place to contain `points`. */
export function computeExtent(points: Point[], extent: Extent = [Infinity, Infinity, -Infinity, -Infinity]): Extent {
  for (const [x, y] of points) {
    extent[0] = Math.min(extent[0], x);
    extent[1] = Math.min(extent[1], y);
    extent[2] = Math.max(extent[2], x);
    extent[3] = Math.max(extent[3], y);
  }
  return extent;
}

/** Clockwise from the north-west corner. */
export function createExtentRing([minX, minY, maxX, maxY]: Extent): Point[] {
  return [
    [minX, maxY],
    [maxX, maxY],
    [maxX, minY],
    [minX, minY],
    [minX, maxY],
  ];
}

export function isInExtent([x, y]: Point, [minX, minY, maxX, maxY]: Extent): boolean {
  return x >= minX && x <= maxX && y >= minY && y <= maxY;
}

export function isInPolygon(point: Point, polygon: Polygon): boolean {
  return booleanPointInPolygon(point, { type: 'Polygon', coordinates: polygon });
}

export function clipLine(line: Point[], extent: Extent): Point[][] {
  if (line.every((point) => isInExtent(point, extent))) return [line];
  const { type, coordinates } = bboxClip({ type: 'LineString', coordinates: line }, extent).geometry;
  return (type === 'LineString' ? [coordinates] : coordinates) as Point[][];
}

/** Returns no rings if `polygon` is outside `extent`. */
export function clipPolygon(polygon: Polygon, extent: Extent): Polygon {
  if (polygon[0]!.every((point) => isInExtent(point, extent))) return polygon;
  return bboxClip({ type: 'Polygon', coordinates: polygon }, extent).geometry.coordinates as Polygon;
}

export function simplifyLine(line: Point[], tolerance: number): Point[] {
  return simplify(
    line.map(([x, y]) => ({ x, y })),
    tolerance,
  ).map(({ x, y }) => [x, y]);
}

/** Returns the midpoints of equal parts of `line` that are at most `maxSpacing` long. */
export function sampleLine(line: Point[], maxSpacing: number): Point[] {
  const length = measureLength(line);
  if (length === 0) return line.slice(0, 1);
  const spacing = length / Math.max(1, Math.ceil(length / maxSpacing));
  const samples: Point[] = [];
  let offset = spacing / 2;
  for (let index = 1; index < line.length; index++) {
    const [start, end] = [line[index - 1]!, line[index]!];
    const segmentLength = measureDistance(start, end);
    for (; offset <= segmentLength; offset += spacing) {
      const fraction = offset / segmentLength;
      samples.push([start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction]);
    }
    offset -= segmentLength;
  }
  return samples;
}
