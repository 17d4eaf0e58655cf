import { wrapLongitude } from '../geo/distance';
import type { TrackPoint, TrackSegments } from '../tracks/stats';

export const GPX_MIME_TYPE = 'application/gpx+xml';

/** Everything outside XML 1.0's `Char` production, which not even a character reference may express. */
const NON_XML_CHARACTER_PATTERN = /[^\t\n\r\x20-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function escapeText(text: string): string {
  return text.replace(NON_XML_CHARACTER_PATTERN, '').replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

/** `xsd:decimal` has no exponent notation, which `String` uses below 1e-6. */
function formatDecimal(value: number): string {
  const text = String(value);
  return text.includes('e') ? value.toFixed(20).replace(/\.?0+$/, '') : text;
}

function serializePoint({ lat, lon, ele, time }: TrackPoint): string {
  const elevationElement = ele === undefined ? '' : `<ele>${formatDecimal(ele)}</ele>`;
  const timeElement = time === undefined ? '' : `<time>${new Date(time).toISOString()}</time>`;
  // The schema excludes a longitude of 180, which wraps to -180.
  const attributes = `lat="${formatDecimal(lat)}" lon="${formatDecimal(wrapLongitude(lon))}"`;
  return `      <trkpt ${attributes}>${elevationElement}${timeElement}</trkpt>\n`;
}

/** Writes GPX 1.1 with one track, and one `trkseg` per segment. */
export function serializeGpx({ name = '', segments }: { name?: string; segments: TrackSegments }): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>\n',
    '<gpx version="1.1" creator="Waypact" xmlns="http://www.topografix.com/GPX/1/1">\n',
    `  <trk>\n    <name>${escapeText(name)}</name>\n`,
    ...segments.map((segment) => `    <trkseg>\n${segment.map(serializePoint).join('')}    </trkseg>\n`),
    '  </trk>\n</gpx>\n',
  ].join('');
}
