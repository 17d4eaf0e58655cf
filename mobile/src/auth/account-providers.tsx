import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { AccountContext, useSessionController } from './hooks';

/** Provides the signed-in account to `children`. Renders nothing without one. */
export function AccountProviders({ children }: { children: ReactNode }): ReactNode {
  const account = useStore(useSessionController().store, (state) => state.account);
  if (!account) return null;
  return (
    <AccountContext key={account.userId} value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
