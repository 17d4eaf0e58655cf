import type { Page } from '@playwright/test';
import { formatCoordinates } from '@waypact/core';
import { DEMO_PLACES } from '@waypact/dev/server/demo-region/places';
import { listTestAlerts, listTestPositions, sendTestAlert, startTestTrip } from '@waypact/dev/testing/test-group-trips';
import { addTestMember, createCheckpoint, createTestPlan, saveTestPlan } from '@waypact/dev/testing/test-plans';
import { createTestUser } from '@waypact/dev/testing/test-users';

import { auditScreen } from './support/audit';
import { getButton, selectMenuAction } from './support/controls';
import { expect, moveDevice, test } from './support/fixtures';

const { townSquare, station, museum, castle } = DEMO_PLACES;
const EMERGENCY_SERVICES_NOTICE = 'Emergency services are not contacted';

function createUsers(server, ...names: string[]) {
  return Promise.all(names.map((name) => createTestUser(server, name)));
}

function createContent() {
  return { title: 'Lakeside day out', checkpoints: [museum, castle].map((place) => createCheckpoint(place)) };
}

function getOwnSos(page: Page) {
  return page.getByRole('status').filter({ hasText: 'Your SOS' });
}

async function holdSos(page: Page) {
  await getButton(page, 'SOS').hover();
  await page.mouse.down();
  await getOwnSos(page).waitFor();
  await page.mouse.up();
}

/** Headless Chromium displays no notification, so this records what the app hands to the browser. */
function recordNotifications(page: Page) {
  return page.evaluate(() => {
    const titles = (window.notificationTitles = []);
    ServiceWorkerRegistration.prototype.showNotification = async (title) => void titles.push(title);
    window.Notification = class extends EventTarget {
      static permission = 'granted';
      constructor(title) {
        super();
        titles.push(title);
      }
      close() {}
    };
  });
}

test('acceptance check 8: SOS', async ({ server, openDevice }) => {
  const [ana, ben, cleo] = await createUsers(server, 'Ana', 'Ben', 'Cleo');
  const plan = await startTestTrip(ben, [ana, cleo], createContent());
  const tripPath = `/plans/${plan.id}/trip`;
  const [anaPage, benPage, cleoPage] = await Promise.all([
    openDevice({ user: ana, path: tripPath, location: station }),
    openDevice({ user: ben, path: '/plans', location: townSquare }),
    openDevice({ user: cleo, path: '/plans' }),
  ]);
  await Promise.all([benPage, cleoPage].map(recordNotifications));
  await getButton(cleoPage, 'New plan').click();
  await expect(anaPage.getByRole('img', { name: 'Your position' })).toBeVisible();

  await getButton(anaPage, 'SOS').click();
  await expect(anaPage.getByText('Hold for 2 s')).toBeVisible();
  expect(await listTestAlerts(ben, plan.id)).toEqual([]);
  await holdSos(anaPage);
  await expect(getOwnSos(anaPage)).toContainText(/Sent.*Delivery is not guaranteed/);

  for (const container of [benPage.getByRole('main'), cleoPage.getByRole('dialog')]) {
    const banner = container.getByRole('alert').filter({ hasText: 'SOS from Ana' });
    await expect(banner).toContainText(formatCoordinates(station));
    await expect(banner).toContainText(EMERGENCY_SERVICES_NOTICE);
    await expect.poll(() => container.page().evaluate(() => window.notificationTitles)).toEqual(['SOS from Ana']);
  }
  expect(server.context.push.sentAlerts.filter(({ planId }) => planId === plan.id)).toHaveLength(1);
  await auditScreen(benPage, 'sos-banner');

  await getButton(benPage, 'Acknowledge').click();
  await expect(getOwnSos(anaPage)).toContainText('Acknowledged by Ben');
  await expect(getButton(cleoPage.getByRole('dialog'), 'Acknowledge')).toBeVisible();
  await getButton(benPage, 'Show on map').click();
  await expect(benPage.getByRole('img', { name: 'Ana · SOS' })).toBeInViewport();
  await auditScreen(benPage, 'sos-position');
  await getButton(benPage, 'End trip').click();
  await expect(benPage.getByText('An SOS from Ana is still open')).toBeVisible();

  await getButton(anaPage, 'Safe').click();
  for (const page of [benPage, cleoPage]) await expect(page.getByText('SOS from Ana')).toHaveCount(0);
  await expect(getOwnSos(anaPage)).toBeHidden();
});

test('acceptance check 9: Offline SOS', async ({ server, openDevice }) => {
  const [ana, ben] = await createUsers(server, 'Ana', 'Ben');
  const plan = await startTestTrip(ben, [ana], createContent());
  const page = await openDevice({ user: ana, path: `/plans/${plan.id}/trip`, location: station });
  await getButton(page, 'Join trip').click();
  await getButton(page, 'I understand').click();
  await expect(page.getByText(/Arrive \d/)).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByRole('img', { name: 'You · offline' })).toBeVisible();
  await holdSos(page);
  const queuedBefore = new Date().toISOString();
  await expect(page.getByText('Queued', { exact: true })).toBeVisible();
  await expect(getOwnSos(page)).toContainText(EMERGENCY_SERVICES_NOTICE);
  await auditScreen(page, 'sos-queued');
  expect(await listTestAlerts(ben, plan.id)).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  const alerts = await listTestAlerts(ben, plan.id);
  expect(alerts).toMatchObject([{ senderId: ana.id, lat: station.lat }]);
  expect(alerts[0].createdAt < queuedBefore).toBe(true);
});

