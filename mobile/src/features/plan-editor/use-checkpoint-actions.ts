import type { Checkpoint } from '@waypact/core';
import { AccessibilityInfo } from 'react-native';

import { describeError } from '@/api/error-messages';
import { useAccountModule } from '@/auth/hooks';
import { showToast } from '@/components/toast';
import { useHiddenContent } from '@/features/reports/use-hidden-content';
import { applyCheckpointEdits, type CheckpointEdits } from '@/sync/checkpoint-forms/checkpoint-edits';
import { planModule } from '@/sync/plans/plan-module';

import { CHECKPOINT_LIMIT_MESSAGE, insertCheckpoint, moveCheckpoint, removeCheckpoint } from './checkpoint-operations';

interface CheckpointActions {
  /** Inserts `checkpoint` at `index` first if the draft lacks it. Rejects on failure. */
  editCheckpoint(checkpoint: Checkpoint, index: number, edits: CheckpointEdits): Promise<void>;
  reorderCheckpoint(checkpointId: string, targetIndex: number): void;
  deleteCheckpoint(checkpoint: Checkpoint, index: number): void;
}

function showFailure(error: unknown): void {
  showToast(error instanceof RangeError ? CHECKPOINT_LIMIT_MESSAGE : describeError(error));
}

/** Changes the checkpoints of the plan's draft. */
export function useCheckpointActions(planId: string): CheckpointActions {
  const plans = useAccountModule(planModule);
  const { maskCheckpoint } = useHiddenContent();

  function updateCheckpoints(transform: (checkpoints: Checkpoint[]) => Checkpoint[]): Promise<void> {
    return plans.updateDraft(planId, (content) => ({ ...content, checkpoints: transform(content.checkpoints) }));
  }

  return {
    editCheckpoint: (checkpoint, index, edits) =>
      updateCheckpoints((checkpoints) =>
        insertCheckpoint(checkpoints, checkpoint, index).map((candidate) =>
          candidate.id === checkpoint.id ? applyCheckpointEdits(candidate, edits) : candidate,
        ),
      ),
    reorderCheckpoint(checkpointId, targetIndex) {
      updateCheckpoints((checkpoints) => moveCheckpoint(checkpoints, checkpointId, targetIndex)).then(
        () => AccessibilityInfo.announceForAccessibility(`Moved to stop ${targetIndex + 1}`),
        showFailure,
      );
    },
    deleteCheckpoint(checkpoint, index) {
      function undoDeletion(): void {
        updateCheckpoints((checkpoints) => insertCheckpoint(checkpoints, checkpoint, index)).catch(showFailure);
      }
      updateCheckpoints((checkpoints) => removeCheckpoint(checkpoints, checkpoint.id)).then(
        () => showToast(`Deleted ${maskCheckpoint(checkpoint).name}`, { label: 'Undo', onPress: undoDeletion }),
        showFailure,
      );
    },
  };
}
