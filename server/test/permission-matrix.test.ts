import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { createPositionReport, sendTestAlert, sendTestPosition } from '@waypact/dev/testing/test-group-trips';
import { createLandscapeJpeg, createPhotoForm } from '@waypact/dev/testing/test-images';
import { createTestInvitation, listTestInvitations } from '@waypact/dev/testing/test-invitations';
import { addTestMember, createTestPlan, saveTestPlan } from '@waypact/dev/testing/test-plans';
import { startTestServer } from '@waypact/dev/testing/test-server';
import { connectTestSocket, TestSocket } from '@waypact/dev/testing/test-sockets';
import { ApiClient, createTestUser } from '@waypact/dev/testing/test-users';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { SOCKET_EVENT_HANDLERS } from '../src/routers/sockets';

const SIGNED_IN_CALLERS = ['owner', 'editor', 'viewer', 'invitee', 'removedMember', 'nonMember'];
/** The order of the expected results in every table. */
const CALLERS = [...SIGNED_IN_CALLERS, 'anonymous'];
const START_LOCATION = { lat: 47.05, lon: 9.45 };
const JPEG = await createLandscapeJpeg({ width: 8, height: 8 });

const createPhotoBody = ({ plan }) => createPhotoForm(plan.id, JPEG);
const createTokenBody = ({ token }) => ({ token });
const createSosBody = () => ({ id: randomUUID(), kind: 'sos', createdAt: new Date().toISOString() });
const defineSave = (variant, fields) => ({
  variant,
  createBody: ({ plan }) => ({ saveId: randomUUID(), version: plan.version, ...fields }),
});
const defineReport = (targetType) => ({
  variant: targetType,
  createBody: ({ targetIds }) => ({ targetType, targetId: targetIds[targetType], reason: 'spam' }),
});

