import {
  type Checkpoint,
  type ConflictResolutions,
  hasPermission,
  MAX_CHECKPOINT_COUNT,
  type Plan,
  type PlanContent,
  planContentSchema,
  rebaseDraft,
} from '@waypact/core';

import type { Account } from '../account';
import {
  createEdits,
  getDraftBase,
  isDraftStale,
  type QueuedSave,
  setDraft,
  UNCREATED_VERSION,
  type VersionedContent,
} from './plan-edits';
import type { PlanReplica } from './plan-replica';
import type { PlanSender } from './plan-sender';
import type { PlanStore } from './plan-store';

/** Each operation works offline, and resolves once its result is stored on the device. */
export interface DraftOperations {
  /** Returns the new plan's ID. */
  createPlan(content: PlanContent): Promise<string>;
  updateDraft(planId: string, computeContent: (content: PlanContent) => PlanContent): Promise<void>;
  /** Queues the draft as one version. Does nothing without a draft, and rejects one with too many checkpoints. */
  saveDraft(planId: string, options?: Pick<QueuedSave, 'overwrittenVersion'>): Promise<void>;
  discardDraft(planId: string): Promise<void>;
  /** Replaces the draft's checkpoints. A stale draft restarts from the current version, which it is meant to undo. */
  restoreCheckpoints(planId: string, checkpoints: Checkpoint[]): Promise<void>;
  /** Merges the draft with `latest`, the version that the user reviewed, and leaves the result unsaved. */
  reloadDraft(planId: string, latest: VersionedContent, resolutions?: ConflictResolutions): Promise<void>;
  /** Opens or closes the conflict dialog. */
  setReviewRequested(planId: string, isReviewRequested: boolean): Promise<void>;
}

function requirePlan(planId: string, replica: PlanReplica | undefined): Plan {
  if (!replica) throw new Error(`planId=${planId} is not stored on this device`);
  return replica.plan;
}

export function createDraftOperations(account: Account, store: PlanStore, sender: PlanSender): DraftOperations {
  function setReviewRequested(planId: string, isReviewRequested: boolean): Promise<void> {
    return store.updateRecord(planId, ({ edits }) => ({ edits: edits && { ...edits, isReviewRequested } }));
  }

  return {
    setReviewRequested,

    async createPlan(unparsedContent) {
      const content = planContentSchema.parse(unparsedContent);
      const planId = account.services.generateId();
      const edits = createEdits(planId, { version: UNCREATED_VERSION, title: '', checkpoints: [] });
      await sender.enqueueSave(planId, (_record, saveId) => ({ ...edits, queuedSaves: [{ saveId, content }] }));
      return planId;
    },

    updateDraft: (planId, computeContent) =>
      store.updateRecord(planId, ({ replica, edits }) => {
        const chain = edits ?? createEdits(planId, requirePlan(planId, replica));
        return { edits: setDraft(chain, computeContent(chain.draft ?? getDraftBase(chain))) };
      }),

    saveDraft(planId, { overwrittenVersion } = {}) {
      const record = store.getRecord(planId);
      const isOffline = account.connection.store.getState().status === 'offline';
      // The 409 is certain, so the user need not wait for a connection to review the draft.
      if (isOffline && !overwrittenVersion && isDraftStale(record.edits, record.replica?.plan)) {
        return setReviewRequested(planId, true);
      }
      return sender.enqueueSave(planId, ({ replica, edits }, saveId) => {
        if (!edits?.draft) return edits;
        const checkpointCount = edits.draft.checkpoints.length;
        if (checkpointCount > MAX_CHECKPOINT_COUNT) {
          throw new RangeError(`checkpointCount=${checkpointCount} exceeds maxCheckpointCount=${MAX_CHECKPOINT_COUNT}`);
        }
        // A title that was drafted before a transfer of ownership would make the server refuse every save.
        const canRename = !replica || hasPermission(replica.plan.role, 'renamePlan');
        const content = canRename ? edits.draft : { ...edits.draft, title: getDraftBase(edits).title };
        const queuedSaves = [...edits.queuedSaves, { saveId, content, overwrittenVersion }];
        return { ...edits, queuedSaves, draft: undefined, isReviewRequested: false };
      });
    },

    discardDraft: (planId) =>
      store.updateRecord(planId, ({ edits }) => ({ edits: edits && setDraft(edits, undefined) })),

    restoreCheckpoints: (planId, checkpoints) =>
      store.updateRecord(planId, ({ replica, edits }) => {
        const chain =
          edits && !isDraftStale(edits, replica?.plan) ? edits : createEdits(planId, requirePlan(planId, replica));
        const { title } = edits?.draft && edits.draft.title !== edits.base.title ? edits.draft : getDraftBase(chain);
        return { edits: setDraft(chain, { title, checkpoints }) };
      }),

    reloadDraft: (planId, latest, resolutions) =>
      store.updateRecord(planId, ({ edits }) => {
        if (!edits?.draft || edits.queuedSaves.length > 0 || edits.base.version === latest.version) return {};
        const { content } = rebaseDraft({ base: edits.base, draft: edits.draft, latest }, resolutions);
        return { edits: setDraft(createEdits(planId, latest), content) };
      }),
  };
}
