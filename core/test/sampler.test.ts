import { offsetCoordinates } from '@waypact/dev/testing/test-trips';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { computeTrackStats, SegmentSampler } from '../src';

const DURATION_SEC = 1800;

function createFix(timeSec: number, accuracyM: number, [northM, eastM]: number[]) {
  return { ...offsetCoordinates({ lat: 47, lon: 9 }, northM, eastM), time: timeSec * 1000, accuracyM };
}

/** Returns one error per second, north and east, that drifts with the time constant `correlationSec`. */
function createErrors(deviationM: number, correlationSec = 0) {
  const retention = Math.exp(-1 / correlationSec);
  const amplitudeM = deviationM * Math.sqrt(3 * (1 - retention ** 2));
  const step = fc.noBias(fc.integer({ min: -1000, max: 1000 })).map((value) => (value / 1000) * amplitudeM);
  let errorM = [0, 0];
  return fc
    .sample(fc.tuple(step, step), { seed: 1, numRuns: DURATION_SEC + 1 })
    .map((stepsM) => (errorM = stepsM.map((stepM, axis) => errorM[axis] * retention + stepM)));
}

/** Samples one fix per second. `getOffsetM` returns the metres north and east, or nothing where there is no signal. */
function sampleFixes(
  getOffsetM,
  { durationSec = DURATION_SEC, accuracyM = 20, errorsM = [], speedMps = undefined } = {},
) {
  const sampler = new SegmentSampler(0);
  const points = Array.from({ length: durationSec + 1 }, (_, timeSec) => {
    const offsetM = getOffsetM(timeSec)?.map((valueM, axis) => valueM + (errorsM[timeSec]?.[axis] ?? 0));
    return offsetM ? sampler.sampleFix({ ...createFix(timeSec, accuracyM, offsetM), speedMps }) : [];
  });
  return [...points.flat(), ...sampler.flushPoints(durationSec * 1000)];
}

const OPEN_SKY = { accuracyM: 4, errorsM: createErrors(2, 120) };
const FOREST = { accuracyM: 10, errorsM: createErrors(5, 60) };

test.each([
  [1, [0, 5000, 10_000]],
  [6, [0, 2000, 4000, 6000, 8000, 10_000]],
])('samples every 5 s or 10 m at %d m/s', (speedMps, expectedTimes) => {
  const points = sampleFixes((timeSec) => [timeSec * speedMps, 0], { durationSec: 10, accuracyM: 4 });
  expect(points.map(({ time }) => time)).toEqual(expectedTimes);
});

test('discards fixes worse than 50 m, cached ones and those out of order', () => {
  const sampler = new SegmentSampler(100_000);
  expect(sampler.sampleFix(createFix(10, 5, [0]))).toEqual([]);
  expect(sampler.sampleFix(createFix(101, 50.1, [0]))).toEqual([]);
  expect(sampler.sampleFix(createFix(110, 50, [0]))).toMatchObject([{ time: 110_000 }]);
  expect(sampler.sampleFix(createFix(105, 5, [500]))).toEqual([]);
});

test.each([
  ['alternate 8 m apart every second', (timeSec) => [(timeSec % 2) * 8, 0], {}],
  ['alternate 8 m apart every 5 s', (timeSec) => [(Math.floor(timeSec / 5) % 2) * 8, 0], {}],
  ['alternate 8 m apart every minute', (timeSec) => [(Math.floor(timeSec / 60) % 2) * 8, 0], {}],
  ['arrive every 5 s, 8 m apart', (timeSec) => (timeSec % 5 ? undefined : [(timeSec % 2) * 8, 0]), {}],
  ['scatter beyond their accuracy', () => [0, 0], { accuracyM: 10, errorsM: createErrors(5) }],
  ['drift under trees', () => [0, 0], { ...FOREST, speedMps: 0.1 }],
  ['have a 40 m outlier every 3 minutes', (timeSec) => [timeSec % 180 === 90 ? 40 : 0, 0], OPEN_SKY],
])('adds under 50 m in 30 minutes of fixes that %s', (_title, getOffsetM, options) => {
  const { distanceM, movingSec } = computeTrackStats([sampleFixes(getOffsetM, options)]);
  expect(distanceM).toBeLessThan(50);
  expect(movingSec).toBe(DURATION_SEC);
});

const getSlowWalkOffsetM = (timeSec) => [timeSec / 2, 0];
const getSwitchbackOffsetM = (timeSec) => [timeSec * 0.28, Math.abs((timeSec % 62) - 31) * 0.96];
const getTunnelOffsetM = (timeSec) => (timeSec > 600 && timeSec < 900 ? undefined : [timeSec * 25, 0]);

test.each([
  ['a short slow walk', 65, getSlowWalkOffsetM, { durationSec: 130 }],
  ['a slow walk in circles', 900, (timeSec) => [15 * Math.cos(timeSec / 30), 15 * Math.sin(timeSec / 30)], {}],
  ['a slow walk with scatter', 900, getSlowWalkOffsetM, { errorsM: createErrors(1.2) }],
  ['a slow walk with drift', 900, getSlowWalkOffsetM, OPEN_SKY],
  ['switchbacks', 1800, getSwitchbackOffsetM, OPEN_SKY],
  ['a drive through a tunnel', 45_000, getTunnelOffsetM, OPEN_SKY],
])('keeps the length of %s within 3 percent', (_title, expectedDistanceM, getOffsetM, options) => {
  const points = sampleFixes(getOffsetM, options);
  expect(Math.abs(computeTrackStats([points]).distanceM / expectedDistanceM - 1)).toBeLessThan(0.03);
  expect(points.slice(1).every(({ time }, index) => time > points[index].time)).toBe(true);
});

test.each([
  ['a walk', 1.3, (timeSec) => [timeSec * 1.3, 0]],
  ['switchbacks', 1, getSwitchbackOffsetM],
])('keeps the length of %s under trees within 5 percent', (_title, speedMps, getOffsetM) => {
  const { distanceM } = computeTrackStats([sampleFixes(getOffsetM, { ...FOREST, speedMps })]);
  expect(Math.abs(distanceM / (speedMps * DURATION_SEC) - 1)).toBeLessThan(0.05);
});
