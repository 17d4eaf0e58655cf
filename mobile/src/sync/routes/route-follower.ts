import {
  ARRIVAL_DISTANCE_M,
  computeDistanceM,
  computeRouteProgress,
  type Coordinates,
  type DecodedRoute,
  MAX_ARRIVAL_ACCURACY_M,
  OFF_ROUTE_DISTANCE_M,
  type RoutePosition,
  type RouteProgress,
  type TravelMode,
} from '@waypact/core';
import { createStore } from 'zustand/vanilla';

import { RequestError } from '@/api/client';
import type { Account } from '@/sync/account';

import { routeModule } from './route-module';

interface GuidanceTarget {
  destination: Coordinates;
  mode: TravelMode;
}

export interface GuidanceState {
  /** `idle` has no target, `locating` no position, and `failed` no route. */
  status: 'idle' | 'locating' | 'loading' | 'guiding' | 'arrived' | 'failed';
  route?: DecodedRoute;
  progress?: RouteProgress;
  /** In a straight line. A route ends at the road nearest to the destination, which may be far from it. */
  distanceToDestinationM?: number;
  /** The failure of the last request. After a failed reroute, `route` is the previous one. */
  error?: unknown;
  isRerouting: boolean;
}

export const MIN_REQUEST_INTERVAL_MS = 3000;
const SERVER_FAILURE_DELAY_MS = 15_000;
/** After `outside_coverage` or `route_not_found`, a position this far away may have a route. */
const REFUSAL_RETRY_DISTANCE_M = 200;
/** Guidance resumes when the user moves this much further from the destination than they were on arrival. */
const DEPARTURE_DISTANCE_M = 200;

function getTargetKey(target?: GuidanceTarget): string | undefined {
  return target && `${target.mode}/${target.destination.lat},${target.destination.lon}`;
}

function getRequestDelayMs(error: unknown): number {
  const isServerFailure = error instanceof RequestError && error.code !== 'unreachable' && !error.isPermanent;
  return isServerFailure ? (error.retryAfterMs ?? SERVER_FAILURE_DELAY_MS) : MIN_REQUEST_INTERVAL_MS;
}

/** Guides to one destination: requests a route, tracks the progress on it, and reroutes when the user leaves it. */
export class RouteFollower {
  readonly store = createStore<GuidanceState>(() => ({ status: 'idle', isRerouting: false }));
  private target?: GuidanceTarget;
  private position?: RoutePosition;
  private requestOrigin?: Coordinates;
  private pendingRequest?: AbortController;
  private throttleTimer?: ReturnType<typeof setTimeout>;
  private arrivalDistanceM?: number;

  constructor(private readonly account: Account) {}

  /** An undefined `target` stops requests and timers. */
  setTarget(target: GuidanceTarget | undefined): void {
    if (getTargetKey(target) === getTargetKey(this.target)) return;
    this.pendingRequest?.abort();
    clearTimeout(this.throttleTimer);
    this.pendingRequest = this.throttleTimer = this.requestOrigin = this.arrivalDistanceM = undefined;
    this.target = target;
    this.updateGuidance({});
  }

  updatePosition(position: RoutePosition): void {
    this.position = position;
    this.updateGuidance();
  }

  private updateGuidance(
    { route, progress: previousProgress, error }: Partial<GuidanceState> = this.store.getState(),
  ): void {
    const { target, position } = this;
    if (!target || !position) {
      this.store.setState({ status: target ? 'locating' : 'idle', isRerouting: false }, true);
      return;
    }
    const progress = route && computeRouteProgress(route, position, previousProgress);
    const distanceToDestinationM = computeDistanceM(position, target.destination);
    const isAtDestination =
      distanceToDestinationM <= ARRIVAL_DISTANCE_M && (position.accuracyM ?? 0) <= MAX_ARRIVAL_ACCURACY_M;
    if (isAtDestination || progress?.hasArrived) this.arrivalDistanceM ??= distanceToDestinationM;
    else if (distanceToDestinationM > (this.arrivalDistanceM ?? 0) + DEPARTURE_DISTANCE_M)
      this.arrivalDistanceM = undefined;

    const hasArrived = this.arrivalDistanceM !== undefined;
    const needsRoute = !hasArrived && (!progress || progress.isOffRoute);
    if (needsRoute && this.isRequestDue(position, error)) void this.requestRoute(target, position);

    const routeStatus = route ? 'guiding' : error ? 'failed' : 'loading';
    this.store.setState({
      status: hasArrived ? 'arrived' : routeStatus,
      route,
      progress,
      distanceToDestinationM,
      error: needsRoute ? error : undefined,
      isRerouting:
        needsRoute && route !== undefined && this.pendingRequest !== undefined && !error && !this.isOffline(),
    });
  }

  private isOffline(): boolean {
    return this.account.connection.store.getState().status === 'offline';
  }

  private isRequestDue(position: Coordinates, lastError: unknown): boolean {
    if (this.pendingRequest || this.throttleTimer) return false;
    const isRefused = lastError instanceof RequestError && lastError.isPermanent;
    if (!this.requestOrigin || (lastError && !isRefused)) return true;
    // A user far from any road is off every route, so only movement justifies another request.
    return (
      computeDistanceM(this.requestOrigin, position) > (isRefused ? REFUSAL_RETRY_DISTANCE_M : OFF_ROUTE_DISTANCE_M)
    );
  }

  private async requestRoute({ mode, destination }: GuidanceTarget, from: Coordinates): Promise<void> {
    const { signal } = (this.pendingRequest = new AbortController());
    this.requestOrigin = from;
    const { route, error }: Partial<GuidanceState> = await this.account
      .getModule(routeModule)
      .loadRoute({ mode, from, to: destination, isFromOwnPosition: true }, signal)
      .then(
        (loadedRoute) => ({ route: loadedRoute }),
        (requestError: unknown) => ({ error: requestError }),
      );
    if (signal.aborted) return;

    // A cached route may miss the position, so the request is repeated until the server can answer it.
    if (route && this.isOffline()) this.requestOrigin = undefined;
    this.pendingRequest = undefined;
    this.throttleTimer = setTimeout(() => {
      this.throttleTimer = undefined;
      this.updateGuidance();
    }, getRequestDelayMs(error));
    const state = this.store.getState();
    this.updateGuidance(route && route.polyline !== state.route?.polyline ? { route } : { ...state, error });
  }
}
