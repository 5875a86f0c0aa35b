import { LANGUAGES } from '@farline/common/locales/languages';

import type { DeviceServices } from '@/services/services';
import type { Storage } from '@/services/storage/storage';
import type { Playback, VoicemailPlayer } from '@/services/voicemail-player/voicemailPlayer';

import { browserNetwork } from '../../web/shared/browserNetwork';
import { audibleMedia } from './audibleMedia';
import { browserViews } from './browserViews';
import { createSilentDevice } from './silentDevice';

const tabStorage: Storage = {
  getItem: (key) => Promise.resolve(sessionStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(sessionStorage.setItem(key, value)),
  getAllKeys: () => Promise.resolve(Object.keys(sessionStorage)),
  multiRemove: (keys) => Promise.resolve(keys.forEach((key) => sessionStorage.removeItem(key))),
};

function createAudioPlayer(): VoicemailPlayer {
  const audio = new Audio();

  function state(): Playback['state'] {
    if (audio.error) return 'failed';
    if (audio.ended) return 'finished';

    return audio.paused ? 'paused' : 'playing';
  }

  return {
    play: ({ url }) => Object.assign(audio, { src: url }).play(),
    resume: () => audio.play(),
    pause: () => Promise.resolve(audio.pause()),
    stop: () => Promise.resolve(audio.pause()),
    seek: (currentTime) => Promise.resolve(void Object.assign(audio, { currentTime })),

    watch(listener) {
      const watching = new AbortController();
      const report = () => listener({ state: state(), positionSeconds: audio.currentTime });

      for (const event of ['play', 'pause', 'timeupdate', 'ended', 'error']) {
        audio.addEventListener(event, report, { signal: watching.signal });
      }

      return () => watching.abort();
    },
  };
}

export function createBrowserDevice(): DeviceServices {
  const { language, region = 'US' } = new Intl.Locale(navigator.language).maximize();

  return {
    ...createSilentDevice(),
    media: audibleMedia,
    network: browserNetwork,
    storage: tabStorage,
    views: browserViews,
    voicemailPlayer: createAudioPlayer(),
    locale: { language: LANGUAGES.find((ours) => ours === language) ?? 'en', country: region },

    clipboard: {
      getString: () => navigator.clipboard.readText(),
      setString: (text) => void navigator.clipboard.writeText(text),
    },

    sharing: { shareLink: (message, url) => Promise.resolve(void prompt(message, url)) },

    links: {
      open: (url) => Promise.resolve(void window.open(url)),

      // Opening the preview at /r/<slug> stands for opening a room link in the app.
      watch(listener) {
        listener(location.href);

        return () => undefined;
      },
    },
  };
}
