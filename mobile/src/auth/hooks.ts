import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Account, AccountModule } from '@/sync/account';

import type { SessionController } from './session-controller';

export const SessionContext = createContext<SessionController | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useSessionController(): SessionController {
  return use(SessionContext)!;
}

/** Available in the signed-in routes only. */
export function useAccount(): Account {
  return use(AccountContext)!;
}

export function useAccountModule<Instance>(module: AccountModule<Instance>): Instance {
  return useAccount().getModule(module);
}

/** True while the server cannot be reached, whatever the system reports about the network. */
export function useIsOffline(): boolean {
  return useStore(useAccount().connection.store, ({ status }) => status === 'offline');
}
