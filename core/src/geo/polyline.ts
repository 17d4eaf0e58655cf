import polyline from '@mapbox/polyline';

import type { Coordinates } from '../schemas/common';

/** Precision 5, about one metre. */
export function encodePolyline(points: readonly Coordinates[]): string {
  return polyline.encode(points.map(({ lat, lon }) => [lat, lon]));
}

export function decodePolyline(text: string): Coordinates[] {
  return polyline.decode(text).map(([lat, lon]) => ({ lat, lon }));
}
