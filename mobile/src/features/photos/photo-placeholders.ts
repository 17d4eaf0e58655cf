import type { UseQueryResult } from '@tanstack/react-query';

import type { IconName } from '@/components/icon';
import type { PhotoState } from '@/sync/photos/photo-cache';

interface PhotoPlaceholder {
  icon: IconName;
  title: string;
  message: string;
}

const PLACEHOLDERS = {
  hidden: { icon: 'eye-off', title: 'Photo hidden', message: 'You hid this photo after reporting it.' },
  pending: { icon: 'clock', title: 'Photo on its way', message: 'It appears here as soon as its upload finishes.' },
  deleted: { icon: 'slash', title: 'Photo deleted', message: 'This photo is no longer available.' },
  failed: { icon: 'cloud-off', title: 'Not downloaded yet', message: 'This photo loads when you have a connection.' },
} satisfies Record<string, PhotoPlaceholder>;

/** Returns what to show in place of the photo, or `undefined` if it is stored or loading. */
export function getPhotoPlaceholder(
  { data, isError }: UseQueryResult<PhotoState>,
  isHidden: boolean,
): PhotoPlaceholder | undefined {
  if (isHidden) return PLACEHOLDERS.hidden;
  if (data) return data.status === 'stored' ? undefined : PLACEHOLDERS[data.status];
  return isError ? PLACEHOLDERS.failed : undefined;
}
