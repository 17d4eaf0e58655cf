import { randomUUID } from 'node:crypto';

import { countBlockedQueries } from '@waypact/dev/testing/database-rows';
import {
  createPositionReport,
  listTestPositions,
  sendTestPosition,
  startTestTrip,
} from '@waypact/dev/testing/test-group-trips';
import { createTestPlan } from '@waypact/dev/testing/test-plans';
import { startTestServer } from '@waypact/dev/testing/test-server';
import { connectTestSocket } from '@waypact/dev/testing/test-sockets';
import { createTestUsers } from '@waypact/dev/testing/test-users';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it, vi } from 'vitest';

import { reconcileSockets } from '../src/realtime/reconciliation';
import { deleteMembership } from '../src/services/members';
import { lockPlans } from '../src/services/plan-access';

let server, owner, viewer, nonMember, planId;

beforeAll(async () => {
  server = await startTestServer();
  [owner, viewer, nonMember] = await createTestUsers(server, 3);
});
beforeEach(async () => {
  planId = (await startTestTrip(owner, [viewer])).id;
});
afterEach(() => {
  vi.restoreAllMocks();
  server.context.realtime.io.disconnectSockets(true);
});
afterAll(() => server.close());

function getTimestamp(offsetMs: number) {
  return new Date(Date.now() + offsetMs).toISOString();
}

function getLatitudes(testSocket) {
  return testSocket
    .getPayloads('position:update')
    .filter((position) => position.planId === planId)
    .map(({ lat }) => lat);
}

/** Resolves once `testSocket` has every event that a reconciliation poll emits. */
async function flushEvents(testSocket) {
  await reconcileSockets(server.context.realtime, server.context.db);
  await testSocket.waitForEmittedEvents();
}

it('delivers a position sent over REST or the socket to members only, once', async () => {
  const [ownerSocket, viewerSocket, nonMemberSocket] = await Promise.all(
    [owner, viewer, nonMember].map(connectTestSocket),
  );
  const report = createPositionReport({ lat: 2, heading: 90, nextCheckpointId: randomUUID() });
  expect((await sendTestPosition(viewer, planId, { lat: 1, recordedAt: getTimestamp(-1000) })).status).toBe(204);
  expect(await viewerSocket.socket.emitWithAck('position:update', { ...report, planId, userId: owner.id })).toEqual({
    ok: true,
  });

  await Promise.all([ownerSocket, nonMemberSocket].map(flushEvents));
  expect(getLatitudes(ownerSocket)).toEqual([1, 2]);
  expect(getLatitudes(nonMemberSocket)).toEqual([]);
  expect(await listTestPositions(owner, planId)).toEqual([
    { ...report, userId: viewer.id, updatedAt: expect.any(String) },
  ]);
});

it('returns 404 for a non-member, 409 unless the plan is active, and 400 for invalid input', async () => {
  expect((await sendTestPosition(nonMember, planId)).status).toBe(404);
  expect((await nonMember.sendRequest('GET', `/plans/${planId}/positions`)).status).toBe(404);
  for (const fields of [{ lat: 91 }, { accuracyM: -1 }, { heading: 361 }, { recordedAt: 'today' }]) {
    expect((await sendTestPosition(viewer, planId, fields)).status).toBe(400);
  }
  expect((await sendTestPosition(owner, (await createTestPlan(owner)).id)).status).toBe(409);
  await owner.requestBody('POST', `/plans/${planId}/end`);
  expect((await sendTestPosition(viewer, planId)).body.error.code).toBe('plan_not_active');
});

it('keeps the newest fix of concurrent and late reports', async () => {
  const responses = await Promise.all([
    ...[3, 9, 1, 5].map((lat) =>
      sendTestPosition(viewer, planId, { lat, recordedAt: getTimestamp((lat - 10) * 60_000) }),
    ),
    sendTestPosition(nonMember, planId),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([204, 204, 204, 204, 404]);
  expect((await sendTestPosition(viewer, planId, { lat: 2, recordedAt: getTimestamp(-3_600_000) })).status).toBe(204);
  expect(await listTestPositions(owner, planId)).toMatchObject([{ lat: 9 }]);
});

it('advances only updatedAt on a heartbeat', async () => {
  const recordedAt = getTimestamp(-120_000);
  await sendTestPosition(viewer, planId, { recordedAt });
  const [firstPosition] = await listTestPositions(owner, planId);
  await sendTestPosition(viewer, planId, { recordedAt });
  const [secondPosition] = await listTestPositions(owner, planId);
  expect(secondPosition.recordedAt).toBe(recordedAt);
  expect(secondPosition.updatedAt > firstPosition.updatedAt).toBe(true);
});

it('does not freeze a position whose recordedAt is in the future', async () => {
  await sendTestPosition(viewer, planId, { lat: 1, recordedAt: getTimestamp(3_600_000) });
  await sendTestPosition(viewer, planId, { lat: 2 });
  expect(await listTestPositions(owner, planId)).toMatchObject([{ lat: 2 }]);
});

it('removes a position when its member stops sharing or is removed', async () => {
  const viewerSocket = await connectTestSocket(viewer);
  await Promise.all([owner, viewer].map((member) => sendTestPosition(member, planId)));
  await owner.requestBody('DELETE', `/plans/${planId}/position`);
  expect(await viewerSocket.waitForEvent('position:removed')).toMatchObject({ planId, userId: owner.id });
  await owner.requestBody('DELETE', `/plans/${planId}/members/${viewer.id}`);
  expect(await listTestPositions(owner, planId)).toEqual([]);
});

it('withholds a position from a member whose removal commits while the write waits', async () => {
  const viewerSocket = await connectTestSocket(viewer);
  let responses;
  await lockPlans(server.context, [planId], async (_tx, [transaction]) => {
    await deleteMembership(transaction, viewer.id);
    responses = Promise.all([owner, viewer].map((member) => sendTestPosition(member, planId)));
    await expect.poll(() => countBlockedQueries(server.context.db)).toBe(2);
  });
  expect((await responses).map(({ status }) => status)).toEqual([204, 404]);
  await flushEvents(viewerSocket);
  expect(getLatitudes(viewerSocket)).toEqual([]);
});

it('reconciles a position and a removal whose events were lost', async () => {
  const ownerSocket = await connectTestSocket(owner);
  vi.spyOn(server.context.realtime, 'publishPlanEvent').mockImplementation(() => {});
  await sendTestPosition(viewer, planId, { lat: 1 });
  await flushEvents(ownerSocket);
  expect(getLatitudes(ownerSocket)).toEqual([1]);

  const emitPlanEvent = vi.spyOn(server.context.realtime, 'emitPlanEvent');
  await expect
    .poll(async () => {
      emitPlanEvent.mockClear();
      await flushEvents(ownerSocket);
      return emitPlanEvent.mock.calls;
    })
    .toEqual([]);

  await viewer.requestBody('DELETE', `/plans/${planId}/position`);
  await flushEvents(ownerSocket);
  expect(ownerSocket.getPayloads('position:removed')[0]).toMatchObject({ planId, userId: viewer.id });
});
