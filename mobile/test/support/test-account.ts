import { expect } from 'vitest';

import { PreferencesController } from '@/platform/preferences';
import { Account } from '@/sync/account';

/** Returns the account unopened, so that the caller can install interceptors first. */
export function createTestAccount(services, user) {
  const preferences = new PreferencesController(services.storage);
  return new Account({ services, preferences, token: user.token, profile: user, onUnauthenticated() {} });
}

/** `proxy` is the one through which `account` reaches the server. Resolves once the connection's status has followed. */
export async function setAccountOnline(account: Account, proxy, isOnline: boolean) {
  proxy.setMode(isOnline ? 'forwarding' : 'refusing');
  account.services.lifecycle.setState({ hasNetwork: isOnline });
  await expect.poll(() => account.connection.store.getState().status).toBe(isOnline ? 'online' : 'offline');
}
