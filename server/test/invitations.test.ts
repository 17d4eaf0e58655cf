import { randomUUID } from 'node:crypto';

import { formatPublicId, MAX_MEMBER_COUNT } from '@waypact/core';
import { createTestInvitation, describeOutcome, listTestInvitations } from '@waypact/dev/testing/test-invitations';
import { addTestMember, createTestPlan } from '@waypact/dev/testing/test-plans';
import { startTestServer } from '@waypact/dev/testing/test-server';
import { connectTestSocket } from '@waypact/dev/testing/test-sockets';
import { createTestUser, createTestUsers } from '@waypact/dev/testing/test-users';
import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { profiles } from '../src/db/schema/accounts';
import { invitations, memberships } from '../src/db/schema/plans';
import { expireInvitations } from '../src/services/invitation-states';

let server, owner, invitee, otherUser, plan;

beforeAll(async () => {
  server = await startTestServer();
  otherUser = await createTestUser(server, 'Cleo');
});
afterAll(() => server.close());
beforeEach(async () => {
  [owner, invitee] = await createTestUsers(server, 2);
  plan = await createTestPlan(owner);
});

const getOutcome = async (user, ...request) => describeOutcome(await user.sendRequest(...request));
const inviteById = (role = undefined) => createTestInvitation(owner, plan.id, { publicId: invitee.publicId, role });
const sendInvitation = (body) => getOutcome(owner, 'POST', `/plans/${plan.id}/invitations`, body);
const respondToInvitation = ({ id }, action) => getOutcome(invitee, 'POST', `/invitations/${id}/${action}`);
const redeemToken = (user, token) => user.requestBody('POST', '/invitations/redeem', { token });

async function expectTokenOutcome(token, expectedOutcome) {
  for (const action of ['preview', 'redeem']) {
    expect(await getOutcome(invitee, 'POST', `/invitations/${action}`, { token })).toBe(expectedOutcome);
  }
}