/** Each row is a route, its statuses and its options. `{userId}` is another member, and `{id}` the invitee's invitation. */
// prettier-ignore
const ROUTE_ROWS = [
  ['GET /plans/{planId}',                      [200, 200, 200, 404, 404, 404, 401]],
  ['PUT /plans/{planId}',                      [200, 200, 403, 404, 404, 404, 401], defineSave('checkpoints', { checkpoints: [] })],
  ['PUT /plans/{planId}',                      [200, 403, 403, 404, 404, 404, 401], defineSave('rename', { checkpoints: [], title: 'New' })],
  ['PUT /plans/{planId}',                      [200, 403, 403, 404, 404, 404, 401], defineSave('overwrite', { checkpoints: [], overwrite: true })],
  ['PATCH /plans/{planId}',                    [200, 200, 403, 404, 404, 404, 401], defineSave('checkpoints', { diff: {} })],
  ['PATCH /plans/{planId}',                    [200, 403, 403, 404, 404, 404, 401], defineSave('rename', { diff: { title: 'New' } })],
  ['DELETE /plans/{planId}',                   [204, 403, 403, 404, 404, 404, 401]],
  ['POST /plans',                              [200, 409, 409, 409, 409, 409, 401], { variant: 'repeated id', createBody: ({ plan }) => plan }],
  ['GET /plans',                               [200, 200, 200, 200, 200, 200, 401]],
  ['POST /plans/{planId}/duplicate',           [201, 403, 403, 404, 404, 404, 401], { createBody: () => ({ id: randomUUID() }) }],
  ['GET /plans/{planId}/changes',              [200, 200, 200, 404, 404, 404, 401], { query: '?since=1' }],
  ['GET /plans/{planId}/versions',             [200, 200, 403, 404, 404, 404, 401]],
  ['GET /plans/{planId}/versions/{version}',   [200, 200, 403, 404, 404, 404, 401]],
  ['POST /photos',                             [201, 201, 403, 404, 404, 404, 401], { createBody: createPhotoBody }],
  ['GET /photos/{photoKey}',                   [200, 200, 200, 404, 404, 404, 401]],
  ['PATCH /plans/{planId}/members/{userId}',   [200, 403, 403, 404, 404, 404, 401], { createBody: () => ({ role: 'edit' }) }],
  ['PATCH /plans/{planId}/members/{userId}',   [409, 403, 403, 404, 404, 404, 401], { variant: 'own ID', createBody: () => ({ role: 'edit' }) }],
  ['DELETE /plans/{planId}/members/{userId}',  [204, 403, 403, 404, 404, 404, 401]],
  ['DELETE /plans/{planId}/members/{userId}',  [409, 204, 204, 404, 404, 404, 401], { variant: 'own ID' }],
  ['POST /plans/{planId}/transfer',            [200, 403, 403, 404, 404, 404, 401], { createBody: ({ params }) => ({ userId: params.userId }) }],
  ['GET /plans/{planId}/invitations',          [200, 403, 403, 404, 404, 404, 401]],
  ['POST /plans/{planId}/invitations',         [201, 403, 403, 404, 404, 404, 401], { createBody: () => ({ role: 'edit' }) }],
  ['GET /invitations',                         [200, 200, 200, 200, 200, 200, 401]],
  ['DELETE /invitations/{id}',                 [204, 403, 403, 404, 404, 404, 401]],
  ['POST /invitations/{id}/accept',            [404, 404, 404, 200, 404, 404, 401], { isJoin: true }],
  ['POST /invitations/{id}/decline',           [404, 404, 404, 204, 404, 404, 401]],
  ['POST /invitations/preview',                [200, 200, 200, 200, 200, 200, 401], { createBody: createTokenBody }],
  ['POST /invitations/redeem',                 [200, 200, 200, 200, 200, 200, 401], { isJoin: true, createBody: createTokenBody }],
  ['PUT /plans/{planId}/warning-ack',          [204, 204, 204, 404, 404, 404, 401]],
  ['POST /plans/{planId}/start',               [200, 403, 403, 404, 404, 404, 401], { createBody: () => START_LOCATION }],
  ['POST /plans/{planId}/end',                 [200, 403, 403, 404, 404, 404, 401]],
  ['PUT /plans/{planId}/position',             [204, 204, 204, 404, 404, 404, 401], { createBody: () => createPositionReport() }],
  ['DELETE /plans/{planId}/position',          [204, 204, 204, 404, 404, 404, 401]],
  ['GET /plans/{planId}/positions',            [200, 200, 200, 404, 404, 404, 401]],
  ['POST /plans/{planId}/alerts',              [201, 201, 201, 404, 404, 404, 401], { createBody: createSosBody }],
  ['PUT /plans/{planId}/alerts/{alertId}/ack', [204, 204, 204, 404, 404, 404, 401]],
  ['GET /plans/{planId}/alerts',               [200, 200, 200, 404, 404, 404, 401]],
  ['POST /reports',                            [201, 201, 201, 201, 404, 404, 401], defineReport('plan')],
  ['POST /reports',                            [201, 201, 201, 404, 404, 404, 401], defineReport('checkpoint')],
  ['POST /reports',                            [201, 201, 201, 404, 404, 404, 401], defineReport('photo')],
].map(([route, expectedStatuses, options]) => ({ route, expectedStatuses, variant: '', query: '', ...options }));

/** The first path segments of the routes that give no access to a plan. Every other route needs a row. */
const UNSCOPED_ROUTE_PATTERN =
  /^\w+ \/(account|auth|avatars|blocks|health|hidden-content|passkeys|region|reverse|route|search|tiles|trips|weather)(\/|$)|^GET \/reports$/;

// prettier-ignore
const CLIENT_EVENT_ROWS = [
  ['sync:request',    ['ok', 'ok',        'ok',        'ok',        'ok',        'ok']],
  ['plan:save',       ['ok', 'ok',        'forbidden', 'not_found', 'not_found', 'not_found'], defineSave('checkpoints', { diff: {} })],
  ['plan:save',       ['ok', 'forbidden', 'forbidden', 'not_found', 'not_found', 'not_found'], defineSave('rename', { diff: { title: 'New' } })],
  ['plan:received',   ['ok', 'ok',        'ok',        'not_found', 'not_found', 'not_found'], { createBody: () => ({ version: 1 }) }],
  ['position:update', ['ok', 'ok',        'ok',        'not_found', 'not_found', 'not_found'], { createBody: () => createPositionReport() }],
].map(([name, expectedResults, options]) => ({ name, expectedResults, variant: '', ...options }));

