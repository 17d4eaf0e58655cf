import { measureDistance, sampleLine } from '@waypact/server/geo/import/geometry';
import type { Point } from '@waypact/server/geo/projection';
import { quadtree } from 'd3-quadtree';

import { SETTLEMENTS } from './layout';
import { parsePoints } from './local-plane';
import { createRandomSource, createRectangle, CURVE_STEP_M, getHeading, movePoint, sampleNoise } from './shapes';

const STREET_NAME_STEMS = `Alder Ash Aspen Barley Beech Birch Bramble Chandler Chapel Cherry Clover Cooper Curlew Elm
  Foxglove Garden Granary Hawthorn Hazel Heather Holly Juniper Larch Laurel Linden Maple Mason Meadow Oak Otter Plover
  Poplar Primrose Quarry Rowan Saddler Sorrel Swallow Tanner Thistle Weaver Willow Wren`.split(/\s+/);
const STREET_NAME_SUFFIXES = ['Street', 'Lane', 'Way', 'Road', 'Row', 'Avenue', 'Close', 'Drive', 'Terrace', 'Rise'];

const STREET_GENERATION_COUNT = 4;
/** A growing street joins any other that comes this close, which also keeps parallel streets apart. */
const JUNCTION_DISTANCE_M = 50;
/** Houses stand wall to wall within this distance of the town square. */
const OLD_TOWN_RADIUS_M = 400;

const SETTLEMENT_AREAS = SETTLEMENTS.map(({ center, radiusM }) => ({ center: parsePoints(center)[0]!, radiusM }));

export interface Street {
  name: string;
  points: Point[];
}

export interface House {
  center: Point;
  outline: Point[];
  street: string;
  houseNumber: number;
}

/** 1 at the centre of a settlement, 0 at its edge, and negative outside. */
export function getUrbanDensity(point: Point): number {
  const relativeDistance = Math.min(
    ...SETTLEMENT_AREAS.map(({ center, radiusM }) => measureDistance(point, center) / radiusM),
  );
  return 1 - relativeDistance + 0.16 * sampleNoise(point, 800);
}

/** Grows streets at right angles from `roads`, and then from each other, until they meet a street or an obstacle. */
export function growSideStreets(roads: Street[], isObstructed: (point: Point) => boolean): Street[] {
  const getRandom = createRandomSource(11);
  const streetPoints = quadtree(roads.flatMap((road) => road.points));

  function growStreet(start: Point, initialHeading: number): Point[] | undefined {
    const points = [start];
    const maxPointCount = getRandom(12, 30);
    for (let heading = initialHeading; points.length < maxPointCount;) {
      const point = movePoint(points.at(-1)!, heading, CURVE_STEP_M);
      if (isObstructed(point) || getUrbanDensity(point) < 0) break;
      const neighbour = streetPoints.find(...point, Math.min(JUNCTION_DISTANCE_M, points.length * CURVE_STEP_M * 0.9));
      if (neighbour) {
        const isAhead = Math.cos(getHeading([point, neighbour], 0) - heading) > 0.8;
        if (isAhead && points.length >= 3) return [...points, neighbour];
        break;
      }
      points.push(point);
      heading += 0.055 * sampleNoise(point, 420);
    }
    return points.length >= 7 ? points : undefined;
  }

  const lines: Point[][] = [];
  let parents = roads.map((road) => road.points);
  for (let generation = 0; generation < STREET_GENERATION_COUNT; generation++) {
    const firstIndex = lines.length;
    for (const parent of parents) {
      for (let index = parent.length - 1; index > 3; index -= Math.round(getRandom(4.5, 6.5) + generation * 1.5)) {
        for (const turn of [Math.PI / 2, -Math.PI / 2]) {
          const line = growStreet(parent[index]!, getHeading(parent, index) + turn);
          if (!line) continue;
          lines.push(line);
          streetPoints.addAll(line);
        }
      }
    }
    parents = lines.slice(firstIndex);
  }
  // The two list lengths are coprime, so names repeat only after every combination is used.
  return lines.map((points, index) => ({
    points,
    name: `${STREET_NAME_STEMS[(index * 17) % STREET_NAME_STEMS.length]} ${STREET_NAME_SUFFIXES[index % STREET_NAME_SUFFIXES.length]}`,
  }));
}

/** Lines both sides of `streets` with houses: odd numbers on the left, even on the right. */
export function placeHouses(streets: Street[], isObstructed: (point: Point) => boolean): House[] {
  const getRandom = createRandomSource(5);
  const streetPoints = quadtree(streets.flatMap((street) => sampleLine(street.points, 8)));
  const houseCenters = quadtree();
  const houses: House[] = [];
  for (const street of streets) {
    const plots = sampleLine(street.points, 21);
    for (const [firstNumber, turn] of [
      [1, Math.PI / 2],
      [2, -Math.PI / 2],
    ] as const) {
      let houseNumber: number = firstNumber;
      for (const [index, plot] of plots.entries()) {
        if (getRandom() > 0.35 + 1.6 * getUrbanDensity(plot)) continue;
        const isTerraced = Math.hypot(...plot) < OLD_TOWN_RADIUS_M * getRandom(0.8, 1.2);
        const [widthM, depthM] = isTerraced
          ? [getRandom(18, 20.5), getRandom(14, 21)]
          : [getRandom(10, 15), getRandom(8, 13)];
        const heading = getHeading(plots, index);
        const center = movePoint(plot, heading + turn, depthM / 2 + (isTerraced ? 8 : getRandom(10, 14)));
        if (isObstructed(center) || streetPoints.find(...center, 14) || houseCenters.find(...center, 18)) continue;
        houseCenters.add(center);
        houses.push({
          center,
          outline: createRectangle(center, heading, widthM, depthM),
          street: street.name,
          houseNumber,
        });
        houseNumber += 2;
      }
    }
  }
  return houses;
}
