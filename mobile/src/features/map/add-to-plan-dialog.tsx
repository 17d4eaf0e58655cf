import {
  type Checkpoint,
  formatCount,
  isPlanEditable,
  joinMetadata,
  MAX_CHECKPOINT_COUNT,
  type Plan,
} from '@waypact/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { usePlanDraft, usePlans, usePlanSyncStatus } from '@/api/plans';
import { useAccount, useAccountModule, useIsOffline } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { Dialog } from '@/components/dialog';
import { IconDisc } from '@/components/icon-disc';
import { ListRow } from '@/components/list';
import { Column } from '@/components/stack';
import { ErrorNotice } from '@/components/states';
import { showToast } from '@/components/toast';
import { useAsyncAction } from '@/components/use-async-action';
import { CreatePlanDialog } from '@/features/plan-creation/create-plan-dialog';
import { useHiddenContent } from '@/features/reports/use-hidden-content';
import { planModule } from '@/sync/plans/plan-module';

interface AddToPlanDialogProps {
  location: Pick<Checkpoint, 'name' | 'lat' | 'lon'>;
  onAdded(): void;
  onClose(): void;
}

/** Appends a checkpoint to a plan that the user may edit, or starts a new plan with it. */
export function AddToPlanDialog({ location, onAdded, onClose }: AddToPlanDialogProps): ReactNode {
  const { services } = useAccount();
  const { updateDraft, saveDraft } = useAccountModule(planModule);
  const { isHidden } = useHiddenContent();
  const isOffline = useIsOffline();
  const plans = usePlans().filter((plan) => isPlanEditable(plan) && !isHidden('plan', plan.id));
  const [isCreating, setIsCreating] = useState(false);
  const [checkpointId] = useState(() => services.generateId());
  const checkpoint: Checkpoint = { ...location, id: checkpointId, notes: '', photoKeys: [] };

  const addition = useAsyncAction(async (plan: Plan, hasUnsavedWork: boolean) => {
    await updateDraft(plan.id, (content) => ({
      ...content,
      // A retry after a failed save must not add the checkpoint twice.
      checkpoints: [...content.checkpoints.filter(({ id }) => id !== checkpointId), checkpoint],
    }));
    // Saving would also publish the edits that the user has not chosen to save.
    if (!hasUnsavedWork) await saveDraft(plan.id);

    let message = `Saved to ${plan.title}`;
    if (hasUnsavedWork) message = `Added to ${plan.title}. Not saved yet.`;
    else if (isOffline) message = `Added to ${plan.title}. It will be sent when you're back online.`;
    showToast(message, { label: 'Open', onPress: () => router.push(`/plans/${plan.id}`) });
    onAdded();
  });

  if (isCreating) {
    return (
      <CreatePlanDialog
        checkpoints={[checkpoint]}
        onClose={onClose}
        onCreated={(planId) => {
          onAdded();
          router.push(`/plans/${planId}`);
        }}
      />
    );
  }
  return (
    <Dialog
      title="Add to plan"
      onClose={onClose}
      actions={[
        {
          label: 'New plan',
          icon: 'plus',
          variant: plans.length > 0 ? 'outlined' : 'filled',
          onPress: () => setIsCreating(true),
        },
      ]}
    >
      <AppText color="textSecondary">
        {plans.length > 0
          ? `${location.name} becomes the last checkpoint, and the plan is saved for everyone in it.`
          : `You have no plan that you can edit. Start one with ${location.name} as its first checkpoint.`}
      </AppText>
      <Column>
        {plans.map((plan) => (
          <PlanRow key={plan.id} plan={plan} disabled={addition.isPending} onSelect={addition.runAction} />
        ))}
      </Column>
      <ErrorNotice error={addition.error} />
    </Dialog>
  );
}

interface PlanRowProps {
  plan: Plan;
  disabled: boolean;
  onSelect(plan: Plan, hasUnsavedWork: boolean): unknown;
}

function PlanRow({ plan, disabled, onSelect }: PlanRowProps): ReactNode {
  const { content = plan, hasUnsavedChanges } = usePlanDraft(plan.id);
  const hasUnsavedWork = usePlanSyncStatus(plan.id) === 'needs-review' || hasUnsavedChanges;
  const isFull = content.checkpoints.length >= MAX_CHECKPOINT_COUNT;
  return (
    <ListRow
      leading={<IconDisc icon="flag" size={40} />}
      label={content.title}
      description={joinMetadata(
        formatCount(content.checkpoints.length, 'checkpoint'),
        isFull ? 'Full' : hasUnsavedWork && 'Adds to your unsaved changes',
      )}
      disabled={disabled || isFull}
      onPress={() => onSelect(plan, hasUnsavedWork)}
    />
  );
}
