import { DEMO_PLACES } from '@waypact/dev/server/demo-region/places';
import { createLandscapeJpeg } from '@waypact/dev/testing/test-images';
import { addTestMember, createCheckpoint, createTestPlan, saveTestPlan } from '@waypact/dev/testing/test-plans';
import { createTestUser } from '@waypact/dev/testing/test-users';

import { auditScreen } from './support/audit';
import { expectCheckpointOrder, getButton, getField, openPlanSection, selectMenuAction } from './support/controls';
import { expect, test } from './support/fixtures';

const { harbour, museum, castle, inn } = DEMO_PLACES;
const NOTES = 'Meet by the ticket office at 9. Parking behind the boathouse is free until noon.';

function createPlaceCheckpoint({ name, lat, lon }, fields = {}) {
  return createCheckpoint({ name, lat, lon, ...fields });
}

async function createPlan(
  server,
  checkpoints = [
    createPlaceCheckpoint(harbour, { notes: NOTES }),
    createPlaceCheckpoint(museum),
    createPlaceCheckpoint(castle),
  ],
) {
  const owner = await createTestUser(server, 'Ana');
  const plan = await createTestPlan(owner, { checkpoints });
  return { owner, plan, path: `/plans/${plan.id}` };
}

async function addMember(server, owner, plan, role) {
  const member = await createTestUser(server, 'Ben');
  await addTestMember(owner, plan.id, member, role);
  return member;
}

test('edits collect in a draft that survives a reload and saves as one version', async ({ openDevice, server }) => {
  const { owner, path } = await createPlan(server);
  const page = await openDevice({ user: owner, path });
  const legs = page.getByText(/ (drive|walk) · /);
  await expect(legs).toHaveText([/drive/, /drive/]);
  await page.getByRole('radio', { name: 'Walk' }).click();
  await expect(legs).toHaveText([/min walk · /, /min walk · /]);

  const handles = page.getByTestId('drag-handle');
  const targetBox = await handles.last().boundingBox();
  // The list accepts a drag once it has measured its rows. Legs are hidden during one.
  await expect(async () => {
    await page.mouse.up();
    await handles.first().hover();
    await page.mouse.down();
    await expect(legs).toHaveCount(0, { timeout: 1000 });
  }).toPass();
  await page.mouse.move(targetBox.x + 20, targetBox.y + 60, { steps: 10 });
  await expect.poll(async () => (await handles.last().boundingBox()).y).toBeLessThan(targetBox.y);
  await page.mouse.up();
  await expectCheckpointOrder(page, [museum.name, castle.name, harbour.name]);

  await selectMenuAction(page, harbour.name, 'Move up');
  await expectCheckpointOrder(page, [museum.name, harbour.name, castle.name]);
  await selectMenuAction(page, harbour.name, 'Delete');
  await expectCheckpointOrder(page, [museum.name, castle.name]);
  await getButton(page, 'Undo').click();

  await getButton(page, 'Add checkpoint').click();
  await page.getByRole('searchbox').fill(inn.name);
  await page.getByRole('button', { name: inn.name }).first().click();
  await getButton(page, 'Use this location').click();
  await expect(getField(page, 'Name')).toHaveValue(inn.name);
  await getField(page, 'Notes').fill('x'.repeat(2001));
  await getButton(page, 'Add').click();
  await expect(page.getByRole('alert')).toHaveText('Use at most 2,000 characters. You have 2,001.');
  await getField(page, 'Notes').fill('Table for <b>six</b> at 19:00');
  await getButton(page, 'Add').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.reload();
  await expectCheckpointOrder(page, [museum.name, harbour.name, castle.name, inn.name]);
  await expect(page.getByText('Table for <b>six</b> at 19:00')).toBeVisible();
  await auditScreen(page, 'plan-route');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Up to date')).toBeVisible();
  expect(await owner.requestBody('GET', path)).toMatchObject({
    version: 2,
    checkpoints: [
      { name: museum.name },
      { name: harbour.name, notes: NOTES },
      { name: castle.name },
      { name: inn.name },
    ],
  });

  await openPlanSection(page, 'Map');
  await getButton(page, `Checkpoint 4: ${inn.name}`).click();
  await expect(page.getByText('Checkpoint 4 of 4')).toBeVisible();
  await auditScreen(page, 'plan-map');
});

