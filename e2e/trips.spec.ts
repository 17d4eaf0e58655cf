import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { computeTrackStats, parseGpx, serializeGpx } from '@waypact/core';
import { DEMO_PLACES } from '@waypact/dev/server/demo-region/places';
import { createTestSegment, createTestTrip, offsetCoordinates } from '@waypact/dev/testing/test-trips';
import { createTestUser } from '@waypact/dev/testing/test-users';

import { auditScreen } from './support/audit';
import { getButton, getField, selectMenuAction } from './support/controls';
import { expect, moveDevice, test } from './support/fixtures';

const ORIGIN = DEMO_PLACES.townSquare;

async function moveNorth(page: Page, northM: number, expectedDistance: string) {
  await moveDevice(page, offsetCoordinates(ORIGIN, northM));
  await expect(page.getByRole('group', { name: 'Distance' })).toContainText(expectedDistance);
}

async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, buttonName).click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

async function importFile(page: Page, content: string, buttonName = 'Import GPX') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, buttonName).click()]);
  await chooser.setFiles({ name: 'track.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from(content) });
}

test('acceptance check 1: Record and save', async ({ server, openDevice }) => {
  const user = await createTestUser(server);
  const page = await openDevice({ user, location: ORIGIN, path: '/trips' });
  const startTime = Date.now();
  const setElapsedSec = (elapsedSec: number) => page.clock.setFixedTime(startTime + elapsedSec * 1000);
  await expect(page.getByText('No trips yet — tap Record')).toBeVisible();
  await setElapsedSec(0);
  await getButton(page, 'Record').click();
  await expect(page.getByText('GPS good')).toBeVisible();
  await setElapsedSec(120);
  await moveNorth(page, 200, '200 m');
  await expect(page.getByText('Keep this tab open')).toBeVisible();
  await auditScreen(page, 'recording');

  await getButton(page, 'Pause').click();
  await setElapsedSec(180);
  await moveDevice(page, offsetCoordinates(ORIGIN, 300));
  await getButton(page, 'Resume').click();
  await expect(page.getByText('GPS good')).toBeVisible();
  await setElapsedSec(240);
  await moveNorth(page, 400, '300 m');
  await expect(page.getByRole('timer')).toHaveText('3:00');
  await getButton(page, 'Stop').click();
  await getField(page, 'Trip name').fill('Ridge loop');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Ridge loop' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Duration' })).toContainText('3 min');
  const { name, bytes } = await downloadFile(page, 'Export GPX');
  const { segments } = parseGpx(bytes);
  expect([name, segments.length]).toEqual(['Ridge loop.gpx', 2]);
  await expect
    .poll(async () => (await user.requestBody('GET', '/trips')).items)
    .toMatchObject([{ name: 'Ridge loop', ...computeTrackStats(segments), movingSec: 180 }]);
});

test('acceptance check 2: Empty name', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await createTestUser(server), location: ORIGIN, path: '/record' });
  await getButton(page, 'Start recording').click();
  await expect(page.getByText('GPS good')).toBeVisible();
  await getButton(page, 'Stop').click();
  await expect(getButton(page, 'Save')).toBeDisabled();
  await getField(page, 'Trip name').fill('Walk');
  await expect(getButton(page, 'Save')).toBeEnabled();
  await auditScreen(page, 'trip-name');
  await getField(page, 'Trip name').fill('   ');
  await expect(getButton(page, 'Save')).toBeDisabled();
  await getButton(page, 'Cancel').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('a recording comes back paused after its tab is closed', async ({ server, openDevice }) => {
  const firstPage = await openDevice({ user: await createTestUser(server), location: ORIGIN, path: '/' });
  await getButton(firstPage, 'Record').click();
  await expect(firstPage.getByText('GPS good')).toBeVisible();
  const page = await firstPage.context().newPage();
  await page.goto('/trips');
  await moveNorth(firstPage, 250, '250 m');
  // The second tab shows the point once it is stored.
  await expect(getButton(page, /^Recording.*250 m/)).toBeVisible();
  await firstPage.close();

  await page.reload();
  await getButton(page, /^Recording paused.*250 m/).click();
  await expect(page.getByText('Waypact closed while recording')).toBeVisible();
  await getButton(page, 'Stop').click();
  await getButton(page, 'Discard recording').click();
  await getButton(page, 'Discard').click();
  await expect(page.getByText('No trips yet')).toBeVisible();
  await expect(getButton(page, /^Recording/)).toBeHidden();
});

test('acceptance check 3: Bad import', async ({ server, openDevice }) => {
  const user = await createTestUser(server);
  const page = await openDevice({ user, path: '/trips' });
  await importFile(page, '<gpx version="1.1"><trk><trkseg><trkpt lat="1" lon="1"/>');
  await expect(page.getByText('This file is incomplete')).toBeVisible();
  await importFile(page, '<gpx version="1.1"><trk><trkseg/></trk></gpx>', 'Choose another file');
  await expect(page.getByText('No track found', { exact: true })).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(page.getByText('No trips yet — tap Record')).toBeVisible();
  expect((await user.requestBody('GET', '/trips')).items).toEqual([]);
});

