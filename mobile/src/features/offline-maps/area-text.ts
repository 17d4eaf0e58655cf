import { formatNumber } from '@waypact/core';

import type { ErrorMessages } from '@/api/error-messages';
import type { DownloadFailure } from '@/sync/offline-maps/area-download';
import { MAX_OFFLINE_TOTAL_BYTES } from '@/sync/offline-maps/offline-area-module';

/** `0.4 MB`, `38 MB`, `1.2 GB`. */
export function formatBytes(byteCount: number): string {
  const [size, symbol] = byteCount < 1e9 ? [byteCount / 1e6, 'MB'] : [byteCount / 1e9, 'GB'];
  return `${formatNumber(size && Math.max(0.1, size), size < 10 && !Number.isInteger(size) ? 1 : 0)} ${symbol}`;
}

export const MESSAGE_BY_FAILURE: Record<DownloadFailure, string> = {
  network: 'The connection dropped. Retry continues where it stopped.',
  server: "Waypact couldn't send the map. Retry continues where it stopped.",
  'storage-full': "There isn't enough free space on this device. Free some up, or choose a smaller area.",
  'total-limit': `Offline maps can use ${formatBytes(MAX_OFFLINE_TOTAL_BYTES)} in all. Delete an area, or choose a smaller one.`,
};

export const DOWNLOAD_ERROR_MESSAGES: ErrorMessages = {
  unreachable: 'Downloading a map needs internet.',
  map_data_missing: 'There is nothing to download yet, because no map has been set up.',
};
