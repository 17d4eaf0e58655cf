import { setTimeout as delay } from 'node:timers/promises';

import { isPlanEditable } from '@waypact/core';
import { createPlanGroup } from '@waypact/dev/testing/test-plan-groups';
import { addTestMember, createCheckpoint } from '@waypact/dev/testing/test-plans';
import { startTestServer } from '@waypact/dev/testing/test-server';
import { createTestUser } from '@waypact/dev/testing/test-users';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { openPlanDevice } from '../support/plan-device';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 3);
const STEP_COUNT = 200;
const DEVICE_COUNT = 5;
const WEIGHT_BY_ACTION = {
  addCheckpoint: 6,
  editNotes: 2,
  moveCheckpoint: 2,
  deleteCheckpoint: 1,
  saveDraft: 9,
  dropSaveResponse: 1,
  dropRefetchResponse: 1,
  disconnectDevice: 2,
  reconnectDevice: 4,
  restartApp: 1,
  changeRole: 1,
};
const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.entries(WEIGHT_BY_ACTION).flatMap(([name, weight]) => Array(weight).fill(name))),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  operand: fc.nat(1000),
  delayMs: fc.nat(6),
});

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function createSimulation() {
  const { owner, editor, planId, planPath, fetchPlan } = await createPlanGroup(server);
  const laterEditors = await Promise.all(['Cleo', 'Dan'].map((name) => createTestUser(server, name)));
  for (const user of laterEditors) await addTestMember(owner, planId, user, 'edit');
  const devices = await Promise.all(
    [owner, editor, editor, ...laterEditors].map((user) => openPlanDevice(server, user)),
  );
  const addedIds = [];
  const deletedIds = [];
  const editedIds = [];
  const regressions = [];

  function monitorCounters(device) {
    device.plans.addPlanListener((plan, previousPlan) => {
      if (plan.version < previousPlan.version || plan.stateVersion < previousPlan.stateVersion) {
        regressions.push({ plan, previousPlan });
      }
    });
  }
  async function updateCheckpoints(device, operand, computeCheckpoints) {
    if (!isPlanEditable(device.getPlan(planId))) return;
    await device.plans.updateDraft(planId, ({ title, checkpoints }) => ({
      title,
      checkpoints: computeCheckpoints(checkpoints, operand % checkpoints.length),
    }));
  }
  async function setRole({ user }, role) {
    if (user !== owner) await owner.requestBody('PATCH', `${planPath}/members/${user.id}`, { role });
  }

  const actions = {
    addCheckpoint: (device, operand) =>
      updateCheckpoints(device, operand, (checkpoints, index) => {
        const checkpoint = createCheckpoint();
        addedIds.push(checkpoint.id);
        return checkpoints.toSpliced(index, 0, checkpoint);
      }),
    editNotes: (device, operand) =>
      updateCheckpoints(device, operand, (checkpoints, index) => {
        editedIds.push(checkpoints[index].id);
        return checkpoints.with(index, { ...checkpoints[index], notes: `note ${operand}` });
      }),
    moveCheckpoint: (device, operand) =>
      updateCheckpoints(device, operand, (checkpoints, index) => [
        checkpoints[index],
        ...checkpoints.toSpliced(index, 1),
      ]),
    deleteCheckpoint: (device, operand) =>
      updateCheckpoints(device, operand, (checkpoints, index) => {
        // The initial checkpoints stay, so that the list is never empty.
        if (!addedIds.includes(checkpoints[index].id)) return checkpoints;
        deletedIds.push(checkpoints[index].id);
        return checkpoints.toSpliced(index, 1);
      }),
    async saveDraft(device, operand) {
      // One in four stale drafts is sent as it is, and gets a 409.
      if (operand % 4 > 0) await device.plans.reloadDraft(planId, device.getPlan(planId));
      await device.plans.saveDraft(planId);
    },
    dropSaveResponse: (device) => void device.dropResponse(`PATCH ${planPath}`),
    dropRefetchResponse: (device) => void device.dropResponse(`GET ${planPath}`),
    disconnectDevice: (device) => device.setOnline(false),
    reconnectDevice: (device) => device.setOnline(true),
    async restartApp(device) {
      const previousVersion = device.getPlan(planId).version;
      await device.restartApp();
      expect(device.getPlan(planId).version).toBeGreaterThanOrEqual(previousVersion);
      monitorCounters(device);
    },
    changeRole: (device, operand) => setRole(device, operand % 2 ? 'view' : 'edit'),
  };

  /** Ends the device's faults, then reloads and saves until it has no unsent work. */
  async function drainDevice(device) {
    device.clearResponseFaults();
    await setRole(device, 'edit');
    await device.setOnline(true);
    await expect
      .poll(async () => {
        await actions.saveDraft(device, 1);
        await device.account.outbox.flushQueues();
        return device.getRecord(planId).edits;
      })
      .toBeUndefined();
  }

  devices.forEach(monitorCounters);
  return { planId, devices, actions, drainDevice, fetchPlan, addedIds, deletedIds, editedIds, regressions };
}

it.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  'converges on five devices under disconnections, lost responses, restarts and role changes (seed %i)',
  { timeout: 120_000 },
  async (seed) => {
    const { planId, devices, actions, drainDevice, fetchPlan, addedIds, deletedIds, editedIds, regressions } =
      await createSimulation();
    for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true })) {
      await actions[step.action](devices[step.deviceIndex], step.operand);
      await delay(step.delayMs);
    }
    for (const device of devices) await drainDevice(device);

    const { version, checkpoints } = await fetchPlan();
    expect(version).toBeGreaterThan(5);
    await expect
      .poll(async () => (await fetchPlan()).members.map(({ deliveredVersion }) => deliveredVersion))
      .toEqual([version, version, version, version]);
    for (const device of devices) {
      await expect.poll(() => device.getPlan(planId)).toEqual(await fetchPlan(device.user));
      await device.waitForStatus(planId, 'up-to-date');
    }
    expect(regressions).toEqual([]);

    const finalIds = checkpoints.map(({ id }) => id);
    expect(addedIds.filter((id) => !finalIds.includes(id) && !deletedIds.includes(id))).toEqual([]);
    // Reload keeps a checkpoint that one device edited while another deleted it.
    expect(deletedIds.filter((id) => finalIds.includes(id) && !editedIds.includes(id))).toEqual([]);
  },
);
