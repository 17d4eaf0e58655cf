import polylabel from 'polylabel';

import type { Extent, Point } from '../projection';
import { getRegionPath } from '../region-files';
import { clipLine, clipPolygon, createExtentRing, isInExtent, measureSignedArea, type Polygon } from './geometry';
import { LayerWriter } from './layer-writer';
import { classifyArea, classifyLine, computeMinZoom } from './map-features';
import { cleanText, type OsmFeature, type Tags } from './osm-reader';
import { findFacilityName, findPlaceType, isNotable, parseElevationM } from './place-types';
import { PlaceWriter } from './place-writer';
import { buildCoastRings } from './sea';

const MAX_LAND_POINT_COUNT = 400;
/** An area is labelled once it is as large as a square with this side. */
const LABELLED_AREA_SIDE_POINTS = 44;

function measureArea(polygon: Polygon): number {
  return Math.abs(measureSignedArea(polygon[0]!));
}

/** Converts a stream of OpenStreetMap features into a region's layer and search files, clipped to `extent`. */
export class FeatureConverter {
  readonly layers: LayerWriter;
  readonly places: PlaceWriter;
  private readonly coastlines: Point[][] = [];
  /** Every `landPointInterval`-th building. The interval doubles as needed to bound the sample. */
  private landPoints: Point[] = [];
  private landPointInterval = 1;
  private buildingCount = 0;

  constructor(
    regionDirectory: string,
    private readonly extent: Extent,
  ) {
    this.layers = new LayerWriter(getRegionPath(regionDirectory, 'layers'));
    this.places = new PlaceWriter(regionDirectory);
  }

  addFeature(feature: OsmFeature): void {
    if (feature.shape === 'point') this.addPoint(feature.tags, feature.point, 0);
    else if (feature.shape === 'line') this.addLine(feature.tags, feature.line);
    else this.addArea(feature.tags, feature.polygons);
  }

  async finishFiles(): Promise<void> {
    this.layers.writePolygon('land', [createExtentRing(this.extent)], { kind: 'land', minZoom: 0 });
    for (const { kind, ring } of buildCoastRings(this.coastlines, this.extent, this.landPoints))
      this.layers.writePolygon('land', [ring], { kind, minZoom: 0 });
    await this.layers.finishFiles();
    await this.places.finishFiles();
  }

  private addPoint(tags: Tags, point: Point, area: number): void {
    if (!isInExtent(point, this.extent)) return;
    this.places.addPoint(tags, point);

    const name = cleanText(tags.name);
    const [, kind, minZoom = 0, icon] = findPlaceType(tags)?.entry ?? [];
    if (!name || !kind) return;
    const elevationM = kind === 'peak' && parseElevationM(tags);
    this.layers.writeLabel(point, {
      kind,
      icon,
      isNotable: isNotable(tags) || undefined,
      name: elevationM ? `${name}\n${Math.round(elevationM)}\u00a0m` : name,
      minZoom: Math.min(minZoom, computeMinZoom(area, LABELLED_AREA_SIDE_POINTS)),
    });
  }

  private addLine(tags: Tags, line: Point[]): void {
    if (tags.natural === 'coastline') this.coastlines.push(line);
    const properties = classifyLine(tags);
    for (const part of clipLine(line, this.extent)) {
      if (properties) this.layers.writeLine(part, properties);
      this.places.addLine(tags, part);
    }
  }

  private addArea(tags: Tags, polygons: Polygon[]): void {
    for (const polygon of polygons) {
      if (tags.natural === 'coastline') this.coastlines.push(polygon[0]!);
      const properties = classifyArea(tags, measureArea(polygon));
      const isBuilding = properties?.kind === 'building';
      if (properties)
        this.layers.writePolygon(isBuilding ? 'buildings' : 'areas', clipPolygon(polygon, this.extent), properties);
      if (isBuilding) this.sampleLandPoint(polygon[0]![0]!);
    }

    const name = cleanText(tags.name);
    if (name) this.places.localities.addBoundary(name, tags, polygons);
    if (!(name ? findPlaceType(tags) : findFacilityName(tags)) && !tags['addr:housenumber']) return;
    const largestPolygon = polygons.reduce((largest, polygon) =>
      measureArea(polygon) > measureArea(largest) ? polygon : largest,
    );
    const area = measureArea(largestPolygon);
    const [x, y] = polylabel(largestPolygon, Math.max(1, Math.sqrt(area) / 20));
    this.addPoint(tags, [x, y], area);
  }

  private sampleLandPoint(point: Point): void {
    if (this.buildingCount++ % this.landPointInterval !== 0 || this.landPoints.push(point) < MAX_LAND_POINT_COUNT)
      return;
    this.landPoints = this.landPoints.filter((_point, index) => index % 2 === 0);
    this.landPointInterval *= 2;
  }
}
