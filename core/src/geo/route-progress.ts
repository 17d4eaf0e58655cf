import type { Coordinates } from '../schemas/common';
import type { Route, RouteStep } from '../schemas/geo';
import { computeDistanceM, projectOntoSegment } from './distance';
import { decodePolyline } from './polyline';

export const OFF_ROUTE_DISTANCE_M = 40;
export const ARRIVAL_DISTANCE_M = 25;
/** A fix with a larger error radius cannot establish arrival. */
export const MAX_ARRIVAL_ACCURACY_M = 50;
const OFF_ROUTE_ACCURACY_FACTOR = 1.5;

/** The cost, in metres of distance from the route, of each metre between a match and the previous one. */
const FORWARD_JUMP_COST = 0.1;
const BACKWARD_JUMP_COST = 0.3;
/** Below `OFF_ROUTE_DISTANCE_M`, so that a position after a tunnel or a shortcut still matches. */
const MAX_JUMP_COST = 25;

export interface DecodedRoute extends Route {
  points: Coordinates[];
  /** The distance along the route to each of `points`. */
  cumulativeDistancesM: number[];
}

export interface RoutePosition extends Coordinates {
  accuracyM?: number;
}

interface RouteMatch {
  distanceAlongM: number;
  distanceFromRouteM: number;
}

export interface RouteProgress extends RouteMatch {
  nextStep: RouteStep;
  nextStepIndex: number;
  distanceToNextStepM: number;
  /** Off the route, this and `remainingDurationSec` include a straight line back to it. */
  remainingDistanceM: number;
  remainingDurationSec: number;
  isOffRoute: boolean;
  /** The position is at the end of the route. */
  hasArrived: boolean;
}

export function decodeRoute(route: Route): DecodedRoute {
  const points = decodePolyline(route.polyline);
  let distanceM = 0;
  const cumulativeDistancesM = points.map(
    (point, index) => (distanceM += computeDistanceM(points[index - 1] ?? point, point)),
  );
  return { ...route, points, cumulativeDistancesM };
}

/** Where the route passes a position twice, as on switchbacks, the jump cost selects the pass nearer `previousAlongM`. */
function matchPosition(
  { points, cumulativeDistancesM }: DecodedRoute,
  position: Coordinates,
  previousAlongM: number,
): RouteMatch {
  let bestMatch = { distanceAlongM: 0, distanceFromRouteM: computeDistanceM(position, points[0]!) };
  let bestCost = Infinity;
  let nextCandidateAlongM = 0;
  for (let index = 1; index < points.length; index++) {
    const startM = cumulativeDistancesM[index - 1]!;
    const endM = cumulativeDistancesM[index]!;
    if (endM < nextCandidateAlongM) continue;
    const { fraction, distanceM } = projectOntoSegment(position, points[index - 1]!, points[index]!);
    const distanceAlongM = startM + fraction * (endM - startM);
    const jumpM = distanceAlongM - previousAlongM;
    const cost = distanceM + Math.min(MAX_JUMP_COST, jumpM * (jumpM < 0 ? -BACKWARD_JUMP_COST : FORWARD_JUMP_COST));
    if (cost < bestCost) {
      bestCost = cost;
      bestMatch = { distanceAlongM, distanceFromRouteM: distanceM };
    }
    // By the triangle inequality, no point before this distance can cost less than `bestCost`.
    nextCandidateAlongM = endM + distanceM - bestCost;
  }
  return bestMatch;
}

/** `previous` is the result for the preceding position on the same route. */
export function computeRouteProgress(
  route: DecodedRoute,
  position: RoutePosition,
  previous?: RouteProgress,
): RouteProgress {
  const { steps, cumulativeDistancesM } = route;
  const { accuracyM = 0 } = position;
  const match = matchPosition(route, position, previous?.distanceAlongM ?? 0);
  const lengthM = cumulativeDistancesM.at(-1)!;
  const stepStartsM = steps.map(({ pointIndex }) => cumulativeDistancesM[pointIndex] ?? lengthM);

  const upcomingStepIndex = stepStartsM.findIndex((startM) => startM > match.distanceAlongM);
  const nextStepIndex = upcomingStepIndex === -1 ? steps.length - 1 : upcomingStepIndex;
  const durationOnRouteSec = steps.reduce((totalSec, { durationSec }, index) => {
    const endM = stepStartsM[index + 1] ?? lengthM;
    if (endM <= match.distanceAlongM) return totalSec;
    return totalSec + durationSec * Math.min(1, (endM - match.distanceAlongM) / (endM - stepStartsM[index]!));
  }, 0);
  const isOffRoute = match.distanceFromRouteM > Math.max(OFF_ROUTE_DISTANCE_M, accuracyM * OFF_ROUTE_ACCURACY_FACTOR);
  const approachDistanceM = isOffRoute ? match.distanceFromRouteM : 0;
  const remainingDistanceM = approachDistanceM + Math.max(0, lengthM - match.distanceAlongM);

  return {
    ...match,
    nextStep: steps[nextStepIndex]!,
    nextStepIndex,
    distanceToNextStepM: Math.max(0, stepStartsM[nextStepIndex]! - match.distanceAlongM),
    remainingDistanceM,
    remainingDurationSec: durationOnRouteSec + (approachDistanceM * route.durationSec) / Math.max(1, lengthM),
    isOffRoute,
    hasArrived: !isOffRoute && remainingDistanceM <= ARRIVAL_DISTANCE_M && accuracyM <= MAX_ARRIVAL_ACCURACY_M,
  };
}
