import { type ReactNode, useState } from 'react';

import { usePlanDraft } from '@/api/plans';
import { useAccountModule } from '@/auth/hooks';
import { NameDialog } from '@/components/name-dialog';
import { planModule } from '@/sync/plans/plan-module';

export function RenamePlanDialog({
  planId,
  title,
  onClose,
}: {
  planId: string;
  title: string;
  onClose(): void;
}): ReactNode {
  const plans = useAccountModule(planModule);
  // Renaming must not publish the other edits of a draft.
  const [hasOtherEdits] = useState(usePlanDraft(planId).hasUnsavedChanges);

  async function renamePlan(newTitle: string): Promise<void> {
    await plans.updateDraft(planId, (content) => ({ ...content, title: newTitle }));
    if (!hasOtherEdits) await plans.saveDraft(planId);
    onClose();
  }

  return (
    <NameDialog
      title="Rename plan"
      label="Title"
      submitLabel="Rename"
      initialName={title}
      hint={hasOtherEdits ? 'The new title is shared when you save your other changes.' : undefined}
      onSubmit={renamePlan}
      onClose={onClose}
    />
  );
}
