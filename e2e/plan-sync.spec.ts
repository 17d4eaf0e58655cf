import type { Page } from '@playwright/test';
import { uploadLandscapePhoto } from '@waypact/dev/testing/test-images';
import { createPlanGroup, listNotes } from '@waypact/dev/testing/test-plan-groups';
import { addTestMember, saveTestPlan } from '@waypact/dev/testing/test-plans';
import { createTestUser } from '@waypact/dev/testing/test-users';

import { auditScreen } from './support/audit';
import { expectCheckpointOrder, getButton, getField, selectMenuAction } from './support/controls';
import { expect, test } from './support/fixtures';
import { waitForServiceWorker } from './support/service-worker';

const DELIVERY_TIMEOUT_MS = 5000;

async function editNotes(page: Page, checkpointName: string, notes: string) {
  await page.getByRole('button', { name: `: ${checkpointName}` }).click();
  await getField(page, 'Notes').fill(notes);
  await getButton(page, 'Done').click();
}

test('acceptance check 6: Plan sync', async ({ server, openDevice }) => {
  const { owner, editor, planId, planPath, fetchPlan } = await createPlanGroup(server);
  const viewer = await createTestUser(server, 'Cleo');
  await addTestMember(owner, planId, viewer, 'view');
  const editorPage = await openDevice({ user: editor, path: planPath });
  const viewerPage = await openDevice({ user: viewer, path: planPath });
  await expect(viewerPage.getByText('Up to date')).toBeVisible();

  await selectMenuAction(editorPage, 'Lake hut', 'Move up');
  await getButton(editorPage, 'Save').click();
  await expectCheckpointOrder(viewerPage, ['Trailhead', 'Lake hut', 'Bridge'], { timeout: DELIVERY_TIMEOUT_MS });
  expect((await fetchPlan()).version).toBe(2);
  await expect(getButton(viewerPage, 'Ben moved Lake hut to stop 2')).toBeVisible();
  await expect(viewerPage.getByText('Changed', { exact: true })).toHaveCount(1);
  await expect(editorPage.getByText('Delivered to 1 of 2')).toBeVisible();
  await auditScreen(viewerPage, 'plan-change-notice');

  await test.step('a member who was away receives the save, and its receipt follows', async () => {
    await getButton(viewerPage, 'Back').click();
    const planCard = getButton(viewerPage, /Ridge weekend/).first();
    await expect(planCard).not.toContainText('Updated');
    await viewerPage.context().setOffline(true);
    await selectMenuAction(editorPage, 'Bridge', 'Delete');
    await getButton(editorPage, 'Save').click();
    await getButton(editorPage, 'Delivered to 0 of 2').click();
    await expect(editorPage.getByText("Hasn't received the latest version")).toHaveCount(2);

    await viewerPage.context().setOffline(false);
    await expect(editorPage.getByText('Delivered to 1 of 2')).toBeVisible();
    await expect(editorPage.getByText("Hasn't received the latest version")).toHaveCount(1);
    await viewerPage.getByText('Updated', { exact: true }).click();
    await expect(getButton(viewerPage, 'Ben removed Bridge')).toBeVisible();
  });
});

