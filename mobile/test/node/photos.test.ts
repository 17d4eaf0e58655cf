import { randomUUID } from 'node:crypto';

import { createLandscapeJpeg, uploadLandscapePhoto } from '@waypact/dev/testing/test-images';
import { addTestMember, createCheckpoint, createTestPlan, saveTestPlan } from '@waypact/dev/testing/test-plans';
import { startTestServer } from '@waypact/dev/testing/test-server';
import { createTestUser, createTestUsers } from '@waypact/dev/testing/test-users';
import { AxiosError } from 'axios';
import { millisecondsInDay } from 'date-fns/constants';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';

import { duplicatePlan } from '@/api/plans';
import { EMPTY_EDITS } from '@/sync/checkpoint-forms/checkpoint-edits';
import { checkpointFormModule } from '@/sync/checkpoint-forms/checkpoint-form-module';
import { photoModule } from '@/sync/photos/photo-module';
import { planModule } from '@/sync/plans/plan-module';

import { deleteUnusedPhotos } from '../../../server/src/services/photos';
import { createMemoryImageServices, encodeDataUrl } from '../support/memory-images';
import { createMemoryServices } from '../support/memory-services';
import { createTestAccount } from '../support/test-account';

let server;
let jpegUri;

beforeAll(async () => {
  server = await startTestServer();
  jpegUri = encodeDataUrl(await createLandscapeJpeg());
});
afterAll(() => server.close());

function createServices() {
  return { ...createMemoryServices(server.origin), ...createMemoryImageServices() };
}

/** Requests that match `network.failurePattern`, such as `post /photos`, fail as unreachable. */
async function openDevice(user, { services = createServices(), failurePattern = undefined } = {}) {
  const account = createTestAccount(services, user);
  const network = { failurePattern, failureCount: 0 };
  account.api.interceptors.request.use((request) => {
    if (!network.failurePattern?.test(`${request.method} ${request.url}`)) return request;
    network.failureCount += 1;
    throw new AxiosError('injected network failure', 'ERR_NETWORK', request);
  });
  await account.open([planModule, checkpointFormModule, photoModule]);
  onTestFinished(() => account.close('suspended'));
  const plans = account.getModule(planModule);
  await expect.poll(() => plans.store.getState().isListLoaded).toBe(true);
  return {
    account,
    services,
    network,
    plans,
    photos: account.getModule(photoModule),
    listFileNames: () => [...services.imageStore.uriByPath.keys()].map((path) => path.split('/').at(-1)).sort(),
    listOutboxEntries: () => account.outbox.store.getState().entries,
  };
}

async function createSharedPlan(photoKeys = []) {
  const [owner, editor] = await createTestUsers(server, 2);
  const plan = await createTestPlan(owner, { checkpoints: [createCheckpoint({ photoKeys })] });
  await addTestMember(owner, plan.id, editor, 'edit');
  return { owner, editor, plan, planId: plan.id };
}

async function addPhotoToDraft({ photos, plans }, planId, uri = jpegUri) {
  const photoKey = await photos.addPhoto(planId, uri);
  await plans.updateDraft(planId, (content) => ({
    ...content,
    checkpoints: [{ ...content.checkpoints[0], photoKeys: [photoKey] }],
  }));
  return photoKey;
}

async function getPhotoStatus(user, photoKey) {
  const { status, body } = await user.sendRequest('GET', `/photos/${photoKey}`);
  return status === 200 ? 'stored' : body.error.code;
}

it('saves while the upload fails, resumes it after a restart and delivers the thumbnail', async () => {
  const { owner, editor, planId } = await createSharedPlan();
  const author = await openDevice(owner, { failurePattern: /post \/photos/ });
  const receiver = await openDevice(editor);
  const photoKey = await addPhotoToDraft(author, planId);
  await author.plans.saveDraft(planId);

  await expect.poll(() => receiver.plans.store.getState().plans[planId].version).toBe(2);
  expect(await receiver.photos.loadPhoto({ planId, photoKey }, 'thumbnail')).toEqual({ status: 'pending' });
  expect(await author.photos.loadPhoto({ planId, photoKey }, 'full')).toEqual({ status: 'stored', uri: jpegUri });

  await author.account.close('suspended');
  const restartedAuthor = await openDevice(owner, { services: author.services });
  await expect.poll(receiver.listFileNames).toEqual([`${photoKey}.thumbnail.jpg`]);
  await expect.poll(restartedAuthor.listOutboxEntries).toEqual([]);
  expect(restartedAuthor.listFileNames()).toEqual([`${photoKey}.full.jpg`, `${photoKey}.thumbnail.jpg`]);
});

