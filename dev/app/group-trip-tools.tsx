import type { ReactNode } from 'react';

export function GroupTripTools(): ReactNode {
  return null;
}
