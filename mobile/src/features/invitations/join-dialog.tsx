import type { ReactNode } from 'react';

import { RequestError } from '@/api/client';
import type { ErrorMessages } from '@/api/error-messages';
import { redeemInvitation, useInvitationPreview } from '@/api/invitations';
import { useAccount } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { Dialog } from '@/components/dialog';
import { ROLE_LABELS } from '@/components/role-pill';
import { Column } from '@/components/stack';
import { ErrorNotice, Skeleton } from '@/components/states';
import { useAsyncAction } from '@/components/use-async-action';

import { InvitationSummary } from './invitation-summary';

const TOKEN_ERROR_MESSAGES: ErrorMessages = {
  invitation_not_found: "This invitation isn't valid. Ask the plan's owner for a new one.",
  invitation_expired: "This invitation has expired. Ask the plan's owner for a new one.",
  invitation_revoked: "This invitation was revoked. Ask the plan's owner for a new one.",
};

interface JoinDialogProps {
  /** From a QR code or an invite link. */
  token: string;
  onJoined(planId: string): void;
  onClose(): void;
}

/** Shows what a token leads to, and joins the plan on confirmation. */
export function JoinDialog({ token, onJoined, onClose }: JoinDialogProps): ReactNode {
  const account = useAccount();
  const { data: preview, error, refetch } = useInvitationPreview(token);
  const redemption = useAsyncAction(async () => onJoined(await redeemInvitation(account, token)));
  const membership = preview?.membership;
  const isRefused = error instanceof RequestError && error.isPermanent;

  return (
    <Dialog
      title={membership ? "You're already in this plan" : 'Join a plan'}
      onClose={onClose}
      actions={
        preview && [
          { label: 'Not now', variant: 'outlined', onPress: onClose },
          membership
            ? { label: 'Open plan', onPress: () => onJoined(membership.planId) }
            : { label: 'Join plan', isBusy: redemption.isPending, onPress: redemption.runAction },
        ]
      }
    >
      {!preview && !error && <Skeleton rowCount={1} rowHeight={132} />}
      {!preview && (
        <ErrorNotice error={error} messages={TOKEN_ERROR_MESSAGES} onRetry={isRefused ? undefined : refetch} />
      )}
      {preview &&
        (membership ? (
          <AppText color="textSecondary">
            Your role in “{preview.title}” stays as it is: {ROLE_LABELS[membership.role]}.
          </AppText>
        ) : (
          <Column gap={4}>
            <AppText color="textSecondary">{preview.ownerName} invites you to</AppText>
            <InvitationSummary title={preview.title} role={preview.role} />
          </Column>
        ))}
      <ErrorNotice error={redemption.error} messages={TOKEN_ERROR_MESSAGES} />
    </Dialog>
  );
}
