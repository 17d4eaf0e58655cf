import { type GrantableRole, hasPermission, type Member, type Plan } from '@waypact/core';
import { type ReactNode, useState } from 'react';

import { unblockUser } from '@/api/blocks';
import type { ErrorMessages } from '@/api/error-messages';
import { changeMemberRole, removeMember, transferOwnership } from '@/api/members';
import { useProfile } from '@/api/profile';
import { useAccount } from '@/auth/hooks';
import { RadioCards } from '@/components/choices';
import { ConfirmDialog } from '@/components/dialog';
import { ListRow } from '@/components/list';
import { Notice } from '@/components/notice';
import { Column } from '@/components/stack';
import { ErrorNotice, Spinner } from '@/components/states';
import { showToast } from '@/components/toast';
import { useAsyncAction } from '@/components/use-async-action';
import { BlockDialog } from '@/features/invitations/block-dialog';
import { ROLE_CHOICES } from '@/features/invitations/role-choices';
import { useReportActions } from '@/features/reports/use-report-actions';

const MEMBER_ERROR_MESSAGES: ErrorMessages = {
  user_not_found: 'This person is no longer in the plan.',
  forbidden: "You're no longer the owner of this plan.",
  unreachable: "Can't reach Waypact, so the change isn't confirmed. Check your connection and try again.",
};

export interface MemberActionsProps {
  plan: Plan;
  member: Member;
  hasOpenQrCodes: boolean;
  /** Called once the server has changed the member's access. */
  onAccessChanged(message: string, hasRevokedQrCodes: boolean): void;
}

/** What the user can do about another member. */
export function MemberActions({ plan, member, hasOpenQrCodes, onAccessChanged }: MemberActionsProps): ReactNode {
  const { userId, displayName } = member;
  const account = useAccount();
  const isBlocked = useProfile().blockedIds.includes(userId);
  const [openDialog, setOpenDialog] = useState<'transfer' | 'remove' | 'block'>();
  const closeDialog = (): void => setOpenDialog(undefined);
  const reportActions = useReportActions('profile', userId);
  const unblocking = useAsyncAction(() => unblockUser(account, userId));
  const roleChange = useAsyncAction(async (role: GrantableRole) => {
    if (role === member.role) return;
    const revokedQrCount = await changeMemberRole(account, plan.id, userId, role).catch((error: unknown) => {
      // The row, which holds the error notice, may have been closed before the request timed out.
      showToast(`The change to ${displayName}'s role isn't confirmed.`);
      throw error;
    });
    onAccessChanged(`${displayName} can now ${role === 'edit' ? 'edit' : 'only view'} the plan.`, revokedQrCount > 0);
  });

  return (
    <Column gap={8}>
      {hasPermission(plan.role, 'changeRole') && (
        <RadioCards
          label={`Role of ${displayName}`}
          choices={ROLE_CHOICES}
          value={member.role === 'owner' ? undefined : member.role}
          disabled={roleChange.isPending}
          onChange={roleChange.runAction}
        />
      )}
      {roleChange.isPending && <Spinner label="Changing the role" />}
      <ErrorNotice error={roleChange.error ?? unblocking.error} messages={MEMBER_ERROR_MESSAGES} />
      <Column>
        {hasPermission(plan.role, 'transferOwnership') && (
          <ListRow label="Make owner" icon="key" trailing={null} onPress={() => setOpenDialog('transfer')} />
        )}
        <ListRow {...reportActions.menuAction} trailing={null} />
        <ListRow
          label={isBlocked ? 'Unblock' : 'Block'}
          icon="slash"
          trailing={null}
          disabled={unblocking.isPending}
          onPress={() => (isBlocked ? unblocking.runAction() : setOpenDialog('block'))}
        />
        {hasPermission(plan.role, 'removeMember') && (
          <ListRow
            label="Remove from plan"
            icon="user-x"
            isDestructive
            trailing={null}
            onPress={() => setOpenDialog('remove')}
          />
        )}
      </Column>

      {openDialog === 'transfer' && (
        <ConfirmDialog
          title={`Make ${displayName} the owner?`}
          message="They will decide who is in the plan, and start and end the trip. You become an editor, and your pending invitations and QR codes are revoked. Only they can give the plan back."
          confirmLabel="Transfer ownership"
          errorMessages={MEMBER_ERROR_MESSAGES}
          onConfirm={async () => {
            await transferOwnership(account, plan.id, userId);
            onAccessChanged(`${displayName} now owns the plan.`, false);
          }}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'remove' && (
        <ConfirmDialog
          title={`Remove ${displayName}?`}
          message="They lose the plan, its photos and everyone's positions at once, and can no longer send the group an SOS."
          confirmLabel="Remove"
          isDestructive
          errorMessages={MEMBER_ERROR_MESSAGES}
          onConfirm={async () => {
            if (await removeMember(account, plan.id, userId))
              onAccessChanged(`${displayName} was removed.`, hasOpenQrCodes);
            else onAccessChanged(`${displayName} is no longer in the plan.`, false);
          }}
          onClose={closeDialog}
        >
          {hasOpenQrCodes && (
            <Notice tone="warning" message="This also revokes the plan's QR codes and links, so they can't rejoin." />
          )}
        </ConfirmDialog>
      )}
      {openDialog === 'block' && <BlockDialog userId={userId} displayName={displayName} onClose={closeDialog} />}
      {reportActions.dialog}
    </Column>
  );
}
