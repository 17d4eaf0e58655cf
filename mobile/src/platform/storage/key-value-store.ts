import { openDatabaseSync } from 'expo-sqlite';
import PQueue from 'p-queue';

import { createProcessLocks } from './locks';
import { DEVICE_STORE_VERSION, type KeyValueStore, MAX_KEY_CHARACTER } from './types';

export function createKeyValueStore(): KeyValueStore {
  const database = openDatabaseSync('waypact.db');
  if (database.getFirstSync<{ user_version: number }>('PRAGMA user_version')?.user_version === 0) {
    database.execSync(`
      PRAGMA journal_mode = WAL;
      CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
      PRAGMA user_version = ${DEVICE_STORE_VERSION};`);
  }
  // `withTransactionAsync` takes in any statement that runs meanwhile, so operations run one at a time.
  const operationQueue = new PQueue({ concurrency: 1 });

  async function selectRange<Value>(firstKey: string, lastKey: string): Promise<Value[]> {
    const rows = await operationQueue.add(() =>
      database.getAllAsync<{ value: string }>(
        'SELECT value FROM entries WHERE key BETWEEN ? AND ? ORDER BY key',
        firstKey,
        lastKey,
      ),
    );
    return rows.map(({ value }) => JSON.parse(value) as Value);
  }

  return {
    getValue: async <Value>(key: string) => (await selectRange<Value>(key, key))[0],
    listValues: (prefix) => selectRange(prefix, prefix + MAX_KEY_CHARACTER),
    writeValues: (writes) =>
      operationQueue.add(() =>
        database.withTransactionAsync(async () => {
          for (const [key, value] of Object.entries(writes)) {
            if (value === undefined) await database.runAsync('DELETE FROM entries WHERE key = ?', key);
            else await database.runAsync('INSERT OR REPLACE INTO entries VALUES (?, ?)', key, JSON.stringify(value));
          }
        }),
      ),
    async deletePrefix(prefix) {
      await operationQueue.add(() =>
        database.runAsync('DELETE FROM entries WHERE key BETWEEN ? AND ?', prefix, prefix + MAX_KEY_CHARACTER),
      );
    },
    runExclusive: createProcessLocks(),
    // A phone runs one instance of the app, so there is no external writer.
    subscribeToExternalWrites: () => () => {},
  };
}
