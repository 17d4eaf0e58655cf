import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { findTablesContaining } from '@waypact/dev/testing/database-rows';
import { uploadLandscapePhoto } from '@waypact/dev/testing/test-images';
import { addTestMember, createCheckpoint, createTestPlan, saveTestPlan } from '@waypact/dev/testing/test-plans';
import { startTestServer, type TestServer } from '@waypact/dev/testing/test-server';
import { connectTestSocket } from '@waypact/dev/testing/test-sockets';
import { createTestUsers } from '@waypact/dev/testing/test-users';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { REPOSITORY_DIRECTORY } from '../src/paths';
import { findReport, listReportImages, removeReportedContent } from '../src/services/moderation';
import { deleteClosedReportCopies } from '../src/services/reports';
import { uploadTestAvatar } from './support/uploads';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function createSharedPlan() {
  const [owner, viewer, nonMember] = await createTestUsers(server, 3);
  const checkpoint = createCheckpoint({ name: randomUUID(), notes: randomUUID(), photoKeys: [randomUUID()] });
  const plan = await createTestPlan(owner, { checkpoints: [createCheckpoint()] });
  await addTestMember(owner, plan.id, viewer, 'view');
  const savedPlan = (await saveTestPlan(owner, plan, { checkpoints: [checkpoint, ...plan.checkpoints] })).body;
  const photoKey = await uploadLandscapePhoto(owner, plan.id, checkpoint.photoKeys[0]);
  const targetIds = { plan: plan.id, checkpoint: checkpoint.id, photo: photoKey, profile: owner.id };

  function sendReport(targetType: string, reporter = viewer, fields = {}) {
    const request = { targetType, targetId: targetIds[targetType], reason: 'spam', ...fields };
    return reporter.sendRequest('POST', '/reports', request);
  }
  async function reportAndRemove(targetType: string) {
    const { id } = (await sendReport(targetType)).body;
    await removeReportedContent(server.context, await findReport(server.context, id));
    return id;
  }
  return { owner, viewer, nonMember, plan: savedPlan, checkpoint, photoKey, sendReport, reportAndRemove };
}

describe('reporting', () => {
  it.each(['plan', 'checkpoint', 'photo', 'profile'])('accepts a %s from a member only', async (targetType) => {
    const { nonMember, sendReport } = await createSharedPlan();
    expect(await sendReport(targetType)).toMatchObject({ status: 201, body: { status: 'open', isHidden: false } });
    const unknownResponse = await sendReport(targetType, nonMember, { targetId: randomUUID() });
    expect(await sendReport(targetType, nonMember)).toMatchObject({ status: 404, body: unknownResponse.body });
  });

  it('lets an invitee report the plan and its sender, and nothing inside the plan', async () => {
    const { owner, nonMember, plan, sendReport } = await createSharedPlan();
    await owner.requestBody('POST', `/plans/${plan.id}/invitations`, { role: 'view', publicId: nonMember.publicId });
    const responses = await Promise.all(
      ['plan', 'profile', 'checkpoint', 'photo'].map((targetType) => sendReport(targetType, nonMember)),
    );
    expect(responses.map(({ status }) => status)).toEqual([201, 201, 404, 404]);
    expect(JSON.stringify(responses[0].body)).not.toContain(plan.checkpoints[0].name);
  });

  it('stores a repeated id once, and refuses it to another reporter', async () => {
    const { owner, viewer, sendReport } = await createSharedPlan();
    const fields = { id: randomUUID() };
    await Promise.all([sendReport('plan', viewer, fields), sendReport('plan', viewer, fields)]);
    expect((await viewer.requestBody('GET', '/reports')).items).toHaveLength(1);
    expect((await sendReport('plan', owner, fields)).status).toBe(409);
  });

  it('keeps a copy of a checkpoint that left the plan before the report arrived', async () => {
    const { owner, plan, checkpoint, sendReport } = await createSharedPlan();
    await saveTestPlan(owner, plan, { checkpoints: [] });
    const { id } = (await sendReport('checkpoint')).body;
    await owner.requestBody('DELETE', `/plans/${plan.id}`);
    expect((await findReport(server.context, id)).checkpoints).toEqual([checkpoint]);
    expect(await listReportImages(server.context, id)).toHaveLength(1);
  });

  it('hides and unhides a target once it is reported', async () => {
    const { viewer, plan, sendReport } = await createSharedPlan();
    const hidingPath = `/hidden-content/plan/${plan.id}`;
    expect((await viewer.sendRequest('PUT', hidingPath)).status).toBe(404);
    await sendReport('plan');
    await viewer.requestBody('PUT', hidingPath);
    expect((await sendReport('plan')).body.isHidden).toBe(true);
    await viewer.requestBody('DELETE', hidingPath);
    expect((await viewer.requestBody('GET', '/reports')).items.map(({ isHidden }) => isHidden)).toEqual([false, false]);
  });
});

