import { createPlanGroup, listNotes } from '@waypact/dev/testing/test-plan-groups';
import { addTestMember, createTestPlan } from '@waypact/dev/testing/test-plans';
import { startTestServer } from '@waypact/dev/testing/test-server';
import { createTestUser } from '@waypact/dev/testing/test-users';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { openPlanDevice } from '../support/plan-device';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe('delivery', () => {
  it("applies a save on every member's devices without a refetch, and keeps it across an offline restart", async () => {
    const { owner, editor, planId, planPath } = await createPlanGroup(server);
    const [author, secondDevice, receiver] = await Promise.all(
      [owner, owner, editor].map((user) => openPlanDevice(server, user)),
    );
    await author.saveCheckpoint(planId, 2, { notes: 'Bring water' });
    await secondDevice.waitForVersion(planId, 2);
    await receiver.waitForVersion(planId, 2);
    expect(receiver.requestLog).not.toContain(`GET ${planPath}`);
    expect(secondDevice.getRecord(planId).replica.unseenVersions).toEqual([]);

    await receiver.setOnline(false);
    await receiver.restartApp();
    expect(listNotes(receiver.getPlan(planId))).toEqual(['', '', 'Bring water']);
    expect(receiver.plans.getSyncStatus(planId)).toBe('waiting');
    expect(receiver.getRecord(planId).replica.unseenVersions).toMatchObject([
      { version: 2, authorName: 'Ana', changes: [{ kind: 'edited', name: 'Lake hut', fields: ['notes'] }] },
    ]);
  });

  it('catches up on reconnection, with a summary of each missed version', async () => {
    const { editor, planId, saveAsOwner } = await createPlanGroup(server);
    const device = await openPlanDevice(server, editor);
    await device.setOnline(false);
    await saveAsOwner(0, { notes: 'first' });
    await saveAsOwner(1, { notes: 'second' });
    await device.setOnline(true);
    await expect
      .poll(() => device.getRecord(planId).replica.unseenVersions)
      .toMatchObject([{ version: 2 }, { version: 3 }]);
    expect(listNotes(device.getPlan(planId))).toEqual(['first', 'second', '']);

    await device.plans.markChangesSeen(planId, 2);
    expect(device.getRecord(planId).replica.unseenVersions).toMatchObject([{ version: 3 }]);
  });

  it('catches up on return to the foreground after missing an event', async () => {
    const { editor, planId, saveAsOwner } = await createPlanGroup(server);
    const device = await openPlanDevice(server, editor);
    device.account.connection['socket'].off('plan:updated');
    device.services.lifecycle.setState({ isForeground: false });
    await saveAsOwner(0, { notes: 'missed' });
    device.services.lifecycle.setState({ isForeground: true });
    await device.waitForVersion(planId, 2);
  });

  it('retries a failed refetch, and is not up to date until it succeeds', async () => {
    const { editor, planId, planPath, saveAsOwner } = await createPlanGroup(server);
    const device = await openPlanDevice(server, editor);
    await device.setOnline(false);
    await saveAsOwner(0, { notes: 'missed' });
    const outdatedStatuses = new Set();
    device.plans.subscribeToStatus(() => {
      // React reads the status in a microtask, after every listener of the event has run.
      queueMicrotask(
        () => device.getPlan(planId).version < 2 && outdatedStatuses.add(device.plans.getSyncStatus(planId)),
      );
    });
    await Promise.all([device.dropResponse(`GET ${planPath}`), device.setOnline(true)]);
    await device.waitForStatus(planId, 'up-to-date');
    expect(device.getPlan(planId).version).toBe(2);
    expect(outdatedStatuses).toEqual(new Set(['updating', 'waiting']));
  });

  it('abandons a refetch that stalls on the previous network', async () => {
    const { editor, planId, planPath } = await createPlanGroup(server);
    const device = await openPlanDevice(server, editor);
    device.services.lifecycle.setState({ networkType: 'wifi' });
    const withheldResponse = device.proxy.withholdResponse(`GET /api${planPath}`);
    const stalledRefresh = device.plans.refreshPlan(planId);
    await withheldResponse;
    device.services.lifecycle.setState({ networkType: 'cellular' });
    await expect(stalledRefresh).rejects.toThrow('socket closed');
    await device.waitForStatus(planId, 'up-to-date');
  });

  it('ignores duplicate and out-of-order events', async () => {
    const { editor, planId, saveAsOwner } = await createPlanGroup(server);
    const device = await openPlanDevice(server, editor);
    const updates = [];
    const removeListener = device.account.connection.addEventListener('plan:updated', (update) => updates.push(update));
    await saveAsOwner(0, { notes: 'older' });
    await saveAsOwner(0, { notes: 'newer' });
    await device.waitForVersion(planId, 3);
    removeListener();

    for (const update of updates.toReversed()) device.injectEvent('plan:updated', update);
    // Storage operations run in order, so this one follows those of the events.
    await device.plans.markChangesSeen(planId, 0);
    expect(device.getRecord(planId).replica).toMatchObject({
      plan: { version: 3, checkpoints: [{ notes: 'newer' }, {}, {}] },
      unseenVersions: [{ version: 2 }, { version: 3 }],
    });
  });

  it('keeps the newer content and role when a slow refetch returns', async () => {
    const { owner, editor, planId, planPath, editorPath, fetchPlan, saveAsOwner } = await createPlanGroup(server);
    const device = await openPlanDevice(server, editor);
    const delayedResponse = device.delayResponse(`GET ${planPath}`);
    const slowRefresh = device.plans.refreshPlan(planId);
    const releaseResponse = await delayedResponse;
    await saveAsOwner(0, { notes: 'newer' });
    await owner.requestBody('PATCH', editorPath, { role: 'view' });
    await device.plans.storePlan(await fetchPlan(editor));
    await device.setOnline(false);

    releaseResponse();
    await slowRefresh.catch(() => undefined);
    expect(device.getPlan(planId)).toMatchObject({
      version: 2,
      role: 'view',
      checkpoints: [{ notes: 'newer' }, {}, {}],
    });
  });

  it('notifies no listener of a response that arrives after the account has closed', async () => {
    const { editor, planId, fetchPlan, saveAsOwner } = await createPlanGroup(server);
    const device = await openPlanDevice(server, editor);
    await device.account.close('suspended');
    const notifiedVersions = [];
    device.plans.addPlanListener(({ version }) => notifiedVersions.push(version));
    await saveAsOwner(0, { notes: 'late' });
    await device.plans.storePlan(await fetchPlan(editor));
    await device.plans.markChangesSeen(planId, 2);
    expect(notifiedVersions).toEqual([]);
  });

  it('fetches many new plans with one request and one store update', async () => {
    const user = await createTestUser(server);
    const device = await openPlanDevice(server, user);
    await device.setOnline(false);
    await Promise.all(Array.from({ length: 12 }, () => createTestPlan(user)));
    device.requestLog.length = 0;
    const planCounts = new Set([0]);
    device.plans.store.subscribe(({ plans }) => planCounts.add(Object.keys(plans).length));
    await device.setOnline(true);
    await expect.poll(() => [...planCounts]).toEqual([0, 12]);
    expect(device.requestLog.filter((route) => route.includes('/plans'))).toEqual(['GET /plans']);
  });
});

