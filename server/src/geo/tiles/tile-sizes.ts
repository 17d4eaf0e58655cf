import type { TileAddress } from '@waypact/core';

/** The expected PNG size of each light tile of an offline area, as the importer predicts it. */
export interface TileSizes {
  /** The size of a tile of one colour, which `bytesByTileKey` omits. */
  blankTileBytes: number;
  bytesByTileKey: Record<string, number>;
}

export function getTileKey({ z, x, y }: TileAddress): string {
  return `${z}-${x}-${y}`;
}
