import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  computeTrackStats,
  countTrackPoints,
  createTripFileName,
  MAX_GPX_BYTES,
  parseGpx,
  parseGpxIncrementally,
  serializeGpx,
  summarizeTrack,
} from '../src';

const { TEST_DATA_DIRECTORY } = process.env;
const START_TIME = Date.UTC(2026, 5, 6, 9);

const CLEAN_GPX = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1">
  <wpt lat="47.2" lon="9.6"><name>Hütte</name><desc>Soup</desc></wpt>
  <trk>
    <name>Café &amp; ridge</name>
    <trkseg>
      <trkpt lat="47.1" lon="9.5"><ele>455.5</ele><time>2026-06-06T09:00:00Z</time></trkpt>
      <trkpt lat="47.101" lon="9.5"><ele>460</ele><time>2026-06-06T09:01:30Z</time></trkpt>
    </trkseg>
  </trk>
</gpx>`;

function parseText(content: string | Buffer) {
  return parseGpx(Buffer.from(content));
}

function wrapPoints(points: string) {
  return `<gpx><trk><trkseg>${points}</trkseg></trk></gpx>`;
}

function parseTimes(...times: (string | undefined)[]) {
  const points = times.map(
    (time, index) => `<trkpt lat="${index / 1000}" lon="0">${time ? `<time>${time}</time>` : ''}</trkpt>`,
  );
  return parseText(wrapPoints(points.join(''))).segments;
}

function createLongSegments() {
  return [1500, 1, 2500].map((length) =>
    Array.from({ length }, (_, index) => ({ lat: index / 1000, lon: length / 100, time: START_TIME + index })),
  );
}

describe('parseGpx', () => {
  test.each(
    Object.entries({
      'the clean file': CLEAN_GPX,
      'GPX 1.0': CLEAN_GPX.replace('"1.1"', '"1.0"').replace('1/1', '1/0'),
      'a BOM': `\uFEFF${CLEAN_GPX}`,
      'UTF-16LE': Buffer.from(`\uFEFF${CLEAN_GPX.replace('UTF-8', 'UTF-16')}`, 'utf16le'),
      'UTF-16BE': Buffer.from(`\uFEFF${CLEAN_GPX.replace('UTF-8', 'UTF-16')}`, 'utf16le').swap16(),
      'declared Latin-1': Buffer.from(CLEAN_GPX.replace('UTF-8', 'ISO-8859-1'), 'latin1'),
      'CRLF and leading blank lines': `\n\n${CLEAN_GPX}\n`.replaceAll('\n', '\r\n'),
      'trailing NUL bytes': CLEAN_GPX.padEnd(1024, '\0'),
      'prefixed elements': CLEAN_GPX.replace(/<(\/?)(?=[a-z])/g, '<$1g:').replace('xmlns', 'xmlns:g'),
      CDATA: CLEAN_GPX.replace('&amp;', '<![CDATA[&]]>').replace('460', '<![CDATA[460]]>'),
      'character references': CLEAN_GPX.replace('é', '&#233;').replace('ü', '&#xFC;'),
      'single quotes and padded values': CLEAN_GPX.replace('"47.1"', "' 47.1 '").replaceAll('<time>', '<time>\n '),
      comments: CLEAN_GPX.replace('</trkseg>', '<!-- <trkpt lat="1" lon="1"/> --></trkseg>'),
      extensions: CLEAN_GPX.replaceAll('<ele>', '<extensions><x:ele>1</x:ele><time>5</time></extensions><ele>'),
      'exponent notation': CLEAN_GPX.replace('47.1"', '4.71E1"').replace('455.5', '4555e-1'),
      'a zone offset': CLEAN_GPX.replace('09:00:00Z', '11:30:00.0000000+02:30'),
      'times with no zone': CLEAN_GPX.replaceAll('Z<', '<'),
    }),
  )('reads %s', (_title, content) => {
    expect(parseText(content)).toEqual({
      name: 'Café & ridge',
      segments: [
        [
          { lat: 47.1, lon: 9.5, ele: 455.5, time: START_TIME },
          { lat: 47.101, lon: 9.5, ele: 460, time: START_TIME + 90_000 },
        ],
      ],
      waypoints: [{ lat: 47.2, lon: 9.6, name: 'Hütte', description: 'Soup' }],
      skippedPointCount: 0,
    });
  });

  test('returns every non-empty segment of several tracks', () => {
    const createSegment = (lat) => `<trkseg><trkpt lat="${lat}" lon="0"/></trkseg>`;
    const gpx = `<gpx><trk><trkseg/>${createSegment(1)}${createSegment(2)}</trk><trk/><trk>${createSegment(3)}</trk></gpx>`;
    expect(parseText(gpx).segments).toEqual([1, 2, 3].map((lat) => [{ lat, lon: 0 }]));
  });

  test.each([
    ['no times', [undefined, undefined], 0],
    ['some times', [undefined, '2026-06-06T09:00:00Z', 'soon', '2026-06-06T09:02:00Z'], 120],
    ['time running backwards', ['2026-06-06T09:00:00Z', '2026-06-06T08:00:00Z', '2026-06-06T08:00:30Z'], 30],
    ['one early time', ['2026-06-06T09:00:00Z', '2026-06-05T09:01:00Z', '2026-06-06T09:02:00Z'], 120],
  ])('computes the duration of a track with %s', (_title, times, expectedSec) => {
    const segments = parseTimes(...times);
    expect(segments[0]).toHaveLength(times.length);
    expect(computeTrackStats(segments).movingSec).toBe(expectedSec);
  });

  test.each(['1970-01-01T00:00:00Z', '1989-12-31T00:00:00Z'])('ignores %s from a clock that was not set', (time) => {
    const segments = parseTimes(time, '2026-06-06T09:00:00Z', time, '2026-06-06T09:02:00Z');
    expect(summarizeTrack(segments, 0)).toMatchObject({ movingSec: 120, startedAt: '2026-06-06T09:00:00.000Z' });
  });

  test('skips and counts points with invalid coordinates', () => {
    const attributes = [
      'lat="100" lon="0"',
      'lat="1" lon="181"',
      'lat="" lon="1"',
      'lon="1"',
      'lat="0x1" lon="1"',
      'lat="0" lon="0"',
    ];
    const document = parseText(wrapPoints(attributes.map((text) => `<trkpt ${text}/>`).join('')));
    expect(document).toMatchObject({ segments: [[{ lat: 0, lon: 0 }]], skippedPointCount: 5 });
  });

  test('returns waypoints and no segments for a file without track points', () => {
    const gpx = '<gpx><wpt lat="1" lon="2"><name>007</name></wpt><rte><rtept lat="1" lon="1"/></rte></gpx>';
    expect(parseText(gpx)).toMatchObject({ segments: [], waypoints: [{ lat: 1, lon: 2, name: '007' }] });
    expect(parseText('<gpx/>').segments).toEqual([]);
  });

  test.each([
    ['not_xml', ''],
    ['not_xml', '{"type": "FeatureCollection"}'],
    ['not_gpx', '<kml><Document/></kml>'],
    ['not_gpx', '<!DOCTYPE html><html><br></html>'],
    ['malformed', CLEAN_GPX.replace('</trkseg>', '')],
    ['malformed', CLEAN_GPX.replace('&amp;', '&')],
    ['malformed', CLEAN_GPX + CLEAN_GPX],
  ])('throws %s for case %#', (code, content) => {
    expect(() => parseText(content)).toThrow(expect.objectContaining({ code }));
  });

  test('throws truncated wherever the file is cut', () => {
    for (let length = 1; length < CLEAN_GPX.length; length++) {
      expect(() => parseText(CLEAN_GPX.slice(0, length))).toThrow(expect.objectContaining({ code: 'truncated' }));
    }
  });

  test('throws too_large above 20 MB', () => {
    expect(() => parseGpx(new Uint8Array(MAX_GPX_BYTES + 1))).toThrow(expect.objectContaining({ code: 'too_large' }));
  });

  test('joins segments across fragments, whatever markup lies in comments and CDATA', () => {
    const segments = createLongSegments();
    const escapedMarkup = '<!-- </trkseg><trkseg> --><desc><![CDATA[<trkpt>]]></desc></trkpt>';
    const gpx = serializeGpx({ segments }).replaceAll('</trkpt>', escapedMarkup);
    const fractions = [...parseGpxIncrementally(Buffer.from(gpx))];
    expect(fractions.length).toBeGreaterThan(10);
    expect(fractions.at(-1)).toBe(1);
    expect(parseText(gpx).segments).toEqual(segments);
  });

  test('reports the line of an error in a later fragment', () => {
    const lines = serializeGpx({ segments: createLongSegments() }).split('\n');
    lines[2999] = lines[2999].replace('</time>', '</ele>');
    expect(() => parseText(lines.join('\n'))).toThrow(expect.objectContaining({ code: 'malformed', lineNumber: 3000 }));
  });
});

const EDGE_CASE_TRIP = {
  name: 'Fish & Chips <3 ]]>',
  segments: [[{ lat: 51.5, lon: -0.0000002, ele: 1e-9, time: START_TIME }], [{ lat: -90, lon: 180 }]],
};

describe('serializeGpx', () => {
  test('escapes the name and writes plain decimals within the schema range', () => {
    const gpx = serializeGpx(EDGE_CASE_TRIP);
    expect(gpx.match(/<trkseg>|lon="[^"]*"/g)).toEqual(['<trkseg>', 'lon="-0.0000002"', '<trkseg>', 'lon="-180"']);
    expect(parseText(gpx).name).toBe(EDGE_CASE_TRIP.name);
    expect(parseText(serializeGpx({ name: 'a\u0001b 🥾', segments: [] })).name).toBe('ab 🥾');
  });

  test('round-trips through parseGpx', () => {
    const createDecimal = (limit) =>
      fc.integer({ min: -limit * 1e7, max: limit * 1e7 - 1 }).map((value) => value / 1e7);
    const point = fc.record(
      {
        lat: createDecimal(90),
        lon: createDecimal(180),
        ele: createDecimal(200),
        time: fc.integer({ min: 0, max: 4e12 }),
      },
      { requiredKeys: ['lat', 'lon'] },
    );
    const name = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })).map((text) => `a${text}z`);
    fc.assert(
      fc.property(fc.record({ name, segments: fc.array(fc.array(point, { minLength: 1 })) }), (trip) => {
        expect(parseText(serializeGpx(trip))).toEqual({ ...trip, waypoints: [], skippedPointCount: 0 });
      }),
      { seed: 7, numRuns: 300 },
    );
  });
});

test.each([
  ['Ridge loop', 'Ridge loop.gpx'],
  ['../../etc/passwd', 'etc passwd.gpx'],
  ['a:b*c?"d"\\e|f\n100%#', 'a b c d e f 100.gpx'],
  ['...', 'Trip.gpx'],
  ['CON', 'CON trip.gpx'],
  ['山 🥾', '山 🥾.gpx'],
])('createTripFileName converts %j', (tripName, expectedName) => {
  expect(createTripFileName(tripName, 'gpx')).toBe(expectedName);
});

describe.runIf(TEST_DATA_DIRECTORY)('with the GPX sample set', () => {
  const getPath = (fileName) => path.join(TEST_DATA_DIRECTORY, 'gpx', fileName);

  test('matches expected.json for every file', () => {
    for (const [fileName, expected] of Object.entries(JSON.parse(readFileSync(getPath('expected.json'), 'utf8')))) {
      const { segments, waypoints, skippedPointCount } = parseGpx(readFileSync(getPath(fileName)));
      const { distanceM, startedAt, endedAt } = summarizeTrack(segments, 0);
      const timedPointCount = segments.flat().filter(({ time }) => time !== undefined).length;
      expect.soft(expected, fileName).toMatchObject({
        trackPointCount: countTrackPoints(segments),
        segmentCount: segments.length,
        waypointCount: waypoints.length,
        invalidPointCount: skippedPointCount,
        timedPointCount,
        distanceM: expect.closeTo(distanceM, 2),
        ...(timedPointCount > 0 && { startedAt, endedAt }),
      });
    }
  });

  test('writes a file that xmllint validates against gpx11.xsd', () => {
    const options = { input: serializeGpx(EDGE_CASE_TRIP), stdio: 'pipe' } as const;
    expect(() =>
      execFileSync('xmllint', ['--noout', '--nonet', '--schema', getPath('gpx11.xsd'), '-'], options),
    ).not.toThrow();
  });
});
