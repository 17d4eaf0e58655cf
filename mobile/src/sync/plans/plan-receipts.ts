import { RECEIPT_INTERVAL_MS } from '@waypact/core';

import type { Account } from '../account';
import { applyReceipts } from './plan-replica';
import type { PlanStore } from './plan-store';

/** Sends `plan:received` for each stored version that the server does not know this user to have. */
export function startSendingReceipts(account: Account, store: PlanStore): void {
  const sentVersions = new Map<string, number>();
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;
  let nextSendTimeMs = 0;

  function sendReceipts(): void {
    clearTimeout(throttleTimer);
    // The clock decides rather than the timer, because Android pauses timers in the background.
    const delayMs = nextSendTimeMs - performance.now();
    if (delayMs > 0) {
      throttleTimer = setTimeout(sendReceipts, delayMs);
      return;
    }
    for (const { id: planId, version, members } of Object.values(store.state.getState().plans)) {
      const deliveredVersion = members.find(({ userId }) => userId === account.userId)?.deliveredVersion ?? 0;
      if (version <= Math.max(deliveredVersion, sentVersions.get(planId) ?? 0)) continue;
      account.connection.emitEvent('plan:received', { planId, version });
      sentVersions.set(planId, version);
      nextSendTimeMs = performance.now() + RECEIPT_INTERVAL_MS;
    }
  }

  store.state.subscribe(sendReceipts);
  // Receipts that were emitted on the previous connection may not have arrived.
  account.connection.addEventListener('sync:state', () => {
    sentVersions.clear();
    sendReceipts();
  });
  account.connection.addEventListener('plan:removed', ({ planId }) => void sentVersions.delete(planId));
  account.addCloseHandler(() => clearTimeout(throttleTimer));
}

/** Stores `plan:receipts`, also for a member or plan that reaches the replica after the event. */
export function startStoringReceipts(account: Account, store: PlanStore): void {
  const receiptsByPlanId = new Map<string, Record<string, number>>();

  function storeReceipts(planId: string): void {
    const receipts = receiptsByPlanId.get(planId)!;
    const members = store.getRecord(planId).replica?.plan.members ?? [];
    if (members.some(({ userId, deliveredVersion }) => deliveredVersion < (receipts[userId] ?? 0))) {
      void store.updateReplica(planId, (replica) => applyReceipts(replica, receipts));
    }
  }

  account.connection.addEventListener('plan:receipts', ({ planId, deliveredVersions }) => {
    receiptsByPlanId.set(planId, deliveredVersions);
    storeReceipts(planId);
  });
  store.state.subscribe(({ plans }, previousState) => {
    for (const planId of receiptsByPlanId.keys()) {
      if (plans[planId]?.stateVersion !== previousState.plans[planId]?.stateVersion) storeReceipts(planId);
    }
  });
}
