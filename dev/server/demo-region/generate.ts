import { isInPolygon } from '@waypact/server/geo/import/geometry';
import type { Point } from '@waypact/server/geo/projection';
import { quadtree } from 'd3-quadtree';

import { addLandCover } from './land-cover';
import * as layout from './layout';
import { parsePoints } from './local-plane';
import { OsmDocument, parseTags, type Tags } from './osm-document';
import { INDOOR_PLACES, KEY_PLACES, OUTDOOR_PLACES } from './places';
import { growSideStreets, type House, placeHouses } from './settlements';
import { createCurve, getHeading, movePoint } from './shapes';

const RIVER_HALF_WIDTH_M = 15;
const BRIDGE_HALF_LENGTH_M = 30;
/** Side streets and house centres keep this far from shores, the railway, paths and structures. */
const OBSTACLE_CLEARANCE_M = 20;

/** Splits a way where it crosses the river, and tags those parts as bridges. */
function addWayWithBridges(
  document: OsmDocument,
  points: Point[],
  tags: Tags,
  isOverRiver: (point: Point) => boolean,
): void {
  const bridgeFlags = points.slice(1).map((point, index) => isOverRiver(point) && isOverRiver(points[index]!));
  let startIndex = 0;
  bridgeFlags.forEach((isBridge, index) => {
    if (bridgeFlags[index + 1] === isBridge) return;
    document.addWay(points.slice(startIndex, index + 2), isBridge ? { ...tags, bridge: 'yes' } : tags);
    startIndex = index + 1;
  });
}

function getAddressTags({ street, houseNumber }: House): Tags {
  return { 'addr:street': street, 'addr:housenumber': String(houseNumber) };
}

function addPlaces(document: OsmDocument, houses: House[]): void {
  for (const [name, position, tags] of [...Object.values(KEY_PLACES), ...OUTDOOR_PLACES])
    document.addNode(parsePoints(position)[0]!, parseTags(name, tags));
  const vacantHouses = quadtree(
    houses,
    ({ center }) => center[0],
    ({ center }) => center[1],
  );
  for (const [name, position, tags] of INDOOR_PLACES) {
    const house = vacantHouses.find(...parsePoints(position)[0]!)!;
    vacantHouses.remove(house);
    document.addNode(house.center, { ...parseTags(name, tags), ...getAddressTags(house) });
  }
}

/** The result is the same on every call. */
export function generateDemoRegion(): OsmDocument {
  const document = new OsmDocument();

  const [lake, island, tarn] = [layout.LAKE_SHORE, layout.ISLAND_SHORE, layout.TARN_SHORE].map((shore) =>
    createCurve(shore, { isClosed: true, roughness: 0.06 }),
  ) as [Point[], Point[], Point[]];
  document.addArea([lake, island], { natural: 'water', water: 'lake', name: 'Lake Averil' });
  document.addArea([tarn], { natural: 'water', water: 'lake', name: 'Mirror Tarn' });

  const river = createCurve(layout.RIVER_COURSE, { roughness: 0.08 });
  const [leftBank, rightBank] = [Math.PI / 2, -Math.PI / 2].map((turn) =>
    river.map((point, index) => movePoint(point, getHeading(river, index) + turn, RIVER_HALF_WIDTH_M)),
  ) as [Point[], Point[]];
  document.addWay(river, { waterway: 'river', name: 'River Wend' });
  document.addWay([...leftBank, ...rightBank.toReversed(), leftBank[0]!], { natural: 'water', water: 'river' });
  for (const [name, tags, points] of layout.STREAMS)
    document.addWay(createCurve(points, { roughness: 0.08 }), parseTags(name, tags));

  const riverPoints = quadtree(river);
  const isOverRiver = (point: Point): boolean => riverPoints.find(...point, BRIDGE_HALF_LENGTH_M) !== undefined;
  function addRoutes(definitions: typeof layout.ROADS, roughness: number): { name: string; points: Point[] }[] {
    return definitions.map(([name, tags, controlPoints]) => {
      const points = createCurve(controlPoints, { roughness });
      addWayWithBridges(document, points, parseTags(name, tags), isOverRiver);
      return { name, points };
    });
  }
  const roads = addRoutes(layout.ROADS, 0.012);
  const otherRoutes = [...addRoutes(layout.TRAILS, 0.07), ...addRoutes(layout.SMOOTH_ROUTES, 0)];

  const outlines = [
    ...layout.OPEN_SPACES.map(([name, tags, points]) => ({
      name,
      tags,
      points: createCurve(points, { isClosed: true }),
    })),
    ...layout.STRUCTURES.map(([name, tags, points]) => ({ name, tags, points: parsePoints(points) })),
  ];
  for (const { name, tags, points } of outlines) document.addWay(points, parseTags(name, tags));

  const obstaclePoints = quadtree([
    ...lake,
    ...leftBank,
    ...rightBank,
    ...[...otherRoutes, ...outlines].flatMap(({ points }) => points),
  ]);
  const obstacleRings = [
    lake,
    ...outlines.map(({ points }) => points).filter((points) => points[0]!.join() === points.at(-1)!.join()),
  ];
  const isObstructed = (point: Point): boolean =>
    obstaclePoints.find(...point, OBSTACLE_CLEARANCE_M) !== undefined ||
    obstacleRings.some((ring) => isInPolygon(point, [ring]));

  const sideStreets = growSideStreets(roads, isObstructed);
  for (const { name, points } of sideStreets) document.addWay(points, { highway: 'residential', name });
  const houses = placeHouses([...roads, ...sideStreets], isObstructed);
  for (const house of houses) document.addWay(house.outline, { building: 'yes', ...getAddressTags(house) });

  addPlaces(document, houses);
  addLandCover(
    document,
    roads.map(({ points }) => points),
    houses.map(({ center }) => center),
  );
  return document;
}
