import type { PlanCounters, PlanUpdate } from '@waypact/core';
import { createStore } from 'zustand/vanilla';

import type { Account } from '../account';
import type { PlanFetcher } from './plan-fetcher';
import { applyUpdate } from './plan-replica';
import type { PlanStore } from './plan-store';

/** With more outdated plans than this, one list request replaces the individual ones. */
const MAX_INDIVIDUAL_REFRESH_COUNT = 8;

/** Applies the server's plan events, and refetches each plan whose replica is behind them. */
export class PlanReceiver {
  /** The highest counters that the server has announced, by plan ID. */
  readonly announcedCounters = createStore<Record<string, Omit<PlanCounters, 'planId'>>>(() => ({}));

  constructor(
    private readonly account: Account,
    private readonly store: PlanStore,
    private readonly fetcher: PlanFetcher,
  ) {
    const { connection } = account;
    connection.addEventListener('sync:state', ({ plans }) => void this.reconcilePlans(plans));
    connection.addEventListener('plan:removed', ({ planId }) => void fetcher.handleAccessLoss(planId));
    connection.addEventListener('plan:updated', (update) => {
      this.receiveUpdate(update).catch(() => fetcher.requestRefresh(update.planId));
    });
    connection.addEventListener('plan:state', (counters) => {
      this.recordCounters(counters);
      void this.refreshIfBehind(counters.planId);
    });
  }

  async receiveUpdate(update: PlanUpdate): Promise<void> {
    await this.store.updateReplica(update.planId, (replica) => applyUpdate(replica, update, this.account.userId));
    this.recordCounters(update);
    await this.refreshIfBehind(update.planId);
  }

  async refreshIfBehind(planId: string): Promise<void> {
    if (this.isBehind(planId)) await this.fetcher.requestRefresh(planId);
  }

  private recordCounters({ planId, version = 0, stateVersion = 0 }: Partial<PlanCounters> & { planId: string }): void {
    this.announcedCounters.setState(({ [planId]: previous }) => ({
      [planId]: {
        version: Math.max(version, previous?.version ?? 0),
        stateVersion: Math.max(stateVersion, previous?.stateVersion ?? 0),
      },
    }));
  }

  private isBehind(planId: string): boolean {
    const { replica } = this.store.getRecord(planId);
    const { version = 0, stateVersion = 0 } = this.announcedCounters.getState()[planId] ?? {};
    if (!replica || this.fetcher.outcomes.getState()[planId] === 'failed') return true;
    return replica.summarizedVersion < version || replica.plan.stateVersion < stateVersion;
  }

  private async reconcilePlans(plans: PlanCounters[]): Promise<void> {
    const { records, isListLoaded } = this.store.state.getState();
    const planIds = plans.map(({ planId }) => planId);
    for (const counters of plans) this.recordCounters(counters);
    // `plans` may have been read before this device created or joined a plan, so only a 404 erases one.
    for (const planId of Object.keys(records)) if (!planIds.includes(planId)) void this.fetcher.requestRefresh(planId);

    const outdatedCount = planIds.filter((planId) => this.isBehind(planId)).length;
    if (!isListLoaded || outdatedCount > MAX_INDIVIDUAL_REFRESH_COUNT) {
      await this.fetcher.refreshPlanList().catch(() => undefined);
    }
    await Promise.all(planIds.map((planId) => this.refreshIfBehind(planId)));
    // On a slow connection the list request can time out where the individual ones succeed.
    if (!isListLoaded && !planIds.some((planId) => this.isBehind(planId))) await this.store.markListLoaded();
  }
}
