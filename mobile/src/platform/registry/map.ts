import { openTileStore } from '../tiles/tile-store';
import type { TileStore } from '../tiles/types';

export interface MapServices {
  openTileStore(userId: string): TileStore;
}

export function createMapServices(): MapServices {
  return { openTileStore };
}
