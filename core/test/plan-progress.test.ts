import { expect, it } from 'vitest';

import { findNextCheckpoint, findReachedCheckpointIds } from '../src';

const METERS_PER_DEGREE = 111_195;

function createPoint(eastM: number, northM = 0, timeSec = 0) {
  return { lat: northM / METERS_PER_DEGREE, lon: eastM / METERS_PER_DEGREE, time: timeSec * 1000 };
}

const CHECKPOINTS = [
  { id: 'first', ...createPoint(0) },
  { id: 'second', ...createPoint(150) },
  { id: 'third', ...createPoint(5000) },
];

it('reaches the next checkpoint within 50 m, and no later one', () => {
  expect(findReachedCheckpointIds(CHECKPOINTS, [], createPoint(0, 49))).toEqual(['first']);
  expect(findReachedCheckpointIds(CHECKPOINTS, [], createPoint(0, 51))).toEqual([]);
  expect(findReachedCheckpointIds(CHECKPOINTS, [], createPoint(5000))).toEqual([]);
});

it('tests the line between fixes that are at most 30 s apart', () => {
  const previousFix = createPoint(-400, 30);
  expect(findReachedCheckpointIds(CHECKPOINTS, [], createPoint(400, 30, 30), previousFix)).toEqual(['first', 'second']);
  expect(findReachedCheckpointIds(CHECKPOINTS, [], createPoint(400, 30, 31), previousFix)).toEqual([]);
});

it('does not reach a checkpoint that the move passed before the preceding one', () => {
  expect(findReachedCheckpointIds(CHECKPOINTS, [], createPoint(-10, 0, 15), createPoint(400))).toEqual(['first']);
});

it('keeps progress by ID when checkpoints are reordered or removed', () => {
  const [first, second, third] = CHECKPOINTS;
  expect(findNextCheckpoint([third, first, second], ['first'])).toBe(third);
  expect(findNextCheckpoint([second, third], ['first'])).toBe(second);
  expect(findNextCheckpoint([first], ['first', 'second'])).toBeUndefined();
});
