import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { formatPublicId } from '@waypact/core';
import { sendTestPosition, startTestTrip } from '@waypact/dev/testing/test-group-trips';
import { uploadLandscapePhoto } from '@waypact/dev/testing/test-images';
import { createTestInvitation, listTestInvitations } from '@waypact/dev/testing/test-invitations';
import { addTestMember, createCheckpoint, createTestPlan, saveTestPlan } from '@waypact/dev/testing/test-plans';
import { createTestUser } from '@waypact/dev/testing/test-users';

import { auditScreen } from './support/audit';
import { getButton, getField, openPlanSection, openTab, selectMenuAction, signOut } from './support/controls';
import { expect, signIn, test } from './support/fixtures';

/** Chromium's fake camera shows this file, which it reads when a page opens the camera. One JPEG is valid MJPEG. */
const CAMERA_FILE_PATH = path.join(tmpdir(), `waypact-camera-${randomUUID()}.mjpeg`);

test.use({
  launchOptions: async ({ launchOptions }, provide) => {
    const cameraArguments = [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      `--use-file-for-fake-video-capture=${CAMERA_FILE_PATH}`,
    ];
    await provide({ ...launchOptions, args: [...(launchOptions.args ?? []), ...cameraArguments] });
    await rm(CAMERA_FILE_PATH, { force: true });
  },
});

let ana, ben;

test.beforeEach(async ({ server }) => {
  [ana, ben] = await Promise.all([createTestUser(server, 'Ana'), createTestUser(server, 'Ben')]);
});

const getMemberItem = (page, name) => page.getByRole('group', { name, exact: true });
const getPeoplePath = ({ id }) => `/plans/${id}?section=people`;
const readDeviceStorage = async (page) => JSON.stringify(await page.context().storageState({ indexedDB: true }));

/** The headless shell ignores `grantPermissions` for the camera, so a launch argument grants every request. */
function denyNextCameraRequest(page) {
  return page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      delete navigator.mediaDevices.getUserMedia;
      throw new DOMException('Permission denied', 'NotAllowedError');
    };
  });
}

async function inviteById(page, typedId) {
  await getField(page, 'User ID').fill(typedId);
  await getButton(page, 'Invite').click();
}

test('acceptance check 4: Invite by ID', async ({ openDevice }) => {
  const plan = await createTestPlan(ana);
  const [anaPage, benPage] = await Promise.all([
    openDevice({ user: ana, path: getPeoplePath(plan) }),
    openDevice({ user: ben, path: '/plans' }),
  ]);
  await expect(getButton(benPage, 'Create plan')).toBeVisible();

  await inviteById(anaPage, '0000 0000');
  await expect(anaPage.getByRole('alert')).toContainText('No one has this ID');
  await inviteById(anaPage, ana.publicId);
  await expect(anaPage.getByRole('alert')).toContainText("That's your own ID");
  await inviteById(anaPage, ` ${formatPublicId(ben.publicId).toLowerCase()} `);
  await expect(anaPage.getByText('Invitation sent to Ben')).toBeVisible();
  await expect(anaPage.getByText(`${formatPublicId(ben.publicId)} · View only · Expires in 7 days`)).toBeVisible();
  await inviteById(anaPage, ben.publicId);
  await expect(anaPage.getByRole('alert')).toContainText('already has a pending invitation');

  await getButton(benPage, 'Invites, 1 pending').click();
  await expect(benPage.getByText('Ana invited you')).toBeVisible();
  await auditScreen(benPage, 'inbox');
  await getButton(benPage, 'Accept').click();
  await expect(getMemberItem(anaPage, 'Ben')).toContainText('View only');
  await expect(anaPage.getByText('Pending invitations')).toBeHidden();
  await inviteById(anaPage, ben.publicId);
  await expect(anaPage.getByRole('alert')).toContainText('already in the plan');

  await expect(benPage.getByText('Ana owns this plan')).toBeVisible();
  await expect(getButton(benPage, 'Add checkpoint')).toHaveCount(0);
  await getButton(benPage, /^Stop 1: /).click();
  for (const label of ['Name', 'Notes']) await expect(benPage.getByLabel(label, { exact: true })).not.toBeEditable();
  expect((await saveTestPlan(ben, plan, { checkpoints: [] })).status).toBe(403);
});

