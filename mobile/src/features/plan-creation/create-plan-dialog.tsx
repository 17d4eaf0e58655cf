import { type Checkpoint, formatCount } from '@waypact/core';
import type { ReactNode } from 'react';

import { useAccountModule } from '@/auth/hooks';
import { NameDialog } from '@/components/name-dialog';
import { planModule } from '@/sync/plans/plan-module';

interface CreatePlanDialogProps {
  checkpoints?: Checkpoint[];
  initialTitle?: string;
  /** Called on Cancel, and before `onCreated`. */
  onClose(): void;
  onCreated(planId: string): void;
}

/** Creates a plan, offline too. */
export function CreatePlanDialog({
  checkpoints = [],
  initialTitle,
  onClose,
  onCreated,
}: CreatePlanDialogProps): ReactNode {
  const plans = useAccountModule(planModule);

  async function createPlan(title: string): Promise<void> {
    const planId = await plans.createPlan({ title, checkpoints });
    onClose();
    onCreated(planId);
  }

  return (
    <NameDialog
      title="New plan"
      label="Title"
      submitLabel="Create"
      initialName={initialTitle}
      placeholder="Weekend on the ridge"
      hint={
        checkpoints.length > 0
          ? `It starts with ${formatCount(checkpoints.length, 'checkpoint')}.`
          : 'Only you can see it until you invite someone.'
      }
      onSubmit={createPlan}
      onClose={onClose}
    />
  );
}
