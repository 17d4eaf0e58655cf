/** An `openTileStore` service whose tiles are the entries of `tiles`, by `userId/z/x/y`. */
export function createMemoryTileService(tiles = new Map<string, ArrayBuffer>()) {
  return (userId: string) => {
    const getKey = ({ z, x, y }) => `${userId}/${z}/${x}/${y}`;
    return {
      directoryUri: `file:///documents/tiles/${userId}`,
      readTile: async (tile) => tiles.get(getKey(tile)),
      writeTile: async (tile, bytes) => void tiles.set(getKey(tile), bytes),
      deleteTile: async (tile) => void tiles.delete(getKey(tile)),
      async deleteAllTiles() {
        for (const key of tiles.keys()) if (key.startsWith(userId)) tiles.delete(key);
      },
      getFreeBytes: async () => Infinity,
    };
  };
}
