import type { MediaPlatform } from '@farline/common/calls/media';

import type { AppConfig } from '@/config/appConfig';

import type { Auth } from './auth/auth';
import type { Backend } from './backend/backend';
import type { Billing } from './billing/billing';
import type { CallAudio } from './call-audio/callAudio';
import type { Clipboard } from './clipboard/clipboard';
import type { Haptics } from './haptics/haptics';
import type { KeepAwake } from './keep-awake/keepAwake';
import type { Links } from './links/links';
import type { DeviceLocale } from './locale/locale';
import type { Network } from './network/network';
import type { Permissions } from './permissions/permissions';
import type { Push } from './push/push';
import type { Sharing } from './sharing/sharing';
import type { Storage } from './storage/storage';
import type { SystemCalls } from './system-calls/systemCalls';
import type { Tones } from './tones/tones';
import type { Views } from './views/views';
import type { VoicemailPlayer } from './voicemail-player/voicemailPlayer';

export interface DeviceServices {
  callAudio: CallAudio;
  clipboard: Clipboard;
  haptics: Haptics;
  keepAwake: KeepAwake;
  links: Links;
  locale: DeviceLocale;
  media: MediaPlatform;
  network: Network;
  permissions: Permissions;
  sharing: Sharing;
  storage: Storage;
  systemCalls: SystemCalls;
  tones: Tones;
  views: Views;
  voicemailPlayer: VoicemailPlayer;
}

/** What an entry point hands to the app. */
export interface Services extends DeviceServices {
  config: AppConfig;
  auth: Auth;
  backend: Backend;
  billing: Billing;
  push: Push;
}
