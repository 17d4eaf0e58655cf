import { randomUUID } from 'node:crypto';

import { DEMO_PLACES } from '@waypact/dev/server/demo-region/places';
import { saveTestPlan } from '@waypact/dev/testing/test-plans';
import { offsetCoordinates } from '@waypact/dev/testing/test-trips';
import { createTestUser } from '@waypact/dev/testing/test-users';

import {
  expectCheckpointOrder,
  getButton,
  getField,
  openPlanSection,
  openTab,
  selectMenuAction,
} from './support/controls';
import { expect, moveDevice, signIn, test } from './support/fixtures';

const { harbour, station, museum } = DEMO_PLACES;

test('two friends sign in, share a plan, follow it and record the journey', async ({ server, openDevice }) => {
  async function createAccount(displayName, location) {
    const email = `${randomUUID()}@waypact.test`;
    const page = await openDevice({ location });
    await signIn(page, server, email);
    await getField(page, 'Display name').fill(displayName);
    const [tileResponse] = await Promise.all([page.waitForResponse(/\/tiles\//), getButton(page, 'Continue').click()]);
    expect(tileResponse.headers()['content-type']).toBe('image/png');
    await expect(page.getByRole('img', { name: 'Your position' })).toBeVisible();
    return [page, await createTestUser(server, displayName, email)];
  }
  const [[anaPage, ana], [benPage, ben]] = await Promise.all([
    createAccount('Ana', harbour),
    createAccount('Ben', station),
  ]);

  async function moveCheckpointUp(name) {
    await selectMenuAction(anaPage, name, 'Move up');
    await getButton(anaPage, 'Save').click();
  }

  await test.step('create a plan from a search result and a pin', async () => {
    await openTab(anaPage, 'Plans');
    await getButton(anaPage, 'Create plan').click();
    await getField(anaPage, 'Title').fill('Day out');
    await getButton(anaPage, 'Create').click();

    await getButton(anaPage, 'Add checkpoint').last().click();
    await anaPage.getByRole('searchbox').fill('lake mus');
    await getButton(anaPage, new RegExp(`^${museum.name}`)).click();
    await getButton(anaPage, 'Use this location').click();
    await getButton(anaPage, 'Add').click();

    await getButton(anaPage, 'Add checkpoint').last().click();
    const map = anaPage.getByRole('dialog').getByTestId('map');
    await map.getByRole('img').first().waitFor();
    await map.click({ button: 'right', position: { x: 120, y: 160 } });
    await getButton(anaPage, 'Use this location').click();
    await getField(anaPage, 'Name').fill('Picnic');
    await getButton(anaPage, 'Add').click();
    await moveCheckpointUp('Picnic');
    await expect(anaPage.getByText('Up to date')).toBeVisible();
  });

  await test.step('invite a viewer by ID', async () => {
    const [plan] = (await ana.requestBody('GET', '/plans')).items;
    expect((await saveTestPlan(ben, plan)).status).toBe(404);
    await openPlanSection(anaPage, 'People');
    await getField(anaPage, 'User ID').fill(ben.publicId);
    await getButton(anaPage, 'Invite').click();
    await openTab(benPage, 'Invites');
    await getButton(benPage, 'Accept').click();
    await expectCheckpointOrder(benPage, ['Picnic', museum.name]);
    expect((await saveTestPlan(ben, plan)).status).toBe(403);
  });

  await test.step('deliver a save to the open screen', async () => {
    await openPlanSection(anaPage, 'Route');
    await moveCheckpointUp(museum.name);
    await expectCheckpointOrder(benPage, [museum.name, 'Picnic']);
  });

  await test.step('follow the plan together', async () => {
    for (const [page, buttonName] of [
      [anaPage, 'Start trip'],
      [benPage, 'Join trip'],
    ]) {
      await openPlanSection(page, 'Prep');
      await page.getByRole('checkbox', { name: 'I understand' }).click();
      await getButton(page, buttonName).click();
      await expect(page.getByRole('heading', { name: museum.name })).toBeVisible();
      await expect(page.getByText(/Arrive \d/)).toBeVisible();
    }
    await expect(benPage.getByRole('img', { name: /^Ana · / })).toBeAttached();
    const benMarker = anaPage.getByRole('img', { name: /^Ben · / });
    const initialBox = await benMarker.boundingBox();
    // Reaching a checkpoint reports the position at once.
    await moveDevice(benPage, museum);
    await expect(benPage.getByRole('heading', { name: 'Picnic' })).toBeVisible();
    await expect.poll(async () => (await benMarker.boundingBox()).x).toBeGreaterThan(initialBox.x + 50);
  });

  await test.step('record the journey', async () => {
    await anaPage.goto('/');
    await getButton(anaPage, 'Record').click();
    await expect(anaPage.getByText('GPS good')).toBeVisible();
    await moveDevice(anaPage, offsetCoordinates(harbour, 60));
    await expect(anaPage.getByRole('group', { name: 'Distance' })).toContainText('60 m');
    for (const buttonName of ['Pause', 'Resume', 'Stop']) await getButton(anaPage, buttonName).click();
    await getField(anaPage, 'Trip name').fill('To the museum');
    await getButton(anaPage, 'Save').click();
    await expect(anaPage.getByRole('heading', { name: 'To the museum' })).toBeVisible();
    await getButton(anaPage, 'Back').click();
    await openTab(anaPage, 'Trips');
    await expect(getButton(anaPage, /^To the museum/)).toContainText('60 m');
  });
});
