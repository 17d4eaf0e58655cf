import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { loadMapnik } from '../mapnik';
import { type Point, projectCoordinates } from '../projection';
import type { Polygon } from './geometry';

export type Tags = Partial<Record<string, string>>;

export type OsmFeature = { tags: Tags } & (
  { shape: 'point'; point: Point } | { shape: 'line'; line: Point[] } | { shape: 'area'; polygons: Polygon[] }
);

const GDAL_LAYER_NAMES = { point: 'points', line: 'lines', area: 'multipolygons' };

const GDAL_CONFIG = `[general]
closed_ways_are_polygons=aeroway=aerodrome,aeroway=apron,amenity,boundary,building,craft,historic,landuse,leisure,man_made,natural,office,place,shop,tourism,waterway=riverbank,waterway=dock
tags_format=json
${Object.values(GDAL_LAYER_NAMES)
  .map((name) => `[${name}]\nall_tags=yes\nother_tags=no\nignore=source,note,created_by`)
  .join('\n')}
`;

/** Native features are freed only by finalizers, which run on the event loop. */
const FEATURES_PER_TICK = 2000;

/** A feature set holds no reference to its data source, and crashes the process if that is garbage-collected. */
const openDatasources = new Set<object>();

function projectLine(line: Point[]): Point[] {
  return line.map(([lon, lat]) => projectCoordinates({ lat, lon }));
}

function parseFeature(shape: OsmFeature['shape'], geoJson: string): OsmFeature | undefined {
  const { geometry, properties } = JSON.parse(geoJson);
  if (!geometry?.coordinates?.length || !properties.all_tags) return undefined;
  const tags: Tags = JSON.parse(properties.all_tags);
  if (shape === 'point') return { shape, tags, point: projectLine([geometry.coordinates])[0]! };
  if (shape === 'line') return { shape, tags, line: projectLine(geometry.coordinates) };
  return { shape, tags, polygons: geometry.coordinates.map((polygon: Polygon) => polygon.map(projectLine)) };
}

/** Streams the tagged features of one shape through GDAL, which keeps its node index in files beside `filePath`. */
export async function* readOsmFeatures<Shape extends OsmFeature['shape']>(
  filePath: string,
  shape: Shape,
): AsyncGenerator<OsmFeature & { shape: Shape }> {
  // GDAL takes these options only from the environment.
  process.env.CPL_TMPDIR = path.dirname(filePath);
  process.env.OSM_CONFIG_FILE = path.join(path.dirname(filePath), 'osmconf.ini');
  // Every extract has relations with missing members, and GDAL would print a warning for each.
  process.env.CPL_LOG = '/dev/null';
  await writeFile(process.env.OSM_CONFIG_FILE, GDAL_CONFIG);

  // With `layer` in place of `layer_by_sql`, GDAL drops most features of a large file without an error.
  const datasource = new (loadMapnik().mapnik.Datasource)({
    type: 'ogr',
    file: filePath,
    layer_by_sql: `select * from ${GDAL_LAYER_NAMES[shape]}`,
    extent: '-180,-90,180,90',
  });
  openDatasources.add(datasource);
  try {
    const features = datasource.featureset();
    for (let count = 1, nativeFeature; (nativeFeature = features?.next()); count++) {
      const feature = parseFeature(shape, nativeFeature.toJSON());
      if (feature) yield feature as OsmFeature & { shape: Shape };
      if (count % FEATURES_PER_TICK === 0) await setImmediate();
    }
  } finally {
    openDatasources.delete(datasource);
  }
}

/** Returns a tag value as one line of storable text, or undefined if it is blank. */
export function cleanText(text: string | undefined): string | undefined {
  return (
    text
      ?.toWellFormed()
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim() || undefined
  );
}
