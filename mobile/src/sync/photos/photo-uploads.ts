import { collectPhotoKeys, isPlanEditable, type Plan } from '@waypact/core';
import { createStore } from 'zustand/vanilla';

import { hasErrorCode, RequestError } from '@/api/client';
import type { ImageStore } from '@/platform/images/types';

import type { Account } from '../account';
import type { OutboxEntry } from '../outbox';
import { isCreationQueued, planModule } from '../plans/plan-module';
import { type PhotoCache, type PhotoReference } from './photo-cache';

const ENTRY_KIND = 'photo-upload';
/** Held while a file has no outbox entry yet, so that no browser tab takes it for an uploaded one. */
const LOCK_NAME = 'photo-uploads';
/** A slow upload may take minutes, so the timeout restarts at each progress event. */
const IDLE_TIMEOUT_MS = 45_000;

function getUploadEntryId(photoKey: string): string {
  return `photo-${photoKey}`;
}

export function isUploadQueued(entries: OutboxEntry[], photoKey: string): boolean {
  return entries.some(({ id, failureMessage }) => id === getUploadEntryId(photoKey) && !failureMessage);
}

/** Separate from the queue of the plan's saves, so that an upload never delays a save. */
export function getUploadQueueName(planId: string): string {
  return `photos/${planId}`;
}

/**
 * The photos added on this device, at `<directory>/<planId>/<photoKey>.jpg`, and their outbox entries. A file stays until
 * a saved version uses the uploaded photo, because the server deletes an unused one after 30 days.
 */
export class PhotoUploads {
  /** The sent fraction of each request in flight, by photo key. */
  readonly progressStore = createStore<Record<string, number | undefined>>(() => ({}));
  private readonly imageStore: ImageStore;

  constructor(
    private readonly account: Account,
    readonly directory: string,
    private readonly cache: PhotoCache,
    private readonly getPlan: (planId: string) => Plan | undefined,
  ) {
    this.imageStore = account.services.imageStore;
    account.outbox.registerHandler<PhotoReference>(ENTRY_KIND, {
      sendEntry: ({ payload }) => this.sendPhoto(payload),
      handleRejection: ({ payload }, error) => this.handleRejection(payload, error),
    });
  }

  getPhotoUri(photo: PhotoReference): Promise<string | undefined> {
    return this.imageStore.getImageUri(this.getPath(photo));
  }

  addUpload(photo: PhotoReference, jpegUri: string): Promise<void> {
    return this.account.storage.runExclusive(LOCK_NAME, async () => {
      await this.imageStore.writeImage(this.getPath(photo), jpegUri);
      await this.enqueueUpload(photo);
    });
  }

  async cancelUpload(photo: PhotoReference): Promise<void> {
    await this.account.outbox.removeEntries(({ id }) => id === getUploadEntryId(photo.photoKey));
    await this.imageStore.deleteImage(this.getPath(photo));
  }

  async cancelPlanUploads(planId: string): Promise<void> {
    await this.account.outbox.removeEntries(({ queueName }) => queueName === getUploadQueueName(planId));
    await this.imageStore.deleteDirectory(`${this.directory}/${planId}`);
  }

  /** Attempts the plan's queued uploads without waiting for their retry delay. */
  flushUploads(planId: string): Promise<void> {
    return this.account.outbox.flushQueue(getUploadQueueName(planId));
  }

  /**
   * Handles the plan's files that have no queued upload: deletes the unused ones, and uploads a saved one again if the
   * server refused it during a demotion or deleted it while it was in a draft.
   */
  async reconcileUploads(plan: Plan, readUsedKeys: () => Promise<Set<string>>): Promise<void> {
    const { storage, outbox } = this.account;
    const fileNames = await storage.runExclusive(LOCK_NAME, () =>
      this.imageStore.listNames(`${this.directory}/${plan.id}`),
    );
    if (fileNames.length === 0) return;
    const [entries, usedKeys] = await Promise.all([outbox.loadEntries(), readUsedKeys()]);
    for (const fileName of fileNames) {
      const photo = { planId: plan.id, photoKey: fileName.split('.')[0]! };
      if (isUploadQueued(entries, photo.photoKey)) continue;
      if (this.isSaved(photo)) {
        const { status } = await this.cache.downloadPhoto(photo, 'thumbnail');
        if (status !== 'pending') await this.moveToCache(photo);
        else if (isPlanEditable(plan)) await this.enqueueUpload(photo);
      } else if (!usedKeys.has(photo.photoKey)) await this.imageStore.deleteImage(this.getPath(photo));
    }
  }

  /** True if the server's version of the plan uses the photo. */
  private isSaved({ planId, photoKey }: PhotoReference): boolean {
    const { records } = this.account.getModule(planModule).store.getState();
    return collectPhotoKeys(records[planId]?.replica?.plan).includes(photoKey);
  }

  private async moveToCache(photo: PhotoReference): Promise<void> {
    const uri = await this.getPhotoUri(photo);
    if (uri) await this.cache.storePhoto(photo, 'full', uri);
    await this.imageStore.deleteImage(this.getPath(photo));
  }

  private getPath({ planId, photoKey }: PhotoReference): string {
    return `${this.directory}/${planId}/${photoKey}.jpg`;
  }

  private enqueueUpload(photo: PhotoReference): Promise<void> {
    return this.account.outbox.enqueueEntry({
      id: getUploadEntryId(photo.photoKey),
      kind: ENTRY_KIND,
      queueName: getUploadQueueName(photo.planId),
      payload: photo,
    });
  }

  private async sendPhoto(photo: PhotoReference): Promise<void> {
    const plan = this.getPlan(photo.planId);
    if (plan && isCreationQueued(plan)) {
      throw new RequestError('unreachable', `creation of planId=${photo.planId} is still queued`);
    }
    const uri = await this.getPhotoUri(photo);
    // The app stopped after a confirmed upload, before its entry was removed.
    if (!uri) return;
    try {
      await this.postPhoto(photo, uri);
      if (this.isSaved(photo)) await this.moveToCache(photo);
    } catch (error) {
      // Cancelling an upload deletes the file that is being read.
      if (await this.getPhotoUri(photo)) throw error;
    }
  }

  private async postPhoto({ planId, photoKey }: PhotoReference, uri: string): Promise<void> {
    const form = new FormData();
    form.append('planId', planId);
    form.append('photoKey', photoKey);
    await this.account.services.images.appendJpeg(form, uri);

    const controller = new AbortController();
    let idleTimer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
    try {
      await this.account.api.postForm('/photos', form, {
        timeout: 0,
        signal: controller.signal,
        onUploadProgress: ({ progress }) => {
          // axios throttles progress events, so one can follow the end of the request.
          if (controller.signal.aborted) return;
          clearTimeout(idleTimer);
          idleTimer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
          this.progressStore.setState({ [photoKey]: progress });
        },
      });
    } catch (error) {
      throw controller.signal.aborted
        ? new RequestError('unreachable', `upload idle for timeoutMs=${IDLE_TIMEOUT_MS}`)
        : error;
    } finally {
      clearTimeout(idleTimer);
      controller.abort();
      this.progressStore.setState({ [photoKey]: undefined });
    }
  }

  private async handleRejection(photo: PhotoReference, error: RequestError): Promise<string> {
    // `reconcileUploads` needs the file if the role is restored.
    if (!hasErrorCode(error, 'forbidden')) await this.imageStore.deleteImage(this.getPath(photo));
    const plan = this.getPlan(photo.planId);
    return plan ? `A photo for “${plan.title}” was not uploaded.` : 'A photo was not uploaded.';
  }
}
