import { diffPlans, MAX_CHECKPOINT_COUNT, type Plan, type PlanUpdate } from '@waypact/core';
import { createStore } from 'zustand/vanilla';

import { hasErrorCode, type RequestError } from '@/api/client';

import type { Account } from '../account';
import { confirmFirstSave, type PlanEdits, type QueuedSave, revertQueuedSaves, UNCREATED_VERSION } from './plan-edits';
import type { PlanFetcher } from './plan-fetcher';
import type { PlanReceiver } from './plan-receiver';
import type { PlanRecord, PlanStore } from './plan-store';

const SAVE_KIND = 'plan-save';
const DELETION_KIND = 'plan-deletion';

/** The content stays in `PlanEdits`, so that one write can advance or revert the whole chain. */
interface SavePayload {
  planId: string;
  saveId: string;
}

export function getPlanQueueName(planId: string): string {
  return `plans/${planId}`;
}

/** Sends queued saves through the outbox. The first save of a plan that awaits creation creates it. */
export class PlanSender {
  /** By plan ID: true if the last attempt to send failed and awaits its retry. */
  readonly failures = createStore<Record<string, boolean>>(() => ({}));

  constructor(
    private readonly account: Account,
    private readonly store: PlanStore,
    private readonly fetcher: PlanFetcher,
    private readonly receiver: PlanReceiver,
  ) {
    account.outbox.registerHandler<SavePayload>(SAVE_KIND, {
      sendEntry: ({ payload }) => this.sendSave(payload),
      handleRejection: ({ payload }, error) => this.handleRejection(payload, error),
    });
    account.outbox.registerHandler<{ planId: string }>(DELETION_KIND, {
      async sendEntry({ payload: { planId } }) {
        await account.api.delete(`/plans/${planId}`);
        await fetcher.removePlan(planId);
      },
      // The creation never reached the server.
      handleRejection: () => undefined,
    });
  }

  /** Stores the edits that `appendSave` returns atomically with their outbox entry. */
  enqueueSave(
    planId: string,
    appendSave: (record: PlanRecord, saveId: string) => PlanEdits | undefined,
  ): Promise<void> {
    const { outbox, services } = this.account;
    const saveId = services.generateId();
    const entry = { id: saveId, kind: SAVE_KIND, queueName: getPlanQueueName(planId), payload: { planId, saveId } };
    return this.store.updateRecord(
      planId,
      (record) => ({ edits: appendSave(record, saveId) }),
      (writes) => outbox.enqueueEntry<SavePayload>(entry, writes),
    );
  }

  /** A plan that awaits creation can be deleted offline. The request is queued, in case a response was lost. */
  async deletePlan(planId: string): Promise<void> {
    const { api, outbox, services } = this.account;
    const isUncreated = this.store.getRecord(planId).edits?.base.version === UNCREATED_VERSION;
    if (!isUncreated) {
      await api.delete(`/plans/${planId}`).catch((error: unknown) => {
        if (!hasErrorCode(error, 'not_found')) throw error;
      });
    }
    await this.fetcher.removePlan(planId);
    if (!isUncreated) return;
    const queueName = getPlanQueueName(planId);
    await outbox.enqueueEntry({ id: services.generateId(), kind: DELETION_KIND, queueName, payload: { planId } });
  }

  /** Reads storage rather than memory, which may not have another tab's write yet. Returns the previous edits. */
  private async updateIfFirst(
    { planId, saveId }: SavePayload,
    computeEdits: (edits: PlanEdits) => PlanEdits | undefined,
  ): Promise<PlanEdits | undefined> {
    let matchingEdits: PlanEdits | undefined;
    await this.store.updateRecord(planId, ({ edits }) => {
      if (edits?.queuedSaves[0]?.saveId !== saveId) return {};
      matchingEdits = edits;
      return { edits: computeEdits(edits) };
    });
    return matchingEdits;
  }

  private async sendSave(payload: SavePayload): Promise<void> {
    const { planId } = payload;
    const edits = await this.updateIfFirst(payload, (currentEdits) => currentEdits);
    // The save has been confirmed, reverted to a draft, or erased with its plan.
    if (!edits) return;
    let savedVersion: number;
    try {
      savedVersion = await this.requestSave(edits, edits.queuedSaves[0]!);
    } catch (error) {
      this.failures.setState({ [planId]: !(error as Partial<RequestError>).isPermanent });
      throw error;
    }
    await this.updateIfFirst(payload, (currentEdits) => confirmFirstSave(currentEdits, savedVersion));
    this.failures.setState({ [planId]: false });
    void this.receiver.refreshIfBehind(planId);
  }

  /** Returns the version that `saveId` created, which after a lost response may not be the plan's current one. */
  private async requestSave(
    { planId, base }: PlanEdits,
    { saveId, content, isOverwrite }: QueuedSave,
  ): Promise<number> {
    const { api } = this.account;
    const path = `/plans/${planId}`;
    const identity = { saveId, version: base.version };
    if (base.version === UNCREATED_VERSION) {
      try {
        await this.fetcher.storePlan((await api.post<Plan>('/plans', { id: planId, ...content })).data);
      } catch (error) {
        // An earlier attempt created the plan, and another device has deleted or transferred it since.
        if (!hasErrorCode(error, 'id_conflict')) throw error;
      }
      return UNCREATED_VERSION + 1;
    }
    if (isOverwrite) {
      const response = await api.put<Plan & { savedVersion: number }>(path, {
        ...identity,
        ...content,
        overwrite: true,
      });
      const { savedVersion, ...plan } = response.data;
      await this.fetcher.storePlan(plan);
      return savedVersion;
    }
    const { data: update } = await api.patch<PlanUpdate>(path, { ...identity, diff: diffPlans(base, content) });
    await this.receiver.receiveUpdate(update);
    // The save stays queued until the replica has it, so that the screen never returns to the previous content.
    const storedVersion = this.store.getRecord(planId).replica?.plan.version ?? UNCREATED_VERSION;
    if (storedVersion < update.version) await this.fetcher.refreshPlan(planId);
    return update.version;
  }

  private async handleRejection(payload: SavePayload, error: RequestError): Promise<string | undefined> {
    // The draft returns together with the version, role or status that caused the rejection.
    await this.fetcher.refreshPlan(payload.planId);
    const isReviewRequested = error.code === 'plan_version_conflict';
    const edits = await this.updateIfFirst(payload, (currentEdits) =>
      revertQueuedSaves({ ...currentEdits, isReviewRequested }),
    );
    if (!edits || isReviewRequested) return undefined;
    const { title, checkpoints } = edits.queuedSaves[0]!.content;
    const message = `Your changes to “${title}” were not saved and are kept as a draft.`;
    return checkpoints.length > MAX_CHECKPOINT_COUNT
      ? `${message} A plan can have ${MAX_CHECKPOINT_COUNT} checkpoints.`
      : message;
  }
}
