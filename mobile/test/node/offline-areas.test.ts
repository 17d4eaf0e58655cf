import { iterateTiles } from '@waypact/core';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { computeTotalBytes, MAX_OFFLINE_TOTAL_BYTES, offlineAreaModule } from '@/sync/offline-maps/offline-area-module';

import { createMemoryTileService } from '../support/memory-tiles';
import { createErrorResponse, openScriptedAccount } from '../support/scripted-account';

const VALLEY = { north: 47.1, south: 47.05, west: 9.5, east: 9.56 };
const RIDGE = { north: 47.13, south: 47.08, west: 9.53, east: 9.6 };
const TILE_BYTES = 100;
const RESPONSE_DELAY_MS = 100;

function listTileKeys(bounds) {
  return [...iterateTiles(bounds)].map(({ z, x, y }) => `user/${z}/${x}/${y}`).sort();
}

async function openDevice({ entries = new Map(), tiles = new Map() } = {}) {
  const handleTile = vi.fn(() => ({ data: new ArrayBuffer(TILE_BYTES) }));
  const account = await openScriptedAccount({
    modules: [offlineAreaModule],
    entries,
    services: { openTileStore: createMemoryTileService(tiles) },
    async handleRequest({ url }) {
      await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
      return handleTile(url);
    },
  });
  const controller = account.getModule(offlineAreaModule);
  return {
    entries,
    tiles,
    handleTile,
    controller,
    getArea: (name = 'Valley') => controller.store.getState().areas.find((area) => area.name === name),
    listStoredKeys: () => [...tiles.keys()].sort(),
    /** Runs the download for `durationMs`, or to its end. */
    async addArea(name = 'Valley', bounds = VALLEY, durationMs = undefined) {
      await controller.addArea(name, bounds, 'region-1');
      await (durationMs ? vi.advanceTimersByTimeAsync(durationMs) : vi.runAllTimersAsync());
    },
    closeAccount: (reason) => Promise.all([account.close(reason), vi.runAllTimersAsync()]),
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('offlineAreaModule', () => {
  const tileCount = listTileKeys(VALLEY).length;
  const readyArea = { state: 'ready', storedTileCount: tileCount, sizeBytes: tileCount * TILE_BYTES };

  it('downloads each light tile once and reports its progress', async () => {
    const device = await openDevice();
    await device.addArea('Valley', VALLEY, 1000);
    expect(device.getArea()).toMatchObject({ state: 'downloading', tileCount });
    expect(device.getArea().storedTileCount).toBeGreaterThan(20);

    await vi.runAllTimersAsync();
    expect(device.getArea()).toMatchObject({ ...readyArea, downloadedAt: expect.any(String) });
    expect(device.listStoredKeys()).toEqual(listTileKeys(VALLEY));
    expect(device.handleTile).toHaveBeenCalledTimes(tileCount);
    expect(device.handleTile).toHaveBeenCalledWith('/tiles/light/0/0/0.png?v=region-1');
  });

  it('fails when the connection drops, and a retry requests only the missing tiles', async () => {
    const device = await openDevice();
    await device.addArea('Valley', VALLEY, 1000);
    device.handleTile.mockReturnValue(undefined);
    await vi.runAllTimersAsync();
    const storedTileCount = device.tiles.size;
    expect(device.getArea()).toMatchObject({ state: 'failed', failure: 'network', storedTileCount });

    device.handleTile.mockReset();
    await device.controller.retryDownload(device.getArea().id);
    await vi.runAllTimersAsync();
    expect(device.getArea()).toMatchObject(readyArea);
    expect(device.getArea().failure).toBeUndefined();
    expect(device.handleTile).toHaveBeenCalledTimes(tileCount - storedTileCount);
  });

  it.each([
    [429, 'rate_limited'],
    [503, 'service_unavailable'],
  ])('waits for the Retry-After of status %i', async (status, code) => {
    const device = await openDevice();
    device.handleTile.mockReturnValue(createErrorResponse(status, code, { 'retry-after': '30' }));
    await device.addArea('Valley', VALLEY, 1000);
    device.handleTile.mockReset();
    await vi.advanceTimersByTimeAsync(29_000);
    expect(device.handleTile).not.toHaveBeenCalled();
    await vi.runAllTimersAsync();
    expect(device.getArea()).toMatchObject(readyArea);
  });

  it('continues an interrupted download at the next start', async () => {
    const firstRun = await openDevice();
    await firstRun.addArea('Valley', VALLEY, 1000);
    await firstRun.closeAccount('suspended');
    const storedTileCount = firstRun.tiles.size;

    const secondRun = await openDevice(firstRun);
    await vi.runAllTimersAsync();
    expect(secondRun.getArea()).toMatchObject(readyArea);
    expect(secondRun.handleTile).toHaveBeenCalledTimes(tileCount - storedTileCount);
  });

  it('leaves nothing of a cancelled download', async () => {
    const device = await openDevice();
    await device.addArea('Valley', VALLEY, 1000);
    await Promise.all([device.controller.deleteArea(device.getArea()), vi.runAllTimersAsync()]);
    expect([...device.tiles.keys(), ...device.entries.keys()]).toEqual([]);
    expect(device.handleTile.mock.calls.length).toBeLessThan(tileCount);
  });

  it.each([
    ['downloaded', undefined],
    ['downloading', 500],
  ])('keeps an overlapping %s area whole when an area is deleted', async (_state, durationMs) => {
    const device = await openDevice();
    await device.addArea();
    await device.addArea('Ridge', RIDGE, durationMs);
    await device.controller.deleteArea(device.getArea());
    await vi.runAllTimersAsync();
    expect(device.getArea('Ridge').state).toBe('ready');
    expect(device.listStoredKeys()).toEqual(listTileKeys(RIDGE));
  });

  it('finishes an interrupted deletion at the next start', async () => {
    const firstRun = await openDevice();
    await firstRun.addArea();
    vi.spyOn(firstRun.controller.tileStore, 'deleteTile').mockRejectedValue(new Error('interrupted'));
    await expect(firstRun.controller.deleteArea(firstRun.getArea())).rejects.toThrow('interrupted');

    const secondRun = await openDevice(firstRun);
    await vi.runAllTimersAsync();
    expect([...secondRun.tiles.keys(), ...secondRun.entries.keys()]).toEqual([]);
  });

  it('refuses an area above 2,500 km²', async () => {
    const { controller, entries } = await openDevice();
    await expect(controller.addArea('Alps', { ...VALLEY, north: 48, east: 11 }, 'region-1')).rejects.toThrow(
      RangeError,
    );
    expect(entries.size).toBe(0);
  });

  it('stops a download at the total limit', async () => {
    const device = await openDevice();
    device.handleTile.mockReturnValue({ data: new ArrayBuffer(Math.floor(1.5e9 / tileCount)) });
    await device.addArea();
    await device.addArea('Ridge', RIDGE);
    expect(device.getArea().state).toBe('ready');
    expect(device.getArea('Ridge')).toMatchObject({ state: 'failed', failure: 'total-limit' });
    expect(computeTotalBytes(device.controller.store.getState().areas)).toBeLessThanOrEqual(MAX_OFFLINE_TOTAL_BYTES);
  });

  it.each([
    ['a write fails', (tileStore) => vi.spyOn(tileStore, 'writeTile').mockRejectedValue(new Error('ENOSPC'))],
    ['little space is left', (tileStore) => vi.spyOn(tileStore, 'getFreeBytes').mockResolvedValue(1e6)],
  ])('reports a full disk when %s', async (_description, fillDisk) => {
    const device = await openDevice();
    await device.addArea('Valley', VALLEY, 500);
    fillDisk(device.controller.tileStore);
    await vi.runAllTimersAsync();
    expect(device.getArea()).toMatchObject({ state: 'failed', failure: 'storage-full' });
  });

  it('keeps the areas when the session expires, and erases them at sign-out', async () => {
    const firstRun = await openDevice();
    await firstRun.addArea();
    await firstRun.closeAccount('expired');

    const secondRun = await openDevice(firstRun);
    expect(secondRun.getArea()).toMatchObject(readyArea);
    await secondRun.addArea('Ridge', RIDGE, 500);
    await secondRun.closeAccount('signed-out');
    expect([...secondRun.tiles.keys(), ...secondRun.entries.keys()]).toEqual([]);
  });
});
