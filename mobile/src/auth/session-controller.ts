import type { Profile, SignInResponse } from '@waypact/core';
import { createStore } from 'zustand/vanilla';

import type { PreferencesController } from '@/platform/preferences';
import type { DeviceServices } from '@/platform/services';
import { Account, type AccountModule, type CloseReason, getAccountScope, PROFILE_KEY } from '@/sync/account';

import { SessionRevoker } from './session-revoker';

export interface SessionState {
  isRestored: boolean;
  account?: Account;
  /** Why the last account closed. */
  closeReason?: CloseReason | 'deleted';
  /** Set if the device's storage could not be read at start-up. */
  restoreError?: unknown;
}

const TOKEN_SECRET_KEY = 'waypact.session-token';
/** Holds the signed-in user's ID. Writing it tells the other browser tabs that the session changed. */
const CURRENT_USER_KEY = 'current-user';
const DELETION_TIMEOUT_MS = 60_000;

/** Opens and closes the device's one account. */
export class SessionController {
  readonly store = createStore<SessionState>(() => ({ isRestored: false }));
  private readonly revoker: SessionRevoker;

  constructor(
    private readonly services: DeviceServices,
    private readonly preferences: PreferencesController,
    private readonly modules: AccountModule<unknown>[],
  ) {
    this.revoker = new SessionRevoker(services);
    void this.restoreSession();
    services.storage.subscribeToExternalWrites(CURRENT_USER_KEY, () => void this.restoreSession());
  }

  startSession({ token, profile }: SignInResponse): Promise<void> {
    const { storage, secrets } = this.services;
    return storage.runExclusive(CURRENT_USER_KEY, async () => {
      await this.closeAccount('expired');
      // If the app stops between these steps, no user ID is paired with another user's token.
      await secrets.setSecret(TOKEN_SECRET_KEY, null);
      await storage.writeValues({
        [CURRENT_USER_KEY]: profile.id,
        [getAccountScope(profile.id) + PROFILE_KEY]: profile,
      });
      await secrets.setSecret(TOKEN_SECRET_KEY, token);
      await this.openAccount(token, profile);
    });
  }

  /** Erases the account's data from the device at once, and ends the server's session when it can be reached. */
  signOut(account: Account): Promise<void> {
    return this.endSession(account, 'signed-out', { revokesToken: true });
  }

  async signOutEverywhere(account: Account): Promise<void> {
    await account.api.post('/auth/logout-all');
    await this.eraseAccount(account, 'signed-out');
  }

  async deleteAccount(account: Account): Promise<void> {
    await account.api.delete('/account', { timeout: DELETION_TIMEOUT_MS });
    await this.eraseAccount(account, 'deleted');
  }

  private async eraseAccount(account: Account, closeReason: 'signed-out' | 'deleted'): Promise<void> {
    await this.endSession(account, 'signed-out');
    // The server closes the socket before it responds, and a refused reconnection closes the account as `expired`.
    if (this.store.getState().closeReason === 'expired') await account.close('signed-out');
    this.store.setState({ closeReason });
  }

  private endSession(
    account: Account,
    reason: Exclude<CloseReason, 'suspended'>,
    { revokesToken = false } = {},
  ): Promise<void> {
    const { storage, secrets } = this.services;
    return storage.runExclusive(CURRENT_USER_KEY, async () => {
      if (this.store.getState().account !== account) return;
      const token = revokesToken && (await secrets.getSecret(TOKEN_SECRET_KEY));
      if (token) await this.revoker.enqueueToken(token);
      await secrets.setSecret(TOKEN_SECRET_KEY, null);
      await storage.writeValues({ [CURRENT_USER_KEY]: undefined });
      await this.closeAccount(reason);
    });
  }

  private restoreSession(): Promise<void> {
    const { storage, secrets } = this.services;
    return storage.runExclusive(CURRENT_USER_KEY, async () => {
      try {
        await Promise.all([this.closeReplacedAccount(), this.preferences.loadPreferences()]);
        const [token, userId] = await Promise.all([
          secrets.getSecret(TOKEN_SECRET_KEY),
          storage.getValue<string>(CURRENT_USER_KEY),
        ]);
        const profile = userId && (await storage.getValue<Profile>(getAccountScope(userId) + PROFILE_KEY));
        if (token && profile) await this.openAccount(token, profile);
        this.store.setState({ isRestored: true });
      } catch (restoreError) {
        this.store.setState({ restoreError });
      }
    });
  }

  /** Closes the account as the tab that changed the session did, which also erases what this tab has written since. */
  private async closeReplacedAccount(): Promise<void> {
    const { account } = this.store.getState();
    if (!account) return;
    if (!(await account.storage.getValue(PROFILE_KEY))) return this.closeAccount('signed-out');
    const currentUserId = await this.services.storage.getValue<string>(CURRENT_USER_KEY);
    await this.closeAccount(currentUserId === account.userId ? 'suspended' : 'expired');
  }

  private async openAccount(token: string, profile: Profile): Promise<void> {
    const { services, preferences } = this;
    const account: Account = new Account({
      services,
      preferences,
      token,
      profile,
      onUnauthenticated: (code) =>
        void (code === 'account_deleted' ? this.eraseAccount(account, 'deleted') : this.endSession(account, 'expired')),
    });
    await account.open(this.modules);
    this.store.setState({ account, closeReason: undefined });
  }

  private async closeAccount(closeReason: CloseReason): Promise<void> {
    const { account } = this.store.getState();
    if (!account) return;
    await account.close(closeReason);
    this.store.setState({ account: undefined, closeReason });
  }
}
