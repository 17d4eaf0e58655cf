import { zodResolver } from '@hookform/resolvers/zod';
import { type GrantableRole, type Invitation, inviteeFormSchema, PUBLIC_ID_LENGTH } from '@waypact/core';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { describeError, type ErrorMessages } from '@/api/error-messages';
import { createInvitation } from '@/api/invitations';
import { useAccount } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { ButtonRow } from '@/components/button';
import { Card } from '@/components/card';
import { SegmentedControl } from '@/components/choices';
import { ControlledField } from '@/components/form-field';
import { Column } from '@/components/stack';
import { ErrorNotice } from '@/components/states';
import { showToast } from '@/components/toast';
import { useAsyncAction } from '@/components/use-async-action';

import { QrCard, QrDialog } from './qr-invitation';
import { ROLE_CHOICES, ROLE_DESCRIPTIONS } from './role-choices';

const INVITE_ERROR_MESSAGES: ErrorMessages = {
  user_not_found: 'No one has this ID. Check it with your friend.',
  cannot_invite_self: "That's your own ID.",
  already_member: 'This person is already in the plan.',
  already_invited: 'This person already has a pending invitation.',
  rate_limited: "You've sent a lot of invitations. Try again in an hour.",
};

interface InvitationComposerProps {
  planId: string;
  /** The plan's open QR invitations, oldest first. */
  qrInvitations: Invitation[];
}

/** Invites by ID or by QR code, with one role choice for both, and lists the open codes. */
export function InvitationComposer({ planId, qrInvitations }: InvitationComposerProps): ReactNode {
  const account = useAccount();
  const [role, setRole] = useState<GrantableRole>('view');
  const [enlargedId, setEnlargedId] = useState<string>();
  // Read from the list, so that the dialog closes when another device revokes the code.
  const enlargedInvitation = qrInvitations.find(({ id }) => id === enlargedId);
  const form = useForm({ resolver: zodResolver(inviteeFormSchema), defaultValues: { publicId: '' } });

  const idInvite = useAsyncAction(async (publicId: string) => {
    const { invitee } = await createInvitation(account, planId, { role, publicId });
    form.reset();
    showToast(`Invitation sent to ${invitee!.displayName}`);
  });
  const qrInvite = useAsyncAction(async () => {
    const openInvitation = qrInvitations.findLast((invitation) => invitation.role === role);
    setEnlargedId((openInvitation ?? (await createInvitation(account, planId, { role }))).id);
  });
  const submitForm = form.handleSubmit(({ publicId }) => idInvite.isPending || idInvite.runAction(publicId));

  return (
    <>
      <Card>
        <AppText role="heading" aria-level={2} variant="section">
          Invite friends
        </AppText>
        <Column gap={8}>
          <SegmentedControl label="Invite as" choices={ROLE_CHOICES} value={role} onChange={setRole} />
          <AppText variant="secondary">{ROLE_DESCRIPTIONS[role]}</AppText>
        </Column>
        <ControlledField
          control={form.control}
          name="publicId"
          label="User ID"
          placeholder="ABCD-2345"
          hint="Friends find their ID in Settings."
          invalidMessage={`An ID has ${PUBLIC_ID_LENGTH} letters and digits.`}
          errorMessage={idInvite.error ? describeError(idInvite.error, INVITE_ERROR_MESSAGES) : undefined}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="send"
          onChange={idInvite.clearError}
          onSubmitEditing={() => submitForm()}
        />
        <ButtonRow
          size="compact"
          actions={[
            {
              label: 'Show QR code',
              icon: 'grid',
              variant: 'outlined',
              isBusy: qrInvite.isPending,
              onPress: qrInvite.runAction,
            },
            { label: 'Invite', icon: 'user-plus', isBusy: idInvite.isPending, onPress: submitForm },
          ]}
        />
        <ErrorNotice error={qrInvite.error} messages={INVITE_ERROR_MESSAGES} />
      </Card>
      {qrInvitations.map((invitation) => (
        <QrCard key={invitation.id} invitation={invitation} onEnlarge={() => setEnlargedId(invitation.id)} />
      ))}
      {enlargedInvitation && <QrDialog invitation={enlargedInvitation} onClose={() => setEnlargedId(undefined)} />}
    </>
  );
}
