// The fixtures are what release 1.0.0 stored. They never change: a new format needs a migration and its own fixtures.
import { readFile } from 'node:fs/promises';

import { startTcpProxy } from '@waypact/dev/testing/tcp-proxy';
import { createTestEnvironment, startTestServer } from '@waypact/dev/testing/test-server';
import { ApiClient } from '@waypact/dev/testing/test-users';
import { createPool } from '@waypact/server/db/client';
import { beforeAll, expect, test, vi } from 'vitest';

import { checkpointFormModule } from '@/sync/checkpoint-forms/checkpoint-form-module';
import { alertModule } from '@/sync/group-trips/alert-module';
import { participationModule } from '@/sync/group-trips/participation-module';
import { positionModule } from '@/sync/group-trips/position-module';
import { offlineAreaModule } from '@/sync/offline-maps/offline-area-module';
import { photoModule } from '@/sync/photos/photo-module';
import { planModule } from '@/sync/plans/plan-module';
import { routeModule } from '@/sync/routes/route-module';
import { recorderModule } from '@/sync/trips/recorder-module';
import { tripModule } from '@/sync/trips/trip-module';

import device from '../fixtures/format-1/device.json';
import expectedResponses from '../fixtures/format-1/responses.json';
import { restoreFullAccount } from '../support/full-account';

const [storedPlan] = expectedResponses['/plans'].items;
const planPath = `/plans/${storedPlan.id}`;
let proxy, client;

beforeAll(async () => {
  vi.useFakeTimers({ toFake: ['Date'], shouldAdvanceTime: true, now: new Date(device.capturedAt) });
  const environment = await createTestEnvironment();
  const pool = createPool(environment.settings.DATABASE_URL, 1);
  await pool.query(await readFile(new URL('../fixtures/format-1/database.sql', import.meta.url), 'utf8'));
  await pool.end();
  const server = await startTestServer({ settings: environment.settings });
  proxy = await startTcpProxy(server.origin);
  client = new ApiClient(server.origin, device.secrets['waypact.session-token']);
  return async () => {
    vi.useRealTimers();
    for (const resource of [proxy, server, environment]) await resource.close();
  };
});

async function listFieldValues(path, fieldName) {
  return (await client.requestBody('GET', path)).items.map((item) => item[fieldName]).sort();
}

test('serves everything in a format 1 database', async () => {
  for (const [path, expectedBody] of Object.entries(expectedResponses)) {
    const body = await client.requestBody('GET', path);
    expect(Buffer.isBuffer(body) ? { base64: body.toString('base64') } : body, path).toMatchObject(expectedBody);
  }
});

test('opens a format 1 device store offline, and then sends its queued work', async () => {
  proxy.setMode('refusing');
  const { account } = await restoreFullAccount(new URL(proxy.url).origin, device);
  const getState = (module) => account.getModule(module).store.getState();
  const planId = storedPlan.id;
  const { checkpoints } = getState(planModule).plans[planId];

  expect(account.preferences.store.getState().units).toBe('imperial');
  expect(checkpoints.map(({ notes }) => notes)).toEqual([storedPlan.checkpoints[0].notes, 'Queued notes']);
  expect(getState(planModule).records[planId].edits.draft.title).toBe('Draft title');
  expect(account.getModule(checkpointFormModule).getForm(planId).edits.name).toBe('Typed name');
  for (const photoKey of checkpoints.flatMap(({ photoKeys }) => photoKeys)) {
    expect((await account.getModule(photoModule).loadPhoto({ planId, photoKey }, 'thumbnail')).uri).toMatch(/^data:/);
  }
  expect(getState(participationModule)[planId]).toMatchObject({
    hasJoined: true,
    passedCheckpointIds: [checkpoints[0].id],
  });
  expect(getState(alertModule).incomingAlerts).toHaveLength(1);
  expect(account.getModule(positionModule).getState().positionsByPlanId[planId]).toHaveLength(1);
  expect(getState(recorderModule).recording.stats.distanceM).toBeCloseTo(40, 0);
  expect(getState(tripModule).trips).toHaveLength(2);
  expect(getState(offlineAreaModule).areas).toMatchObject([{ name: 'Harbour', state: 'ready' }]);
  const cachedRoute = Object.values(device.entries).find((value) => value.route);
  expect(await account.getModule(routeModule).loadRoute(cachedRoute)).toMatchObject(cachedRoute.route);

  proxy.setMode('forwarding');
  await expect.poll(() => account.outbox.store.getState().entries).toEqual([]);
  expect((await client.requestBody('GET', planPath)).checkpoints).toEqual(checkpoints);
  expect((await client.sendRequest('GET', `/photos/${checkpoints[1].photoKeys[0]}`)).status).toBe(200);
  expect(await listFieldValues('/plans', 'title')).toEqual([storedPlan.title, 'Queued plan']);
  expect(await listFieldValues('/trips', 'name')).toEqual(['Queued trip', 'Renamed trip']);
  expect(await listFieldValues('/reports', 'isHidden')).toEqual([false, true]);
  expect(await listFieldValues(`${planPath}/alerts`, 'senderId')).toContain(account.userId);
  expect(await listFieldValues(`${planPath}/positions`, 'userId')).toContain(account.userId);
});
