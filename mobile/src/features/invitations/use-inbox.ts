import type { UseQueryResult } from '@tanstack/react-query';
import type { Invitation } from '@waypact/core';

import { useReceivedInvitations } from '@/api/invitations';
import { useHiddenContent } from '@/features/reports/use-hidden-content';

import { useUnexpiredInvitations } from './invitation-expiry';

/** `invitations` are those that the Invites tab lists and counts. */
export function useInbox(): { query: UseQueryResult<Invitation[]>; invitations: Invitation[] } {
  const query = useReceivedInvitations();
  const { isHidden } = useHiddenContent();
  const invitations = useUnexpiredInvitations(query.data).filter(
    ({ planId, fromId }) => !isHidden('plan', planId) && !isHidden('profile', fromId),
  );
  return { query, invitations };
}
