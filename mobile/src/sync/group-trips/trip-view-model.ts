import {
  type AlertKind,
  type Checkpoint,
  CHECKPOINT_RADIUS_M,
  findNextCheckpoint,
  type Plan,
  type TravelMode,
} from '@waypact/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { LocationFix } from '@/platform/location/types';

import type { Account } from '../account';
import { locationModule } from '../location/location-module';
import { planModule } from '../plans/plan-module';
import { type GuidanceState, RouteFollower } from '../routes/route-follower';
import { routeModule } from '../routes/route-module';
import { alertModule } from './alert-module';
import type { IncomingAlert, OwnAlertStatus } from './alert-state';
import { hasAcknowledgedWarning, isSharingPosition, participationModule } from './participation-module';

export interface TripViewState {
  /** Undefined once the user has lost access. */
  plan: Plan | undefined;
  /** Guidance starts after the warning, so `unacknowledged` precedes `travelling`. */
  phase: 'inactive' | 'unacknowledged' | 'travelling' | 'finished';
  isSharing: boolean;
  passedCheckpointIds: string[];
  /** Set while `phase` is `travelling`. */
  nextCheckpoint: Checkpoint | undefined;
  fix: LocationFix | undefined;
  guidance: GuidanceState;
  /** The user is at the end of their route, and too far from `nextCheckpoint` for it to advance. */
  isCheckpointUnreachable: boolean;
  /** From all of the user's plans. */
  incomingAlerts: IncomingAlert[];
  ownAlertStatus: OwnAlertStatus | undefined;
}

/** Cached routes give guidance to this many later checkpoints without a connection. */
const PREFETCHED_LEG_COUNT = 10;
const NO_IDS: string[] = [];

/** What the trip screen, the vehicle screen and a head unit show. It uses no React. */
export class TripViewModel {
  readonly store: StoreApi<TripViewState>;
  private readonly follower: RouteFollower;
  private prefetch?: { key: string; abortController: AbortController };

  constructor(
    private readonly account: Account,
    readonly planId: string,
    private readonly mode: TravelMode,
  ) {
    this.follower = new RouteFollower(account);
    this.store = createStore(() => this.computeState());
  }

  /** Follows the device's position. Returns a function that stops doing so. */
  startGuidance(): () => void {
    const { account, follower } = this;
    const sources = [
      account.getModule(planModule),
      account.getModule(participationModule),
      account.getModule(locationModule),
      account.getModule(alertModule),
      account.connection,
    ];
    const stopHandlers = [
      ...sources.map(({ store }) => store.subscribe(() => this.updateFollower())),
      follower.store.subscribe(() => this.publishState()),
      account.getModule(participationModule).trackProgress(this.planId),
      () => follower.setTarget(undefined),
      () => this.prefetchLegs([]),
    ];
    this.updateFollower({});
    return () => stopHandlers.forEach((stopHandler) => stopHandler());
  }

  sendAlert(kind: AlertKind): Promise<void> {
    return this.account.getModule(alertModule).sendAlert(this.planId, kind);
  }

  acknowledgeAlert(alert: IncomingAlert): Promise<void> {
    return this.account.getModule(alertModule).acknowledgeAlert(alert);
  }

  skipCheckpoint({ id }: Checkpoint): Promise<void> {
    return this.account.getModule(participationModule).passCheckpoints(this.planId, [id]);
  }

  private computeState(): TripViewState {
    const { account, planId } = this;
    const plan = account.getModule(planModule).store.getState().plans[planId];
    const participation = account.getModule(participationModule).store.getState()[planId];
    const { incomingAlerts, ownStatuses } = account.getModule(alertModule).store.getState();
    const passedCheckpointIds = participation?.passedCheckpointIds ?? NO_IDS;
    const nextCheckpoint = findNextCheckpoint(plan?.checkpoints ?? [], passedCheckpointIds);
    const guidance = this.follower.store.getState();
    let phase: TripViewState['phase'] = nextCheckpoint ? 'travelling' : 'finished';
    if (plan?.status !== 'active') phase = 'inactive';
    else if (!hasAcknowledgedWarning(plan, participation)) phase = 'unacknowledged';
    return {
      plan,
      phase,
      isSharing: plan !== undefined && isSharingPosition(plan, participation),
      passedCheckpointIds,
      nextCheckpoint: phase === 'travelling' ? nextCheckpoint : undefined,
      fix: account.getModule(locationModule).store.getState().fix,
      guidance,
      isCheckpointUnreachable: guidance.status === 'arrived' && guidance.distanceToDestinationM! > CHECKPOINT_RADIUS_M,
      incomingAlerts,
      ownAlertStatus: ownStatuses.find((status) => status.planId === planId),
    };
  }

  private publishState(): void {
    const state = this.computeState();
    if (!shallow(state, this.store.getState())) this.store.setState(state);
  }

  private updateFollower(previousState: Partial<TripViewState> = this.store.getState()): void {
    const { plan, nextCheckpoint, fix } = this.computeState();
    if (fix && fix !== previousState.fix) this.follower.updatePosition(fix);
    this.follower.setTarget(nextCheckpoint && { destination: nextCheckpoint, mode: this.mode });
    this.publishState();
    const canPrefetch = plan && nextCheckpoint && this.account.connection.store.getState().status !== 'offline';
    void this.prefetchLegs(canPrefetch ? plan.checkpoints.slice(plan.checkpoints.indexOf(nextCheckpoint)) : []);
  }

  /** Replaces the previous prefetch if the legs differ, so that at most one request competes with an SOS. */
  private async prefetchLegs(checkpoints: Checkpoint[]): Promise<void> {
    const points = checkpoints.slice(0, PREFETCHED_LEG_COUNT + 1);
    const key = points.map(({ lat, lon }) => `${lat},${lon}`).join();
    if (key === this.prefetch?.key) return;
    this.prefetch?.abortController.abort();
    this.prefetch = { key, abortController: new AbortController() };
    const { signal } = this.prefetch.abortController;
    const routes = this.account.getModule(routeModule);
    for (const [index, to] of points.slice(1).entries()) {
      if (signal.aborted) return;
      await routes.loadRoute({ mode: this.mode, from: points[index]!, to }, signal).catch(() => undefined);
    }
  }
}
