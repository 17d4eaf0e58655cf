import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { LifecycleService, LifecycleState } from './lifecycle-types';

export function createLifecycleService(): LifecycleService {
  const store = createStore<LifecycleState>(() => ({
    hasNetwork: true,
    isForeground: AppState.currentState !== 'background',
  }));

  function applyNetworkState({ isConnected, type }: NetworkState): void {
    store.setState({ hasNetwork: isConnected !== false, networkType: type });
  }

  void getNetworkStateAsync().then(applyNetworkState);
  addNetworkStateListener(applyNetworkState);
  AppState.addEventListener('change', (appState) => {
    store.setState({ isForeground: appState !== 'background' });
    // A suspended app receives no network events.
    if (appState === 'active') void getNetworkStateAsync().then(applyNetworkState);
  });
  return store;
}
