import { collectPhotoKeys, type Plan } from '@waypact/core';
import PQueue from 'p-queue';

import { RequestError } from '@/api/client';

import type { Account, CloseReason } from '../account';
import { checkpointFormModule } from '../checkpoint-forms/checkpoint-form-module';
import { isCreationQueued, type PlanModule, planModule } from '../plans/plan-module';
import { PhotoCache, type PhotoReference, type PhotoSize, type PhotoState } from './photo-cache';
import { PhotoUploads } from './photo-uploads';

const SIZE_PX: Record<PhotoSize, number> = { thumbnail: 320, full: 2048 };
const CONCURRENT_PLAN_COUNT = 2;
const RETRY_DELAY_MS = 30_000;

export function getPhotoQueryKey({ planId, photoKey }: PhotoReference): string[] {
  return ['photos', planId, photoKey];
}

/** Keeps the thumbnails of every stored plan on the device, and uploads the photos added here. */
class PhotoController {
  readonly uploads: PhotoUploads;
  private readonly plans: PlanModule;
  private readonly cache: PhotoCache;
  private readonly syncQueue = new PQueue({ concurrency: CONCURRENT_PLAN_COUNT });
  private readonly queuedPlanIds = new Set<string>();
  /** Photos added since start-up. Each is stored before the form that uses it. */
  private readonly addedPhotoKeys = new Set<string>();
  private retryTimer?: ReturnType<typeof setTimeout>;
  private isClosed = false;

  constructor(private readonly account: Account) {
    this.plans = account.getModule(planModule);
    this.cache = new PhotoCache(account, `${account.userId}/cache`, (planId) => this.getPlan(planId) !== undefined);
    this.uploads = new PhotoUploads(account, `${account.userId}/uploads`, this.cache, (planId) => this.getPlan(planId));

    this.plans.addPlanListener((plan, previousPlan) => {
      if (previousPlan && isCreationQueued(previousPlan)) void this.uploads.flushUploads(plan.id);
      // An arriving upload increments `stateVersion`; a receipt increments neither counter.
      if (plan.version !== previousPlan?.version || plan.stateVersion !== previousPlan.stateVersion) {
        this.schedulePlanSync(plan.id);
      }
    });
    this.plans.addRemovalListener((planId) => void this.erasePlanPhotos(planId));
    account.connection.addEventListener('sync:state', ({ plans: planCounters }) => {
      this.scheduleFullSync();
      void this.eraseOrphanedPhotos(new Set(planCounters.map(({ planId }) => planId)));
    });
    account.addCloseHandler((reason) => this.handleClose(reason));
  }

  /** Stores the image at `pickedUri` as a JPEG and queues its upload. Returns its photo key. */
  async addPhoto(planId: string, pickedUri: string): Promise<string> {
    const { images, generateId } = this.account.services;
    const photo = { planId, photoKey: generateId() };
    const jpegUri = await images.resizeToJpeg(pickedUri, SIZE_PX.full);
    const thumbnailUri = await images.resizeToJpeg(jpegUri, SIZE_PX.thumbnail);
    if (!this.getPlan(planId)) throw new Error(`planId=${planId} is not stored on this device`);
    this.addedPhotoKeys.add(photo.photoKey);
    await Promise.all([
      this.cache.storePhoto(photo, 'thumbnail', thumbnailUri),
      this.uploads.addUpload(photo, jpegUri),
    ]);
    return photo.photoKey;
  }

  async loadPhoto(photo: PhotoReference, size: PhotoSize): Promise<PhotoState> {
    const unsentUri = await this.uploads.getPhotoUri(photo);
    if (!unsentUri) return this.cache.loadPhoto(photo, size);
    // An expired session erases the thumbnail of an unsent photo.
    return { status: 'stored', uri: (await this.cache.getPhotoUri(photo, size)) ?? unsentUri };
  }

  private getPlan(planId: string): Plan | undefined {
    return this.isClosed ? undefined : this.plans.store.getState().plans[planId];
  }

  private scheduleFullSync(): void {
    for (const planId of Object.keys(this.plans.store.getState().plans)) this.schedulePlanSync(planId);
  }

  private schedulePlanSync(planId: string): void {
    if (this.queuedPlanIds.has(planId)) return;
    this.queuedPlanIds.add(planId);
    this.syncQueue
      .add(() => this.syncPlanPhotos(planId))
      .catch((error: unknown) => {
        if (this.isClosed) return;
        if (!(error instanceof RequestError)) console.error(`photo sync of planId=${planId} failed`, error);
        clearTimeout(this.retryTimer);
        this.retryTimer = setTimeout(() => this.scheduleFullSync(), RETRY_DELAY_MS);
      });
  }

  private async syncPlanPhotos(planId: string): Promise<void> {
    this.queuedPlanIds.delete(planId);
    const plan = this.getPlan(planId);
    if (!plan) return;
    await this.uploads.reconcileUploads(plan, () => this.readUsedPhotoKeys(planId));
    const thumbnailKeys = await this.cache.prunePhotos(planId, () => this.readUsedPhotoKeys(planId));
    for (const photoKey of collectPhotoKeys(plan)) {
      if (thumbnailKeys.has(photoKey) || !this.getPlan(planId)) continue;
      const photo = { planId, photoKey };
      // A request that began before this state of the plan could report an arrived upload as pending.
      await this.cache.waitForLoad(photo, 'thumbnail');
      const { status } = await this.loadPhoto(photo, 'thumbnail');
      if (status === 'stored') void this.account.queryClient.invalidateQueries({ queryKey: getPhotoQueryKey(photo) });
    }
  }

  private async readUsedPhotoKeys(planId: string): Promise<Set<string>> {
    const formPhotoKeys = await this.account.getModule(checkpointFormModule).readAddedPhotoKeys(planId);
    const contents = [this.getPlan(planId), ...this.plans.listUnsentContents(planId)];
    return new Set([...contents.flatMap(collectPhotoKeys), ...formPhotoKeys, ...this.addedPhotoKeys]);
  }

  private async erasePlanPhotos(planId: string): Promise<void> {
    await Promise.all([
      this.account.services.imageStore.deleteDirectory(`${this.cache.directory}/${planId}`),
      this.uploads.cancelPlanUploads(planId),
    ]);
  }

  /** Completes an `erasePlanPhotos` that the end of the process interrupted. */
  private async eraseOrphanedPhotos(memberPlanIds: Set<string>): Promise<void> {
    for (const { directory } of [this.cache, this.uploads]) {
      for (const planId of await this.account.services.imageStore.listNames(directory)) {
        if (!this.isClosed && !memberPlanIds.has(planId) && !this.getPlan(planId)) await this.erasePlanPhotos(planId);
      }
    }
  }

  private async handleClose(reason: CloseReason): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
    if (reason === 'suspended') return;
    await this.account.services.imageStore.deleteDirectory(
      reason === 'expired' ? this.cache.directory : this.account.userId,
    );
  }
}

export function photoModule(account: Account): PhotoController {
  return new PhotoController(account);
}
