import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

import type { LocationFix, LocationMode, LocationPermission, LocationSource } from '@/platform/location/types';

import type { Account } from '../account';

export interface LocationState {
  permission: LocationPermission;
  /** The last known position, of any age. */
  fix?: LocationFix;
  /** The system refused the subscription, as it does while the device's location is switched off. */
  isUnavailable?: boolean;
}

interface LocationConsumer {
  mode: LocationMode;
  onFixes?(fixes: LocationFix[]): unknown;
}

const MAX_CURRENT_FIX_AGE_MS = 30_000;
const CURRENT_FIX_TIMEOUT_MS = 10_000;

export function isLocationPermitted(permission: LocationPermission): boolean {
  return permission === 'while-using' || permission === 'always';
}

/** Shares the device's one location subscription, which runs in the highest mode that a consumer needs. */
export class LocationController {
  readonly store = createStore<LocationState>(() => ({ permission: 'undetermined' }));
  private readonly consumers = new Set<LocationConsumer>();
  // Paused until `startUpdates`, when restored consumers exist: Android cannot restart the task from the background.
  private readonly modeChanges = new PQueue({ concurrency: 1, autoStart: false });
  private isStopped = false;

  constructor(private readonly source: LocationSource) {}

  startUpdates(): void {
    this.source.setListener((fixes) => this.deliverFixes(fixes));
    this.applyMode();
    this.modeChanges.start();
  }

  async stopUpdates(): Promise<void> {
    this.consumers.clear();
    this.applyMode();
    this.isStopped = true;
    await this.modeChanges.start().onIdle();
    this.source.setListener(undefined);
  }

  /** Never prompts: fixes start once the permission is granted. Returns a function that releases the subscription. */
  acquireLocation(mode: LocationMode, onFixes?: LocationConsumer['onFixes']): () => void {
    const consumer = { mode, onFixes };
    this.consumers.add(consumer);
    // Applied even if the mode is unchanged, so that a browser reports its position to the new consumer.
    this.applyMode();
    return () => {
      const previousMode = this.getRequiredMode();
      this.consumers.delete(consumer);
      if (this.getRequiredMode() !== previousMode) this.applyMode();
    };
  }

  async requestPermission(mode: LocationMode): Promise<LocationPermission> {
    return this.setPermission(await this.source.requestPermission(mode));
  }

  async refreshPermission(): Promise<LocationPermission> {
    return this.setPermission(await this.source.getPermission());
  }

  /** Prompts if the permission is undetermined. Resolves to undefined on a denial or after `timeoutMs`. */
  async getCurrentFix(timeoutMs = CURRENT_FIX_TIMEOUT_MS): Promise<LocationFix | undefined> {
    const { permission, fix } = this.store.getState();
    if (!isLocationPermitted(permission) && !isLocationPermitted(await this.requestPermission('foreground'))) {
      return undefined;
    }
    if (fix && Date.now() - fix.time < MAX_CURRENT_FIX_AGE_MS) return fix;

    return new Promise((resolve) => {
      const timer = setTimeout(settleRequest, timeoutMs);
      const releaseLocation = this.acquireLocation('foreground', (fixes) => {
        const latestFix = fixes.at(-1)!;
        // The first fix of a subscription can come from the system's cache.
        if (Date.now() - latestFix.time < MAX_CURRENT_FIX_AGE_MS) settleRequest(latestFix);
      });
      function settleRequest(result?: LocationFix): void {
        clearTimeout(timer);
        releaseLocation();
        resolve(result);
      }
    });
  }

  private setPermission(permission: LocationPermission): LocationPermission {
    this.store.setState({ permission });
    this.applyMode();
    return permission;
  }

  private getRequiredMode(): LocationMode | 'off' {
    if (this.consumers.size === 0 || !isLocationPermitted(this.store.getState().permission)) return 'off';
    return [...this.consumers].some(({ mode }) => mode === 'background') ? 'background' : 'foreground';
  }

  private applyMode(): void {
    // A waiting change reads the required mode when it runs, so one is enough.
    if (this.isStopped || this.modeChanges.size > 0) return;
    void this.modeChanges.add(() =>
      this.source.setMode(this.getRequiredMode()).then(
        () => this.setUnavailable(false),
        () => this.setUnavailable(true),
      ),
    );
  }

  private setUnavailable(isUnavailable: boolean): void {
    if (isUnavailable !== Boolean(this.store.getState().isUnavailable)) this.store.setState({ isUnavailable });
  }

  private async deliverFixes(fixes: LocationFix[]): Promise<void> {
    if (fixes.length === 0) return;
    this.store.setState({ fix: fixes.at(-1), isUnavailable: false });
    const results = await Promise.allSettled([...this.consumers].map(async ({ onFixes }) => onFixes?.(fixes)));
    for (const result of results) {
      if (result.status === 'rejected') console.error('location consumer failed', result.reason);
    }
  }
}

export async function locationModule(account: Account): Promise<LocationController> {
  const { location, lifecycle } = account.services;
  const controller = new LocationController(location);
  await controller.refreshPermission();
  account.addOpenHandler(() => controller.startUpdates());
  account.addCloseHandler(() => controller.stopUpdates());
  account.addCloseHandler(
    // The user may have changed the permission in the system settings.
    lifecycle.subscribe((state, previous) => {
      if (state.isForeground && !previous.isForeground) void controller.refreshPermission();
    }),
  );
  return controller;
}
