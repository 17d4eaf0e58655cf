import type { Invitation } from '@waypact/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { describeError, type ErrorMessages } from '@/api/error-messages';
import { acceptInvitation, declineInvitation } from '@/api/invitations';
import { useAccount } from '@/auth/hooks';
import { ActionMenu } from '@/components/action-menu';
import { AppText } from '@/components/app-text';
import { ButtonRow } from '@/components/button';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/stack';
import { showToast } from '@/components/toast';
import { useAsyncAction } from '@/components/use-async-action';
import { UserAvatar } from '@/components/user-avatar';
import { useReportActions } from '@/features/reports/use-report-actions';

import { BlockDialog } from './block-dialog';
import { useExpiryLabel } from './invitation-expiry';
import { InvitationSummary } from './invitation-summary';

const ANSWER_ERROR_MESSAGES: ErrorMessages = {
  invitation_not_found: 'This invitation is no longer available.',
  invitation_expired: 'This invitation has expired.',
  invitation_revoked: 'This invitation was revoked.',
  invitation_closed: "You've already answered this invitation.",
};

/** The error is a toast, because the card of a closed invitation leaves the list. */
function showAnswerError(error: unknown): void {
  showToast(describeError(error, ANSWER_ERROR_MESSAGES));
}

export function InvitationCard({ invitation }: { invitation: Invitation }): ReactNode {
  const { id, planId, fromId, ownerName, title, role } = invitation;
  const account = useAccount();
  const expiryLabel = useExpiryLabel(invitation);
  const reportActions = useReportActions('plan', planId);
  const [isBlocking, setIsBlocking] = useState(false);
  const acceptance = useAsyncAction(() =>
    acceptInvitation(account, id).then(() => router.push(`/plans/${planId}`), showAnswerError),
  );
  const refusal = useAsyncAction(() => declineInvitation(account, id).catch(showAnswerError));

  return (
    <Card role="group" aria-label={`Invitation to ${title}`}>
      <Row gap={12}>
        <UserAvatar user={{ userId: fromId, displayName: ownerName, avatarUrl: null }} />
        <Column isFlexible>
          <AppText variant="label">{ownerName} invited you</AppText>
          <AppText variant="secondary">{expiryLabel}</AppText>
        </Column>
        <ActionMenu
          title={title}
          actions={[
            reportActions.menuAction,
            { label: 'Block sender', icon: 'slash', isDestructive: true, onPress: () => setIsBlocking(true) },
          ]}
        />
      </Row>
      <InvitationSummary title={title} role={role} />
      <ButtonRow
        size="compact"
        actions={[
          {
            label: 'Decline',
            variant: 'outlined',
            isBusy: refusal.isPending,
            disabled: acceptance.isPending,
            onPress: refusal.runAction,
          },
          { label: 'Accept', isBusy: acceptance.isPending, disabled: refusal.isPending, onPress: acceptance.runAction },
        ]}
      />
      {isBlocking && <BlockDialog userId={fromId} displayName={ownerName} onClose={() => setIsBlocking(false)} />}
      {reportActions.dialog}
    </Card>
  );
}
