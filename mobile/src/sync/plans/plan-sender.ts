import {
  diffPlans,
  type PatchPlanRequest,
  type Plan,
  type PlanContent,
  type PlanUpdate,
  type SavePlanRequest,
} from '@waypact/core';
import { createStore } from 'zustand/vanilla';

import { hasErrorCode, ignoreErrorCodes, type RequestError } from '@/api/client';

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
  /** By plan ID: the last `saveId` whose attempt failed and was left to a retry. */
  readonly failedSaveIds = createStore<Record<string, string>>(() => ({}));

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
    if (this.store.getRecord(planId).edits?.base.version !== UNCREATED_VERSION) {
      const request = api.delete(`/plans/${planId}`).catch(ignoreErrorCodes('not_found'));
      return this.fetcher.removePlan(planId, request);
    }
    await this.fetcher.removePlan(planId);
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
    const { planId, saveId } = payload;
    const edits = await this.updateIfFirst(payload, (currentEdits) => currentEdits);
    // The save has been confirmed, reverted to a draft, or erased with its plan.
    if (!edits) return;
    let savedVersion: number;
    try {
      savedVersion = await this.requestSave(edits, edits.queuedSaves[0]!);
    } catch (error) {
      if (!(error as Partial<RequestError>).isPermanent) this.failedSaveIds.setState({ [planId]: saveId });
      throw error;
    }
    await this.updateIfFirst(payload, (currentEdits) => confirmFirstSave(currentEdits, savedVersion));
    void this.receiver.refreshIfBehind(planId);
  }

  /** Returns the version that `saveId` created, which after a lost response may not be the plan's current one. */
  private requestSave(
    { planId, base }: PlanEdits,
    { saveId, content, overwrittenVersion }: QueuedSave,
  ): Promise<number> {
    const identity = { saveId, version: base.version };
    if (base.version === UNCREATED_VERSION) return this.requestCreation(planId, content);
    if (overwrittenVersion) {
      return this.requestOverwrite(planId, { ...identity, ...content, overwrite: true, overwrittenVersion });
    }
    return this.requestPatch(planId, { ...identity, diff: diffPlans(base, content) });
  }

  private async requestCreation(planId: string, content: PlanContent): Promise<number> {
    try {
      await this.fetcher.storePlan((await this.account.api.post<Plan>('/plans', { id: planId, ...content })).data);
    } catch (error) {
      // An earlier attempt created the plan, and another device has deleted or transferred it since.
      if (!hasErrorCode(error, 'id_conflict')) throw error;
    }
    return UNCREATED_VERSION + 1;
  }

  private async requestOverwrite(planId: string, request: SavePlanRequest): Promise<number> {
    const response = await this.account.api.put<Plan & { savedVersion: number }>(`/plans/${planId}`, request);
    const { savedVersion, ...plan } = response.data;
    await this.fetcher.storePlan(plan);
    return savedVersion;
  }

  private async requestPatch(planId: string, request: PatchPlanRequest): Promise<number> {
    const { api, connection } = this.account;
    const acknowledgement = await connection.requestAcknowledgement('plan:save', { planId, ...request });
    const version = acknowledgement && 'ok' in acknowledgement && acknowledgement.version;
    // The same `saveId` makes the fallback idempotent, and its response carries the status of any rejection.
    const update = version ? { planId, version } : (await api.patch<PlanUpdate>(`/plans/${planId}`, request)).data;
    await this.receiver.receiveUpdate(update);
    // The save stays queued until the replica has it, so that the screen never returns to the previous content.
    if (this.getStoredVersion(planId) < update.version) await this.fetcher.refreshPlan(planId);
    return update.version;
  }

  private getStoredVersion(planId: string): number {
    return this.store.getRecord(planId).replica?.plan.version ?? UNCREATED_VERSION;
  }

  private async handleRejection(payload: SavePayload, error: RequestError): Promise<string | undefined> {
    // The draft returns together with the version, role or status that caused the rejection.
    await this.fetcher.refreshPlan(payload.planId);
    const isReviewRequested = error.code === 'plan_version_conflict';
    const edits = await this.updateIfFirst(payload, (currentEdits) =>
      revertQueuedSaves({ ...currentEdits, isReviewRequested }),
    );
    if (!edits || isReviewRequested) return undefined;
    return `Your changes to “${edits.queuedSaves[0]!.content.title}” were not saved and are kept as a draft.`;
  }
}
