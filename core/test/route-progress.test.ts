import { createTestRoute } from '@waypact/dev/testing/test-routes';
import { offsetCoordinates } from '@waypact/dev/testing/test-trips';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { computeRouteProgress, decodeRoute, interpolateCoordinates, projectOntoSegment } from '../src';

const ORIGIN = { lat: 47, lon: 9 };

function getPoint(northM: number, eastM: number) {
  return offsetCoordinates(ORIGIN, northM, eastM);
}

function createRoute(...offsets: [northM: number, eastM: number][]) {
  return decodeRoute(createTestRoute(offsets.map((offset) => getPoint(...offset))));
}

/** The polyline's precision is about 1 m. */
function matchDistance(expectedM: number) {
  return expect.closeTo(expectedM, -1);
}

describe('computeRouteProgress', () => {
  const cornerRoute = createRoute([0, 0], [1000, 0], [1000, 500]);

  it('returns the next maneuver and the remaining distance and duration', () => {
    expect(computeRouteProgress(cornerRoute, getPoint(400, 10))).toMatchObject({
      nextStepIndex: 1,
      distanceToNextStepM: matchDistance(600),
      remainingDistanceM: matchDistance(1100),
      remainingDurationSec: expect.closeTo(110, 0),
      isOffRoute: false,
      hasArrived: false,
    });
    expect(computeRouteProgress(cornerRoute, getPoint(1000, 100)).nextStep.maneuver).toBe('arrive');
  });

  it('uses the speed of each remaining step', () => {
    const steps = cornerRoute.steps.map((step, index) => (index === 1 ? { ...step, durationSec: 1000 } : step));
    const { remainingDurationSec } = computeRouteProgress({ ...cornerRoute, steps }, getPoint(500, 0));
    expect(remainingDurationSec).toBeCloseTo(1050, 0);
  });

  it('reports off route only beyond the error of the fix', () => {
    expect(computeRouteProgress(cornerRoute, { ...getPoint(400, 60), accuracyM: 5 }).isOffRoute).toBe(true);
    expect(computeRouteProgress(cornerRoute, { ...getPoint(400, 60), accuracyM: 80 }).isOffRoute).toBe(false);
  });

  it('counts the way back to the route when off route', () => {
    expect(computeRouteProgress(cornerRoute, getPoint(1000, 900))).toMatchObject({
      remainingDistanceM: matchDistance(400),
      remainingDurationSec: expect.closeTo(40, 0),
    });
  });

  it('reports arrival only for an accurate fix at the end', () => {
    expect(computeRouteProgress(cornerRoute, getPoint(1000, 490)).hasArrived).toBe(true);
    expect(computeRouteProgress(cornerRoute, { ...getPoint(1000, 490), accuracyM: 300 }).hasArrived).toBe(false);
    expect(computeRouteProgress(cornerRoute, getPoint(1000, 900)).hasArrived).toBe(false);
  });

  it('stays on the current leg of a switchback when the fix drifts towards the next one', () => {
    const route = createRoute([0, 0], [0, 500], [20, 500], [20, 0]);
    const outbound = computeRouteProgress(route, getPoint(0, 190));
    expect(computeRouteProgress(route, getPoint(14, 200), outbound).distanceAlongM).toEqual(matchDistance(200));
  });

  it('follows a road out and back without arriving at the start', () => {
    const route = createRoute([0, 0], [500, 0], [0, 0]);
    let progress;
    for (let alongM = 0; alongM <= 1000; alongM += 20) {
      progress = computeRouteProgress(route, getPoint(500 - Math.abs(500 - alongM), 0), progress);
      expect(progress).toMatchObject({ distanceAlongM: matchDistance(alongM), hasArrived: alongM >= 980 });
    }
  });

  it('handles a route of zero length', () => {
    expect(computeRouteProgress(createRoute([0, 0], [0, 0]), ORIGIN)).toMatchObject({
      remainingDistanceM: 0,
      remainingDurationSec: 0,
      hasArrived: true,
    });
  });

  it('crosses the antimeridian', () => {
    const route = decodeRoute(createTestRoute([179.99, -179.99].map((lon) => ({ lat: 0, lon }))));
    expect(computeRouteProgress(route, { lat: 0, lon: -180 })).toMatchObject({
      isOffRoute: false,
      remainingDistanceM: matchDistance(route.distanceM / 2),
    });
  });

  it('matches within the jump cost of the nearest segment, on any route', () => {
    const offset = fc.tuple(fc.nat(2000), fc.nat(2000));
    const property = fc.property(fc.array(offset, { minLength: 2, maxLength: 12 }), offset, (corners, position) => {
      const cornerPoints = corners.map((corner) => getPoint(...corner));
      const densePoints = cornerPoints
        .slice(1)
        .flatMap((end, index) =>
          [0, 0.25, 0.5, 0.75].map((part) => interpolateCoordinates(cornerPoints[index], end, part)),
        );
      const route = decodeRoute(createTestRoute(densePoints));
      const point = getPoint(...position);
      const distancesM = route.points
        .slice(1)
        .map((end, index) => projectOntoSegment(point, route.points[index], end).distanceM);
      expect(computeRouteProgress(route, point).distanceFromRouteM).toBeLessThanOrEqual(Math.min(...distancesM) + 25.1);
    });
    fc.assert(property, { seed: 1 });
  });
});
