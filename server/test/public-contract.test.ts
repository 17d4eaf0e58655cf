// Uses the REST API as a third-party client does: literal routes and field names, minimal bodies, no shared schemas.
import { randomUUID } from 'node:crypto';

import { createLandscapeJpeg } from '@waypact/dev/testing/test-images';
import { startTestServer } from '@waypact/dev/testing/test-server';
import { connectTestSocket } from '@waypact/dev/testing/test-sockets';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';

const ANY_UUID = expect.stringMatching(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
const ANY_UTC_TIME = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/);

let server, owner, invitee, checkpoint, plan, planPath;

/** Returns the JSON response. Labels every request but an upload as JSON, with or without a `body`. */
async function expectStatus(expectedStatus, { token }, route, body = undefined) {
  const [method, path] = route.split(' ');
  const isUpload = body instanceof FormData;
  const response = await fetch(`${server.origin}/api${path}`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(!isUpload && { 'content-type': 'application/json' }),
    },
    body: isUpload ? body : JSON.stringify(body),
  });
  const text = await response.text();
  expect(response.status, `${route}: ${text.slice(0, 200)}`).toBe(expectedStatus);
  return response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : undefined;
}

async function createAccount() {
  const email = `${randomUUID()}@waypact.test`;
  await expectStatus(204, {}, 'POST /auth/code', { email });
  const code = server.mailServer.getLastCode(email);
  const { token, profile } = await expectStatus(200, {}, 'POST /auth/verify', { email, code });
  return { token, ...profile };
}

function sendInvitation() {
  return expectStatus(201, owner, `POST ${planPath}/invitations`, { role: 'view', publicId: invitee.publicId });
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  [owner, invitee] = await Promise.all([createAccount(), createAccount()]);
  checkpoint = { id: randomUUID(), name: 'Lake hut', lat: 47.1, lon: 9.5 };
  plan = await expectStatus(201, owner, 'POST /plans', { id: randomUUID(), title: 'Ridge', checkpoints: [checkpoint] });
  planPath = `/plans/${plan.id}`;
});

test('serves the account and block routes', async () => {
  await expectStatus(204, owner, `PUT /blocks/${invitee.id}`);
  expect(await expectStatus(200, owner, 'PATCH /account', { displayName: 'Ana' })).toMatchObject({
    id: ANY_UUID,
    publicId: expect.stringMatching(/^\w{8}$/),
    displayName: 'Ana',
    avatarUrl: null,
    createdAt: ANY_UTC_TIME,
    blockedIds: [invitee.id],
  });
  expect(await expectStatus(200, owner, 'GET /blocks')).toMatchObject({ items: [{ userId: invitee.id }] });
  await expectStatus(204, owner, `DELETE /blocks/${invitee.id}`);
  await expectStatus(204, owner, 'DELETE /account');
  await expectStatus(204, invitee, 'POST /auth/logout');
  expect(await expectStatus(401, invitee, 'GET /account')).toEqual({
    error: { code: 'unauthenticated', message: expect.any(String) },
  });
});

test('serves the plan routes', async () => {
  expect(plan).toMatchObject({
    ownerId: owner.id,
    title: 'Ridge',
    version: 1,
    stateVersion: 1,
    status: 'draft',
    startedAt: null,
    updatedAt: ANY_UTC_TIME,
    updatedBy: owner.id,
    role: 'owner',
    checkpoints: [{ ...checkpoint, notes: '', photoKeys: [] }],
    members: [{ userId: owner.id, role: 'owner' }],
  });
  expect(await expectStatus(200, owner, 'POST /plans', { id: plan.id, title: 'Other', checkpoints: [] })).toEqual(plan);
  expect(await expectStatus(200, owner, 'GET /plans')).toEqual({ items: [plan] });

  const save = { saveId: randomUUID(), version: 1, checkpoints: [{ ...checkpoint, name: 'Boat house' }] };
  const staleSave = { ...save, saveId: randomUUID(), checkpoints: [] };
  const savePlan = (expectedStatus, body) => expectStatus(expectedStatus, owner, `PUT ${planPath}`, body);
  expect(await savePlan(200, save)).toMatchObject({ title: 'Ridge', version: 2, savedVersion: 2 });
  expect(await savePlan(409, staleSave)).toMatchObject({ error: { code: 'plan_version_conflict' } });
  expect(await savePlan(200, { ...staleSave, overwrite: true })).toMatchObject({ version: 3, savedVersion: 3 });
  expect(await savePlan(200, save)).toMatchObject({ version: 3, savedVersion: 2, checkpoints: [] });

  const { items } = await expectStatus(200, owner, `GET ${planPath}/versions`);
  expect(items.map(({ version }) => version)).toEqual([1, 2, 3]);
  expect(await expectStatus(200, owner, `GET ${planPath}/versions/1`)).toMatchObject({ checkpoints: [checkpoint] });
  await expectStatus(204, owner, `DELETE ${planPath}`);
  await expectStatus(404, owner, `GET ${planPath}`);
});

