import type { ReactNode } from 'react';

import { useIsOffline } from '@/auth/hooks';

import { Notice } from './notice';

export function OfflineNotice({
  message = "You're offline. Showing what's saved on this device.",
}: {
  message?: string;
}): ReactNode {
  return useIsOffline() && <Notice icon="wifi-off" message={message} />;
}