describe('by ID', () => {
  test('defaults to the view role, and shows the invitee only the title and the owner name', async () => {
    const { id, expiresAt } = await inviteById();
    const expectedInvitation = {
      id,
      planId: plan.id,
      fromId: owner.id,
      toId: invitee.id,
      role: 'view',
      state: 'pending',
      expiresAt,
      title: plan.title,
      ownerName: 'Ana',
    };
    expect(await listTestInvitations(invitee)).toEqual([expectedInvitation]);
    expect(await listTestInvitations(owner, plan.id)).toEqual([
      {
        ...expectedInvitation,
        invitee: { userId: invitee.id, publicId: invitee.publicId, displayName: 'Ben', avatarUrl: null },
      },
    ]);
    expect(await listTestInvitations(otherUser)).toEqual([]);
  });

  test('accepts an ID in any letter case, with spaces, a dash or invisible marks', async () => {
    const groupedId = formatPublicId(invitee.publicId);
    const typedIds = [
      groupedId.toLowerCase(),
      ` ${groupedId.replace('-', ' ')}\n`,
      groupedId.replace('-', '\u00A0\u2013\u00A0'),
      `\u200E${groupedId}\u200B`,
    ];
    for (const publicId of typedIds) {
      const { id, toId } = await createTestInvitation(owner, plan.id, { publicId });
      expect(toId).toBe(invitee.id);
      await owner.requestBody('DELETE', `/invitations/${id}`);
    }
  });

  test('returns a distinct error code for an unknown ID, the own ID, a member and a second invitation', async () => {
    await addTestMember(owner, plan.id, otherUser, 'view');
    await inviteById();
    expect(await sendInvitation({ publicId: '00000000' })).toBe('404 user_not_found');
    expect(await sendInvitation({ publicId: owner.publicId })).toBe('409 cannot_invite_self');
    expect(await sendInvitation({ publicId: otherUser.publicId })).toBe('409 already_member');
    expect(await sendInvitation({ publicId: invitee.publicId, role: 'edit' })).toBe('409 already_invited');
  });

  test('refuses the owner role, and creates no QR code for a blank ID', async () => {
    expect(await sendInvitation({ publicId: invitee.publicId, role: 'owner' })).toBe('400 invalid_input');
    expect(await sendInvitation({ publicId: ' - ' })).toBe('400 invalid_input');
    expect(await listTestInvitations(owner, plan.id)).toEqual([]);
  });

  test('creates one of several concurrent invitations', async () => {
    const outcomes = await Promise.all(Array.from({ length: 6 }, () => sendInvitation({ publicId: invitee.publicId })));
    expect(outcomes.sort()).toEqual(['201', ...Array(5).fill('409 already_invited')]);
  });

  test('grants the invited role once, and not again after a removal', async () => {
    const invitation = await inviteById('edit');
    expect(await invitee.requestBody('POST', `/invitations/${invitation.id}/accept`)).toMatchObject({ role: 'edit' });
    expect(await listTestInvitations(owner, plan.id)).toEqual([]);
    await owner.requestBody('DELETE', `/plans/${plan.id}/members/${invitee.id}`);
    expect(await respondToInvitation(invitation, 'accept')).toBe('409 invitation_closed');
  });

  test('closes a declined or revoked invitation, and allows a new one', async () => {
    const declinedInvitation = await inviteById();
    expect(await respondToInvitation(declinedInvitation, 'decline')).toBe('204');
    const revokedInvitation = await inviteById();
    await owner.requestBody('DELETE', `/invitations/${revokedInvitation.id}`);
    expect(await respondToInvitation(declinedInvitation, 'accept')).toBe('409 invitation_closed');
    expect(await respondToInvitation(revokedInvitation, 'accept')).toBe('409 invitation_revoked');
    expect(await listTestInvitations(invitee)).toEqual([]);
  });

  test('expires after 7 days without the expiry job, and allows a new one', async () => {
    const invitation = await inviteById();
    server.clock.advanceTime(millisecondsInWeek - millisecondsInMinute);
    expect(await listTestInvitations(invitee)).toHaveLength(1);
    server.clock.advanceTime(millisecondsInMinute);
    expect(await listTestInvitations(invitee)).toEqual([]);
    expect(await listTestInvitations(owner, plan.id)).toEqual([]);
    expect(await respondToInvitation(invitation, 'accept')).toBe('409 invitation_expired');
    expect(await sendInvitation({ publicId: invitee.publicId })).toBe('201');
  });

  test('emits invitation:updated to the owner and the invitee only', async () => {
    const sockets = await Promise.all([owner, invitee, otherUser].map(connectTestSocket));
    onTestFinished(() => sockets.forEach(({ socket }) => socket.close()));
    const { id } = await inviteById();
    await owner.requestBody('DELETE', `/invitations/${id}`);
    await Promise.all(sockets.map((socket) => socket.waitForEmittedEvents()));
    // The reconciliation poll may repeat an event.
    const payloads = sockets.map((socket) => socket.getPayloads('invitation:updated').slice(0, 2));
    const expectedPayloads = [{ invitationId: id }, { invitationId: id }];
    expect(payloads).toEqual([expectedPayloads, expectedPayloads, []]);
  });

  test('pages an inbox of more than 200 invitations with the same expiry', async () => {
    const plans = await Promise.all(Array.from({ length: 201 }, () => createTestPlan(owner, { checkpoints: [] })));
    const expiresAt = new Date(server.clock.getTime().valueOf() + millisecondsInWeek);
    await server.context.db
      .insert(invitations)
      .values(plans.map(({ id }) => ({ planId: id, fromId: owner.id, toId: invitee.id, role: 'view', expiresAt })));
    const firstPage = await invitee.requestBody('GET', '/invitations');
    const lastPage = await invitee.requestBody('GET', `/invitations?cursor=${firstPage.nextCursor}`);
    expect(lastPage).toEqual({ items: [expect.anything()] });
    expect(new Set([...firstPage.items, ...lastPage.items].map(({ planId }) => planId)).size).toBe(201);
  });

  test('limits a sender to 120 invitations per hour, counting unknown IDs', async () => {
    for (let index = 0; index < 120; index += 1) {
      expect(await sendInvitation({ publicId: '00000000' })).toBe('404 user_not_found');
    }
    expect(await sendInvitation({ publicId: invitee.publicId })).toBe('429 rate_limited');
  });
});

