import { isPlanEditable } from '@waypact/core';

import type { Account } from '../account';
import { isDraftStale } from './plan-edits';
import type { PlanFetcher } from './plan-fetcher';
import type { PlanReceiver } from './plan-receiver';
import type { PlanSender } from './plan-sender';
import type { PlanStore } from './plan-store';

export type PlanSyncStatus = 'up-to-date' | 'unsaved' | 'saving' | 'updating' | 'waiting' | 'needs-review';

export interface StatusOperations {
  getSyncStatus(planId: string): PlanSyncStatus;
  /** True if the server has said, since the app started, that the plan is deleted or the user is no member. */
  isPlanRemoved(planId: string): boolean;
  /** Calls `listener` whenever either result may have changed. Returns a function that unsubscribes. */
  subscribeToStatus(listener: () => void): () => void;
}

export function createStatusOperations(
  { connection }: Account,
  store: PlanStore,
  { outcomes }: PlanFetcher,
  { announcedCounters }: PlanReceiver,
  { failedSaveIds }: PlanSender,
): StatusOperations {
  return {
    getSyncStatus(planId) {
      const { edits } = store.getRecord(planId);
      const plan = store.state.getState().plans[planId];
      // A read-only screen shows the saved content, whatever draft is kept.
      const isDraftShown = plan && isPlanEditable(plan) && edits?.draft;
      if (isDraftShown && isDraftStale(edits, plan)) return 'needs-review';
      if (connection.store.getState().status !== 'online' || outcomes.getState()[planId] === 'failed') return 'waiting';
      const nextSaveId = edits?.queuedSaves[0]?.saveId;
      if (nextSaveId) return failedSaveIds.getState()[planId] === nextSaveId ? 'waiting' : 'saving';
      if (!plan || plan.version < (announcedCounters.getState()[planId]?.version ?? 0)) return 'updating';
      return isDraftShown ? 'unsaved' : 'up-to-date';
    },
    isPlanRemoved: (planId) => outcomes.getState()[planId] === 'removed',
    subscribeToStatus(listener) {
      const sources = [connection.store, store.state, outcomes, announcedCounters, failedSaveIds];
      const unsubscribeFunctions = sources.map((source) => source.subscribe(listener));
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
