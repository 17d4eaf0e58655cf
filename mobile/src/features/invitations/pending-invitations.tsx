import { formatPublicId, type Invitation, joinMetadata } from '@waypact/core';
import type { ReactNode } from 'react';

import { describeError } from '@/api/error-messages';
import { revokeInvitation } from '@/api/invitations';
import { useAccount } from '@/auth/hooks';
import { Button } from '@/components/button';
import { ListGroup, ListRow } from '@/components/list';
import { ROLE_LABELS } from '@/components/role-pill';
import { showToast } from '@/components/toast';
import { useAsyncAction } from '@/components/use-async-action';
import { UserAvatar } from '@/components/user-avatar';

import { useExpiryLabel } from './invitation-expiry';

/** The owner's unanswered invitations by ID. */
export function PendingInvitations({ invitations }: { invitations: Invitation[] }): ReactNode {
  if (invitations.length === 0) return null;
  return (
    <ListGroup title="Pending invitations">
      {invitations.map((invitation) => (
        <PendingInvitationRow key={invitation.id} invitation={invitation} />
      ))}
    </ListGroup>
  );
}

function PendingInvitationRow({ invitation }: { invitation: Invitation }): ReactNode {
  const account = useAccount();
  const expiryLabel = useExpiryLabel(invitation);
  const invitee = invitation.invitee!;
  // The result is a toast, because the row of a closed invitation leaves the list.
  const revocation = useAsyncAction(() =>
    revokeInvitation(account, invitation.id).then(
      () => showToast(`Invitation to ${invitee.displayName} revoked`),
      (error: unknown) =>
        showToast(
          describeError(error, {
            invitation_closed: `${invitee.displayName} has already joined. You can remove them from the plan.`,
          }),
        ),
    ),
  );
  return (
    <ListRow
      leading={<UserAvatar user={invitee} />}
      label={invitee.displayName}
      description={joinMetadata(formatPublicId(invitee.publicId), ROLE_LABELS[invitation.role], expiryLabel)}
      trailing={
        <Button
          label="Revoke"
          aria-label={`Revoke the invitation to ${invitee.displayName}`}
          variant="text"
          isBusy={revocation.isPending}
          onPress={revocation.runAction}
        />
      }
    />
  );
}
