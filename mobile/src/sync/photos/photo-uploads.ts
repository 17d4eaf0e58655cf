import { isPlanEditable, type Plan } from '@waypact/core';
import { createStore } from 'zustand/vanilla';

import { hasErrorCode, RequestError } from '@/api/client';
import type { ImageStore } from '@/platform/images/types';

import type { Account } from '../account';
import type { OutboxEntry } from '../outbox';
import { isCreationQueued } from '../plans/plan-module';
import { collectPhotoKeys, type PhotoCache, type PhotoReference } from './photo-cache';

const ENTRY_KIND = 'photo-upload';
/** A slow upload may take minutes, so the timeout restarts at each progress event. */
const IDLE_TIMEOUT_MS = 45_000;

function getUploadEntryId(photoKey: string): string {
  return `photo-${photoKey}`;
}

export function findUploadEntry(entries: OutboxEntry[], photoKey: string): OutboxEntry | undefined {
  return entries.find(({ id }) => id === getUploadEntryId(photoKey));
}

/** Separate from the queue of the plan's saves, so that an upload never delays a save. */
function getQueueName(planId: string): string {
  return `photos/${planId}`;
}

/** Photos that the server has not confirmed, at `<directory>/<planId>/<photoKey>.jpg`, and their outbox entries. */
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

  async addUpload(photo: PhotoReference, jpegUri: string): Promise<void> {
    await this.imageStore.writeImage(this.getPath(photo), jpegUri);
    await this.enqueueUpload(photo);
  }

  async cancelUpload(photo: PhotoReference): Promise<void> {
    await this.account.outbox.removeEntries(({ id }) => id === getUploadEntryId(photo.photoKey));
    await this.imageStore.deleteImage(this.getPath(photo));
  }

  async cancelPlanUploads(planId: string): Promise<void> {
    await this.account.outbox.removeEntries(({ queueName }) => queueName === getQueueName(planId));
    await this.imageStore.deleteDirectory(`${this.directory}/${planId}`);
  }

  /** Attempts the plan's queued uploads without waiting for their retry delay. */
  flushUploads(planId: string): Promise<void> {
    return this.account.outbox.flushQueue(getQueueName(planId));
  }

  /** Queues again each refused photo that `plan` uses: a demoted editor may be promoted, and save the kept draft. */
  async resumeRefusedUploads(plan: Plan): Promise<void> {
    if (!isPlanEditable(plan)) return;
    const fileNames = new Set(await this.imageStore.listNames(`${this.directory}/${plan.id}`));
    for (const photoKey of collectPhotoKeys(plan).filter((key) => fileNames.has(`${key}.jpg`))) {
      const entry = findUploadEntry(this.account.outbox.store.getState().entries, photoKey);
      if (!entry || entry.failureMessage) await this.enqueueUpload({ planId: plan.id, photoKey });
    }
  }

  private getPath({ planId, photoKey }: PhotoReference): string {
    return `${this.directory}/${planId}/${photoKey}.jpg`;
  }

  private enqueueUpload(photo: PhotoReference): Promise<void> {
    return this.account.outbox.enqueueEntry({
      id: getUploadEntryId(photo.photoKey),
      kind: ENTRY_KIND,
      queueName: getQueueName(photo.planId),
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
      await this.cache.storePhoto(photo, 'full', uri);
    } catch (error) {
      // Cancelling an upload deletes the file that is being read.
      if (await this.getPhotoUri(photo)) throw error;
    }
    await this.imageStore.deleteImage(this.getPath(photo));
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
    // `resumeRefusedUploads` needs the file if the role is restored.
    if (!hasErrorCode(error, 'forbidden')) await this.imageStore.deleteImage(this.getPath(photo));
    const plan = this.getPlan(photo.planId);
    return plan ? `A photo for “${plan.title}” was not uploaded.` : 'A photo was not uploaded.';
  }
}
