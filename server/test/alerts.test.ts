import { randomUUID } from 'node:crypto';

import { SOS_INTERVAL_MS } from '@waypact/core';
import { listTestAlerts, sendTestAlert, startTestTrip } from '@waypact/dev/testing/test-group-trips';
import { createTestPlan } from '@waypact/dev/testing/test-plans';
import { startTestServer } from '@waypact/dev/testing/test-server';
import { connectTestSocket } from '@waypact/dev/testing/test-sockets';
import { createTestUsers } from '@waypact/dev/testing/test-users';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it, vi } from 'vitest';

import { reconcileSockets } from '../src/realtime/reconciliation';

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

function sendSafe(member, resolvedAlertIds: string[]) {
  return sendTestAlert(member, planId, { kind: 'safe', resolvedAlertIds });
}

/** Runs a reconciliation poll, and returns the names of the plan's alert events that `testSocket` then has. */
async function collectAlertEvents(testSocket) {
  await reconcileSockets(server.context.realtime, server.context.db);
  await testSocket.waitForEmittedEvents();
  return testSocket.events
    .filter(({ name, payload }) => name.startsWith('alert:') && payload.planId === planId)
    .map(({ name }) => name);
}

it('stores and pushes a retried SOS once, with its original time', async () => {
  const [ownerSocket, nonMemberSocket] = await Promise.all([owner, nonMember].map(connectTestSocket));
  const request = { id: randomUUID(), lat: 47.2, lon: 9.6, createdAt: new Date(Date.now() - 600_000).toISOString() };
  const responses = await Promise.all([1, 2, 3].map(() => sendTestAlert(viewer, planId, request)));
  const expectedAlert = { ...request, planId, senderId: viewer.id, kind: 'sos', acknowledgedBy: [] };

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  expect(await listTestAlerts(owner, planId)).toMatchObject([expectedAlert]);
  expect(server.context.push.sentAlerts.filter((sent) => sent.planId === planId)).toMatchObject([
    { alert: expectedAlert },
  ]);
  expect(await collectAlertEvents(ownerSocket)).toEqual(['alert:sos']);
  expect(await collectAlertEvents(nonMemberSocket)).toEqual([]);
});

it('stores every simultaneous alert of different senders, and one simultaneous SOS of each', async () => {
  const responses = await Promise.all(
    [owner, viewer].flatMap((member) => [1, 2, 3].flatMap(() => [sendTestAlert(member, planId), sendSafe(member, [])])),
  );
  const storedAlerts = responses.filter(({ status }) => status === 201).map(({ body }) => body);
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(4);
  expect(new Set(storedAlerts.map(({ stateVersion }) => stateVersion)).size).toBe(8);
  expect(await listTestAlerts(owner, planId)).toHaveLength(2);
});

it('accepts an SOS without coordinates, and delivers it to a device that connects later', async () => {
  const { body: alert } = await sendTestAlert(viewer, planId);
  const ownerSocket = await connectTestSocket(owner);
  expect(await ownerSocket.waitForEvent('alert:sos', ({ id }) => id === alert.id)).toMatchObject({
    lat: null,
    lon: null,
    recordedAt: null,
  });
  expect(server.context.push.registeredTokens).toContain(ownerSocket.socket.id);
});

it('refuses a non-member, a draft, an ID of another sender and half a coordinate pair', async () => {
  const { body: alert } = await sendTestAlert(viewer, planId);
  expect((await sendTestAlert(nonMember, planId)).status).toBe(404);
  expect((await nonMember.sendRequest('GET', `/plans/${planId}/alerts`)).status).toBe(404);
  expect((await sendTestAlert(owner, (await createTestPlan(owner)).id)).body.error.code).toBe('plan_not_active');
  expect((await sendTestAlert(owner, planId, { id: alert.id })).body.error.code).toBe('id_conflict');
  expect((await sendTestAlert(owner, planId, { lat: 47 })).status).toBe(400);
  const otherPlan = await startTestTrip(nonMember, []);
  expect((await nonMember.sendRequest('PUT', `/plans/${otherPlan.id}/alerts/${alert.id}/ack`)).status).toBe(404);
});

it('limits each sender to 1 SOS per 30 s, and never limits Safe', async () => {
  const { body: alert } = await sendTestAlert(viewer, planId);
  const limitedResponse = await sendTestAlert(viewer, planId);
  expect(limitedResponse.status).toBe(429);
  expect(Number(limitedResponse.headers.get('retry-after'))).toSatisfy((delaySec) => delaySec > 0 && delaySec <= 30);
  expect((await sendTestAlert(owner, planId)).status).toBe(201);
  expect((await sendSafe(viewer, [alert.id])).status).toBe(201);
  expect((await sendSafe(viewer, [])).status).toBe(201);
  expect((await sendTestAlert(viewer, planId)).status).toBe(429);
  server.clock.advanceTime(SOS_INTERVAL_MS);
  expect((await sendTestAlert(viewer, planId)).status).toBe(201);
});

it("clears only the sender's own SOS alerts that a Safe names", async () => {
  const { body: olderAlert } = await sendTestAlert(viewer, planId);
  const { body: ownerAlert } = await sendTestAlert(owner, planId);
  server.clock.advanceTime(SOS_INTERVAL_MS);
  const { body: newerAlert } = await sendTestAlert(viewer, planId);
  expect((await sendSafe(viewer, [olderAlert.id, ownerAlert.id])).body.resolvedAlertIds).toEqual([olderAlert.id]);
  expect(await listTestAlerts(owner, planId)).toEqual([ownerAlert, newerAlert]);
});

it('closes an SOS that arrives after its Safe, unless another member sends it', async () => {
  const ownerSocket = await connectTestSocket(owner);
  const [ownId, foreignId] = [randomUUID(), randomUUID()];
  await sendSafe(viewer, [ownId, foreignId]);
  expect((await sendTestAlert(viewer, planId, { id: ownId })).status).toBe(201);
  expect(await collectAlertEvents(ownerSocket)).toEqual(['alert:safe']);
  await sendTestAlert(owner, planId, { id: foreignId });
  expect(await listTestAlerts(owner, planId)).toMatchObject([{ id: foreignId }]);
  expect(await collectAlertEvents(ownerSocket)).toEqual(['alert:safe', 'alert:sos']);
});

it('records an acknowledgement once, and ends it and an SOS with the membership', async () => {
  const { body: ownerAlert } = await sendTestAlert(owner, planId);
  await sendTestAlert(viewer, planId);
  await Promise.all([1, 2].map(() => viewer.requestBody('PUT', `/plans/${planId}/alerts/${ownerAlert.id}/ack`)));
  expect(await listTestAlerts(owner, planId)).toMatchObject([{ acknowledgedBy: [viewer.id] }, { senderId: viewer.id }]);
  await viewer.requestBody('DELETE', `/plans/${planId}/members/${viewer.id}`);
  expect(await listTestAlerts(owner, planId)).toEqual([ownerAlert]);
});

it('reconciles an SOS and a Safe that the push gateway failed to deliver', async () => {
  const ownerSocket = await connectTestSocket(owner);
  vi.spyOn(server.context.push, 'send').mockRejectedValue(new Error('gateway is down'));
  const { status, body: alert } = await sendTestAlert(viewer, planId);
  expect(status).toBe(201);
  expect(await collectAlertEvents(ownerSocket)).toEqual(['alert:sos']);
  await sendSafe(viewer, [alert.id]);
  expect(await collectAlertEvents(ownerSocket)).toEqual(['alert:sos', 'alert:safe']);
});
