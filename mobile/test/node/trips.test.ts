import { computeTrackStats, MAX_GPX_BYTES, MAX_OFFLINE_ZOOM, planContentSchema, serializeGpx } from '@waypact/core';
import { startTestServer } from '@waypact/dev/testing/test-server';
import { createTestSegment, offsetCoordinates } from '@waypact/dev/testing/test-trips';
import { createTestUser } from '@waypact/dev/testing/test-users';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { RequestError } from '@/api/client';
import { loadStaticMap } from '@/features/achievement/static-map';
import { convertWaypoints, importGpxFile } from '@/features/gpx-import/gpx-import';
import { Account } from '@/sync/account';
import { locationModule } from '@/sync/location/location-module';
import { recorderModule } from '@/sync/trips/recorder-module';
import { loadTrack } from '@/sync/trips/track-store';
import { tripModule } from '@/sync/trips/trip-module';

import { createFakeLocationSource } from '../support/fake-location';
import { createMemoryServices } from '../support/memory-services';
import { createTestAccount } from '../support/test-account';

const SEGMENTS = [createTestSegment({ pointCount: 5100 })];
const NEW_TRIP = { name: 'Ridge loop', source: 'imported', segments: SEGMENTS } as const;

let server;
let user;
const openAccounts: Account[] = [];

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  user = await createTestUser(server);
});
afterEach(async () => {
  vi.useRealTimers();
  await Promise.all(openAccounts.splice(0).map((account) => account.close('suspended')));
});
afterAll(() => server.close());

/** Requests that match `network.blockedPattern` fail as unreachable; `network.requests` lists the others. */
async function openDevice({ entries = new Map(), isForeground = true, blockedPattern = undefined } = {}) {
  const source = createFakeLocationSource();
  const services = { ...createMemoryServices(server.origin, entries), location: source };
  services.lifecycle.setState({ isForeground });
  const account = createTestAccount(services, user);
  const network = { blockedPattern, requests: [] };
  for (const method of ['get', 'post', 'put', 'patch', 'delete']) {
    const sendRequest = account.api[method];
    account.api[method] = async (url, ...parameters) => {
      if (network.blockedPattern?.test(url)) throw new RequestError('unreachable', `url=${url} is blocked`);
      network.requests.push(`${method} ${url}`);
      return sendRequest(url, ...parameters);
    };
  }
  openAccounts.push(account);
  const modules = [locationModule, tripModule, recorderModule];
  await account.open(modules);
  const [location, trips, recorder] = modules.map((module) => account.getModule(module));
  const getTrips = () => trips.store.getState().trips;
  const getRecording = () => recorder.store.getState().recording;
  return { account, entries, network, services, source, location, trips, recorder, getTrips, getRecording };
}

/** Opens a copy of the storage as it is now, so that nothing written on closing counts. */
async function restartDevice(device, options = {}) {
  const entries = new Map(device.entries);
  await device.account.close('suspended');
  return openDevice({ entries, ...options });
}

function listKeys(device, pattern: RegExp) {
  return [...device.entries.keys()].filter((key) => pattern.test(key));
}

