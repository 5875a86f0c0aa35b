import Share from 'react-native-share';

import type { Sharing } from './sharing';

export const phoneSharing: Sharing = {
  async shareLink(message, url) {
    await Share.open({ message, url, failOnCancel: false });
  },
};
