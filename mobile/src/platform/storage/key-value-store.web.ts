import { openDB } from 'idb';

import { DEVICE_STORE_VERSION, type KeyValueStore, MAX_KEY_CHARACTER } from './types';

const DATABASE_NAME = 'waypact';
const STORE_NAME = 'entries';

function getPrefixRange(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, prefix + MAX_KEY_CHARACTER);
}

export function createKeyValueStore(): KeyValueStore {
  const database = openDB(DATABASE_NAME, DEVICE_STORE_VERSION, {
    upgrade: (upgradedDatabase) => void upgradedDatabase.createObjectStore(STORE_NAME),
  });
  /** Carries the written keys, or a deleted prefix, to the other tabs. */
  const channel = new BroadcastChannel(DATABASE_NAME);

  return {
    getValue: async (key) => (await database).get(STORE_NAME, key),
    listValues: async (prefix) => (await database).getAll(STORE_NAME, getPrefixRange(prefix)),
    async writeValues(writes) {
      const { store, done } = (await database).transaction(STORE_NAME, 'readwrite');
      const requests = Object.entries(writes).map(([key, value]) =>
        value === undefined ? store.delete(key) : store.put(value, key),
      );
      await Promise.all([...requests, done]);
      channel.postMessage(Object.keys(writes));
    },
    async deletePrefix(prefix) {
      await (await database).delete(STORE_NAME, getPrefixRange(prefix));
      channel.postMessage([prefix]);
    },
    runExclusive: (lockName, task) => navigator.locks.request(lockName, task),
    subscribeToExternalWrites(prefix, listener) {
      function handleMessage({ data: keys }: MessageEvent<string[]>): void {
        if (keys.some((key) => key.startsWith(prefix) || prefix.startsWith(key))) listener();
      }
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
  };
}
