import { randomUUID } from 'node:crypto';

import { MAX_CHECKPOINT_COUNT, MAX_NOTES_LENGTH, planSchema } from '@waypact/core';
import { addTestMember, createCheckpoint, createTestPlan, saveTestPlan } from '@waypact/dev/testing/test-plans';
import { startTestServer } from '@waypact/dev/testing/test-server';
import { createTestUser, createTestUsers } from '@waypact/dev/testing/test-users';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { pruneVersions } from '../src/services/plan-history';

let server, owner, editor, plan;

beforeAll(async () => {
  server = await startTestServer();
  [owner, editor] = await createTestUsers(server, 2);
});
afterAll(() => server.close());
beforeEach(async () => {
  plan = await createTestPlan(owner, { checkpoints: ['Pier', 'Hut'].map((name) => createCheckpoint({ name })) });
  await addTestMember(owner, plan.id, editor, 'edit');
});

const fetchPlan = () => owner.requestBody('GET', `/plans/${plan.id}`);
const patchPlan = (diff, fields = {}) =>
  editor.sendRequest('PATCH', `/plans/${plan.id}`, { saveId: randomUUID(), version: 1, diff, ...fields });

describe('creation', () => {
  test('returns a draft at version 1 in the wire form', () => {
    expect(planSchema.strict().parse(plan)).toMatchObject({ version: 1, status: 'draft', role: 'owner' });
  });

  test('returns 200 when the owner repeats the id, and 409 for another user or after deletion', async () => {
    const request = { id: plan.id, title: 'Other', checkpoints: [] };
    expect(await owner.sendRequest('POST', '/plans', request)).toMatchObject({
      status: 200,
      body: { title: plan.title },
    });
    expect((await editor.sendRequest('POST', '/plans', request)).status).toBe(409);
    await owner.requestBody('DELETE', `/plans/${plan.id}`);
    expect((await owner.sendRequest('POST', '/plans', request)).status).toBe(409);
  });

  test('stores a plan at the limits unchanged, and refuses one more checkpoint', async () => {
    const notes = '\u0001"山'.repeat(MAX_NOTES_LENGTH).slice(0, MAX_NOTES_LENGTH);
    const checkpoints = Array.from({ length: MAX_CHECKPOINT_COUNT }, () => createCheckpoint({ notes }));
    expect((await saveTestPlan(editor, plan, { checkpoints })).body.checkpoints).toEqual(checkpoints);
    const diff = { added: [{ index: 0, checkpoint: createCheckpoint() }] };
    expect((await patchPlan(diff, { version: 2 })).status).toBe(400);
  });

  test('duplicates the content under new IDs, without the members', async () => {
    const copy = await owner.requestBody('POST', `/plans/${plan.id}/duplicate`, { id: randomUUID() });
    expect(copy.checkpoints.map(({ name }) => name)).toEqual(['Pier', 'Hut']);
    expect(copy.checkpoints[0].id).not.toBe(plan.checkpoints[0].id);
    expect(copy.members).toHaveLength(1);
  });
});