test('acceptance check 5: Invite by QR', async ({ openDevice }) => {
  const plan = await createTestPlan(ana);
  const [anaPage, benPage] = await Promise.all([
    openDevice({ user: ana, path: getPeoplePath(plan) }),
    openDevice({ user: ben, path: '/invites' }),
  ]);
  await anaPage.getByRole('radio', { name: 'Can edit' }).click();
  await getButton(anaPage, 'Show QR code').click();
  await expect(anaPage.getByRole('dialog').getByRole('img', { name: 'QR code' }).locator('svg')).toBeVisible();
  await anaPage.screenshot({ path: CAMERA_FILE_PATH, type: 'jpeg' });
  await auditScreen(anaPage, 'qr-code');
  await getButton(anaPage, 'Close').click();

  await denyNextCameraRequest(benPage);
  await getButton(benPage, 'Scan QR').click();
  await expect(benPage.getByText('Camera access is off')).toBeVisible();
  await auditScreen(benPage, 'scan');
  await getButton(benPage, 'Retry').click();
  await expect(benPage.getByRole('dialog')).toContainText(/Ana invites you to.*Ridge weekend.*Can edit/);
  await getButton(benPage, 'Join plan').click();

  await expect(benPage.getByRole('heading', { name: plan.title })).toBeVisible();
  await expect(getMemberItem(anaPage, 'Ben')).toContainText('Can edit');
});

test('acceptance check 7: Blocking', async ({ openDevice }) => {
  const plan = await createTestPlan(ben);
  await createTestInvitation(ben, plan.id, { publicId: ana.publicId });
  const [anaPage, benPage] = await Promise.all([
    openDevice({ user: ana, path: '/invites' }),
    openDevice({ user: ben, path: getPeoplePath(plan) }),
  ]);
  await expect(benPage.getByText('Pending invitations')).toBeVisible();
  await selectMenuAction(anaPage, plan.title, 'Block sender');
  await getButton(anaPage, 'Block').click();
  await expect(anaPage.getByText('No invitations')).toBeVisible();
  await expect(benPage.getByText('Pending invitations')).toBeHidden();

  await inviteById(benPage, ana.publicId);
  await expect(getButton(benPage, 'Revoke the invitation to Ana')).toBeVisible();
  expect(await listTestInvitations(ana)).toEqual([]);
  await expect(anaPage.getByText('No invitations')).toBeVisible();
});

test('a demotion and a promotion reach the open editor, which keeps the draft', async ({ openDevice }) => {
  const plan = await createTestPlan(ana);
  await addTestMember(ana, plan.id, ben, 'edit');
  await createTestInvitation(ana, plan.id, { role: 'edit' });
  const [anaPage, benPage] = await Promise.all([
    openDevice({ user: ana, path: getPeoplePath(plan) }),
    openDevice({ user: ben, path: `/plans/${plan.id}` }),
  ]);
  await getButton(benPage, /^Stop 1: /).click();
  await getField(benPage, 'Name').fill('Boat house');
  await getButton(benPage, 'Done').click();
  await expect(getButton(benPage, 'Save')).toBeVisible();

  const benItem = getMemberItem(anaPage, 'Ben');
  await expect(anaPage.getByText('You and Ben can change it · 1 open QR code')).toBeVisible();
  await benItem.getByRole('button').click();
  await benItem.getByRole('radio', { name: 'View only' }).click();
  await expect(anaPage.getByText('QR codes and links were revoked')).toBeVisible();
  await expect(anaPage.getByText('Only you can change it', { exact: true })).toBeVisible();
  await expect(benPage.getByText('Ana changed your access to view only.')).toBeVisible();
  await expect(getButton(benPage, 'Copy')).toBeVisible();
  await expect(getButton(benPage, 'Save')).toBeHidden();
  await auditScreen(anaPage, 'people');

  await benItem.getByRole('radio', { name: 'Can edit' }).click();
  await getButton(anaPage, 'Back').click();
  await getButton(benPage, 'Save').click();
  await expect(anaPage.getByRole('button', { name: plan.title })).toContainText(/Updated.*Ben renamed.*Boat house/);
  await auditScreen(anaPage, 'plan-list');
});