test('a failed upload does not delay the save, and its placeholder fills in', async ({ openDevice, server }) => {
  const { owner, plan, path } = await createPlan(server);
  const viewer = await addMember(server, owner, plan, 'view');
  const [page, viewerPage] = await Promise.all([openDevice({ user: owner, path }), openDevice({ user: viewer, path })]);
  await page.context().route('**/api/photos', (route) => route.abort());

  await getButton(page, `Stop 1: ${harbour.name}`).click();
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Add photos').click()]);
  const buffers = [
    await createLandscapeJpeg({ width: 3000, height: 2000 }),
    Buffer.from('not an image'),
    await createLandscapeJpeg({ hue: 20 }),
  ];
  await fileChooser.setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
  await expect(page.getByText('2 photos will upload in the background')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText("A file couldn't be added");
  await auditScreen(page, 'checkpoint-form');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();

  const photoName = `Photo 1 of ${harbour.name}`;
  await expect(getButton(viewerPage, `${photoName}. Photo on its way`)).toBeVisible();
  await page.reload();
  await expect(getButton(page, `${photoName}. Waiting to upload`).locator('img')).toHaveJSProperty('naturalWidth', 320);
  await expect(page.getByText('2 photos to upload')).toBeVisible();
  await page.context().unroute('**/api/photos');
  await expect(getButton(viewerPage, photoName).locator('img')).toHaveJSProperty('naturalWidth', 320);
  await expect(page.getByText('Up to date')).toBeVisible();

  await getButton(viewerPage, photoName).click();
  await expect(viewerPage.getByRole('img', { name: photoName }).last()).toHaveJSProperty('naturalWidth', 2048);
  await auditScreen(viewerPage, 'photo-viewer');
  await viewerPage.mouse.move(320, 400);
  await viewerPage.mouse.down();
  await viewerPage.mouse.move(80, 400, { steps: 5 });
  await viewerPage.mouse.up();
  await selectMenuAction(viewerPage, 'Photo 2', 'Report photo');
  await viewerPage.getByRole('radio', { name: 'Spam or a scam' }).click();
  await getButton(viewerPage, 'Send report').click();
  await getButton(viewerPage, 'Hide photo').click();
  await getButton(viewerPage, 'Close photo').click();
  await expect(getButton(viewerPage, `Photo 2 of ${harbour.name}. Photo hidden`)).toBeVisible();
});

test('the open form keeps typed text through a version, a reload and a demotion', async ({ openDevice, server }) => {
  const { owner, plan, path } = await createPlan(server);
  const editor = await addMember(server, owner, plan, 'edit');
  const page = await openDevice({ user: editor, path, permissions: ['clipboard-read', 'clipboard-write'] });
  await getButton(page, `Stop 1: ${harbour.name}`).click();
  const notesField = getField(page, 'Notes');
  await notesField.fill('Bring towels');

  await saveTestPlan(owner, plan, {
    checkpoints: plan.checkpoints.with(0, { ...plan.checkpoints[0], name: 'North pier', notes: 'Ferry at 10' }),
  });
  await expect(getField(page, 'Name')).toHaveValue('North pier');
  await expect(page.getByRole('dialog').getByRole('status')).toContainText('Ferry at 10');
  await expect(notesField).toBeFocused();
  await page.keyboard.press('Escape');
  await getButton(page, 'Keep them').click();
  await page.reload();
  await expect(notesField).toHaveValue('Bring towels');

  await owner.requestBody('PATCH', `${path}/members/${editor.id}`, { role: 'view' });
  await expect(notesField).not.toBeEditable();
  await getButton(page, 'Copy my text').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('North pier\nBring towels');
  await owner.requestBody('PATCH', `${path}/members/${editor.id}`, { role: 'edit' });
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Up to date')).toBeVisible();
  expect((await owner.requestBody('GET', path)).checkpoints[0]).toMatchObject({
    name: 'North pier',
    notes: 'Bring towels',
  });
});

test('a full plan routes only visible legs, and a version keeps scroll position and focus', async ({
  openDevice,
  server,
}) => {
  const checkpoints = Array.from({ length: 200 }, (_, index) =>
    createCheckpoint({ name: `Marker ${index + 1}`, lat: museum.lat + index * 0.00005, lon: museum.lon }),
  );
  const { owner, plan, path } = await createPlan(server, checkpoints);
  const page = await openDevice({ user: await addMember(server, owner, plan, 'edit'), path });
  const routeUrls = [];
  page.on('request', (request) => request.url().includes('/api/route?') && routeUrls.push(request.url()));
  await getButton(page, 'Stop 1: Marker 1').waitFor();
  await expect(page.getByText('A plan can have 200 checkpoints.')).toBeAttached();
  await expect(getButton(page, 'Add checkpoint')).toHaveCount(0);

  await page.getByTestId('timeline').evaluate((timeline) => (timeline.scrollTop = timeline.scrollHeight / 2));
  const row = getButton(page, /^Stop \d+: Marker 103$/);
  await row.focus();
  await expect(page.getByText(/ drive · /).first()).toBeVisible();
  const expectedBox = await row.boundingBox();

  await saveTestPlan(owner, plan, {
    checkpoints: checkpoints.with(103, { ...checkpoints[103], name: 'Lookout' }).slice(3),
  });
  await expect(row).toHaveAccessibleName('Stop 100: Marker 103');
  await expect.poll(() => row.boundingBox()).toEqual(expectedBox);
  await expect(row).toBeFocused();
  await expect(page.getByText('Changed', { exact: true })).toBeInViewport();
  expect(routeUrls.length).toBeLessThan(50);
});
