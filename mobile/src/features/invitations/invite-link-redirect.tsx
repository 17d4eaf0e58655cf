import type { ReactNode } from 'react';

export function InviteLinkRedirect(): ReactNode {
  return null;
}
