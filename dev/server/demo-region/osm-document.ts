import type { Point } from '@waypact/server/geo/projection';
import XmlBuilder from 'fast-xml-builder';

import { convertToCoordinates, REGION_EXTENT } from './local-plane';

export type Tags = Record<string, string>;

/** A node, way or relation. Keys that start with `$` are XML attributes. */
export interface OsmElement {
  $id: number;
  $lat?: number;
  $lon?: number;
  nd?: { $ref: number }[];
  member?: { $type: string; $ref: number; $role: string }[];
  tag: { $k: string; $v: string }[];
}

export function parseTags(name: string, queryString: string): Tags {
  return { ...(name && { name }), ...Object.fromEntries(new URLSearchParams(queryString)) };
}

function createTagElements(tags: Tags): OsmElement['tag'] {
  return Object.entries(tags).map(([$k, $v]) => ({ $k, $v }));
}

/** Builds OpenStreetMap XML. Ways that have a point in common share its node, and so are connected. */
export class OsmDocument {
  readonly elements: Record<'node' | 'way' | 'relation', OsmElement[]> = { node: [], way: [], relation: [] };
  private readonly nodeIdsByPosition = new Map<string, number>();

  addNode(point: Point, tags: Tags = {}): number {
    const { lat, lon } = convertToCoordinates(point);
    return this.addElement('node', { $lat: lat, $lon: lon }, tags);
  }

  addWay(points: Point[], tags: Tags = {}): number {
    const nodeReferences = points.map((point) => {
      const position = point.join();
      if (!this.nodeIdsByPosition.has(position)) this.nodeIdsByPosition.set(position, this.addNode(point));
      return { $ref: this.nodeIdsByPosition.get(position)! };
    });
    return this.addElement('way', { nd: nodeReferences }, tags);
  }

  /** `rings` holds the outer ring, then its holes. */
  addArea(rings: Point[][], tags: Tags): number {
    if (rings.length === 1) return this.addWay(rings[0]!, tags);
    const members = rings.map((ring, index) => ({
      $type: 'way',
      $ref: this.addWay(ring),
      $role: index === 0 ? 'outer' : 'inner',
    }));
    return this.addElement('relation', { member: members }, { type: 'multipolygon', ...tags });
  }

  serializeXml(): string {
    const southWest = convertToCoordinates([REGION_EXTENT[0], REGION_EXTENT[1]]);
    const northEast = convertToCoordinates([REGION_EXTENT[2], REGION_EXTENT[3]]);
    const bounds = { $minlat: southWest.lat, $minlon: southWest.lon, $maxlat: northEast.lat, $maxlon: northEast.lon };
    return new XmlBuilder({
      ignoreAttributes: false,
      attributeNamePrefix: '$',
      suppressEmptyNode: true,
      format: true,
    }).build({
      '?xml': { $version: '1.0', $encoding: 'UTF-8' },
      osm: { $version: '0.6', bounds, ...this.elements },
    });
  }

  private addElement(type: keyof typeof this.elements, content: Partial<OsmElement>, tags: Tags): number {
    return this.elements[type].push({ $id: this.elements[type].length + 1, ...content, tag: createTagElements(tags) });
  }
}
