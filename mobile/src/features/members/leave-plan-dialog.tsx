import type { Plan } from '@waypact/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { leavePlan } from '@/api/members';
import { usePlanEdits } from '@/api/plans';
import { useAccount } from '@/auth/hooks';
import { ConfirmDialog } from '@/components/dialog';
import { Notice } from '@/components/notice';
import { showToast } from '@/components/toast';

export function LeavePlanDialog({ plan, onClose }: { plan: Plan; onClose(): void }): ReactNode {
  const account = useAccount();
  const hasUnsentChanges = usePlanEdits(plan.id) !== undefined;

  async function confirmDeparture(): Promise<void> {
    await leavePlan(account, plan.id);
    router.dismissTo('/plans');
    showToast(`You left “${plan.title}”`);
  }

  return (
    <ConfirmDialog
      title="Leave this plan?"
      message="The plan and its photos are removed from your devices. You'll need an invitation to come back."
      confirmLabel="Leave"
      isDestructive
      errorMessages={{ owner_must_transfer: 'You now own this plan. Make someone else the owner first.' }}
      onConfirm={confirmDeparture}
      onClose={onClose}
    >
      {plan.status === 'active' && (
        <Notice tone="warning" message="The trip is in progress. The group will no longer see you or get your SOS." />
      )}
      {hasUnsentChanges && <Notice tone="warning" message="Your unsaved changes to this plan will be lost." />}
    </ConfirmDialog>
  );
}
