import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Profile } from '@waypact/core';
import { useStore } from 'zustand';

import { useAccount } from '@/auth/hooks';
import type { Account } from '@/sync/account';

import { RequestError } from './client';

const AVATAR_UPLOAD_SIZE_PX = 768;
const AVATAR_UPLOAD_TIMEOUT_MS = 60_000;
const EXPORT_TIMEOUT_MS = 30 * 60_000;

export function useProfile(): Profile {
  return useStore(useAccount().profile);
}

export function useDisplayNameMutation(): UseMutationResult<void, Error, string> {
  const account = useAccount();
  return useMutation({
    mutationFn: async (displayName) =>
      account.storeProfile((await account.api.patch<Profile>('/account', { displayName })).data),
  });
}

/** Lets the user choose a photo, and makes it the avatar. Does nothing if they cancel. */
export async function chooseAvatar(account: Account): Promise<void> {
  const { images } = account.services;
  const form = new FormData();
  try {
    const [imageUri] = await images.pickImages(1);
    if (!imageUri) return;
    await images.appendJpeg(form, await images.resizeToJpeg(imageUri, AVATAR_UPLOAD_SIZE_PX));
  } catch (error) {
    throw new RequestError('photo_invalid', `device cannot decode the file: ${String(error)}`);
  }
  const response = await account.api.putForm<Profile>('/account/avatar', form, { timeout: AVATAR_UPLOAD_TIMEOUT_MS });
  await account.storeProfile(response.data);
}

export async function removeAvatar(account: Account): Promise<void> {
  await account.storeProfile((await account.api.delete<Profile>('/account/avatar')).data);
}

/** Downloads the account's data and opens the share sheet. Resolves without sharing if `signal` aborts. */
export async function exportAccountData({ api, services }: Account, signal: AbortSignal): Promise<void> {
  const options = { responseType: 'arraybuffer', timeout: EXPORT_TIMEOUT_MS, signal } as const;
  const response = await api.get<ArrayBuffer>('/account/export', options).catch((error: unknown) => {
    if (!signal.aborted) throw error;
  });
  if (!response) return;
  const bytes = new Uint8Array(response.data);
  await services.files.shareFile({ name: 'waypact-export.zip', mimeType: 'application/zip', bytes });
}
