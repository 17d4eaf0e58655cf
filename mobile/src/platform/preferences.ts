import type { TravelMode, UnitSystem } from '@waypact/core';
import { createContext, use } from 'react';
import { createStore, useStore } from 'zustand';

import type { KeyValueStore } from './storage/types';

/** Settings of the device, shared by the accounts that sign in on it. */
export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  units: UnitSystem;
  travelMode: TravelMode;
  notifyOnAlerts: boolean;
  notifyOnPlanChanges: boolean;
  notifyOnInvitations: boolean;
}

const STORAGE_KEY = 'preferences';
const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  units: 'metric',
  travelMode: 'drive',
  notifyOnAlerts: true,
  notifyOnPlanChanges: true,
  notifyOnInvitations: true,
};

export class PreferencesController {
  readonly store = createStore<Preferences>(() => DEFAULT_PREFERENCES);

  constructor(private readonly storage: KeyValueStore) {
    storage.subscribeToExternalWrites(STORAGE_KEY, () => void this.loadPreferences());
  }

  async loadPreferences(): Promise<void> {
    this.store.setState({ ...(await this.storage.getValue<Preferences>(STORAGE_KEY)) });
  }

  async updatePreferences(changes: Partial<Preferences>): Promise<void> {
    this.store.setState(changes);
    await this.storage.writeValues({ [STORAGE_KEY]: this.store.getState() });
  }
}

export const PreferencesContext = createContext<PreferencesController | null>(null);

export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const controller = use(PreferencesContext)!;
  const value = useStore(controller.store, (preferences) => preferences[name]);
  return [value, (nextValue) => void controller.updatePreferences({ [name]: nextValue })];
}