test('imports an untimed track with waypoints, then renames and deletes it', async ({ server, openDevice }) => {
  const user = await createTestUser(server);
  const page = await openDevice({ user, path: '/trips' });
  await createTestTrip(user, { name: 'Over the ridge, past the waterfall and back along the shore' });
  const segments = [createTestSegment({ origin: ORIGIN }).map(({ lat, lon }) => ({ lat, lon }))];
  const waypoints = `<wpt lat="${ORIGIN.lat}" lon="${ORIGIN.lon}"><name>Fountain</name></wpt><wpt lat="100" lon="0"/>`;
  await importFile(page, serializeGpx({ name: 'Old town', segments }).replace('<trk>', `${waypoints}<trk>`));
  await expect(page.getByText('Skipped 1 point')).toBeVisible();
  await auditScreen(page, 'import-result');
  await getButton(page, 'Create plan').click();
  await getButton(page, 'Create').click();
  await expect(page.getByText('Fountain')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Over the ridge/)).toBeVisible();
  await auditScreen(page, 'trips');
  await getButton(page, /^Old town.*Duration unknown/).click();
  await expect(page.getByRole('group', { name: 'Duration' })).toContainText('Unknown');
  await selectMenuAction(page, 'Old town', 'Rename');
  await expect(getField(page, 'Trip name')).toBeFocused();
  await getField(page, 'Trip name').fill('Lanes');
  await getButton(page, 'Save').click();
  await selectMenuAction(page, 'Lanes', 'Delete');
  await getButton(page, 'Delete trip').click();
  await expect(page).toHaveURL('/trips');
  await expect(getButton(page, /^Lanes/)).toBeHidden();
});

test('acceptance check 11: Replay speed', async ({ server, openDevice }) => {
  const user = await createTestUser(server);
  const segments = [createTestSegment({ origin: ORIGIN, pointCount: 193, intervalMs: 5000 })];
  const trip = await createTestTrip(user, { name: 'Harbour loop', segments });
  const page = await openDevice({ user, path: `/trips/${trip.id}` });
  await expect(page.getByRole('group', { name: 'Duration' })).toContainText('16 min');
  await auditScreen(page, 'trip-detail');
  await getButton(page, 'Replay').click();
  await getButton(page, 'Pause').click();
  const scrubber = page.getByRole('slider');
  await scrubber.click();
  await expect(scrubber).toHaveAttribute('aria-valuenow', /^(49|50)$/);
  await auditScreen(page, 'replay');
  await scrubber.press('Home');
  await page.getByRole('radio', { name: '8×' }).click();

  await page.clock.pauseAt(Date.now() + 3_600_000);
  await getButton(page, 'Play').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
  await page.clock.fastForward(118_010);
  await expect(page.getByRole('timer')).toHaveText('15:44 / 16:00');
  await page.clock.fastForward(2000);
  await expect(getButton(page, 'Play again')).toBeVisible();
});

test('makes an achievement image, and a video that plays for 15 s', async ({ server, openDevice }) => {
  test.setTimeout(300_000);
  const user = await createTestUser(server);
  const trip = await createTestTrip(user, { name: 'Harbour loop', segments: [createTestSegment({ origin: ORIGIN })] });
  const page = await openDevice({ user, path: `/trips/${trip.id}/achievement` });
  expect((await downloadFile(page, 'Share')).name).toBe('Harbour loop.png');
  const pixels = await page.getByAltText('Achievement image').evaluate(async (image: HTMLImageElement) => {
    await image.decode();
    const context = new OffscreenCanvas(1080, 1080).getContext('2d');
    context.drawImage(image, 0, 0);
    const getColors = (height) => new Set(new Uint32Array(context.getImageData(0, 0, 1080, height).data.buffer));
    const trackColorAbgr = 0xff1a60d2;
    return { width: image.naturalWidth, hasMap: getColors(80).size > 10, hasTrack: getColors(800).has(trackColorAbgr) };
  });
  expect(pixels).toEqual({ width: 1080, hasMap: true, hasTrack: true });
  await auditScreen(page, 'achievement');

  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Video' }).click();
  await expect(page.getByText('Videos need internet')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByRole('progressbar', { name: 'Video progress' })).toBeVisible();
  await page.locator('video').waitFor({ timeout: 240_000 });
  const playedSec = await page.locator('video').evaluate(async (video: HTMLVideoElement) => {
    await video.play();
    video.playbackRate = 16;
    await new Promise((resolve) => video.addEventListener('ended', resolve));
    return video.played.end(0) - video.played.start(0);
  });
  expect(playedSec).toBeCloseTo(15, 1);
  const { name, bytes } = await downloadFile(page, 'Save');
  expect({ name, isH264: bytes.includes('avc1') }).toEqual({ name: 'Harbour loop.mp4', isH264: true });
});
