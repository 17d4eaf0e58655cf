import type { TileAddress, TileTheme } from '@waypact/core';
import type { AxiosInstance } from 'axios';

import { RequestError } from './client';
import { waitForDelay } from './retries';

const MAX_ATTEMPT_COUNT = 20;

/** Relative to `/api`. `regionId` changes the address with each import, which bypasses HTTP caches. */
export function getTilePathTemplate(theme: TileTheme, regionId: string): string {
  return `/tiles/${theme}/{z}/{x}/{y}.png?v=${encodeURIComponent(regionId)}`;
}

export function getTilePath(theme: TileTheme, regionId: string, { z, x, y }: TileAddress): string {
  return getTilePathTemplate(theme, regionId).replace('{z}/{x}/{y}', `${z}/${x}/${y}`);
}

/** Repeats the request after each `Retry-After`, which the rate limit and a full render queue send. */
export async function fetchTile(api: AxiosInstance, path: string, signal: AbortSignal): Promise<ArrayBuffer> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return (await api.get<ArrayBuffer>(path, { responseType: 'arraybuffer', signal })).data;
    } catch (error) {
      if (!(error instanceof RequestError && error.retryAfterMs) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      await waitForDelay(error.retryAfterMs, signal);
    }
  }
}
