import type { TileAddress } from '@waypact/core';
import { type IDBPDatabase, openDB } from 'idb';

import { DEVICE_STORE_VERSION, MAX_KEY_CHARACTER } from '../storage/types';
import type { TileStore } from './types';

const STORE_NAME = 'tiles';
let database: Promise<IDBPDatabase> | undefined;

function openDatabase(): Promise<IDBPDatabase> {
  database ??= openDB('waypact-tiles', DEVICE_STORE_VERSION, {
    upgrade: (upgradedDatabase) => void upgradedDatabase.createObjectStore(STORE_NAME),
  });
  return database;
}

export function openTileStore(userId: string): TileStore {
  const keyPrefix = `${userId}/`;
  let isPersistenceRequested = false;

  function getTileKey({ z, x, y }: TileAddress): string {
    return `${keyPrefix}${z}/${x}/${y}`;
  }

  return {
    readTile: async (tile) => (await openDatabase()).get(STORE_NAME, getTileKey(tile)),
    async writeTile(tile, bytes) {
      // A browser may evict storage that is not persistent.
      if (!isPersistenceRequested) void navigator.storage.persist();
      isPersistenceRequested = true;
      await (await openDatabase()).put(STORE_NAME, bytes, getTileKey(tile));
    },
    deleteTile: async (tile) => (await openDatabase()).delete(STORE_NAME, getTileKey(tile)),
    deleteAllTiles: async () =>
      (await openDatabase()).delete(STORE_NAME, IDBKeyRange.bound(keyPrefix, keyPrefix + MAX_KEY_CHARACTER)),
    async getFreeBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
