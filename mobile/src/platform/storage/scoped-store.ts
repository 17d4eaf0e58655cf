import type { KeyValueStore } from './types';

/**
 * Returns a view of `store` under `scope`. Writes are discarded once `signal` aborts, so that a response which
 * arrives after sign-out cannot put an erased account's data back.
 */
export function createScopedStore(store: KeyValueStore, scope: string, signal: AbortSignal): KeyValueStore {
  return {
    getValue: (key) => store.getValue(scope + key),
    listValues: (prefix) => store.listValues(scope + prefix),
    async writeValues(writes) {
      if (signal.aborted) return;
      await store.writeValues(Object.fromEntries(Object.entries(writes).map(([key, value]) => [scope + key, value])));
    },
    async deletePrefix(prefix) {
      if (!signal.aborted) await store.deletePrefix(scope + prefix);
    },
    runExclusive: (lockName, task) => store.runExclusive(scope + lockName, task),
    subscribeToExternalWrites(prefix, listener) {
      const unsubscribe = store.subscribeToExternalWrites(scope + prefix, listener);
      signal.addEventListener('abort', unsubscribe);
      return unsubscribe;
    },
  };
}
