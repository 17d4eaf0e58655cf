import type { TileAddress } from '@waypact/core';

/** The tiles of one account's offline areas. */
export interface TileStore {
  /** On phones, the directory that holds each tile at `{z}/{x}/{y}`, for the native map to read. */
  directoryUri?: string;
  readTile(tile: TileAddress): Promise<ArrayBuffer | undefined>;
  /** Stores all of `bytes` or nothing. Rejects when the disk is full. */
  writeTile(tile: TileAddress, bytes: ArrayBuffer): Promise<void>;
  deleteTile(tile: TileAddress): Promise<void>;
  deleteAllTiles(): Promise<void>;
  getFreeBytes(): Promise<number>;
}
