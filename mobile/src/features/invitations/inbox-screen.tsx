import { formatPublicId } from '@waypact/core';
import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';

import { useProfile } from '@/api/profile';
import { Button } from '@/components/button';
import { copyPublicId } from '@/components/copy-public-id';
import { FadeIn } from '@/components/fade-in';
import { OfflineNotice } from '@/components/offline-notice';
import { Page } from '@/components/page';
import { EmptyState, QueryContent } from '@/components/states';
import { useServices } from '@/platform/services';

import { InvitationCard } from './invitation-card';
import { deletePendingToken, readPendingToken } from './invite-links';
import { JoinDialog } from './join-dialog';
import { useInbox } from './use-inbox';

export function InboxScreen(): ReactNode {
  const { query, invitations } = useInbox();
  const { publicId } = useProfile();
  return (
    <Page
      title="Invites"
      isRefreshing={query.isRefetching}
      actions={
        <Button
          label="Scan QR"
          icon="maximize"
          variant="outlined"
          size="compact"
          onPress={() => router.push('/scan')}
        />
      }
    >
      {query.data && <OfflineNotice message="You're offline. Answering an invitation needs internet." />}
      <QueryContent query={query}>
        {() =>
          invitations.length === 0 ? (
            <EmptyState
              icon="mail"
              title="No invitations"
              message="Give friends your ID, or scan their plan's QR code."
              action={{
                label: `Copy ID ${formatPublicId(publicId)}`,
                icon: 'copy',
                variant: 'outlined',
                onPress: () => copyPublicId(publicId),
              }}
            />
          ) : (
            invitations.map((invitation) => (
              <FadeIn key={invitation.id}>
                <InvitationCard invitation={invitation} />
              </FadeIn>
            ))
          )
        }
      </QueryContent>
      <PendingLinkDialog />
    </Page>
  );
}

/** Offers the invitation of an opened link, until the user answers it. */
function PendingLinkDialog(): ReactNode {
  const { storage } = useServices();
  const [token, setToken] = useState<string>();
  useFocusEffect(useCallback(() => void readPendingToken(storage).then(setToken), [storage]));

  function closeDialog(): void {
    setToken(undefined);
    void deletePendingToken(storage);
  }

  if (!token) return null;
  return (
    <JoinDialog
      key={token}
      token={token}
      onClose={closeDialog}
      onJoined={(planId) => {
        closeDialog();
        router.push(`/plans/${planId}`);
      }}
    />
  );
}
