import { formatCount, MAX_CHECKPOINT_PHOTO_COUNT } from '@waypact/core';
import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useAccountModule } from '@/auth/hooks';
import { useServices } from '@/platform/services';
import type { CheckpointEdits } from '@/sync/checkpoint-forms/checkpoint-edits';
import { photoModule } from '@/sync/photos/photo-module';

export const PHOTO_LIMIT_MESSAGE = `A checkpoint can have ${MAX_CHECKPOINT_PHOTO_COUNT} photos.`;
const FAILURE_MESSAGE = "A file couldn't be added. Check that it is a photo and that this device has free space.";
const CAMERA_DENIED_MESSAGE = "To take a photo, allow the camera for Waypact in your phone's settings.";

type PhotoSource = 'library' | 'camera';

export interface PhotoEditor {
  /** True while picked images are being resized and stored. */
  isPreparing: boolean;
  errorMessage?: string;
  addPhotos(source: PhotoSource, maxCount: number): Promise<void>;
  removePhoto(photoKey: string): void;
  /** Cancels the uploads of the photos added in this form. */
  discardPhotos(): void;
}

/** Edits the photo fields of `form`. An upload starts as soon as its photo is picked. */
export function usePhotoEditor(planId: string, { getValues, setValue }: UseFormReturn<CheckpointEdits>): PhotoEditor {
  const { images } = useServices();
  const photos = useAccountModule(photoModule);
  const [isPreparing, setIsPreparing] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const isDiscardedRef = useRef(false);

  function discardPhotos(): void {
    isDiscardedRef.current = true;
    for (const photoKey of getValues('addedPhotoKeys')) void photos.uploads.cancelUpload({ planId, photoKey });
  }

  async function storePhoto(uri: string): Promise<void> {
    if (isDiscardedRef.current) return;
    const photoKey = await photos.addPhoto(planId, uri);
    if (isDiscardedRef.current) await photos.uploads.cancelUpload({ planId, photoKey });
    else setValue('addedPhotoKeys', [...getValues('addedPhotoKeys'), photoKey]);
  }

  async function addPhotos(source: PhotoSource, maxCount: number): Promise<void> {
    setErrorMessage(undefined);
    const uris = await (source === 'camera' ? images.captureImages() : images.pickImages(maxCount));
    if (!uris) return setErrorMessage(CAMERA_DENIED_MESSAGE);
    if (uris.length > maxCount) {
      setErrorMessage(`${PHOTO_LIMIT_MESSAGE} ${formatCount(uris.length - maxCount, 'was', 'were')} left out.`);
    }
    setIsPreparing(true);
    // One at a time: a decoded photo takes tens of megabytes.
    for (const uri of uris.slice(0, maxCount)) await storePhoto(uri).catch(() => setErrorMessage(FAILURE_MESSAGE));
    setIsPreparing(false);
  }

  function removePhoto(photoKey: string): void {
    setErrorMessage(undefined);
    const { addedPhotoKeys, removedPhotoKeys } = getValues();
    if (!addedPhotoKeys.includes(photoKey)) return setValue('removedPhotoKeys', [...removedPhotoKeys, photoKey]);
    setValue(
      'addedPhotoKeys',
      addedPhotoKeys.filter((addedKey) => addedKey !== photoKey),
    );
    void photos.uploads.cancelUpload({ planId, photoKey });
  }

  return {
    isPreparing,
    errorMessage,
    addPhotos: (source, maxCount) => addPhotos(source, maxCount).catch(() => setErrorMessage(FAILURE_MESSAGE)),
    removePhoto,
    discardPhotos,
  };
}
