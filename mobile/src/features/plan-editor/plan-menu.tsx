import { hasPermission, isPlanEditable, type Plan } from '@waypact/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { deletePlan, duplicatePlan } from '@/api/plans';
import { useAccount } from '@/auth/hooks';
import { ActionMenu } from '@/components/action-menu';
import { ConfirmDialog } from '@/components/dialog';
import { Notice } from '@/components/notice';
import { showToast } from '@/components/toast';
import { LeavePlanDialog } from '@/features/members/leave-plan-dialog';
import { useReportActions } from '@/features/reports/use-report-actions';

import { RenamePlanDialog } from './rename-plan-dialog';

export function PlanMenu({ plan, title }: { plan: Plan; title: string }): ReactNode {
  const account = useAccount();
  const report = useReportActions('plan', plan.id);
  const [dialogName, setDialogName] = useState<'rename' | 'duplicate' | 'leave' | 'delete'>();
  const { id, role } = plan;
  const isShared = plan.members.length > 1;

  function closeDialog(): void {
    setDialogName(undefined);
  }

  async function confirmDuplication(): Promise<void> {
    router.replace(`/plans/${await duplicatePlan(account, id)}`);
    showToast("You're now in the copy");
  }

  async function confirmDeletion(): Promise<void> {
    await deletePlan(account, id);
    router.dismissTo('/plans');
    showToast(`Deleted “${title}”`);
  }

  return (
    <>
      <ActionMenu
        title={title}
        actions={[
          hasPermission(role, 'renamePlan') &&
            isPlanEditable(plan) && { label: 'Rename', icon: 'edit-2', onPress: () => setDialogName('rename') },
          hasPermission(role, 'readHistory') && {
            label: 'History',
            icon: 'clock',
            onPress: () => router.push(`/plans/${id}/history`),
          },
          hasPermission(role, 'duplicatePlan') && {
            label: 'Duplicate',
            icon: 'copy',
            onPress: () => setDialogName('duplicate'),
          },
          hasPermission(role, 'reportContent') && isShared && report.menuAction,
          hasPermission(role, 'leavePlan') && {
            label: 'Leave plan',
            icon: 'log-out',
            isDestructive: true,
            onPress: () => setDialogName('leave'),
          },
          hasPermission(role, 'deletePlan') && {
            label: 'Delete plan',
            icon: 'trash-2',
            isDestructive: true,
            onPress: () => setDialogName('delete'),
          },
        ]}
      />
      {report.dialog}
      {dialogName === 'rename' && <RenamePlanDialog planId={id} title={title} onClose={closeDialog} />}
      {dialogName === 'leave' && <LeavePlanDialog plan={plan} onClose={closeDialog} />}
      {dialogName === 'duplicate' && (
        <ConfirmDialog
          title="Duplicate this plan?"
          message="The copy gets the saved checkpoints, notes and photos. Only you can see it until you invite someone."
          confirmLabel="Duplicate"
          onConfirm={confirmDuplication}
          onClose={closeDialog}
        />
      )}
      {dialogName === 'delete' && (
        <ConfirmDialog
          title="Delete this plan?"
          message={`Its checkpoints, notes and photos are deleted${isShared ? ' for everyone' : ''}. This can't be undone.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={confirmDeletion}
          onClose={closeDialog}
        >
          {plan.status === 'active' && (
            <Notice
              tone="warning"
              message="The trip is in progress. Live positions and SOS stop for the whole group."
            />
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