describe('receipts', () => {
  it('sends plan:received only after the version is stored', async () => {
    const { owner, editor, planId, saveAsOwner } = await createPlanGroup(server);
    const [author, receiver] = await Promise.all([owner, editor].map((user) => openPlanDevice(server, user)));
    function getDeliveredVersion(device) {
      return device.getPlan(planId).members.find(({ userId }) => userId === editor.id).deliveredVersion;
    }
    await expect.poll(() => [author, receiver].map(getDeliveredVersion)).toEqual([1, 1]);

    const { storage } = receiver.services;
    const { writeValues } = storage;
    let resumeWrites;
    const resumption = new Promise((resolve) => (resumeWrites = resolve));
    storage.writeValues = vi.fn((writes) => resumption.then(() => writeValues(writes)));
    const emitEvent = vi.spyOn(receiver.account.connection, 'emitEvent');
    await saveAsOwner(0, { notes: 'new' });
    // The author's own receipt completes a round trip that the receiver's would have completed too.
    await expect
      .poll(() => author.getPlan(planId).members.find(({ role }) => role === 'owner').deliveredVersion)
      .toBe(2);
    expect(storage.writeValues).toHaveBeenCalled();
    expect(emitEvent).not.toHaveBeenCalled();
    expect(getDeliveredVersion(author)).toBe(1);

    resumeWrites();
    await expect.poll(() => getDeliveredVersion(author)).toBe(2);
    expect(emitEvent.mock.calls).toEqual([['plan:received', { planId, version: 2 }]]);
  });
});

