import type { Profile, SignInResponse } from '@waypact/core';
import { createStore } from 'zustand/vanilla';

import type { PreferencesController } from '@/platform/preferences';
import type { DeviceServices } from '@/platform/services';
import { Account, type AccountModule, type CloseReason, getAccountScope, PROFILE_KEY } from '@/sync/account';

export interface SessionState {
  isRestored: boolean;
  account?: Account;
  /** Why the last account closed. */
  closeReason?: CloseReason;
  /** Set if the device's storage could not be read at start-up. */
  restoreError?: unknown;
}

const TOKEN_SECRET_KEY = 'waypact.session-token';
/** Holds the signed-in user's ID. Writing it tells the other browser tabs that the session changed. */
const CURRENT_USER_KEY = 'current-user';

/** Opens and closes the device's one account. */
export class SessionController {
  readonly store = createStore<SessionState>(() => ({ isRestored: false }));

  constructor(
    private readonly services: DeviceServices,
    private readonly preferences: PreferencesController,
    private readonly modules: AccountModule<unknown>[],
  ) {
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

  /** Ends the session of `account` on this device only. */
  endSession(account: Account, reason: Exclude<CloseReason, 'suspended'>): Promise<void> {
    const { storage, secrets } = this.services;
    return storage.runExclusive(CURRENT_USER_KEY, async () => {
      if (this.store.getState().account !== account) return;
      await secrets.setSecret(TOKEN_SECRET_KEY, null);
      await storage.writeValues({ [CURRENT_USER_KEY]: undefined });
      await this.closeAccount(reason);
    });
  }

  async signOut(account: Account): Promise<void> {
    await this.endSession(account, 'signed-out');
    await account.api.post('/auth/logout').catch(() => undefined);
  }

  private restoreSession(): Promise<void> {
    const { storage, secrets } = this.services;
    return storage.runExclusive(CURRENT_USER_KEY, async () => {
      try {
        await Promise.all([this.closeAccount('suspended'), this.preferences.loadPreferences()]);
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

  private async openAccount(token: string, profile: Profile): Promise<void> {
    const { services, preferences } = this;
    const account: Account = new Account({
      services,
      preferences,
      token,
      profile,
      onUnauthenticated: () => void this.endSession(account, 'expired'),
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
