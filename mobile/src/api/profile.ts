import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Profile } from '@waypact/core';
import { useStore } from 'zustand';

import { useAccount } from '@/auth/hooks';
import { DownloadError } from '@/platform/files/types';
import type { Account } from '@/sync/account';

import { RequestError } from './client';

const AVATAR_UPLOAD_SIZE_PX = 768;
const AVATAR_UPLOAD_TIMEOUT_MS = 60_000;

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
  try {
    await services.files.shareRemoteFile({
      name: 'waypact-export.zip',
      mimeType: 'application/zip',
      url: api.getUri({ url: '/account/export' }),
      headers: { Authorization: String(api.defaults.headers.Authorization) },
      signal,
    });
  } catch (error) {
    if (signal.aborted) return;
    if (!(error instanceof DownloadError)) throw error;
    const { message, status } = error;
    if (!status) throw new RequestError('unreachable', message);
    throw new RequestError(status === 429 ? 'rate_limited' : 'service_unavailable', message, status);
  }
}
