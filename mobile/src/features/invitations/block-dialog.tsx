import type { ReactNode } from 'react';

import { blockUser } from '@/api/blocks';
import { useAccount } from '@/auth/hooks';
import { ConfirmDialog } from '@/components/dialog';
import { Notice } from '@/components/notice';
import { showToast } from '@/components/toast';

interface BlockDialogProps {
  userId: string;
  displayName: string;
  onClose(): void;
}

export function BlockDialog({ userId, displayName, onClose }: BlockDialogProps): ReactNode {
  const account = useAccount();
  return (
    <ConfirmDialog
      title={`Block ${displayName}?`}
      message="Their invitations are declined, new ones won't reach you, and they can't use your QR codes or links. They aren't told about the block."
      confirmLabel="Block"
      isDestructive
      onConfirm={async () => {
        await blockUser(account, userId);
        showToast(`${displayName} is blocked. You can undo this in Settings.`);
      }}
      onClose={onClose}
    >
      <Notice message="You both stay in any plan you already share, and their SOS still reaches you." />
    </ConfirmDialog>
  );
}