describe('saves', () => {
  test('increments the version by 1 and records the author', async () => {
    const checkpoints = plan.checkpoints.toReversed();
    const { body } = await saveTestPlan(editor, plan, { checkpoints });
    expect(body).toMatchObject({ version: 2, savedVersion: 2, updatedBy: editor.id, checkpoints });
  });

  test('applies a diff, and refuses one that does not fit the version', async () => {
    expect((await patchPlan({ removedIds: [randomUUID()] })).status).toBe(400);
    await patchPlan({ edited: [{ id: plan.checkpoints[1].id, notes: 'Bring cash' }] });
    expect((await fetchPlan()).checkpoints.map(({ notes }) => notes)).toEqual(['', 'Bring cash']);
  });

  test('commits exactly one of several concurrent saves of a version', async () => {
    const { body: savedPlan } = await saveTestPlan(owner, plan);
    const responses = await Promise.all(Array.from({ length: 8 }, () => saveTestPlan(editor, savedPlan)));
    const errorCodes = responses.flatMap(({ body }) => body.error?.code ?? []);
    expect(errorCodes).toEqual(Array(7).fill('plan_version_conflict'));
    expect((await fetchPlan()).version).toBe(3);
  });

  test('returns the original savedVersion for a repeated saveId, and keeps the save in between', async () => {
    const saveId = randomUUID();
    const { body: savedPlan } = await saveTestPlan(editor, plan, { saveId });
    await saveTestPlan(owner, savedPlan, { checkpoints: [] });
    const expectedBody = { savedVersion: 2, version: 3, checkpoints: [] };
    expect((await saveTestPlan(editor, plan, { saveId })).body).toMatchObject(expectedBody);
    expect((await saveTestPlan(editor, plan, { saveId, version: 3 })).body).toMatchObject(expectedBody);
  });

  test('lets only the owner overwrite or rename', async () => {
    await saveTestPlan(owner, plan, { title: 'Renamed' });
    expect((await saveTestPlan(editor, plan, { overwrite: true })).status).toBe(403);
    expect((await saveTestPlan(editor, plan, { title: 'Mine' })).status).toBe(403);
    expect((await patchPlan({ title: 'Mine' }, { version: 2 })).status).toBe(403);
    expect((await saveTestPlan(editor, plan, { title: plan.title })).status).toBe(409);
    expect((await saveTestPlan(owner, plan, { overwrite: true, overwrittenVersion: 1 })).status).toBe(409);
    expect((await saveTestPlan(owner, plan, { overwrite: true })).body.version).toBe(3);
  });

  test('refuses a save by a demoted editor although the plan is cached', async () => {
    const { body: savedPlan } = await saveTestPlan(editor, plan);
    await owner.requestBody('PATCH', `/plans/${plan.id}/members/${editor.id}`, { role: 'view' });
    expect((await saveTestPlan(editor, savedPlan)).status).toBe(403);
    expect((await fetchPlan()).version).toBe(2);
  });

  test('refuses a checkpoint ID of another plan, and changes neither plan', async () => {
    const otherPlan = await createTestPlan(editor);
    const { body } = await saveTestPlan(editor, plan, { checkpoints: otherPlan.checkpoints });
    expect(body.error.code).toBe('foreign_plan_resource');
    expect((await fetchPlan()).checkpoints).toEqual(plan.checkpoints);
    expect(await editor.requestBody('GET', `/plans/${otherPlan.id}`)).toEqual(otherPlan);
  });
});

describe('history', () => {
  test('lists authors and changes, and returns the content of an earlier version', async () => {
    await saveTestPlan(editor, plan, { checkpoints: plan.checkpoints.slice(1) });
    expect((await owner.requestBody('GET', `/plans/${plan.id}/versions`)).items).toMatchObject([
      { version: 1, authorName: 'Ana', changes: [] },
      { version: 2, authorName: 'Ben', changes: [{ kind: 'removed', name: 'Pier' }] },
    ]);
    expect((await editor.requestBody('GET', `/plans/${plan.id}/versions/1`)).checkpoints).toEqual(plan.checkpoints);
  });

  test('shows an editor nothing from before they joined', async () => {
    await saveTestPlan(owner, plan, { checkpoints: [] });
    const lateEditor = await createTestUser(server);
    await addTestMember(owner, plan.id, lateEditor, 'edit');
    for (const path of ['versions', 'changes?since=1']) {
      const { items } = await lateEditor.requestBody('GET', `/plans/${plan.id}/${path}`);
      expect(items).toMatchObject([{ version: 2, changes: [] }]);
    }
    expect((await lateEditor.sendRequest('GET', `/plans/${plan.id}/versions/1`)).status).toBe(404);
  });

  test('keeps the last 100 versions, and still recognizes the saveId of an older one', async () => {
    const saveId = randomUUID();
    await patchPlan({}, { saveId });
    for (let version = 2; version < 105; version += 1) await patchPlan({}, { version });
    await pruneVersions(server.context);
    const { items } = await owner.requestBody('GET', `/plans/${plan.id}/versions`);
    expect([items.length, items[0].version]).toEqual([100, 6]);
    expect((await owner.requestBody('GET', `/plans/${plan.id}/versions/6`)).checkpoints).toEqual(plan.checkpoints);
    expect((await patchPlan({}, { saveId })).body.version).toBe(2);
  });
});
