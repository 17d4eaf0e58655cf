import Flatbush from 'flatbush';

import { getMetersPerUnit, type Point, unprojectPoint } from '../projection';
import { computeExtent, isInPolygon, measureDistance, type Polygon, simplifyLine } from './geometry';
import type { Tags } from './osm-reader';

/** How far from its centre a settlement lends its name to other places. */
const SETTLEMENT_RADII_M = new Map([
  ['city', 12_000],
  ['town', 6000],
  ['village', 3500],
  ['hamlet', 600],
]);
const MUNICIPALITY_ADMIN_LEVEL = '8';
const BOUNDARY_TOLERANCE = 30;

interface Settlement {
  name: string;
  point: Point;
  radius: number;
  rank: number;
}

/** Returns a function that lists the `items` whose extent contains a point. */
function createSpatialIndex<Item>(items: Item[], getCorners: (item: Item) => Point[]): (point: Point) => Item[] {
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length);
  for (const item of items) index.add(...computeExtent(getCorners(item)));
  index.finish();
  return (point) => index.search(...point, ...point).map((itemIndex) => items[itemIndex]!);
}

export function isSettlement(category: string): boolean {
  return SETTLEMENT_RADII_M.has(category);
}

/** Collects settlements and municipal boundaries, to tell which town a place is in. */
export class LocalityCollector {
  private readonly settlements: Settlement[] = [];
  private readonly municipalities: { name: string; polygon: Polygon }[] = [];

  addSettlement(name: string, tags: Tags, point: Point): void {
    const radiusM = SETTLEMENT_RADII_M.get(tags.place ?? '');
    if (!radiusM) return;
    const rank = radiusM + Math.log1p(Math.abs(Number.parseInt(tags.population ?? '')) || 0);
    this.settlements.push({ name, point, rank, radius: radiusM / getMetersPerUnit(unprojectPoint(point)) });
  }

  addBoundary(name: string, tags: Tags, polygons: Polygon[]): void {
    if (tags.boundary !== 'administrative' || tags.admin_level !== MUNICIPALITY_ADMIN_LEVEL) return;
    for (const polygon of polygons)
      this.municipalities.push({ name, polygon: polygon.map((ring) => simplifyLine(ring, BOUNDARY_TOLERANCE)) });
  }

  getMainSettlementPoint(): Point | undefined {
    return this.settlements.toSorted((first, second) => second.rank - first.rank)[0]?.point;
  }

  /** The lookup returns the enclosing municipality, or else the settlement that is nearest relative to its size. */
  createLookup(): (point: Point) => string | undefined {
    const findMunicipalities = createSpatialIndex(this.municipalities, ({ polygon }) => polygon[0]!);
    const findSettlements = createSpatialIndex(this.settlements, ({ point: [x, y], radius }) => [
      [x - radius, y - radius],
      [x + radius, y + radius],
    ]);
    return (point) =>
      findMunicipalities(point).find(({ polygon }) => isInPolygon(point, polygon))?.name ??
      findSettlements(point)
        .map((settlement) => ({
          name: settlement.name,
          relativeDistance: measureDistance(point, settlement.point) / settlement.radius,
        }))
        .filter(({ relativeDistance }) => relativeDistance <= 1)
        .sort((first, second) => first.relativeDistance - second.relativeDistance)[0]?.name;
  }
}