describe('recorder', () => {
  beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'] }));

  /** Emits a fix at `startM` north, then one every 20 m and 10 s. */
  async function emitWalk({ source }, startM: number, stepCount: number) {
    for (let step = 0; step <= stepCount; step++) {
      if (step > 0) vi.advanceTimersByTime(10_000);
      await source.emitFixes([offsetCoordinates({ lat: 47, lon: 9 }, startM + step * 20)]);
    }
  }

  async function startWalk(stepCount: number) {
    const device = await openDevice();
    await device.recorder.requestRecording();
    await emitWalk(device, 0, stepCount);
    return device;
  }

  test('leaves the pause out of distance and time, and saves the live figures once', async () => {
    const device = await startWalk(6);
    await device.recorder.pauseRecording();
    await emitWalk(device, 120, 6);
    await device.recorder.requestRecording();
    await emitWalk(device, 240, 3);
    const { stats } = device.getRecording();
    expect(stats).toEqual({ distanceM: expect.closeTo(180, 1), movingSec: 90 });

    const snapshot = device.recorder.takeSnapshot();
    await Promise.allSettled(['Walk', 'Duplicate'].map((name) => device.recorder.saveRecording(name, snapshot)));
    expect(device.getTrips()).toMatchObject([
      { name: 'Walk', movingSec: 90, distanceM: expect.closeTo(stats.distanceM, 6) },
    ]);
    expect(await loadTrack(device.account, device.getTrips()[0])).toHaveLength(2);
    expect(listKeys(device, /recording/)).toEqual([]);
  });

  test('continues in the same segment after a snapshot, and saves the track up to the snapshot', async () => {
    const device = await startWalk(3);
    vi.advanceTimersByTime(2000);
    const snapshot = device.recorder.takeSnapshot();
    await emitWalk(device, 60, 3);
    expect(device.getRecording().segments).toHaveLength(1);
    expect(device.getRecording().stats).toEqual({ distanceM: expect.closeTo(120, 1), movingSec: 62 });
    await device.recorder.saveRecording('Walk', snapshot);
    expect(device.getTrips()).toMatchObject([{ distanceM: expect.closeTo(60, 1), movingSec: 32 }]);
    expect(listKeys(device, /recording/)).toEqual([]);
  });

  test('restores every point, paused, after a crash', async () => {
    const device = await startWalk(120);
    const restarted = await restartDevice(device);
    const { segments } = device.getRecording();
    expect(restarted.getRecording()).toMatchObject({ state: 'paused', pauseCause: 'interrupted', segments });
    await restarted.recorder.requestRecording();
    await emitWalk(restarted, 9000, 1);
    expect((await restartDevice(restarted)).getRecording().segments.map(({ length }) => length)).toEqual([121, 2]);
  });

  test.each([
    [10, [6]],
    [600, [3, 3]],
  ])('continues when the system restarts the app in the background after %d s', async (gapSec, expectedLengths) => {
    const device = await startWalk(2);
    vi.advanceTimersByTime(gapSec * 1000);
    const restarted = await restartDevice(device, { isForeground: false });
    await emitWalk(restarted, 60, 2);
    expect(restarted.source.mode).toBe('background');
    expect(restarted.getRecording().segments.map(({ length }) => length)).toEqual(expectedLengths);
  });

  test('reports a storage failure, and stores the points later', async () => {
    const device = await startWalk(0);
    const writeSpy = vi.spyOn(device.services.storage, 'writeValues').mockRejectedValue(new Error('disk is full'));
    await emitWalk(device, 0, 60);
    expect(device.getRecording().hasStorageError).toBe(true);
    writeSpy.mockRestore();
    await device.recorder.pauseRecording();
    expect(device.getRecording().hasStorageError).toBe(false);
    expect((await restartDevice(device)).getRecording().segments[0]).toHaveLength(61);
  });

  test('pauses when the permission is withdrawn', async () => {
    const device = await startWalk(1);
    device.source.permission = 'denied';
    await device.location.refreshPermission();
    expect(device.getRecording().state).toBe('paused');
  });
});

test('shares one location subscription, in the highest mode that a consumer needs', async () => {
  const { location, recorder, source } = await openDevice();
  const [releaseMap, releaseGroup] = [location.acquireLocation('foreground'), location.acquireLocation('background')];
  await recorder.requestRecording();
  await recorder.pauseRecording();
  expect(source.mode).toBe('background');
  releaseGroup();
  await expect.poll(() => source.mode).toBe('foreground');
  releaseMap();
  expect(await location.getCurrentFix(1)).toBeUndefined();
  await expect.poll(() => source.mode).toBe('off');
});

