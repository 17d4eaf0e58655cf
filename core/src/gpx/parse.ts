import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

import type { Coordinates } from '../schemas/common';
import { MAX_TRACK_TIME, MIN_TRACK_TIME } from '../schemas/trips';
import type { TrackPoint } from '../tracks/stats';
import { assertGpxSize, type GpxDocument, GpxError } from './document';
import { type GpxFragment, splitGpxText } from './fragments';

/** fast-xml-parser's ordered form: the element's name maps to its children. */
type XmlNode = { [name: string]: XmlNode[] | undefined } & { ':@'?: { lat?: string; lon?: string }; '#text'?: string };

const MAX_ELEVATION_M = 1_000_000;
const DECIMAL_PATTERN = /^\s*[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?\s*$/i;
const TIME_PATTERN = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d)?(?:[.,](\d+))? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;

const xmlParser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  // Trimming would remove the spaces between text and CDATA.
  trimValues: false,
  // Enables numeric character references.
  htmlEntities: true,
  jPath: false,
});

function selectElements(nodes: XmlNode[], name: string): XmlNode[] {
  return nodes.filter((node) => node[name]);
}

/** Returns the children of every element called `name`. */
function selectChildren(nodes: XmlNode[], name: string): XmlNode[] {
  return nodes.flatMap((node) => node[name] ?? []);
}

function readText(nodes: XmlNode[], name: string): string | undefined {
  const children = nodes.find((node) => node[name])?.[name];
  return children?.reduce((text, child) => text + (child['#text'] ?? ''), '').trim() || undefined;
}

function parseDecimal(text: string | undefined, maxMagnitude: number): number | undefined {
  const value = Number(text);
  return Math.abs(value) <= maxMagnitude && DECIMAL_PATTERN.test(text!) ? value : undefined;
}

/** `Date.parse` reads a time without a zone as local, and engines agree only on the one form built here. */
function parseTime(text = ''): number | undefined {
  const [, date, minutes, seconds = ':00', fraction = '', zoneHours = '+00', zoneMinutes = '00'] =
    TIME_PATTERN.exec(text) ?? [];
  if (!date) return undefined;
  const time = Date.parse(`${date}T${minutes}${seconds}.${`${fraction}000`.slice(0, 3)}${zoneHours}:${zoneMinutes}`);
  return time >= MIN_TRACK_TIME && time <= MAX_TRACK_TIME ? time : undefined;
}

function readCoordinates(element: XmlNode): Coordinates | undefined {
  const lat = parseDecimal(element[':@']?.lat, 90);
  const lon = parseDecimal(element[':@']?.lon, 180);
  return lat === undefined || lon === undefined ? undefined : { lat, lon };
}

function readTrackPoint(element: XmlNode): TrackPoint | undefined {
  const point: TrackPoint | undefined = readCoordinates(element);
  if (!point) return undefined;
  const ele = parseDecimal(readText(element.trkpt!, 'ele'), MAX_ELEVATION_M);
  const time = parseTime(readText(element.trkpt!, 'time'));
  if (ele !== undefined) point.ele = ele;
  if (time !== undefined) point.time = time;
  return point;
}

/** Returns the children of `gpx`. */
function parseFragment(text: string, { xml, startIndex }: GpxFragment): XmlNode[] {
  const validation = XMLValidator.validate(xml);
  if (validation !== true) {
    const lineNumber = text.slice(0, startIndex).split('\n').length + validation.err.line - 1;
    throw new GpxError('malformed', `invalid XML at lineNumber=${lineNumber}: ${validation.err.code}`, lineNumber);
  }
  try {
    return selectChildren(xmlParser.parse(xml), 'gpx');
  } catch (error) {
    throw new GpxError('malformed', (error as Error).message);
  }
}

/** Yields the parsed fraction of `bytes` after each few milliseconds of work. Throws `GpxError`. */
export function* parseGpxIncrementally(bytes: Uint8Array): Generator<number, GpxDocument> {
  assertGpxSize(bytes.length);
  const text = new TextDecoder(getEncoding(bytes, { defaultEncoding: 'utf-8' })).decode(bytes);
  const segments: TrackPoint[][] = [];
  const waypoints: GpxDocument['waypoints'] = [];
  let skippedPointCount = 0;
  let trackName: string | undefined;
  let documentName: string | undefined;

  for (const fragment of splitGpxText(text)) {
    const rootChildren = parseFragment(text, fragment);
    const trackChildren = selectChildren(rootChildren, 'trk');
    trackName ??= readText(trackChildren, 'name');
    // GPX 1.0 has no `metadata` element.
    documentName ??= readText(selectChildren(rootChildren, 'metadata'), 'name') ?? readText(rootChildren, 'name');

    for (const element of selectElements(rootChildren, 'wpt')) {
      const coordinates = readCoordinates(element);
      const description = readText(element.wpt!, 'desc') ?? readText(element.wpt!, 'cmt');
      if (coordinates) waypoints.push({ ...coordinates, name: readText(element.wpt!, 'name'), description });
      else skippedPointCount += 1;
    }
    for (const [index, { trkseg }] of selectElements(trackChildren, 'trkseg').entries()) {
      if (index > 0 || !fragment.continuesSegment) segments.push([]);
      for (const point of selectElements(trkseg!, 'trkpt').map(readTrackPoint)) {
        if (point) segments[segments.length - 1]!.push(point);
        else skippedPointCount += 1;
      }
    }
    yield fragment.endIndex / text.length;
  }
  return {
    name: trackName ?? documentName,
    segments: segments.filter((segment) => segment.length > 0),
    waypoints,
    skippedPointCount,
  };
}

/** Reads GPX 1.0 or 1.1. Throws `GpxError`. */
export function parseGpx(bytes: Uint8Array): GpxDocument {
  const steps = parseGpxIncrementally(bytes);
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
