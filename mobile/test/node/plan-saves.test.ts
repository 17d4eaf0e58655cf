import { MAX_CHECKPOINT_COUNT } from '@waypact/core';
import { createPlanGroup, listNotes } from '@waypact/dev/testing/test-plan-groups';
import { createCheckpoint } from '@waypact/dev/testing/test-plans';
import { startTestServer } from '@waypact/dev/testing/test-server';
import { createTestUser } from '@waypact/dev/testing/test-users';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createTabStores, openPlanDevice } from '../support/plan-device';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe('drafts', () => {
  it('keeps a draft across an incoming version and a restart, and merges it on Reload', async () => {
    const { editor, planId, fetchPlan, saveAsOwner } = await createPlanGroup(server);
    const device = await openPlanDevice(server, editor);
    await device.editCheckpoint(planId, 0, { notes: 'mine' });
    await saveAsOwner(1, { notes: 'theirs' });
    await device.waitForStatus(planId, 'needs-review');
    await device.restartApp();
    expect(listNotes(device.getRecord(planId).edits.draft)).toEqual(['mine', '', '']);

    await device.plans.saveDraft(planId);
    await expect.poll(() => device.getRecord(planId).edits.isReviewRequested).toBe(true);
    await device.plans.reloadDraft(planId, device.getPlan(planId));
    await device.waitForStatus(planId, 'unsaved');
    expect((await fetchPlan()).version).toBe(2);

    await device.plans.saveDraft(planId);
    await device.waitForStatus(planId, 'up-to-date');
    expect(listNotes(await fetchPlan())).toEqual(['mine', 'theirs', '']);
  });

  it('writes one version when Save is pressed twice', async () => {
    const { editor, planId, fetchPlan } = await createPlanGroup(server);
    const device = await openPlanDevice(server, editor);
    await device.editCheckpoint(planId, 0, { notes: 'mine' });
    await Promise.all([device.plans.saveDraft(planId), device.plans.saveDraft(planId)]);
    await device.waitForStatus(planId, 'up-to-date');
    expect((await fetchPlan()).version).toBe(2);
  });

  it('refuses to queue a draft with too many checkpoints, and keeps it', async () => {
    const { editor, planId } = await createPlanGroup(server);
    const device = await openPlanDevice(server, editor);
    const checkpoints = Array.from({ length: MAX_CHECKPOINT_COUNT + 1 }, () => createCheckpoint());
    await device.plans.updateDraft(planId, ({ title }) => ({ title, checkpoints }));
    await expect(device.plans.saveDraft(planId)).rejects.toThrow(RangeError);
    expect(device.getRecord(planId).edits).toMatchObject({ queuedSaves: [], draft: { checkpoints } });
  });

  it('requests a review at once when a draft known to be stale is saved offline', async () => {
    const { editor, planId, saveAsOwner } = await createPlanGroup(server);
    const device = await openPlanDevice(server, editor);
    await device.editCheckpoint(planId, 0, { notes: 'mine' });
    await saveAsOwner(0, { notes: 'theirs' });
    await device.waitForVersion(planId, 2);
    await device.setOnline(false);
    await device.plans.saveDraft(planId);
    expect(device.getRecord(planId).edits).toMatchObject({ queuedSaves: [], isReviewRequested: true });
  });

  it("overwrites once despite a lost response, and bases the next save on the overwrite's version", async () => {
    const { owner, planId, planPath, fetchPlan, saveAsOwner } = await createPlanGroup(server);
    const device = await openPlanDevice(server, owner);
    await device.editCheckpoint(planId, 0, { notes: 'mine' });
    await saveAsOwner(1, { notes: 'theirs' });
    await device.waitForStatus(planId, 'needs-review');
    await device.setOnline(false);
    await device.plans.saveDraft(planId, { overwrittenVersion: 2 });
    await device.saveCheckpoint(planId, 2, { notes: 'later' });
    await Promise.all([device.dropResponse(`PUT ${planPath}`), device.setOnline(true)]);
    await device.account.outbox.flushQueues();
    await device.waitForStatus(planId, 'up-to-date');
    expect((await fetchPlan()).version).toBe(4);
    expect(listNotes(await fetchPlan())).toEqual(['mine', '', 'later']);
  });

  it('returns a queued overwrite for review if a version that the owner has not seen precedes it', async () => {
    const { owner, planId, fetchPlan, saveAsOwner } = await createPlanGroup(server);
    const device = await openPlanDevice(server, owner);
    await device.editCheckpoint(planId, 0, { notes: 'mine' });
    await saveAsOwner(1, { notes: 'seen' });
    await device.waitForStatus(planId, 'needs-review');
    await device.setOnline(false);
    await device.plans.saveDraft(planId, { overwrittenVersion: 2 });
    await saveAsOwner(2, { notes: 'unseen' });
    await device.setOnline(true);
    await device.waitForStatus(planId, 'needs-review');
    expect(listNotes(await fetchPlan())).toEqual(['', 'seen', 'unseen']);
  });

  it('keeps unsent work when the session expires', async () => {
    const { editor, planId, fetchPlan } = await createPlanGroup(server);
    const device = await openPlanDevice(server, editor);
    await device.setOnline(false);
    await device.saveCheckpoint(planId, 0, { notes: 'queued' });
    await device.editCheckpoint(planId, 1, { notes: 'draft' });
    await device.account.close('expired');
    await device.restartApp();
    expect(device.getPlan(planId)).toBeUndefined();

    await device.setOnline(true);
    await device.waitForStatus(planId, 'unsaved');
    expect(listNotes(await fetchPlan())).toEqual(['queued', '', '']);
    expect(listNotes(device.getRecord(planId).edits.draft)).toEqual(['queued', 'draft', '']);
  });
});

