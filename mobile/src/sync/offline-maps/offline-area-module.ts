import { type Bounds, computeAreaKm2, containsTile, iterateTiles, MAX_OFFLINE_AREA_KM2 } from '@waypact/core';
import { createStore } from 'zustand/vanilla';

import type { TileStore } from '@/platform/tiles/types';
import type { Account, CloseReason } from '@/sync/account';

import { downloadAreaTiles, type DownloadFailure, type DownloadProgress } from './area-download';

export const MAX_OFFLINE_TOTAL_BYTES = 2_000_000_000;

export interface OfflineArea extends Bounds, DownloadProgress {
  id: string;
  name: string;
  regionId: string;
  state: 'downloading' | 'ready' | 'failed';
  failure?: DownloadFailure;
  tileCount: number;
  createdAt: string;
  downloadedAt?: string;
}

// Outside the cache prefix: an expired session must not cost the user their downloads.
const AREA_KEY_PREFIX = 'offline-areas/';
/** Areas whose tiles are still to be erased, so that an interrupted deletion finishes at the next start. */
const DELETION_KEY_PREFIX = 'offline-area-deletions/';
const RECORD_LOCK_NAME = 'offline-area-records';
/** One download runs at a time, in all browser tabs. */
const DOWNLOAD_LOCK_NAME = 'offline-area-download';