test('a stale save offers Reload, which merges both sides and asks about each conflict', async ({
  server,
  openDevice,
}) => {
  const { owner, editor, planPath, fetchPlan, saveAsOwner } = await createPlanGroup(server);
  const page = await openDevice({ user: editor, path: planPath });
  await editNotes(page, 'Trailhead', 'Meet at 8');
  await editNotes(page, 'Bridge', 'Refill water here');
  await saveAsOwner(0, { notes: 'Meet at 9, by the kiosk', name: 'Car park' });
  const plan = await fetchPlan();
  await saveTestPlan(owner, plan, { checkpoints: plan.checkpoints.toSpliced(1, 1) });
  await expect(getButton(page, 'Ana removed Bridge See 1 more change')).toBeVisible();
  await expect(page.getByText('Needs review')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Review your edits to Ridge weekend').click();
  await expectCheckpointOrder(page, ['Trailhead', 'Bridge', 'Lake hut']);

  await getButton(page, 'Save').click();
  const dialog = page.getByRole('dialog');
  await expect(dialog.getByText('Ana renamed Trailhead to Car park and changed its notes')).toBeVisible();
  await expect(getButton(dialog, 'Overwrite')).toHaveCount(0);
  await getButton(page, 'Reload').click();
  await dialog.getByRole('radio', { name: 'Theirs Meet at 9' }).click();
  await expect(getButton(dialog, '1 choice left')).toBeDisabled();
  await dialog.getByRole('radio', { name: 'Refill water here' }).click();
  await auditScreen(page, 'conflict-choices');
  await getButton(page, 'Apply choices').click();

  await expectCheckpointOrder(page, ['Car park', 'Bridge', 'Lake hut']);
  expect((await fetchPlan()).version).toBe(3);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Up to date')).toBeVisible();
  expect(listNotes(await fetchPlan())).toEqual(['Meet at 9, by the kiosk', 'Refill water here', '']);
});

test('the owner overwrites a newer version, then restores it from History', async ({ server, openDevice }) => {
  const { owner, editor, planPath, fetchPlan } = await createPlanGroup(server);
  const page = await openDevice({ user: owner, path: planPath });
  await selectMenuAction(page, 'Bridge', 'Move up');
  const plan = await fetchPlan();
  const [trailhead, , lakeHut] = plan.checkpoints;
  const editedHut = { ...lakeHut, notes: 'Booked for six', photoKeys: [crypto.randomUUID()] };
  await saveTestPlan(editor, plan, { checkpoints: [trailhead, editedHut] });

  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog').getByText('Ben changed the notes and photos of Lake hut')).toBeVisible();
  await auditScreen(page, 'plan-conflict');
  await getButton(page, 'Overwrite').click();
  await expect(page.getByText('Up to date')).toBeVisible();
  expect((await fetchPlan()).checkpoints.map(({ name }) => name)).toEqual(['Bridge', 'Trailhead', 'Lake hut']);

  await selectMenuAction(page, 'Ridge weekend', 'History');
  await expect(getButton(page, /Version \d/)).toHaveText([
    /You.*Current.*Version 3.*Added Bridge as stop 1/,
    /Ben.*Version 2.*Removed Bridge/,
    /You.*Version 1.*Created the plan/,
  ]);
  await auditScreen(page, 'plan-history');
  await page.getByRole('button', { name: 'Version 2' }).click();
  await expect(page.getByText('1 photo has since been deleted')).toBeVisible();
  await auditScreen(page, 'plan-version');
  await getButton(page, 'Restore').click();

  await expectCheckpointOrder(page, ['Trailhead', 'Lake hut']);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Up to date')).toBeVisible();
  expect(await fetchPlan()).toMatchObject({ version: 4, checkpoints: [trailhead, { ...editedHut, photoKeys: [] }] });
});

test('a plan that was never viewed opens offline, and saves from two tabs are sent once on reconnection', async ({
  server,
  openDevice,
}) => {
  const { owner, editor, planId, planPath, fetchPlan, saveAsOwner } = await createPlanGroup(server);
  const photoKey = crypto.randomUUID();
  await uploadLandscapePhoto(owner, planId, photoKey);
  await saveAsOwner(0, { photoKeys: [photoKey] });
  const page = await openDevice({ user: editor, path: '/plans', serviceWorkers: 'allow' });
  await expect(page.getByText('Ridge weekend')).toBeVisible();
  await waitForServiceWorker(page);
  await page.waitForFunction((key) => performance.getEntries().some(({ name }) => name.includes(key)), photoKey);
  await page.context().setOffline(true);

  await page.goto(planPath);
  await expect(getButton(page, 'Photo 1 of Trailhead').locator('img')).toHaveJSProperty('naturalWidth', 320);
  const secondTab = await page.context().newPage();
  await secondTab.goto(planPath);
  await selectMenuAction(page, 'Lake hut', 'Move up');
  await getButton(page, 'Save').click();
  await expect(secondTab.getByText('Saved on this device')).toBeVisible();
  await editNotes(secondTab, 'Bridge', 'Closed after dark');
  await getButton(page, 'Save').click();
  await expect(secondTab.getByText('Unsaved changes')).toBeHidden();
  await expect(page.getByText('Unsaved changes')).toBeHidden();
  await page.reload();
  await expect(page.getByText('Waiting for connection')).toBeVisible();
  await expect(page.getByText('Saved on this device')).toBeVisible();
  await expectCheckpointOrder(page, ['Trailhead', 'Lake hut', 'Bridge']);

  await page.context().setOffline(false);
  await expect(page.getByText('Up to date')).toBeVisible();
  expect(await fetchPlan()).toMatchObject({
    version: 4,
    checkpoints: [{ name: 'Trailhead' }, { name: 'Lake hut' }, { name: 'Bridge', notes: 'Closed after dark' }],
  });
});
