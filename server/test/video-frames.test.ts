import { hash } from 'node:crypto';

import { expect, it } from 'vitest';

import { drawVideoFrames, type VideoScene } from '../src/media/video-frames';

async function hashFirstFrame(tripName: string) {
  const scene: VideoScene = {
    tripName,
    tiles: [],
    lines: [[[100, 100]]],
    frames: [{ marker: [100, 100], playedPointCounts: [1], figures: '0 m' }],
  };
  return hash('sha256', (await drawVideoFrames(scene).next()).value);
}

it('draws markup in a trip name as text', async () => {
  // An XML or HTML parser would read each of these as `A`.
  const tripNames = ['A', '<tspan>A</tspan>', 'A<!-- -->', '&#65;'];
  const frameHashes = await Promise.all(tripNames.map(hashFirstFrame));
  expect(new Set(frameHashes).size).toBe(tripNames.length);
  expect(await hashFirstFrame('A')).toBe(frameHashes[0]);
});

it('has glyphs for emoji, Chinese, Japanese and Korean', async () => {
  // Missing glyphs would all be drawn as the same box.
  const tripNames = ['🥾', '🏔', '长', 'さ', '한', '산'];
  expect(new Set(await Promise.all(tripNames.map(hashFirstFrame))).size).toBe(tripNames.length);
});