let server, sharedUsers;

beforeAll(async () => {
  server = await startTestServer();
  const names = [...SIGNED_IN_CALLERS.slice(1), 'otherMember'];
  sharedUsers = Object.fromEntries(await Promise.all(names.map(async (name) => [name, await createTestUser(server)])));
  sharedUsers.anonymous = Object.assign(new ApiClient(server.origin), { id: randomUUID() });
});
afterAll(() => server.close());

/** Creates an active plan with a photo, an SOS, a QR code and each kind of caller. */
async function createFixture() {
  // One owner for every fixture would exceed the invitation rate limit.
  const owner = await createTestUser(server);
  const { editor, viewer, invitee, removedMember, otherMember } = sharedUsers;
  const plan = await createTestPlan(owner);
  await addTestMember(owner, plan.id, removedMember, 'edit');
  const { photoKey } = await removedMember.requestBody('POST', '/photos', createPhotoBody({ plan }));
  await owner.requestBody('DELETE', `/plans/${plan.id}/members/${removedMember.id}`);
  await addTestMember(owner, plan.id, editor, 'edit');
  const { token } = await createTestInvitation(owner, plan.id);
  for (const user of [viewer, otherMember]) await user.requestBody('POST', '/invitations/redeem', { token });
  const { id } = await createTestInvitation(owner, plan.id, { publicId: invitee.publicId, role: 'edit' });
  await owner.requestBody('POST', `/plans/${plan.id}/start`, START_LOCATION);
  const { body: alert } = await sendTestAlert(otherMember, plan.id);
  return {
    plan,
    token,
    users: { ...sharedUsers, owner },
    params: { planId: plan.id, version: 1, photoKey, id, userId: otherMember.id, alertId: alert.id },
    targetIds: { plan: plan.id, checkpoint: plan.checkpoints[0].id, photo: photoKey },
  };
}

async function readPlanState({ plan, users }) {
  return {
    plan: await users.owner.requestBody('GET', `/plans/${plan.id}`),
    invitations: await listTestInvitations(users.owner, plan.id),
  };
}

describe('routes', () => {
  let readOnlyFixture;

  test('every plan-scoped route has a row', () => {
    const scopedRoutes = Object.entries(server.app.swagger().paths)
      .filter(([path]) => path.startsWith('/api/'))
      .flatMap(([path, operations]) =>
        Object.entries(operations).map(([method, operation]) => ({
          route: `${method.toUpperCase()} ${path.slice('/api'.length)}`,
          inputs: JSON.stringify([operation.parameters, operation.requestBody]),
        })),
      )
      .filter(({ route, inputs }) => inputs.includes('planId') || !UNSCOPED_ROUTE_PATTERN.test(route));
    expect(new Set(ROUTE_ROWS.map(({ route }) => route))).toEqual(new Set(scopedRoutes.map(({ route }) => route)));
  });

  test.each(ROUTE_ROWS.map((row) => [row.route, row.variant, row]))('%s %s', async (route, variant, row) => {
    const [method, pathTemplate] = route.split(' ');
    const fixture = method === 'GET' ? (readOnlyFixture ??= await createFixture()) : await createFixture();
    const statuses = [];
    let previousState;
    // The owner calls last, because their request may delete the plan.
    for (const caller of CALLERS.toReversed()) {
      const user = fixture.users[caller];
      const params = { ...fixture.params, ...(variant === 'own ID' && { userId: user.id }) };
      const path = pathTemplate.replace(/{(\w+)}/g, (_, name) => params[name]) + row.query;
      previousState ??= await readPlanState(fixture);
      const { status, body } = await user.sendRequest(method, path, row.createBody?.({ ...fixture, ...previousState }));
      statuses.unshift(status);

      const responseText = JSON.stringify(body);
      const isMember = ['owner', 'editor', 'viewer'].includes(caller) || (row.isJoin && status === 200);
      expect(responseText, caller).not.toContain('@waypact.test');
      if (caller !== 'owner') expect(responseText, caller).not.toContain(fixture.token);
      if (!isMember) expect(responseText, caller).not.toContain(fixture.plan.checkpoints[0].name);
      if (status >= 400) expect(await readPlanState(fixture), caller).toEqual(previousState);
      else previousState = undefined;
    }
    expect(statuses).toEqual(row.expectedStatuses);
  });
});

