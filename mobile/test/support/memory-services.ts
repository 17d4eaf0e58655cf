import { randomUUID } from 'node:crypto';

import { createStore } from 'zustand/vanilla';

import { createProcessLocks } from '@/platform/storage/locks';

function createMemoryStore(entries: Map<string, string>) {
  function listKeys(prefix) {
    return [...entries.keys()].filter((key) => key.startsWith(prefix)).sort();
  }
  return {
    getValue: async (key) => (entries.has(key) ? JSON.parse(entries.get(key)) : undefined),
    listValues: async (prefix) => listKeys(prefix).map((key) => JSON.parse(entries.get(key))),
    async writeValues(writes) {
      for (const [key, value] of Object.entries(writes)) {
        if (value === undefined) entries.delete(key);
        else entries.set(key, JSON.stringify(value));
      }
    },
    deletePrefix: async (prefix) => listKeys(prefix).forEach((key) => entries.delete(key)),
    runExclusive: createProcessLocks(),
    subscribeToExternalWrites: () => () => {},
  };
}

/** The services that the sync code needs, held in memory. `entries` is the device's storage, as JSON text by key. */
export function createMemoryServices(serverOrigin: string, entries = new Map<string, string>()) {
  const secrets = new Map();
  return {
    serverOrigin,
    generateId: () => randomUUID(),
    lifecycle: createStore(() => ({ hasNetwork: true, isForeground: true })),
    storage: createMemoryStore(entries),
    secrets: {
      getSecret: async (key) => secrets.get(key) ?? null,
      setSecret: async (key, value) => void secrets.set(key, value),
    },
  };
}
