import type { Plan, PlanContent } from '@waypact/core';
import type { StoreApi } from 'zustand/vanilla';

import type { Account } from '../account';
import { createDraftOperations, type DraftOperations } from './plan-drafts';
import { UNCREATED_VERSION } from './plan-edits';
import { PlanFetcher } from './plan-fetcher';
import { startSendingReceipts, startStoringReceipts } from './plan-receipts';
import { PlanReceiver } from './plan-receiver';
import { PlanSender } from './plan-sender';
import { createStatusOperations, type StatusOperations } from './plan-status';
import { PlanStore, type PlanStoreState } from './plan-store';

export { getPlanQueueName } from './plan-sender';

export interface PlanModule
  extends
    DraftOperations,
    StatusOperations,
    Pick<PlanFetcher, 'storePlan' | 'refreshPlan' | 'refreshPlanList' | 'removePlan'>,
    Pick<PlanSender, 'deletePlan'> {
  store: StoreApi<PlanStoreState>;
  /** Returns the contents of the plan's queued saves and draft. */
  listUnsentContents(planId: string): PlanContent[];
  /** Marks the changes up to `version` as seen. */
  markChangesSeen(planId: string, version: number): Promise<void>;
  /** Calls `listener` after any tab stores a new or changed plan. Returns a function that removes it. */
  addPlanListener(listener: (plan: Plan, previousPlan: Plan | undefined) => unknown): () => void;
  addRemovalListener(listener: (planId: string) => unknown): () => void;
}

/** True while the plan exists on this device only. The server answers 404 for it. */
export function isCreationQueued(plan: Pick<Plan, 'version'>): boolean {
  return plan.version === UNCREATED_VERSION;
}

/** Keeps the device's plans equal to the server's, and holds the user's unsent work on them. */
export async function planModule(account: Account): Promise<PlanModule> {
  const store = new PlanStore(account);
  await store.restoreRecords();
  const fetcher = new PlanFetcher(account, store);
  const receiver = new PlanReceiver(account, store, fetcher);
  const sender = new PlanSender(account, store, fetcher, receiver);
  startSendingReceipts(account, store);
  startStoringReceipts(account, store);

  return {
    ...createDraftOperations(account, store, sender),
    ...createStatusOperations(account, store, fetcher, receiver, sender),
    store: store.state,
    storePlan: (plan) => fetcher.storePlan(plan),
    refreshPlan: (planId) => fetcher.refreshPlan(planId),
    refreshPlanList: () => fetcher.refreshPlanList(),
    removePlan: (planId, request) => fetcher.removePlan(planId, request),
    deletePlan: (planId) => sender.deletePlan(planId),
    listUnsentContents(planId) {
      const { queuedSaves = [], draft = [] } = store.getRecord(planId).edits ?? {};
      return queuedSaves.map(({ content }) => content).concat(draft);
    },
    markChangesSeen: (planId, version) =>
      store.updateReplica(planId, (replica) => ({
        ...replica,
        unseenVersions: replica.unseenVersions.filter((summary) => summary.version > version),
      })),
    addPlanListener: (listener) =>
      store.state.subscribe(({ plans }, { plans: previousPlans }) => {
        for (const plan of Object.values(plans)) {
          if (plan !== previousPlans[plan.id]) listener(plan, previousPlans[plan.id]);
        }
      }),
    addRemovalListener: (listener) =>
      store.state.subscribe(({ plans }, { plans: previousPlans }) => {
        for (const planId of Object.keys(previousPlans)) if (!plans[planId]) listener(planId);
      }),
  };
}
