import type { TileAddress } from '@waypact/core';
import { Directory, File, Paths } from 'expo-file-system';

import type { TileStore } from './types';

export function openTileStore(userId: string): TileStore {
  // The system may purge the cache directory at any time.
  const directory = new Directory(Paths.document, 'tiles', userId);

  function getTileFile({ z, x, y }: TileAddress, suffix = ''): File {
    return new File(directory, String(z), String(x), `${y}${suffix}`);
  }

  return {
    directoryUri: directory.uri.replace(/\/$/, ''),
    async readTile(tile) {
      const file = getTileFile(tile);
      return file.exists ? file.arrayBuffer() : undefined;
    },
    async writeTile(tile, bytes) {
      const partialFile = getTileFile(tile, '.partial');
      partialFile.create({ intermediates: true, overwrite: true });
      try {
        partialFile.write(new Uint8Array(bytes));
      } catch (error) {
        partialFile.delete();
        throw error;
      }
      partialFile.moveSync(getTileFile(tile), { overwrite: true });
    },
    async deleteTile(tile) {
      const file = getTileFile(tile);
      if (file.exists) file.delete();
    },
    async deleteAllTiles() {
      if (directory.exists) directory.delete();
    },
    getFreeBytes: async () => Paths.availableDiskSpace,
  };
}
