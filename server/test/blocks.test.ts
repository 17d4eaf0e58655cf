import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { listTestAlerts, sendTestAlert, startTestTrip } from '@waypact/dev/testing/test-group-trips';
import { createTestInvitation, describeOutcome, listTestInvitations } from '@waypact/dev/testing/test-invitations';
import { createTestPlan } from '@waypact/dev/testing/test-plans';
import { startTestServer } from '@waypact/dev/testing/test-server';
import { connectTestSocket } from '@waypact/dev/testing/test-sockets';
import { createTestUser, createTestUsers } from '@waypact/dev/testing/test-users';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { reconcileSockets } from '../src/realtime/reconciliation';

let server, blocker, sender, plan;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  [blocker, sender] = await createTestUsers(server, 2);
  plan = await createTestPlan(sender);
});

const blockSender = () => blocker.requestBody('PUT', `/blocks/${sender.id}`);
const unblockSender = () => blocker.requestBody('DELETE', `/blocks/${sender.id}`);
const inviteBlocker = (planId = plan.id) => createTestInvitation(sender, planId, { publicId: blocker.publicId });

test('lists a block once, for the blocker only, until it is removed', async () => {
  await blockSender();
  await blockSender();
  expect(await blocker.requestBody('GET', '/blocks')).toEqual({
    items: [{ userId: sender.id, publicId: sender.publicId, displayName: 'Ben', avatarUrl: null }],
  });
  expect(await blocker.requestBody('GET', '/account')).toMatchObject({ blockedIds: [sender.id] });
  expect(await sender.requestBody('GET', '/blocks')).toEqual({ items: [] });
  await unblockSender();
  expect(await blocker.requestBody('GET', '/blocks')).toEqual({ items: [] });
});

test('refuses to block the own or an unknown user ID', async () => {
  expect(describeOutcome(await blocker.sendRequest('PUT', `/blocks/${blocker.id}`))).toBe('400 invalid_input');
  expect(describeOutcome(await blocker.sendRequest('PUT', `/blocks/${randomUUID()}`))).toBe('404 user_not_found');
});

test("declines the blocked user's pending invitations, and no one else's", async () => {
  const otherOwner = await createTestUser(server);
  const otherPlan = await createTestPlan(otherOwner);
  await createTestInvitation(otherOwner, otherPlan.id, { publicId: blocker.publicId });
  await inviteBlocker();
  await inviteBlocker((await createTestPlan(sender)).id);
  await blockSender();
  expect(await listTestInvitations(blocker)).toMatchObject([{ planId: otherPlan.id }]);
  expect(await listTestInvitations(sender, plan.id)).toEqual([]);
});

test('shows the sender an ordinary pending invitation', async () => {
  const ordinaryInvitation = await inviteBlocker();
  await blockSender();
  const droppedInvitation = await inviteBlocker();
  expect(droppedInvitation).toEqual({ ...ordinaryInvitation, id: expect.any(String), expiresAt: expect.any(String) });
  await blockSender();
  expect(await listTestInvitations(sender, plan.id)).toEqual([droppedInvitation]);
  await expect(inviteBlocker()).rejects.toThrow('already_invited');
});

test('never delivers a dropped invitation, even after unblocking', async () => {
  await blockSender();
  const testSocket = await connectTestSocket(blocker);
  const { id } = await inviteBlocker();
  await unblockSender();
  await reconcileSockets(server.context.realtime, server.context.db);
  expect(await listTestInvitations(blocker)).toEqual([]);
  expect((await blocker.sendRequest('POST', `/invitations/${id}/accept`)).status).toBe(404);
  await sender.requestBody('DELETE', `/invitations/${id}`);
  await testSocket.waitForEmittedEvents();
  expect(testSocket.getPayloads('invitation:updated')).toEqual([]);

  const newInvitation = await inviteBlocker();
  expect(await listTestInvitations(blocker)).toMatchObject([{ id: newInvitation.id }]);
});

test('leaves the inbox empty when a block and an invitation are concurrent', async () => {
  for (let index = 0; index < 15; index += 1) {
    const [{ id }] = await Promise.all([inviteBlocker(), delay(index).then(blockSender)]);
    expect(await listTestInvitations(blocker)).toEqual([]);
    await Promise.all([sender.requestBody('DELETE', `/invitations/${id}`), unblockSender()]);
  }
});

test("answers a blocked user's use of the owner's QR code as an unknown token", async () => {
  const { token } = await createTestInvitation(blocker, (await createTestPlan(blocker)).id);
  await blockSender();
  for (const path of ['/invitations/preview', '/invitations/redeem']) {
    const { body: expectedBody } = await sender.sendRequest('POST', path, { token: 'x'.repeat(32) });
    expect(await sender.sendRequest('POST', path, { token })).toMatchObject({ status: 404, body: expectedBody });
  }
  await unblockSender();
  expect((await sender.sendRequest('POST', '/invitations/redeem', { token })).status).toBe(200);
});

test("delivers a blocked member's SOS", async () => {
  const { id: planId } = await startTestTrip(blocker, [sender]);
  await blockSender();
  const testSocket = await connectTestSocket(blocker);
  const { body: alert } = await sendTestAlert(sender, planId);
  expect(await testSocket.waitForEvent('alert:sos')).toMatchObject({ id: alert.id });
  expect(await listTestAlerts(blocker, planId)).toMatchObject([{ id: alert.id }]);
});
