import { formatCount, type Invitation } from '@waypact/core';

import { useCurrentTime } from '@/components/use-current-time';

const UPDATE_INTERVAL_MS = 60_000;
const MS_PER_HOUR = 3_600_000;

/** Omits the invitations that expired after the list was cached. */
export function useUnexpiredInvitations(invitations: Invitation[] = []): Invitation[] {
  const currentTime = useCurrentTime(UPDATE_INTERVAL_MS);
  return invitations.filter(({ expiresAt }) => Date.parse(expiresAt) > currentTime);
}

export function useExpiryLabel({ expiresAt }: Invitation): string {
  const hourCount = Math.round((Date.parse(expiresAt) - useCurrentTime(UPDATE_INTERVAL_MS)) / MS_PER_HOUR);
  if (hourCount < 1) return 'Expires soon';
  return `Expires in ${hourCount < 24 ? formatCount(hourCount, 'hour') : formatCount(Math.round(hourCount / 24), 'day')}`;
}
