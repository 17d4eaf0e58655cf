import { measureSignedArea, type Polygon, sampleLine, simplifyLine } from '@waypact/server/geo/import/geometry';
import type { Point } from '@waypact/server/geo/projection';
import { contours } from 'd3-contour';
import { quadtree } from 'd3-quadtree';

import { RIDGES } from './layout';
import { parsePoints, REGION_EXTENT } from './local-plane';
import type { OsmDocument } from './osm-document';
import { getUrbanDensity } from './settlements';
import { createCurve, createRandomSource, movePoint, sampleNoise } from './shapes';

const CELL_SIZE_M = 70;
const MIN_PATCH_AREA_M2 = 12_000;
const FIELD_SIZE_M = 260;

const [MIN_X, MIN_Y, MAX_X, MAX_Y] = REGION_EXTENT;
const COLUMN_COUNT = Math.ceil((MAX_X - MIN_X) / CELL_SIZE_M);
const ROW_COUNT = Math.ceil((MAX_Y - MIN_Y) / CELL_SIZE_M);

function convertCellPosition(column: number, row: number): Point {
  return [MIN_X + column * CELL_SIZE_M, MIN_Y + row * CELL_SIZE_M];
}

/** Returns the polygons in which `values`, one per cell, are positive. */
function tracePolygons(values: number[]): Polygon[] {
  const isLarge = (ring: Point[]): boolean => Math.abs(measureSignedArea(ring)) > MIN_PATCH_AREA_M2;
  return contours()
    .size([COLUMN_COUNT, ROW_COUNT])
    .contour(values, 0)
    .coordinates.map((rings) =>
      rings
        .map((ring) =>
          simplifyLine(
            ring.map(([column, row]) => convertCellPosition(column!, row!)),
            4,
          ),
        )
        .filter(isLarge),
    )
    .filter((rings) => rings.length > 0);
}

/** Returns a function that falls from 1 at any of `points` to 0 at `rangeM` from them. */
function createProximityField(points: Point[], rangeM: number): (point: Point) => number {
  const index = quadtree(points);
  return ([x, y]) => {
    const nearest = index.find(x, y, rangeM);
    return nearest ? 1 - Math.hypot(nearest[0] - x, nearest[1] - y) / rangeM : 0;
  };
}

/** Covers the land where `isFarmed` holds with a distorted grid of fields. */
function addFields(document: OsmDocument, isFarmed: (point: Point) => boolean): void {
  const getRandom = createRandomSource(3);
  for (let y = MIN_Y; y < MAX_Y; y += FIELD_SIZE_M) {
    for (let x = MIN_X; x < MAX_X;) {
      const widthM = FIELD_SIZE_M * getRandom(0.5, 1.5);
      const outline = parsePoints('0,0 1,0 1,1 0,1 0,0').map(([column, row]) => {
        const corner: Point = [x + column * (widthM - 12), y + row * (FIELD_SIZE_M - 12)];
        return movePoint(
          movePoint(corner, 0, 420 * sampleNoise(corner, 4100)),
          Math.PI / 2,
          420 * sampleNoise(corner, 3700),
        );
      });
      if (getRandom() < 0.8 && outline.every(isFarmed))
        document.addWay(outline, { landuse: getRandom() < 0.55 ? 'farmland' : 'meadow' });
      x += widthM;
    }
  }
}

/** Adds woods on the slopes, heath and rock on the ridges, fields along the roads, and built-up areas. */
export function addLandCover(document: OsmDocument, roads: Point[][], houseCenters: Point[]): void {
  const getAltitude = createProximityField(
    RIDGES.flatMap((ridge) => sampleLine(createCurve(ridge), 150)),
    3200,
  );
  const getRoadProximity = createProximityField(
    roads.flatMap((road) => sampleLine(road, 200)),
    1300,
  );
  const getHouseProximity = createProximityField(houseCenters, 140);

  const cells = Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_value, index) => {
    const point = convertCellPosition((index % COLUMN_COUNT) + 0.5, Math.floor(index / COLUMN_COUNT) + 0.5);
    const altitude = getAltitude(point) + 0.06 * sampleNoise(point, 1100, 4);
    const heath = altitude - 0.76;
    const clearing = 0.75 * getRoadProximity(point) + 2 * Math.max(0, getUrbanDensity(point) + 0.2);
    return {
      wood: Math.min(-8 * heath, 0.6 * sampleNoise(point, 2300, 5) + 1.3 * altitude + 0.1 - clearing),
      heath: heath + 0.05,
      rock: altitude - 0.95 + 0.04 * sampleNoise(point, 400, 2),
      residential: getHouseProximity(point) - 0.6,
    };
  });
  const tagsByCover = {
    wood: { natural: 'wood' },
    heath: { natural: 'heath' },
    rock: { natural: 'bare_rock' },
    residential: { landuse: 'residential' },
  };
  for (const cover of ['wood', 'heath', 'rock', 'residential'] as const) {
    for (const polygon of tracePolygons(cells.map((cell) => cell[cover])))
      document.addArea(polygon, tagsByCover[cover]);
  }
  addFields(
    document,
    (point) => getRoadProximity(point) > 0 && getUrbanDensity(point) < -0.05 && getAltitude(point) < 0.5,
  );
}
