import { decodePolyline, formatCoordinates, formatDistance, type Plan, type Route } from '@waypact/core';
import { DEMO_PLACES } from '@waypact/dev/server/demo-region/places';
import { addTestMember, createTestPlan } from '@waypact/dev/testing/test-plans';
import { createTestUser } from '@waypact/dev/testing/test-users';

import { auditScreen } from './support/audit';
import { getButton } from './support/controls';
import { expect, moveDevice, test } from './support/fixtures';

const { townSquare, castle, harbour, island } = DEMO_PLACES;

test('adds a pin to an editable plan, then searches, previews a route, reroutes and arrives', async ({
  server,
  openDevice,
}) => {
  const [user, friend] = await Promise.all([createTestUser(server, 'Ana'), createTestUser(server, 'Ben')]);
  const plan = await createTestPlan(user, { title: 'Lake day' });
  await addTestMember(friend, (await createTestPlan(friend, { title: 'Viewed plan' })).id, user, 'view');
  const page = await openDevice({ user, location: townSquare });
  await expect(page.getByRole('img', { name: 'Your position' })).toBeInViewport();
  await auditScreen(page, 'map');

  await page.mouse.click(150, 300, { button: 'right' });
  await getButton(page, 'Remove pin').click();
  await page.mouse.move(200, 350);
  await page.mouse.down();
  await expect(page.getByText('Dropped pin')).toBeVisible();
  await page.mouse.up();

  await page.getByRole('searchbox').fill(formatCoordinates(townSquare));
  await page.getByRole('button', { name: 'Coordinates' }).click();
  const { address } = await user.requestBody('GET', `/reverse?lat=${townSquare.lat}&lon=${townSquare.lon}`);
  await expect(page.getByText(address)).toBeVisible();

  await getButton(page, 'Add to plan').click();
  const planRow = page.getByRole('button', { name: 'Lake day' });
  await expect(planRow).toBeVisible();
  await expect(page.getByText('Viewed plan')).toBeHidden();
  await auditScreen(page, 'add-to-plan');
  await planRow.click();
  await expect(page.getByText('Saved to Lake day')).toBeVisible();
  await expect
    .poll(async () => (await user.requestBody<Plan>('GET', `/plans/${plan.id}`)).checkpoints[1])
    .toMatchObject({ name: address.split(',')[0], lat: expect.closeTo(townSquare.lat, 4) });

  await page.getByRole('searchbox').fill(castle.name.slice(0, -1));
  const result = page.getByRole('button', { name: castle.name }).first();
  await expect(result).toContainText(/Castle.*\d k?m/);
  await auditScreen(page, 'search');
  await result.click();
  await expect(page.getByRole('img', { name: `Pin: ${castle.name}` })).toBeInViewport();
  await auditScreen(page, 'pin-sheet');

  const routeResponse = page.waitForResponse('**/api/route?*');
  await getButton(page, 'Directions').click();
  const route: Route = await (await routeResponse).json();
  await expect(page.getByText(`${formatDistance(route.distanceM, 'metric')} · Arrive`)).toBeVisible();
  // Both ends lie between the header and the card.
  const cardTop = (await page.getByRole('radiogroup').boundingBox()).y;
  for (const name of ['Your position', `Destination: ${castle.name}`]) {
    const marker = page.getByRole('img', { name });
    await expect.poll(() => marker.boundingBox().then(({ y }) => y > 60 && y < cardTop - 44)).toBe(true);
  }
  await auditScreen(page, 'directions');

  await getButton(page, 'Start').click();
  await moveDevice(page, decodePolyline(route.polyline)[0]);
  await expect(page.getByText(route.steps[1].instruction)).toBeVisible();
  await auditScreen(page, 'navigation');

  const rerouteResponse = page.waitForResponse('**/api/route?*');
  await moveDevice(page, harbour);
  const newRoute: Route = await (await rerouteResponse).json();
  await moveDevice(page, decodePolyline(newRoute.polyline)[0]);
  await expect(page.getByText(newRoute.steps[1].instruction)).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText('may be unavailable')).toBeVisible();
  await moveDevice(page, decodePolyline(newRoute.polyline).at(-1));
  await expect(page.getByText(new RegExp(`(arrived at|ends here, near) ${castle.name}`))).toBeVisible();
  await getButton(page, 'Done').click();

  // The route from the harbour is cached for driving only.
  await moveDevice(page, { lat: harbour.lat + 0.0003, lon: harbour.lon });
  await getButton(page, 'Directions').click();
  await expect(page.getByText('Showing a saved route')).toBeVisible();
  await page.getByRole('radio', { name: 'Walk' }).click();
  await expect(page.getByText('New routes need internet')).toBeVisible();
  await expect(getButton(page, 'Start')).toBeDisabled();
  await page.context().setOffline(false);
  await expect(getButton(page, 'Start')).toBeEnabled();
});

test('acceptance check 10: Offline search', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await createTestUser(server) });
  await expect(page.locator('canvas')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill(harbour.name);
  await expect(page.getByText('Search needs internet')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: harbour.name }).first()).toBeVisible();
});

test('explains a missing route, also in a browser without WebGL', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await createTestUser(server), location: townSquare, path: '/api/health' });
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await page.goto(`/directions?name=Island&lat=${island.lat}&lon=${island.lon}`);
  await expect(page.getByText("This browser can't draw the map")).toBeVisible();
  await expect(page.getByText('No route', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Start')).toBeDisabled();
});
