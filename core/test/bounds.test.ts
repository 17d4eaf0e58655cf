import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  computeAreaKm2,
  computeBounds,
  containsPoint,
  containsTile,
  getBoundsCenter,
  getTileRanges,
  intersectBounds,
  iterateTiles,
} from '../src';

const WORLD = { north: 90, south: -90, east: 180, west: -180 };
const FIJI = { north: -16, south: -19, east: -178, west: 177 };
const VADUZ = { north: 47.15, south: 47.13, east: 9.53, west: 9.51 };

const pointArbitrary = fc.record({ lat: fc.integer({ min: -90, max: 90 }), lon: fc.integer({ min: -180, max: 180 }) });

describe('bounds', () => {
  it('contains every point that it was computed from', () => {
    fc.assert(
      fc.property(fc.array(pointArbitrary, { minLength: 1 }), (points) =>
        points.every((point) => containsPoint(computeBounds(points), point)),
      ),
      { seed: 1 },
    );
  });

  it('is undefined for no points', () => expect(computeBounds([])).toBeUndefined());

  it('crosses the antimeridian where that is narrower', () => {
    expect(
      computeBounds([
        { lat: -16, lon: -178 },
        { lat: -19, lon: 177 },
      ]),
    ).toEqual(FIJI);
    expect(getBoundsCenter(FIJI)).toEqual({ lat: -17.5, lon: 179.5 });
    expect(containsPoint(FIJI, { lat: -17, lon: 0 })).toBe(false);
    expect(computeAreaKm2(FIJI)).toBeCloseTo(computeAreaKm2({ ...FIJI, west: 0, east: 5 }));
  });

  it('measures 510 million km² for the whole Earth', () => expect(computeAreaKm2(WORLD) / 1e6).toBeCloseTo(510.07, 1));

  it.each([
    [WORLD, VADUZ, VADUZ],
    [VADUZ, { ...VADUZ, north: 48, west: 9.52, east: 10 }, { ...VADUZ, west: 9.52 }],
    [FIJI, { ...FIJI, west: -179, east: -170 }, { ...FIJI, west: -179 }],
    [VADUZ, { ...VADUZ, west: 9.53, east: 10 }, undefined],
    [VADUZ, { ...VADUZ, west: 10, east: 11 }, undefined],
    [VADUZ, FIJI, undefined],
  ])('intersects case %# in either order', (first, second, expectedBounds) => {
    expect(intersectBounds(first, second)).toEqual(expectedBounds);
    expect(intersectBounds(second, first)).toEqual(expectedBounds);
  });
});

describe('tile ranges', () => {
  it('follows the XYZ scheme', () => {
    expect(getTileRanges(VADUZ, 14)).toEqual([{ minX: 8624, maxX: 8625, minY: 5752, maxY: 5753 }]);
  });

  it('stays inside the grid at the poles', () => {
    expect(getTileRanges(WORLD, 2)).toEqual([{ minX: 0, maxX: 3, minY: 0, maxY: 3 }]);
  });

  it('lists each tile once across the antimeridian', () => {
    const bounds = { north: -16.8, south: -16.81, west: 179.995, east: -179.995 };
    const tiles = [...iterateTiles(bounds)];
    expect(new Set(tiles.map((tile) => JSON.stringify(tile))).size).toBe(tiles.length);
    expect(new Set(tiles.filter(({ z }) => z === 15).map(({ x }) => x))).toEqual(new Set([0, 2 ** 15 - 1]));
    expect(tiles.every((tile) => containsTile(bounds, tile))).toBe(true);
  });
});