describe('trip store', () => {
  test('delivers an offline trip, its rename and its deletion to another device', async () => {
    const [offlineDevice, tablet] = [await openDevice({ blockedPattern: /./ }), await openDevice()];
    await offlineDevice.trips.saveTrip(NEW_TRIP);
    await offlineDevice.trips.renameTrip(offlineDevice.getTrips()[0], 'Lake loop');
    expect(offlineDevice.getTrips()).toMatchObject([{ name: 'Lake loop', isUploaded: false }]);

    const phone = await restartDevice(offlineDevice);
    await expect.poll(tablet.getTrips).toMatchObject([{ name: 'Lake loop', ...computeTrackStats(SEGMENTS) }]);
    const [trip] = tablet.getTrips();
    await loadTrack(tablet.account, trip);
    await phone.account.outbox.flushQueues();
    for (const device of [phone, tablet]) {
      device.network.blockedPattern = /chunks/;
      expect(await loadTrack(device.account, trip)).toEqual(SEGMENTS);
    }

    await tablet.trips.deleteTrip(trip);
    expect(tablet.getTrips()).toEqual([]);
    await expect.poll(phone.getTrips).toEqual([]);
    await expect.poll(() => [phone, tablet].flatMap((device) => listKeys(device, new RegExp(trip.id)))).toEqual([]);
  });

  test('resumes an upload without repeating stored chunks', async () => {
    const device = await openDevice({ blockedPattern: /chunks\/1/ });
    await device.trips.saveTrip(NEW_TRIP);
    await device.account.outbox.flushQueues();
    device.network.blockedPattern = undefined;
    await device.account.outbox.flushQueues();
    expect(device.getTrips()).toMatchObject([{ isUploaded: true }]);
    expect(device.network.requests.join().match(/chunks\/\d/g)).toEqual(['chunks/0', 'chunks/1', 'chunks/2']);
  });

  test('drops an unconfirmed upload that another device has deleted', async () => {
    const device = await openDevice({ blockedPattern: /changes/ });
    const tripId = await device.trips.saveTrip(NEW_TRIP);
    await device.account.outbox.flushQueues();
    await user.requestBody('DELETE', `/trips/${tripId}`);
    device.network.blockedPattern = undefined;
    await device.account.outbox.flushQueues();
    expect([device.getTrips(), (await user.requestBody('GET', '/trips')).items]).toEqual([[], []]);
    expect(listKeys(device, new RegExp(tripId))).toEqual([]);
  });

  test('never uploads a trip that was deleted offline', async () => {
    const device = await openDevice({ blockedPattern: /./ });
    const tripId = await device.trips.saveTrip(NEW_TRIP);
    await device.trips.deleteTrip(device.getTrips()[0]);
    device.network.blockedPattern = undefined;
    await device.account.outbox.flushQueues();
    expect(device.network.requests).not.toContain('post /trips');
    expect(listKeys(device, new RegExp(tripId))).toEqual([]);
  });
});

test('the achievement map comes from the offline areas when the server is unreachable', async () => {
  const { account, services } = await openDevice({ blockedPattern: /tiles/ });
  services.openTileStore = () => ({
    readTile: async ({ z }) => (z <= MAX_OFFLINE_ZOOM ? new ArrayBuffer(1) : undefined),
  });
  const { frame, tiles } = await loadStaticMap(account, createTestSegment({ radiusM: 50 }), 'region');
  expect(tiles).toMatchObject(frame.tiles);
});

describe('GPX import', () => {
  const bytes = Buffer.from(serializeGpx({ segments: SEGMENTS }));
  const file = { name: `${'x'.repeat(59)}🥾.GPX`, sizeBytes: bytes.length, readBytes: async () => bytes };

  test('names a trip after its file, within the limit that the server accepts', async () => {
    const { account, getTrips } = await openDevice();
    await importGpxFile(account, file, new AbortController().signal, () => {});
    await expect.poll(getTrips).toMatchObject([{ name: 'x'.repeat(59), isUploaded: true }]);
  });

  test('warns about names that are not in the declared encoding', async () => {
    const { account } = await openDevice();
    const readBytes = async () => Buffer.from(serializeGpx({ name: 'Hütte', segments: [] }), 'latin1');
    const { warnings } = await importGpxFile(account, { ...file, readBytes }, new AbortController().signal, () => {});
    expect(warnings).toEqual([expect.stringContaining('text encoding')]);
  });

  test('stores nothing when it is cancelled or the file is too large', async () => {
    const { account, getTrips } = await openDevice();
    expect(await importGpxFile(account, file, AbortSignal.abort(), () => {})).toBeUndefined();
    await expect(importGpxFile(account, { sizeBytes: MAX_GPX_BYTES + 1 })).rejects.toMatchObject({ code: 'too_large' });
    expect(getTrips()).toEqual([]);
  });

  test('converts waypoints to a valid plan', () => {
    const waypoints = [
      { lat: 1, lon: 2 },
      ...Array(250).fill({ lat: 1, lon: 2, name: 'n'.repeat(99), description: 'd'.repeat(3000) }),
    ];
    const { checkpoints } = planContentSchema.parse({
      title: 'Huts',
      checkpoints: convertWaypoints(waypoints, () => crypto.randomUUID()),
    });
    expect([checkpoints.length, checkpoints[0].name]).toEqual([200, 'Checkpoint 1']);
  });
});
