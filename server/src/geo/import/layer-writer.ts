import { execFile } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { MAX_TILE_ZOOM, tileThemeSchema } from '@waypact/core';

import { loadMapnik } from '../mapnik';
import { type Extent, getResolution, type Point } from '../projection';
import {
  getIconFileName,
  getLayerFileName,
  type IconKind,
  type LayerName,
  type LayerProperties,
  ZOOM_BANDS,
} from '../tiles/layers';
import { PALETTES } from '../tiles/palettes';
import { getIconPath } from '../tiles/style-rules';
import { BufferedFile } from './buffered-file';
import { clipPolygon, computeExtent, type Polygon, simplifyLine } from './geometry';
import { DetailGrid } from './tile-size-model';

/** The renderer parses a whole feature for each tile that it touches. */
const MAX_POLYGON_POINT_COUNT = 1500;
const SIMPLIFICATION_TOLERANCE_POINTS = 0.3;

/** Halves `polygon` until each part is small. The parts overlap, or antialiasing would draw a seam between them. */
function subdividePolygon(polygon: Polygon, overlap: number): Polygon[] {
  if (polygon.length === 0) return [];
  if (polygon.reduce((count, ring) => count + ring.length, 0) <= MAX_POLYGON_POINT_COUNT) return [polygon];
  const extent = computeExtent(polygon[0]!);
  const axis = extent[2] - extent[0] > extent[3] - extent[1] ? 0 : 1;
  const [start, end] = [extent[axis], extent[axis + 2]!];
  if (end - start < overlap * 32) return [polygon];
  const halves = [extent.with(axis + 2, (start + end) / 2 + overlap), extent.with(axis, (start + end) / 2 - overlap)];
  return halves.flatMap((half) => subdividePolygon(clipPolygon(polygon, half as Extent), overlap));
}

function roundPoint([x, y]: Point): Point {
  return [Math.round(x * 10) / 10, Math.round(y * 10) / 10];
}

/** Drops the detail that is invisible up to `maxZoom`. */
function generalizeLine(line: Point[], maxZoom: number): Point[] {
  const tolerance = getResolution(maxZoom) * SIMPLIFICATION_TOLERANCE_POINTS;
  return (maxZoom === MAX_TILE_ZOOM ? line : simplifyLine(line, tolerance)).map(roundPoint);
}

function hasArea(ring: Point[]): boolean {
  return ring.length >= 4;
}

/** Streams features into one GeoJSON file per layer and zoom band. */
export class LayerWriter {
  readonly detailGrid = new DetailGrid();
  private readonly filesByName = new Map<string, BufferedFile>();

  constructor(private readonly directory: string) {}

  writeLabel(point: Point, properties: LayerProperties): void {
    this.detailGrid.addLabel(point, properties);
    if (properties.icon) this.writeIcon(properties.kind as IconKind, properties.icon);
    for (const { maxZoom } of ZOOM_BANDS) {
      if (properties.minZoom <= maxZoom) this.writeFeature('labels', maxZoom, 'Point', roundPoint(point), properties);
    }
  }

  writeLine(line: Point[], properties: LayerProperties): void {
    this.detailGrid.addEdge(line, properties.minZoom, properties.name ? 'namedLine' : 'line');
    for (const { maxZoom } of ZOOM_BANDS) {
      if (properties.minZoom <= maxZoom)
        this.writeFeature('lines', maxZoom, 'LineString', generalizeLine(line, maxZoom), properties);
    }
  }

  writePolygon(layer: LayerName, rings: Polygon, properties: LayerProperties): void {
    for (const ring of rings)
      this.detailGrid.addEdge(ring, properties.minZoom, layer === 'buildings' ? 'building' : 'area');
    for (const { minZoom, maxZoom } of ZOOM_BANDS) {
      if (properties.minZoom > maxZoom) continue;
      const bandRings = rings.map((ring) => generalizeLine(ring, maxZoom));
      if (!bandRings[0] || !hasArea(bandRings[0])) continue;
      // The lowest band starts at zoom 0, where one point is wider than most regions.
      for (const part of subdividePolygon(bandRings.filter(hasArea), getResolution(minZoom || maxZoom)))
        this.writeFeature(layer, maxZoom, 'Polygon', part, properties);
    }
  }

  /** Completes the files and builds their spatial indexes. */
  async finishFiles(): Promise<void> {
    for (const file of this.filesByName.values()) {
      file.appendText('\n]}\n');
      file.flush();
      await promisify(execFile)(loadMapnik().mapnik.settings.paths.mapnik_index, ['--depth=12', file.filePath]);
    }
  }

  private writeIcon(kind: IconKind, icon: string): void {
    for (const theme of tileThemeSchema.options) {
      const filePath = path.join(this.directory, getIconFileName(theme, kind, icon));
      if (existsSync(filePath)) return;
      writeFileSync(
        filePath,
        readFileSync(getIconPath(icon), 'utf8').replaceAll('<path ', `<path fill="${PALETTES[theme][kind]}" `),
      );
    }
  }

  private writeFeature(
    layer: LayerName,
    zoom: number,
    type: string,
    coordinates: unknown,
    properties: LayerProperties,
  ): void {
    const fileName = getLayerFileName(layer, zoom);
    const prefix = this.filesByName.has(fileName) ? ',' : '{"type":"FeatureCollection","features":[';
    if (!this.filesByName.has(fileName))
      this.filesByName.set(fileName, new BufferedFile(path.join(this.directory, fileName)));
    const feature = { type: 'Feature', geometry: { type, coordinates }, properties };
    this.filesByName.get(fileName)!.appendText(`${prefix}\n${JSON.stringify(feature)}`);
  }
}
