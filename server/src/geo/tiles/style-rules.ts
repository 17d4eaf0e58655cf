import { createRequire } from 'node:module';
import path from 'node:path';

import type { LayerName, LayerProperties } from './layers';

export interface Symbolizer {
  type: 'Polygon' | 'Line' | 'Markers' | 'Text' | 'Shield';
  attributes: Record<string, string | number | boolean | undefined>;
}

/** One pass over a layer. Later rules draw on top, and their labels yield to those of earlier rules. */
export interface StyleRule {
  kinds: readonly LayerProperties['kind'][];
  /** A Mapnik filter expression. */
  condition?: string;
  symbolizers: Symbolizer[];
}

export interface StyleLayer {
  name: LayerName;
  rules: StyleRule[];
}

export const FONT_NAMES = {
  regular: 'Geist Regular',
  italic: 'Geist Italic',
  medium: 'Geist Medium',
  semibold: 'Geist SemiBold',
};

/** Values by zoom. */
export type ZoomStops = Record<number, number>;

/** Interpolates geometrically between `stops`, and clamps outside them. */
export function interpolateStops(stops: ZoomStops, zoom: number): number {
  const zooms = Object.keys(stops).map(Number);
  const lowerZoom = zooms.findLast((stop) => stop <= zoom) ?? zooms[0]!;
  const upperZoom = zooms.find((stop) => stop >= zoom) ?? lowerZoom;
  const fraction = upperZoom === lowerZoom ? 0 : (zoom - lowerZoom) / (upperZoom - lowerZoom);
  return stops[lowerZoom]! * (stops[upperZoom]! / stops[lowerZoom]!) ** fraction;
}

export function getIconPath(iconName: string): string {
  const packageDirectory = path.dirname(createRequire(import.meta.url).resolve('@mapbox/maki/package.json'));
  return path.join(packageDirectory, 'icons', `${iconName}.svg`);
}