/** A tile that two areas share counts for both. */
export function computeTotalBytes(areas: OfflineArea[]): number {
  return areas.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

class OfflineAreaController {
  /** Newest first. */
  readonly store = createStore<{ areas: OfflineArea[] }>(() => ({ areas: [] }));
  readonly tileStore: TileStore;
  private readonly downloadsByAreaId = new Map<string, { abortController: AbortController; task?: Promise<void> }>();
  private isClosed = false;

  constructor(private readonly account: Account) {
    this.tileStore = account.services.openTileStore(account.userId);
  }

  async restoreAreas(): Promise<void> {
    const { storage } = this.account;
    await this.loadAreas();
    storage.subscribeToExternalWrites(AREA_KEY_PREFIX, () => void this.loadAreas());
    for (const area of await storage.listValues<OfflineArea>(DELETION_KEY_PREFIX)) void this.eraseTiles(area);
  }

  async handleClose(reason: CloseReason): Promise<void> {
    this.isClosed = true;
    const downloads = [...this.downloadsByAreaId.values()];
    for (const { abortController } of downloads) abortController.abort();
    await Promise.allSettled(downloads.map(({ task }) => task));
    if (reason === 'signed-out') await this.tileStore.deleteAllTiles();
  }

  /** Resolves with the area's ID once its download is queued. */
  async addArea(name: string, bounds: Bounds, regionId: string): Promise<string> {
    const areaKm2 = computeAreaKm2(bounds);
    if (areaKm2 > MAX_OFFLINE_AREA_KM2)
      throw new RangeError(`areaKm2=${Math.ceil(areaKm2)} exceeds ${MAX_OFFLINE_AREA_KM2}`);
    const area: OfflineArea = {
      ...bounds,
      id: this.account.services.generateId(),
      name,
      regionId,
      state: 'downloading',
      tileCount: [...iterateTiles(bounds)].length,
      storedTileCount: 0,
      sizeBytes: 0,
      createdAt: new Date().toISOString(),
    };
    await this.account.storage.writeValues({ [AREA_KEY_PREFIX + area.id]: area });
    await this.loadAreas();
    return area.id;
  }

  retryDownload(areaId: string): Promise<void> {
    return this.updateArea(areaId, { state: 'downloading', failure: undefined });
  }

  /** Also cancels the area's download. Tiles that another area covers stay. */
  async deleteArea(area: OfflineArea): Promise<void> {
    const { storage } = this.account;
    await storage.runExclusive(RECORD_LOCK_NAME, () =>
      storage
        .writeValues({ [AREA_KEY_PREFIX + area.id]: undefined, [DELETION_KEY_PREFIX + area.id]: area })
        // A full disk may refuse the deletion record, and deleting is what frees it.
        .catch(() => storage.writeValues({ [AREA_KEY_PREFIX + area.id]: undefined })),
    );
    await this.loadAreas();
    await this.eraseTiles(area);
  }

  /** The stored records drive the downloads, so that any tab continues one that another tab or run left unfinished. */
  private async loadAreas(): Promise<void> {
    const areas = await this.account.storage.listValues<OfflineArea>(AREA_KEY_PREFIX);
    areas.sort((first, second) => second.createdAt.localeCompare(first.createdAt));
    this.store.setState({ areas });

    const pendingIds = areas.filter(({ state }) => state === 'downloading').map(({ id }) => id);
    for (const [areaId, { abortController }] of this.downloadsByAreaId) {
      if (pendingIds.includes(areaId)) continue;
      abortController.abort();
      this.downloadsByAreaId.delete(areaId);
    }
    for (const areaId of pendingIds.reverse()) {
      if (!this.isClosed && !this.downloadsByAreaId.has(areaId)) void this.queueDownload(areaId);
    }
  }

  private async queueDownload(areaId: string): Promise<void> {
    const { storage } = this.account;
    const download = { abortController: new AbortController(), task: Promise.resolve() };
    this.downloadsByAreaId.set(areaId, download);
    await storage.runExclusive(DOWNLOAD_LOCK_NAME, () => {
      download.task = storage.runExclusive(AREA_KEY_PREFIX + areaId, () =>
        this.runDownload(areaId, download.abortController.signal),
      );
      return download.task;
    });
  }

  private async runDownload(areaId: string, signal: AbortSignal): Promise<void> {
    const area = await this.account.storage.getValue<OfflineArea>(AREA_KEY_PREFIX + areaId);
    if (area?.state !== 'downloading') return;
    const result = await downloadAreaTiles({
      api: this.account.api,
      tileStore: this.tileStore,
      area,
      getMaxSizeBytes: () => MAX_OFFLINE_TOTAL_BYTES - computeTotalBytes(this.getOtherAreas(areaId)),
      onProgress: (progress) => this.updateArea(areaId, progress),
      signal,
    });
    if (signal.aborted) return;
    const outcome: Partial<OfflineArea> = result.failure
      ? { state: 'failed' }
      : { state: 'ready', downloadedAt: new Date().toISOString() };
    await this.updateArea(areaId, { ...result, ...outcome }).catch(() => {
      // A full disk refuses the record too, so the failure is held in memory.
      this.downloadsByAreaId.delete(areaId);
      const failedArea: OfflineArea = { ...area, ...result, state: 'failed', failure: 'storage-full' };
      this.store.setState(({ areas }) => ({ areas: areas.map((other) => (other.id === areaId ? failedArea : other)) }));
    });
  }

  private getOtherAreas(areaId: string): OfflineArea[] {
    return this.store.getState().areas.filter(({ id }) => id !== areaId);
  }

  private async updateArea(areaId: string, changes: Partial<OfflineArea>): Promise<void> {
    const { storage } = this.account;
    await storage.runExclusive(RECORD_LOCK_NAME, async () => {
      const area = await storage.getValue<OfflineArea>(AREA_KEY_PREFIX + areaId);
      if (area) await storage.writeValues({ [AREA_KEY_PREFIX + areaId]: { ...area, ...changes } });
    });
    await this.loadAreas();
  }

  private eraseTiles(area: OfflineArea): Promise<void> {
    const { storage } = this.account;
    // The lock waits for the area's download to stop writing.
    return storage.runExclusive(AREA_KEY_PREFIX + area.id, async () => {
      for (const tile of iterateTiles(area)) {
        if (!this.getOtherAreas(area.id).some((other) => containsTile(other, tile)))
          await this.tileStore.deleteTile(tile);
      }
      await storage.writeValues({ [DELETION_KEY_PREFIX + area.id]: undefined });
    });
  }
}

export async function offlineAreaModule(account: Account): Promise<OfflineAreaController> {
  const controller = new OfflineAreaController(account);
  account.addCloseHandler((reason) => controller.handleClose(reason));
  await controller.restoreAreas();
  return controller;
}
