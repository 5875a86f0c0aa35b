import { parsePhoneNumberFromString } from 'libphonenumber-js';

import type { CallState } from '../../phone-network/call';

export const STATE_WORDS: Record<CallState, string> = {
  ringing: 'Ringing',
  talking: 'Connected',
  voicemail: 'Voicemail',
  busy: 'Busy',
  ended: 'Call ended',
};

export function showNumber(e164: string | null): string {
  if (e164 === null) return 'No caller ID';

  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}
