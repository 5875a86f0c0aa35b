import { check, openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { Permissions } from './permissions';

const { CAMERA, MICROPHONE } = PERMISSIONS.IOS;

export const phonePermissions: Permissions = {
  async request(device) {
    return (await request(device === 'camera' ? CAMERA : MICROPHONE)) === RESULTS.GRANTED;
  },

  // CallKit rings without any permission, but a locked phone cannot ask for the microphone.
  async findRingObstacle() {
    return (await check(MICROPHONE)) === RESULTS.GRANTED ? null : 'microphone';
  },

  async clearRingObstacle() {
    if ((await check(MICROPHONE)) === RESULTS.BLOCKED) await openSettings('application');
    else await request(MICROPHONE);
  },

  openSettings: () => openSettings('application'),
};
