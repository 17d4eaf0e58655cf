import { formatCount, formatPublicId, joinMetadata, type Plan } from '@waypact/core';
import { type ReactNode, useState } from 'react';

import { transferOwnership } from '@/api/members';
import { useAccount } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { RadioCards } from '@/components/choices';
import { Dialog } from '@/components/dialog';
import { ListRow } from '@/components/list';
import { ROLE_LABELS } from '@/components/role-pill';
import { ErrorNotice } from '@/components/states';
import { showToast } from '@/components/toast';
import { useAsyncAction } from '@/components/use-async-action';
import { useHiddenContent } from '@/features/reports/use-hidden-content';

function TransferDialog({ plan, onClose }: { plan: Plan; onClose(): void }): ReactNode {
  const account = useAccount();
  const { maskUser } = useHiddenContent();
  const [recipientId, setRecipientId] = useState<string>();
  const transfer = useAsyncAction(async () => {
    await transferOwnership(account, plan.id, recipientId!);
    showToast('Plan transferred');
  });
  const choices = plan.members
    .filter(({ userId }) => userId !== plan.ownerId)
    .map(maskUser)
    .map(({ userId, publicId, displayName, role }) => ({
      value: userId,
      // Two members may have the same name.
      label: joinMetadata(displayName, formatPublicId(publicId)),
      description: ROLE_LABELS[role],
    }));
  return (
    <Dialog
      title="Choose a new owner"
      onClose={onClose}
      actions={[
        { label: 'Make owner', disabled: !recipientId, isBusy: transfer.isPending, onPress: transfer.runAction },
      ]}
    >
      <AppText color="textSecondary">“{plan.title}” stays with the group after you leave.</AppText>
      <RadioCards label="New owner" choices={choices} value={recipientId} onChange={setRecipientId} />
      <ErrorNotice error={transfer.error} messages={{ user_not_found: 'That person has left the plan.' }} />
    </Dialog>
  );
}

export function OwnedPlanRow({ plan }: { plan: Plan }): ReactNode {
  const [isTransferring, setIsTransferring] = useState(false);
  const otherMemberCount = plan.members.length - 1;
  return (
    <>
      <ListRow
        label={plan.title}
        description={joinMetadata(
          otherMemberCount > 0 ? formatCount(otherMemberCount, 'other person', 'other people') : 'Only you',
          plan.status === 'active' && 'Trip in progress',
        )}
        trailing={
          otherMemberCount > 0 && (
            <Button
              label="Transfer"
              aria-label={`Transfer ${plan.title}`}
              variant="text"
              onPress={() => setIsTransferring(true)}
            />
          )
        }
      />
      {isTransferring && <TransferDialog plan={plan} onClose={() => setIsTransferring(false)} />}
    </>
  );
}