test('a queued SOS survives a reload, and a rejected plan save does not delay it', async ({ server, openDevice }) => {
  const [ana, ben] = await createUsers(server, 'Ana', 'Ben');
  const plan = await startTestTrip(ben, [], createContent());
  await addTestMember(ben, plan.id, ana, 'edit');
  const page = await openDevice({ user: ana, path: '/api/health', serviceWorkers: 'block' });
  // Reads keep working, so that the page reloads while every write stays queued.
  let canWrite = false;
  await page.route('**/api/plans/**', (route) =>
    canWrite || route.request().method() === 'GET' ? route.continue() : route.abort(),
  );
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.goto(`/plans/${plan.id}`);
  await selectMenuAction(page, museum.name, 'Move down');
  await getButton(page, 'Save').click();
  await page.getByRole('button', { name: 'Trip in progress' }).click();

  await getButton(page, 'SOS').press('Enter');
  await getButton(page, 'Send SOS').press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();
  await expect(getOwnSos(page)).toContainText('Queued');

  await ben.requestBody('PATCH', `/plans/${plan.id}/members/${ana.id}`, { role: 'view' });
  const saveRejection = page.waitForResponse((response) => response.status() === 403, { timeout: 60_000 });
  canWrite = true;
  await expect(getOwnSos(page)).toContainText('Sent');
  expect(await listTestAlerts(ben, plan.id)).toMatchObject([{ senderId: ana.id, lat: null }]);
  expect((await saveRejection).request().method()).toBe('PATCH');
});

test('two members prepare, advance independently and stop sharing when the trip ends', async ({
  server,
  openDevice,
}) => {
  const [ana, ben] = await createUsers(server, 'Ana', 'Ben');
  const plan = await createTestPlan(ana, createContent());
  await addTestMember(ana, plan.id, ben, 'view');
  const path = `/plans/${plan.id}?section=prep`;
  const [anaPage, benPage] = await Promise.all([
    openDevice({ user: ana, path, location: townSquare }),
    openDevice({ user: ben, path, location: station }),
  ]);
  await expect(anaPage.getByText(/^Wind /)).toHaveCount(2);
  await expect(getButton(anaPage, 'Start trip')).toBeDisabled();
  await auditScreen(anaPage, 'prep');
  for (const page of [anaPage, benPage]) await page.getByRole('checkbox', { name: 'I understand' }).check();
  await getButton(anaPage, 'Start trip').click();
  await expect.poll(() => listTestPositions(ana, plan.id)).toMatchObject([{ userId: ana.id }]);
  await getButton(benPage, 'Join trip').click();
  await expect(anaPage.getByRole('img', { name: 'Ben · just now' })).toBeVisible();
  await expect(anaPage.getByText(/Arrive \d/)).toBeVisible();
  await auditScreen(anaPage, 'group-trip');

  await moveDevice(benPage, museum);
  await expect(benPage.getByRole('heading', { name: castle.name, exact: true })).toBeVisible();
  await expect(anaPage.getByRole('heading', { name: museum.name, exact: true })).toBeVisible();
  await getButton(anaPage, 'People on this trip').click();
  await expect(anaPage.getByText(`Heading to ${castle.name}`)).toBeVisible();
  await getButton(anaPage, 'Close').click();

  await test.step('the vehicle display follows a save, sends SOS and Safe, and has no text entry', async () => {
    await anaPage.setViewportSize({ width: 844, height: 390 });
    await selectMenuAction(anaPage, plan.title, 'Vehicle display');
    await saveTestPlan(ana, plan, { checkpoints: plan.checkpoints.toReversed() });
    await expect(getButton(benPage, /Ana moved/)).toBeVisible();
    await expect(anaPage.getByRole('heading', { name: castle.name, exact: true })).toBeInViewport();
    await expect(anaPage.getByText(/Arrive \d/).filter({ visible: true })).toBeInViewport();
    await expect(anaPage.locator('input, textarea')).toHaveCount(0);
    await auditScreen(anaPage, 'vehicle');

    await sendTestAlert(ben, plan.id);
    await getButton(anaPage.getByRole('alert').filter({ hasText: 'SOS from Ben' }), 'Acknowledge').click();
    await holdSos(anaPage);
    await expect.poll(() => listTestAlerts(ben, plan.id)).toHaveLength(2);
    await getButton(anaPage, 'Safe').click();
    await expect.poll(() => listTestAlerts(ben, plan.id)).toMatchObject([{ senderId: ben.id }]);
    await getButton(anaPage, 'Close vehicle display').click();
    await anaPage.setViewportSize(benPage.viewportSize());
  });

  await moveDevice(benPage, castle);
  await expect(benPage.getByText("You've finished the route")).toBeVisible();

  await getButton(anaPage, 'Stop sharing').click();
  await expect(benPage.getByRole('img', { name: /^Ana/ })).toBeHidden();
  await getButton(anaPage, 'End trip').click();
  await getButton(anaPage.getByRole('dialog'), 'End trip').click();
  await expect(benPage.getByRole('heading', { name: 'This trip has ended' })).toBeVisible();
  await expect(benPage.getByText('Not sharing your position')).toBeVisible();
});
