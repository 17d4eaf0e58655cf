import { randomUUID } from 'node:crypto';

import { MAX_PHOTO_BYTES } from '@waypact/core';
import { createPhotoForm } from '@waypact/dev/testing/test-images';
import { addTestMember, createTestPlan, saveTestPlan } from '@waypact/dev/testing/test-plans';
import { startTestServer } from '@waypact/dev/testing/test-server';
import { createTestUsers } from '@waypact/dev/testing/test-users';
import { millisecondsInDay } from 'date-fns/constants';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { deleteUnusedPhotos } from '../src/services/photos';

let server, owner, editor, plan;

beforeAll(async () => {
  server = await startTestServer();
  [owner, editor] = await createTestUsers(server, 2);
});
afterAll(() => server.close());
beforeEach(async () => {
  plan = await addTestMember(owner, (await createTestPlan(owner)).id, editor, 'edit');
});

const createImage = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });
const fetchPhoto = (photoKey, query = '') => editor.sendRequest('GET', `/photos/${photoKey}${query}`);
const readMetadata = async (photoKey, query = '') => sharp((await fetchPhoto(photoKey, query)).body).metadata();

async function uploadPhoto({ bytes = undefined, photoKey = undefined, planId = plan.id } = {}) {
  const form = createPhotoForm(planId, bytes ?? (await createImage(40, 20).png().toBuffer()), photoKey);
  return owner.sendRequest('POST', '/photos', form);
}

async function savePhotoKeys(photoKeys) {
  const response = await saveTestPlan(editor, plan, { checkpoints: [{ ...plan.checkpoints[0], photoKeys }] });
  if (response.status === 200) plan = response.body;
  return response;
}

test('stores an upright JPEG without metadata, and a thumbnail', async () => {
  const bytes = await createImage(800, 400)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '47/1 6/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { photoKey } = (await uploadPhoto({ bytes })).body;
  const { format, width, height, exif } = await readMetadata(photoKey);
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 400, height: 800, exif: undefined });
  expect(await readMetadata(photoKey, '?size=thumbnail')).toMatchObject({ width: 160, height: 320 });
});

test.each([
  ['text', 400, async () => Buffer.from('not an image')],
  ['an empty file', 400, async () => Buffer.alloc(0)],
  ['an SVG', 400, async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a truncated JPEG', 400, async () => (await createImage(900, 900).jpeg().toBuffer()).subarray(0, 1500)],
  ['a file over 15 MB', 413, async () => Buffer.alloc(MAX_PHOTO_BYTES + 1)],
  ['an image over 60 megapixels', 413, () => createImage(8000, 7600).jpeg({ optimiseCoding: false }).toBuffer()],
])('refuses %s with status %i', async (_description, expectedStatus, createBytes) => {
  expect((await uploadPhoto({ bytes: await createBytes() })).status).toBe(expectedStatus);
});

test('accepts a save before its upload, and raises stateVersion when the photo arrives', async () => {
  const photoKey = randomUUID();
  await savePhotoKeys([photoKey]);
  expect((await fetchPhoto(photoKey)).body.error.code).toBe('photo_pending');
  await uploadPhoto({ photoKey });
  expect((await fetchPhoto(photoKey)).status).toBe(200);
  expect((await editor.requestBody('GET', `/plans/${plan.id}`)).stateVersion).toBe(plan.stateVersion + 1);
});

test('never replaces a stored photo', async () => {
  const { photoKey } = (await uploadPhoto()).body;
  expect((await uploadPhoto({ photoKey, bytes: await createImage(9, 9).png().toBuffer() })).status).toBe(201);
  expect((await readMetadata(photoKey)).width).toBe(40);
});

test("accepts another member's photo in a save, and refuses another plan's", async () => {
  expect((await savePhotoKeys([(await uploadPhoto()).body.photoKey])).status).toBe(200);
  const { photoKey } = (await uploadPhoto({ planId: (await createTestPlan(owner)).id })).body;
  expect((await savePhotoKeys([photoKey])).body.error.code).toBe('foreign_plan_resource');
  expect((await uploadPhoto({ photoKey })).body.error.code).toBe('foreign_plan_resource');
  expect((await fetchPhoto(photoKey)).status).toBe(404);
});

test('deletes a photo 30 days after its last use', async () => {
  const photoKeys = [randomUUID(), randomUUID(), randomUUID()];
  for (const photoKey of photoKeys) await uploadPhoto({ photoKey });
  async function getStatusesAfter(dayCount) {
    server.clock.advanceTime(dayCount * millisecondsInDay);
    await deleteUnusedPhotos(server.context);
    return Promise.all(photoKeys.map(async (photoKey) => (await fetchPhoto(photoKey)).status));
  }
  await savePhotoKeys(photoKeys.slice(0, 2));
  expect(await getStatusesAfter(29)).toEqual([200, 200, 200]);
  await savePhotoKeys(photoKeys.slice(0, 1));
  expect(await getStatusesAfter(29)).toEqual([200, 200, 404]);
  expect(await getStatusesAfter(2)).toEqual([200, 404, 404]);
});
