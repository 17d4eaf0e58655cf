import { type Checkpoint, isPlanEditable, MAX_CHECKPOINT_COUNT, type Plan } from '@waypact/core';
import { type ReactNode, useEffect, useState } from 'react';

import { useAccountModule } from '@/auth/hooks';
import { CheckpointForm } from '@/features/checkpoint-form/checkpoint-form';
import { LocationPicker } from '@/features/location-picker/location-picker';
import { useHiddenContent } from '@/features/reports/use-hidden-content';
import { useServices } from '@/platform/services';
import { hasEdits } from '@/sync/checkpoint-forms/checkpoint-edits';
import { checkpointFormModule } from '@/sync/checkpoint-forms/checkpoint-form-module';

import { CHECKPOINT_LIMIT_MESSAGE } from './checkpoint-operations';
import { describeReadOnlyReason } from './read-only-notice';
import { useCheckpointActions } from './use-checkpoint-actions';

interface CheckpointDialogProps {
  plan: Plan;
  checkpoints: Checkpoint[];
  /** Without one, the dialog creates a checkpoint, starting with its location. A stored form takes precedence. */
  checkpointId?: string;
  onAdded(checkpointId: string): void;
  onClose(): void;
}

/** Connects the checkpoint form to the plan's draft. */
export function CheckpointDialog({
  plan,
  checkpoints,
  checkpointId: requestedId,
  onAdded,
  onClose,
}: CheckpointDialogProps): ReactNode {
  const { generateId } = useServices();
  const { maskCheckpoint } = useHiddenContent();
  const { editCheckpoint } = useCheckpointActions(plan.id);
  const forms = useAccountModule(checkpointFormModule);
  const [restoredForm] = useState(() => forms.getForm(plan.id));
  const isNew = restoredForm?.isNew ?? requestedId === undefined;
  // Outlives the checkpoint's deletion by an incoming version, so that the form keeps what was typed.
  const [subject, setSubject] = useState<{ checkpoint: Checkpoint; index: number } | undefined>(restoredForm);
  const index = checkpoints.findIndex(({ id }) => id === (subject?.checkpoint.id ?? requestedId));
  const checkpoint = checkpoints[index];
  if (checkpoint && (checkpoint !== subject?.checkpoint || index !== subject.index)) setSubject({ checkpoint, index });

  const isPickerForbidden = !subject && !isPlanEditable(plan);
  useEffect(() => {
    if (isPickerForbidden) onClose();
  }, [isPickerForbidden, onClose]);

  if (!subject) {
    return (
      isNew && (
        <LocationPicker
          nearbyPoints={checkpoints.map(maskCheckpoint)}
          onSelect={({ name, lat, lon }) =>
            setSubject({
              checkpoint: { id: generateId(), name, lat, lon, notes: '', photoKeys: [] },
              index: MAX_CHECKPOINT_COUNT,
            })
          }
          onClose={onClose}
        />
      )
    );
  }
  return (
    <CheckpointForm
      plan={plan}
      checkpoint={subject.checkpoint}
      status={isNew ? 'new' : checkpoint ? 'existing' : 'deleted'}
      readOnlyReason={describeReadOnlyReason(plan, true)}
      limitMessage={!checkpoint && checkpoints.length >= MAX_CHECKPOINT_COUNT ? CHECKPOINT_LIMIT_MESSAGE : undefined}
      restoredForm={restoredForm}
      onEditsChange={(edits) => {
        if (hasEdits(edits)) void forms.storeForm({ ...subject, planId: plan.id, isNew, edits });
        else void forms.deleteForm(plan.id);
      }}
      onSubmit={async (edits) => {
        await editCheckpoint(subject.checkpoint, subject.index, edits);
        if (!checkpoint) onAdded(subject.checkpoint.id);
      }}
      onClose={() => void forms.deleteForm(plan.id).finally(onClose)}
    />
  );
}