describe('by QR code', () => {
  test('previews only the title, the owner name and the role, without joining', async () => {
    const { token } = await createTestInvitation(owner, plan.id, { role: 'edit' });
    expect(Buffer.from(token, 'base64url')).toHaveLength(24);
    expect(await invitee.requestBody('POST', '/invitations/preview', { token })).toEqual({
      title: plan.title,
      ownerName: 'Ana',
      role: 'edit',
    });
    expect(await getOutcome(invitee, 'GET', `/plans/${plan.id}`)).toBe('404 not_found');
  });

  test('admits a whole group with one token, each user once', async () => {
    const { token } = await createTestInvitation(owner, plan.id, { role: 'edit' });
    await Promise.all([invitee, invitee, otherUser].map((user) => redeemToken(user, token)));
    const { members } = await owner.requestBody('GET', `/plans/${plan.id}`);
    expect(members.map(({ role }) => role).sort()).toEqual(['edit', 'edit', 'owner']);
    expect(await listTestInvitations(owner, plan.id)).toMatchObject([{ token, state: 'pending' }]);
  });

  test("never changes an existing member's role", async () => {
    await addTestMember(owner, plan.id, invitee, 'view');
    await addTestMember(owner, plan.id, otherUser, 'edit');
    for (const role of ['edit', 'view'] as const) {
      const { token } = await createTestInvitation(owner, plan.id, { role });
      const plans = await Promise.all([owner, otherUser, invitee].map((user) => redeemToken(user, token)));
      expect(plans.map((redeemedPlan) => redeemedPlan.role)).toEqual(['owner', 'edit', 'view']);
      const { membership } = await invitee.requestBody('POST', '/invitations/preview', { token });
      expect(membership).toEqual({ planId: plan.id, role: 'view' });
    }
  });

  test("closes the joining user's pending invitation by ID", async () => {
    const invitation = await inviteById('edit');
    await redeemToken(invitee, (await createTestInvitation(owner, plan.id)).token);
    expect(await listTestInvitations(invitee)).toEqual([]);
    expect(await respondToInvitation(invitation, 'accept')).toBe('409 invitation_closed');
  });

  test('distinguishes unknown, revoked and expired tokens', async () => {
    const revokedInvitation = await createTestInvitation(owner, plan.id);
    const expiredInvitation = await createTestInvitation(owner, plan.id);
    await owner.requestBody('DELETE', `/invitations/${revokedInvitation.id}`);
    server.clock.advanceTime(millisecondsInWeek);
    await expectTokenOutcome(expiredInvitation.token, '409 invitation_expired');
    await expireInvitations(server.context);
    await expectTokenOutcome(expiredInvitation.token, '409 invitation_expired');
    await expectTokenOutcome(revokedInvitation.token, '409 invitation_revoked');
    await expectTokenOutcome('WIFI:S:Lake hut;;', '404 invitation_not_found');
  });

  test('cannot be accepted or declined by its invitation ID', async () => {
    const invitation = await createTestInvitation(owner, plan.id);
    expect(await respondToInvitation(invitation, 'accept')).toBe('404 invitation_not_found');
    expect(await respondToInvitation(invitation, 'decline')).toBe('404 invitation_not_found');
  });
});

describe('plan state', () => {
  test('admits one of two concurrent users to the last free membership', async () => {
    const { token } = await createTestInvitation(owner, plan.id);
    const { db, clock } = server.context;
    const createdAt = clock.getTime();
    const userIds = Array.from({ length: MAX_MEMBER_COUNT - 2 }, () => randomUUID());
    await db
      .insert(profiles)
      .values(userIds.map((id) => ({ id, publicId: id.slice(0, 8), email: id, displayName: 'Member', createdAt })));
    await db.insert(memberships).values(
      userIds.map((userId) => ({
        planId: plan.id,
        userId,
        grantedRole: 'view',
        joinedAt: createdAt,
        joinedVersion: 1,
      })),
    );
    const outcomes = await Promise.all(
      [invitee, otherUser].map((user) => getOutcome(user, 'POST', '/invitations/redeem', { token })),
    );
    expect(outcomes.sort()).toEqual(['200', '409 member_limit_reached']);
    expect(await sendInvitation({})).toBe('409 member_limit_reached');
  });

  test('ending the trip expires its invitations and refuses new ones', async () => {
    await inviteById();
    const { token } = await createTestInvitation(owner, plan.id);
    await owner.requestBody('POST', `/plans/${plan.id}/start`, { lat: 47, lon: 9 });
    await owner.requestBody('POST', `/plans/${plan.id}/end`);
    expect(await listTestInvitations(invitee)).toEqual([]);
    await expectTokenOutcome(token, '409 invitation_expired');
    expect(await sendInvitation({})).toBe('409 plan_ended');
  });

  test('deleting the plan deletes its invitations', async () => {
    await inviteById();
    const { token } = await createTestInvitation(owner, plan.id);
    await owner.requestBody('DELETE', `/plans/${plan.id}`);
    expect(await listTestInvitations(invitee)).toEqual([]);
    await expectTokenOutcome(token, '404 invitation_not_found');
  });
});
