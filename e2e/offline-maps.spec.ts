import type { Page } from '@playwright/test';
import { DEMO_PLACES } from '@waypact/dev/server/demo-region/places';
import { createTestUser } from '@waypact/dev/testing/test-users';
import sharp from 'sharp';

import { auditScreen } from './support/audit';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { waitForServiceWorker } from './support/service-worker';

/** Beside the user's marker, and clear of the overlays. */
const SAMPLE_AREA = { x: 60, y: 250, width: 260, height: 100 };

/** In the dark theme, only downloaded tiles are light: the HTTP cache and the background cannot pass for them. */
async function hasDownloadedPixels(page: Page) {
  const { channels } = await sharp(await page.screenshot({ clip: SAMPLE_AREA })).stats();
  return channels[1].mean > 180 && channels[1].stdev > 4;
}

async function drawRectangle(page: Page, [left, top], [right, bottom]) {
  await getButton(page, 'Draw area').click();
  await page.mouse.move(left, top);
  await page.mouse.down();
  await page.mouse.move(right, bottom, { steps: 4 });
  await page.mouse.up();
}

test('downloads an area, and draws it after a reload with no network', async ({ server, openDevice }) => {
  const user = await createTestUser(server, 'Ana');
  const page = await openDevice({
    user,
    location: DEMO_PLACES.townSquare,
    path: '/offline-maps',
    serviceWorkers: 'allow',
  });
  const context = page.context();
  await expect(page.getByText('No offline maps yet')).toBeVisible();
  const overviewTile = page.waitForResponse('**/api/tiles/light/12/**');
  await getButton(page, 'Download an area').click();
  await overviewTile;

  await drawRectangle(page, [160, 345], [230, 415]);
  await expect(page.getByText(/km² · about [\d.]+ MB/)).toBeVisible();
  await auditScreen(page, 'offline-area');
  await getButton(page, 'Continue').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Old town');

  await context.route('**/api/tiles/light/15/**', (route) => route.abort());
  await getButton(page, 'Download').click();
  const areaCard = page.getByRole('group', { name: 'Old town' });
  await expect(areaCard).toContainText('The connection dropped', { timeout: 60_000 });
  await auditScreen(page, 'offline-maps');
  await context.unrouteAll();
  await getButton(areaCard, 'Retry').click();
  await expect(areaCard).toContainText('Ready', { timeout: 60_000 });

  await waitForServiceWorker(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await context.setOffline(true);
  await page.goto('/');
  await expect.poll(() => hasDownloadedPixels(page)).toBe(true);

  // A connection that accepts requests and never answers.
  await context.route('**/api/**', () => {});
  await context.routeWebSocket(/socket\.io/, () => {});
  await context.setOffline(false);
  await page.reload();
  await expect.poll(() => hasDownloadedPixels(page)).toBe(true);

  await page.goto('/offline-maps');
  await getButton(areaCard, 'Delete Old town').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('0 MB of 2 GB used')).toBeVisible();
});
