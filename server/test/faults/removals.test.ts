import { buildServer } from '@waypact/dev/testing/server-process';
import { addTestMember, createTestPlan, saveTestPlan } from '@waypact/dev/testing/test-plans';
import { connectTestSocket } from '@waypact/dev/testing/test-sockets';
import { ApiClient, createTestUser } from '@waypact/dev/testing/test-users';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { startCluster } from './cluster';

const GROUP_COUNT = 20;
const REMOVALS_PER_GROUP = 50;

beforeAll(buildServer);

/** Removes a connected member from one plan after another, and saves at once. Returns the updates that they received. */
async function runRemovals(nodes) {
  const [owner, member] = await Promise.all(nodes.map((node) => createTestUser(node)));
  const ownerClients = nodes.map(({ origin }) => new ApiClient(origin, owner.token));
  let barrierPlan = await addTestMember(owner, (await createTestPlan(owner)).id, member, 'view');
  const memberSockets = await Promise.all(
    nodes.map(({ origin }) => connectTestSocket({ origin, token: member.token })),
  );

  for (let index = 0; index < REMOVALS_PER_GROUP; index += 1) {
    // Covers each combination of the process that removes and the process that saves.
    const [removingClient, savingClient] = [ownerClients[index % 2], ownerClients[(index >> 1) % 2]];
    const plan = await addTestMember(owner, (await createTestPlan(owner)).id, member, 'edit');
    const { body: savedPlan } = await saveTestPlan(savingClient, plan);
    await removingClient.requestBody('DELETE', `/plans/${plan.id}/members/${member.id}`);
    expect((await saveTestPlan(savingClient, savedPlan, { title: 'Private' })).body.version).toBe(3);
  }

  // A save through one process reaches the other only after every earlier message, or after a full poll.
  for (const client of ownerClients) {
    barrierPlan = (await saveTestPlan(client, barrierPlan)).body;
    const isLatest = ({ planId, version }) => planId === barrierPlan.id && version === barrierPlan.version;
    await Promise.all(memberSockets.map((socket) => socket.waitForEvent('plan:updated', isLatest)));
  }
  return memberSockets
    .flatMap((socket) => socket.getPayloads('plan:updated'))
    .filter(({ planId }) => planId !== barrierPlan.id);
}

test.each([{ hasRedis: false }, { hasRedis: true }])(
  'delivers nothing committed after any of 1,000 removals on two processes, hasRedis=$hasRedis',
  async ({ hasRedis }) => {
    const cluster = await startCluster({ hasRedis });
    onTestFinished(() => cluster.close());
    const updates = (await Promise.all(Array.from({ length: GROUP_COUNT }, () => runRemovals(cluster.nodes)))).flat();

    expect(new Set(updates.map(({ planId }) => planId)).size).toBe(GROUP_COUNT * REMOVALS_PER_GROUP);
    expect(updates.filter(({ version }) => version > 2)).toEqual([]);
  },
);
