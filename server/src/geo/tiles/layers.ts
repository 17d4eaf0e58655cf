import { MAX_TILE_ZOOM, type TileTheme } from '@waypact/core';

/** The contract between the importer, which writes the layer files, and the style, which draws them. */
export type LayerName = 'land' | 'areas' | 'buildings' | 'lines' | 'labels';

/** Each layer has one file per band, simplified for the band's `maxZoom`. */
export const ZOOM_BANDS = [
  { minZoom: 0, maxZoom: 7 },
  { minZoom: 8, maxZoom: 9 },
  { minZoom: 10, maxZoom: 11 },
  { minZoom: 12, maxZoom: 13 },
  { minZoom: 14, maxZoom: MAX_TILE_ZOOM },
];

export function getLayerFileName(layer: LayerName, zoom: number): string {
  return `${layer}-z${ZOOM_BANDS.find((band) => zoom <= band.maxZoom)!.minZoom}.geojson`;
}

/** Mapnik cannot recolour the image of a shield, so the importer writes a copy of each icon per colour. */
export function getIconFileName(theme: TileTheme, kind: string, icon: string): string {
  return `icon-${theme}-${kind}-${icon}.svg`;
}

/** In drawing order. */
export const AREA_KINDS = [
  'farmland',
  'urban',
  'grass',
  'rock',
  'park',
  'wood',
  'ice',
  'sand',
  'pitch',
  'paved',
] as const;
export type AreaKind = (typeof AREA_KINDS)[number] | 'water' | 'land' | 'island' | 'pier' | 'building';

/** In drawing order. */
export const ROAD_KINDS = ['service', 'pedestrian', 'street', 'tertiary', 'secondary', 'primary', 'motorway'] as const;
export type RoadKind = (typeof ROAD_KINDS)[number];
export type LineKind =
  | RoadKind
  | 'track'
  | 'trail'
  | 'footway'
  | 'river'
  | 'stream'
  | 'rail'
  | 'aerialway'
  | 'ferry'
  | 'pier'
  | 'runway'
  | 'border';

/** The kinds of label that have an icon, in order of priority. */
export const ICON_KINDS = ['peak', 'sight', 'transport', 'outdoor', 'food', 'amenity'] as const;
export type IconKind = (typeof ICON_KINDS)[number];
export type LabelKind = 'city' | 'town' | 'village' | 'district' | 'hamlet' | 'lake' | 'nature' | IconKind;

export interface LayerProperties {
  kind: AreaKind | LineKind | LabelKind;
  minZoom: number;
  name?: string;
  /** The name of a Maki icon. */
  icon?: string;
  structure?: 'bridge' | 'tunnel';
  isOneWay?: boolean;
  /** Wins label collisions. */
  isNotable?: boolean;
}
