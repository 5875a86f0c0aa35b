import { Linking } from 'react-native';

import { getLaunchLink } from './launchLink';
import type { Links } from './links';

// The voicemail player's notification opens the app with a link of its own.
const PLAYER_SCHEME = 'trackplayer://';

export const phoneLinks: Links = {
  watch(listener) {
    let watching = true;

    function report(url: string | null) {
      if (watching && url && !url.startsWith(PLAYER_SCHEME)) listener(url);
    }

    const subscription = Linking.addEventListener('url', ({ url }) => report(url));
    void getLaunchLink().then(report);

    return () => {
      watching = false;
      subscription.remove();
    };
  },

  async open(url) {
    await Linking.openURL(url);
  },
};
