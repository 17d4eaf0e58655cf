import { MAP_COLORS_BY_SCHEME, type MapColors } from '@/theme/map-colors';
import { useSchemeName } from '@/theme/styles';

import type { MapLine } from './types';

/** From the lowest layer to the highest. */
export const LINE_STYLES = [
  { kind: 'area', colorName: 'route', width: 2 },
  { kind: 'muted', colorName: 'muted', width: 3.5 },
  { kind: 'route', colorName: 'route', width: 6 },
  { kind: 'track', colorName: 'track', width: 4.5 },
] as const satisfies { kind: MapLine['kind']; colorName: keyof MapColors; width: number }[];

export const LINE_CASING_WIDTH = 3;

export function useMapColors(): MapColors {
  return MAP_COLORS_BY_SCHEME[useSchemeName()];
}
