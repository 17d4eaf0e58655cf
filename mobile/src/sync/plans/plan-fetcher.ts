import type { ItemList, Plan, PlanVersionSummary } from '@waypact/core';
import { isCancel } from 'axios';
import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

import { hasErrorCode, RequestError } from '@/api/client';
import { type Backoff, getRetryDelayMs } from '@/api/retries';

import type { Account } from '../account';
import { getDraftBase, UNCREATED_VERSION } from './plan-edits';
import { addSummaries, mergeSnapshot } from './plan-replica';
import type { PlanStore } from './plan-store';

const MAX_CONCURRENT_REFRESH_COUNT = 4;
const REFRESH_BACKOFF: Backoff = { initialDelayMs: 500, maxDelayMs: 15_000 };
/** On a slow connection, a long plan never arrives within the default timeout. */
const RETRY_TIMEOUT_MS = 90_000;

interface RefreshState {
  /** The last refresh requested. */
  lastRefresh?: Promise<void>;
  /** True until `lastRefresh` sends its request; later callers can share it until then. */
  isQueued?: boolean;
  /** Incremented by each removal, which invalidates the responses to earlier requests. */
  removalCount: number;
  /** True while the user's own request to leave or delete the plan is in flight. */
  isRemovalRequested?: boolean;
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
  /** Aborted when the socket closes, because a request on the lost network would delay the next refresh. */
  private connectionController = new AbortController();
  private isClosed = false;

  constructor(
    private readonly account: Account,
    private readonly store: PlanStore,
  ) {
    account.connection.store.subscribe(({ status }) => {
      if (status !== 'offline') return;
      this.connectionController.abort();
      this.connectionController = new AbortController();
    });
    account.addCloseHandler(() => {
      this.isClosed = true;
      for (const { retryTimer } of this.refreshStates.values()) clearTimeout(retryTimer);
    });
  }

  /** Stores a Plan from any response. */
  async storePlan(plan: Plan): Promise<void> {
    if (plan.version !== UNCREATED_VERSION) await this.storePlans([plan]);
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

  /** Erases the plan once `request`, by which the user leaves or deletes it, has succeeded. */
  async removePlan(planId: string, request?: Promise<unknown>): Promise<void> {
    const state = this.getRefreshState(planId);
    // `plan:removed` precedes the response.
    state.isRemovalRequested = true;
    try {
      await request;
      await this.erasePlan(planId);
    } finally {
      state.isRemovalRequested = false;
    }
  }

  /** Erases a plan whose removal the server reported. The user is told if that discards unsent work. */
  async handleAccessLoss(planId: string): Promise<void> {
    const { edits } = this.store.getRecord(planId);
    const { isRemovalRequested } = this.getRefreshState(planId);
    await this.erasePlan(planId);
    if (!edits || isRemovalRequested) return;
    await this.account.outbox.enqueueEntry({
      id: `plan-removed/${planId}`,
      kind: 'plan-removed',
      queueName: 'plan-removed',
      payload: { planId },
      failureMessage: `Your changes to “${getDraftBase(edits).title}” were not saved. You no longer have access to that plan.`,
    });
  }

  private async storePlans(plans: Plan[]): Promise<void> {
    const planIds = plans.map(({ id }) => id);
    await this.store.updateRecords(planIds, ({ replica }, index) =>
      this.isRemoved(planIds[index]!) ? {} : { replica: mergeSnapshot(replica, plans[index]!) },
    );
    for (const planId of planIds) {
      // The plan may predate the removal. Only a request that starts after it can show that the user has rejoined.
      if (this.isRemoved(planId)) await this.requestRefresh(planId);
      else this.fetchSummaries(planId).catch(() => this.requestRefresh(planId));
    }
  }

  private erasePlan(planId: string): Promise<void> {
    this.getRefreshState(planId).removalCount += 1;
    this.outcomes.setState({ [planId]: 'removed' });
    this.account.queryClient.removeQueries({ queryKey: ['plans', planId] });
    return this.store.updateRecord(planId, () => ({ replica: undefined, edits: undefined }));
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
    const delayMs = getRetryDelayMs(error, state.failureCount++, REFRESH_BACKOFF);
    state.retryTimer = setTimeout(() => void this.requestRefresh(planId), delayMs);
  }

  private async fetchPlan(planId: string, state: RefreshState): Promise<void> {
    const { removalCount } = state;
    const { api, connection } = this.account;
    const timeout = state.failureCount > 0 ? RETRY_TIMEOUT_MS : undefined;
    const options =
      connection.store.getState().status === 'online' ? { timeout, signal: this.connectionController.signal } : {};
    const { data: plan } = await api
      .get<Plan>(`/plans/${encodeURIComponent(planId)}`, options)
      .catch((error: unknown) => {
        throw isCancel(error) ? new RequestError('unreachable', 'socket closed during the request') : error;
      });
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
      await this.storePlans(data.items);
      cursor = data.nextCursor;
    } while (cursor);
    await this.store.markListLoaded();
  }
}
