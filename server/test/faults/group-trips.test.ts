import { randomUUID } from 'node:crypto';

import { buildServer } from '@waypact/dev/testing/server-process';
import {
  listTestAlerts,
  listTestPositions,
  sendTestAlert,
  sendTestPosition,
  startTestTrip,
} from '@waypact/dev/testing/test-group-trips';
import { connectTestSocket } from '@waypact/dev/testing/test-sockets';
import { ApiClient, createTestUser } from '@waypact/dev/testing/test-users';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startCluster } from './cluster';

beforeAll(buildServer);

describe.each([{ hasRedis: false }, { hasRedis: true }])('two processes, hasRedis=$hasRedis', ({ hasRedis }) => {
  let cluster, owner, viewer, viewerSocket, planId;

  beforeAll(async () => void (cluster = await startCluster({ hasRedis })));
  afterAll(() => cluster?.close());
  beforeEach(async () => {
    [owner, viewer] = await Promise.all(cluster.nodes.map((node) => createTestUser(node)));
    planId = (await startTestTrip(owner, [viewer])).id;
    viewerSocket = await connectTestSocket(viewer);
  });

  function createClients({ token }) {
    return cluster.nodes.map(({ origin }) => new ApiClient(origin, token));
  }

  test('delivers each position, removal, SOS and Safe once to a socket on the other process', async () => {
    await sendTestPosition(owner, planId, { lat: 47.2 });
    const olderReport = { lat: 47.1, recordedAt: new Date(Date.now() - 60_000).toISOString() };
    await sendTestPosition(createClients(owner)[1], planId, olderReport);
    const { body: alert } = await sendTestAlert(owner, planId);
    await Promise.all(['position:update', 'alert:sos'].map((name) => viewerSocket.waitForEvent(name)));
    await owner.requestBody('DELETE', `/plans/${planId}/position`);
    await sendTestAlert(owner, planId, { kind: 'safe', resolvedAlertIds: [alert.id] });
    await Promise.all(['position:removed', 'alert:safe'].map((name) => viewerSocket.waitForEvent(name)));

    expect(viewerSocket.getPayloads('position:update')).toMatchObject([{ userId: owner.id, lat: 47.2 }]);
    expect(viewerSocket.getPayloads('alert:sos')).toEqual([alert]);
    expect(viewerSocket.getPayloads('alert:safe')).toMatchObject([{ resolvedAlertIds: [alert.id] }]);
  });

  test('stores an SOS that both processes receive once, and applies one rate limit', async () => {
    const id = randomUUID();
    const retries = await Promise.all(createClients(owner).map((client) => sendTestAlert(client, planId, { id })));
    const distinctAlerts = await Promise.all(createClients(viewer).map((client) => sendTestAlert(client, planId)));
    expect(retries.map(({ status }) => status).sort()).toEqual([200, 201]);
    expect(distinctAlerts.map(({ status }) => status).sort()).toEqual([201, 429]);
    expect(await listTestAlerts(owner, planId)).toHaveLength(2);
  });

  test('delivers an SOS whose process is killed between COMMIT and emit', async () => {
    const node = await cluster.startNode();
    const request = { id: randomUUID() };
    const commit = node.databaseProxy.withholdResponse('"kind":"sos"');
    const lostResponse = sendTestAlert(new ApiClient(node.origin, owner.token), planId, request).catch(
      (error) => error,
    );
    await commit;
    await node.stopProcess('SIGKILL');

    expect(await lostResponse).toBeInstanceOf(Error);
    expect(await viewerSocket.waitForEvent('alert:sos')).toMatchObject(request);
    expect((await sendTestAlert(owner, planId, request)).status).toBe(200);
  });

  test('keeps nothing from a member who reports during their removal, and sends them nothing after it', async () => {
    const ownerSocket = await connectTestSocket(createClients(owner)[1]);
    const responses = await Promise.all([
      owner.sendRequest('DELETE', `/plans/${planId}/members/${viewer.id}`),
      ...Array.from({ length: 10 }, () => sendTestPosition(viewer, planId)),
      sendTestAlert(viewer, planId),
    ]);
    await sendTestPosition(owner, planId);
    const { body: alert } = await sendTestAlert(owner, planId);
    await ownerSocket.waitForEvent('position:update', ({ userId }) => userId === owner.id);
    await ownerSocket.waitForEvent('alert:sos', ({ id }) => id === alert.id);
    // The acknowledgement follows every event that the process has emitted to this socket.
    await viewerSocket.waitForEmittedEvents();

    expect(responses.filter(({ status }) => ![201, 204, 404].includes(status))).toEqual([]);
    expect(viewerSocket.getPayloads('position:update').filter(({ userId }) => userId === owner.id)).toEqual([]);
    expect(viewerSocket.getPayloads('alert:sos').filter(({ id }) => id === alert.id)).toEqual([]);
    expect(await listTestPositions(owner, planId)).toMatchObject([{ userId: owner.id }]);
    expect(await listTestAlerts(owner, planId)).toEqual([alert]);
  });
});