test('a removal closes the plan and erases it from online and offline devices', async ({ openDevice }) => {
  const photoKey = randomUUID();
  const plan = await startTestTrip(ana, [ben], { checkpoints: [createCheckpoint({ photoKeys: [photoKey] })] });
  await uploadLandscapePhoto(ana, plan.id, photoKey);
  await sendTestPosition(ana, plan.id, { lat: 47.061234 });
  await sendTestPosition(ben, plan.id);
  const planDataPattern = new RegExp([plan.title, 'Lake hut', photoKey, '47.061234'].join('|'));
  const [anaPage, onlinePage] = await Promise.all([
    openDevice({ user: ana }),
    openDevice({ user: ben, path: `/plans/${plan.id}` }),
  ]);
  const offlinePage = await openDevice({ user: ben, path: '/plans' });
  for (const page of [onlinePage, offlinePage]) {
    await expect.poll(() => readDeviceStorage(page)).toContain(`/${photoKey}`);
  }
  await offlinePage.context().setOffline(true);
  await expect(offlinePage.getByText("You're offline")).toBeVisible();

  const benMarker = anaPage.getByLabel(/^Ben · /);
  await expect(benMarker).toHaveCount(1);
  await openTab(anaPage, 'Plans');
  await anaPage.getByText('1 checkpoint · 2 people').click();
  await openPlanSection(anaPage, 'People');
  await getMemberItem(anaPage, 'Ben').getByRole('button').click();
  await getButton(anaPage, 'Remove from plan').click();
  await getButton(anaPage, 'Remove').click();
  await expect(anaPage.getByText('Ben was removed.')).toBeVisible();
  await expect(onlinePage.getByText('This plan is no longer available')).toBeVisible();
  await getButton(anaPage, 'Back').click();
  await openTab(anaPage, 'Map');
  await expect(anaPage.getByTestId('map').locator('canvas')).toBeVisible();
  await expect(benMarker).toHaveCount(0);

  await offlinePage.context().setOffline(false);
  await expect(offlinePage.getByText('No plans yet')).toBeVisible();
  for (const page of [onlinePage, offlinePage]) {
    await expect.poll(() => readDeviceStorage(page)).not.toMatch(planDataPattern);
  }
});

test('an invite link survives signing in, and the next account sees nothing of it', async ({ openDevice, server }) => {
  const plan = await createTestPlan(ana);
  const { id, token } = await createTestInvitation(ana, plan.id);
  const requestHeads = [];
  const recordRequest = ({ url, headers }) => requestHeads.push(JSON.stringify([url, headers]));
  server.app.server.on('request', recordRequest);

  const page = await openDevice({ path: `/join#${token}` });
  await expect(page).toHaveURL('/sign-in');
  await page.reload();
  await signIn(page, server, ben.email);
  await expect(page.getByText('Ana invites you to')).toBeVisible();
  await auditScreen(page, 'join');
  await getButton(page, 'Join plan').click();
  await expect(page).toHaveURL(`/plans/${plan.id}`);
  server.app.server.off('request', recordRequest);
  expect(requestHeads.join()).toContain('/api/invitations/redeem');
  expect(requestHeads.join()).not.toContain(token);

  await createTestInvitation(ana, (await createTestPlan(ana)).id, { publicId: ben.publicId });
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Invites, 1 pending')).toBeVisible();
  await openTab(page, 'Settings');
  await signOut(page);
  await signIn(page, server, (await createTestUser(server, 'Cleo')).email);
  await openTab(page, 'Plans');
  await expect(page.getByText('No plans yet')).toBeVisible();
  await openTab(page, 'Invites');
  await expect(page.getByText('No invitations')).toBeVisible();
  expect(await readDeviceStorage(page)).not.toMatch(new RegExp([ben.id, ben.email, plan.title, token].join('|')));

  await ana.requestBody('DELETE', `/invitations/${id}`);
  await page.goto(`/join#${token}`);
  await expect(page.getByRole('alert')).toContainText('This invitation was revoked');
});
