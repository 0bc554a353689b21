import { Share } from 'react-native';

import type { SharingService } from '@lib/services';

export const deviceSharing: SharingService = {
  async shareText(text) {
    // Android ignores the `url` option, so the link is part of `message`.
    await Share.share({ message: text });
  },
};
