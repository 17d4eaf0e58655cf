import { type Coordinates, wrapLongitude } from '@waypact/core';
import type { FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import worldAtlas from 'world-atlas/countries-110m.json';

/** Continues longitudes past ±180, so that a line across the antimeridian does not run around the world. */
function unwrapPositions(positions: Position[]): Position[] {
  let previousLon = positions[0]?.[0] ?? 0;
  return positions.map(([lon, lat]) => [(previousLon += wrapLongitude(lon! - previousLon)), lat!]);
}

export function convertToPositions(points: readonly Coordinates[]): Position[] {
  return unwrapPositions(points.map(({ lat, lon }) => [lon, lat]));
}

/** world-atlas is spherical: Russia's rings cross the antimeridian, and Antarctica's encloses the pole. */
function flattenRing(ring: Position[]): Position[] {
  const positions = unwrapPositions(ring);
  const [firstLon, lastLon] = [positions[0]![0]!, positions.at(-1)![0]!];
  return Math.abs(lastLon - firstLon) < 180 ? positions : [...positions, [lastLon, -90], [firstLon, -90], ring[0]!];
}

export function createWorldOutline(): MultiPolygon {
  const topology = worldAtlas as unknown as Parameters<typeof feature>[0];
  const { features } = feature(topology, topology.objects.countries!) as FeatureCollection<Polygon | MultiPolygon>;
  const polygons = features.flatMap(({ geometry }) =>
    geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
  );
  return { type: 'MultiPolygon', coordinates: polygons.map((rings) => rings.map(flattenRing)) };
}
