import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useServices } from '@/platform/services';

import { readPendingToken } from './invite-links';

/** After signing in, opens the Invites tab if an invite link was opened before. */
export function InviteLinkRedirect(): ReactNode {
  const { storage } = useServices();
  useEffect(() => {
    void readPendingToken(storage).then((token) => token && router.navigate('/invites'));
  }, [storage]);
  return null;
}