test('a diff keeps the notes and photos that it omits', async () => {
  const form = new FormData();
  form.append('planId', plan.id);
  form.append('file', new Blob([await createLandscapeJpeg({ width: 16, height: 16 })]));
  const { photoKey } = await expectStatus(201, owner, 'POST /photos', form);
  await expectStatus(200, owner, `GET /photos/${photoKey}`);
  const checkpoints = [{ ...checkpoint, notes: 'Bring water', photoKeys: [photoKey] }];
  await expectStatus(200, owner, `PUT ${planPath}`, { saveId: randomUUID(), version: 1, checkpoints });
  const diff = { edited: [{ id: checkpoint.id, name: 'Boat house' }] };
  await expectStatus(200, owner, `PATCH ${planPath}`, { saveId: randomUUID(), version: 2, diff });
  expect((await expectStatus(200, owner, `GET ${planPath}`)).checkpoints).toEqual([
    { ...checkpoints[0], name: 'Boat house' },
  ]);
});

test('serves the invitation routes', async () => {
  const invitation = await sendInvitation();
  expect(invitation).toMatchObject({
    id: ANY_UUID,
    planId: plan.id,
    fromId: owner.id,
    toId: invitee.id,
    role: 'view',
    state: 'pending',
    expiresAt: ANY_UTC_TIME,
  });
  expect(invitation).not.toHaveProperty('token');
  await expectStatus(204, invitee, `POST /invitations/${invitation.id}/decline`);
  await expectStatus(204, owner, `DELETE /invitations/${(await sendInvitation()).id}`);

  const { token } = await expectStatus(201, owner, `POST ${planPath}/invitations`, { role: 'edit' });
  expect(await expectStatus(200, invitee, 'POST /invitations/preview', { token })).toMatchObject({ title: 'Ridge' });
  expect(await expectStatus(200, invitee, 'POST /invitations/redeem', { token })).toMatchObject({
    id: plan.id,
    role: 'edit',
  });
});

test('serves the member routes and their socket events', async () => {
  const inviteeSocket = await connectTestSocket({ origin: server.origin, token: invitee.token });
  onTestFinished(() => void inviteeSocket.socket.close());
  expect(await inviteeSocket.waitForEvent('sync:state')).toEqual({ plans: [] });
  const { id: invitationId } = await sendInvitation();
  expect(await inviteeSocket.waitForEvent('invitation:updated')).toEqual({ invitationId });
  const { stateVersion } = await expectStatus(200, invitee, `POST /invitations/${invitationId}/accept`);
  expect(await inviteeSocket.waitForEvent('plan:state')).toEqual({ planId: plan.id, stateVersion });

  await expectStatus(200, owner, `PUT ${planPath}`, { saveId: randomUUID(), version: 1, checkpoints: [] });
  expect(await inviteeSocket.waitForEvent('plan:updated')).toMatchObject({ planId: plan.id, version: 2 });
  inviteeSocket.socket.emit('plan:received', { planId: plan.id, version: 2 });
  await inviteeSocket.waitForEvent('plan:receipts', ({ deliveredVersions }) => deliveredVersions[invitee.id] === 2);
  expect(await expectStatus(200, owner, `PATCH ${planPath}/members/${invitee.id}`, { role: 'edit' })).toMatchObject({
    userId: invitee.id,
    publicId: invitee.publicId,
    displayName: invitee.displayName,
    avatarUrl: null,
    role: 'edit',
    joinedAt: ANY_UTC_TIME,
    deliveredVersion: 2,
  });

  await expectStatus(200, owner, `POST ${planPath}/transfer`, { userId: invitee.id });
  await expectStatus(204, owner, `DELETE ${planPath}/members/${owner.id}`);
  await expectStatus(204, invitee, `DELETE ${planPath}`);
  expect(await inviteeSocket.waitForEvent('plan:removed')).toEqual({ planId: plan.id });
});
