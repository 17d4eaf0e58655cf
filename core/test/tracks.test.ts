import { createTestSegment, offsetCoordinates } from '@waypact/dev/testing/test-trips';
import { describe, expect, test } from 'vitest';

import {
  ACHIEVEMENT_LAYOUT,
  buildReplayTimeline,
  computeCurrentSpeedMps,
  computeTrackStats,
  countTrackPoints,
  decodeTrackChunks,
  downsampleTrack,
  encodeTrackChunks,
  fitTrackFrame,
  formatMovingTime,
  formatStopwatch,
  getPlayedSegments,
  getReplayPosition,
  summarizeTrack,
  tripSummarySchema,
} from '../src';

const ANTIMERIDIAN_SEGMENT = [
  { lat: 0, lon: 179.99 },
  { lat: 0, lon: -179.99 },
];

function createPoint(northM: number, timeSec?: number, eastM = 0) {
  return { ...offsetCoordinates({ lat: 47, lon: 9 }, northM, eastM), time: timeSec && timeSec * 1000 };
}

const PAUSED_TRACK = [
  [createPoint(0, 0), createPoint(100, 60)],
  [createPoint(5000, 600), createPoint(5200, 640)],
];

describe('track figures', () => {
  test('exclude the gap between segments', () => {
    expect(computeTrackStats(PAUSED_TRACK)).toEqual({ distanceM: expect.closeTo(300), movingSec: 100 });
  });

  test('take the short way across the antimeridian', () => {
    expect(computeTrackStats([ANTIMERIDIAN_SEGMENT]).distanceM).toBeCloseTo(2223.9, 1);
  });

  test('give a current speed only from recent points', () => {
    const segment = [createPoint(0, 0), createPoint(10, 5)];
    expect(computeCurrentSpeedMps(segment, 6000)).toBeCloseTo(2);
    expect(computeCurrentSpeedMps(segment, 60_000)).toBe(0);
  });

  test('format durations', () => {
    expect([0, 0.2, 960].map(formatMovingTime)).toEqual(['Unknown', '1 s', '16 min']);
    expect([0, 65.9, 3723].map(formatStopwatch)).toEqual(['0:00', '1:05', '1:02:03']);
  });
});

test('chunks round-trip a track through JSON', () => {
  const segments = [
    createTestSegment({ pointCount: 2500 }),
    [{ lat: 0, lon: 0, ele: 0, accuracyM: 3 }],
    createTestSegment({ pointCount: 2600 }),
  ];
  const chunks = JSON.parse(JSON.stringify([...encodeTrackChunks(segments)]));
  expect(chunks.map(({ points }) => points.length)).toEqual([2500, 2500, 101]);
  expect(decodeTrackChunks(chunks)).toEqual(segments);
});

describe('downsampleTrack', () => {
  test('leaves 10,000 points unchanged', () => {
    const segments = [createTestSegment({ pointCount: 10_000 })];
    expect(downsampleTrack(segments)).toBe(segments);
  });

  test('keeps the ends and the length of a longer track', () => {
    const segments = [createTestSegment({ pointCount: 60_000 }), createTestSegment({ pointCount: 20 })];
    const result = downsampleTrack(segments);
    const getEnds = (segment) => [segment[0], segment.at(-1)];
    expect(countTrackPoints(result)).toBeLessThanOrEqual(10_000);
    expect(result.map(getEnds)).toEqual(segments.map(getEnds));
    expect(computeTrackStats(result).distanceM / computeTrackStats(segments).distanceM).toBeGreaterThan(0.99);
  });

  test('gives a valid preview for thousands of segments and for jumps around the globe', () => {
    const alternatingPoints = Array.from({ length: 200 }, (_, index) => ({
      lat: 90 * (-1) ** index,
      lon: 180 * (-1) ** index,
    }));
    for (const segments of [Array(6000).fill(ANTIMERIDIAN_SEGMENT), [alternatingPoints]]) {
      expect(tripSummarySchema.shape.preview.safeParse(summarizeTrack(segments, 0).preview).error).toBeUndefined();
    }
  });
});

describe('replay', () => {
  const getOffsetsSec = (segments) =>
    buildReplayTimeline(segments).points.map(({ offsetMs }) => Math.round(offsetMs / 1000));

  test('follows the recorded times and skips the pause', () => {
    const timeline = buildReplayTimeline(PAUSED_TRACK);
    expect(timeline.durationMs).toBe(100_000);
    expect(getReplayPosition(timeline, 30_000).lat).toBeCloseTo(createPoint(50).lat, 7);
    expect(getReplayPosition(timeline, 80_000).lat).toBeCloseTo(createPoint(5100).lat, 7);
    expect(computeTrackStats(getPlayedSegments(timeline, 80_000)).distanceM).toBeCloseTo(200);
  });

  test('plays an untimed track at a constant pace', () => {
    expect(getOffsetsSec([[createPoint(0), createPoint(100), createPoint(400)]])).toEqual([0, 30, 120]);
  });

  test('spreads untimed points by distance, and never runs backwards', () => {
    const segment = [createPoint(0, 100), createPoint(25), createPoint(100, 200), createPoint(110, 50)];
    expect(getOffsetsSec([segment])).toEqual([0, 25, 100, 100]);
  });

  test('does not wait for a clock that was set during the trip', () => {
    expect(getOffsetsSec([[createPoint(0, 0), createPoint(10, 1.8e9), createPoint(20, 1.8e9 + 5)]])).toEqual([0, 0, 5]);
  });

  test('stays on a single point, and crosses the antimeridian directly', () => {
    expect(getReplayPosition(buildReplayTimeline([[{ lat: 1, lon: 2 }]]), 0)).toMatchObject({ lat: 1, lon: 2 });
    expect(Math.abs(getReplayPosition(buildReplayTimeline([ANTIMERIDIAN_SEGMENT]), 60_000).lon)).toBeCloseTo(180);
  });
});

test.each([
  ['a loop', createTestSegment(), 14],
  ['one point', [{ lat: 47, lon: 9 }], 17],
  ['a track across the antimeridian', ANTIMERIDIAN_SEGMENT, 14],
])('fitTrackFrame covers the frame with tiles and zooms in on %s', (_title, points, expectedMinZoom) => {
  const { size: width, mapHeight: height } = ACHIEVEMENT_LAYOUT;
  const { tiles, projectPoint } = fitTrackFrame(points);
  const getOverlap = (start, size, limit) => Math.min(start + size, limit) - Math.max(start, 0);
  const areas = tiles.map(({ left, top, size }) => getOverlap(left, size, width) * getOverlap(top, size, height));
  expect(areas.reduce((sum, area) => sum + area)).toBe(width * height);
  expect(tiles.every(({ z, x }) => z >= expectedMinZoom && x >= 0 && x < 2 ** z)).toBe(true);
  expect(points.map(projectPoint).every(([x, y]) => x > 0 && x < width && y > 0 && y < height)).toBe(true);
});
