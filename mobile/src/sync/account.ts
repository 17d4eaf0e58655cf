import type { Profile } from '@waypact/core';
import type { AxiosInstance } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient, isSessionErrorCode, type SessionErrorCode } from '@/api/client';
import type { PreferencesController } from '@/platform/preferences';
import type { DeviceServices } from '@/platform/services';
import { createScopedStore } from '@/platform/storage/scoped-store';
import type { KeyValueStore } from '@/platform/storage/types';

import { Connection } from './connection';
import { Outbox } from './outbox';
import { createQueryClient, persistQueries } from './query-cache';

/** Builds a feature's per-account state. It reads only the device, so that the app opens offline. */
export type AccountModule<Instance> = (account: Account) => Instance | Promise<Instance>;

/**
 * Why an account closes. `signed-out` erases all its data on the device; `expired` erases its copies of server data
 * and keeps unsent work; `suspended` erases nothing.
 */
export type CloseReason = 'signed-out' | 'expired' | 'suspended';

/** Keys under this prefix hold copies of server data. */
export const CACHE_KEY_PREFIX = 'cache/';
export const PROFILE_KEY = 'profile';

export function getAccountScope(userId: string): string {
  return `accounts/${userId}/`;
}

interface AccountOptions {
  services: DeviceServices;
  preferences: PreferencesController;
  token: string;
  profile: Profile;
  onUnauthenticated(code: SessionErrorCode): void;
}

/** A signed-in account on this device. It runs without React and React Native. */
export class Account {
  readonly userId: string;
  readonly services: DeviceServices;
  readonly preferences: PreferencesController;
  readonly profile: StoreApi<Profile>;
  readonly api: AxiosInstance;
  readonly storage: KeyValueStore;
  readonly connection: Connection;
  readonly outbox: Outbox;
  readonly queryClient = createQueryClient();
  private readonly abortController = new AbortController();
  private readonly moduleInstances = new Map<AccountModule<unknown>, unknown>();
  private readonly openHandlers: (() => void)[] = [];
  private readonly closeHandlers: ((reason: CloseReason) => unknown)[] = [];

  constructor({ services, preferences, token, profile, onUnauthenticated }: AccountOptions) {
    this.userId = profile.id;
    this.services = services;
    this.preferences = preferences;
    this.profile = createStore(() => profile);
    this.storage = createScopedStore(services.storage, getAccountScope(profile.id), this.abortController.signal);
    this.outbox = new Outbox(this.storage);
    this.connection = new Connection(services.serverOrigin, token, onUnauthenticated);
    this.api = createApiClient(services.serverOrigin, token, ({ code }) => {
      if (isSessionErrorCode(code)) onUnauthenticated(code);
      else if (code === 'unreachable') void this.connection.probeConnection();
    });
  }

  async open(modules: AccountModule<unknown>[]): Promise<void> {
    await Promise.all([
      this.outbox.loadEntries(),
      persistQueries(this.queryClient, this.storage, `${CACHE_KEY_PREFIX}queries`),
    ]);
    for (const startModule of modules) this.moduleInstances.set(startModule, await startModule(this));

    this.connection.store.subscribe(({ status }) => status === 'online' && this.refreshServerData());
    this.addCloseHandler(
      this.services.lifecycle.subscribe((state, previous) => {
        if (state.isForeground && !previous.isForeground) this.refreshServerData();
        else if (state.hasNetwork && !previous.hasNetwork) void this.outbox.flushQueues();
      }),
    );
    for (const handler of this.openHandlers) handler();
    this.outbox.startSending();
    this.connection.open(this.services.lifecycle);
  }

  async close(reason: CloseReason): Promise<void> {
    this.connection.close();
    this.outbox.stopSending();
    // One failing handler must not leave the account's other data on the device.
    await Promise.allSettled(this.closeHandlers.map(async (handler) => handler(reason)));
    this.abortController.abort();
    this.queryClient.clear();
    if (reason === 'suspended') return;
    await this.services.storage.deletePrefix(
      getAccountScope(this.userId) + (reason === 'expired' ? CACHE_KEY_PREFIX : ''),
    );
  }

  getModule<Instance>(module: AccountModule<Instance>): Instance {
    if (!this.moduleInstances.has(module)) throw new Error(`module ${module.name} has not been started`);
    return this.moduleInstances.get(module) as Instance;
  }

  /** Registers `handler` to run once every module has started. */
  addOpenHandler(handler: () => void): void {
    this.openHandlers.push(handler);
  }

  /** Registers `handler` to stop a module's timers, and to erase what it keeps outside `storage`. */
  addCloseHandler(handler: (reason: CloseReason) => unknown): void {
    this.closeHandlers.unshift(handler);
  }

  async storeProfile(profile: Profile): Promise<void> {
    await this.storage.writeValues({ [PROFILE_KEY]: profile });
    this.profile.setState(profile);
  }

  async refreshProfile(): Promise<void> {
    const previousProfile = this.profile.getState();
    const response = await this.api.get<Profile>('/account').catch(() => undefined);
    // A profile stored during the request is newer than the response.
    if (response && this.profile.getState() === previousProfile) await this.storeProfile(response.data);
  }

  private refreshServerData(): void {
    void this.outbox.flushQueues();
    void this.queryClient.invalidateQueries();
    void this.refreshProfile();
  }
}
