import type { ItemList, Plan, PlanVersionSummary } from '@waypact/core';
import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

import { hasErrorCode, RequestError } from '@/api/client';

import type { Account } from '../account';
import { UNCREATED_VERSION } from './plan-edits';
import { addSummaries, mergeSnapshot } from './plan-replica';
import type { PlanStore } from './plan-store';

const MAX_CONCURRENT_REFRESH_COUNT = 4;
const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;

interface RefreshState {
  /** The last refresh requested. */
  lastRefresh?: Promise<void>;
  /** True until `lastRefresh` sends its request; later callers can share it until then. */
  isQueued?: boolean;
  /** Incremented by each removal, which invalidates the responses to earlier requests. */
  removalCount: number;
  failureCount: number;
  retryTimer?: ReturnType<typeof setTimeout>;
}

/** Writes server snapshots to the store, and erases the plans to which the user has lost access. */
export class PlanFetcher {
  /** By plan ID: `failed` while a refresh awaits its retry, `removed` from a removal until access is confirmed. */
  readonly outcomes = createStore<Record<string, 'failed' | 'removed' | undefined>>(() => ({}));
  private readonly refreshStates = new Map<string, RefreshState>();
  private readonly requestQueue = new PQueue({ concurrency: MAX_CONCURRENT_REFRESH_COUNT });
  private activeListRefresh?: Promise<void>;
  private isClosed = false;

  constructor(
    private readonly account: Account,
    private readonly store: PlanStore,
  ) {
    account.addCloseHandler(() => {
      this.isClosed = true;
      for (const { retryTimer } of this.refreshStates.values()) clearTimeout(retryTimer);
    });
  }

  /** Stores a Plan from any response. */
  async storePlan(plan: Plan): Promise<void> {
    if (plan.version === UNCREATED_VERSION) return;
    await this.store.updateRecord(plan.id, ({ replica }) =>
      this.isRemoved(plan.id) ? {} : { replica: mergeSnapshot(replica, plan) },
    );
    // `plan` may predate the removal. Only a request that starts after it can show that the user has rejoined.
    if (this.isRemoved(plan.id)) await this.requestRefresh(plan.id);
    else this.fetchSummaries(plan.id).catch(() => this.requestRefresh(plan.id));
  }

  /** Resolves once a request that started after this call is stored. A failure rejects and is retried. */
  refreshPlan(planId: string): Promise<void> {
    const state = this.getRefreshState(planId);
    if (!state.isQueued) {
      state.isQueued = true;
      state.lastRefresh = Promise.allSettled([state.lastRefresh]).then(() =>
        this.requestQueue.add(() => this.runRefresh(planId, state)),
      );
    }
    return state.lastRefresh!;
  }

  /** `refreshPlan` for callers that leave a failure to the retry. */
  requestRefresh(planId: string): Promise<void> {
    return this.refreshPlan(planId).catch(() => undefined);
  }

  refreshPlanList(): Promise<void> {
    this.activeListRefresh ??= this.fetchPlanList().finally(() => (this.activeListRefresh = undefined));
    return this.activeListRefresh;
  }

  /** Erases the plan with the user's unsent work on it. */
  removePlan(planId: string): Promise<void> {
    this.getRefreshState(planId).removalCount += 1;
    this.outcomes.setState({ [planId]: 'removed' });
    this.account.queryClient.removeQueries({ queryKey: ['plans', planId] });
    return this.store.updateRecord(planId, () => ({ replica: undefined, edits: undefined }));
  }

  /** `removePlan` for a removal that the server reported. The user is told if it discards a save. */
  async handleAccessLoss(planId: string): Promise<void> {
    const lastSave = this.store.getRecord(planId).edits?.queuedSaves.at(-1);
    await this.removePlan(planId);
    if (!lastSave) return;
    await this.account.outbox.enqueueEntry({
      id: `plan-removed/${planId}`,
      kind: 'plan-removed',
      queueName: 'plan-removed',
      payload: { planId },
      failureMessage: `Your changes to “${lastSave.content.title}” were not saved. You no longer have access to that plan.`,
    });
  }

  private isRemoved(planId: string): boolean {
    return this.outcomes.getState()[planId] === 'removed';
  }

  private getRefreshState(planId: string): RefreshState {
    if (!this.refreshStates.has(planId)) this.refreshStates.set(planId, { removalCount: 0, failureCount: 0 });
    return this.refreshStates.get(planId)!;
  }

  private async runRefresh(planId: string, state: RefreshState): Promise<void> {
    state.isQueued = false;
    clearTimeout(state.retryTimer);
    // The 404 for a plan that awaits creation is no loss of access.
    if (this.isClosed || this.store.getRecord(planId).edits?.base.version === UNCREATED_VERSION) return;
    try {
      await this.fetchPlan(planId, state);
      state.failureCount = 0;
    } catch (error) {
      if (hasErrorCode(error, 'not_found', 'invalid_input')) return this.handleAccessLoss(planId);
      this.scheduleRetry(planId, state, error);
      throw error;
    }
  }

  private scheduleRetry(planId: string, state: RefreshState, error: unknown): void {
    if (this.isClosed) return;
    if (!(error instanceof RequestError)) console.error(`refresh of planId=${planId} failed`, error);
    if (!this.isRemoved(planId)) this.outcomes.setState({ [planId]: 'failed' });
    const backoffMs = Math.min(MAX_RETRY_DELAY_MS, INITIAL_RETRY_DELAY_MS * 2 ** state.failureCount);
    state.failureCount += 1;
    const { retryAfterMs = backoffMs } = error as Partial<RequestError>;
    state.retryTimer = setTimeout(() => void this.requestRefresh(planId), retryAfterMs);
  }

  private async fetchPlan(planId: string, state: RefreshState): Promise<void> {
    const { removalCount } = state;
    const { data: plan } = await this.account.api.get<Plan>(`/plans/${encodeURIComponent(planId)}`);
    await this.store.updateRecord(plan.id, ({ replica }) =>
      state.removalCount === removalCount ? { replica: mergeSnapshot(replica, plan) } : {},
    );
    if (state.removalCount === removalCount) this.outcomes.setState({ [planId]: undefined });
    await this.fetchSummaries(planId);
  }

  /** Fetches who changed what in the versions that arrived without a diff. */
  private async fetchSummaries(planId: string): Promise<void> {
    const { replica } = this.store.getRecord(planId);
    if (!replica || replica.summarizedVersion === replica.plan.version) return;
    const { data } = await this.account.api.get<ItemList<PlanVersionSummary>>(`/plans/${planId}/changes`, {
      params: { since: replica.summarizedVersion },
    });
    await this.store.updateReplica(planId, (currentReplica) =>
      addSummaries(currentReplica, data.items, replica.plan.version, this.account.userId),
    );
  }

  private async fetchPlanList(): Promise<void> {
    let cursor: string | null | undefined;
    do {
      const { data } = await this.account.api.get<ItemList<Plan>>('/plans', { params: { cursor } });
      await Promise.all(data.items.map((plan) => this.storePlan(plan)));
      cursor = data.nextCursor;
    } while (cursor);
    await this.store.markListLoaded();
  }
}
