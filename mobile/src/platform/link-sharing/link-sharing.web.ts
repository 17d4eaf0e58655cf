import { setStringAsync } from 'expo-clipboard';

import type { LinkSharingService } from './types';

export const linkSharing: LinkSharingService = {
  async shareLink(url) {
    const hasOpenedSheet = await navigator.share?.({ url }).then(
      () => true,
      // AbortError means that the user closed the sheet.
      (error: Error) => error.name === 'AbortError',
    );
    if (hasOpenedSheet) return 'share-sheet';
    if (!(await setStringAsync(url))) throw new Error('the browser refused the clipboard write');
    return 'clipboard';
  },
};