it('retries a failed upload without a reconnection and reports its progress', async () => {
  const { owner, planId } = await createSharedPlan();
  const device = await openDevice(owner, { failurePattern: /post \/photos/ });
  const photoKey = await device.photos.addPhoto(planId, jpegUri);
  const fractions = [];
  device.photos.uploads.progressStore.subscribe((state) => fractions.push(state[photoKey]));
  await expect.poll(() => device.network.failureCount).toBeGreaterThan(0);

  device.network.failurePattern = undefined;
  await expect.poll(device.listOutboxEntries).toEqual([]);
  expect(await getPhotoStatus(owner, photoKey)).toBe('stored');
  expect(fractions.slice(-2)).toEqual([1, undefined]);
});

it('delays an upload until the queued creation of its plan is confirmed', async () => {
  const owner = await createTestUser(server);
  const device = await openDevice(owner, { failurePattern: /post \/plans/ });
  const planId = await device.plans.createPlan({ title: 'Offline plan', checkpoints: [createCheckpoint()] });
  const photoKey = await addPhotoToDraft(device, planId);
  await device.plans.saveDraft(planId);
  await device.account.outbox.flushQueues();
  expect(device.listOutboxEntries().filter(({ failureMessage }) => failureMessage)).toEqual([]);

  device.network.failurePattern = undefined;
  await device.account.outbox.flushQueues();
  await expect.poll(() => getPhotoStatus(owner, photoKey)).toBe('stored');
});

it('stores the thumbnails of a plan that was never viewed, and deletes those that a version removes', async () => {
  const photoKeys = [randomUUID(), randomUUID()];
  const { owner, editor, plan, planId } = await createSharedPlan(photoKeys);
  for (const photoKey of photoKeys) await uploadLandscapePhoto(owner, planId, photoKey);
  const { account, services, listFileNames } = await openDevice(editor);
  await expect.poll(listFileNames).toHaveLength(2);

  await account.close('suspended');
  const { photos } = await openDevice(editor, { services, failurePattern: /photos/ });
  expect(await photos.loadPhoto({ planId, photoKey: photoKeys[0] }, 'thumbnail')).toMatchObject({ status: 'stored' });
  await expect(photos.loadPhoto({ planId, photoKey: photoKeys[0] }, 'full')).rejects.toMatchObject({
    code: 'unreachable',
  });

  await saveTestPlan(owner, plan, { checkpoints: [{ ...plan.checkpoints[0], photoKeys: [photoKeys[1]] }] });
  await expect.poll(listFileNames).toEqual([`${photoKeys[1]}.thumbnail.jpg`]);
});

it('erases photos and queued uploads on removal, including a download in flight', async () => {
  const photoKey = randomUUID();
  const { owner, editor, planId } = await createSharedPlan([photoKey]);
  await uploadLandscapePhoto(owner, planId, photoKey);
  const device = await openDevice(editor, { failurePattern: /post \/photos/ });
  await device.photos.addPhoto(planId, jpegUri);
  await expect.poll(device.listFileNames).toHaveLength(3);

  device.account.api.interceptors.response.use(async (response) => {
    if (response.config.params?.size !== 'full') return response;
    await owner.requestBody('DELETE', `/plans/${planId}/members/${editor.id}`);
    await expect.poll(device.listFileNames).toEqual([]);
    return response;
  });
  expect(await device.photos.loadPhoto({ planId, photoKey }, 'full')).toEqual({ status: 'deleted' });
  expect(device.listFileNames()).toEqual([]);
  expect(device.listOutboxEntries()).toEqual([]);
});

it('keeps only unsent photos when the session expires, and none after sign-out', async () => {
  const { owner, planId } = await createSharedPlan();
  const device = await openDevice(owner, { failurePattern: /photos/ });
  const photoKey = await addPhotoToDraft(device, planId);
  await device.account.close('expired');
  expect(device.listFileNames()).toEqual([`${photoKey}.jpg`]);

  const { account, photos } = await openDevice(owner, { services: device.services, failurePattern: /photos/ });
  expect(await photos.loadPhoto({ planId, photoKey }, 'thumbnail')).toEqual({ status: 'stored', uri: jpegUri });
  await account.close('signed-out');
  expect(device.listFileNames()).toEqual([]);
});

