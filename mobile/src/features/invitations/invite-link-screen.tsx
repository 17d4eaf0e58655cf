import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { useSessionController } from '@/auth/hooks';
import { Page } from '@/components/page';
import { EmptyState } from '@/components/states';
import { useServices } from '@/platform/services';

import { extractInvitationToken, storePendingToken } from './invite-links';

/** The target of an invite link, signed in or not. It moves the token out of the address and into storage. */
export function InviteLinkScreen(): ReactNode {
  const { storage } = useServices();
  const nextHref = useStore(useSessionController().store, ({ account }) => (account ? '/invites' : '/sign-in'));
  const token = extractInvitationToken(useLocalSearchParams<{ '#'?: string }>()['#'] ?? '');

  useEffect(() => {
    if (token) void storePendingToken(storage, token).then(() => router.dismissTo(nextHref));
  }, [storage, token, nextHref]);

  if (token) return null;
  return (
    <Page>
      <EmptyState
        icon="link"
        title="This link is incomplete"
        message="Part of the invitation link is missing. Ask the plan's owner to send it again."
        action={{ label: 'Open Waypact', onPress: () => router.dismissTo(nextHref) }}
      />
    </Page>
  );
}
