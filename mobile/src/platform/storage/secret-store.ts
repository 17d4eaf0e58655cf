import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecretStore } from './types';

// The background location task reads the session while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretStore: SecretStore = {
  getSecret: (key) => getItemAsync(key, OPTIONS),
  setSecret: (key, value) => (value === null ? deleteItemAsync(key, OPTIONS) : setItemAsync(key, value, OPTIONS)),
};
