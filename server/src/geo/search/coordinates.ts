import { type Coordinates, coordinatesSchema } from '@waypact/core';
import CoordinateParser from 'coordinate-parser';

/** An altitude and parameters may follow the position. With a `q` parameter, the position is only a search hint. */
const GEO_URI_PATTERN = /^geo:(?!.*[?&]q=)([^,]+,[^,;?]+).*/;
/** The parser would read "47,14 9,52" as degrees and minutes. */
const DECIMAL_COMMA_PAIR_PATTERN = /^(\D*\d+),(\d+)([^\d.]+\d+),(\d+\D*)$/;

/** Parses decimal degrees, or degrees with minutes and seconds. Returns undefined for any other text. */
export function parseCoordinates(pastedText: string): Coordinates | undefined {
  const text = pastedText
    .replace(GEO_URI_PATTERN, '$1')
    .replaceAll('−', '-')
    .replace(DECIMAL_COMMA_PAIR_PATTERN, '$1.$2$3.$4');
  const numbers = text.match(/\d+(\.\d+)?/g) ?? [];
  // The parser reads "12 14" as a position, and "999.0" as packed degrees and minutes.
  if (!/[.,°]/.test(text) || numbers.some((number) => Number(number) > 180)) return undefined;
  try {
    const position = new CoordinateParser(text);
    return coordinatesSchema.parse({ lat: position.getLatitude(), lon: position.getLongitude() });
  } catch {
    return undefined;
  }
}
