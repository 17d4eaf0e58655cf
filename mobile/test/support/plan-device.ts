import { startTcpProxy } from '@waypact/dev/testing/tcp-proxy';
import { expect, onTestFinished } from 'vitest';

import { RequestError } from '@/api/client';
import type { Account } from '@/sync/account';
import { type PlanModule, planModule } from '@/sync/plans/plan-module';

import { createMemoryServices } from './memory-services';
import { createTestAccount, setAccountOnline } from './test-account';

/** The app's sync code for one user, on storage in memory and a network that the test controls. */
class PlanDevice {
  account: Account;
  plans: PlanModule;
  /** Each request sent, as `GET /plans` or a socket event's name. */
  readonly requestLog: string[] = [];
  private responseInterceptors = [];

  constructor(
    readonly user,
    readonly services,
    readonly storedEntries: Map<string, string>,
    readonly proxy,
  ) {}

  /** Starts the app, or restarts it with only its storage. */
  async restartApp() {
    await this.account?.close('suspended');
    this.account = createTestAccount(this.services, this.user);
    const { request, response } = this.account.api.interceptors;
    request.use((config) => {
      this.requestLog.push(`${config.method.toUpperCase()} ${config.url}`);
      return config;
    });
    response.use(async (result) => {
      const route = `${result.config.method.toUpperCase()} ${result.config.url}`;
      const index = this.responseInterceptors.findIndex((interceptor) => interceptor.route === route);
      if (index >= 0) await this.responseInterceptors.splice(index, 1)[0].handleResponse();
      return result;
    });
    const { connection } = this.account;
    const requestAcknowledgement = connection.requestAcknowledgement.bind(connection);
    connection.requestAcknowledgement = async (name, payload) => {
      this.requestLog.push(name);
      const acknowledgement = await requestAcknowledgement(name, payload);
      // A fault in the response to PATCH also applies to `plan:save`, which the device tries first.
      const hasFault = this.responseInterceptors.some(({ route }) => route === `PATCH /plans/${payload.planId}`);
      return hasFault ? undefined : acknowledgement;
    };
    await this.account.open([planModule]);
    this.plans = this.account.getModule(planModule);
  }

  setOnline(isOnline: boolean) {
    return setAccountOnline(this.account, this.proxy, isOnline);
  }

  /** Fails the next successful response to `route`, after `beforeFailure` has run. */
  dropResponse(route: string, beforeFailure = async () => {}) {
    return new Promise<void>((resolve) => {
      async function handleResponse() {
        await beforeFailure();
        resolve();
        throw new RequestError('unreachable', `dropped the response to ${route}`);
      }
      this.responseInterceptors.push({ route, handleResponse });
    });
  }

  /** Delays the next successful response to `route`. Resolves, once it has arrived, with a function that releases it. */
  delayResponse(route: string) {
    return new Promise<() => void>((resolve) => {
      this.responseInterceptors.push({ route, handleResponse: () => new Promise<void>((release) => resolve(release)) });
    });
  }

  clearResponseFaults() {
    this.responseInterceptors = [];
  }

  /** Delivers an event as if the server had sent it. */
  injectEvent(name: string, payload: unknown) {
    for (const listener of this.account.connection['socket'].listeners(name)) listener(payload);
  }

  getPlan(planId: string) {
    return this.plans.store.getState().plans[planId];
  }

  getRecord(planId: string) {
    return this.plans.store.getState().records[planId];
  }

  listFailureMessages() {
    return this.account.outbox.store.getState().entries.flatMap(({ failureMessage }) => failureMessage ?? []);
  }

  editCheckpoint(planId: string, index: number, fields) {
    return this.plans.updateDraft(planId, ({ title, checkpoints }) => ({
      title,
      checkpoints: checkpoints.with(index, { ...checkpoints[index], ...fields }),
    }));
  }

  async saveCheckpoint(planId: string, index: number, fields) {
    await this.editCheckpoint(planId, index, fields);
    await this.plans.saveDraft(planId);
  }

  async waitForStatus(planId: string, expectedStatus: string) {
    await expect.poll(() => this.plans.getSyncStatus(planId)).toBe(expectedStatus);
  }

  async waitForVersion(planId: string, expectedVersion: number | undefined) {
    await expect.poll(() => this.getPlan(planId)?.version).toBe(expectedVersion);
  }
}

/** Opens a device that has fetched its plans. It closes when the test ends. */
export async function openPlanDevice(server, user, serviceOverrides = {}) {
  const proxy = await startTcpProxy(server.origin);
  const storedEntries = new Map();
  const services = { ...createMemoryServices(new URL(proxy.url).origin, storedEntries), ...serviceOverrides };
  const device = new PlanDevice(user, services, storedEntries, proxy);
  onTestFinished(async () => {
    await device.account.close('suspended');
    await proxy.close();
  });
  await device.restartApp();
  await device.setOnline(true);
  await expect.poll(() => device.plans.store.getState().isListLoaded).toBe(true);
  return device;
}

/** Returns one store per browser tab, on shared data and locks. A write notifies the other tabs in a later task. */
export function createTabStores(tabCount: number) {
  const { storage } = createMemoryServices('');
  const subscriptions = new Set<{ tabIndex: number; prefix: string; listener(): void }>();
  return Array.from({ length: tabCount }, (_, tabIndex) => ({
    ...storage,
    async writeValues(writes) {
      await storage.writeValues(writes);
      for (const subscription of subscriptions) {
        const isMatch = Object.keys(writes).some((key) => key.startsWith(subscription.prefix));
        if (isMatch && subscription.tabIndex !== tabIndex) setTimeout(subscription.listener);
      }
    },
    subscribeToExternalWrites(prefix, listener) {
      const subscription = { tabIndex, prefix, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
  }));
}
