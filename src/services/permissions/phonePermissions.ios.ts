import { openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { Permissions } from './permissions';

export const phonePermissions: Permissions = {
  async request(device) {
    const { CAMERA, MICROPHONE } = PERMISSIONS.IOS;

    return (await request(device === 'camera' ? CAMERA : MICROPHONE)) === RESULTS.GRANTED;
  },

  // CallKit rings without any permission.
  findRingObstacle: () => Promise.resolve(null),
  clearRingObstacle: () => Promise.resolve(),

  openSettings: () => openSettings('application'),
};
