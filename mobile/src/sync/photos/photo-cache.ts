import { hasErrorCode } from '@/api/client';
import type { ImageStore } from '@/platform/images/types';

import type { Account } from '../account';

export interface PhotoReference {
  planId: string;
  photoKey: string;
}

export type PhotoSize = 'thumbnail' | 'full';

/** `pending` means that the author's upload has not reached the server. */
export type PhotoState = { status: 'stored'; uri: string } | { status: 'pending' | 'deleted'; uri?: undefined };

const DOWNLOAD_TIMEOUT_MS_BY_SIZE: Record<PhotoSize, number> = { thumbnail: 20_000, full: 90_000 };

/** The device's copies of photos, at `<directory>/<planId>/<photoKey>.<size>.jpg`. */
export class PhotoCache {
  private readonly imageStore: ImageStore;
  private readonly activeLoads = new Map<string, Promise<PhotoState>>();

  /** `isPlanStored` is checked before each write, so that a late response cannot restore an erased plan's photo. */
  constructor(
    private readonly account: Account,
    readonly directory: string,
    private readonly isPlanStored: (planId: string) => boolean,
  ) {
    this.imageStore = account.services.imageStore;
  }

  /** Downloads the photo unless it is stored. Concurrent calls share one request. */
  loadPhoto(photo: PhotoReference, size: PhotoSize): Promise<PhotoState> {
    const path = this.getPath(photo, size);
    const load =
      this.activeLoads.get(path) ?? this.readOrDownloadPhoto(photo, size).finally(() => this.activeLoads.delete(path));
    this.activeLoads.set(path, load);
    return load;
  }

  async downloadPhoto(photo: PhotoReference, size: PhotoSize): Promise<PhotoState> {
    try {
      const { data } = await this.account.api.get<ArrayBuffer>(`/photos/${photo.photoKey}`, {
        params: { size },
        responseType: 'arraybuffer',
        timeout: DOWNLOAD_TIMEOUT_MS_BY_SIZE[size],
      });
      await this.storePhoto(photo, size, data);
    } catch (error) {
      if (hasErrorCode(error, 'photo_pending')) return { status: 'pending' };
      if (!hasErrorCode(error, 'photo_deleted', 'not_found')) throw error;
    }
    const uri = await this.getPhotoUri(photo, size);
    return uri ? { status: 'stored', uri } : { status: 'deleted' };
  }

  /** Resolves when the photo's request in flight, if any, has ended. */
  async waitForLoad(photo: PhotoReference, size: PhotoSize): Promise<void> {
    await Promise.allSettled([this.activeLoads.get(this.getPath(photo, size))]);
  }

  getPhotoUri(photo: PhotoReference, size: PhotoSize): Promise<string | undefined> {
    return this.imageStore.getImageUri(this.getPath(photo, size));
  }

  async storePhoto(photo: PhotoReference, size: PhotoSize, source: ArrayBuffer | string): Promise<void> {
    if (this.isPlanStored(photo.planId)) await this.imageStore.writeImage(this.getPath(photo, size), source);
  }

  /** Deletes the plan's photos outside `readUsedKeys()`. Returns the keys of the remaining thumbnails. */
  async prunePhotos(planId: string, readUsedKeys: () => Promise<Set<string>>): Promise<Set<string>> {
    const fileNames = await this.imageStore.listNames(`${this.directory}/${planId}`);
    const usedKeys = await readUsedKeys();
    const thumbnailKeys = new Set<string>();
    for (const fileName of fileNames) {
      const [photoKey, size] = fileName.split('.') as [string, PhotoSize];
      if (!usedKeys.has(photoKey)) await this.imageStore.deleteImage(this.getPath({ planId, photoKey }, size));
      else if (size === 'thumbnail') thumbnailKeys.add(photoKey);
    }
    return thumbnailKeys;
  }

  private getPath({ planId, photoKey }: PhotoReference, size: PhotoSize): string {
    return `${this.directory}/${planId}/${photoKey}.${size}.jpg`;
  }

  private async readOrDownloadPhoto(photo: PhotoReference, size: PhotoSize): Promise<PhotoState> {
    const uri = await this.getPhotoUri(photo, size);
    return uri ? { status: 'stored', uri } : this.downloadPhoto(photo, size);
  }
}
