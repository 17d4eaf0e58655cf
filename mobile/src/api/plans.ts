import { useQuery } from '@tanstack/react-query';
import { isPlanEditable, type Plan, type PlanContent, type PlanVersionSummary } from '@waypact/core';
import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useAccountModule } from '@/auth/hooks';
import type { Account } from '@/sync/account';
import { getUploadQueueName } from '@/sync/photos/photo-uploads';
import { getDraftBase, type PlanEdits } from '@/sync/plans/plan-edits';
import { getPlanQueueName, planModule } from '@/sync/plans/plan-module';
import type { PlanSyncStatus } from '@/sync/plans/plan-status';
import type { PlanStoreState } from '@/sync/plans/plan-store';

import { RequestError } from './client';

/** Describes the fetch of data that the device does not hold yet. */
interface LoadState {
  isLoading: boolean;
  error: Error | null;
  refetch(): unknown;
}

interface PlanDraft {
  /** What the editor shows: the user's latest work, or the saved content while the plan is read-only. */
  content: PlanContent | undefined;
  /** The unsaved content, which is kept while the plan is read-only. */
  draft: PlanContent | undefined;
  hasUnsavedChanges: boolean;
}

interface UnseenChanges {
  hasUnseenChanges: boolean;
  checkpointIds: Set<string>;
  /** Oldest first. */
  versions: PlanVersionSummary[];
}

function usePlanStore<Value>(selectValue: (state: PlanStoreState) => Value): Value {
  return useStore(useAccountModule(planModule).store, selectValue);
}

function useLoadState(queryKey: string[], isMissing: boolean, loadData: () => Promise<void>): LoadState {
  const { error, refetch } = useQuery({ queryKey, queryFn: () => loadData().then(() => null), enabled: isMissing });
  return { isLoading: isMissing && !error, error: isMissing ? error : null, refetch };
}

/** Returns the stored plans, most recently saved first. */
export function usePlans(): Plan[] {
  const plans = usePlanStore((state) => state.plans);
  return useMemo(
    () => Object.values(plans).sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt)),
    [plans],
  );
}

export function usePlansLoadState(): LoadState {
  const isListLoaded = usePlanStore((state) => state.isListLoaded);
  return useLoadState(['plans'], !isListLoaded, useAccountModule(planModule).refreshPlanList);
}

export function usePlan(planId: string): Plan | undefined {
  // `planId` comes from the address, and may name a property of `Object.prototype`.
  return usePlanStore(({ plans }) => (Object.hasOwn(plans, planId) ? plans[planId] : undefined));
}

export function usePlanLoadState(planId: string): LoadState & { isRemoved: boolean } {
  const { subscribeToStatus, isPlanRemoved, refreshPlan } = useAccountModule(planModule);
  const isRemoved = useSyncExternalStore(subscribeToStatus, () => isPlanRemoved(planId));
  const isStored = usePlan(planId) !== undefined;
  return { ...useLoadState(['plans', planId], !isStored && !isRemoved, () => refreshPlan(planId)), isRemoved };
}

export function usePlanEdits(planId: string): PlanEdits | undefined {
  return usePlanStore(({ records }) => records[planId]?.edits);
}

export function usePlanDraft(planId: string): PlanDraft {
  const plan = usePlan(planId);
  const edits = usePlanEdits(planId);
  const content = plan && edits && isPlanEditable(plan) ? (edits.draft ?? getDraftBase(edits)) : plan;
  return { content, draft: edits?.draft, hasUnsavedChanges: edits?.draft !== undefined };
}

export function useUnseenChanges(planId: string): UnseenChanges {
  const unseenVersions = usePlanStore(({ records }) => records[planId]?.replica?.unseenVersions);
  const needsReview = usePlanSyncStatus(planId) === 'needs-review';
  return useMemo(() => {
    const versions = unseenVersions ?? [];
    // A draft that needs review does not contain the changes, so none of its rows is highlighted.
    const changes = needsReview ? [] : versions.flatMap((summary) => summary.changes);
    const checkpointIds = new Set(changes.flatMap((change) => (change.kind === 'retitled' ? [] : change.checkpointId)));
    return { hasUnseenChanges: versions.length > 0, checkpointIds, versions };
  }, [unseenVersions, needsReview]);
}

export function usePlanSyncStatus(planId: string): PlanSyncStatus {
  const { subscribeToStatus, getSyncStatus } = useAccountModule(planModule);
  return useSyncExternalStore(subscribeToStatus, () => getSyncStatus(planId));
}

export function usePlanNeedingReview(): Plan | undefined {
  const { store, subscribeToStatus, getSyncStatus } = useAccountModule(planModule);
  return useSyncExternalStore(subscribeToStatus, () =>
    Object.values(store.getState().plans).find(({ id }) => getSyncStatus(id) === 'needs-review'),
  );
}

export function deletePlan(account: Account, planId: string): Promise<void> {
  return account.getModule(planModule).deletePlan(planId);
}

/** Returns the ID of the copy. The server makes it, so queued saves and photos are sent first. */
export async function duplicatePlan(account: Account, planId: string): Promise<string> {
  const { outbox } = account;
  for (const queueName of [getPlanQueueName(planId), getUploadQueueName(planId)]) {
    await outbox.flushQueue(queueName);
    if (outbox.listPendingEntries((entry) => entry.queueName === queueName).length > 0) {
      throw new RequestError('unreachable', `queueName=${queueName} has unsent entries`);
    }
  }
  const { data } = await account.api.post<Plan>(`/plans/${planId}/duplicate`, { id: account.services.generateId() });
  await account.getModule(planModule).storePlan(data);
  return data.id;
}
