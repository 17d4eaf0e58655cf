import { formatPublicId } from '@waypact/core';
import { setStringAsync } from 'expo-clipboard';

import { showToast } from './toast';

export async function copyPublicId(publicId: string): Promise<void> {
  const isCopied = await setStringAsync(formatPublicId(publicId)).catch(() => false);
  showToast(isCopied ? 'ID copied' : "Couldn't copy the ID");
}
