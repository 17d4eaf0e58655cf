import { formatPublicId } from '@waypact/core';
import { type ReactNode, useState } from 'react';

import { useProfile } from '@/api/profile';
import { useAccount, useSessionController } from '@/auth/hooks';
import { ConfirmDialog } from '@/components/dialog';
import { ListGroup, ListRow } from '@/components/list';
import { Page } from '@/components/page';
import { UserAvatar } from '@/components/user-avatar';

export function SettingsScreen(): ReactNode {
  const profile = useProfile();
  const account = useAccount();
  const session = useSessionController();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Page title="Settings">
      <ListGroup>
        <ListRow
          leading={<UserAvatar user={{ ...profile, userId: profile.id }} />}
          label={profile.displayName}
          description={formatPublicId(profile.publicId)}
        />
        <ListRow icon="log-out" label="Sign out" onPress={() => setIsConfirming(true)} />
      </ListGroup>
      {isConfirming && (
        <ConfirmDialog
          title="Sign out?"
          message="Your data is removed from this device."
          confirmLabel="Sign out"
          onConfirm={() => session.signOut(account)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Page>
  );
}
