import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccount, useAccountModule } from '@/auth/hooks';
import type { PhotoReference, PhotoSize, PhotoState } from '@/sync/photos/photo-cache';
import { getPhotoQueryKey, photoModule } from '@/sync/photos/photo-module';
import { isUploadQueued } from '@/sync/photos/photo-uploads';

export function usePhoto(photo: PhotoReference, size: PhotoSize): UseQueryResult<PhotoState> {
  const photos = useAccountModule(photoModule);
  return useQuery({
    queryKey: [...getPhotoQueryKey(photo), size],
    queryFn: () => photos.loadPhoto(photo, size),
    // A file can move or be deleted, so its URI is not kept beyond the views that show it.
    gcTime: 0,
  });
}

/** Counts the `photoKeys` whose upload is queued or in flight. */
export function useQueuedUploadCount(photoKeys: string[]): number {
  return useStore(
    useAccount().outbox.store,
    ({ entries }) => photoKeys.filter((photoKey) => isUploadQueued(entries, photoKey)).length,
  );
}

/** The sent fraction of the photo's upload, while its request is in flight. */
export function useUploadProgress(photoKey: string): number | undefined {
  return useStore(useAccountModule(photoModule).uploads.progressStore, (fractions) => fractions[photoKey]);
}
