import { Platform, Share } from 'react-native';

import type { LinkSharingService } from './types';

export const linkSharing: LinkSharingService = {
  async shareLink(url) {
    // Android ignores `url`.
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
    return 'share-sheet';
  },
};
