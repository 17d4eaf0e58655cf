import { hasPermission, type Member, type Plan } from '@waypact/core';
import { type ReactNode, useState } from 'react';

import { useSentInvitations } from '@/api/invitations';
import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/button';
import { ListGroup, ListRow } from '@/components/list';
import { Notice } from '@/components/notice';
import { OfflineNotice } from '@/components/offline-notice';
import { Column } from '@/components/stack';
import { ErrorNotice, Skeleton } from '@/components/states';
import { showToast } from '@/components/toast';
import { useUnexpiredInvitations } from '@/features/invitations/invitation-expiry';
import { InvitationComposer } from '@/features/invitations/invitation-composer';
import { PendingInvitations } from '@/features/invitations/pending-invitations';
import { isCreationQueued } from '@/sync/plans/plan-module';

import { AccessSummary } from './access-summary';
import { LeavePlanDialog } from './leave-plan-dialog';
import { MemberItem } from './member-item';
import { useVisibleMembers } from './use-visible-members';

const nameCollator = new Intl.Collator();

/** The owner stays first. Role is no sort key, so that a row does not move when its role changes. */
function sortMembers([owner, ...otherMembers]: Member[]): Member[] {
  return [owner!, ...otherMembers.sort((first, second) => nameCollator.compare(first.displayName, second.displayName))];
}

/** Who can see or change the plan, and for its owner the means to change that. The parent scrolls. */
export function PeopleSection({ plan }: { plan: Plan }): ReactNode {
  const members = sortMembers(useVisibleMembers(plan));
  const canManageInvitations = hasPermission(plan.role, 'manageInvitations');
  const canInvite = canManageInvitations && plan.status !== 'ended' && !isCreationQueued(plan);
  const query = useSentInvitations(plan.id, canInvite);
  const invitations = useUnexpiredInvitations(canInvite ? query.data : undefined);
  const qrInvitations = invitations.filter(({ token }) => token);
  const idInvitations = invitations.filter(({ invitee }) => invitee);
  const [expandedUserId, setExpandedUserId] = useState<string>();
  const [hasRevocationNotice, setHasRevocationNotice] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);

  function announceAccessChange(message: string, hasRevokedQrCodes: boolean): void {
    // The toast repeats the notice, which a long member list can push out of view.
    showToast(hasRevokedQrCodes ? `${message} The plan's QR codes and links no longer work.` : message);
    if (hasRevokedQrCodes) setHasRevocationNotice(true);
  }

  return (
    <Column gap={16}>
      <AccessSummary
        status={plan.status}
        members={members}
        inviteeCount={idInvitations.length}
        qrCodeCount={qrInvitations.length}
      />
      {isCreationQueued(plan) && (
        <Notice icon="upload-cloud" message="You can invite friends as soon as this plan has been saved online." />
      )}
      {canManageInvitations && plan.status === 'ended' && (
        <Notice message="This trip has ended, so no one else can be invited." />
      )}
      {canInvite && (
        <>
          <OfflineNotice message="You're offline. Inviting friends and changing access need internet." />
          <InvitationComposer planId={plan.id} qrInvitations={qrInvitations} />
        </>
      )}
      {canInvite && hasRevocationNotice && qrInvitations.length === 0 && (
        <Notice
          tone="warning"
          title="QR codes and links were revoked"
          message="No one can use them to regain access. Show a new code to invite others."
          action={<IconButton icon="x" label="Dismiss" color="warning" onPress={() => setHasRevocationNotice(false)} />}
        />
      )}

      <ListGroup title="Members">
        {members.map((member) => (
          <MemberItem
            key={member.userId}
            plan={plan}
            member={member}
            hasOpenQrCodes={qrInvitations.length > 0}
            isExpanded={member.userId === expandedUserId}
            onToggle={() => setExpandedUserId(member.userId === expandedUserId ? undefined : member.userId)}
            onAccessChanged={announceAccessChange}
          />
        ))}
      </ListGroup>

      <PendingInvitations invitations={idInvitations} />
      {canInvite && query.isLoading && <Skeleton rowCount={1} rowHeight={64} />}
      {canInvite && !query.data && (
        <ErrorNotice
          error={query.error}
          messages={{ unreachable: "Pending invitations and QR codes didn't load." }}
          onRetry={query.refetch}
        />
      )}

      {members.length > 1 && (
        <AppText variant="secondary" isCentered>
          {canManageInvitations
            ? 'To leave this plan, first make someone else its owner.'
            : `Only the owner, ${members[0]!.displayName}, can invite people or change roles.`}
        </AppText>
      )}
      {hasPermission(plan.role, 'leavePlan') && (
        <ListGroup>
          <ListRow label="Leave plan" icon="log-out" isDestructive trailing={null} onPress={() => setIsLeaving(true)} />
        </ListGroup>
      )}
      {isLeaving && <LeavePlanDialog plan={plan} onClose={() => setIsLeaving(false)} />}
    </Column>
  );
}
