import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { applyPlanDiff } from '@waypact/core';
import { buildServer } from '@waypact/dev/testing/server-process';
import { addTestMember, createCheckpoint, createTestPlan, saveTestPlan } from '@waypact/dev/testing/test-plans';
import { connectTestSocket } from '@waypact/dev/testing/test-sockets';
import { ApiClient, createTestUser } from '@waypact/dev/testing/test-users';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startCluster } from './cluster';

const DELIVERY_TIMEOUT_MS = 5000;

beforeAll(buildServer);

describe.each([{ hasRedis: false }, { hasRedis: true }])('two processes, hasRedis=$hasRedis', ({ hasRedis }) => {
  let cluster, owner, viewer, viewerSocket, plan;

  beforeAll(async () => void (cluster = await startCluster({ hasRedis })));
  afterAll(() => cluster?.close());
  beforeEach(async () => {
    [owner, viewer] = await Promise.all(cluster.nodes.map((node) => createTestUser(node)));
    plan = await createTestPlan(owner, { checkpoints: [] });
    await addTestMember(owner, plan.id, viewer, 'view');
    viewerSocket = await connectTestSocket(viewer);
  });

  const waitForVersion = (expectedVersion) =>
    viewerSocket.waitForEvent('plan:updated', ({ version }) => version === expectedVersion, DELIVERY_TIMEOUT_MS);

  test('delivers a save whose process is killed between COMMIT and emit, and does not repeat it', async () => {
    const node = await cluster.startNode();
    const author = new ApiClient(node.origin, owner.token);
    // After the first save the process has the plan cached, so the second is one auto-committed statement.
    const { body: cachedPlan } = await saveTestPlan(author, plan);
    const request = { saveId: randomUUID(), checkpoints: [createCheckpoint()] };
    const commit = node.databaseProxy.withholdResponse(request.saveId);
    const lostResponse = saveTestPlan(author, cachedPlan, request).catch((error) => error);
    await commit;
    await node.stopProcess('SIGKILL');
    expect(await lostResponse).toBeInstanceOf(Error);

    const { change } = await waitForVersion(3);
    expect(applyPlanDiff(cachedPlan, change.diff).checkpoints).toEqual(request.checkpoints);
    expect((await saveTestPlan(owner, cachedPlan, request)).body).toMatchObject({ savedVersion: 3, version: 3 });
  });

  test('loses and repeats no save while database connections are dropped', async () => {
    const checkpoints = [];
    const failureStatuses = new Set();
    const dropTimer = setInterval(() => cluster.nodes.forEach((node) => node.databaseProxy.dropConnections()), 150);
    while (checkpoints.length < 200) {
      checkpoints.push(createCheckpoint());
      const request = { saveId: randomUUID(), version: checkpoints.length, checkpoints };
      let response;
      while ((response = await saveTestPlan(owner, plan, request)).status >= 500) failureStatuses.add(response.status);
      expect.soft(response.body.savedVersion).toBe(checkpoints.length + 1);
    }
    clearInterval(dropTimer);

    expect([...failureStatuses]).toEqual([503]);
    await waitForVersion(201);
    await expect
      .poll(() => viewer.requestBody('GET', `/plans/${plan.id}`))
      .toMatchObject({ version: 201, checkpoints });
  });

  test('closes the socket of a session that signs out through the other process', async () => {
    await new ApiClient(owner.origin, viewer.token).requestBody('POST', '/auth/logout');
    await expect.poll(() => viewerSocket.socket.connected, { timeout: DELIVERY_TIMEOUT_MS }).toBe(false);
  });

  if (hasRedis) {
    test.each(['refusing', 'stalled'])('delivers saves while Redis is %s, and after it recovers', async (mode) => {
      cluster.redisProxy.setMode(mode);
      const { body: savedPlan } = await saveTestPlan(owner, plan);
      expect((await waitForVersion(2)).planId).toBe(plan.id);

      cluster.redisProxy.setMode('forwarding');
      await delay(1000);
      await saveTestPlan(owner, savedPlan);
      await waitForVersion(3);
      expect(viewerSocket.getPayloads('plan:updated').map(({ version }) => version)).toEqual([2, 3]);
    });
  }
});