describe('socket events', () => {
  let fixture, sockets;

  beforeAll(async () => {
    fixture = await createFixture();
    sockets = await Promise.all(SIGNED_IN_CALLERS.map((caller) => connectTestSocket(fixture.users[caller])));
  });
  afterAll(() => sockets.forEach(({ socket }) => socket.close()));

  test('refuses an anonymous handshake, and so every event', async () => {
    const [error] = await once(new TestSocket(fixture.users.anonymous).socket, 'connect_error');
    expect(error.data).toEqual({ code: 'unauthenticated' });
  });

  test('every client event has a row', () => {
    expect(new Set(CLIENT_EVENT_ROWS.map(({ name }) => name))).toEqual(new Set(Object.keys(SOCKET_EVENT_HANDLERS)));
  });

  test.each(CLIENT_EVENT_ROWS.map((row) => [row.name, row.variant, row]))('%s %s', async (name, _variant, row) => {
    const results = [];
    // The owner calls last: after their rename, the same title would no longer be a change.
    for (const { socket } of sockets.toReversed()) {
      const payload = { planId: fixture.plan.id, ...row.createBody?.(await readPlanState(fixture)) };
      results.unshift((await socket.emitWithAck(name, payload)).error?.code ?? 'ok');
    }
    expect(results).toEqual(row.expectedResults);
  });

  test("sends a plan's events to its members only", async () => {
    const { owner, editor, viewer, invitee, removedMember } = fixture.users;
    const plan = await createTestPlan(owner);
    const isAboutPlan = (payload) => JSON.stringify(payload).includes(plan.id);
    await addTestMember(owner, plan.id, editor, 'edit');
    await addTestMember(owner, plan.id, viewer, 'view');
    await addTestMember(owner, plan.id, removedMember, 'edit');
    await createTestInvitation(owner, plan.id, { publicId: invitee.publicId });
    await owner.requestBody('DELETE', `/plans/${plan.id}/members/${removedMember.id}`);
    const removedSocket = sockets[CALLERS.indexOf('removedMember')];
    await removedSocket.waitForEvent('plan:removed', isAboutPlan);
    removedSocket.events.length = 0;

    await saveTestPlan(editor, plan);
    await sockets[0].socket.emitWithAck('plan:received', { planId: plan.id, version: 2 });
    await owner.requestBody('POST', `/plans/${plan.id}/start`, START_LOCATION);
    await sendTestPosition(viewer, plan.id);
    const { body: alert } = await sendTestAlert(viewer, plan.id);
    await sendTestAlert(viewer, plan.id, { kind: 'safe', resolvedAlertIds: [alert.id] });
    await owner.requestBody('POST', `/plans/${plan.id}/end`);

    const planEventNames = ['plan:updated', 'plan:state', 'plan:receipts'];
    const tripEventNames = ['trip:started', 'position:update', 'alert:sos', 'alert:safe', 'trip:ended'];
    for (const memberSocket of sockets.slice(0, 3)) {
      for (const name of [...planEventNames, ...tripEventNames]) await memberSocket.waitForEvent(name, isAboutPlan);
    }
    for (const testSocket of sockets.slice(3)) {
      await testSocket.waitForEmittedEvents();
      expect(testSocket.events.filter(isAboutPlan)).toEqual([]);
    }
  });
});