it('reports an upload refused after a demotion, and sends it once the kept draft is saved', async () => {
  const { owner, editor, planId } = await createSharedPlan();
  const device = await openDevice(editor, { failurePattern: /post \/photos/ });
  const photoKey = await addPhotoToDraft(device, planId);
  await owner.requestBody('PATCH', `/plans/${planId}/members/${editor.id}`, { role: 'view' });
  device.network.failurePattern = undefined;
  await device.account.outbox.flushQueues();
  await expect
    .poll(() => device.listOutboxEntries()[0].failureMessage)
    .toContain('A photo for “Ridge weekend” was not uploaded.');

  await owner.requestBody('PATCH', `/plans/${planId}/members/${editor.id}`, { role: 'edit' });
  await device.plans.refreshPlan(planId);
  await device.plans.saveDraft(planId);
  await expect.poll(() => getPhotoStatus(owner, photoKey)).toBe('stored');
  await expect.poll(device.listOutboxEntries).toEqual([]);
});

it('uploads the photo queued behind an invalid one and a cancelled one', async () => {
  const { owner, planId } = await createSharedPlan();
  const device = await openDevice(owner, { failurePattern: /post \/photos/ });
  const invalidKey = await device.photos.addPhoto(planId, encodeDataUrl('not an image'));
  const cancelledKey = await device.photos.addPhoto(planId, jpegUri);
  const validKey = await device.photos.addPhoto(planId, jpegUri);
  await device.photos.uploads.cancelUpload({ planId, photoKey: cancelledKey });
  device.network.failurePattern = undefined;
  await device.account.outbox.flushQueues();

  expect(await getPhotoStatus(owner, validKey)).toBe('stored');
  expect(await getPhotoStatus(owner, cancelledKey)).toBe('not_found');
  expect(device.listOutboxEntries()).toMatchObject([
    { payload: { photoKey: invalidKey }, failureMessage: expect.any(String) },
  ]);
});

it('keeps the photo of a stored form across a restart, and deletes that of a discarded draft', async () => {
  const { owner, plan, planId } = await createSharedPlan();
  const device = await openDevice(owner);
  await addPhotoToDraft(device, planId);
  await device.plans.discardDraft(planId);
  const photoKey = await device.photos.addPhoto(planId, jpegUri);
  const edits = { ...EMPTY_EDITS, addedPhotoKeys: [photoKey] };
  const forms = device.account.getModule(checkpointFormModule);
  await forms.storeForm({ planId, checkpoint: plan.checkpoints[0], index: 0, isNew: false, edits });
  await expect.poll(device.listOutboxEntries).toEqual([]);

  await device.account.close('suspended');
  await openDevice(owner, { services: device.services });
  await expect.poll(device.listFileNames).toEqual([`${photoKey}.jpg`, `${photoKey}.thumbnail.jpg`]);
});

it('duplicates a plan only after its queued photos are uploaded', async () => {
  const { owner, planId } = await createSharedPlan();
  const device = await openDevice(owner, { failurePattern: /post \/photos/ });
  await addPhotoToDraft(device, planId);
  await device.plans.saveDraft(planId);
  await expect(duplicatePlan(device.account, planId)).rejects.toMatchObject({ code: 'unreachable' });

  device.network.failurePattern = undefined;
  const copy = await owner.requestBody('GET', `/plans/${await duplicatePlan(device.account, planId)}`);
  expect(copy.checkpoints[0].photoKeys).toHaveLength(1);
});

it('uploads again a photo that the server deleted while it was in an unsaved draft', async () => {
  const { owner, planId } = await createSharedPlan();
  const device = await openDevice(owner);
  const photoKey = await addPhotoToDraft(device, planId);
  await expect.poll(device.listOutboxEntries).toEqual([]);
  await deleteUnusedPhotos({
    ...server.context,
    clock: { getTime: () => new Date(Date.now() + 31 * millisecondsInDay) },
  });
  expect(await getPhotoStatus(owner, photoKey)).not.toBe('stored');

  await device.plans.saveDraft(planId);
  await expect.poll(() => getPhotoStatus(owner, photoKey)).toBe('stored');
  await expect.poll(device.listFileNames).toEqual([`${photoKey}.full.jpg`, `${photoKey}.thumbnail.jpg`]);
});
