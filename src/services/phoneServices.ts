import { createPhoneCallAudio } from './call-audio/phoneCallAudio';
import { phoneClipboard } from './clipboard/phoneClipboard';
import { phoneHaptics } from './haptics/phoneHaptics';
import { createPhoneKeepAwake } from './keep-awake/phoneKeepAwake';
import { phoneLinks } from './links/phoneLinks';
import { readPhoneLocale } from './locale/phoneLocale';
import { createPhoneMedia } from './media/phoneMedia';
import { ScreenSharePicker } from './media/ScreenSharePicker';
import { createPhoneNetwork } from './network/phoneNetwork';
import { phonePermissions } from './permissions/phonePermissions';
import type { DeviceServices } from './services';
import { phoneSharing } from './sharing/phoneSharing';
import { phoneStorage } from './storage/phoneStorage';
import { createPhoneSystemCalls } from './system-calls/phoneSystemCalls';
import { phoneTones } from './tones/phoneTones';
import { PhoneChat } from './views/PhoneChat';
import { PhoneScrubber } from './views/PhoneScrubber';
import { PhoneVideo } from './views/PhoneVideo';
import { PhoneWebPage } from './views/PhoneWebPage';
import { createPhoneVoicemailPlayer } from './voicemail-player/phoneVoicemailPlayer';

/**
 * Metro loads a module when one of its named imports is first used, so the voicemail player, the
 * web view and the chat library cost nothing at start-up. A default import loads at once.
 */
export function createPhoneServices(): DeviceServices {
  return {
    callAudio: createPhoneCallAudio(),
    clipboard: phoneClipboard,
    haptics: phoneHaptics,
    keepAwake: createPhoneKeepAwake(),
    links: phoneLinks,
    locale: readPhoneLocale(),
    media: createPhoneMedia(phonePermissions),
    network: createPhoneNetwork(),
    permissions: phonePermissions,
    sharing: phoneSharing,
    storage: phoneStorage,
    systemCalls: createPhoneSystemCalls(),
    tones: phoneTones,
    views: {
      Video: PhoneVideo,
      WebPage: PhoneWebPage,
      Chat: PhoneChat,
      Scrubber: PhoneScrubber,
      ScreenSharePicker,
    },
    voicemailPlayer: createPhoneVoicemailPlayer(),
  };
}
