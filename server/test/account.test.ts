import { randomUUID } from 'node:crypto';

import { parseGpx } from '@waypact/core';
import { findTablesContaining } from '@waypact/dev/testing/database-rows';
import { sendTestAlert, sendTestPosition, startTestTrip } from '@waypact/dev/testing/test-group-trips';
import { uploadLandscapePhoto } from '@waypact/dev/testing/test-images';
import { addTestMember, createCheckpoint, createTestPlan, saveTestPlan } from '@waypact/dev/testing/test-plans';
import { startTestServer, type TestServer } from '@waypact/dev/testing/test-server';
import { connectTestSocket } from '@waypact/dev/testing/test-sockets';
import { createTestTrip } from '@waypact/dev/testing/test-trips';
import { createTestUser, createTestUsers } from '@waypact/dev/testing/test-users';
import { strFromU8, unzipSync } from 'fflate';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { SoftwareAuthenticator } from './support/software-authenticator';
import { uploadTestAvatar } from './support/uploads';

const MARKUP = '../<script>"a" & b</script>';
const MEMBER_LOCATION = { lat: 46.123456, lon: 8.654321 };

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** Gives `user` data of every kind, in a plan of their own and in a member's. */
async function createPopulatedAccount() {
  const [user, member, nonMember] = await createTestUsers(server, 3);
  const ownPlan = await startTestTrip(user, [member], { title: MARKUP });
  const { token: qrToken } = await user.requestBody('POST', `/plans/${ownPlan.id}/invitations`, { role: 'view' });

  const memberPlan = await createTestPlan(member);
  await addTestMember(member, memberPlan.id, user, 'edit');
  const photoKeys = [
    await uploadLandscapePhoto(user, memberPlan.id),
    await uploadLandscapePhoto(member, memberPlan.id),
  ];
  await saveTestPlan(user, memberPlan, { checkpoints: [createCheckpoint({ photoKeys })] });
  await member.requestBody('POST', `/plans/${memberPlan.id}/start`, MEMBER_LOCATION);
  await sendTestPosition(user, memberPlan.id);
  await sendTestPosition(member, memberPlan.id, MEMBER_LOCATION);
  await sendTestAlert(user, memberPlan.id);
  const memberAlert = (await sendTestAlert(member, memberPlan.id, MEMBER_LOCATION)).body;
  await user.requestBody('PUT', `/plans/${memberPlan.id}/alerts/${memberAlert.id}/ack`);

  const nonMemberPlan = await createTestPlan(nonMember);
  const invitationsPath = `/plans/${nonMemberPlan.id}/invitations`;
  await user.requestBody('PUT', `/blocks/${nonMember.id}`);
  await nonMember.requestBody('POST', invitationsPath, { role: 'view', publicId: user.publicId });
  await nonMember.requestBody('PUT', `/blocks/${user.id}`);

  await createTestTrip(user, { name: MARKUP });
  await createTestTrip(user, { name: MARKUP });
  const avatarUrl = await uploadTestAvatar(user);
  const options = await user.requestBody('POST', '/passkeys/options');
  const credential = new SoftwareAuthenticator(server.origin).createCredential(options);
  await user.requestBody('POST', '/passkeys', { name: 'Phone', credential });
  await user.requestBody('POST', '/passkeys/options');
  for (const [reporter, targetType, targetId] of [
    [user, 'plan', memberPlan.id],
    [member, 'plan', ownPlan.id],
    [member, 'profile', user.id],
    [member, 'photo', photoKeys[0]],
  ]) {
    await reporter.requestBody('POST', '/reports', { targetType, targetId, reason: 'other', text: user.email });
  }
  return { user, member, nonMember, ownPlan, memberPlan, photoKeys, qrToken, avatarUrl, invitationsPath };
}

describe('avatar', () => {
  it('is a square without metadata, reaches plan members, and loses its URL when replaced or removed', async () => {
    const [user, member] = await createTestUsers(server, 2);
    const plan = await addTestMember(user, (await createTestPlan(user)).id, member, 'view');
    const socket = await connectTestSocket(member);
    const firstUrl = await uploadTestAvatar(user);
    await socket.waitForEvent('plan:state');
    expect((await member.requestBody('GET', `/plans/${plan.id}`)).members[0].avatarUrl).toBe(firstUrl);
    const { width, height, exif } = await sharp(await (await fetch(server.origin + firstUrl)).arrayBuffer()).metadata();
    expect({ width, height, exif }).toEqual({ width: 256, height: 256, exif: undefined });

    const secondUrl = await uploadTestAvatar(user);
    expect((await fetch(server.origin + firstUrl)).status).toBe(404);
    expect((await user.requestBody('DELETE', '/account/avatar')).avatarUrl).toBeNull();
    expect((await fetch(server.origin + secondUrl)).status).toBe(404);
  });
});