describe('removal', () => {
  it('erases a plan lost while offline, and reports the save that it discards', async () => {
    const { owner, editor, planId, editorPath } = await createPlanGroup(server);
    const device = await openPlanDevice(server, editor);
    const removalListener = vi.fn();
    device.plans.addRemovalListener(removalListener);
    await device.setOnline(false);
    await device.saveCheckpoint(planId, 0, { notes: 'queued' });
    await owner.requestBody('DELETE', editorPath);
    await device.setOnline(true);

    await expect.poll(() => device.listFailureMessages()).toEqual([expect.stringContaining('no longer have access')]);
    expect(removalListener).toHaveBeenCalledExactlyOnceWith(planId);
    expect([...device.storedEntries.values()].join()).not.toContain('Lake hut');
  });

  it('reports a draft that a deletion discards, except on the device that requested the deletion', async () => {
    const { owner, editor, planId } = await createPlanGroup(server);
    const devices = await Promise.all([owner, editor].map((user) => openPlanDevice(server, user)));
    for (const device of devices) await device.editCheckpoint(planId, 0, { notes: 'draft' });
    await devices[0].plans.deletePlan(planId);
    await expect.poll(() => devices[1].listFailureMessages()).toEqual([expect.stringContaining('were not saved')]);
    expect(devices[0].listFailureMessages()).toEqual([]);
  });

  it('keeps a plan that an outdated sync:state omits', async () => {
    const { editor, planId } = await createPlanGroup(server);
    const device = await openPlanDevice(server, editor);
    await device.editCheckpoint(planId, 0, { notes: 'draft' });
    device.injectEvent('sync:state', { plans: [] });
    await device.plans.refreshPlan(planId);
    expect(listNotes(device.getRecord(planId).edits.draft)).toEqual(['draft', '', '']);
  });

  it('restores a removed plan on rejoining, and not from a response that predates the removal', async () => {
    const { owner, editor, planId, planPath, editorPath, fetchPlan } = await createPlanGroup(server);
    const device = await openPlanDevice(server, editor);
    const outdatedPlan = await fetchPlan(editor);
    const delayedResponse = device.delayResponse(`GET ${planPath}`);
    const slowRefresh = device.plans.refreshPlan(planId);
    const releaseResponse = await delayedResponse;
    await owner.requestBody('DELETE', editorPath);
    await device.waitForVersion(planId, undefined);

    releaseResponse();
    await slowRefresh;
    expect(device.getPlan(planId)).toBeUndefined();
    await device.plans.storePlan(outdatedPlan);
    expect(device.getPlan(planId)).toBeUndefined();

    await addTestMember(owner, planId, editor, 'view');
    await device.waitForVersion(planId, 1);
    expect(device.plans.isPlanRemoved(planId)).toBe(false);
  });
});
