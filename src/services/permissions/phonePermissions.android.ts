import notifee from '@notifee/react-native';
import {
  canUseFullScreenIntent,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

import { RING_CHANNEL } from '../system-calls/android/notifications';
import type { Permissions } from './permissions';

export const phonePermissions: Permissions = {
  async request(device) {
    const { BLUETOOTH_CONNECT, CAMERA, RECORD_AUDIO } = PERMISSIONS.ANDROID;
    const status = await request(device === 'camera' ? CAMERA : RECORD_AUDIO);
    const granted = status === RESULTS.GRANTED;

    // A Bluetooth headset needs its own permission. The call goes ahead without it.
    if (granted && device === 'microphone') await request(BLUETOOTH_CONNECT).catch(() => {});

    return granted;
  },

  async findRingObstacle() {
    const { status } = await checkNotifications();

    if (status !== RESULTS.GRANTED) return 'notifications';
    if (await notifee.isChannelBlocked(RING_CHANNEL)) return 'notifications';

    return (await canUseFullScreenIntent()) ? null : 'full-screen';
  },

  async clearRingObstacle(obstacle) {
    if (obstacle === 'full-screen') return openSettings('fullscreen');

    const { status } = await requestNotifications();

    if (status === RESULTS.BLOCKED || (await notifee.isChannelBlocked(RING_CHANNEL))) {
      await openSettings('notifications');
    }
  },

  openSettings: () => openSettings('application'),
};
