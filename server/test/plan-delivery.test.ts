import { randomUUID } from 'node:crypto';

import { applyPlanDiff } from '@waypact/core';
import { addTestMember, createCheckpoint, createTestPlan, saveTestPlan } from '@waypact/dev/testing/test-plans';
import { startTestServer } from '@waypact/dev/testing/test-server';
import { connectTestSocket } from '@waypact/dev/testing/test-sockets';
import { createTestUser, createTestUsers } from '@waypact/dev/testing/test-users';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { savePlan } from '../src/services/plan-saves';

let server, owner, viewer, plan;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  [owner, viewer] = await createTestUsers(server, 2);
  plan = await createTestPlan(owner);
  await addTestMember(owner, plan.id, viewer, 'view');
});

test('sends sync:state with the counters of each plan on connect', async () => {
  const { body } = await saveTestPlan(owner, plan);
  expect((await connectTestSocket(viewer)).getPayloads('sync:state')).toEqual([
    { plans: [{ planId: plan.id, version: 2, stateVersion: body.stateVersion }] },
  ]);
});

test("delivers a diff to members and the author's other sessions, and nothing to a non-member", async () => {
  const [ownerSession, nonMember] = [await createTestUser(server, 'Ana', owner.email), await createTestUser(server)];
  const [nonMemberSocket, ...memberSockets] = await Promise.all(
    [nonMember, viewer, ownerSession].map(connectTestSocket),
  );
  const checkpoints = [createCheckpoint({ name: 'Pier' }), ...plan.checkpoints];
  await saveTestPlan(owner, plan, { checkpoints });

  for (const socket of memberSockets) {
    const { version, change } = await socket.waitForEvent('plan:updated');
    expect([version, change.updatedBy]).toEqual([2, owner.id]);
    expect(applyPlanDiff(plan, change.diff).checkpoints).toEqual(checkpoints);
  }
  await nonMemberSocket.waitForEmittedEvents();
  expect(JSON.stringify(nonMemberSocket.events)).not.toContain(plan.id);
});

test('delivers the events of a plan that was joined after connecting, until its deletion', async () => {
  const viewerSocket = await connectTestSocket(viewer);
  const laterPlan = await createTestPlan(owner);
  await addTestMember(owner, laterPlan.id, viewer, 'view');
  await saveTestPlan(owner, laterPlan);
  await owner.requestBody('DELETE', `/plans/${laterPlan.id}`);
  expect(await viewerSocket.waitForEvent('plan:updated')).toMatchObject({ planId: laterPlan.id, version: 2 });
  expect(await viewerSocket.waitForEvent('plan:removed')).toEqual({ planId: laterPlan.id });
});

test('saves through plan:save once per saveId, and not after the session has ended', async () => {
  const { socket } = await connectTestSocket(owner);
  const request = { planId: plan.id, saveId: randomUUID(), version: 1, diff: { title: 'Renamed' } };
  expect(await socket.emitWithAck('plan:save', request)).toEqual({ ok: true, version: 2 });
  expect(await socket.emitWithAck('plan:save', request)).toEqual({ ok: true, version: 2 });

  // Until the next poll, a socket outlives a session that was ended through another process.
  const caller = { planId: plan.id, userId: owner.id, sessionId: randomUUID() };
  await expect(savePlan(server.context, caller, { saveId: randomUUID(), version: 2, diff: {} })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('publishes a receipt, never lowers it, and refuses one for a future version', async () => {
  const [ownerSocket, { socket }] = await Promise.all([owner, viewer].map(connectTestSocket));
  await saveTestPlan(owner, plan);
  for (const version of [2, 1]) await socket.emitWithAck('plan:received', { planId: plan.id, version });
  const { error } = await socket.emitWithAck('plan:received', { planId: plan.id, version: 3 });
  expect(error.code).toBe('invalid_input');

  await ownerSocket.waitForEvent('plan:receipts', ({ deliveredVersions }) => deliveredVersions[viewer.id] === 2);
  const { members } = await owner.requestBody('GET', `/plans/${plan.id}`);
  expect(members.map(({ deliveredVersion }) => deliveredVersion)).toEqual([0, 2]);
});