describe('removal', () => {
  it('delivers the removal of a checkpoint, and leaves no copy once the retention has passed', async () => {
    const { owner, viewer, plan, checkpoint, photoKey, reportAndRemove } = await createSharedPlan();
    const socket = await connectTestSocket(viewer);
    const reportId = await reportAndRemove('checkpoint');
    expect(await socket.waitForEvent('plan:updated')).toMatchObject({
      version: plan.version + 1,
      change: { diff: { removedIds: [checkpoint.id] }, updatedBy: null },
    });
    const { items: versions } = await owner.requestBody('GET', `/plans/${plan.id}/versions`);
    expect(versions.map(({ isModeration }) => isModeration)).toEqual([undefined, undefined, true]);
    for (const text of [checkpoint.name, checkpoint.notes]) {
      expect(await findTablesContaining(server.context.db, text)).toEqual(['public.reports']);
    }
    expect((await viewer.sendRequest('GET', `/photos/${photoKey}`)).body.error.code).toBe('photo_deleted');
    expect((await saveTestPlan(owner, plan)).status).toBe(409);
    expect((await saveTestPlan(owner, await owner.requestBody('GET', `/plans/${plan.id}`))).status).toBe(200);

    server.clock.advanceTime(15 * 24 * 3_600_000);
    await deleteClosedReportCopies(server.context);
    expect(await findTablesContaining(server.context.db, checkpoint.notes)).toEqual([]);
    expect(await listReportImages(server.context, reportId)).toEqual([]);
  });

  it('removes a photo, which a repeated upload does not restore', async () => {
    const { owner, plan, photoKey, reportAndRemove } = await createSharedPlan();
    await reportAndRemove('photo');
    await uploadLandscapePhoto(owner, plan.id, photoKey);
    expect((await owner.requestBody('GET', `/plans/${plan.id}`)).checkpoints[0].photoKeys).toEqual([]);
    expect((await owner.sendRequest('GET', `/photos/${photoKey}`)).status).toBe(404);
  });

  it("removes a plan from its members' devices", async () => {
    const { viewer, plan, reportAndRemove } = await createSharedPlan();
    const socket = await connectTestSocket(viewer);
    await reportAndRemove('plan');
    expect(await socket.waitForEvent('plan:removed')).toEqual({ planId: plan.id });
  });

  it("resets a profile's name and avatar", async () => {
    const { owner, reportAndRemove } = await createSharedPlan();
    const avatarUrl = await uploadTestAvatar(owner);
    await reportAndRemove('profile');
    expect(await owner.requestBody('GET', '/account')).toMatchObject({ displayName: 'Traveller', avatarUrl: null });
    expect((await fetch(server.origin + avatarUrl)).status).toBe(404);
  });
});

it('lists, shows, closes and removes through the operator command', { timeout: 120_000 }, async () => {
  const { DATABASE_URL, DATA_DIRECTORY } = server.context.config;
  async function runCommand(...parameters: string[]) {
    const nodeArguments = ['--import', 'tsx', 'server/src/cli/reports.ts', ...parameters];
    const options = { cwd: REPOSITORY_DIRECTORY, env: { ...process.env, DATABASE_URL } };
    return (await promisify(execFile)(process.execPath, nodeArguments, options)).stdout;
  }
  const { viewer, photoKey, sendReport } = await createSharedPlan();
  const photoReport = (await sendReport('photo', viewer, { text: 'Clear \u001b[2J screen' })).body;
  const planReport = (await sendReport('plan')).body;
  const outputDirectory = path.join(DATA_DIRECTORY, 'review');

  const [listOutput, showOutput] = await Promise.all([
    runCommand('list'),
    runCommand('show', photoReport.id, outputDirectory),
  ]);
  expect(listOutput).toContain(planReport.id);
  expect(showOutput).toContain('Clear \\x1B[2J screen');
  expect(await readdir(outputDirectory)).toEqual([`${photoKey}.jpg`]);

  await Promise.all([runCommand('close', planReport.id), runCommand('remove', photoReport.id)]);
  expect((await viewer.requestBody('GET', '/reports')).items.map(({ status }) => status)).toEqual(['closed', 'closed']);
  expect((await viewer.sendRequest('GET', `/photos/${photoKey}`)).body.error.code).toBe('photo_deleted');
});
