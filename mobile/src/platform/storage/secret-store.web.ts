import type { SecretStore } from './types';

// A browser has no keychain. The Content Security Policy keeps other scripts away from `localStorage`.
export const secretStore: SecretStore = {
  getSecret: async (key) => localStorage.getItem(key),
  setSecret: async (key, value) => (value === null ? localStorage.removeItem(key) : localStorage.setItem(key, value)),
};
