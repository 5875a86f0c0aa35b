import { ignore } from '@farline/common/ignore';
import { Platform } from 'react-native';

import type { PushTokens } from '@/services/push/push';

import type { Account } from './account/account';
import type { Shell } from './shell';

export function savePushTokens(
  { device }: Shell,
  { userId, records }: Account,
  tokens: PushTokens
) {
  const { id: deviceId, staleRegistrations } = device.getState();

  device.setState({
    registration: { userId, deviceId, pushToken: tokens.pushToken },
    staleRegistrations: staleRegistrations.filter((stale) => stale.userId !== userId),
  });

  return records.setDeviceToken(deviceId, { userId, platform: Platform.OS, ...tokens });
}

/** What fails here is tried again at the next launch or reconnection. */
export async function forgetStaleRegistrations({ services, device }: Shell): Promise<void> {
  for (const stale of device.getState().staleRegistrations) {
    await services.backend.call('forgetDevice', stale).then(() => {
      device.setState(({ staleRegistrations }) => ({
        staleRegistrations: staleRegistrations.filter((other) => other !== stale),
      }));
    }, ignore);
  }
}

/** Stops this device ringing for a user who signs out, now or once the network is back. */
export function endPushRegistration(shell: Shell): void {
  shell.device.setState(({ registration, staleRegistrations }) => ({
    registration: null,
    staleRegistrations: staleRegistrations.concat(registration ?? []),
  }));

  void forgetStaleRegistrations(shell);
}