describe('queued saves', () => {
  it('creates a plan and sends several saves made offline, after a restart and a lost response', async () => {
    const user = await createTestUser(server);
    const device = await openPlanDevice(server, user);
    await device.setOnline(false);
    const planId = await device.plans.createPlan({
      title: 'Ridge',
      checkpoints: [createCheckpoint(), createCheckpoint()],
    });
    await device.saveCheckpoint(planId, 0, { notes: 'first' });
    await device.saveCheckpoint(planId, 1, { notes: 'second' });
    await device.restartApp();
    expect(listNotes(device.getPlan(planId))).toEqual(['first', 'second']);

    await Promise.all([device.dropResponse('POST /plans'), device.setOnline(true)]);
    await device.waitForStatus(planId, 'up-to-date');
    expect(await user.requestBody('GET', `/plans/${planId}`)).toMatchObject({
      version: 3,
      checkpoints: [{ notes: 'first' }, { notes: 'second' }],
    });
  });

  it('deletes a plan whose creation was committed but not confirmed', async () => {
    const user = await createTestUser(server);
    const device = await openPlanDevice(server, user);
    const droppedResponse = device.dropResponse('POST /plans', () => device.setOnline(false));
    const planId = await device.plans.createPlan({ title: 'Ridge', checkpoints: [] });
    await droppedResponse;
    await device.plans.deletePlan(planId);
    expect(device.getPlan(planId)).toBeUndefined();

    await device.setOnline(true);
    await expect.poll(() => device.account.outbox.store.getState().entries).toEqual([]);
    expect((await user.sendRequest('GET', `/plans/${planId}`)).status).toBe(404);
    expect(device.getPlan(planId)).toBeUndefined();
  });

  it('returns stale saves and the draft behind them as one draft for review', async () => {
    const { editor, planId, fetchPlan, saveAsOwner } = await createPlanGroup(server);
    const device = await openPlanDevice(server, editor);
    await device.setOnline(false);
    await device.saveCheckpoint(planId, 0, { notes: 'first' });
    await device.saveCheckpoint(planId, 1, { notes: 'second' });
    await device.editCheckpoint(planId, 2, { notes: 'draft' });
    await saveAsOwner(0, { notes: 'theirs' });
    await device.setOnline(true);

    await expect.poll(() => device.account.outbox.store.getState().entries).toEqual([]);
    expect(device.plans.getSyncStatus(planId)).toBe('needs-review');
    const { edits } = device.getRecord(planId);
    expect(edits).toMatchObject({ base: { version: 1 }, queuedSaves: [], isReviewRequested: true });
    expect(listNotes(edits.draft)).toEqual(['first', 'second', 'draft']);
    expect(listNotes(await fetchPlan())).toEqual(['theirs', '', '']);
  });

  it('creates no second version after a lost response, and does not erase a save made in between', async () => {
    const { editor, planId, planPath, fetchPlan, saveAsOwner } = await createPlanGroup(server);
    const device = await openPlanDevice(server, editor);
    const droppedResponse = device.dropResponse(`PATCH ${planPath}`, () => device.setOnline(false));
    await device.saveCheckpoint(planId, 0, { notes: 'first' });
    await droppedResponse;
    await device.saveCheckpoint(planId, 1, { notes: 'second' });
    await saveAsOwner(2, { notes: 'theirs' });
    await device.setOnline(true);

    await device.waitForStatus(planId, 'needs-review');
    const serverPlan = await fetchPlan();
    expect(serverPlan.version).toBe(3);
    expect(listNotes(serverPlan)).toEqual(['first', '', 'theirs']);
    await device.plans.reloadDraft(planId, device.getPlan(planId));
    expect(listNotes(device.getRecord(planId).edits.draft)).toEqual(['first', 'second', 'theirs']);
  });

  it('returns a save that arrives after a demotion as a draft, and tells the user', async () => {
    const { owner, editor, planId, editorPath, fetchPlan } = await createPlanGroup(server);
    const device = await openPlanDevice(server, editor);
    await device.setOnline(false);
    await device.saveCheckpoint(planId, 0, { notes: 'mine' });
    await owner.requestBody('PATCH', editorPath, { role: 'view' });
    await device.setOnline(true);

    await expect
      .poll(() => device.listFailureMessages())
      .toEqual([expect.stringMatching(/kept as a draft.*permission/)]);
    expect(listNotes(device.getRecord(planId).edits.draft)).toEqual(['mine', '', '']);
    expect(device.getPlan(planId)).toMatchObject({ role: 'view', checkpoints: (await fetchPlan()).checkpoints });
  });

  it('returns a save that arrives after the trip ended as a draft, and tells the user', async () => {
    const { owner, editor, planId, planPath } = await createPlanGroup(server);
    const device = await openPlanDevice(server, editor);
    await device.setOnline(false);
    await device.saveCheckpoint(planId, 0, { notes: 'mine' });
    await owner.requestBody('POST', `${planPath}/start`, { lat: 47, lon: 9 });
    await owner.requestBody('POST', `${planPath}/end`);
    await device.setOnline(true);

    await expect.poll(() => device.listFailureMessages()).toEqual([expect.stringContaining('This trip has ended')]);
    expect(listNotes(device.getRecord(planId).edits.draft)).toEqual(['mine', '', '']);
  });
});

describe('browser tabs', () => {
  it('combines concurrent edits in one draft, and sends its save once', async () => {
    const { editor, planId, fetchPlan } = await createPlanGroup(server);
    const tabs = await Promise.all(createTabStores(2).map((storage) => openPlanDevice(server, editor, { storage })));
    await Promise.all(tabs.map((tab, index) => tab.editCheckpoint(planId, index, { notes: `tab ${index}` })));
    await expect.poll(() => listNotes(tabs[0].getRecord(planId).edits.draft)).toEqual(['tab 0', 'tab 1', '']);

    await Promise.all(tabs.map((tab) => tab.plans.saveDraft(planId)));
    await Promise.all(tabs.map((tab) => tab.waitForStatus(planId, 'up-to-date')));
    expect(tabs.flatMap((tab) => tab.requestLog).filter((route) => route === 'plan:save')).toHaveLength(1);
    expect(listNotes(await fetchPlan())).toEqual(['tab 0', 'tab 1', '']);
  });
});
