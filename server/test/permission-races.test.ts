import { setTimeout as delay } from 'node:timers/promises';

import { countBlockedQueries } from '@waypact/dev/testing/database-rows';
import { createTestInvitation, describeOutcome, listTestInvitations } from '@waypact/dev/testing/test-invitations';
import { addTestMember, createTestPlan, saveTestPlan } from '@waypact/dev/testing/test-plans';
import { startTestServer } from '@waypact/dev/testing/test-server';
import { TestSocket } from '@waypact/dev/testing/test-sockets';
import { createTestUsers } from '@waypact/dev/testing/test-users';
import { millisecondsInWeek } from 'date-fns/constants';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

let server, owner, editor, otherUser, plan;

beforeAll(async () => {
  server = await startTestServer();
  [owner, editor, otherUser] = await createTestUsers(server, 3);
});
afterAll(() => server.close());
beforeEach(async () => {
  const joinedPlan = await addTestMember(owner, (await createTestPlan(owner)).id, editor, 'edit');
  // A first save puts the editor's role in the server's snapshot cache.
  plan = (await saveTestPlan(editor, joinedPlan)).body;
});

/** Holds a row lock until every request waits for a lock, so that all are in flight and proceed in the given order. */
async function raceRequests(requests, lockedRows = 'plans where id = $1') {
  const client = await server.context.db.$client.connect();
  const responses = [];
  try {
    await client.query('begin');
    await client.query(`select from ${lockedRows} for no key update`, [plan.id]);
    for (const sendRequest of requests) {
      responses.push(sendRequest());
      await expect.poll(() => countBlockedQueries(server.context.db)).toBe(responses.length);
    }
  } finally {
    await client.query('rollback');
    client.release();
  }
  return (await Promise.all(responses)).map(describeOutcome);
}

const fetchPlan = () => owner.requestBody('GET', `/plans/${plan.id}`);
const removeEditor = () => owner.sendRequest('DELETE', `/plans/${plan.id}/members/${editor.id}`);
const transferPlan = ({ id }) => owner.sendRequest('POST', `/plans/${plan.id}/transfer`, { userId: id });
const inviteOtherUser = () =>
  owner.sendRequest('POST', `/plans/${plan.id}/invitations`, { publicId: otherUser.publicId });

describe('a save against a demotion', () => {
  const savePlan = () => saveTestPlan(editor, plan, { checkpoints: [] });
  const demoteEditor = () => owner.sendRequest('PATCH', `/plans/${plan.id}/members/${editor.id}`, { role: 'view' });

  test('refuses the save when the demotion commits first', async () => {
    expect(await raceRequests([demoteEditor, savePlan])).toEqual(['200', '403 forbidden']);
    expect(await fetchPlan()).toMatchObject({ version: plan.version, checkpoints: plan.checkpoints });
  });

  test('keeps the save when it commits first', async () => {
    expect(await raceRequests([savePlan, demoteEditor])).toEqual(['200', '200']);
    expect(await fetchPlan()).toMatchObject({ version: plan.version + 1, checkpoints: [] });
  });
});

describe('an acceptance against a revocation', () => {
  let invitation;
  const acceptInvitation = () => otherUser.sendRequest('POST', `/invitations/${invitation.id}/accept`);
  const revokeInvitation = () => owner.sendRequest('DELETE', `/invitations/${invitation.id}`);
  beforeEach(async () => {
    invitation = (await inviteOtherUser()).body;
  });

  test('adds no member when the revocation commits first', async () => {
    expect(await raceRequests([revokeInvitation, acceptInvitation])).toEqual(['204', '409 invitation_revoked']);
    expect((await fetchPlan()).members).toHaveLength(2);
  });

  test('fails the revocation when the acceptance commits first', async () => {
    expect(await raceRequests([acceptInvitation, revokeInvitation])).toEqual(['200', '409 invitation_closed']);
    expect((await fetchPlan()).members).toHaveLength(3);
  });
});

test('commits the first of two concurrent transfers', async () => {
  await addTestMember(owner, plan.id, otherUser, 'view');
  const outcomes = await raceRequests([() => transferPlan(editor), () => transferPlan(otherUser)]);
  expect(outcomes).toEqual(['200', '403 forbidden']);
  expect((await fetchPlan()).members.filter(({ role }) => role === 'owner')).toMatchObject([{ userId: editor.id }]);
});

test('refuses an invitation that waited for a transfer', async () => {
  expect(await raceRequests([() => transferPlan(editor), inviteOtherUser])).toEqual(['200', '403 forbidden']);
  expect(await listTestInvitations(editor, plan.id)).toEqual([]);
});

test('refuses a QR redemption that waited for the removal of the same user', async () => {
  const { token } = await createTestInvitation(owner, plan.id);
  const redeemToken = () => editor.sendRequest('POST', '/invitations/redeem', { token });
  expect(await raceRequests([removeEditor, redeemToken])).toEqual(['204', '409 invitation_revoked']);
});

test('delivers no later save to a socket that connects during a removal', async () => {
  for (let offsetMs = -10; offsetMs < 10; offsetMs += 1) {
    const [testSocket] = await Promise.all([
      delay(Math.max(offsetMs, 0)).then(() => new TestSocket(editor)),
      delay(Math.max(-offsetMs, 0)).then(removeEditor),
    ]);
    plan = (await saveTestPlan(owner, plan)).body;
    const { plans } = await testSocket.waitForEvent('sync:state');
    const announcedPlan = plans.find(({ planId }) => planId === plan.id);
    if (announcedPlan) await testSocket.waitForEvent('plan:removed');
    await testSocket.waitForEmittedEvents();
    testSocket.socket.close();
    expect(announcedPlan?.version).not.toBe(plan.version);
    expect(testSocket.getPayloads('plan:updated')).toEqual([]);
    await addTestMember(owner, plan.id, editor, 'edit');
  }
});

test('does not deadlock when a block races the replacement of an expired invitation', async () => {
  await inviteOtherUser();
  server.clock.advanceTime(millisecondsInWeek);
  const blockOwner = () => otherUser.sendRequest('PUT', `/blocks/${owner.id}`);
  expect(await raceRequests([inviteOtherUser, blockOwner], 'invitations where plan_id = $1')).toEqual(['201', '204']);
  expect(await listTestInvitations(otherUser)).toEqual([]);
  await otherUser.requestBody('DELETE', `/blocks/${owner.id}`);
});
