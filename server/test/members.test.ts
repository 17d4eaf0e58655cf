import { createTestInvitation, describeOutcome, listTestInvitations } from '@waypact/dev/testing/test-invitations';
import { addTestMember, createTestPlan, saveTestPlan } from '@waypact/dev/testing/test-plans';
import { startTestServer } from '@waypact/dev/testing/test-server';
import { connectTestSocket } from '@waypact/dev/testing/test-sockets';
import { createTestUser } from '@waypact/dev/testing/test-users';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

let server, owner, editor, viewer, invitee, plan, qrInvitation, idInvitation;

beforeAll(async () => {
  server = await startTestServer();
  [owner, editor, viewer, invitee] = await Promise.all(
    ['owner', 'editor', 'viewer', 'invitee'].map((displayName) => createTestUser(server, displayName)),
  );
});
afterAll(() => server.close());
beforeEach(async () => {
  const { id } = await createTestPlan(owner);
  await addTestMember(owner, id, editor, 'edit');
  plan = await addTestMember(owner, id, viewer, 'view');
  qrInvitation = await createTestInvitation(owner, id, { role: 'edit' });
  idInvitation = await createTestInvitation(owner, id, { publicId: invitee.publicId });
});

const changeRole = ({ id }, role) => owner.sendRequest('PATCH', `/plans/${plan.id}/members/${id}`, { role });
const removeMember = (caller, { id }) => caller.sendRequest('DELETE', `/plans/${plan.id}/members/${id}`);
const transferPlan = (caller, { id }) => caller.sendRequest('POST', `/plans/${plan.id}/transfer`, { userId: id });
const redeemQrCode = (user) => user.sendRequest('POST', '/invitations/redeem', { token: qrInvitation.token });
const getRoles = ({ members }) => Object.fromEntries(members.map(({ displayName, role }) => [displayName, role]));

test('a promotion applies to the next save, emits plan:state and keeps the QR codes', async () => {
  const socket = await connectTestSocket(viewer);
  expect((await changeRole(viewer, 'edit')).body).toMatchObject({ userId: viewer.id, role: 'edit', revokedQrCount: 0 });
  await socket.waitForEvent(
    'plan:state',
    ({ planId, stateVersion }) => planId === plan.id && stateVersion === plan.stateVersion + 1,
  );
  expect((await saveTestPlan(viewer, plan)).status).toBe(200);
  expect(await listTestInvitations(owner, plan.id)).toHaveLength(2);
});

test('a demotion revokes the QR codes, so that leaving and rejoining cannot restore the role', async () => {
  expect((await changeRole(editor, 'view')).body).toMatchObject({ role: 'view', revokedQrCount: 1 });
  expect((await saveTestPlan(editor, plan)).status).toBe(403);
  await removeMember(editor, editor);
  expect(describeOutcome(await redeemQrCode(editor))).toBe('409 invitation_revoked');
  expect(await listTestInvitations(owner, plan.id)).toEqual([idInvitation]);
});

test('setting the current role changes nothing', async () => {
  expect((await changeRole(viewer, 'view')).body).toMatchObject({ role: 'view', revokedQrCount: 0 });
  expect(await viewer.requestBody('GET', `/plans/${plan.id}`)).toEqual(plan);
});

test('a removal emits plan:removed to each session, ends delivery and revokes the QR codes', async () => {
  const sockets = [
    await connectTestSocket(editor),
    await connectTestSocket(await createTestUser(server, 'editor', editor.email)),
  ];
  expect((await removeMember(owner, editor)).status).toBe(204);
  expect((await saveTestPlan(owner, plan)).status).toBe(200);
  for (const testSocket of sockets) {
    await testSocket.waitForEmittedEvents();
    expect(testSocket.getPayloads('plan:removed')).toEqual([{ planId: plan.id }]);
    expect(testSocket.getPayloads('plan:updated')).toEqual([]);
  }
  expect(describeOutcome(await redeemQrCode(editor))).toBe('409 invitation_revoked');
  expect(await listTestInvitations(owner, plan.id)).toEqual([idInvitation]);
});

test('a removed member who is invited again gets the new role and later saves', async () => {
  const socket = await connectTestSocket(editor);
  await removeMember(owner, editor);
  expect(await addTestMember(owner, plan.id, editor, 'view')).toMatchObject({ role: 'view' });
  await saveTestPlan(owner, plan);
  expect(await socket.waitForEvent('plan:updated')).toMatchObject({ planId: plan.id, version: 2 });
});

test('leaving keeps the QR codes', async () => {
  expect((await removeMember(viewer, viewer)).status).toBe(204);
  expect(getRoles(await owner.requestBody('GET', `/plans/${plan.id}`))).toEqual({ owner: 'owner', editor: 'edit' });
  expect(await listTestInvitations(owner, plan.id)).toHaveLength(2);
});

test('refuses to target the owner or a non-member, and to grant the owner role', async () => {
  for (const [target, expectedOutcome] of [
    [owner, '409 owner_must_transfer'],
    [invitee, '404 user_not_found'],
  ]) {
    expect(describeOutcome(await changeRole(target, 'view'))).toBe(expectedOutcome);
    expect(describeOutcome(await removeMember(owner, target))).toBe(expectedOutcome);
    expect(describeOutcome(await transferPlan(owner, target))).toBe(expectedOutcome);
  }
  expect(describeOutcome(await changeRole(editor, 'owner'))).toBe('400 invalid_input');
  expect(await viewer.requestBody('GET', `/plans/${plan.id}`)).toEqual(plan);
});

test('a transfer makes the former owner an editor who can leave, and revokes their invitations', async () => {
  const { body } = await transferPlan(owner, viewer);
  expect(body).toMatchObject({ ownerId: viewer.id, role: 'edit' });
  expect(getRoles(body)).toEqual({ owner: 'edit', editor: 'edit', viewer: 'owner' });
  expect(await listTestInvitations(viewer, plan.id)).toEqual([]);
  expect(describeOutcome(await redeemQrCode(invitee))).toBe('409 invitation_revoked');
  expect((await removeMember(owner, editor)).status).toBe(403);
  expect((await removeMember(owner, owner)).status).toBe(204);
  expect(getRoles((await transferPlan(viewer, editor)).body)).toEqual({ editor: 'owner', viewer: 'edit' });
});

test('the database refuses a plan without an owner and a second owner', async () => {
  const runQuery = (text, { id }) => server.context.db.$client.query(text, [plan.id, id]);
  const condition = 'where plan_id = $1 and user_id = $2';
  await expect(runQuery(`delete from memberships ${condition}`, owner)).rejects.toThrow('plans_owner_membership_fk');
  await expect(runQuery('update plans set owner_id = $2 where id = $1', invitee)).rejects.toThrow(
    'plans_owner_membership_fk',
  );
  await expect(runQuery(`update memberships set granted_role = 'owner' ${condition}`, editor)).rejects.toThrow(
    'memberships_granted_role_check',
  );
});

test("signing out closes that session's sockets only", async () => {
  const secondSession = await createTestUser(server, 'viewer', viewer.email);
  const [remainingSocket, closedSocket] = [await connectTestSocket(viewer), await connectTestSocket(secondSession)];
  await secondSession.requestBody('POST', '/auth/logout');
  await saveTestPlan(owner, plan);
  await remainingSocket.waitForEvent('plan:updated');
  await expect.poll(() => closedSocket.socket.connected).toBe(false);
  expect(closedSocket.getPayloads('plan:updated')).toEqual([]);
});
