import { computeDistanceM, type Coordinates, encodePolyline, type Route, type RouteStep } from '@waypact/core';

const SPEED_MPS = 10;

/** A route through `points` at 10 m/s, with a maneuver at each point. */
export function createTestRoute(points: Coordinates[]): Route {
  const steps = points.map((point, pointIndex): RouteStep => {
    const nextPoint = points[pointIndex + 1];
    const distanceM = computeDistanceM(point, nextPoint ?? point);
    const maneuver = pointIndex === 0 ? 'depart' : nextPoint ? 'right' : 'arrive';
    return { instruction: `Step ${pointIndex}`, maneuver, pointIndex, distanceM, durationSec: distanceM / SPEED_MPS };
  });
  const distanceM = steps.reduce((total, step) => total + step.distanceM, 0);
  return { distanceM, durationSec: distanceM / SPEED_MPS, polyline: encodePolyline(points), steps };
}