describe('export', () => {
  it("holds the user's data, and nobody else's position, address or photo", async () => {
    const { user, member, nonMember, ownPlan, photoKeys, qrToken } = await createPopulatedAccount();
    const { headers, body } = await user.sendRequest('GET', '/account/export');
    expect(headers.get('transfer-encoding')).toBe('chunked');
    const files = unzipSync(body);
    const readJson = (filePath: string) => JSON.parse(strFromU8(files[filePath]));
    const listDirectory = (name: string) => Object.keys(files).filter((filePath) => filePath.startsWith(`${name}/`));

    expect(readJson('profile.json')).toMatchObject({ id: user.id, email: user.email, displayName: 'Ana' });
    expect(readJson(`plans/${ownPlan.id}.json`).title).toBe(MARKUP);
    expect(
      readJson('memberships.json')
        .map(({ role }) => role)
        .sort(),
    ).toEqual(['edit', 'owner']);
    expect(
      readJson('invitations.json')
        .map(({ fromId }) => fromId)
        .sort(),
    ).toEqual([user.id, user.id, member.id].sort());
    for (const name of ['blocks', 'reports', 'passkeys', 'alerts', 'positions']) {
      expect(readJson(`${name}.json`), name).toHaveLength(1);
    }
    expect(listDirectory('photos')).toEqual([`photos/${photoKeys[0]}.jpg`]);
    expect(listDirectory('trips').map((filePath) => parseGpx(files[filePath]).name)).toEqual([MARKUP, MARKUP]);
    expect(listDirectory('trips').map((filePath) => filePath.split('/').length)).toEqual([2, 2]);

    const archiveText = Object.values(files)
      .map((bytes) => strFromU8(bytes))
      .join();
    for (const secret of [member.email, nonMember.email, qrToken, ...Object.values(MEMBER_LOCATION)]) {
      expect(archiveText).not.toContain(String(secret));
    }
  });
});

describe('deletion', () => {
  it("leaves the user's ID and address in no table", async () => {
    const { user, avatarUrl } = await createPopulatedAccount();
    const { db } = server.context;
    expect((await findTablesContaining(db, user.id)).length).toBeGreaterThanOrEqual(18);
    expect((await user.sendRequest('DELETE', '/account')).status).toBe(204);
    for (const text of [user.id, user.email, user.publicId]) expect(await findTablesContaining(db, text)).toEqual([]);
    expect((await fetch(server.origin + avatarUrl)).status).toBe(404);
  });

  it("ends sessions and owned plans at once, and leaves other people's plans editable", async () => {
    const { user, member, nonMember, ownPlan, memberPlan, invitationsPath } = await createPopulatedAccount();
    const otherDevice = await createTestUser(server, 'Ana', user.email);
    const [userSocket, memberSocket] = await Promise.all([connectTestSocket(otherDevice), connectTestSocket(member)]);
    await user.requestBody('DELETE', '/account');

    await expect.poll(() => userSocket.socket.connected).toBe(false);
    expect(await otherDevice.sendRequest('GET', '/account')).toMatchObject({
      status: 401,
      body: { error: { code: 'account_deleted' } },
    });
    expect(await memberSocket.waitForEvent('trip:ended')).toEqual({ planId: ownPlan.id });
    expect(await memberSocket.waitForEvent('plan:removed')).toEqual({ planId: ownPlan.id });
    const invitation = await nonMember.sendRequest('POST', invitationsPath, { role: 'view', publicId: user.publicId });
    expect(invitation.body.error.code).toBe('user_not_found');

    const plan = await member.requestBody('GET', `/plans/${memberPlan.id}`);
    expect(plan).toMatchObject({ updatedBy: null, members: [{ userId: member.id }] });
    expect((await saveTestPlan(member, plan, { title: 'Renamed' })).status).toBe(200);

    const newUser = await createTestUser(server, 'Ana', user.email);
    expect(newUser.id).not.toBe(user.id);
    expect((await newUser.requestBody('GET', '/plans')).items).toEqual([]);
  });

  it('leaves no row of a write that runs concurrently', async () => {
    const user = await createTestUser(server);
    const sendCreation = () => user.sendRequest('POST', '/plans', { id: randomUUID(), title: 'Late', checkpoints: [] });
    async function createPlansUntilRefused() {
      let response = await sendCreation();
      while (response.status === 201) response = await sendCreation();
      return response.status;
    }
    const writers = Array.from({ length: 4 }, createPlansUntilRefused);
    expect((await user.sendRequest('DELETE', '/account')).status).toBe(204);
    expect(Math.max(...(await Promise.all(writers)))).toBeLessThan(500);
    expect(await findTablesContaining(server.context.db, user.id)).toEqual([]);
  });
});
