import { type Coordinates, coordinatesSchema } from '@waypact/core';
import CoordinateParser from 'coordinate-parser';

/** Parses decimal degrees, or degrees with minutes and seconds. Returns undefined for any other text. */
export function parseCoordinates(text: string): Coordinates | undefined {
  const numbers = text.match(/\d+(\.\d+)?/g) ?? [];
  // The parser reads "12 14" as a position, and "999.0" as packed degrees and minutes.
  if (!/[.,°]/.test(text) || numbers.some((number) => Number(number) > 180)) return undefined;
  try {
    const position = new CoordinateParser(text.replace(/^geo:/, '').replaceAll('−', '-'));
    return coordinatesSchema.parse({ lat: position.getLatitude(), lon: position.getLongitude() });
  } catch {
    return undefined;
  }
}
